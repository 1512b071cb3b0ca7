import type { Database } from '../database/connect.ts';
import type { LockedConversation } from './locked-conversation.ts';

/**
 * The row says "Not delivered" from a failure until a reply, retry or dismissal made after it succeeds.
 * `madeAtVersion` is when the one that has just succeeded was made.
 */
export async function mendNotDelivered(
  tx: Database,
  conversation: LockedConversation,
  madeAtVersion: number,
): Promise<void> {
  const { record, changedMessages } = conversation;
  if (!record.not_delivered) return;
  record.mended_version = Math.max(record.mended_version, madeAtVersion);
  const stored = await tx
    .selectFrom('messages')
    .select(['id', 'failed_version'])
    .where('conversation_id', '=', record.id)
    .where('failed_version', '>', record.mended_version)
    .execute();
  record.not_delivered = [
    ...stored.filter(({ id }) => !changedMessages.has(id)),
    ...changedMessages.values(),
  ].some(({ failed_version }) => (failed_version ?? 0) > record.mended_version);
  conversation.tick();
}
