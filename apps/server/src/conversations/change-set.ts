import { type ConversationRow, sortKey } from '@sales-chat/core';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import { raiseAndClearAlerts } from '../alerts/alert-changes.ts';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { toEpoch } from '../common/time.ts';
import type { Context } from '../context.ts';
import { type Database, inTransaction } from '../database/connect.ts';
import { lostRace } from '../database/errors.ts';
import { anyOf, insertAll, isId, runTogether, type Statement, updateAll } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import type { MessageRecord, Schema } from '../database/schema.ts';
import { emit, headsRoom, type Notice, userRoom, viewerRooms } from '../notices.ts';
import { settleClock } from './clocks.ts';
import { hasFailed, LockedConversation } from './locked-conversation.ts';
import { readForChange } from './queries.ts';
import { rotateNewClients } from './rotation.ts';
import { toFollowUpMark, toMessage, toRow } from './serializers.ts';
import { lockWaitingCounts } from './waiting-counts.ts';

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
    const changes = new ChangeSet(context, tx, actor === 'server' ? null : actor);
    const result = await work(changes);
    await changes.write();
    return [changes, result];
  };
  for (let tries = 1; ; tries++) {
    try {
      const [changes, result] = await (actor === 'server'
        ? inTransaction(context.db, run)
        : asMember(context, actor, run));
      changes.announce();
      return result;
    } catch (error) {
      if (!lostRace(error) || tries === RACE_TRIES) throw error;
    }
  }
}

/** A member's change to one conversation. Gives its row as it was written. */
export async function changeConversation(
  context: Context,
  actor: Actor,
  id: string,
  work: (conversation: LockedConversation, changes: ChangeSet) => Promise<void> | void,
): Promise<ConversationRow> {
  const changed = await changeConversations(context, actor, async (changes) => {
    const conversation = await changes.lock(id);
    await work(conversation, changes);
    return conversation;
  });
  return toRow(changed);
}

export class ChangeSet {
  readonly now: Date;
  /** Sent ahead of the conversations' own events. */
  readonly notices: Notice[] = [];
  /** Run with the final write. */
  readonly statements: (Statement | null)[] = [];
  readonly afterCommit: (() => void)[] = [];
  private alertNotices: Notice[] = [];
  private readonly held = new Map<string, LockedConversation>();

  constructor(
    readonly context: Context,
    readonly tx: Database,
    readonly author: Actor | null,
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
    if (missing.length > 0)
      await this.lockAndRead(sql`where id = ${anyOf(missing)} order by id for no key update`);
    return ids.flatMap((id) => this.held.get(id.toLowerCase()) ?? []);
  }

  /** Locks those that nobody else has, and waits for none. `selection` follows `from conversations c`. */
  lockFree(selection: RawBuilder<unknown>): Promise<LockedConversation[]> {
    return this.lockAndRead(sql`${selection} for no key update skip locked`);
  }

  /** Reading takes a statement of its own, as one that has waited for a lock would join stale rows. */
  private async lockAndRead(locking: RawBuilder<unknown>): Promise<LockedConversation[]> {
    const { rows } = await sql<{ id: string }>`select id from conversations c ${locking}`.execute(this.tx);
    const ids = rows.map(({ id }) => id);
    const unread = ids.filter((id) => !this.held.has(id));
    for (const stored of await readForChange(this.tx, unread)) this.hold(new LockedConversation(stored));
    return ids.flatMap((id) => this.held.get(id) ?? []);
  }

  hold(conversation: LockedConversation): void {
    this.held.set(conversation.record.id, conversation);
  }

  async write(): Promise<void> {
    const held = [...this.held.values()].filter(({ record }) => record.last_seq > 0);
    this.statements.push(...(await rotateNewClients(this.tx, held)));
    for (const conversation of held) {
      settleClock(conversation, this.now);
      if (conversation.previewNeedsCheck) await findPreviewAgain(this.tx, conversation);
    }

    const changed = this.changed();
    const added = changed.filter(({ isNew }) => isNew);
    const updated = held.filter((conversation) => !conversation.isNew && needsWriting(conversation));
    // Counts are locked in key order, to avoid deadlocks. The two statements below keep to that by themselves
    // only while new conversations are unassigned: PostgreSQL runs them last to first.
    if (updated.length > 0 && added.some(({ record }) => record.assigned_to !== null))
      await lockWaitingCounts(this.tx, [...new Set(changed.map(({ record }) => record.company_id))]);

    this.alertNotices = raiseAndClearAlerts(this, changed, this.author);
    await runTogether(
      this.tx,
      ...this.statements,
      updateAll('conversations', updated.map(toColumns)),
      insertAll('conversations', added.map(toColumns)),
      insertAll(
        'follow_up_marks',
        changed.flatMap(({ addedMarks }) => addedMarks),
      ),
      insertAll(
        'messages',
        changed.flatMap(({ addedMessages }) => addedMessages),
      ),
      updateAll(
        'messages',
        changed.flatMap(({ changedMessages }) => [...changedMessages.values()]),
      ),
    );
  }

  announce(): void {
    const { publish, signals } = this.context;
    const changed = this.changed();
    const notices = [...this.notices, ...changed.flatMap(noticesOf), ...this.alertNotices];
    if (notices.length > 0) publish(notices);
    for (const { before, record } of changed) {
      if (before.state !== record.state || before.assigned_to !== record.assigned_to) {
        signals.emit('countsChanged', record.company_id, [before.assigned_to, record.assigned_to]);
      }
    }
    if ([...this.held.values()].some(({ record }) => record.due_at && record.due_at <= this.now))
      signals.emit('queued:conversations');
    for (const callback of this.afterCommit) callback();
  }

  private changed(): LockedConversation[] {
    return [...this.held.values()].filter(({ changed }) => changed);
  }
}

/** A new time for the clock or its next step is stored too. No screen shows it, so the row keeps its version. */
function needsWriting({ changed, before, record }: LockedConversation): boolean {
  return (
    changed ||
    toEpoch(before.due_at) !== toEpoch(record.due_at) ||
    toEpoch(before.clock_started_at) !== toEpoch(record.clock_started_at)
  );
}

function toColumns({ record }: LockedConversation): Insertable<Schema['conversations']> {
  return { ...record, sort_key: sortKey(toEpoch(record.unanswered_since), record.last_message_at.getTime()) };
}

/** The socket events of one conversation's committed changes, addressed to those who may see it now. */
function noticesOf(conversation: LockedConversation): Notice[] {
  const { before, record, addedMessages, changedMessages, changedDismissals, addedMarks } = conversation;
  const viewers = viewerRooms(record.company_id, record.assigned_to);
  const notices = [
    ...addedMessages.map((message) => emit(viewers, 'message:new', toMessage(message))),
    ...[...changedMessages.values()].map((message) => emit(viewers, 'message:updated', toMessage(message))),
    ...changedDismissals.map((dismissal) => emit(viewers, 'dismissal:updated', dismissal)),
    ...addedMarks.map((mark) => emit(viewers, 'follow-up:marked', toFollowUpMark(mark))),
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

/**
 * A failed reply must not pass for a sent one, so the preview is the last of the other messages: the newest
 * that the client wrote after the last good reply, or else that reply.
 */
async function findPreviewAgain(tx: Database, conversation: LockedConversation): Promise<void> {
  const { record, changedMessages } = conversation;
  // These are not written yet, so the stored rows may say otherwise.
  const revised = [...changedMessages.values()];
  const seqs = (failed: boolean): number[] =>
    revised.filter((m) => hasFailed(m) === failed).map(({ seq }) => seq);
  const isShown = sql`conversation_id = ${record.id} and direction <> 'note' and seq <> all (${seqs(true)}::int[])
    and (failed_version is null or seq = any (${seqs(false)}::int[]))`;
  const { rows } = await sql<MessageRecord>`
    select * from messages where ${isShown} and seq >= coalesce(
      (select seq from messages where ${isShown} and direction = 'out' order by seq desc limit 1), 0)
    order by direction = 'in' desc, created_at desc, seq desc limit 1`.execute(tx);
  for (const shown of rows) conversation.preview(changedMessages.get(shown.id) ?? shown);
}
