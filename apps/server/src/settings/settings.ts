import type { ChannelType } from '@sales-chat/core';
import { mapValues, uniqBy } from 'es-toolkit';
import type { FastifyServerOptions } from 'fastify';
import type { z } from 'zod';
import { StartupError } from '../common/errors.ts';
import { isLoopbackAddress, isLoopbackHost } from './addresses.ts';
import type { Environment } from './env-file.ts';
import { serverVariables, storageVariables } from './variables.ts';

export interface Settings {
  mode: 'local' | 'lan' | 'live';
  /** 0 takes any free port. */
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | null;
  /** A secret given without its channel's URL is for the stand-in to use in place of its own. */
  channels: Record<ChannelType, { apiUrl: string | null; appSecret: string | null }>;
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

/** When the first variable is set, the second is needed, for the reason given. */
const REQUIREMENTS = [
  ['PUBLIC_URL', 'SMTP_URL', 'live mode sends sign-in codes by mail'],
  ['PUBLIC_URL', 'MAIL_FROM', 'live mode sends sign-in codes by mail'],
  ['PUBLIC_URL', 'SECRET_KEY', 'live mode needs a key of at least 32 characters'],
  ['PUBLIC_URL', 'COMPANY_CREATORS', 'live mode needs the emails that may create a company, or *'],
  ['PUBLIC_URL', 'PUSH_RELAY_URL', 'live mode needs the address of your push relay, or "none"'],
  ['SMTP_URL', 'MAIL_FROM', 'it is required with SMTP_URL'],
  ['MESSENGER_API_URL', 'MESSENGER_APP_SECRET', 'it is required with MESSENGER_API_URL'],
  ['MESSENGER_API_URL', 'WEBHOOK_VERIFY_TOKEN', "it is required with a channel's URL"],
  ['SOCIAL_DM_API_URL', 'SOCIAL_DM_APP_SECRET', 'it is required with SOCIAL_DM_API_URL'],
  ['SOCIAL_DM_API_URL', 'WEBHOOK_VERIFY_TOKEN', "it is required with a channel's URL"],
] as const;

export function readSettings(environment: Environment, { lan = false } = {}): Settings {
  const given = withoutEmpty(environment);
  const env = parseOrRefuse(serverVariables, given, conflictsIn(given, lan));
  const isLive = env.PUBLIC_URL !== undefined;
  return {
    mode: isLive ? 'live' : lan ? 'lan' : 'local',
    port: env.PORT,
    host: isLive ? (env.LISTEN_HOST ?? LOOPBACK) : lan ? EVERY_INTERFACE : LOOPBACK,
    publicUrl: env.PUBLIC_URL ?? null,
    trustProxy: isLive && (env.TRUST_PROXY ?? isProxyOnThisMachine),
    ...readStorageSettings(given),
    channels: {
      messenger: { apiUrl: env.MESSENGER_API_URL ?? null, appSecret: env.MESSENGER_APP_SECRET ?? null },
      social_dm: { apiUrl: env.SOCIAL_DM_API_URL ?? null, appSecret: env.SOCIAL_DM_APP_SECRET ?? null },
    },
    webhookVerifyToken: env.WEBHOOK_VERIFY_TOKEN ?? null,
    pushRelayUrl: env.PUSH_RELAY_URL ?? null,
    pushIosTopic: env.PUSH_IOS_TOPIC,
    pushIosSandbox: env.PUSH_IOS_SANDBOX,
    mail: env.SMTP_URL && env.MAIL_FROM ? { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM } : null,
    companyCreators: env.COMPANY_CREATORS,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
  };
}

/** Backup and restore need no more than this, so they work on a machine that is not yet set up to go live. */
export function readStorageSettings(environment: Environment): StorageSettings {
  const env = parseOrRefuse(storageVariables, withoutEmpty(environment));
  return { dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL ?? null, secretKey: env.SECRET_KEY ?? null };
}

const withoutEmpty = (env: Environment): Environment => mapValues(env, (value) => value?.trim() || undefined);

/** One start names every problem. A value is never quoted, as it may be a secret. */
function parseOrRefuse<T>(variables: z.ZodType<T>, env: Environment, conflicts: string[] = []): T {
  const { data, error } = variables.safeParse(env);
  if (data && conflicts.length === 0) return data;
  const wrong = error?.issues.map(({ path, message }) => `${path.join()} must be ${message}.`) ?? [];
  const lines = [...conflicts, ...wrong].map((problem) => `  - ${problem}`);
  throw new StartupError(['Correct these settings, in the environment or in .env:', ...lines].join('\n'));
}

function conflictsIn(env: Environment, lan: boolean): string[] {
  const missing = REQUIREMENTS.filter(([set, needed]) => env[set] && !env[needed]);
  const conflicts = uniqBy(missing, ([, name]) => name).map(([, name, why]) => `${name} is missing: ${why}.`);
  if (env.PUBLIC_URL && lan) conflicts.push('--lan is for local mode. Leave it out, or unset PUBLIC_URL.');
  for (const name of ['MESSENGER_API_URL', 'SOCIAL_DM_API_URL']) {
    const url = URL.parse(env[name] ?? '');
    if (url && !env.PUBLIC_URL && !isLoopbackHost(url.hostname))
      conflicts.push(
        `${name} is not a loopback address, and a real channel needs live mode: set PUBLIC_URL.`,
      );
  }
  return conflicts;
}

/** Only the address that the nearest proxy appended counts: a client can write all those before it. */
function isProxyOnThisMachine(address: string, hop: number): boolean {
  return hop === 0 && isLoopbackAddress(address);
}
