import type { Channel, ChannelConnection } from '@sales-chat/core';
import { request } from './client';

export const channelsApi = {
  listChannels: (): Promise<{ items: Channel[] }> => request('GET', '/channels'),
  connectChannel: (connection: ChannelConnection): Promise<Channel> =>
    request('POST', '/channels', { body: connection, timeoutMs: 30_000 }),
  disconnectChannel: (id: string): Promise<Channel> => request('DELETE', `/channels/${id}`),
};
