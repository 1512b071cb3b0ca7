import { setTimeout as sleep } from 'node:timers/promises';
import { SUMMARY_TAG, TRAY_SIZE } from '@sales-chat/core';
import { partition, sortBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { countSeenBy } from '../conversations/waiting-counts.ts';
import { type Database, inTransaction } from '../database/connect.ts';
import { anyOf, insertAll, isId, updateAll } from '../database/queries.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';
import { nextRetryAt } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { deviceAlerts, newDeviceAlert, NOTHING_DUE, RETRY_DELAYS_MS } from './device-alerts.ts';
import { heldAtLeast, readDueAlerts } from './due-alerts.ts';
import { fanOutJobs } from './fan-out.ts';
import { type DueAlert, type Plan, planPush } from './plan.ts';
import { type Failure, PUSHES_AT_ONCE, sendThroughRelay } from './relay.ts';

const PAUSE_MS = 100;
/** A round takes a dozen queries whatever its size, so under a flood the next one is left to fill up. */
const FLOOD = { rows: 10, pauseMs: 400 };
/** Any number that nothing else locks on. */
const CLAIMING_LOCK = 7_270_003;

type Attempt = DueAlert & Plan;

/** Feeds stored pushes to the relay, for as long as it takes the relay to accept them. */
export function startPushQueue(context: Context): Stoppable | null {
  if (!context.settings.pushRelayUrl) return null;
  return deviceAlerts.start(context, () => runRound(context), { pauseMs: PAUSE_MS });
}

/** True if more may be due. */
async function runRound(context: Context): Promise<boolean> {
  const claimed = await inTransaction(context.db, async (tx) => {
    if (await isAnotherRoundSending(tx, context.now())) return 'busy';
    return (await fanOutJobs(context, tx)) ? 'more jobs' : claimInTurns(tx, context.now());
  });
  if (claimed === 'more jobs') return true;
  if (claimed === 'busy') {
    // That round may have begun before our job was stored, so this one comes back after its pause.
    context.signals.emit('queued:device_alerts');
    return false;
  }
  if (claimed.length > 0) await sendPushes(context, claimed);
  if (claimed.length === PUSHES_AT_ONCE) return true;
  if (claimed.length >= FLOOD.rows) await sleep(FLOOD.pauseMs);
  return false;
}

/** One round runs at a time among all processes, so that an alert cannot overtake the push that clears it. */
async function isAnotherRoundSending(tx: Database, now: Date): Promise<boolean> {
  await sql`select pg_advisory_xact_lock(${sql.lit(CLAIMING_LOCK)})`.execute(tx);
  const leased = sql`select from device_alerts where is_claimed and due_at > ${now} limit 1`;
  return (await leased.execute(tx)).rows.length > 0;
}

/** Companies take turns, so that none waits behind another's backlog. Within one, alerts go before clears. */
async function claimInTurns(tx: Database, now: Date): Promise<DeviceAlertRecord[]> {
  const where = sql`id = any (array(
    select id from device_alerts where due_at <= ${now}
    order by row_number() over (partition by company_id order by reason is null, due_at)
    limit ${sql.lit(PUSHES_AT_ONCE)}))`;
  const claimed = await deviceAlerts.claim(tx, now, { where, set: { is_claimed: true } });
  return sortBy(claimed, [({ reason }) => Number(reason === null), 'id']);
}

/** Stores each push's own result. Throws if the relay could not be reached, leaving those pushes due. */
async function sendPushes(context: Context, claimed: DeviceAlertRecord[]): Promise<void> {
  const { db, now } = context;
  const [putOff, due] = await splitOffChanged(db, await readDueAlerts(db, claimed));
  const attempts = due.map((one) => ({ ...one, ...planPush(one, due, +now()) }));
  const pushes = attempts.flatMap(({ alert, person, counts, push }) => {
    const badge = person.role ? countSeenBy(counts, person).unansweredCount : 0;
    return push ? [{ ...push, id: alert.id, tag: alert.tag, phone: alert, badge }] : [];
  });
  const failures = await sendThroughRelay(context, pushes);

  const rows = [
    ...attempts.flatMap((attempt) => rowAfter(attempt, failures.get(attempt.alert.id), now()) ?? []),
    ...putOff.map(({ alert }) => dueAgain(alert, now())),
  ];
  // This includes the rows of a company that has been deleted, which would otherwise stay claimed.
  const gone = claimed.map(({ id }) => id).filter((id) => !rows.some((row) => row.id === id));
  // A phone that trims a full tray adds a summary itself, which has to be cleared in the end.
  const summaries = attempts.filter(overflowsTray).map(({ alert }) => newDeviceAlert(alert, SUMMARY_TAG));
  await insertAll('device_alerts', summaries, sql`on conflict do nothing`)?.execute(db);
  await updateAll('device_alerts', rows)?.execute(db);
  if (gone.length > 0) await db.deleteFrom('device_alerts').where('id', '=', anyOf(gone)).execute();

  const [unreached, undelivered] = partition(
    [...failures.values()],
    ({ outcome }) => outcome === 'unreachable',
  );
  for (const cause of uniq(undelivered.map(({ cause }) => cause)))
    context.log.warn({ cause }, 'A push could not be delivered');
  if (unreached[0]) throw new Error(unreached[0].cause);
}

/**
 * A change that came after the fan-out shows in what was read, but its job is still to come. Its rows wait for
 * that job, or their clears would be sent now and again then. Gives those rows, and the rest.
 */
async function splitOffChanged(db: Database, due: DueAlert[]): Promise<[DueAlert[], DueAlert[]]> {
  const jobs = await db
    .selectFrom('push_jobs')
    .select('conversation_id')
    .where('reason', 'is', null)
    .where('conversation_id', '=', anyOf(due.map(({ alert }) => alert.tag).filter(isId)))
    .execute();
  return partition(due, ({ alert }) => jobs.some((job) => job.conversation_id === alert.tag));
}

function dueAgain(alert: DeviceAlertRecord, due_at: Date): DeviceAlertRecord {
  return { ...alert, is_claimed: false, due_at };
}

/** The row as it is to be stored, or null to delete it. */
function rowAfter(
  { alert, after }: Attempt,
  failure: Failure | undefined,
  now: Date,
): DeviceAlertRecord | null {
  const done = { ...alert, ...NOTHING_DUE };
  if (!failure) return after && { ...done, ...after };
  if (failure.outcome === 'unreachable') return dueAgain(alert, now);
  const retryAt = failure.outcome === 'failed' && nextRetryAt(now, RETRY_DELAYS_MS, alert.tries + 1);
  if (retryAt) return { ...dueAgain(alert, retryAt), tries: alert.tries + 1 };
  return after && failure.outcome !== 'dead' ? done : null;
}

const overflowsTray = (attempt: Attempt): boolean =>
  attempt.push?.body.kind === 'alert' &&
  attempt.alert.platform === 'android' &&
  heldAtLeast(attempt) > TRAY_SIZE;
