import {
  afterStep,
  type ChasedWait,
  type Clock,
  clockAfterChange,
  clockAfterUndo,
  dueStep,
  nextStepAt,
} from '@sales-chat/core';
import { toDate, toEpoch } from '../common/time.ts';
import type { ConversationRecord } from '../database/schema.ts';
import type { LockedConversation } from './locked-conversation.ts';

/** Applies core's rules for chasing a wait to locked conversations. */

function chasedWait({ clock, record }: LockedConversation): ChasedWait | null {
  return (
    clock && { clock, lastInboundAt: toEpoch(record.last_inbound_at), windowWarned: record.window_warned }
  );
}

const waitOf = (record: ConversationRecord): Parameters<typeof clockAfterChange>[1] => ({
  unansweredSince: toEpoch(record.unanswered_since),
  assignedTo: record.assigned_to,
});

/** Starts, keeps or stops the clock as the transaction's changes require, and works out what is due next. */
export function settleClock(conversation: LockedConversation, now: Date): void {
  const { before, record, settings } = conversation;
  if (record.assigned_to !== before.assigned_to) record.assigned_at = now;
  if (!conversation.clockWasSet)
    conversation.clock = clockAfterChange(conversation.clock, waitOf(before), waitOf(record), +now);

  const wait = chasedWait(conversation);
  const dueAt = Math.min(
    wait ? nextStepAt(settings, wait, +now) : Infinity,
    record.follow_up ? Date.parse(record.follow_up.dueAt) : Infinity,
  );
  record.due_at = toDate(dueAt === Infinity ? null : dueAt);
}

/** One at a time, as each raises an alert. If another is due too, the row stays due. */
export function fireDueStep(conversation: LockedConversation, now: Date): void {
  const wait = chasedWait(conversation);
  const step = wait && dueStep(conversation.settings, wait, +now);
  if (!wait || !step) return;
  const { clock, windowWarned } = afterStep(wait, step);
  conversation.clock = clock;
  conversation.record.window_warned = windowWarned;
  conversation.alertReason = step;
  conversation.bumpVersion();
}

/** For Undo. A step that fell due while the client was dismissed fires at once. */
export function resumeClock(conversation: LockedConversation, stopped: Clock, now: Date): void {
  const { record } = conversation;
  if (record.state !== 'unanswered') return;
  conversation.clock = clockAfterUndo(stopped, conversation.clock, toEpoch(record.assigned_at));
  conversation.clockWasSet = true;
  fireDueStep(conversation, now);
}
