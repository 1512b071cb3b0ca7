import {
  type ConversationRow,
  DAY,
  type FollowUp,
  type FollowUpEnding,
  type FollowUpMark,
  type NewFollowUp,
} from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { changeConversation } from './change-set.ts';
import type { LockedConversation } from './locked-conversation.ts';
import { isRepeatedAction } from './repeated-actions.ts';

/** A year, even with a leap day in it. */
const FURTHEST_AHEAD_MS = 366 * DAY;

export function setFollowUp(
  context: Context,
  actor: Actor,
  id: string,
  request: NewFollowUp,
): Promise<ConversationRow> {
  const dueAt = new Date(request.dueAt);
  if (dueAt > plus(context.now(), FURTHEST_AHEAD_MS) || +dueAt < 0) throw new Refusal('invalid_due_time');
  return changeConversation(context, actor, id, async (conversation, changes) => {
    if (await isRepeatedAction(changes, conversation, 'follow_up', request.clientId)) return;
    const { record } = conversation;
    const action = record.follow_up ? 'replaced' : 'set';
    const followUp: FollowUp = {
      id: newId(),
      dueAt: dueAt.toISOString(),
      note: request.note || null,
      by: actor.userId,
      byName: actor.displayName,
    };
    record.follow_up = followUp;
    addMark(conversation, followUp, { action, actor, at: changes.now, clientId: request.clientId });
    if (dueAt <= changes.now) startWaiting(conversation, followUp, changes.now);
  });
}

/** Done. With no follow-up, or another than the one named, nothing changes. */
export function endFollowUp(
  context: Context,
  actor: Actor,
  id: string,
  { followUpId, clientId }: FollowUpEnding,
): Promise<ConversationRow> {
  return changeConversation(context, actor, id, async (conversation, { tx, now }) => {
    const followUp = conversation.record.follow_up;
    if (!followUp || (followUpId && followUpId.toLowerCase() !== followUp.id)) return;
    // The latest mark is the one that set the present follow-up.
    const marks = tx.selectFrom('follow_up_marks').select('client_id').where('conversation_id', '=', id);
    const latestMark = marks.orderBy('ordinal', 'desc').limit(1);
    if (clientId && clientId !== (await latestMark.executeTakeFirst())?.client_id) return;
    conversation.record.follow_up = null;
    addMark(conversation, followUp, { action: 'done', actor, at: now });
  });
}

/** True if the conversation's follow-up was due. */
export function fireDueFollowUp(conversation: LockedConversation, now: Date): boolean {
  const followUp = conversation.record.follow_up;
  if (!followUp || new Date(followUp.dueAt) > now) return false;
  startWaiting(conversation, followUp, new Date(followUp.dueAt));
  return true;
}

/** The follow-up becomes an entry in the history, under the same id, which waits as a client's message does. */
function startWaiting(conversation: LockedConversation, { id, note }: FollowUp, since: Date): void {
  conversation.record.follow_up = null;
  conversation.append({
    id,
    direction: 'note',
    kind: 'follow_up',
    text: note ?? '',
    attachments: [],
    created_at: since,
    status: 'delivered',
  });
}

function addMark(
  conversation: LockedConversation,
  { dueAt, note }: FollowUp,
  {
    action,
    actor,
    at,
    clientId,
  }: { action: FollowUpMark['action']; actor: Actor; at: Date; clientId?: string | null },
): void {
  const { record } = conversation;
  conversation.addedMarks.push({
    id: newId(),
    company_id: record.company_id,
    conversation_id: record.id,
    ordinal: conversation.bumpVersion(),
    after_seq: record.last_seq,
    action,
    due_at: new Date(dueAt),
    note,
    author_id: actor.userId,
    author_name: actor.displayName,
    client_id: clientId ?? null,
    at,
  });
}
