import { message, type Message, newReply, retryRequest, templateList } from '@sales-chat/core';
import { z } from 'zod';
import { type Actor, memberOf } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { toMessage } from '../conversations/serializers.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { addRoute, type Api, idParams } from '../http/api.ts';
import type { MessageRecord } from '../database/schema.ts';
import type { Outbox } from './outbox.ts';
import { findOwnReply, storeReply, storeRetry } from './requests.ts';
import { fillChoice, templateLister, toTemplate } from './templates.ts';

const description =
  'Gives the message as `sent` or `failed`. After 8 s it gives `pending`, and the outcome follows by socket.';

async function channelIdOf(context: Context, actor: Actor, id: string): Promise<string> {
  const conversation =
    isId(id) &&
    (await asMember(context, actor, (tx) =>
      tx.selectFrom('conversations').select('channel_id').where('id', '=', id).executeTakeFirst(),
    ));
  if (!conversation) throw new Refusal('forbidden');
  return conversation.channel_id;
}

export function replyRoutes(api: Api, context: Context, outbox: Outbox): void {
  const listTemplates = templateLister(context);

  /** A repeat gets its first answer, whatever would refuse it now: a reassignment, or a template that has gone. */
  async function answer(
    store: () => Promise<MessageRecord>,
    findFirst: () => Promise<MessageRecord | undefined>,
  ): Promise<Message> {
    const stored = await store().catch(async (error: unknown) => {
      const first = error instanceof Refusal && (await findFirst());
      if (!first) throw error;
      return first;
    });
    return toMessage(await outbox.outcomeOf(stored));
  }

  addRoute(api, 'GET', '/conversations/:id/templates', {
    summary: 'List the templates that can be sent to this client',
    description: 'Those that are approved and need only text values. social_dm has none.',
    params: idParams,
    response: templateList,
    async handler({ identity, params }) {
      const approved = await listTemplates(await channelIdOf(context, memberOf(identity), params.id));
      return { items: approved.map(toTemplate) };
    },
  });

  addRoute(api, 'POST', '/conversations/:id/messages', {
    summary: 'Send a reply',
    description,
    params: idParams,
    body: newReply,
    response: message,
    async handler({ identity, params: { id }, body: { template: choice, ...reply } }) {
      const actor = memberOf(identity);
      const store = async (): Promise<MessageRecord> => {
        const filled =
          choice && fillChoice(await listTemplates(await channelIdOf(context, actor, id)), choice);
        return storeReply(context, outbox, actor, id, { ...reply, ...filled });
      };
      return answer(store, () => findOwnReply(context, actor, { id }, reply.clientId));
    },
  });

  addRoute(api, 'POST', '/conversations/:id/messages/:messageId/retry', {
    summary: 'Send a failed reply again',
    description,
    params: idParams.extend({ messageId: z.string() }),
    body: retryRequest.nullish(),
    response: message,
    async handler({ identity, params, body }) {
      const actor = memberOf(identity);
      return answer(
        () => storeRetry(context, outbox, actor, params, body ?? {}),
        () => findOwnReply(context, actor, params, body?.clientId),
      );
    },
  });
}
