import type { Channel, ChannelChange, ChannelConnection, ConnectedChannel } from '@sales-chat/core';
import { request } from './client';

export const channelsApi = {
  listChannels: (): Promise<{ items: Channel[] }> => request('GET', '/channels'),
  connectChannel: (connection: ChannelConnection): Promise<ConnectedChannel> =>
    request('POST', '/channels', { body: connection, timeoutMs: 30_000 }),
  changeChannel: (id: string, change: ChannelChange): Promise<Channel> =>
    request('PATCH', `/channels/${id}`, { body: change, timeoutMs: 30_000 }),
  disconnectChannel: (id: string): Promise<Channel> => request('DELETE', `/channels/${id}`),
};
