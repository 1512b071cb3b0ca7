import { sql } from 'kysely';
import type { MessageNews } from '../channels/adapters/adapter.ts';
import type { Context } from '../context.ts';
import { type ChangeSet, changeConversations } from '../conversations/change-set.ts';
import type { MessageRecord } from '../database/schema.ts';
import { discardAttachments } from '../media/files.ts';
import { cappedAt } from '../time.ts';

export const DELETED = { kind: 'deleted' as const, text: '', attachments: [] };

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
      const mark = await markOf(changes, message, news);
      if (mark) conversation.revise(message, mark);
    });
  }
  // A deletion that has found only corrections still waits for their original.
  return targets.some(({ corrects }) => corrects !== news.targetId);
}

async function markOf(
  changes: ChangeSet,
  message: MessageRecord,
  news: MessageNews,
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
      const isNews = lead > 0 || (lead === 0 && message.reaction !== news.emoji);
      return isNews && { reaction: news.emoji, reaction_at: at };
    }
  }
}
