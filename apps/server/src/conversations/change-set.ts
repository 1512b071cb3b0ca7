import { sortKey } from '@sales-chat/core';
import type { Insertable } from 'kysely';
import { type AlertChange, alertChangesOf, toAlertNotice, toPushJob } from '../alerts/alert-changes.ts';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { toEpoch } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { lostRace } from '../database/errors.ts';
import { anyOf, insertAll, isId, runTogether, type Statement, updateAll } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import type { Schema } from '../database/schema.ts';
import { emit, headsRoom, type Notice, userRoom, viewerRooms } from '../notices.ts';
import { LockedConversation } from './locked-conversation.ts';
import { readConversations } from './queries.ts';
import { toMessage, toRow } from './serializers.ts';

const RACE_TRIES = 5;

/**
 * The only way to change conversations. It locks them, writes their changes with the pushes that follow
 * from them in one transaction, and sends the socket events after the commit.
 */
export async function changeConversations<T>(
  context: Context,
  actor: Actor | 'server',
  work: (changes: ChangeSet) => Promise<T>,
): Promise<T> {
  const run = async (tx: Database): Promise<[ChangeSet, T]> => {
    const changes = new ChangeSet(context, tx);
    const result = await work(changes);
    await changes.write();
    return [changes, result];
  };
  for (let tries = 1; ; tries++) {
    try {
      const [changes, result] = await (actor === 'server'
        ? context.db.transaction().execute(run)
        : asMember(context, actor, run));
      changes.announce();
      return result;
    } catch (error) {
      if (!lostRace(error) || tries === RACE_TRIES) throw error;
    }
  }
}

export class ChangeSet {
  readonly now: Date;
  /** Sent ahead of the conversations' own events. */
  readonly notices: Notice[] = [];
  readonly alerts: AlertChange[] = [];
  /** Run with the final write. */
  readonly statements: (Statement | null)[] = [];
  readonly afterCommit: (() => void)[] = [];
  private readonly held = new Map<string, LockedConversation>();

  constructor(
    readonly context: Context,
    readonly tx: Database,
  ) {
    this.now = context.now();
  }

  /** Refuses one that the transaction's role cannot see, or that does not exist. */
  async lock(id: string): Promise<LockedConversation> {
    const [conversation] = await this.lockAll(isId(id) ? [id] : []);
    if (!conversation) throw new Refusal('forbidden');
    return conversation;
  }

  /** Locks in id order, to avoid deadlocks. */
  async lockAll(ids: string[]): Promise<LockedConversation[]> {
    const missing = ids.filter((id) => !this.held.has(id.toLowerCase()));
    if (missing.length > 0) {
      const locked = await this.tx
        .selectFrom('conversations')
        .select('id')
        .where('id', '=', anyOf(missing))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      await this.readLocked(locked.map(({ id }) => id));
    }
    return ids.flatMap((id) => this.held.get(id.toLowerCase()) ?? []);
  }

  /**
   * Separate from the locking statement, which after waiting for a lock would join stale rows of other
   * tables.
   */
  async readLocked(ids: string[]): Promise<LockedConversation[]> {
    const found = (await readConversations(this.tx, ids)).map((stored) => new LockedConversation(stored));
    for (const conversation of found) this.hold(conversation);
    return found;
  }

  hold(conversation: LockedConversation): void {
    this.held.set(conversation.record.id, conversation);
  }

  async write(): Promise<void> {
    const changed = this.changed();
    this.alerts.push(...changed.flatMap(alertChangesOf));
    await runTogether(
      this.tx,
      ...this.statements,
      // PostgreSQL runs these last to first. So new conversations lock the unassigned waiting count before any
      // member's is locked, the order that every transaction keeps to avoid deadlocks.
      updateAll('conversations', changed.filter(({ isNew }) => !isNew).map(toColumns)),
      insertAll('conversations', changed.filter(({ isNew }) => isNew).map(toColumns)),
      insertAll(
        'messages',
        changed.flatMap(({ addedMessages }) => addedMessages),
      ),
      updateAll(
        'messages',
        changed.flatMap(({ changedMessages }) => [...changedMessages.values()]),
      ),
      insertAll('push_jobs', this.context.settings.pushRelayUrl ? this.alerts.map(toPushJob) : []),
    );
  }

  announce(): void {
    const { publish, signals } = this.context;
    const changed = this.changed();
    const notices = [...this.notices, ...changed.flatMap(noticesOf), ...this.alerts.map(toAlertNotice)];
    if (notices.length > 0) publish(notices);
    if (this.alerts.length > 0) signals.emit('queued:push_jobs');
    for (const { before, record } of changed) {
      if (before.state !== record.state || before.assigned_to !== record.assigned_to) {
        signals.emit('countsChanged', record.company_id, [before.assigned_to, record.assigned_to]);
      }
    }
    for (const callback of this.afterCommit) callback();
  }

  private changed(): LockedConversation[] {
    return [...this.held.values()].filter(({ changed }) => changed);
  }
}

function toColumns({ record }: LockedConversation): Insertable<Schema['conversations']> {
  return { ...record, sort_key: sortKey(toEpoch(record.unanswered_since), record.last_message_at.getTime()) };
}

/** The socket events of one conversation's committed changes, addressed to those who may see it now. */
function noticesOf(conversation: LockedConversation): Notice[] {
  const { before, record, addedMessages, changedMessages, changedDismissals } = conversation;
  const viewers = viewerRooms(record.company_id, record.assigned_to);
  const notices = [
    ...addedMessages.map((message) => emit(viewers, 'message:new', toMessage(message))),
    ...[...changedMessages.values()].map((message) => emit(viewers, 'message:updated', toMessage(message))),
    ...changedDismissals.map((dismissal) => emit(viewers, 'dismissal:updated', dismissal)),
    emit(viewers, 'conversation:updated', toRow(conversation)),
  ];
  if (before.assigned_to && before.assigned_to !== record.assigned_to) {
    const removal = { conversationId: record.id, version: record.version };
    notices.push(
      emit([userRoom(before.assigned_to)], 'conversation:removed', removal, [headsRoom(record.company_id)]),
    );
  }
  return notices;
}

/** Records an action, even one with no effect, so that a repeat of its request cannot act on later messages. */
export async function isRepeatedAction(
  { tx }: ChangeSet,
  { record }: LockedConversation,
  action: Schema['handled_taps']['action'],
  clientId: string | null | undefined,
): Promise<boolean> {
  if (!clientId) return false;
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('handled_taps')
    .values({ company_id: record.company_id, conversation_id: record.id, action, client_id: clientId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return !numInsertedOrUpdatedRows;
}
