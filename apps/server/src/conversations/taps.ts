import type { Schema } from '../database/schema.ts';
import type { ChangeSet } from './change-set.ts';
import type { LockedConversation } from './locked-conversation.ts';

/** Remembers a tap, even one with no effect: its replay must not act on whatever has happened since. */
export async function isReplayedTap(
  { tx }: ChangeSet,
  { record }: LockedConversation,
  action: Schema['handled_taps']['action'],
  clientId: string | null | undefined,
): Promise<boolean> {
  if (!clientId) return false;
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('handled_taps')
    .values({ company_id: record.company_id, conversation_id: record.id, action, client_id: clientId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return !numInsertedOrUpdatedRows;
}
