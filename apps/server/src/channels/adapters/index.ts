import type { ChannelType } from '@sales-chat/core';
import type { ChannelAdapter } from './adapter.ts';
import { createMessengerAdapter } from './messenger/index.ts';
import { createSocialDmAdapter } from './social-dm/index.ts';

const FACTORIES: Record<ChannelType, (baseUrl: string) => ChannelAdapter> = {
  messenger: createMessengerAdapter,
  social_dm: createSocialDmAdapter,
};

export function createAdapter(type: ChannelType, baseUrl: string): ChannelAdapter {
  return FACTORIES[type](baseUrl.replace(/\/+$/, ''));
}
