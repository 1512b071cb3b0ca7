import { type CallFailure, ChannelError } from '../adapters/shared/adapter.ts';
import { DAY, HOUR, MINUTE, plus, SECOND } from '../common/time.ts';
import type { Context } from '../context.ts';
import { anyOf } from '../database/queries.ts';
import type { ChannelRecord } from '../database/schema.ts';
import { DueWork } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { accessTo, type ChannelAccess } from './access.ts';
import { announceChannels, SHOWN_COLUMNS } from './serializers.ts';

/** A credential can be renewed only once it is a day old. */
export const CHECK_EVERY_MS = DAY + HOUR;
export const CHECK_TIMEOUT_MS = 8 * SECOND;

type CredentialInUse = Pick<ChannelRecord, 'id' | 'credential_sealed'>;

/** Applies only while the credential is the same, so that a slow call cannot put a replaced one in error. */
async function setHealth(
  context: Context,
  channel: CredentialInUse,
  errorMessage: string | null,
): Promise<void> {
  const changed = await context.db
    .updateTable('channels')
    .set({ status: errorMessage === null ? 'active' : 'error', error_message: errorMessage })
    .where('id', '=', channel.id)
    .where('credential_sealed', '=', channel.credential_sealed)
    .where('error_message', 'is distinct from', errorMessage)
    .returning(SHOWN_COLUMNS)
    .execute();
  announceChannels(context, changed);
}

export function reportAccessLost(
  context: Context,
  channel: CredentialInUse,
  reason: string | null,
): Promise<void> {
  return setHealth(context, channel, reason ?? 'The channel no longer accepts the access token.');
}

/** A send that succeeds ends an error, and a dead credential starts one. */
export async function recordCallResult(
  context: Context,
  { channel }: ChannelAccess,
  failure: CallFailure | null,
): Promise<void> {
  if (failure?.code === 'access_lost') await reportAccessLost(context, channel, failure.reason);
  else if (!failure && channel.status === 'error') await setHealth(context, channel, null);
}

/** Written at most once a second, so that a busy channel's row is no bottleneck. */
export async function recordLastEvent(
  context: Context,
  heard: Pick<ChannelRecord, 'id' | 'last_event_at'>[],
): Promise<void> {
  const now = context.now();
  const stale = heard.filter(({ last_event_at }) => !last_event_at || plus(last_event_at, SECOND) <= now);
  if (stale.length === 0) return;
  const changed = await context.db
    .updateTable('channels')
    .set({ last_event_at: now })
    .where('id', '=', anyOf(stale.map(({ id }) => id)))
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
  let isConnected = false;
  try {
    // This also restores a subscription that the channel has dropped.
    await adapter.connect(account, AbortSignal.timeout(CHECK_TIMEOUT_MS));
    isConnected = true;
    const renewed = await adapter.renewCredential?.(account, AbortSignal.timeout(CHECK_TIMEOUT_MS));
    await context.db
      .updateTable('channels')
      .set({
        check_due_at: plus(context.now(), CHECK_EVERY_MS),
        credential_sealed: renewed && context.vault.seal(renewed),
      })
      .where('id', '=', channel.id)
      .where('credential_sealed', '=', channel.credential_sealed)
      .execute();
  } catch (error) {
    if (!(error instanceof ChannelError)) throw error;
    const { code, reason } = error.failure;
    context.log.warn({ channelId: channel.id, reason }, 'A channel failed its daily check');
    // Neither an outage nor a working credential that was not renewed is a loss of access.
    if (!isConnected && code !== 'channel_busy') await reportAccessLost(context, channel, reason);
  }
}
