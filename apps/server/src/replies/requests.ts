import {
  type Attachment,
  type ContentKind,
  crossingReply,
  type NewReply,
  type RetryRequest,
} from '@sales-chat/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { isRepeatedAction } from '../conversations/repeated-actions.ts';
import { toMessage } from '../conversations/serializers.ts';
import type { Database } from '../database/connect.ts';
import { isId } from '../database/queries.ts';
import type { ConversationRecord, MessageRecord, Schema } from '../database/schema.ts';
import { TrackedReply } from '../delivery/tracked-reply.ts';
import { attachUploads } from '../media/uploads.ts';
import type { Outbox } from './outbox.ts';
import type { FilledTemplate } from './templates.ts';

/**
 * The actor's own reply that this `clientId` has already stored, or retried if `messageId` is given. It is read
 * as the owner, as they may have lost the client since. So it leaves out what the client did to it.
 */
export async function findOwnReply(
  { db }: Context,
  actor: Actor,
  { id, messageId }: { id: string; messageId?: string },
  clientId: string | null | undefined,
): Promise<MessageRecord | undefined> {
  if (!clientId || !isId(id) || !isId(messageId ?? id)) return undefined;
  const own = messagesOf(db, id)
    .where('company_id', '=', actor.companyId)
    .where('sent_by', '=', actor.userId);
  const reply = await (
    messageId
      ? own.where('id', '=', messageId).where(sql<boolean>`exists (select from handled_taps
        where conversation_id = ${id} and action = 'retry' and client_id = ${retryKey(messageId, clientId)})`)
      : own.where('client_id', '=', clientId)
  ).executeTakeFirst();
  return reply && { ...reply, reaction: null };
}

const retryKey = (messageId: string, clientId: string): string => `${messageId.toLowerCase()} ${clientId}`;

function messagesOf(
  db: Database,
  conversationId: string,
): SelectQueryBuilder<Schema, 'messages', MessageRecord> {
  return db.selectFrom('messages').selectAll().where('conversation_id', '=', conversationId);
}

/** Call it under the conversation's lock, so that of two replies at once the second sees the first. */
async function refuseIfCrossed(
  tx: Database,
  { id, last_seq }: ConversationRecord,
  actor: Actor,
  afterSeq: number | null | undefined,
): Promise<void> {
  if (typeof afterSeq !== 'number' || afterSeq >= last_seq) return;
  const since = await messagesOf(tx, id)
    .where('seq', '>', afterSeq)
    .where('direction', '=', 'out')
    .orderBy('seq')
    .execute();
  const crossing = crossingReply(since.map(toMessage), actor.userId, afterSeq);
  if (crossing) throw new Refusal('colleague_replied', crossing.sentByName ?? undefined);
}

/** Stores a reply and queues it. The same `clientId` again gives the same message, and queues nothing. */
export function storeReply(
  context: Context,
  outbox: Outbox,
  actor: Actor,
  conversationId: string,
  reply: Omit<NewReply, 'template'> & Partial<FilledTemplate>,
): Promise<MessageRecord> {
  return changeConversations(context, actor, async (changes) => {
    const conversation = await changes.lock(conversationId);
    const { record } = conversation;
    const repeated = await messagesOf(changes.tx, record.id)
      .where('client_id', '=', reply.clientId)
      .executeTakeFirst();
    if (repeated) return repeated;
    await refuseIfCrossed(changes.tx, record, actor, reply.unlessRepliedAfter);

    const attachments = await attachUploads(changes.tx, record, reply.attachments);
    const message = conversation.append({
      direction: 'out',
      kind: kindOf(attachments),
      text: reply.text,
      attachments,
      template: reply.template ?? null,
      created_at: changes.now,
      status: 'pending',
      sent_by: actor.userId,
      sent_by_name: actor.displayName,
      client_id: reply.clientId,
      seen_seq: conversation.seenSeqOf(reply),
      keep_follow_ups: reply.keepFollowUps ?? false,
      attempt: 1,
      attempt_version: versionSeen(record, reply.seenVersion),
    });
    await outbox.enqueue(new TrackedReply(changes, conversation, message));
    return message;
  });
}

function kindOf(attachments: Attachment[]): ContentKind {
  if (attachments.length === 0) return 'text';
  return attachments.some(({ mime }) => mime.startsWith('image/')) ? 'photo' : 'file';
}

/** A reply that goes out ends "Not delivered" only for failures up to this version. */
function versionSeen({ version }: ConversationRecord, claimed: number | null | undefined): number {
  return Math.min(claimed ?? version, version);
}

/** One more attempt for a failed reply. It sends only the parts that did not go out. */
export function storeRetry(
  context: Context,
  outbox: Outbox,
  actor: Actor,
  target: { id: string; messageId: string },
  { clientId, seenSeq, seenVersion, unlessRepliedAfter }: RetryRequest,
): Promise<MessageRecord> {
  return changeConversations(context, actor, async (changes) => {
    const conversation = await changes.lock(target.id);
    const { record } = conversation;
    const message =
      isId(target.messageId) &&
      (await messagesOf(changes.tx, record.id).where('id', '=', target.messageId).executeTakeFirst());
    if (!message || !message.sent_by) throw new Refusal('not_found');

    const replayed = await isRepeatedAction(
      changes,
      conversation,
      'retry',
      clientId && retryKey(message.id, clientId),
    );
    if (replayed || message.status !== 'failed') return message;
    await refuseIfCrossed(changes.tx, record, actor, unlessRepliedAfter);
    conversation.revise(message, {
      status: 'pending',
      failure: null,
      attempt: (message.attempt ?? 0) + 1,
      attempt_version: versionSeen(record, seenVersion),
      seen_seq: Math.max(
        message.seen_seq ?? 0,
        conversation.seenSeqOf({ seenSeq: seenSeq ?? 0, seenVersion }),
      ),
    });
    const ref = { conversation_id: record.id, message_id: message.id };
    await outbox.enqueue(await TrackedReply.load(changes, ref));
    return message;
  });
}
