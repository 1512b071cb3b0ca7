import os from 'node:os';
import path from 'node:path';
import type { ChannelType } from '@sales-chat/core';
import type { FastifyServerOptions } from 'fastify';
import { isLoopbackAddress, isLoopbackHost } from './addresses.ts';
import { type Environment, SettingsReader } from './reader.ts';
import * as kinds from './values.ts';

export interface Settings {
  mode: 'local' | 'lan' | 'live';
  /** 0 takes any free port. */
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | null;
  channels: Record<ChannelType, { apiUrl: string; appSecret: string } | null>;
  /** A signing secret given without its channel's URL, for the stand-in to use in place of its own. */
  standInSecrets: Record<ChannelType, string | null>;
  webhookVerifyToken: string | null;
  pushRelayUrl: string | null;
  pushIosTopic: string;
  pushIosSandbox: boolean;
  mail: { smtpUrl: string; from: string } | null;
  secretKey: string | null;
  companyCreators: 'anyone' | string[];
  rateLimitPerMinute: number;
  publicUrl: string | null;
  trustProxy: FastifyServerOptions['trustProxy'];
  logLevel: string;
}

export type StorageSettings = Pick<Settings, 'dataDir' | 'databaseUrl' | 'secretKey'>;

const LOOPBACK = '127.0.0.1';
const EVERY_INTERFACE = '0.0.0.0';
const LOG_LEVELS = kinds.oneOf('trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent');

export function readSettings(env: Environment, options: { lan?: boolean } = {}): Settings {
  const reader = new SettingsReader(env);
  const mode = readMode(reader, options.lan ?? false);
  const settings: Settings = {
    mode,
    ...readNetwork(reader, mode),
    ...readStorage(reader),
    channels: {
      messenger: readChannel(reader, 'MESSENGER', mode),
      social_dm: readChannel(reader, 'SOCIAL_DM', mode),
    },
    standInSecrets: {
      messenger: reader.read('MESSENGER_APP_SECRET', kinds.anyText),
      social_dm: reader.read('SOCIAL_DM_APP_SECRET', kinds.anyText),
    },
    webhookVerifyToken: reader.read('WEBHOOK_VERIFY_TOKEN', kinds.anyText),
    pushRelayUrl: reader.read('PUSH_RELAY_URL', kinds.urlOrNone),
    pushIosTopic: reader.read('PUSH_IOS_TOPIC', kinds.anyText) ?? 'app.saleschat.inbox',
    pushIosSandbox: reader.read('PUSH_IOS_SANDBOX', kinds.flag) ?? false,
    mail: readMail(reader, mode),
    companyCreators: reader.read('COMPANY_CREATORS', kinds.emailsOrAnyone) ?? 'anyone',
    rateLimitPerMinute:
      reader.read('RATE_LIMIT_PER_MINUTE', kinds.wholeNumber(1, Number.MAX_SAFE_INTEGER)) ?? 3000,
    logLevel: reader.read('LOG_LEVEL', LOG_LEVELS) ?? 'info',
  };
  reader.finish();
  return settings;
}

/** Backup and restore need no more than this, so they work on a machine that is not yet set up to go live. */
export function readStorageSettings(env: Environment): StorageSettings {
  const reader = new SettingsReader(env);
  const storage = readStorage(reader);
  reader.finish();
  return storage;
}

function readMode(reader: SettingsReader, lan: boolean): Settings['mode'] {
  if (!reader.has('PUBLIC_URL')) return lan ? 'lan' : 'local';
  if (lan) reader.report('--lan is for local mode. Leave it out, or unset PUBLIC_URL.');
  reader.require(['SMTP_URL', 'MAIL_FROM'], 'live mode sends sign-in codes by mail');
  reader.require(['SECRET_KEY'], 'live mode needs a key of at least 32 characters');
  reader.require(['COMPANY_CREATORS'], 'live mode needs the emails that may create a company, or *');
  reader.require(['PUSH_RELAY_URL'], 'live mode needs the address of your push relay, or "none"');
  return 'live';
}

function readStorage(reader: SettingsReader): StorageSettings {
  return {
    dataDir: reader.read('DATA_DIR', kinds.folder) ?? path.join(os.homedir(), '.sales-chat'),
    databaseUrl: reader.read('DATABASE_URL', kinds.postgresUrl),
    secretKey: reader.read('SECRET_KEY', kinds.longSecret),
  };
}

function readNetwork(
  reader: SettingsReader,
  mode: Settings['mode'],
): Pick<Settings, 'port' | 'host' | 'publicUrl' | 'trustProxy'> {
  const port = reader.read('PORT', kinds.wholeNumber(0, 65535)) ?? 3000;
  if (mode !== 'live') {
    return { port, host: mode === 'lan' ? EVERY_INTERFACE : LOOPBACK, publicUrl: null, trustProxy: false };
  }
  return {
    port,
    host: reader.read('LISTEN_HOST', kinds.ipAddress) ?? LOOPBACK,
    publicUrl: reader.read('PUBLIC_URL', kinds.secureOrigin),
    trustProxy: reader.read('TRUST_PROXY', kinds.proxiesOrNone) ?? isProxyOnThisMachine,
  };
}

/** Only the address that the nearest proxy appended counts: a client can write all those before it. */
function isProxyOnThisMachine(address: string, hop: number): boolean {
  return hop === 0 && isLoopbackAddress(address);
}

function isLoopbackUrl(url: string): boolean {
  return isLoopbackHost(new URL(url).hostname);
}

function readChannel(
  reader: SettingsReader,
  prefix: string,
  mode: Settings['mode'],
): Settings['channels'][ChannelType] {
  const [urlName, secretName] = [`${prefix}_API_URL`, `${prefix}_APP_SECRET`];
  if (!reader.has(urlName)) return null;
  reader.require([secretName], `it is required with ${urlName}`);
  reader.require(['WEBHOOK_VERIFY_TOKEN'], "it is required with a channel's URL");
  const apiUrl = reader.read(urlName, kinds.secureUrl);
  if (apiUrl && mode !== 'live' && !isLoopbackUrl(apiUrl)) {
    reader.report(
      `${urlName} is not a loopback address, and a real channel needs live mode: set PUBLIC_URL.`,
    );
  }
  const appSecret = reader.read(secretName, kinds.anyText);
  return apiUrl && appSecret ? { apiUrl, appSecret } : null;
}

function readMail(reader: SettingsReader, mode: Settings['mode']): Settings['mail'] {
  if (mode !== 'live' && reader.has('SMTP_URL'))
    reader.require(['MAIL_FROM'], 'it is required with SMTP_URL');
  const smtpUrl = reader.read('SMTP_URL', kinds.smtpUrl);
  const from = reader.read('MAIL_FROM', kinds.sender);
  return smtpUrl && from ? { smtpUrl, from } : null;
}
