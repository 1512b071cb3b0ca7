import { sql } from 'kysely';
import { forgetDevice } from '../auth/sessions.ts';
import { SECOND } from '../common/time.ts';
import type { Context } from '../context.ts';
import { anyOf } from '../database/queries.ts';
import type { PushJobRecord } from '../database/schema.ts';
import { DueWork } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { buildPushes } from './recipients.ts';
import { RELAY_TIMEOUT_MS, sendThroughRelay } from './relay.ts';

const JOBS_PER_ROUND = 200;
const LEASE_MS = RELAY_TIMEOUT_MS + 3 * SECOND;

const pushJobs = new DueWork({
  name: 'Sending pushes',
  table: 'push_jobs',
  dueColumn: 'leased_until',
  dueWhenNull: true,
  pollMs: 2 * SECOND,
  leaseMs: LEASE_MS,
  longestWaitMs: LEASE_MS,
  isLeased: sql`true`,
});

/** Feeds stored pushes to the relay, for as long as it takes the relay to accept them. */
export function startPushQueue(context: Context): Stoppable | null {
  if (!context.settings.pushRelayUrl) return null;
  return pushJobs.start(context, () => sendRound(context), { pauseMs: 50 });
}

/** True if more may be waiting. */
async function sendRound(context: Context): Promise<boolean> {
  const { db } = context;
  const jobs = await claimJobs(context);
  if (jobs.length === 0) return false;
  const ids = anyOf(jobs.map(({ id }) => id));
  try {
    const deadTokens = await sendThroughRelay(context, await buildPushes(context, jobs));
    for (const token of new Set(deadTokens)) await forgetDevice(context, token);
  } catch (error) {
    await pushJobs.reschedule(db, sql`id = ${ids}`, null);
    throw error;
  }
  await db.deleteFrom('push_jobs').where('id', '=', ids).execute();
  return jobs.length === JOBS_PER_ROUND;
}

/** One round runs at a time among all processes, so that an alert cannot overtake the push that clears it. */
function claimJobs({ db, now }: Context): Promise<PushJobRecord[]> {
  return db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock('push_jobs'::regclass::oid::bigint)`.execute(tx);
    const at = now();
    const where = sql`id = any (array(select id from push_jobs order by id limit ${sql.lit(JOBS_PER_ROUND)}))
      and not exists (select from push_jobs where leased_until > ${at})`;
    return (await pushJobs.claim(tx, at, { where })).sort((a, b) => (a.id < b.id ? -1 : 1));
  });
}
