import { burstEndsAt, isAmong, joinsSummary, MAX_ALERTS_AT_ONCE, SUMMARY_TAG } from '@sales-chat/core';
import { groupBy, partition, uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { anyOf, insertAll } from '../database/queries.ts';
import type { DeviceAlertRecord, PushJobRecord } from '../database/schema.ts';
import { deviceAlerts, type MembersPhone, newDeviceAlert, readPhones } from './device-alerts.ts';

const JOBS_AT_ONCE = 1000;

/** Turns jobs, which name people, into due rows for their phones. True if more jobs may be waiting. */
export async function fanOutJobs(context: Context, tx: Database): Promise<boolean> {
  const { rows: newestFirst } = await sql<PushJobRecord>`
    with taken as (
      delete from push_jobs
      where id = any (array(select id from push_jobs order by id limit ${sql.lit(JOBS_AT_ONCE)})) returning *
    ) select * from taken order by id desc`.execute(tx);
  if (newestFirst.length === 0) return false;

  const now = context.now();
  const phones = await readPhones(tx, 'm.company_id', uniq(newestFirst.map((job) => job.company_id)));
  const rows = newestFirst.flatMap((job) =>
    phonesOf(job, phones).map((phone) =>
      newDeviceAlert(phone, job.conversation_id ?? SUMMARY_TAG, { reason: job.reason, due_at: now }),
    ),
  );
  const [alerts, lost] = partition(rows, ({ reason }) => reason !== null);
  const [inBursts, urgent] = partition(alerts, ({ reason }) => joinsSummary(reason));

  const checks = newestFirst.filter(({ reason }) => reason === null);
  if (checks.length > 0) await lookAgain(tx, checks, lost, now);
  await queueAlerts(tx, urgent);
  if (inBursts.length > 0) {
    await queueAlerts(tx, await gatherBursts(context, tx, inBursts));
    setTimeout(() => context.signals.emit('queued:device_alerts'), context.timings.burstGapMs).unref();
  }
  return newestFirst.length === JOBS_AT_ONCE;
}

function phonesOf({ company_id, user_id, to_heads }: PushJobRecord, phones: MembersPhone[]): MembersPhone[] {
  const audience = { userId: user_id, heads: to_heads };
  return phones.filter(
    (phone) =>
      phone.company_id === company_id && isAmong(audience, { userId: phone.user_id, role: phone.role }),
  );
}

/** Makes due the rows that these jobs are about, and the summaries of the phones that have `lost` an alert. */
async function lookAgain(
  tx: Database,
  jobs: PushJobRecord[],
  lost: DeviceAlertRecord[],
  now: Date,
): Promise<void> {
  // A phone that was never sent the alert may have put it in its tray itself.
  const ofClients = lost.filter(({ tag }) => tag !== SUMMARY_TAG);
  await insertAll('device_alerts', ofClients, sql`on conflict do nothing`)?.execute(tx);

  const people = jobs.flatMap((job) => (job.conversation_id ? [] : (job.user_id ?? [])));
  const isConcerned = sql`tag = ${anyOf(jobs.flatMap((job) => job.conversation_id ?? []))}
    or (tag = ${SUMMARY_TAG} and token_hash = ${anyOf(uniq(lost.map((row) => row.token_hash)))})
    or ${people.length > 0 ? sql`user_id = ${anyOf(people)}` : sql`false`}`;
  // A row that is already queued keeps its turn, unless it is waiting for a retry.
  await deviceAlerts.reschedule(tx, sql`(${isConcerned}) and (due_at is null or tries > 0)`, now);
}

/** Each replaces the unsent alert of its tag. Of several with one tag, the first is kept. */
async function queueAlerts(tx: Database, alerts: DeviceAlertRecord[]): Promise<void> {
  const replace = sql`on conflict (tag, token_hash) do update set
    (company_id, user_id, token_sealed, reason, burst_began_at, tries, is_claimed) = (
      excluded.company_id, excluded.user_id, excluded.token_sealed, excluded.reason, excluded.burst_began_at, 0, false),
    due_at = case when excluded.burst_began_at is null then least(device_alerts.due_at, excluded.due_at)
      else excluded.due_at end`;
  const distinct = uniqBy(alerts, ({ tag, token_hash }) => tag + token_hash);
  await insertAll('device_alerts', distinct, replace)?.execute(tx);
}

/** Adds these alerts to each phone's burst, and puts it off until its end. Gives the rows to queue. */
async function gatherBursts(
  context: Context,
  tx: Database,
  alerts: DeviceAlertRecord[],
): Promise<DeviceAlertRecord[]> {
  const now = context.now();
  const byPhone = groupBy(alerts, (alert) => alert.token_hash);
  const { rows: unsent } = await sql<DeviceAlertRecord>`
    select * from device_alerts
    where due_at is not null and reason is not null and token_hash = ${anyOf(Object.keys(byPhone))}
      and (burst_began_at is not null or tag = ${anyOf(uniq(alerts.map(({ tag }) => tag)))})`.execute(tx);

  return Object.entries(byPhone).flatMap(([tokenHash, added]) => {
    const own = unsent.filter((row) => row.token_hash === tokenHash);
    const [earlier, urgent] = partition(own, (row) => row.burst_began_at !== null);
    // A client's unsent message keeps its own alert, which no summary may stand in for.
    const joining = added.filter(({ tag }) => !urgent.some((row) => row.tag === tag));
    const burst = uniqBy([...joining, ...earlier], ({ tag }) => tag);
    if (!joining[0]) return [];

    const beganAt = earlier[0]?.burst_began_at ?? now;
    const endsAt = new Date(burstEndsAt(+beganAt, +now, context.timings.burstGapMs));
    const timing = { burst_began_at: beganAt, due_at: endsAt };
    if (burst.length <= MAX_ALERTS_AT_ONCE && !burst.some(({ tag }) => tag === SUMMARY_TAG))
      return burst.map((row) => ({ ...row, ...timing }));
    const summary = newDeviceAlert(joining[0], SUMMARY_TAG, { reason: 'summary', ...timing });
    return [summary, ...earlier.map((row) => ({ ...row, reason: null, burst_began_at: null, due_at: now }))];
  });
}
