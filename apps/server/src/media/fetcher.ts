import { HOUR, MINUTE, SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { ChannelError } from '../adapters/shared/adapter.ts';
import { openChannel } from '../channels/access.ts';
import { recordCallResult } from '../channels/health.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { FetchJobRecord } from '../database/schema.ts';
import { ChannelLimiter } from '../work/channel-limiter.ts';
import { DueWork, nextRetryAt } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { download, FileTooLarge, finishDownload } from './downloads.ts';
import { lookUpProfile } from './profiles.ts';

const FETCHES_PER_CHANNEL = 4;
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;
const LOOK_UP_TIMEOUT_MS = 10 * SECOND;
const LEASE_MARGIN_MS = 5 * SECOND;
/** About three days in all, which leaves time to replace a credential before the channel drops the file. */
const RETRY_DELAYS_MS = [2 * SECOND, 10 * SECOND, MINUTE, 10 * MINUTE, HOUR, 6 * HOUR, 24 * HOUR, 48 * HOUR];
const LONGEST_LEASE_MS = DOWNLOAD_TIMEOUT_MS + LEASE_MARGIN_MS;

const fetchJobs = new DueWork({
  name: 'Fetching from channels',
  table: 'fetch_jobs',
  dueColumn: 'due_at',
  pollMs: SECOND,
  leaseMs: LONGEST_LEASE_MS,
  longestWaitMs: sql`greatest(${LONGEST_LEASE_MS}, (${RETRY_DELAYS_MS}::int[])[tries])`,
});

/** Runs the queued downloads and profile look-ups. */
export function startFetcher(context: Context): Stoppable {
  const { db, log, now } = context;
  const stopping = new AbortController();
  const limiter = new ChannelLimiter(FETCHES_PER_CHANNEL, log, () => loop.wake());
  const loop = fetchJobs.start(context, async () => {
    const due = await fetchJobs.findDue(db, now(), 20, sql`channel_id <> all (${limiter.fullChannelIds})`);
    for (const job of due) limiter.run(job.id, job.channel_id, () => attempt(context, job, stopping.signal));
  });

  return {
    async stop() {
      await loop.stop();
      stopping.abort();
      await limiter.finished();
    },
  };
}

async function attempt(context: Context, job: FetchJobRecord, stopping: AbortSignal): Promise<void> {
  const { db, now } = context;
  const timeoutMs = job.message_id ? DOWNLOAD_TIMEOUT_MS : LOOK_UP_TIMEOUT_MS;
  const tries = job.tries + 1;
  const claimed = await fetchJobs.claim(db, now(), {
    where: { id: job.id, tries: job.tries },
    set: { tries },
    leaseMs: timeoutMs + LEASE_MARGIN_MS,
  });
  if (claimed.length === 0) return;

  const access = await openChannel(context, job.channel_id);
  // Held until the end, as Node 20 may collect a timeout that only `AbortSignal.any` refers to.
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    if (access.failure) throw new ChannelError(access.failure);
    await (job.message_id ? download : lookUpProfile)(
      context,
      job,
      access,
      AbortSignal.any([stopping, timeout]),
    );
  } catch (error) {
    const reason = timeout.aborted ? 'It took too long.' : (error as Error).message;
    context.log.warn({ jobId: job.id, reason }, 'A fetch from a channel failed');
    if (error instanceof ChannelError) await recordCallResult(context, access, error.failure);
    const retryAt = error instanceof FileTooLarge ? null : nextRetryAt(now(), RETRY_DELAYS_MS, tries);
    if (retryAt) return fetchJobs.reschedule(db, { id: job.id }, retryAt);
    if (job.message_id) await finishDownload(context, job, null);
  }
  await db.deleteFrom('fetch_jobs').where('id', '=', job.id).execute();
}

/** For a channel that has a new credential: fetches that were waiting long for their next try start now. */
export async function resumeFetches({ db, now, signals }: Context, channelId: string): Promise<void> {
  const isBackingOff = sql`due_at > ${plus(now(), LONGEST_LEASE_MS)}`;
  await fetchJobs.reschedule(db, sql`channel_id = ${channelId} and ${isBackingOff}`, now());
  signals.emit('queued:fetch_jobs');
}
