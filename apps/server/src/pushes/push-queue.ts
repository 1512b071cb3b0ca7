import { sql } from 'kysely';
import { forgetDevice } from '../auth/sessions.ts';
import { plus, SECOND } from '../common/time.ts';
import type { Context } from '../context.ts';
import { anyOf } from '../database/queries.ts';
import type { PushJobRecord } from '../database/schema.ts';
import { startLoop, type Stoppable } from '../work/loop.ts';
import { buildPushes } from './recipients.ts';
import { RELAY_TIMEOUT_MS, sendThroughRelay } from './relay.ts';

const JOBS_PER_ROUND = 200;
const LEASE_MS = RELAY_TIMEOUT_MS + 3 * SECOND;

/** Feeds stored pushes to the relay, for as long as it takes the relay to accept them. */
export function startPushQueue(context: Context): Stoppable {
  const { db, log } = context;
  const loop = startLoop({ name: 'Sending pushes', everyMs: 2 * SECOND, pauseMs: 50, log }, async () => {
    const jobs = await claimJobs(context);
    if (jobs.length === 0) return false;
    const ids = anyOf(jobs.map(({ id }) => id));
    try {
      const deadTokens = await sendThroughRelay(context, await buildPushes(context, jobs));
      for (const token of new Set(deadTokens)) await forgetDevice(context, token);
    } catch (error) {
      await db.updateTable('push_jobs').set({ leased_until: null }).where('id', '=', ids).execute();
      throw error;
    }
    await db.deleteFrom('push_jobs').where('id', '=', ids).execute();
    return jobs.length === JOBS_PER_ROUND;
  });
  context.signals.on('pushesQueued', loop.wake);
  return loop;
}

/** One round runs at a time among all processes, so that an alert cannot overtake the push that clears it. */
function claimJobs({ db, now }: Context): Promise<PushJobRecord[]> {
  return db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock('push_jobs'::regclass::oid::bigint)`.execute(tx);
    const { rows } = await sql<PushJobRecord>`
      update push_jobs set leased_until = ${plus(now(), LEASE_MS)}
      where id = any (array(select id from push_jobs order by id limit ${sql.lit(JOBS_PER_ROUND)}))
        and not exists (select from push_jobs where leased_until > ${now()})
      returning *`.execute(tx);
    return rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  });
}
