import {
  type Answer,
  type ClientMessage,
  judge,
  type Schedule,
  type Verdict,
  workingSecondsOf,
} from '@sales-chat/core';
import { sql } from 'kysely';
import { toDate, toEpoch } from '../common/time.ts';
import type { Database } from '../database/connect.ts';
import { insertAll, runTogether, updateAll } from '../database/queries.ts';
import type { AnswerRecord } from '../database/schema.ts';
import { type LockedConversation, toClientMessage } from './locked-conversation.ts';

/**
 * The end of a conversation's history: all that a change to its answers can affect. The rules give the same
 * verdict on it as on the whole, so a long history costs nothing.
 */
export class RecentHistory {
  private constructor(
    private readonly tx: Database,
    private readonly conversation: LockedConversation,
    private readonly fromSeq: number,
    private readonly messages: ClientMessage[],
    private readonly standing: AnswerRecord[],
  ) {}

  /**
   * Reads from the first waiting message on. A caller that will end or restore an answer passes `reopenedSeq`,
   * the first message which that may affect. Every message before it must be covered by other answers.
   */
  static async open(
    tx: Database,
    conversation: LockedConversation,
    reopenedSeq = Infinity,
  ): Promise<RecentHistory> {
    const { id, waiting_from_seq, last_seq } = conversation.record;
    const fromSeq = Math.min(reopenedSeq, waiting_from_seq ?? last_seq + 1);
    const { rows: stored } = await sql<Parameters<typeof toClientMessage>[0]>`
      select seq, created_at, direction, case when direction = 'note' then text else '' end as text from messages
      where conversation_id = ${id} and seq >= ${fromSeq} and direction <> 'out' order by seq`.execute(tx);
    // The latest standing answer decides between "answered" and "dismissed". Two are read, as the caller may
    // end one.
    const { rows: standing } = await sql<AnswerRecord>`
      select * from answers where conversation_id = ${id} and ended_at is null and seen_seq >= ${fromSeq}
      union
      (select * from answers where conversation_id = ${id} and ended_at is null order by ordinal desc limit 2)
      order by ordinal`.execute(tx);
    const messages = [
      ...stored,
      ...conversation.addedMessages.filter(({ direction }) => direction !== 'out'),
    ];
    return new RecentHistory(tx, conversation, fromSeq, messages.map(toClientMessage), standing);
  }

  get uncovered(): ClientMessage[] {
    return judge(this.messages, this.standing.map(toAnswer)).uncovered;
  }

  /** Stores an answer that takes effect, ends or stands again, with the state and stats that follow. */
  async apply(answer: AnswerRecord, { isNew }: { isNew: boolean }): Promise<void> {
    const others = this.standing.filter(({ id }) => id !== answer.id);
    const standing = answer.ended_at ? others : [...others, answer].sort((a, b) => a.ordinal - b.ordinal);
    const verdict = judge(this.messages, standing.map(toAnswer));
    this.conversation.answerState = verdict.answerState;
    this.conversation.bumpVersion();

    const restate = statSetter(verdict, this.conversation.settings);
    // An earlier reply's stat cannot change, and may run from a message that was not read.
    const restated = others
      .filter(({ seen_seq, ordinal }) => seen_seq >= this.fromSeq && ordinal > answer.ordinal)
      .filter((other) => toEpoch(restate(other).wait_started_at) !== toEpoch(other.wait_started_at));
    await runTogether(
      this.tx,
      insertAll('answers', isNew ? [restate(answer)] : []),
      updateAll('answers', (isNew ? restated : [answer, ...restated]).map(restate)),
    );
  }
}

function toAnswer(record: AnswerRecord): Answer {
  const { id, kind, author_id: by, at, seen_seq, keep_follow_ups, covered_seqs } = record;
  return kind === 'reply'
    ? { kind, id, by, at: at.getTime(), seenSeq: seen_seq, keepFollowUps: keep_follow_ups }
    : { kind, id, by, at: at.getTime(), coveredSeqs: covered_seqs ?? [] };
}

/** A stat that still stands keeps its working time, so that new hours do not rewrite the past. */
function statSetter({ replyStats }: Verdict, schedule: Schedule): (answer: AnswerRecord) => AnswerRecord {
  const stats = new Map(replyStats.map((stat) => [stat.replyId, stat]));
  return (answer) => {
    const stat = stats.get(answer.id);
    if (toEpoch(answer.wait_started_at) === (stat?.waitStartedAt ?? null)) return answer;
    const working = stat && workingSecondsOf(schedule, stat, toEpoch(answer.author_assigned_at));
    return {
      ...answer,
      wait_started_at: toDate(stat?.waitStartedAt ?? null),
      wait_seconds: stat?.seconds ?? null,
      working_seconds: working?.forReplier ?? null,
      client_working_seconds: working?.forClient ?? null,
    };
  };
}

type AnswerFacts = Pick<
  AnswerRecord,
  'id' | 'kind' | 'author_id' | 'author_name' | 'client_id' | 'at' | 'seen_seq' | 'keep_follow_ups'
>;

/** Builds the record of a new answer, ordered after all earlier ones. Only a dismissal has `covered`. */
export function latestAnswer(
  conversation: LockedConversation,
  facts: AnswerFacts,
  covered: ClientMessage[] | null = null,
): AnswerRecord {
  const { assigned_to, assigned_at, assigned_by_reply } = conversation.record;
  const wasAssigned = assigned_to === facts.author_id && assigned_by_reply !== facts.id;
  return {
    ...facts,
    company_id: conversation.record.company_id,
    conversation_id: conversation.record.id,
    ordinal: conversation.bumpVersion(),
    covered_seqs: covered && covered.map(({ seq }) => seq),
    ended_at: null,
    wait_started_at: null,
    wait_seconds: null,
    reason: null,
    undone_by_name: null,
    working_seconds: null,
    client_working_seconds: null,
    only_follow_ups: covered?.every(({ followUp }) => followUp) ?? false,
    author_assigned_at: wasAssigned ? assigned_at : null,
    stopped_clock: covered && conversation.clock,
  };
}

export function readAnswer(tx: Database, id: string): Promise<AnswerRecord | undefined> {
  return tx.selectFrom('answers').selectAll().where('id', '=', id).executeTakeFirst();
}

/**
 * The row says "Not delivered" from a failure until a reply, retry or dismissal made after it succeeds.
 * `madeAtVersion` is the conversation's version when the one that has just succeeded was made.
 */
export async function clearNotDelivered(
  tx: Database,
  conversation: LockedConversation,
  madeAtVersion: number,
): Promise<void> {
  const { record, changedMessages } = conversation;
  if (!record.not_delivered) return;
  record.mended_version = Math.max(record.mended_version, madeAtVersion);
  const stored = await tx
    .selectFrom('messages')
    .select(['id', 'failed_version'])
    .where('conversation_id', '=', record.id)
    .where('failed_version', '>', record.mended_version)
    .execute();
  record.not_delivered = [
    ...stored.filter(({ id }) => !changedMessages.has(id)),
    ...changedMessages.values(),
  ].some(({ failed_version }) => (failed_version ?? 0) > record.mended_version);
  conversation.bumpVersion();
}
