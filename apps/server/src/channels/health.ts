/** Whether each channel works: by what its calls and webhooks show, and by a daily check. */
import { DAY, HOUR, MINUTE, SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { v4 as newStamp } from 'uuid';
import { type AccountCheck, ChannelError } from '../adapters/shared/adapter.ts';
import type { AccountNews, CallFailure } from '../adapters/shared/failures.ts';
import { cappedAt, plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { anyOf } from '../database/queries.ts';
import type { ChannelRecord } from '../database/schema.ts';
import { DueWork } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { accessTo, type ChannelAccess, type OpenChannel } from './access.ts';
import { announceChannels, SHOWN_COLUMNS } from './serializers.ts';

type Health = Pick<ChannelRecord, 'status' | 'failure' | 'failure_found_by'>;
type CredentialInUse = Pick<ChannelRecord, 'id' | 'credential_sealed'>;

/** A credential can be renewed only once it is a day old. */
export const CHECK_EVERY_MS = DAY + HOUR;
export const checkSignal = (): AbortSignal => AbortSignal.timeout(12 * SECOND);

/** The most that a 60-day credential has left at its first renewal. */
const LONGEST_LIFE_LEFT_MS = 60 * DAY - CHECK_EVERY_MS;

export const HEALTHY: Health = { status: 'active', failure: null, failure_found_by: null };

export function inError({ code, cause, reason }: CallFailure, foundBy: Health['failure_found_by']): Health {
  return { status: 'error', failure: { code, cause, reason }, failure_found_by: foundBy };
}

/** A channel mended now ignores bad news from before. The channels give their times in whole seconds. */
export const mendedAt = (now: Date): Date => plus(now, -SECOND);

const stopsAccount = ({ code }: CallFailure): boolean => code === 'access_lost' || code === 'account_blocked';

/**
 * Applies only while the credential is the same, so that a slow call cannot put a replaced one in error.
 * `newsAt` is the time of the webhook that says so, which may be a late or repeated one.
 */
async function setHealth(
  context: Context,
  channel: CredentialInUse,
  health: Health,
  newsAt?: Date,
): Promise<void> {
  const until = newsAt ?? (health.failure ? null : mendedAt(context.now()));
  const failure = health.failure && JSON.stringify(health.failure);
  const isNewer = health.failure ? sql`news_until < ${newsAt}` : sql`news_until <= ${newsAt}`;
  const changed = await context.db
    .updateTable('channels')
    .set({ ...health, news_until: sql`greatest(news_until, ${until}::timestamptz)` })
    .where('id', '=', channel.id)
    .where('credential_sealed', '=', channel.credential_sealed)
    .where(
      newsAt
        ? sql<boolean>`(news_until is null or ${isNewer})`
        : sql<boolean>`failure is distinct from ${failure}::text::jsonb`,
    )
    .returning(SHOWN_COLUMNS)
    .execute();
  announceChannels(context, changed);
}

/** A send that succeeds ends an error, and a failure that would stop any other starts one. */
export async function recordCallResult(
  context: Context,
  access: ChannelAccess,
  failure: CallFailure | null,
): Promise<void> {
  const { channel } = access;
  if (!failure) {
    if (channel.status === 'error') await setHealth(context, channel, HEALTHY);
  } else if (stopsAccount(failure)) {
    await setHealth(context, channel, inError(failure, access.failure ? 'check' : 'use'));
  } else if (failure.cause === 'template_unusable' || failure.cause === 'template_mismatch') {
    await outdateTemplates(context, channel);
  }
}

/** Takes in what a webhook says of an account. `at` is the channel's time, in epoch milliseconds. */
export async function receiveAccountNews(
  context: Context,
  channel: ChannelRecord,
  news: AccountNews,
  at: number | null,
): Promise<void> {
  const newsAt = at === null ? undefined : cappedAt(context.now(), at);
  switch (news.kind) {
    case 'templates':
      return outdateTemplates(context, channel);
    case 'restored': {
      // It says nothing of a dead token or an unpaid bill.
      const cause = channel.failure?.cause;
      const mends = !channel.failure || cause === 'access_removed' || cause === 'account_restricted';
      return mends ? setHealth(context, channel, HEALTHY, newsAt) : undefined;
    }
    case 'failure':
      if (stopsAccount(news.failure))
        return setHealth(context, channel, inError(news.failure, 'use'), newsAt);
      if (news.failure.cause === 'template_unusable') await outdateTemplates(context, channel);
  }
}

async function outdateTemplates({ db }: Context, { id }: ChannelRecord): Promise<void> {
  await db.updateTable('channels').set({ templates_stamp: newStamp() }).where('id', '=', id).execute();
}

/** Written at most once a second and never waited for, so that a busy channel's row is no bottleneck. */
export async function recordLastEvent(
  context: Context,
  channels: Pick<ChannelRecord, 'id' | 'last_event_at'>[],
): Promise<void> {
  const now = context.now();
  const stale = channels.filter(({ last_event_at }) => !last_event_at || plus(last_event_at, SECOND) <= now);
  if (stale.length === 0) return;
  const unlocked = context.db
    .selectFrom('channels')
    .select('id')
    .where('id', '=', anyOf(stale.map(({ id }) => id)))
    .forNoKeyUpdate()
    .skipLocked();
  const changed = await context.db
    .updateTable('channels')
    .set({ last_event_at: now })
    .where('id', 'in', unlocked)
    .returning(SHOWN_COLUMNS)
    .execute();
  announceChannels(context, changed);
}

const channelChecks = new DueWork({
  name: 'Checking channels',
  table: 'channels',
  dueColumn: 'check_due_at',
  pollMs: MINUTE,
  // A check that fails keeps its lease, and is tried again when that ends.
  leaseMs: HOUR,
  longestWaitMs: CHECK_EVERY_MS,
});

/** Renews credentials that expire, and finds a dead one before a manager's reply does. */
export function startChannelChecks(context: Context): Stoppable {
  let settingsChecked = false;
  return channelChecks.start(context, async () => {
    if (!settingsChecked) await checkSettings(context);
    settingsChecked = true;
    await checkDueChannels(context);
  });
}

export async function checkDueChannels(context: Context): Promise<void> {
  const due = await channelChecks.claim(context.db, context.now());
  await Promise.all(due.map((channel) => check(context, accessTo(context, channel))));
}

/** Finds channels that this start's settings cannot serve, as after a change of the secret key. */
async function checkSettings(context: Context): Promise<void> {
  const channels = await context.db
    .selectFrom('channels')
    .selectAll()
    .where('status', '=', 'active')
    .execute();
  for (const access of channels.map((channel) => accessTo(context, channel))) {
    if (access.failure) await recordCallResult(context, access, access.failure);
  }
}

async function check(context: Context, access: ChannelAccess): Promise<void> {
  if (access.failure) return recordCallResult(context, access, access.failure);
  const { adapter, account, channel } = access;
  let found: AccountCheck;
  try {
    // This also restores a subscription that the channel has dropped.
    found = await adapter.connect(account, checkSignal(), channel.business_ref ?? channel.parent_ref);
  } catch (error) {
    const { failure } = logFailedCheck(context, channel, error);
    // An outage is no loss of access.
    if (failure.code !== 'channel_busy') await setHealth(context, channel, inError(failure, 'check'));
    return;
  }
  if (found.block) await setHealth(context, channel, inError(found.block, 'check'));
  else if (found.block === null && channel.failure_found_by === 'check')
    await setHealth(context, channel, HEALTHY);

  const changed = await context.db
    .updateTable('channels')
    .set({ business_ref: found.businessRef, ...(await renewCredential(context, channel, access)) })
    .where('id', '=', channel.id)
    .where('credential_sealed', '=', channel.credential_sealed)
    .returning(SHOWN_COLUMNS)
    .execute();
  announceChannels(context, changed);
}

/** A credential that was not renewed still works, so heads are only warned, once its end is near. */
async function renewCredential(
  context: Context,
  channel: ChannelRecord,
  { adapter, account }: OpenChannel,
): Promise<Partial<ChannelRecord>> {
  const now = context.now();
  try {
    const renewed = await adapter.renewCredential?.(account, checkSignal());
    return {
      check_due_at: plus(now, CHECK_EVERY_MS),
      credential_sealed: renewed && context.vault.seal(renewed.credential),
      credential_expires_at: renewed?.lifeMs ? plus(now, renewed.lifeMs) : null,
    };
  } catch (error) {
    logFailedCheck(context, channel, error);
    return { credential_expires_at: channel.credential_expires_at ?? plus(now, LONGEST_LIFE_LEFT_MS) };
  }
}

function logFailedCheck({ log }: Context, channel: ChannelRecord, error: unknown): ChannelError {
  if (!(error instanceof ChannelError)) throw error;
  log.warn({ channelId: channel.id, reason: error.message }, 'A channel failed its daily check');
  return error;
}
