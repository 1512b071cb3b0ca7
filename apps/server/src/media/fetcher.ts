import { type Attachment, DAY, HOUR, MINUTE, SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { ChannelError } from '../adapters/shared/adapter.ts';
import type { IncomingAttachment } from '../adapters/shared/events.ts';
import { openChannel, type OpenChannel } from '../channels/access.ts';
import { recordCallResult } from '../channels/health.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { changeConversations, type ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import { insertAll, updateAll } from '../database/queries.ts';
import type { FetchJobRecord, MediaRecord, MessageRecord } from '../database/schema.ts';
import { ChannelLimiter } from '../work/channel-limiter.ts';
import { DueWork, nextRetryAt } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { download, FileTooLarge, finishDownload } from './downloads.ts';
import { mediaPath } from './files.ts';

/** A profile picture's address lasts a few days. */
const PROFILE_LIFE_MS = 2 * DAY;
const FETCHES_PER_CHANNEL = 4;
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;
const LOOK_UP_TIMEOUT_MS = 10 * SECOND;
const LEASE_MARGIN_MS = 5 * SECOND;
/** About three days in all, which leaves time to replace a credential before the channel drops the file. */
const RETRY_DELAYS_MS = [2 * SECOND, 10 * SECOND, MINUTE, 10 * MINUTE, HOUR, 6 * HOUR, 24 * HOUR, 48 * HOUR];
const LONGEST_LEASE_MS = DOWNLOAD_TIMEOUT_MS + LEASE_MARGIN_MS;

/** Downloads and profile look-ups, queued with their message so that storing it never waits for a channel. */
export class FetchRequests {
  private readonly media: MediaRecord[] = [];
  private readonly jobs: FetchJobRecord[] = [];

  constructor(private readonly changes: ChangeSet) {}

  attachment(message: MessageRecord, incoming: IncomingAttachment): Attachment {
    const { mime, name } = incoming;
    if ('url' in incoming) return { url: incoming.url, mime, size: 0, name };

    const id = newId();
    const { id: message_id, company_id, channel_id, conversation_id } = message;
    const owner = { id, company_id, conversation_ids: [conversation_id], uploaded_by: null };
    this.media.push({ ...owner, mime, size: null, name: name ?? null, created_at: this.changes.now });
    this.queue({ id, company_id, channel_id, conversation_id, message_id, source_ref: incoming.mediaId });
    return { url: mediaPath(id), mime, size: 0, name, download: 'pending' };
  }

  /** True if a look-up was queued, which the contact then records. */
  refreshProfile({ record, contact }: LockedConversation): boolean {
    const { context, now } = this.changes;
    const {
      id: conversation_id,
      company_id,
      channel_id,
      channel_user_id: source_ref,
      looked_up_at,
    } = contact;
    const isFresh = looked_up_at && plus(looked_up_at, PROFILE_LIFE_MS) > now;
    if (isFresh || !source_ref || !context.channels.get(record.channel_type)?.adapter.lookUpProfile)
      return false;
    contact.looked_up_at = now;
    this.queue({ id: newId(), company_id, channel_id, conversation_id, message_id: null, source_ref });
    return true;
  }

  save(): void {
    if (this.jobs.length === 0) return;
    const { statements, afterCommit, context } = this.changes;
    statements.push(insertAll('media', this.media), insertAll('fetch_jobs', this.jobs));
    afterCommit.push(() => context.signals.emit('queued:fetch_jobs'));
  }

  private queue(job: Omit<FetchJobRecord, 'tries' | 'due_at'>): void {
    this.jobs.push({ ...job, tries: 0, due_at: this.changes.now });
  }
}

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
    const run = job.message_id ? download : lookUpProfile;
    await run(context, job, access, AbortSignal.any([stopping, timeout]));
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

async function lookUpProfile(
  context: Context,
  job: FetchJobRecord,
  { adapter, account }: OpenChannel,
  signal: AbortSignal,
): Promise<void> {
  const profile = await adapter.lookUpProfile?.(account, job.source_ref, signal);
  if (!profile) return;
  await changeConversations(context, 'server', async (changes) => {
    const [conversation] = await changes.lockAll([job.conversation_id]);
    if (!conversation) return;
    const { contact } = conversation;
    const found = {
      name: profile.name ?? contact.name,
      username: profile.username ?? contact.username,
      avatar_url: profile.avatarUrl,
    };
    if (Object.entries(found).every(([column, value]) => contact[column as keyof typeof found] === value))
      return;
    changes.statements.push(updateAll('contacts', [Object.assign(contact, found)]));
    conversation.bumpVersion();
  });
}
