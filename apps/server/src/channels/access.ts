import type { FailureCause } from '@sales-chat/core';
import type { ChannelAccount, ChannelAdapter } from '../adapters/shared/adapter.ts';
import type { CallFailure } from '../adapters/shared/failures.ts';
import type { Context } from '../context.ts';
import type { ChannelRecord } from '../database/schema.ts';

export interface OpenChannel {
  adapter: ChannelAdapter;
  account: ChannelAccount;
}

/** What a call to a channel needs, or why none can be made. */
export type ChannelAccess = { channel: ChannelRecord } & (
  ({ failure: null } & OpenChannel) | { failure: CallFailure }
);

export function accessTo({ channels, vault }: Context, channel: ChannelRecord): ChannelAccess {
  const lost = (cause: FailureCause, reason: string | null = null): ChannelAccess => ({
    channel,
    failure: { code: 'access_lost', cause, reason },
  });
  if (channel.credential_sealed === null) return { channel, failure: { code: 'disconnected', reason: null } };

  const setUp = channels.get(channel.type);
  if (!setUp || (setUp.isStandIn && !channel.is_stand_in)) {
    // The stand-in would accept the reply, and the client would count as answered with nothing sent.
    return lost('no_api_url', `${channel.type.toUpperCase()}_API_URL`);
  }
  const credential = vault.open(channel.credential_sealed);
  if (credential === null) return lost('secret_key_changed');
  const account = channels.account(channel.type, channel.account_ref, credential);
  return { channel, failure: null, adapter: setUp.adapter, account };
}

export async function openChannel(context: Context, id: string): Promise<ChannelAccess> {
  const channel = await context.db
    .selectFrom('channels')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return accessTo(context, channel);
}
