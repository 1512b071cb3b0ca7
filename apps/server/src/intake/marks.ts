import { sql } from 'kysely';
import type { MessageNews } from '../channels/adapters/adapter.ts';
import type { Context } from '../context.ts';
import { type ChangeSet, changeConversations } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import type { MessageRecord } from '../database/schema.ts';
import { discardAttachments } from '../media/files.ts';
import { cappedAt } from '../time.ts';

/**
 * Shows a reaction, a deletion or an echo's status on its message. None of them changes the answer state.
 * `replyId` is our own reply, if the news is about one. False if the message is not known.
 */
export async function markMessage(
  context: Context,
  channelId: string,
  news: MessageNews,
  replyId: string | undefined,
): Promise<boolean> {
  const isTarget = replyId
    ? sql<boolean>`id = ${replyId}`
    : sql<boolean>`channel_id = ${channelId} and external_id = ${news.targetId} and sent_by is null`;
  const target = await context.db
    .selectFrom('messages')
    .select('conversation_id')
    .where(isTarget)
    .executeTakeFirst();
  if (!target) return false;

  await changeConversations(context, 'server', async (changes) => {
    const conversation = await changes.lock(target.conversation_id);
    const message = await changes.tx
      .selectFrom('messages')
      .selectAll()
      .where(isTarget)
      .executeTakeFirstOrThrow();
    if (news.type === 'reaction') {
      const at = cappedAt(changes.now, news.at);
      const isNews = message.reaction !== news.emoji && at >= (message.reaction_at ?? at);
      if (isNews) conversation.revise(message, { reaction: news.emoji, reaction_at: at });
    } else if (news.type === 'deletion') {
      // A reply's text stays: it is the record of what answered the client.
      if (!message.sent_by) await erase(changes, conversation, message);
    } else if (news.status === 'delivered' && message.status === 'sent') {
      conversation.revise(message, { status: 'delivered' });
    }
  });
  return true;
}

async function erase(
  changes: ChangeSet,
  conversation: LockedConversation,
  original: MessageRecord,
): Promise<void> {
  const corrections = await changes.tx
    .selectFrom('messages')
    .selectAll()
    .where('channel_id', '=', original.channel_id)
    .where('corrects', '=', original.external_id)
    .where('conversation_id', '=', original.conversation_id)
    .execute();
  for (const message of [original, ...corrections].filter(({ kind }) => kind !== 'deleted')) {
    await discardAttachments(changes, message.attachments);
    conversation.revise(message, { kind: 'deleted', text: '', attachments: [] });
  }
}
