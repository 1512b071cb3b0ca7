import { DAY, HOUR, MINUTE, SECOND } from '@sales-chat/core';
import { type AccountCheck, ChannelError } from '../adapters/shared/adapter.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { ChannelRecord } from '../database/schema.ts';
import { DueWork } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { accessTo, type ChannelAccess, type OpenChannel } from './access.ts';
import { HEALTHY, inError, recordCallResult, setHealth } from './health.ts';
import { announceChannels, SHOWN_COLUMNS } from './serializers.ts';

/** A credential can be renewed only once it is a day old. */
export const CHECK_EVERY_MS = DAY + HOUR;
export const checkSignal = (): AbortSignal => AbortSignal.timeout(12 * SECOND);

/** The most that a 60-day credential has left at its first renewal. */
const LONGEST_LIFE_LEFT_MS = 60 * DAY - CHECK_EVERY_MS;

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
    const { failure } = logged(context, channel, error);
    // An outage is no loss of access.
    if (failure.code !== 'channel_busy') await setHealth(context, channel, inError(failure, 'check'));
    return;
  }
  if (found.block) await setHealth(context, channel, inError(found.block, 'check'));
  else if (found.block === null && channel.failure_found_by === 'check')
    await setHealth(context, channel, HEALTHY);

  const changed = await context.db
    .updateTable('channels')
    .set({ business_ref: found.businessRef, ...(await renewal(context, channel, access)) })
    .where('id', '=', channel.id)
    .where('credential_sealed', '=', channel.credential_sealed)
    .returning(SHOWN_COLUMNS)
    .execute();
  announceChannels(context, changed);
}

/** A credential that was not renewed still works, so heads are only warned, once its end is near. */
async function renewal(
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
    logged(context, channel, error);
    return { credential_expires_at: channel.credential_expires_at ?? plus(now, LONGEST_LIFE_LEFT_MS) };
  }
}

function logged({ log }: Context, channel: ChannelRecord, error: unknown): ChannelError {
  if (!(error instanceof ChannelError)) throw error;
  log.warn({ channelId: channel.id, reason: error.message }, 'A channel failed its daily check');
  return error;
}
