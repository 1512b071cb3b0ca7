import { MINUTE, replyWindowAt, SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { ReplyPart } from '../adapters/shared/adapter.ts';
import { laterOf, plus, toIso } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import { insertAll, runTogether, updateAll } from '../database/queries.ts';
import type { ContactRecord, MessageRecord, OutboxRecord, SendCallRecord } from '../database/schema.ts';
import { CALL_TIMEOUT_MS, type Observation } from '../delivery/send-status.ts';
import { type ReplyRef, TrackedReply } from '../delivery/tracked-reply.ts';
import { DueWork, nextRetryAt } from '../work/due-work.ts';

/** After this, whoever was making the call is taken to have died. */
const CALL_LEASE_MS = CALL_TIMEOUT_MS + 5 * SECOND;
/** A reply holds up those behind it, so one that would have to wait longer than this fails at once. */
const LONGEST_RETRY_WAIT_MS = 5 * MINUTE;
/** The vendor's own advice for its limit on messages to one client. */
const ONE_CLIENT_DELAYS_MS = [1, 4, 16, 64].map((seconds) => seconds * SECOND);

/** An entry is claimed under its conversation's lock, in the transaction that records the call. */
export const outboxEntries = new DueWork({
  name: 'Sending replies',
  table: 'outbox',
  dueColumn: 'due_at',
  pollMs: SECOND / 2,
  leaseMs: CALL_LEASE_MS,
  longestWaitMs: sql`(case when call_id is null then ${sql.lit(LONGEST_RETRY_WAIT_MS)} else ${sql.lit(CALL_LEASE_MS)} end)`,
  // A lease that ends marks its call unconfirmed, so a call under way must get its full time.
  isLeased: sql`call_id is not null`,
});

export interface StartedCall {
  call: SendCallRecord;
  message: MessageRecord;
  contact: ContactRecord;
  asHumanAgent: boolean;
}

export interface FinishedCall {
  message: MessageRecord;
  next: StartedCall | null;
}

/** Whoever makes the calls. */
export interface Caller {
  hasRoom(channelId: string): boolean;
  call(started: StartedCall): void;
}

export function enqueue(changes: ChangeSet, message: MessageRecord, callId: string | null = null): void {
  const { id: message_id, company_id, channel_id, conversation_id, version: position } = message;
  const due_at = callId ? plus(changes.now, CALL_LEASE_MS) : changes.now;
  const entry = { message_id, company_id, channel_id, conversation_id, position, due_at };
  changes.statements.push(insertAll('outbox', [{ ...entry, call_id: callId, queued_at: changes.now }]));
}

/** A reply that nothing holds up has its first call recorded with it, which saves a transaction. */
export function enqueueStarted(
  changes: ChangeSet,
  conversation: LockedConversation,
  message: MessageRecord,
  caller: Caller,
): void {
  const reply = { changes, conversation, message, calls: [] };
  message.parts = partsOf(reply);
  const started = startCall(reply, 0);
  enqueue(changes, message, started.call.id);
  changes.afterCommit.push(() => caller.call(started));
}

/** Starts sending a reply if it is due and first in its conversation. A call is on record before it is made. */
export async function beginSending(changes: ChangeSet, ref: ReplyRef): Promise<StartedCall | null> {
  const reply = await TrackedReply.load(changes, ref);
  const entry = reply.outboxEntry;
  if (
    !entry ||
    entry.due_at > changes.now ||
    (await isBehindAnother(changes, entry.conversation_id, entry.position))
  )
    return null;
  await splitIntoParts(reply);
  if (entry.call_id) await markCallUnconfirmed(reply, entry.call_id);
  return proceed(reply, entry);
}

/**
 * For restored data: its queued replies may have gone out since the backup, in calls that it has no record
 * of.
 */
export const MARK_QUEUED_REPLIES_UNCONFIRMED = `update outbox set call_id = coalesce(call_id, gen_random_uuid()), due_at = 'epoch'`;

async function markCallUnconfirmed(reply: TrackedReply, id: string): Promise<void> {
  const { missing } = reply.sendStatus;
  if (missing && !reply.calls.some((call) => call.id === id)) {
    const unrecorded = { ...newCall(reply, missing.partIndex), id };
    await runTogether(reply.changes.tx, insertAll('send_calls', [unrecorded]));
    reply.calls.push(unrecorded);
  }
  const failure = { code: 'unconfirmed', reason: null } as const;
  await reply.observe(id, { outcome: 'unconfirmed', at: reply.changes.now, failure });
}

export async function finishCall(
  changes: ChangeSet,
  call: SendCallRecord,
  observation: Observation,
): Promise<FinishedCall> {
  const reply = await TrackedReply.load(changes, call);
  const { message, outboxEntry } = reply;
  await reply.observe(call.id, observation);
  if (outboxEntry?.call_id === call.id) return { message, next: await proceed(reply, outboxEntry) };
  await reply.settle();
  return { message, next: null };
}

/** Takes the entry off the outbox, puts it off for a retry, or records the next call and gives it. */
async function proceed(reply: TrackedReply, entry: OutboxRecord): Promise<StartedCall | null> {
  const { changes, message } = reply;
  const { missing } = reply.sendStatus;
  const tries = missing?.calls.filter(({ attempt }) => attempt === message.attempt) ?? [];
  const retryAt = retryTimeAfter(changes, tries);
  const thisEntry = { message_id: message.id };

  let started: StartedCall | null = null;
  if (!missing || (tries.length > 0 && !retryAt)) {
    changes.statements.push(sql`delete from outbox where message_id = ${message.id}`);
    reply.outboxEntry = undefined;
  } else if (retryAt && entry.call_id) {
    await outboxEntries.reschedule(changes.tx, thisEntry, retryAt, { call_id: null });
  } else {
    started = startCall(reply, missing.partIndex);
    const leaseEnd = plus(changes.now, CALL_LEASE_MS);
    await outboxEntries.reschedule(changes.tx, thisEntry, leaseEnd, { call_id: started.call.id });
  }
  await reply.settle();
  return started;
}

function retryTimeAfter({ now, context }: ChangeSet, tries: SendCallRecord[]): Date | null {
  const last = tries.at(-1);
  // Only a refusal proves that nothing went out. An unknown outcome is never sent again by itself.
  if (last?.outcome !== 'refused' || last.failure?.code !== 'channel_busy') return null;
  const { cause, retryAfterMs = 0 } = last.failure;
  const delays = cause === 'too_fast_for_client' ? ONE_CLIENT_DELAYS_MS : context.timings.sendRetryDelaysMs;
  const usual = nextRetryAt(now, delays, tries.length);
  return usual && retryAfterMs <= LONGEST_RETRY_WAIT_MS ? laterOf(usual, plus(now, retryAfterMs)) : null;
}

type Reply = Pick<TrackedReply, 'changes' | 'conversation' | 'message' | 'calls'>;

function partsOf({ changes, conversation, message }: Reply): ReplyPart[] | null {
  if (message.template) return [{ text: message.text, photoIndex: null }];
  const adapter = changes.context.channels.get(conversation.record.channel_type)?.adapter;
  return adapter?.splitReply(message.text, message.attachments.length) ?? null;
}

async function splitIntoParts(reply: Reply): Promise<void> {
  const { changes, message } = reply;
  if (message.parts) return;
  message.parts = partsOf(reply);
  await runTogether(changes.tx, updateAll('messages', [{ id: message.id, parts: message.parts }]));
}

function startCall(reply: Reply, partIndex: number): StartedCall {
  const { changes, conversation, message } = reply;
  const call = newCall(reply, partIndex);
  changes.statements.push(insertAll('send_calls', [call]));
  const { channel_type: channelType, last_inbound_at } = conversation.record;
  const window = replyWindowAt({ channelType, lastInboundAt: toIso(last_inbound_at) }, +changes.now);
  return { call, message, contact: conversation.contact, asHumanAgent: window === 'human_agent' };
}

function newCall({ changes, message, calls }: Reply, partIndex: number): SendCallRecord {
  return {
    id: newId(),
    company_id: message.company_id,
    channel_id: message.channel_id,
    conversation_id: message.conversation_id,
    message_id: message.id,
    number: calls.length + 1,
    attempt: message.attempt ?? 1,
    part_index: partIndex,
    outcome: 'sending',
    failure: null,
    external_id: null,
    started_at: changes.now,
    accepted_at: null,
  };
}

/** With no `position`, for a reply that is yet to be queued. */
export async function isBehindAnother(
  { tx }: ChangeSet,
  conversationId: string,
  position = Infinity,
): Promise<boolean> {
  const { rows } = await sql<{ first: number | null }>`
    select min(position) as first from outbox where conversation_id = ${conversationId}`.execute(tx);
  return (rows[0]?.first ?? Infinity) < position;
}
