import { MAX_ALERTS_AT_ONCE, SUMMARY_TAG } from '@sales-chat/core';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { inTransaction } from '../database/connect.ts';
import { anyOf } from '../database/queries.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';
import { placeOn } from './devices.ts';
import { queueAlerts } from './fan-out.ts';

/** A burst that never pauses is closed after this many gaps, so that its summary is still prompt. */
const LONGEST_BURST_IN_GAPS = 8;

type Burst = DeviceAlertRecord & { size: number; is_over: boolean };

/**
 * A batch of reminders or a handover comes in several transactions, so a phone's burst is over only once it
 * has paused. Many alerts then become one summary, and many clears go silently. Gives the token hashes of
 * the phones whose burst is still growing.
 */
export async function closeBursts({ db, timings }: Context): Promise<string[]> {
  const gap = sql`${timings.burstGapMs}::float8 * interval '1 ms'`;
  // A last time that is still to come shows that the clock has stepped back.
  const { rows: bursts } = await sql<Burst>`
    select d.*, size, is_over from (
      select min(id::text)::uuid as id, count(*)::int as size,
        max(queued_at) not between now() - ${gap} and now() + interval '1 s'
          or min(queued_at) < now() - ${sql.lit(LONGEST_BURST_IN_GAPS)} * ${gap} as is_over
      from device_alerts where queued_at is not null and burst is not null group by token_hash, burst
    ) b join device_alerts d using (id)`.execute(db);

  const large = bursts.filter(({ size, is_over }) => is_over && size > MAX_ALERTS_AT_ONCE);
  if (large.length > 0) {
    const ofKind = (kind: Burst['burst']): Burst[] => large.filter(({ burst }) => burst === kind);
    const isIn = (kind: Burst['burst']): unknown =>
      sql`queued_at is not null and burst = ${kind} and token_hash = ${anyOf(ofKind(kind).map((burst) => burst.token_hash))}`;
    await inTransaction(db, async (tx) => {
      await sql`update device_alerts set burst = null, clears_silently = true where ${isIn('clears')}`.execute(
        tx,
      );
      await sql`delete from device_alerts where ${isIn('alerts')} and not is_shown`.execute(tx);
      await sql`update device_alerts set burst = null, reason = null where ${isIn('alerts')}`.execute(tx);
      await queueAlerts(
        tx,
        ofKind('alerts').map((device) => ({ ...placeOn(device, SUMMARY_TAG), reason: 'summary' })),
      );
    });
  }
  return bursts.filter(({ is_over }) => !is_over).map(({ token_hash }) => token_hash);
}
