import { erasureList } from '@sales-chat/core';
import { headOf, headOnly, memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import { type Api, done, DONE, idParams } from '../http/api.ts';
import { eraseClient, readRecentErasures } from './erase.ts';

export function erasureRoutes(api: Api, context: Context): void {
  api.delete(
    '/conversations/:id',
    {
      ...headOnly,
      schema: {
        summary: 'Erase a client, with their messages and files',
        description: '409 while they are waiting. Past figures stay, with no name or words.',
        params: idParams,
        response: { 200: done },
      },
    },
    async ({ identity, params }) => {
      await eraseClient(context, headOf(identity), params.id);
      return DONE;
    },
  );

  api.get(
    '/erasures',
    {
      schema: {
        summary: 'List the conversations erased in the last 100 days',
        description: 'For an app that missed `conversation:erased`.',
        response: { 200: erasureList },
      },
    },
    async ({ identity }) => ({
      items: await asMember(context, memberOf(identity), (tx) => readRecentErasures(tx, context.now())),
    }),
  );
}
