import type { AlertReason } from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import type { Context } from '../context.ts';
import { insertAll, type Statement } from '../database/queries.ts';
import type { ConversationRecord, PushJobRecord } from '../database/schema.ts';
import { emit, holderRoom, type Notice, type Rooms, viewerRooms } from '../notices.ts';

/** An alert raised or cleared. It goes to open apps by socket, and to closed ones as a push. */
export interface AlertChange {
  conversation: Pick<ConversationRecord, 'id' | 'company_id'>;
  reason: PushJobRecord['reason'];
  pushTo: PushJobRecord['user_id'];
  rooms: Rooms;
  except?: string[];
}

/** What one transaction did to a conversation. */
interface ConversationChange {
  before: ConversationRecord;
  record: ConversationRecord;
  alertReason: AlertReason | null;
}

/** Who made a change. Null for the server itself. */
export type Author = { userId: string; sessionId?: string } | null;

/** The part of a change set that stores pushes with its final write. */
interface Transaction {
  context: Context;
  statements: (Statement | null)[];
  afterCommit: (() => void)[];
}

export function queuePushes({ context, statements, afterCommit }: Transaction, jobs: PushJobRecord[]): void {
  if (!context.settings.pushRelayUrl || jobs.length === 0) return;
  statements.push(insertAll('push_jobs', jobs));
  afterCommit.push(() => context.signals.emit('queued:push_jobs'));
}

/** Queues the pushes that follow from these changes, and gives the socket events to send after the commit. */
export function raiseAndClearAlerts(
  changes: Transaction,
  changed: ConversationChange[],
  _author: Author,
): Notice[] {
  const alerts = changed.flatMap(alertChangesOf);
  queuePushes(changes, alerts.map(toPushJob));
  return alerts.map(toAlertNotice);
}

export function alertChangesOf({ before, record, alertReason }: ConversationChange): AlertChange[] {
  const waited = before.state === 'unanswered';
  const waits = record.state === 'unanswered';
  const formerHolders = holderRoom(record.company_id, before.assigned_to);
  const holders = holderRoom(record.company_id, record.assigned_to);
  const passedOn = formerHolders !== holders;

  const changes: AlertChange[] = [];
  const clear = { conversation: record, reason: 'clear', pushTo: before.assigned_to } as const;
  const raise = { conversation: record, pushTo: null, rooms: [holders] satisfies Rooms };

  if (!waits && (waited || (before.not_delivered && !record.not_delivered))) {
    changes.push({ ...clear, rooms: viewerRooms(record.company_id, before.assigned_to) });
  } else if (passedOn && (waited || before.not_delivered)) {
    changes.push({ ...clear, rooms: [formerHolders], except: [holders] });
  }

  if (alertReason) changes.push({ ...raise, reason: alertReason });
  else if (waits && (!waited || passedOn)) changes.push({ ...raise, reason: 'waiting' });
  return changes;
}

export function toAlertNotice({ conversation, reason, rooms, except }: AlertChange): Notice {
  const conversationId = conversation.id;
  return reason === 'clear'
    ? emit(rooms, 'alert:cleared', { conversationId }, except)
    : emit(rooms, 'alert:raised', { conversationId, reason }, except);
}

export function toPushJob({ conversation, reason, pushTo }: AlertChange): PushJobRecord {
  return {
    id: newId(),
    company_id: conversation.company_id,
    conversation_id: conversation.id,
    reason,
    user_id: pushTo,
    leased_until: null,
  };
}
