/** A quote is a copy of the first words of another message of the same conversation. */
import { describeContent, type Message, singleLine } from '@sales-chat/core';
import { sql } from 'kysely';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import type { MessageRecord } from '../database/schema.ts';
import { latestVersionOf, readMessage } from './stored-messages.ts';

const QUOTE_LENGTH = 200;

export function quoteOf(message: MessageRecord | undefined): Message['quoted'] {
  if (!message) return { id: null, text: '' };
  const words = Array.from(singleLine(message.text || (message.attachments[0]?.name ?? '')));
  const text = words.length > QUOTE_LENGTH ? `${words.slice(0, QUOTE_LENGTH - 1).join('')}…` : words.join('');
  return { id: message.id, text: describeContent(message.kind, text, 'en') };
}

/** Rewrites the quotes of a message that was deleted, or whose content arrived late. */
export async function refreshQuotesOf(
  { tx }: ChangeSet,
  conversation: LockedConversation,
  quoted: MessageRecord,
): Promise<void> {
  const { rows } = await sql<MessageRecord>`
    select * from messages where about -> 'quoted' ->> 'id' = ${quoted.id}`.execute(tx);
  const added = conversation.addedMessages.filter(({ about }) => about?.quoted?.id === quoted.id);
  for (const message of [...rows.map((row) => conversation.changedMessages.get(row.id) ?? row), ...added]) {
    conversation.revise(message, { about: { ...message.about, quoted: quoteOf(quoted) } });
  }
}

/** Completes a quote that came before the message that it names. False if that has still not come. */
export async function completeQuote(
  changes: ChangeSet,
  { conversationId, messageId, targetId }: { conversationId: string; messageId: string; targetId: string },
): Promise<boolean> {
  const [conversation] = await changes.lockAll([conversationId]);
  if (!conversation) return true;
  const quoted = await latestVersionOf(changes, conversation, targetId);
  if (!quoted) return false;
  const message = await readMessage(changes, conversation, messageId);
  if (message.about?.quoted)
    conversation.revise(message, { about: { ...message.about, quoted: quoteOf(quoted) } });
  return true;
}
