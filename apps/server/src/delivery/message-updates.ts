import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { MessageUpdate } from '../adapters/shared/adapter.ts';
import { reportAccessLost } from '../channels/health.ts';
import { cappedAt } from '../common/time.ts';
import type { Context } from '../context.ts';
import { changeConversations, type ChangeSet } from '../conversations/change-set.ts';
import { channelRefs, insertAll, runTogether } from '../database/queries.ts';
import type { ChannelRecord, MessageRecord, Schema, SendCallRecord } from '../database/schema.ts';
import { discardAttachments } from '../media/files.ts';
import type { Observation } from './send-status.ts';
import { findCall, TrackedReply } from './tracked-reply.ts';

type StatusUpdate = Extract<MessageUpdate, { type: 'status' }>;

/** Applies a status, reaction or deletion. One that has come before its message is parked until that does. */
export async function receiveUpdate(
  context: Context,
  channel: ChannelRecord,
  received: MessageUpdate,
): Promise<void> {
  const news = { ...received, at: cappedAt(context.now(), received.at).getTime() };
  if (await apply(context, channel.id, news)) {
    const failure = news.type === 'status' && news.status === 'failed' ? news.failure : null;
    if (failure?.code === 'access_lost') await reportAccessLost(context, channel, failure.reason);
    return;
  }
  const owner = { id: newId(), company_id: channel.company_id, channel_id: channel.id };
  const parked = { ...owner, target_id: news.targetId, news, received_at: context.now() };
  await runTogether(context.db, insertAll('parked_news', [parked]));
  // Its message may have been committed meanwhile. Each side looks for the other after its own commit.
  await applyParkedUpdates(context, [[channel.id, news.targetId]]);
}

export async function applyParkedUpdates(
  context: Context,
  targets: (readonly [channelId: string, externalId: string])[],
): Promise<void> {
  if (targets.length === 0) return;
  const { rows } = await sql<Schema['parked_news']>`
    select parked.* from ${channelRefs(targets)} cross join lateral (
      select * from parked_news where channel_id = wanted.channel_id and target_id = wanted.ref offset 0
    ) parked order by parked.id`.execute(context.db);
  for (const { id, channel_id, news } of rows) {
    if (await apply(context, channel_id, news))
      await context.db.deleteFrom('parked_news').where('id', '=', id).execute();
  }
}

/** For a process that died between recording a send and looking for its news. */
export async function applyUpdatesOfRecordedCalls(context: Context): Promise<void> {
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
async function apply(context: Context, channelId: string, news: MessageUpdate): Promise<boolean> {
  const callId = news.type === 'status' ? news.callId : null;
  const call = await findCall(context.db, channelId, { callId, externalId: news.targetId });
  if (!call || news.type !== 'status') return updateMessage(context, channelId, news, call?.message_id);
  await applyStatus(context, call, news);
  return true;
}

function applyStatus(context: Context, call: SendCallRecord, news: StatusUpdate): Promise<void> {
  const observation: Observation = {
    outcome: news.status,
    at: cappedAt(context.now(), news.at),
    externalId: news.targetId,
  };
  if (news.status === 'failed') observation.failure = news.failure;
  return changeConversations(context, 'server', async (changes) => {
    const reply = await TrackedReply.load(changes, call);
    await reply.observe(call.id, observation);
    await reply.settle();
  });
}

export const DELETED = { kind: 'deleted' as const, text: '', attachments: [] };

/**
 * Shows a reaction, a deletion or an echo's status on its message. None of them changes the answer state.
 * `replyId` is our own reply, if the news is about one. False if the message is not known.
 */
async function updateMessage(
  context: Context,
  channelId: string,
  news: MessageUpdate,
  replyId: string | undefined,
): Promise<boolean> {
  // A reply's text stays: it is the record of what answered the client.
  if (replyId && news.type === 'deletion') return true;
  const isItself = sql<boolean>`external_id = ${news.targetId} and sent_by is null`;
  const isNamed = news.type === 'deletion' ? sql`(${isItself}) or corrects = ${news.targetId}` : isItself;
  const isTarget = replyId
    ? sql<boolean>`id = ${replyId}`
    : sql<boolean>`channel_id = ${channelId} and (${isNamed})`;
  const targets = await context.db
    .selectFrom('messages')
    .select(['id', 'conversation_id', 'corrects'])
    .where(isTarget)
    .execute();

  for (const target of targets) {
    await changeConversations(context, 'server', async (changes) => {
      const conversation = await changes.lock(target.conversation_id);
      const message = await changes.tx
        .selectFrom('messages')
        .selectAll()
        .where('id', '=', target.id)
        .executeTakeFirstOrThrow();
      const mark = await changeFor(changes, message, news);
      if (mark) conversation.revise(message, mark);
    });
  }
  // A deletion that has found only corrections still waits for their original.
  return targets.some(({ corrects }) => corrects !== news.targetId);
}

async function changeFor(
  changes: ChangeSet,
  message: MessageRecord,
  news: MessageUpdate,
): Promise<Partial<MessageRecord> | false> {
  switch (news.type) {
    case 'status':
      return news.status === 'delivered' && message.status === 'sent' && { status: 'delivered' };
    case 'deletion':
      await discardAttachments(changes, message.attachments);
      return message.kind !== 'deleted' && { ...DELETED };
    case 'reaction': {
      // The time is kept even if the emoji is the same, so that a delayed reaction cannot outlive its removal.
      const at = cappedAt(changes.now, news.at);
      const lead = at.getTime() - (message.reaction_at?.getTime() ?? 0);
      const isNewer = lead > 0 || (lead === 0 && message.reaction !== news.emoji);
      return isNewer && { reaction: news.emoji, reaction_at: at };
    }
  }
}
