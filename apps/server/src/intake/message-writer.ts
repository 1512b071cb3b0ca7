import { sql } from 'kysely';
import type { IncomingContent, MessageEvent } from '../adapters/shared/events.ts';
import { joinLines } from '../adapters/shared/lenient-json.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import type { EditRecord, MessageRecord } from '../database/schema.ts';
import { DELETED, parkUpdate } from '../delivery/message-updates.ts';
import { quoteOf, refreshQuotesOf } from '../delivery/quotes.ts';
import { latestVersionOf, readMessage } from '../delivery/stored-messages.ts';
import type { FetchRequests } from '../media/fetcher.ts';
import { claimOwnEcho } from './own-echoes.ts';

/** How much of a message is stored. */
export interface StoredCopy extends Pick<MessageRecord, 'id' | 'conversation_id' | 'kind'> {
  hasText: boolean;
  hasFiles: boolean;
}

/** Turns one transaction's messages and echoes into bubbles. */
export class MessageWriter {
  constructor(
    private readonly changes: ChangeSet,
    private readonly copies: Map<string, StoredCopy>,
    private readonly fetches: FetchRequests,
  ) {}

  isRepeat({ externalId, content }: MessageEvent): boolean {
    const copy = this.copies.get(externalId);
    return copy !== undefined && !hasMoreThan(copy, content);
  }

  async write(conversation: LockedConversation, event: MessageEvent): Promise<void> {
    if (this.isRepeat(event)) return;
    const copy = this.copies.get(event.externalId);
    const message = await (copy ? this.fillIn(conversation, copy, event) : this.add(conversation, event));
    if (message) this.copies.set(event.externalId, copyOf(message));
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

  /**
   * A channel may send a message first without its content, and then again, under the same id, with it. If that
   * placeholder has been answered, the words come as its correction, so that they start a wait.
   */
  private async fillIn(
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

  /** Adds the message's files, and the message or product that it refers to. */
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

function copyOf({ id, conversation_id, kind, text, attachments }: MessageRecord): StoredCopy {
  return { id, conversation_id, kind, hasText: text !== '', hasFiles: attachments.length > 0 };
}

function hasMoreThan(stored: StoredCopy, { kind, text, attachments }: IncomingContent): boolean {
  return (
    stored.kind !== 'deleted' &&
    ((stored.kind === 'unsupported' && kind !== 'unsupported') ||
      (!stored.hasText && text !== '') ||
      (!stored.hasFiles && attachments.length > 0))
  );
}

/** Keeps what only the placeholder had, such as the ad that led to it. */
function filledIn(placeholder: MessageRecord, content: IncomingContent): IncomingContent {
  return {
    ...content,
    kind: content.kind === 'unsupported' ? placeholder.kind : content.kind,
    text: content.text.includes(placeholder.text)
      ? content.text
      : joinLines([content.text, placeholder.text], '\n\n'),
    attachments: placeholder.attachments.length > 0 ? [] : content.attachments,
  };
}

/** A reply that is still on its way, or has failed, counts too: it may yet take effect. */
async function hasBeenAnswered({ tx }: ChangeSet, { conversation_id, seq }: MessageRecord): Promise<boolean> {
  const { rows } = await sql`
    select where exists (
      select from answers where conversation_id = ${conversation_id} and seen_seq >= ${seq} and ended_at is null
    ) or exists (
      select from messages where conversation_id = ${conversation_id} and seq > ${seq} and seen_seq >= ${seq}
    )`.execute(tx);
  return rows.length > 0;
}

function editsOf({ tx }: ChangeSet, { record }: LockedConversation, corrects: string): Promise<EditRecord[]> {
  return tx
    .selectFrom('edits')
    .selectAll()
    .where('channel_id', '=', record.channel_id)
    .where('corrects', '=', corrects)
    .execute();
}

function isLater(edit: EditRecord, other: EditRecord): boolean {
  return edit.number === null || other.number === null ? edit.at > other.at : edit.number > other.number;
}

/**
 * Records an edit, whether or not it will be shown. False for a repeat, and for one that a later edit has
 * overtaken.
 */
async function recordEdit(
  changes: ChangeSet,
  conversation: LockedConversation,
  corrects: string,
  { externalId, editNumber, at }: MessageEvent,
): Promise<boolean> {
  const earlier = await editsOf(changes, conversation, corrects);
  if (earlier.some(({ external_id }) => external_id === externalId)) return false;
  const { id: conversation_id, company_id, channel_id } = conversation.record;
  const order = { number: editNumber ?? null, at: new Date(at ?? changes.now) };
  const edit = { conversation_id, company_id, channel_id, corrects, external_id: externalId, ...order };
  await changes.tx.insertInto('edits').values(edit).execute();
  return !earlier.some((other) => isLater(other, edit));
}
