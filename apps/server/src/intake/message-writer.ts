import type { IncomingContent, MessageEvent } from '../adapters/shared/events.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import type { MessageRecord } from '../database/schema.ts';
import { DELETED, parkUpdate } from '../delivery/message-updates.ts';
import { quoteOf, refreshQuotesOf } from '../delivery/quotes.ts';
import { latestVersionOf, readMessage } from '../delivery/stored-messages.ts';
import type { FetchRequests } from '../media/fetcher.ts';
import { inChannel } from './contact-keys.ts';
import { editsOf, recordEdit } from './edits.ts';
import { copyOf, type StoredCopy } from './known.ts';
import { claimOwnEcho } from './own-echoes.ts';
import { filledIn, hasBeenAnswered, hasMoreThan } from './placeholders.ts';

/** Turns one transaction's messages and echoes into bubbles. */
export class MessageWriter {
  constructor(
    private readonly changes: ChangeSet,
    private readonly copies: Map<string, StoredCopy>,
    private readonly fetches: FetchRequests,
  ) {}

  isRepeat(channelId: string, { externalId, content }: MessageEvent): boolean {
    const copy = this.copies.get(inChannel(channelId, externalId));
    return copy !== undefined && !hasMoreThan(copy, content);
  }

  async write(conversation: LockedConversation, event: MessageEvent): Promise<void> {
    const { channel_id } = conversation.record;
    if (this.isRepeat(channel_id, event)) return;
    const key = inChannel(channel_id, event.externalId);
    const copy = this.copies.get(key);
    const message = await (copy ? this.replace(conversation, copy, event) : this.add(conversation, event));
    if (message) this.copies.set(key, copyOf(message));
  }

  private async add(conversation: LockedConversation, event: MessageEvent): Promise<MessageRecord | null> {
    const { changes } = this;
    const { corrects, content } = event;
    if (event.type === 'echo' && (await claimOwnEcho(changes, conversation, event))) return null;
    if (corrects === null) return this.append(conversation, event);

    if (!(await recordEdit(changes, conversation, corrects, event))) return null;
    const corrected = await latestVersionOf(changes, conversation, corrects);
    // An edit counts only if it brings new text, and a delayed one never shows what was deleted since.
    if (corrected?.text === content.text) return null;
    return this.append(conversation, corrected?.kind === 'deleted' ? { ...event, content: DELETED } : event);
  }

  /** Words that follow an answered placeholder come as its correction, so that they start a wait. */
  private async replace(
    conversation: LockedConversation,
    copy: StoredCopy,
    event: MessageEvent,
  ): Promise<MessageRecord | null> {
    const { changes } = this;
    const { externalId } = event;
    if (copy.conversation_id !== conversation.record.id) return null;
    if ((await editsOf(changes, conversation, externalId)).length > 0) return null;

    const placeholder = await readMessage(changes, conversation, copy.id);
    const content = filledIn(placeholder, event.content);
    const isFromClient = placeholder.direction === 'in';
    if (isFromClient && (await hasBeenAnswered(changes, placeholder))) {
      const correction = { ...event, content, externalId: `${externalId}#content` };
      await recordEdit(changes, conversation, externalId, correction);
      await this.append(conversation, { ...correction, corrects: event.corrects ?? externalId });
      return null;
    }
    conversation.revise(placeholder, { kind: content.kind, text: content.text });
    await this.addReferences(conversation, placeholder, content);
    await refreshQuotesOf(changes, conversation, placeholder);
    if (isFromClient) {
      conversation.markRewritten(placeholder.seq);
      conversation.alertReason = 'message';
    }
    return placeholder;
  }

  private async append(conversation: LockedConversation, event: MessageEvent): Promise<MessageRecord> {
    const { content } = event;
    const isEcho = event.type === 'echo';
    const message = conversation.append({
      direction: isEcho ? 'out' : 'in',
      kind: content.kind,
      text: content.text,
      attachments: [],
      external_id: event.externalId,
      corrects: event.corrects,
      created_at: cappedAt(this.changes.now, event.at),
      status: isEcho ? 'sent' : 'delivered',
    });
    await this.addReferences(conversation, message, content);
    return message;
  }

  /** Its files, and what it is about. */
  private async addReferences(
    conversation: LockedConversation,
    message: MessageRecord,
    { kind, text, attachments, quotes, ...marks }: IncomingContent,
  ): Promise<void> {
    const { changes } = this;
    message.attachments.push(...attachments.map((incoming) => this.fetches.attachment(message, incoming)));
    if (Object.keys(marks).length > 0) message.about = { ...message.about, ...marks };
    if (!quotes || quotes === message.external_id) return;

    const quoted = await latestVersionOf(changes, conversation, quotes);
    message.about = { ...message.about, quoted: quoteOf(quoted) };
    if (quoted) return;
    const ids = { targetId: quotes, conversationId: message.conversation_id, messageId: message.id };
    changes.statements.push(parkUpdate(message, { type: 'quote', ...ids }, changes.now));
  }
}
