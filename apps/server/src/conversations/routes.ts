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
import { addRoute, type Api, idParams } from '../http/api.ts';
import { assign, shareOut } from './assignment.ts';
import { dismiss, setDismissalReason, undoDismissal } from './dismissals.ts';
import { endFollowUp, setFollowUp } from './follow-ups.ts';
import { readHistory } from './history.ts';
import { readInbox } from './inbox.ts';
import { readConversation } from './queries.ts';
import { toRow } from './serializers.ts';

const givesRow = { params: idParams, response: conversationRow };

export function conversationRoutes(api: Api, context: Context): void {
  addRoute(api, 'GET', '/conversations', {
    summary: 'List conversations: the longest wait first, 50 a page',
    querystring: inboxQuery,
    response: inboxPage,
    handler: ({ identity, query }) => readInbox(context, memberOf(identity), query),
  });

  addRoute(api, 'GET', '/conversations/:id', {
    summary: 'Read one conversation',
    ...givesRow,
    handler: async ({ identity, params }) =>
      toRow(await asMember(context, memberOf(identity), (tx) => readConversation(tx, params.id))),
  });

  addRoute(api, 'GET', '/conversations/:id/messages', {
    summary: 'Read history: the highest seq first, 50 a page',
    params: idParams,
    querystring: historyQuery,
    response: historyPage,
    handler: ({ identity, params, query }) => readHistory(context, memberOf(identity), params.id, query),
  });

  addRoute(api, 'POST', '/conversations/:id/dismiss', {
    summary: 'Mark "No reply needed"',
    body: dismissalRequest.nullish(),
    ...givesRow,
    handler: ({ identity, params, body }) => dismiss(context, memberOf(identity), params.id, body ?? {}),
  });

  addRoute(api, 'DELETE', '/conversations/:id/dismiss', {
    summary: 'Undo "No reply needed"',
    description: '409 unless the latest standing answer is a dismissal, and the one named.',
    querystring: undoRequest,
    body: undoRequest.nullish(),
    ...givesRow,
    handler: ({ identity, params, query, body }) =>
      undoDismissal(context, memberOf(identity), params.id, query.dismissalId ?? body?.dismissalId),
  });

  addRoute(api, 'PATCH', '/dismissals/:id', {
    summary: 'Give the reason for one’s own "No reply needed"',
    params: idParams,
    body: dismissalChange,
    response: dismissal,
    handler: ({ identity, params, body }) =>
      setDismissalReason(context, memberOf(identity), params.id, body.reason),
  });

  addRoute(api, 'PUT', '/conversations/:id/follow-up', {
    summary: 'Set or replace the follow-up',
    body: newFollowUp,
    ...givesRow,
    handler: ({ identity, params, body }) => setFollowUp(context, memberOf(identity), params.id, body),
  });

  addRoute(api, 'DELETE', '/conversations/:id/follow-up', {
    summary: 'Mark the follow-up done',
    querystring: followUpEnding,
    body: followUpEnding.nullish(),
    ...givesRow,
    handler: ({ identity, params, query, body }) =>
      endFollowUp(context, memberOf(identity), params.id, {
        followUpId: query.followUpId ?? body?.followUpId,
        clientId: query.clientId ?? body?.clientId,
      }),
  });

  addRoute(api, 'POST', '/conversations/share-out', {
    summary: 'Deal one member’s waiting clients, or the unassigned ones, to the rotation',
    description: '409 if nobody can take them. With dryRun, it says who would get how many.',
    ...headOnly,
    body: shareOutRequest,
    response: shareOutResult,
    handler: ({ identity, body }) => shareOut(context, headOf(identity), body),
  });

  addRoute(api, 'POST', '/conversations/:id/assign', {
    summary: 'Assign to an active member, or to nobody',
    ...headOnly,
    body: assignment,
    ...givesRow,
    handler: ({ identity, params, body }) => assign(context, headOf(identity), params.id, body.userId),
  });
}
