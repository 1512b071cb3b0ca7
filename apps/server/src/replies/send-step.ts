import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { plus, SECOND } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { insertAll, runTogether, updateAll } from '../database/queries.ts';
import type { ContactRecord, MessageRecord, OutboxRecord, SendCallRecord } from '../database/schema.ts';
import { CALL_TIMEOUT_MS, type Observation } from '../delivery/send-status.ts';
import { type ReplyRef, TrackedReply } from '../delivery/tracked-reply.ts';
import { DueWork, nextRetryAt } from '../work/due-work.ts';

/** After this, whoever was making the call is taken to have died. */
const CALL_LEASE_MS = CALL_TIMEOUT_MS + 5 * SECOND;

/**
 * An entry is claimed in `beginSending`, under its conversation's lock, in the transaction that records the
 * call.
 */
export const outboxEntries = new DueWork({
  name: 'Sending replies',
  table: 'outbox',
  dueColumn: 'due_at',
  pollMs: SECOND / 2,
  leaseMs: CALL_LEASE_MS,
  longestWaitMs: CALL_LEASE_MS,
  // A lease that ends marks its call unconfirmed, so a call under way must get its full time.
  isLeased: sql`call_id is not null`,
});

export interface StartedCall {
  call: SendCallRecord;
  message: MessageRecord;
  contact: ContactRecord;
}

/** Starts sending a reply if it is due and first in its conversation. A call is on record before it is made. */
export async function beginSending(changes: ChangeSet, ref: ReplyRef): Promise<StartedCall | null> {
  const reply = await TrackedReply.load(changes, ref);
  const entry = reply.outboxEntry;
  if (!entry || entry.due_at > changes.now || (await isBehindAnother(changes, entry))) return null;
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
): Promise<StartedCall | null> {
  const reply = await TrackedReply.load(changes, call);
  await reply.observe(call.id, observation);
  if (reply.outboxEntry?.call_id === call.id) return proceed(reply, reply.outboxEntry);
  await reply.settle();
  return null;
}

/** Takes the entry off the outbox, puts it off for a retry, or records the next call and gives it. */
async function proceed(reply: TrackedReply, entry: OutboxRecord): Promise<StartedCall | null> {
  const { changes, message } = reply;
  const { missing } = reply.sendStatus;
  const tries = missing?.calls.filter(({ attempt }) => attempt === message.attempt) ?? [];
  const last = tries.at(-1);
  // Only a refusal proves that nothing went out. An unknown outcome is never sent again by itself.
  const busy = last?.outcome === 'refused' && last.failure?.code === 'channel_busy';
  const retryAt = busy
    ? nextRetryAt(changes.now, changes.context.timings.sendRetryDelaysMs, tries.length)
    : null;
  const thisEntry = { message_id: message.id };

  let started: StartedCall | null = null;
  if (!missing || (last && !retryAt)) {
    await changes.tx.deleteFrom('outbox').where('message_id', '=', message.id).execute();
    reply.outboxEntry = undefined;
  } else if (retryAt && entry.call_id) {
    await outboxEntries.reschedule(changes.tx, thisEntry, retryAt, { call_id: null });
  } else {
    started = { call: newCall(reply, missing.partIndex), message, contact: reply.conversation.contact };
    changes.statements.push(insertAll('send_calls', [started.call]));
    const leaseEnd = plus(changes.now, CALL_LEASE_MS);
    await outboxEntries.reschedule(changes.tx, thisEntry, leaseEnd, { call_id: started.call.id });
  }
  await reply.settle();
  return started;
}

async function splitIntoParts({ changes, conversation, message }: TrackedReply): Promise<void> {
  const adapter = changes.context.channels.get(conversation.record.channel_type)?.adapter;
  if (message.parts || !adapter) return;
  message.parts = adapter.splitReply(message.text, message.attachments.length);
  await runTogether(changes.tx, updateAll('messages', [{ id: message.id, parts: message.parts }]));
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
  const ahead = await tx
    .selectFrom('outbox')
    .select('message_id')
    .where('conversation_id', '=', entry.conversation_id)
    .where('position', '<', entry.position)
    .limit(1)
    .executeTakeFirst();
  return ahead !== undefined;
}
