import { message, newReply, retryRequest } from '@sales-chat/core';
import { z } from 'zod';
import { memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { toMessage } from '../conversations/serializers.ts';
import { type Api, idParams } from '../http/api.ts';
import type { Outbox } from './outbox.ts';
import { storeReply, storeRetry } from './requests.ts';

const description =
  'Gives the message as `sent` or `failed`. After 8 s it gives `pending`, and the outcome follows by socket.';

export function replyRoutes(api: Api, context: Context, outbox: Outbox): void {
  api.post(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'Send a reply',
        description,
        params: idParams,
        body: newReply,
        response: { 200: message },
      },
    },
    async ({ identity, params, body }) =>
      toMessage(await outbox.outcomeOf(await storeReply(context, memberOf(identity), params.id, body))),
  );

  api.post(
    '/conversations/:id/messages/:messageId/retry',
    {
      schema: {
        summary: 'Send a failed reply again',
        description,
        params: idParams.extend({ messageId: z.string() }),
        body: retryRequest.nullish(),
        response: { 200: message },
      },
    },
    async ({ identity, params, body }) =>
      toMessage(await outbox.outcomeOf(await storeRetry(context, memberOf(identity), params, body ?? {}))),
  );
}
