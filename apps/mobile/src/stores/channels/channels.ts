import type { Channel, ChannelConnection, ChannelType } from '@sales-chat/core';
import * as z from 'zod/mini';
import { channelsApi } from '@/services/api/channels';
import { nullableText, openEnum } from '@/services/storage/recordStore';
import { isHead } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { defineStoredList } from '@/stores/shared/queries';

export const channelsList = defineStoredList<Channel>({
  name: 'channels',
  fetchList: channelsApi.listChannels,
  idOf: ({ id }) => id,
  isAllowed: isHead,
  storedItem: z.looseObject({
    id: z.string(),
    companyId: z.string(),
    type: openEnum<ChannelType>(),
    accountRef: z.string(),
    displayName: z.string(),
    status: openEnum<Channel['status']>(),
    lastEventAt: nullableText,
    errorMessage: nullableText,
  }),
});

export const useChannels = channelsList.useList;

export async function connectChannel(connection: ChannelConnection): Promise<Channel> {
  const channel = await channelsApi.connectChannel(connection);
  channelsList.upsert(channel);
  return channel;
}

export async function disconnectChannel(id: string): Promise<void> {
  channelsList.upsert(await channelsApi.disconnectChannel(id));
}

export const channelsFeature: Feature = {
  ...channelsList.feature,
  events: { 'channel:status': channelsList.upsert },
};
