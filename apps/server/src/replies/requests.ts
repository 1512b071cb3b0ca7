import type { Attachment, ContentKind, NewReply, RetryRequest } from '@sales-chat/core';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { isRepeatedAction } from '../conversations/repeated-actions.ts';
import type { Database } from '../database/connect.ts';
import { isId } from '../database/queries.ts';
import type { ConversationRecord, MessageRecord } from '../database/schema.ts';
import { TrackedReply } from '../delivery/tracked-reply.ts';
import { attachUploads } from '../media/uploads.ts';
import type { Outbox } from './outbox.ts';
import type { FilledTemplate } from './templates.ts';

export function findRepeated(
  tx: Database,
  conversationId: string,
  clientId: string,
): Promise<MessageRecord | undefined> {
  return tx
    .selectFrom('messages')
    .selectAll()
    .where('conversation_id', '=', conversationId)
    .where('client_id', '=', clientId)
    .executeTakeFirst();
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
    const repeated = await findRepeated(changes.tx, record.id, reply.clientId);
    if (repeated) return repeated;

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
