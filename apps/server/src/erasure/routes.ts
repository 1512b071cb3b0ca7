import { erasureList } from '@sales-chat/core';
import { headOf, headOnly, memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import { addRoute, type Api, done, DONE, idParams } from '../http/api.ts';
import { eraseClient, readRecentErasures } from './erase.ts';

export function erasureRoutes(api: Api, context: Context): void {
  addRoute(api, 'DELETE', '/conversations/:id', {
    summary: 'Erase a client, with their messages and files',
    description: '409 while they are waiting. Past figures stay, with no name or words.',
    ...headOnly,
    params: idParams,
    response: done,
    async handler({ identity, params }) {
      await eraseClient(context, headOf(identity), params.id);
      return DONE;
    },
  });

  addRoute(api, 'GET', '/erasures', {
    summary: 'List the conversations erased in the last 100 days',
    description: 'For an app that missed `conversation:erased`.',
    response: erasureList,
    handler: async ({ identity }) => ({
      items: await asMember(context, memberOf(identity), (tx) => readRecentErasures(tx, context.now())),
    }),
  });
}
