import {
  type Attachment,
  type ContentKind,
  effectiveSeenSeq,
  type NewReply,
  type RetryRequest,
} from '@sales-chat/core';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations, type ChangeSet, isRepeatedAction } from '../conversations/change-set.ts';
import { insertAll, isId } from '../database/queries.ts';
import type { ConversationRecord, MessageRecord } from '../database/schema.ts';
import { attachUploads } from '../media/uploads.ts';

/** Stores a reply and queues it. The same `clientId` again gives the same message, and queues nothing. */
export function storeReply(
  context: Context,
  actor: Actor,
  conversationId: string,
  reply: NewReply,
): Promise<MessageRecord> {
  return changeConversations(context, actor, async (changes) => {
    const conversation = await changes.lock(conversationId);
    const { record } = conversation;
    const repeated = await changes.tx
      .selectFrom('messages')
      .selectAll()
      .where('conversation_id', '=', record.id)
      .where('client_id', '=', reply.clientId)
      .executeTakeFirst();
    if (repeated) return repeated;

    const seenVersion = versionSeen(record, reply.seenVersion);
    const attachments = await attachUploads(changes.tx, record, reply.attachments);
    const message = conversation.append({
      direction: 'out',
      kind: kindOf(attachments),
      text: reply.text,
      attachments,
      created_at: changes.now,
      status: 'pending',
      sent_by: actor.userId,
      sent_by_name: actor.displayName,
      client_id: reply.clientId,
      seen_seq: effectiveSeenSeq(reply.seenSeq, record.last_seq),
      attempt: 1,
      attempt_version: seenVersion,
    });
    enqueue(changes, message);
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
  actor: Actor,
  target: { id: string; messageId: string },
  { clientId, seenSeq, seenVersion }: RetryRequest,
): Promise<MessageRecord> {
  return changeConversations(context, actor, async (changes) => {
    const conversation = await changes.lock(target.id);
    const message =
      isId(target.messageId) &&
      (await changes.tx
        .selectFrom('messages')
        .selectAll()
        .where('id', '=', target.messageId)
        .where('conversation_id', '=', conversation.record.id)
        .executeTakeFirst());
    if (!message || !message.sent_by) throw new Refusal('not_found');

    const replayed = await isRepeatedAction(
      changes,
      conversation,
      'retry',
      clientId && `${message.id} ${clientId}`,
    );
    if (replayed || message.status !== 'failed') return message;
    const { record } = conversation;
    conversation.revise(message, {
      status: 'pending',
      failure: null,
      attempt: (message.attempt ?? 0) + 1,
      attempt_version: versionSeen(record, seenVersion),
      seen_seq: Math.max(message.seen_seq ?? 0, effectiveSeenSeq(seenSeq ?? 0, record.last_seq)),
    });
    enqueue(changes, message);
    return message;
  });
}

function enqueue(changes: ChangeSet, message: MessageRecord): void {
  const { id: message_id, company_id, channel_id, conversation_id, version: position } = message;
  const entry = {
    message_id,
    company_id,
    channel_id,
    conversation_id,
    position,
    call_id: null,
    due_at: changes.now,
  };
  changes.statements.push(insertAll('outbox', [entry]));
}
