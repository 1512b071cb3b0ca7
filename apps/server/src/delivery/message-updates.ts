import { DAY } from '@sales-chat/core';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { MessageUpdate } from '../adapters/shared/events.ts';
import { receiveAccountNews } from '../channels/health.ts';
import { cappedAt, plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { changeInQueue } from '../conversations/background-changes.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { channelRefs, insertAll, runTogether, type Statement } from '../database/queries.ts';
import type { ChannelRecord, MessageRecord, Schema } from '../database/schema.ts';
import type { OfChannel } from '../database/tables/columns.ts';
import { wasErased } from '../erasure/erase.ts';
import { discardAttachments } from '../media/files.ts';
import { completeQuote, refreshQuotesOf } from './quotes.ts';
import { readMessage } from './stored-messages.ts';
import { findCall, type Observation, TrackedReply } from './tracked-reply.ts';

/** As long as a channel goes on retrying the webhook of the message that an update is about. */
const PARKED_UPDATE_LIFE_MS = 7 * DAY;
const EARLY_ECHO_LIFE_MS = 30 * DAY;

export const DELETED = { kind: 'deleted' as const, text: '', attachments: [] };

type Parked = Schema['parked_news'];

/** Applies a status, reaction or deletion. One that has come before its message is parked until that does. */
export async function receiveUpdate(
  context: Context,
  channel: ChannelRecord,
  received: MessageUpdate,
): Promise<void> {
  const update = { ...received, at: cappedAt(context.now(), received.at).getTime() };
  if (await applyUpdate(context, channel.id, update)) {
    const failure = update.type === 'status' && update.status === 'failed' ? update.failure : null;
    if (failure) await receiveAccountNews(context, channel, { kind: 'failure', failure }, received.at);
    return;
  }
  // A message's id can spell out its client's number, so one of an erased client's is not stored again.
  if (await wasErased(context, channel.id, update.targetId)) return;
  const owner = { company_id: channel.company_id, channel_id: channel.id };
  await runTogether(context.db, parkUpdate(owner, update, context.now()));
  // Its message may have been committed meanwhile. Intake looks for parked updates after its commit, so
  // whichever comes second applies it.
  await applyParkedUpdates(context, [[channel.id, update.targetId]]);
}

export function parkUpdate(
  { company_id, channel_id }: OfChannel,
  news: Parked['news'],
  received_at: Date,
): Statement | null {
  return insertAll('parked_news', [
    { id: newId(), company_id, channel_id, target_id: news.targetId, news, received_at },
  ]);
}

/** Applies the updates that were waiting for these messages. */
export async function applyParkedUpdates(
  context: Context,
  targets: (readonly [channelId: string, externalId: string])[],
): Promise<void> {
  if (targets.length === 0) return;
  const { rows } = await sql<Parked>`
    select parked.* from ${channelRefs(targets)} cross join lateral (
      select * from parked_news where channel_id = wanted.channel_id and target_id = wanted.ref offset 0
    ) parked order by parked.id`.execute(context.db);
  for (const { id, channel_id, news: update } of rows) {
    if (await applyUpdate(context, channel_id, update))
      await context.db.deleteFrom('parked_news').where('id', '=', id).execute();
  }
}

/** For a process that died between recording a send and looking for its updates. */
async function applyUpdatesOfRecordedCalls(context: Context): Promise<void> {
  const { rows } = await sql<{ channel_id: string; target_id: string }>`
    select distinct channel_id, target_id from parked_news parked
    where exists (select from send_calls where channel_id = parked.channel_id and external_id = parked.target_id)
  `.execute(context.db);
  await applyParkedUpdates(
    context,
    rows.map(({ channel_id, target_id }) => [channel_id, target_id]),
  );
}

/** False if its message is not known. */
async function applyUpdate(context: Context, channelId: string, update: Parked['news']): Promise<boolean> {
  if (update.type === 'quote')
    return changeInQueue(context, update.conversationId, (changes) => completeQuote(changes, update));
  const callId = update.type === 'status' ? update.callId : null;
  const call = await findCall(context.db, channelId, { callId, externalId: update.targetId });
  if (!call || update.type !== 'status') return updateMessage(context, channelId, update, call?.message_id);

  const observation: Observation = {
    outcome: update.status,
    at: cappedAt(context.now(), update.at),
    externalId: update.targetId,
  };
  if (update.status === 'failed') observation.failure = update.failure;
  await changeInQueue(context, call.conversation_id, async (changes) => {
    // Its client may have been erased meanwhile.
    if ((await changes.lockAll([call.conversation_id])).length === 0) return;
    const reply = await TrackedReply.load(changes, call);
    await reply.observe(call.id, observation);
    await reply.settle();
  });
  return true;
}

/**
 * Shows a reaction, a deletion or an echo's status on its message. None of them changes the answer state.
 * `replyId` is our own reply, if the update is about one. False if the message is not known.
 */
async function updateMessage(
  context: Context,
  channelId: string,
  update: MessageUpdate,
  replyId: string | undefined,
): Promise<boolean> {
  // A reply's text stays: it is the record of what answered the client.
  if (replyId && update.type === 'deletion') return true;
  const isItself = sql<boolean>`external_id = ${update.targetId} and sent_by is null`;
  const isNamed = update.type === 'deletion' ? sql`(${isItself}) or corrects = ${update.targetId}` : isItself;
  const isTarget = replyId
    ? sql<boolean>`id = ${replyId}`
    : sql<boolean>`channel_id = ${channelId} and (${isNamed})`;
  const targets = await context.db
    .selectFrom('messages')
    .select(['id', 'conversation_id', 'corrects'])
    .where(isTarget)
    .execute();

  for (const target of targets) {
    await changeInQueue(context, target.conversation_id, async (changes) => {
      const [conversation] = await changes.lockAll([target.conversation_id]);
      if (!conversation) return;
      const message = await readMessage(changes, conversation, target.id);
      const revision = await changeFor(changes, message, update);
      if (!revision) return;
      conversation.revise(message, revision);
      if (update.type === 'deletion') await refreshQuotesOf(changes, conversation, message);
    });
  }
  // If a deletion found only edits of its message, it stays parked until the original arrives.
  return targets.some(({ corrects }) => corrects !== update.targetId);
}

async function changeFor(
  changes: ChangeSet,
  message: MessageRecord,
  update: MessageUpdate,
): Promise<Partial<MessageRecord> | false> {
  switch (update.type) {
    case 'status':
      return update.status === 'delivered' && message.status === 'sent' && { status: 'delivered' };
    case 'deletion':
      await discardAttachments(changes, message.attachments);
      return message.kind !== 'deleted' && { ...DELETED, about: null };
    case 'reaction': {
      // The time is kept even if the emoji is the same, so that a delayed reaction cannot outlive its removal.
      const at = cappedAt(changes.now, update.at);
      const newerByMs = at.getTime() - (message.reaction_at?.getTime() ?? 0);
      const isNewer = newerByMs > 0 || (newerByMs === 0 && message.reaction !== update.emoji);
      return isNewer && { reaction: update.emoji, reaction_at: at };
    }
  }
}

/** An update about a parked echo is kept as long as the echo, so that a deleted message is never shown. */
export async function cleanUpParkedUpdates(context: Context): Promise<void> {
  const { db, now } = context;
  await applyUpdatesOfRecordedCalls(context);
  await db.deleteFrom('early_echoes').where('received_at', '<', plus(now(), -EARLY_ECHO_LIFE_MS)).execute();
  await sql`delete from parked_news parked where received_at < ${plus(now(), -PARKED_UPDATE_LIFE_MS)}
    and not exists (select from early_echoes where channel_id = parked.channel_id and external_id = parked.target_id)
  `.execute(db);
}
