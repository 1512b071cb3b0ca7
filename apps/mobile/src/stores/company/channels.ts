import {
  DAY,
  type Channel,
  type ChannelChange,
  type ChannelConnection,
  type ChannelType,
  type ConnectedChannel,
  type FailureCause,
  type FailureCode,
} from '@sales-chat/core';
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
    failure: z._default(
      z.nullable(
        z.object({
          code: openEnum<FailureCode>(),
          cause: z.optional(openEnum<FailureCause>()),
          reason: nullableText,
        }),
      ),
      null,
    ),
    businessAccountRef: z._default(nullableText, null),
    tokenExpiresAt: z._default(nullableText, null),
  }),
});

export const useChannels = channelsList.useList;

export async function connectChannel(connection: ChannelConnection): Promise<ConnectedChannel> {
  const channel = await channelsApi.connectChannel(connection);
  channelsList.upsert(channel);
  return channel;
}

export async function setBusinessAccount(id: string, change: ChannelChange): Promise<void> {
  channelsList.upsert(await channelsApi.changeChannel(id, change));
}

/** The server renews a token daily, so one that is within a week of its end has long failed to renew. */
export function tokenEndsSoon({ status, tokenExpiresAt }: Channel, now: number): boolean {
  return status === 'active' && !!tokenExpiresAt && Date.parse(tokenExpiresAt) - now <= 7 * DAY;
}

export async function disconnectChannel(id: string): Promise<void> {
  channelsList.upsert(await channelsApi.disconnectChannel(id));
}

export const channelsFeature: Feature = {
  ...channelsList.feature,
  events: { 'channel:status': channelsList.upsert },
};
