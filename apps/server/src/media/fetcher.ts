import { sql } from 'kysely';
import { openChannel } from '../channels/access.ts';
import { type ChannelAdapter, ChannelError } from '../channels/adapters/adapter.ts';
import { noteCallResult } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { updateAll } from '../database/bulk.ts';
import type { FetchJobRecord } from '../database/schema.ts';
import { HOUR, MINUTE, plus, SECOND } from '../time.ts';
import { ChannelLanes } from '../work/channel-lanes.ts';
import { startLoop, type Stoppable } from '../work/loop.ts';
import { download, FileTooLarge, finishDownload } from './downloads.ts';

const FETCHES_PER_CHANNEL = 4;
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;
const LOOK_UP_TIMEOUT_MS = 10 * SECOND;
/** About three days in all, which leaves time to mend a credential before the channel drops the file. */
const RETRY_DELAYS_MS = [2 * SECOND, 10 * SECOND, MINUTE, 10 * MINUTE, HOUR, 6 * HOUR, 24 * HOUR, 48 * HOUR];

type Profile = Awaited<ReturnType<NonNullable<ChannelAdapter['lookUpProfile']>>>;

/** Runs the queued downloads and profile look-ups. */
export function startFetcher(context: Context): Stoppable {
  const { db, log, now } = context;
  const stopping = new AbortController();
  const lanes = new ChannelLanes(FETCHES_PER_CHANNEL, log, () => loop.wake());
  const loop = startLoop({ name: 'Fetching from channels', everyMs: SECOND, log }, async () => {
    const { rows: due } = await sql<FetchJobRecord>`
      select * from fetch_jobs where due_at <= ${now()} and channel_id <> all (${lanes.fullChannelIds})
      order by due_at limit 20`.execute(db);
    for (const job of due) lanes.run(job.id, job.channel_id, () => attempt(context, job, stopping.signal));
  });
  context.signals.on('fetchesQueued', loop.wake);

  return {
    async stop() {
      await loop.stop();
      stopping.abort();
      await lanes.finished();
    },
  };
}

async function attempt(context: Context, job: FetchJobRecord, stopping: AbortSignal): Promise<void> {
  const { db, now } = context;
  const timeoutMs = job.message_id ? DOWNLOAD_TIMEOUT_MS : LOOK_UP_TIMEOUT_MS;
  const scheduling = db.updateTable('fetch_jobs').where('id', '=', job.id);
  const claimed = await scheduling
    .set({ tries: job.tries + 1, due_at: plus(now(), timeoutMs + 5 * SECOND) })
    .where('tries', '=', job.tries)
    .executeTakeFirstOrThrow();
  if (!claimed.numUpdatedRows) return;

  const access = await openChannel(context, job.channel_id);
  try {
    if (access.failure) throw new ChannelError(access.failure);
    const signal = AbortSignal.any([stopping, AbortSignal.timeout(timeoutMs)]);
    if (job.message_id) await download(context, job, access, signal);
    else
      await storeProfile(
        context,
        job,
        await access.adapter.lookUpProfile?.(access.account, job.source_ref, signal),
      );
  } catch (error) {
    context.log.warn({ jobId: job.id, reason: (error as Error).message }, 'A fetch from a channel failed');
    if (error instanceof ChannelError) await noteCallResult(context, access, error.failure);
    const delay = error instanceof FileTooLarge ? undefined : RETRY_DELAYS_MS[job.tries];
    if (delay !== undefined) return void (await scheduling.set({ due_at: plus(now(), delay) }).execute());
    if (job.message_id) await finishDownload(context, job, null);
  }
  await db.deleteFrom('fetch_jobs').where('id', '=', job.id).execute();
}

function storeProfile(context: Context, job: FetchJobRecord, profile: Profile | undefined): Promise<void> {
  return changeConversations(context, 'server', async (changes) => {
    const conversation = await changes.lock(job.conversation_id);
    const { contact } = conversation;
    const found = {
      name: profile?.name ?? contact.name,
      username: profile?.username ?? contact.username,
      avatar_url: profile?.avatarUrl ?? null,
    };
    if (
      found.name === contact.name &&
      found.username === contact.username &&
      found.avatar_url === contact.avatar_url
    )
      return;
    changes.statements.push(updateAll('contacts', [Object.assign(contact, found)]));
    conversation.tick();
  });
}
