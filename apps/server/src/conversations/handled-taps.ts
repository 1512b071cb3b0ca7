import { DAY } from '@sales-chat/core';
import { sql } from 'kysely';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';

/** Four times as long as a phone stays signed in unused, so none can still be repeating the action. */
const KEPT_FOR_MS = 360 * DAY;
const DELETED_AT_A_TIME = 5000;

export async function deleteOldTaps({ db, now }: Context): Promise<void> {
  await sql`delete from handled_taps where ctid = any (array(
    select ctid from handled_taps where handled_at < ${plus(now(), -KEPT_FOR_MS)}
    limit ${sql.lit(DELETED_AT_A_TIME)} for update skip locked))`.execute(db);
}
