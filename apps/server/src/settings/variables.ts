/** Every environment variable, with its form and its default. An error finishes the sentence "NAME must be …". */
import { isIP } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { emailField, withoutBlanks } from '@sales-chat/core';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { addressesIn, isLoopbackHost } from './addresses.ts';

const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];
const ENCODING_HINT = 'with any @ : / # ? in the password percent-encoded';

const text = z.string();
const listOf = (value: string): string[] => value.split(/[\s,;]+/).filter(Boolean);
const isNone = (value: string): boolean => value.toLowerCase() === 'none';

/** `parse` gives undefined for a wrong value. */
function parsedBy<T>(parse: (value: string) => T | undefined, expected: string): z.ZodType<T> {
  return text.transform(parse).refine((parsed) => parsed !== undefined, expected) as z.ZodType<T>;
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const expected = `a whole number from ${min} to ${max}, in digits only`;
  return text
    .refine((value) => /^\d+$/.test(value) && +value >= min && +value <= max, expected)
    .transform(Number);
}

/** An http or https address with no query or password, without its trailing slash. */
function baseUrl(value: string): string | undefined {
  const url = URL.parse(value);
  const isPlain = url && /^https?:$/.test(url.protocol) && url.href === url.origin + url.pathname;
  return isPlain ? url.href.replace(/\/+$/, '') : undefined;
}

function secureUrl(value: string): string | undefined {
  const url = baseUrl(value);
  return url && (url.startsWith('https:') || isLoopbackHost(new URL(url).hostname)) ? url : undefined;
}

function secureOrigin(value: string): string | undefined {
  const url = secureUrl(value);
  return url && url === new URL(url).origin ? url : undefined;
}

const channelUrl = parsedBy(
  secureUrl,
  'an https:// address with no query or password (http:// is for loopback only)',
);

export const longSecret = text.min(32, 'at least 32 characters long');

export const storageVariables = z.object({
  DATA_DIR: text
    .transform((folder) => path.resolve(folder.replace(/^~(?=$|[/\\])/, () => os.homedir())))
    .prefault('~/.sales-chat'),
  DATABASE_URL: text
    .refine(
      // "user@/database" names no host, which is how a Unix socket is asked for.
      (url) => /^postgres(ql)?:\/\/[^#]*$/i.test(url) && URL.canParse(url.replace('@/', '@socket/')),
      `like postgres://user:password@host:5432/database, ${ENCODING_HINT}`,
    )
    .optional(),
  SECRET_KEY: longSecret.optional(),
});

export const serverVariables = storageVariables.extend({
  PORT: wholeNumber(0, 65535).default(3000),
  LISTEN_HOST: text.refine(isIP, 'an IP address, such as 127.0.0.1').optional(),
  PUBLIC_URL: parsedBy(
    secureOrigin,
    'an https:// address with no path, such as https://chat.example.com (http:// is for loopback only)',
  ).optional(),
  TRUST_PROXY: parsedBy(
    (value) => !isNone(value) && (attempt(() => addressesIn(listOf(value)))[1] ?? undefined),
    'IP addresses or CIDR ranges with commas between them, or "none"',
  ).optional(),
  MESSENGER_API_URL: channelUrl.optional(),
  MESSENGER_APP_SECRET: text.optional(),
  SOCIAL_DM_API_URL: channelUrl.optional(),
  SOCIAL_DM_APP_SECRET: text.optional(),
  WEBHOOK_VERIFY_TOKEN: text.optional(),
  PUSH_RELAY_URL: parsedBy(
    (value) => (isNone(value) ? null : baseUrl(value)),
    'an http:// or https:// address with no query or password, or "none"',
  ).optional(),
  PUSH_IOS_TOPIC: text.default('app.saleschat.inbox'),
  PUSH_IOS_SANDBOX: z.stringbool('true or false').default(false),
  SMTP_URL: parsedBy(
    (url) => (/^smtps?:\/\/[^/#?]+\/?(\?[^#@]*)?$/i.test(url) ? URL.parse(url)?.href : undefined),
    `like smtps://user:password@host:465 or smtp://host:587, ${ENCODING_HINT}`,
  ).optional(),
  MAIL_FROM: text
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
      'an email address, alone or as Name <address>',
    )
    .optional(),
  COMPANY_CREATORS: parsedBy<'anyone' | string[]>(
    (value) =>
      withoutBlanks(value) === '*' ? 'anyone' : emailField.array().min(1).safeParse(listOf(value)).data,
    'email addresses with commas between them, or *',
  ).default('anyone'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(3000),
  LOG_LEVEL: text
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});
