import { DAY } from '@sales-chat/core';
import { sql } from 'kysely';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { Schema } from '../database/schema.ts';
import type { ChangeSet } from './change-set.ts';
import type { LockedConversation } from './locked-conversation.ts';

/** Four times as long as a phone stays signed in unused, so none can still be repeating the action. */
const KEPT_FOR_MS = 360 * DAY;
const DELETED_AT_A_TIME = 5000;

/** Records an action, even one with no effect, so that a repeat of its request cannot act on later messages. */
export async function isRepeatedAction(
  { tx, now }: ChangeSet,
  { record }: LockedConversation,
  action: Schema['handled_taps']['action'],
  clientId: string | null | undefined,
): Promise<boolean> {
  if (!clientId) return false;
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('handled_taps')
    .values({
      company_id: record.company_id,
      conversation_id: record.id,
      action,
      client_id: clientId,
      handled_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return !numInsertedOrUpdatedRows;
}

export async function deleteOldTaps({ db, now }: Context): Promise<void> {
  await sql`delete from handled_taps where ctid = any (array(
    select ctid from handled_taps where handled_at < ${plus(now(), -KEPT_FOR_MS)}
    limit ${sql.lit(DELETED_AT_A_TIME)} for update skip locked))`.execute(db);
}
