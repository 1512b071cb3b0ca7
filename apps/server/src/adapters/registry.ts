import { channelType, type ChannelType } from '@sales-chat/core';
import { randomToken } from '../common/vault.ts';
import type { Settings } from '../settings/settings.ts';
import { createMessengerAdapter } from './messenger/index.ts';
import type { ChannelAdapter } from './shared/adapter.ts';
import { createSocialDmAdapter } from './social-dm/index.ts';

export const STAND_IN_PREFIX = '/stand-in';

const FACTORIES: Record<ChannelType, (baseUrl: string, isStandIn: boolean) => ChannelAdapter> = {
  messenger: createMessengerAdapter,
  social_dm: createSocialDmAdapter,
};

export function createAdapter(type: ChannelType, baseUrl: string): ChannelAdapter {
  // Told by the address, as an operator's URL may point at another server's stand-in.
  return FACTORIES[type](baseUrl.replace(/\/+$/, ''), baseUrl.includes(`${STAND_IN_PREFIX}/${type}/`));
}

export interface ChannelSetUp {
  adapter: ChannelAdapter;
  appSecret: string;
  isStandIn: boolean;
}

/** What each channel type talks to: the operator's URL, else the stand-in, else (in live mode) nothing. */
export class ChannelRegistry {
  readonly types: ChannelType[];
  readonly standInTypes: ChannelType[];
  readonly verifyToken: string;
  private readonly generatedSecret = randomToken();
  private readonly setUps = new Map<ChannelType, ChannelSetUp>();

  constructor(
    private readonly settings: Settings,
    private readonly origin: () => string,
  ) {
    this.types = channelType.options.filter((type) => settings.channels[type] || settings.mode !== 'live');
    this.standInTypes = this.types.filter((type) => !settings.channels[type]);
    this.verifyToken = settings.webhookVerifyToken ?? randomToken();
  }

  appSecret(type: ChannelType): string {
    return (
      this.settings.channels[type]?.appSecret ?? this.settings.standInSecrets[type] ?? this.generatedSecret
    );
  }

  /** The stand-in shows every reply with no sign-in, so even under --lan only this machine may open it. */
  standInPathFor(callerAddress: string): string | null {
    const isFromThisMachine = /^(::1$|(::ffff:)?127\.)/.test(callerAddress);
    return this.standInTypes.length > 0 && isFromThisMachine ? `${STAND_IN_PREFIX}/` : null;
  }

  /** Made on first use, as the stand-in's address is known only once the server listens. */
  get(type: ChannelType): ChannelSetUp | undefined {
    if (this.types.includes(type) && !this.setUps.has(type)) {
      const apiUrl = this.settings.channels[type]?.apiUrl;
      const adapter = createAdapter(type, apiUrl ?? `${this.origin()}${STAND_IN_PREFIX}/${type}/v25.0`);
      this.setUps.set(type, { adapter, appSecret: this.appSecret(type), isStandIn: !apiUrl });
    }
    return this.setUps.get(type);
  }
}
