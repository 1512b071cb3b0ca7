import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { MessageNews } from '../channels/adapters/adapter.ts';
import { reportAccessLost } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { channelRefs, insertAll, runTogether } from '../database/bulk.ts';
import type { ChannelRecord, Schema, SendCallRecord } from '../database/schema.ts';
import { findCall } from '../replies/calls.ts';
import type { Observation } from '../replies/delivery.ts';
import { TrackedReply } from '../replies/tracked-reply.ts';
import { cappedAt } from '../time.ts';
import { markMessage } from './marks.ts';

type StatusNews = Extract<MessageNews, { type: 'status' }>;

/** Applies a status, reaction or deletion. One that has come before its message is parked until that does. */
export async function receiveNews(
  context: Context,
  channel: ChannelRecord,
  received: MessageNews,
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
  await applyParkedNews(context, [[channel.id, news.targetId]]);
}

export async function applyParkedNews(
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
export async function applyNewsOfRecordedCalls(context: Context): Promise<void> {
  const { rows } = await sql<{ channel_id: string; target_id: string }>`
    select distinct channel_id, target_id from parked_news parked
    where exists (select from send_calls where channel_id = parked.channel_id and external_id = parked.target_id)
  `.execute(context.db);
  await applyParkedNews(
    context,
    rows.map(({ channel_id, target_id }) => [channel_id, target_id]),
  );
}

/** False if its message is not known. */
async function apply(context: Context, channelId: string, news: MessageNews): Promise<boolean> {
  const callId = news.type === 'status' ? news.callId : null;
  const call = await findCall(context.db, channelId, { callId, externalId: news.targetId });
  if (!call || news.type !== 'status') return markMessage(context, channelId, news, call?.message_id);
  await applyStatus(context, call, news);
  return true;
}

function applyStatus(context: Context, call: SendCallRecord, news: StatusNews): Promise<void> {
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
