import { sql } from 'kysely';
import { ChannelError } from '../adapters/shared/adapter.ts';
import { openChannel } from '../channels/access.ts';
import { recordCallResult } from '../channels/health.ts';
import { HOUR, MINUTE, plus, SECOND } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { FetchJobRecord } from '../database/schema.ts';
import { ChannelLimiter } from '../work/channel-limiter.ts';
import { startLoop, type Stoppable } from '../work/loop.ts';
import { download, FileTooLarge, finishDownload } from './downloads.ts';
import { lookUpProfile } from './profiles.ts';

const FETCHES_PER_CHANNEL = 4;
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;
const LOOK_UP_TIMEOUT_MS = 10 * SECOND;
const LEASE_MARGIN_MS = 5 * SECOND;
/** About three days in all, which leaves time to mend a credential before the channel drops the file. */
const RETRY_DELAYS_MS = [2 * SECOND, 10 * SECOND, MINUTE, 10 * MINUTE, HOUR, 6 * HOUR, 24 * HOUR, 48 * HOUR];

/** Runs the queued downloads and profile look-ups. */
export function startFetcher(context: Context): Stoppable {
  const { db, log, now } = context;
  const stopping = new AbortController();
  const limiter = new ChannelLimiter(FETCHES_PER_CHANNEL, log, () => loop.wake());
  const loop = startLoop({ name: 'Fetching from channels', everyMs: SECOND, log }, async () => {
    const { rows: due } = await sql<FetchJobRecord>`
      select * from fetch_jobs where due_at <= ${now()} and channel_id <> all (${limiter.fullChannelIds})
      order by due_at limit 20`.execute(db);
    for (const job of due) limiter.run(job.id, job.channel_id, () => attempt(context, job, stopping.signal));
  });
  context.signals.on('fetchesQueued', loop.wake);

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
  const scheduling = db.updateTable('fetch_jobs').where('id', '=', job.id);
  const claimed = await scheduling
    .set({ tries: job.tries + 1, due_at: plus(now(), timeoutMs + LEASE_MARGIN_MS) })
    .where('tries', '=', job.tries)
    .executeTakeFirstOrThrow();
  if (!claimed.numUpdatedRows) return;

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
    const delay = error instanceof FileTooLarge ? undefined : RETRY_DELAYS_MS[job.tries];
    if (delay !== undefined) return void (await scheduling.set({ due_at: plus(now(), delay) }).execute());
    if (job.message_id) await finishDownload(context, job, null);
  }
  await db.deleteFrom('fetch_jobs').where('id', '=', job.id).execute();
}

/** For a channel that has a new credential: fetches that were waiting long for their next try start now. */
export async function resumeFetches({ db, now, signals }: Context, channelId: string): Promise<void> {
  await db
    .updateTable('fetch_jobs')
    .set({ due_at: now() })
    .where('channel_id', '=', channelId)
    .where('due_at', '>', plus(now(), DOWNLOAD_TIMEOUT_MS + LEASE_MARGIN_MS))
    .execute();
  signals.emit('fetchesQueued');
}
