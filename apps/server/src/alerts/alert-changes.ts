import {
  alertedFor,
  alertKeepers,
  type AlertReason,
  type AlertState,
  type Audience,
  holdersOf,
  NO_ONE,
  reachesAway,
} from '@sales-chat/core';
import type { ConversationRecord } from '../database/schema.ts';
import { AWAY_ROOM, emit, headsRoom, type Notice, userRoom } from '../notices.ts';
import { type NewPushJob, queuePushes, type Transaction } from './push-jobs.ts';

/** What one transaction did to a conversation. */
interface ConversationChange {
  before: ConversationRecord;
  record: ConversationRecord;
  alertReason: AlertReason | null;
}

/** Who made a change. Null for the server itself. */
type Author = { userId: string } | null;

type AlertColumns = Pick<
  ConversationRecord,
  'state' | 'not_delivered' | 'assigned_to' | 'assignee_away' | 'overdue'
>;

export function toAlertState(record: AlertColumns): AlertState {
  const { state, not_delivered, assigned_to, assignee_away, overdue } = record;
  return {
    state,
    notDelivered: not_delivered,
    assignedTo: assigned_to,
    assigneeAway: assignee_away,
    overdue,
  };
}

const isAnyone = ({ userId, heads }: Audience): boolean => userId !== null || heads;

function roomsOf(companyId: string, { userId, heads }: Audience): string[] {
  return [...(userId ? [userRoom(userId)] : []), ...(heads ? [headsRoom(companyId)] : [])];
}

/** Those to whom a wait has come back by Undo, or has passed. */
function newlyWaitedOn(before: AlertState, after: AlertState, author: Author): Audience {
  const { userId, heads } = alertedFor('waiting', after);
  if (before.state !== 'unanswered') return { userId, heads };
  const isGiven = userId !== before.assignedTo && userId !== author?.userId;
  return {
    userId: isGiven ? userId : null,
    heads: heads && holdersOf(after).heads && !holdersOf(before).heads,
  };
}

function alertsRaised(change: ConversationChange, author: Author): [AlertReason, Audience][] {
  const after = toAlertState(change.record);
  const newly = newlyWaitedOn(toAlertState(change.before), after, author);
  const reason = change.alertReason;
  if (!reason) return [['waiting', newly]];
  // The reason may not reach all who gain the alert, as when Undo brings back an overdue client.
  const named = alertedFor(reason, after);
  const others = { userId: named.userId ? null : newly.userId, heads: newly.heads && !named.heads };
  return [
    ['waiting', others],
    [reason, named],
  ];
}

/** Queues the pushes that follow from these changes, and gives the socket events to send after the commit. */
export function raiseAndClearAlerts(
  changes: Transaction,
  changed: ConversationChange[],
  author: Author,
): Notice[] {
  const jobs: NewPushJob[] = [];
  const notices: Notice[] = [];

  for (const change of changed) {
    const { id: conversationId, company_id, state, preview_direction } = change.record;
    const job = { company_id, conversation_id: conversationId };
    const had = alertKeepers(toAlertState(change.before));
    // The end of a wait clears its alert, also where an earlier reply stays "Not delivered".
    const hasEnded = change.before.state === 'unanswered' && state !== 'unanswered';
    const has = hasEnded ? NO_ONE : alertKeepers(toAlertState(change.record));
    const isLost = (had.userId !== null && had.userId !== has.userId) || (had.heads && !has.heads);

    if (isLost) {
      // Once it has ended, every head is told, so that an app need not know whether it had the alert.
      const [room, ...more] = roomsOf(company_id, { ...had, heads: had.heads || !isAnyone(has) });
      if (room)
        notices.push(emit([room, ...more], 'alert:cleared', { conversationId }, roomsOf(company_id, has)));
      jobs.push({ ...job, user_id: had.userId, to_heads: had.heads });
    } else if (isAnyone(had) && !change.alertReason && preview_direction === 'in') {
      // The client's name or words may have changed.
      jobs.push(job);
    }

    for (const [reason, audience] of alertsRaised(change, author)) {
      const [room, ...more] = roomsOf(company_id, audience);
      if (!room) continue;
      const except = reachesAway(reason) ? [] : [AWAY_ROOM];
      notices.push(emit([room, ...more], 'alert:raised', { conversationId, reason }, except));
      jobs.push({ ...job, reason, user_id: audience.userId, to_heads: audience.heads });
    }
  }
  queuePushes(changes, jobs);
  return notices;
}
