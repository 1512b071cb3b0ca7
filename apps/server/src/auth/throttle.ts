import { sql } from 'kysely';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';

export interface Limit {
  name: string;
  hits: number;
  perMs: number;
}

/** Counted in the database, so that it holds across restarts and processes. */
export async function throttle({ db, now }: Context, limit: Limit, subject: string): Promise<void> {
  const ended = sql`throttles.ends_at <= ${now()}`;
  const { hits } = await db
    .insertInto('throttles')
    .values({ key: `${limit.name} ${subject}`, hits: 1, ends_at: plus(now(), limit.perMs) })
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

export async function deleteEndedThrottles({ db, now }: Context): Promise<void> {
  await db.deleteFrom('throttles').where('ends_at', '<', now()).execute();
}
