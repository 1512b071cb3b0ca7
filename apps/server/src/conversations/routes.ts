import {
  assignment,
  conversationRow,
  dismissal,
  dismissalChange,
  dismissalRequest,
  followUpEnding,
  historyPage,
  historyQuery,
  inboxPage,
  inboxQuery,
  newFollowUp,
  shareOutRequest,
  shareOutResult,
  undoRequest,
} from '@sales-chat/core';
import { headOf, headOnly, memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import { type Api, idParams } from '../http/api.ts';
import { assign, shareOut } from './assignment.ts';
import { dismiss, setDismissalReason, undoDismissal } from './dismissals.ts';
import { endFollowUp, setFollowUp } from './follow-ups.ts';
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
    ({ identity, params, query }) => readHistory(context, memberOf(identity), params.id, query),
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

  api.patch(
    '/dismissals/:id',
    {
      schema: {
        summary: 'Give the reason for one’s own "No reply needed"',
        params: idParams,
        body: dismissalChange,
        response: { 200: dismissal },
      },
    },
    ({ identity, params, body }) => setDismissalReason(context, memberOf(identity), params.id, body.reason),
  );

  api.put(
    '/conversations/:id/follow-up',
    { schema: { summary: 'Set or replace the follow-up', body: newFollowUp, ...givesRow } },
    ({ identity, params, body }) => setFollowUp(context, memberOf(identity), params.id, body),
  );

  api.delete(
    '/conversations/:id/follow-up',
    {
      schema: {
        summary: 'Mark the follow-up done',
        querystring: followUpEnding,
        body: followUpEnding.nullish(),
        ...givesRow,
      },
    },
    ({ identity, params, query, body }) =>
      endFollowUp(context, memberOf(identity), params.id, query.followUpId ?? body?.followUpId),
  );

  api.post(
    '/conversations/share-out',
    {
      ...headOnly,
      schema: {
        summary: 'Deal one member’s waiting clients, or the unassigned ones, to the rotation',
        description: '409 if nobody can take them. With dryRun, it says who would get how many.',
        body: shareOutRequest,
        response: { 200: shareOutResult },
      },
    },
    ({ identity, body }) => shareOut(context, headOf(identity), body),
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
