import { sql } from 'kysely';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';

export interface Limit {
  name: string;
  hits: number;
  perMs: number;
}

const keyOf = (limit: Limit, subject: string): string => `${limit.name} ${subject}`;

/** Counted in the database, so that it holds across restarts and processes. */
export async function throttle({ db, now }: Context, limit: Limit, subject: string): Promise<void> {
  const ended = sql`throttles.ends_at <= ${now()}`;
  const { hits } = await db
    .insertInto('throttles')
    .values({ key: keyOf(limit, subject), hits: 1, ends_at: plus(now(), limit.perMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`case when ${ended} then 1 else throttles.hits + 1 end`,
        ends_at: sql`case when ${ended} then excluded.ends_at else throttles.ends_at end`,
      }),
    )
    .returning('hits')
    .executeTakeFirstOrThrow();
  if (hits > limit.hits) throw new Refusal('too_many_requests');
}

/** Takes back one hit, for a try that failed through no fault of its maker's. */
export async function refund({ db }: Context, limit: Limit, subject: string): Promise<void> {
  await db
    .updateTable('throttles')
    .set({ hits: sql`greatest(least(hits, ${limit.hits}) - 1, 0)` })
    .where('key', '=', keyOf(limit, subject))
    .execute();
}

export async function deleteEndedThrottles({ db, now }: Context): Promise<void> {
  await db.deleteFrom('throttles').where('ends_at', '<', now()).execute();
}
