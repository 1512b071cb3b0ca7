import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Context } from '../context.ts';
import { startLoop, type Stoppable } from '../work/loop.ts';
import { closeBursts } from './bursts.ts';
import { isDue, readDueAlerts } from './due-alerts.ts';
import { fanOutJobs } from './fan-out.ts';
import { RELAY_TIMEOUT_MS } from './relay.ts';
import { sendDueAlerts } from './sending.ts';

/** A round is sized to take about this long, which is how long a new alert waits behind any backlog. */
const ROUND_MS = SECOND;
const ROUND_SIZE = { least: 5, first: 20, most: 200 };
const BUSY_PAUSE_MS = 200;
const LEASE = sql`${RELAY_TIMEOUT_MS + 4 * ROUND_MS}::float8 * interval '1 ms'`;

/** Feeds stored pushes to the relay, for as long as it takes the relay to accept them. */
export function startPushQueue(context: Context): Stoppable | null {
  if (!context.settings.pushRelayUrl) return null;
  let size = ROUND_SIZE.first;
  let sent = 0;
  let burstTimer: NodeJS.Timeout | undefined;

  /** True if more may be due. */
  async function sendRound(): Promise<boolean> {
    const fanOutUntil = performance.now() + 2 * ROUND_MS;
    while ((await fanOutJobs(context.db)) && performance.now() < fanOutUntil);
    const stillBursting = await closeBursts(context);
    clearTimeout(burstTimer);
    if (stillBursting.length > 0) burstTimer = setTimeout(loop.wake, context.timings.burstGapMs / 2).unref();

    const due = await readDueAlerts(context, size, stillBursting);
    sent = due.length;
    if (due.length === 0) return false;
    const isFull = due.length === size;
    const startedAt = performance.now();
    await sendDueAlerts(context, due).finally(() => {
      const fits = Math.floor((due.length * ROUND_MS) / (performance.now() - startedAt));
      const ceiling = isFull ? Math.min(2 * size, ROUND_SIZE.most) : Math.max(size / 2, ROUND_SIZE.first);
      size = Math.floor(Math.max(ROUND_SIZE.least, Math.min(fits, ceiling)));
    });
    return isFull;
  }

  const loop = startLoop(
    { name: 'Sending pushes', everyMs: 2 * SECOND, pauseMs: 50, log: context.log },
    async () => {
      sent = 0;
      const hasMore = await withLease(context, sendRound);
      // A round takes a dozen queries whatever its size, so under a flood the next one is left to fill up.
      if (!hasMore && sent >= ROUND_SIZE.first) await sleep(BUSY_PAUSE_MS);
      return hasMore;
    },
  );
  context.signals.on('queued:push_jobs', loop.wake);
  return loop;
}

/**
 * One round runs at a time among all processes, so that an alert cannot overtake the push that clears it. With
 * nothing to do, it takes no lease and writes nothing.
 */
async function withLease({ db, now }: Context, round: () => Promise<boolean>): Promise<boolean> {
  const holder = newId();
  // A lease that ends further off than any can shows that the clock has stepped back.
  const { rows } = await sql<{ has_work: boolean; is_ours: boolean }>`
    with work as (select where exists (select from push_jobs) or exists (select from device_alerts where ${isDue(now())})),
    lease as (
      insert into push_lease select true, ${holder}::uuid, now() + ${LEASE} from work
      on conflict (id) do update set holder = excluded.holder, ends_at = excluded.ends_at
      where push_lease.ends_at not between now() and now() + 2 * ${LEASE} returning id
    ) select exists (select from work) as has_work, exists (select from lease) as is_ours`.execute(db);
  if (!rows[0]?.is_ours) {
    // The holder may have read the queue before our job was in it.
    if (rows[0]?.has_work) await sleep(BUSY_PAUSE_MS);
    return rows[0]?.has_work ?? false;
  }
  return round().finally(() => db.deleteFrom('push_lease').where('holder', '=', holder).execute());
}
