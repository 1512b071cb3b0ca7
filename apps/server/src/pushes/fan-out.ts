import { isAmong, joinsSummary, SUMMARY_TAG } from '@sales-chat/core';
import { type RawBuilder, sql } from 'kysely';
import { NOBODY } from '../conversations/waiting-counts.ts';
import { type Database, inTransaction } from '../database/connect.ts';
import { anyOf, insertAll } from '../database/queries.ts';
import type { DeviceAlertRecord, PushJobRecord } from '../database/schema.ts';
import { type Device, type NewDeviceAlert, placeOn, readDevices } from './devices.ts';

/** Turns jobs, which are about conversations, into what each phone is to be sent. */

const JOBS_AT_ONCE = 1000;
const CHECKS = ['check', 'passed_on', 'reword', 'recheck'] as const;

type Raise = PushJobRecord & { reason: NonNullable<DeviceAlertRecord['reason']> };

const isRaise = (job: PushJobRecord): job is Raise => !CHECKS.some((check) => check === job.reason);

/** True if more jobs may be waiting. */
export function fanOutJobs(db: Database): Promise<boolean> {
  return inTransaction(db, async (tx) => {
    const { rows: jobs } = await sql<PushJobRecord>`
      with taken as (
        delete from push_jobs
        where id = any (array(select id from push_jobs order by id limit ${sql.lit(JOBS_AT_ONCE)})) returning *
      ) select * from taken order by id`.execute(tx);
    if (jobs.length === 0) return false;
    const devices = await readDevices(tx, 'm.company_id', companiesOf(jobs));
    await queueChecks(
      tx,
      jobs.filter((job) => !isRaise(job)),
      devices,
    );
    await queueAlerts(tx, addressAlerts(jobs.filter(isRaise), devices));
    return jobs.length === JOBS_AT_ONCE;
  });
}

const companiesOf = (jobs: PushJobRecord[]): string[] => [...new Set(jobs.map((job) => job.company_id))];

function devicesOf({ company_id, user_id, to_heads }: PushJobRecord, devices: Device[]): Device[] {
  const audience = { userId: user_id, heads: to_heads };
  return devices.filter(
    (device) =>
      device.company_id === company_id && isAmong(audience, { userId: device.user_id, role: device.role }),
  );
}

async function queueChecks(tx: Database, jobs: PushJobRecord[], devices: Device[]): Promise<void> {
  if (jobs.length === 0) return;
  // A phone that was never sent the alert may have put it in its tray itself.
  const places = jobs
    .filter(({ reason }) => reason !== 'recheck')
    .flatMap((job) => devicesOf(job, devices).map((device) => placeOn(device, job.conversation_id)));
  await insertAll('device_alerts', places, sql`on conflict do nothing`)?.execute(tx);

  const valuesOf = (
    column: 'conversation_id' | 'user_id' | 'session_id',
    reason?: PushJobRecord['reason'],
  ): RawBuilder<string> =>
    anyOf(jobs.flatMap((job) => (reason && job.reason !== reason ? [] : (job[column] ?? []))));
  const authors = Object.fromEntries(
    jobs.flatMap((job) => (job.session_id ? [[job.conversation_id, job.session_id]] : [])),
  );
  const isRechecked = sql`user_id = ${valuesOf('user_id', 'recheck')}`;
  const isHandedOver = sql`(tag = ${valuesOf('conversation_id', 'passed_on')} or ${isRechecked})`;
  const check = (where: RawBuilder<unknown>, silently: RawBuilder<unknown>): Promise<unknown> =>
    sql`update device_alerts d set
      queued_at = coalesce(queued_at, clock_timestamp()),
      retry_at = null,
      burst = case when reason is null and platform = 'ios' and ${isHandedOver} then 'clears' else burst end,
      reword = reword or tag = ${valuesOf('conversation_id', 'reword')},
      clears_silently = ${silently}
      where ${where}`.execute(tx);

  // The phone that last acted on a client is in its owner's hand, and needs no word of what it did.
  // As a subquery, the JSON is parsed once and not for each row.
  const isAuthor = sql`((select ${JSON.stringify(authors)}::text::jsonb) ->> tag)::uuid = session_id`;
  await check(sql`tag = ${valuesOf('conversation_id')}`, sql`coalesce(${isAuthor}, clears_silently)`);
  if (jobs.some(({ reason }) => reason === 'recheck')) await check(isRechecked, sql`clears_silently`);
  // A summary goes with its owner's last wait. The counts rule most out, without a look at the waits.
  const isHead = sql`exists (select from members where user_id = d.user_id and role = 'head' and status = 'active')`;
  await check(
    sql`tag = ${SUMMARY_TAG} and company_id = ${anyOf(companiesOf(jobs))}
      and not exists (select from waiting_counts where company_id = d.company_id and waiting > 0
        and (holder = d.user_id or (holder = ${NOBODY} and ${isHead})))`,
    sql`clears_silently or session_id = ${valuesOf('session_id')}`,
  );
}

function addressAlerts(jobs: Raise[], devices: Device[]): NewDeviceAlert[] {
  const alerts = new Map<string, NewDeviceAlert>();
  for (const job of jobs) {
    const { reason, from_seq } = job;
    const tag = reason === 'summary' ? SUMMARY_TAG : job.conversation_id;
    for (const device of devicesOf(job, devices)) {
      const key = tag + device.token_hash;
      const mayJoin = reason !== 'summary' && joinsSummary(reason) && alerts.get(key)?.burst !== null;
      alerts.set(key, { ...placeOn(device, tag), reason, from_seq, burst: mayJoin ? 'alerts' : null });
    }
  }
  return [...alerts.values()];
}

/** Each takes the place of one that is still unsent. If that was a client's message, no summary can stand in. */
export async function queueAlerts(db: Database, alerts: NewDeviceAlert[]): Promise<void> {
  const replace = sql`on conflict (tag, token_hash) do update set
    (company_id, user_id, session_id, token_sealed, reason, from_seq, tries, retry_at, test_result) = (
      excluded.company_id, excluded.user_id, excluded.session_id, excluded.token_sealed,
      excluded.reason, excluded.from_seq, 0, null, null),
    queued_at = case when excluded.burst is null then coalesce(device_alerts.queued_at, excluded.queued_at)
      else excluded.queued_at end,
    burst = case when device_alerts.reason is null or device_alerts.burst is not null then excluded.burst end`;
  await insertAll('device_alerts', alerts, replace)?.execute(db);
}
