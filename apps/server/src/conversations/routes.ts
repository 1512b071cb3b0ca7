import {
  assignment,
  conversationRow,
  dismissalRequest,
  historyPage,
  historyQuery,
  inboxPage,
  inboxQuery,
  undoRequest,
} from '@sales-chat/core';
import { headOnly } from '../auth/guard.ts';
import { headOf, memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import { type Api, idParams } from '../http/api.ts';
import { assign } from './assignment.ts';
import { dismiss, undoDismissal } from './dismissals.ts';
import { readHistory } from './history.ts';
import { readInbox } from './inbox.ts';
import { readConversation } from './queries.ts';
import { toRow } from './serializers.ts';

const givesRow = { params: idParams, response: { 200: conversationRow } };

export function conversationRoutes(api: Api, context: Context): void {
  api.get(
    '/conversations',
    {
      schema: {
        summary: 'List conversations: the longest wait first, 50 a page',
        querystring: inboxQuery,
        response: { 200: inboxPage },
      },
    },
    ({ identity, query }) => readInbox(context, memberOf(identity), query),
  );

  api.get(
    '/conversations/:id',
    { schema: { summary: 'Read one conversation', ...givesRow } },
    async ({ identity, params }) =>
      toRow(await asMember(context, memberOf(identity), (tx) => readConversation(tx, params.id))),
  );

  api.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'Read history: the highest seq first, 50 a page',
        params: idParams,
        querystring: historyQuery,
        response: { 200: historyPage },
      },
    },
    ({ identity, params, query }) => readHistory(context, memberOf(identity), params.id, query.cursor),
  );

  api.post(
    '/conversations/:id/dismiss',
    { schema: { summary: 'Mark "No reply needed"', body: dismissalRequest.nullish(), ...givesRow } },
    ({ identity, params, body }) => dismiss(context, memberOf(identity), params.id, body ?? {}),
  );

  api.delete(
    '/conversations/:id/dismiss',
    {
      schema: {
        summary: 'Undo "No reply needed"',
        description: '409 unless the latest standing answer is a dismissal, and the one named.',
        querystring: undoRequest,
        body: undoRequest.nullish(),
        ...givesRow,
      },
    },
    ({ identity, params, query, body }) =>
      undoDismissal(context, memberOf(identity), params.id, query.dismissalId ?? body?.dismissalId),
  );

  api.post(
    '/conversations/:id/assign',
    {
      ...headOnly,
      schema: { summary: 'Assign to an active member, or to nobody', body: assignment, ...givesRow },
    },
    ({ identity, params, body }) => assign(context, headOf(identity), params.id, body.userId),
  );
}
