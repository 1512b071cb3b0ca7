import { searchPage, searchQuery } from '@sales-chat/core';
import { memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import type { Api } from '../http/api.ts';
import { search } from './search.ts';

export function searchRoutes(api: Api, context: Context): void {
  api.get(
    '/search',
    {
      schema: {
        summary: 'Find clients, then messages: the newest first, 20 a page',
        description:
          'A name or username is found by the start of its words, a number by 4 or more of its digits, and a ' +
          'message by all the words, the last as a prefix. Letter case and accents do not matter.',
        querystring: searchQuery,
        response: { 200: searchPage },
      },
    },
    ({ identity, query }) => asMember(context, memberOf(identity), (tx) => search(tx, query)),
  );
}
