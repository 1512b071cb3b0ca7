import { channelType, type ChannelType } from '@sales-chat/core';
import { randomToken } from '../common/vault.ts';
import type { Settings } from '../settings/settings.ts';
import { createMessengerAdapter } from './messenger/index.ts';
import type { ChannelAccount, ChannelAdapter } from './shared/adapter.ts';
import { createSocialDmAdapter } from './social-dm/index.ts';

export const STAND_IN_PREFIX = '/stand-in';

export function createAdapter(type: ChannelType, baseUrl: string): ChannelAdapter {
  return { messenger: createMessengerAdapter, social_dm: createSocialDmAdapter }[type](baseUrl);
}

interface ChannelSetUp {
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

  constructor(
    private readonly settings: Settings,
    private readonly origin: () => string,
  ) {
    const hasUrl = (type: ChannelType): boolean => settings.channels[type].apiUrl !== null;
    this.types = channelType.options.filter((type) => hasUrl(type) || settings.mode !== 'live');
    this.standInTypes = this.types.filter((type) => !hasUrl(type));
    this.verifyToken = settings.webhookVerifyToken ?? randomToken();
  }

  get(type: ChannelType): ChannelSetUp | undefined {
    if (!this.types.includes(type)) return undefined;
    const { apiUrl } = this.settings.channels[type];
    const adapter = createAdapter(type, apiUrl ?? `${this.origin()}${STAND_IN_PREFIX}/${type}/v25.0`);
    return { adapter, appSecret: this.appSecret(type), isStandIn: !apiUrl };
  }

  appSecret(type: ChannelType): string {
    return this.settings.channels[type].appSecret ?? this.generatedSecret;
  }

  /** A vendor knows whose each token is. The stand-in takes any, so its tokens begin with the account's id. */
  account(type: ChannelType, accountRef: string, credential: string): ChannelAccount {
    const prefix = this.standInTypes.includes(type) ? `${encodeURIComponent(accountRef)}:` : '';
    return { accountRef, credential: prefix + credential };
  }

  /** The stand-in shows every reply with no sign-in, so even under --lan only this machine may open it. */
  standInPathFor(callerAddress: string): string | null {
    const isFromThisMachine = /^(::1$|(::ffff:)?127\.)/.test(callerAddress);
    return this.standInTypes.length > 0 && isFromThisMachine ? `${STAND_IN_PREFIX}/` : null;
  }
}
