import {
  DAY,
  type Channel,
  type ChannelChange,
  type ChannelConnection,
  type ConnectedChannel,
} from '@sales-chat/core';
import { request } from '@/services/api/client';
import { isHead } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { defineCachedList } from '@/stores/shared/queries';

/** The server asks the channel before it answers. */
const CONNECT_TIMEOUT_MS = 30_000;

export const channelsList = defineCachedList<Channel>('/channels', ({ id }) => id, isHead);

export const useChannels = channelsList.useList;

export async function connectChannel(connection: ChannelConnection): Promise<ConnectedChannel> {
  const channel = await request<ConnectedChannel>('POST', '/channels', {
    body: connection,
    timeoutMs: CONNECT_TIMEOUT_MS,
  });
  channelsList.upsert(channel);
  return channel;
}

export async function setBusinessAccount(id: string, change: ChannelChange): Promise<void> {
  channelsList.upsert(
    await request('PATCH', `/channels/${id}`, { body: change, timeoutMs: CONNECT_TIMEOUT_MS }),
  );
}

/** The server renews a token daily, so one that is within a week of its end has long failed to renew. */
export function tokenEndsSoon({ status, tokenExpiresAt }: Channel, now: number): boolean {
  return status === 'active' && !!tokenExpiresAt && Date.parse(tokenExpiresAt) - now <= 7 * DAY;
}

export async function disconnectChannel(id: string): Promise<void> {
  channelsList.upsert(await request('DELETE', `/channels/${id}`));
}

export const channelsFeature: Feature = {
  events: { 'channel:status': channelsList.upsert },
  onResync: channelsList.refresh,
};
