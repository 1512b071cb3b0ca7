import { sql } from 'kysely';
import type { Database } from '../database/connect.ts';
import type { MessageRecord } from '../database/schema.ts';
import { hasFailed, type LockedConversation } from './locked-conversation.ts';

/**
 * A failed reply must not pass for a sent one, so the preview is the last of the other messages: the newest
 * that the client wrote after the last good reply, or else that reply.
 */
export async function findPreviewAgain(tx: Database, conversation: LockedConversation): Promise<void> {
  const { record, changedMessages } = conversation;
  // These are not written yet, so the stored rows may say otherwise.
  const revised = [...changedMessages.values()];
  const seqs = (failed: boolean): number[] =>
    revised.filter((m) => hasFailed(m) === failed).map(({ seq }) => seq);
  const isShown = sql`conversation_id = ${record.id} and direction <> 'note' and seq <> all (${seqs(true)}::int[])
    and (failed_version is null or seq = any (${seqs(false)}::int[]))`;
  const { rows } = await sql<MessageRecord>`
    select * from messages where ${isShown} and seq >= coalesce(
      (select seq from messages where ${isShown} and direction = 'out' order by seq desc limit 1), 0)
    order by direction = 'in' desc, created_at desc, seq desc limit 1`.execute(tx);
  for (const shown of rows) conversation.preview(changedMessages.get(shown.id) ?? shown);
}
