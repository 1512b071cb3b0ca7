import { SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { v4 as newStamp } from 'uuid';
import type { AccountNews, CallFailure } from '../adapters/shared/failures.ts';
import { cappedAt, plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { anyOf } from '../database/queries.ts';
import type { ChannelRecord } from '../database/schema.ts';
import type { ChannelAccess } from './access.ts';
import { announceChannels, SHOWN_COLUMNS } from './serializers.ts';

type Health = Pick<ChannelRecord, 'status' | 'failure' | 'failure_found_by'>;
type CredentialInUse = Pick<ChannelRecord, 'id' | 'credential_sealed'>;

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
export async function setHealth(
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
  heard: Pick<ChannelRecord, 'id' | 'last_event_at'>[],
): Promise<void> {
  const now = context.now();
  const stale = heard.filter(({ last_event_at }) => !last_event_at || plus(last_event_at, SECOND) <= now);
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
