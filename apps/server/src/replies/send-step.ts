import { MINUTE, replyWindowAt, SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { laterOf, plus, toIso } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { insertAll, runTogether, updateAll } from '../database/queries.ts';
import type { ContactRecord, MessageRecord, OutboxRecord, SendCallRecord } from '../database/schema.ts';
import { CALL_TIMEOUT_MS, type Observation, TrackedReply } from '../delivery/tracked-reply.ts';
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

/** Puts a reply last in its conversation's queue. The entry is stored by `advance`. */
export function addToQueue(reply: TrackedReply): void {
  const { id: message_id, company_id, channel_id, conversation_id, version: position } = reply.message;
  const { now } = reply.changes;
  const entry = { message_id, company_id, channel_id, conversation_id, position };
  reply.outboxEntry = { ...entry, call_id: null, due_at: now, queued_at: now };
}

/**
 * Decides what comes next for a queued reply: it leaves the outbox, waits, or gets its next call. Every call is
 * put on record here, and must be made only after the commit.
 */
export async function advance(reply: TrackedReply, { mayCall = true } = {}): Promise<StartedCall | null> {
  const { changes, message, outboxEntry: entry } = reply;
  if (!entry) throw new Error(`Reply ${message.id} is not queued`);
  await splitIntoParts(reply);
  const { missing } = reply.sendStatus;
  const tries = missing?.calls.filter(({ attempt }) => attempt === message.attempt) ?? [];
  const retryAt = retryTimeAfter(changes, tries);

  let started: StartedCall | null = null;
  if (!missing || (tries.length > 0 && !retryAt)) {
    changes.statements.push(sql`delete from outbox where message_id = ${message.id}`);
    reply.outboxEntry = undefined;
  } else if (retryAt && entry.call_id) {
    saveEntry(changes, { ...entry, call_id: null, due_at: retryAt });
  } else if (mayCall && !(await isBehindAnother(changes, entry))) {
    started = recordCall(reply, missing.partIndex);
    saveEntry(changes, { ...entry, call_id: started.call.id, due_at: plus(changes.now, CALL_LEASE_MS) });
  } else {
    saveEntry(changes, entry);
  }
  await reply.settle();
  return started;
}

/** For a reply whose turn has come, or whose wait or lease has run out. */
export async function resumeIfDue(reply: TrackedReply): Promise<StartedCall | null> {
  const entry = reply.outboxEntry;
  if (!entry || entry.due_at > reply.changes.now) return null;
  if (entry.call_id) await markCallUnconfirmed(reply, entry.call_id);
  return advance(reply);
}

/** Records the channel's answer. If the call's lease ran out meanwhile, the reply has moved on without it. */
export async function finishCall(
  reply: TrackedReply,
  callId: string,
  observation: Observation,
): Promise<FinishedCall> {
  const { message } = reply;
  await reply.observe(callId, observation);
  if (reply.outboxEntry?.call_id === callId) return { message, next: await advance(reply) };
  await reply.settle();
  return { message, next: null };
}

/** For a restored backup, whose queued replies may have gone out since, in calls that it has no record of. */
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

function saveEntry({ statements }: ChangeSet, entry: OutboxRecord): void {
  const update = sql`on conflict (message_id) do update set call_id = excluded.call_id, due_at = excluded.due_at`;
  statements.push(insertAll('outbox', [entry], update));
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

async function splitIntoParts({ changes, conversation, message }: TrackedReply): Promise<void> {
  if (message.parts) return;
  const adapter = changes.context.channels.get(conversation.record.channel_type)?.adapter;
  message.parts = message.template
    ? [{ text: message.text, photoIndex: null }]
    : (adapter?.splitReply(message.text, message.attachments.length) ?? null);
  // A new message is yet to be written, with its parts.
  if (!conversation.addedMessages.includes(message))
    await runTogether(changes.tx, updateAll('messages', [{ id: message.id, parts: message.parts }]));
}

function recordCall(reply: TrackedReply, partIndex: number): StartedCall {
  const { changes, conversation, message } = reply;
  const call = newCall(reply, partIndex);
  changes.statements.push(insertAll('send_calls', [call]));
  const { channel_type: channelType, last_inbound_at } = conversation.record;
  const window = replyWindowAt({ channelType, lastInboundAt: toIso(last_inbound_at) }, +changes.now);
  return { call, message, contact: conversation.contact, asHumanAgent: window === 'human_agent' };
}

function newCall({ changes, message, calls }: TrackedReply, partIndex: number): SendCallRecord {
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

async function isBehindAnother({ tx }: ChangeSet, entry: OutboxRecord): Promise<boolean> {
  const { rows } = await sql`
    select from outbox where conversation_id = ${entry.conversation_id} and position < ${entry.position}
    limit 1`.execute(tx);
  return rows.length > 0;
}
