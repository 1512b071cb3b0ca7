import { isDeepStrictEqual } from 'node:util';
import { type Message, SECOND, type SendFailure } from '@sales-chat/core';
import { sql } from 'kysely';
import type { CallFailure } from '../adapters/shared/failures.ts';
import { plus } from '../common/time.ts';
import { clearNotDelivered, latestAnswer, readAnswer, RecentHistory } from '../conversations/answers.ts';
import { lockActiveMember } from '../conversations/assignment.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import type { Database } from '../database/connect.ts';
import { isId, runTogether, updateAll } from '../database/queries.ts';
import type { AnswerRecord, MessageRecord, OutboxRecord, SendCallRecord } from '../database/schema.ts';

export const CALL_TIMEOUT_MS = 20 * SECOND;

type Outcome = SendCallRecord['outcome'];

/** A call keeps its highest outcome, so that responses and statuses give the same result in any order. */
const RANK: Record<Outcome, number> = {
  sending: 0,
  unconfirmed: 1,
  refused: 2,
  sent: 3,
  failed: 4,
  delivered: 5,
};

export interface Observation {
  outcome: Exclude<Outcome, 'sending'>;
  at: Date;
  externalId?: string;
  failure?: CallFailure;
}

function withObservation(
  call: SendCallRecord,
  { outcome, at, externalId, failure }: Observation,
): SendCallRecord {
  // Any status proves that the channel accepted the call, which it can only have done before the call timed
  // out.
  const started = call.started_at.getTime();
  const acceptedAt = new Date(Math.min(Math.max(at.getTime(), started), started + CALL_TIMEOUT_MS));
  return {
    ...call,
    ...(RANK[outcome] > RANK[call.outcome] && { outcome, failure: failure ?? null }),
    external_id: externalId ?? call.external_id,
    accepted_at: call.accepted_at ?? (RANK[outcome] >= RANK.sent ? acceptedAt : null),
  };
}

/** What a reply's calls add up to. */
interface SendStatus {
  status: Message['status'];
  failure: SendFailure | null;
  externalId: string | null;
  /** When the last of its parts was accepted. Null unless all went out. */
  acceptedAt: Date | null;
  /** The first part that has not gone out, with the calls made for it in any attempt. */
  missing: { partIndex: number; calls: SendCallRecord[] } | null;
}

const hasGoneOut = (status: MessageRecord['status'] | Outcome): boolean =>
  status === 'sent' || status === 'delivered';
const wentOut = ({ outcome }: SendCallRecord): boolean => hasGoneOut(outcome);

/** `calls` are in the order made. */
function sendStatusOf(partsTotal: number, calls: SendCallRecord[], inOutbox: boolean): SendStatus {
  const parts = Array.from({ length: partsTotal }, (_, index) =>
    calls.filter((call) => call.part_index === index),
  );
  const sent = parts.flatMap((made) => made.find(wentOut) ?? []);
  const externalId = (sent[0] ?? calls.at(-1))?.external_id ?? null;
  const partIndex = parts.findIndex((made) => !made.some(wentOut));

  if (partIndex === -1) {
    const delivered = parts.every((made) => made.some(({ outcome }) => outcome === 'delivered'));
    const acceptedAt = new Date(
      Math.max(...sent.map((call) => (call.accepted_at ?? call.started_at).getTime())),
    );
    return { status: delivered ? 'delivered' : 'sent', failure: null, externalId, acceptedAt, missing: null };
  }

  const missing = { partIndex, calls: parts[partIndex] ?? [] };
  if (inOutbox) return { status: 'pending', failure: null, externalId, acceptedAt: null, missing };
  // A part has no call if sending stopped at the part before it, and that part was confirmed only later.
  const { code, cause, reason }: CallFailure = missing.calls.at(-1)?.failure ?? {
    code: 'interrupted',
    reason: null,
  };
  const failure = { code, ...(cause && { cause }), reason, partsSent: sent.length, partsTotal };
  return { status: 'failed', failure, externalId, acceptedAt: null, missing };
}

/** Whether the channel took every part at some time, whatever it reported since. */
function wasAccepted(partsTotal: number, calls: SendCallRecord[]): boolean {
  return new Set(calls.filter((call) => call.accepted_at).map((call) => call.part_index)).size === partsTotal;
}

export interface ReplyRef {
  conversation_id: string;
  message_id: string;
}

/** Rows that came as JSON, to save round trips. Their times are the columns that end in `_at`. */
function parseRows<T>(json: string): T {
  return JSON.parse(json, (column, value: unknown) =>
    column.endsWith('_at') && typeof value === 'string' ? new Date(value) : value,
  ) as T;
}

/** A reply with its calls, under its conversation's lock. It is an answer only while all of its parts are out. */
export class TrackedReply {
  /** When the attempt under way was asked for. */
  private readonly queuedAt: Date | null;
  /** A reply that the channel has never taken whole has no answer on record. */
  private mayHaveAnswer: boolean;

  constructor(
    readonly changes: ChangeSet,
    readonly conversation: LockedConversation,
    readonly message: MessageRecord,
    readonly calls: SendCallRecord[] = [],
    public outboxEntry?: OutboxRecord,
  ) {
    this.queuedAt = outboxEntry?.queued_at ?? null;
    this.mayHaveAnswer = wasAccepted(this.partsTotal, calls);
  }

  static async load(
    changes: ChangeSet,
    { conversation_id, message_id: id }: ReplyRef,
  ): Promise<TrackedReply> {
    const conversation = await changes.lock(conversation_id);
    const { rows } = await sql<MessageRecord & { calls: string; entry: string | null }>`
      select *, (select to_json(outbox)::text from outbox where message_id = ${id}) as entry,
        (select coalesce(json_agg(call order by number), '[]')::text from send_calls call where message_id = ${id}) as calls
      from messages where id = ${id} and conversation_id = ${conversation.record.id}`.execute(changes.tx);
    if (!rows[0]) throw new Error(`Reply ${id} is not stored`);
    const { calls, entry, ...stored } = rows[0];
    const message = conversation.changedMessages.get(id) ?? stored;
    return new TrackedReply(
      changes,
      conversation,
      message,
      parseRows(calls),
      entry ? parseRows(entry) : undefined,
    );
  }

  private get partsTotal(): number {
    return this.message.parts?.length ?? 1;
  }

  get sendStatus(): SendStatus {
    return sendStatusOf(this.partsTotal, this.calls, this.outboxEntry !== undefined);
  }

  async observe(callId: string, observation: Observation): Promise<void> {
    const call = this.calls.find(({ id }) => id === callId);
    const observed = call && withObservation(call, observation);
    if (!call || !observed || isDeepStrictEqual(call, observed)) return;
    const isAcceptance = !call.accepted_at && observed.accepted_at;
    await runTogether(this.changes.tx, updateAll('send_calls', [Object.assign(call, observed)]));
    if (isAcceptance) await this.assignToReplyingHead();
  }

  /** Brings the message, the conversation and the stats in line with the calls. */
  async settle(): Promise<void> {
    const { changes, conversation, message } = this;
    const { status, failure, externalId, acceptedAt, missing } = this.sendStatus;
    const was = message.status;
    const shown = { status, failure, external_id: externalId };
    if (isDeepStrictEqual(shown, { status: was, failure: message.failure, external_id: message.external_id }))
      return;
    conversation.revise(message, { ...shown, sent_at: acceptedAt });

    if (acceptedAt && !hasGoneOut(was)) {
      message.failed_version = null;
      await this.countAsAnswer(acceptedAt);
      await clearNotDelivered(changes.tx, conversation, message.attempt_version ?? 0);
    }
    if (!acceptedAt && hasGoneOut(was)) await this.withdrawAnswer();
    if (status === 'failed' && was !== 'failed') {
      message.failed_version = conversation.bumpVersion();
      conversation.record.not_delivered = true;
      // A prompt refusal reaches its author in the response. Any other failure needs an alert.
      const isPrompt =
        this.queuedAt && changes.now < plus(this.queuedAt, changes.context.timings.replyWaitMs);
      const isRefusal = missing?.calls.at(-1)?.outcome === 'refused' && failure?.code !== 'channel_busy';
      if (!isPrompt || !isRefusal || hasGoneOut(was)) conversation.alertReason = 'undelivered';
    }
  }

  private async countAsAnswer(acceptedAt: Date): Promise<void> {
    const { changes, conversation, message } = this;
    const { id, sent_by: author_id, sent_by_name: author_name, seen_seq } = message;
    if (author_id === null || author_name === null || seen_seq === null) throw new Error(`${id} is no reply`);

    const earlier = this.mayHaveAnswer ? await readAnswer(changes.tx, id) : undefined;
    this.mayHaveAnswer = true;
    if (earlier?.at.getTime() === acceptedAt.getTime() && earlier.seen_seq === seen_seq) {
      // Reported failed and then delivered: the same answer counts again, as if the reports had come in order.
      return (await this.historyAround(earlier)).apply({ ...earlier, ended_at: null }, { isNew: false });
    }
    const facts = {
      id,
      kind: 'reply',
      author_id,
      author_name,
      client_id: null,
      at: acceptedAt,
      seen_seq,
      keep_follow_ups: message.keep_follow_ups,
    } as const;
    const recent = await RecentHistory.open(changes.tx, conversation);
    await recent.apply(latestAnswer(conversation, facts), { isNew: !earlier });
  }

  /**
   * A head who replies to an unassigned client gets that client once the channel accepts the reply. A later
   * failure does not undo this, as its report can arrive before the acceptance.
   */
  private async assignToReplyingHead(): Promise<void> {
    const { changes, conversation, message } = this;
    if (conversation.record.assigned_to !== null || message.sent_by === null) return;
    if (!wasAccepted(this.partsTotal, this.calls)) return;
    const author = await lockActiveMember(changes.tx, message.company_id, message.sent_by);
    if (author?.role === 'head') conversation.assign(author, message.id);
  }

  private async withdrawAnswer(): Promise<void> {
    const answer = await readAnswer(this.changes.tx, this.message.id);
    if (!answer) throw new Error(`${this.message.id} went out but has no answer`);
    const recent = await this.historyAround(answer);
    await recent.apply({ ...answer, ended_at: this.changes.now }, { isNew: false });
  }

  /** Starts after the messages that earlier replies cover, as a change to this answer cannot affect those. */
  private async historyAround(answer: AnswerRecord): Promise<RecentHistory> {
    const covering = await this.changes.tx
      .selectFrom('answers')
      .select('seen_seq')
      .where('conversation_id', '=', answer.conversation_id)
      .where('kind', '=', 'reply')
      .where('keep_follow_ups', '=', false)
      .where('ended_at', 'is', null)
      .where('ordinal', '<', answer.ordinal)
      .orderBy('seen_seq', 'desc')
      .limit(1)
      .executeTakeFirst();
    return RecentHistory.open(this.changes.tx, this.conversation, (covering?.seen_seq ?? 0) + 1);
  }
}

/** Our own id finds a call whose response never came, and the channel's finds any other. */
export async function findCall(
  db: Database,
  channelId: string,
  { callId, externalId }: { callId: string | null; externalId: string },
): Promise<SendCallRecord | undefined> {
  const calls = db.selectFrom('send_calls').selectAll().where('channel_id', '=', channelId);
  const byOwnId = isId(callId) ? await calls.where('id', '=', callId).executeTakeFirst() : undefined;
  return byOwnId ?? calls.where('external_id', '=', externalId).executeTakeFirst();
}
