import { isIP } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { emailField, withoutBlanks } from '@sales-chat/core';
import { addressesIn, isLoopbackHost } from './addresses.ts';

/** `parse` gives undefined for a wrong value. `expected` finishes the sentence "X must be …". */
export interface ValueKind<T> {
  expected: string;
  parse(text: string): T | undefined;
}

const listOf = (text: string): string[] => text.split(/[\s,;]+/).filter(Boolean);
const isNone = (text: string): boolean => text.toLowerCase() === 'none';

function parseBaseUrl(text: string): URL | undefined {
  const url = URL.parse(text);
  const isPlain = url && !url.search && !url.hash && !url.username && !url.password;
  return isPlain && /^https?:$/.test(url.protocol) ? url : undefined;
}

const withoutTrailingSlash = (url: URL): string => url.origin + url.pathname.replace(/\/+$/, '');

export const anyText: ValueKind<string> = { expected: 'text', parse: (text) => text };

export function wholeNumber(min: number, max: number): ValueKind<number> {
  return {
    expected: `a whole number from ${min} to ${max}, in digits only`,
    parse: (text) => (/^\d+$/.test(text) && +text >= min && +text <= max ? +text : undefined),
  };
}

export function oneOf(...choices: string[]): ValueKind<string> {
  return {
    expected: `one of ${choices.join(', ')}`,
    parse: (text) => choices.find((choice) => choice === text.toLowerCase()),
  };
}

export const flag: ValueKind<boolean> = {
  expected: 'true or false',
  parse: (text) =>
    /^(true|yes|on|1)$/i.test(text) ? true : /^(false|no|off|0)$/i.test(text) ? false : undefined,
};

export const folder: ValueKind<string> = {
  expected: 'a folder',
  parse: (text) => path.resolve(text.replace(/^~(?=$|[/\\])/, () => os.homedir())),
};

export const ipAddress: ValueKind<string> = {
  expected: 'an IP address, such as 127.0.0.1',
  parse: (text) => (isIP(text) ? text : undefined),
};

export const secureUrl: ValueKind<string> = {
  expected: 'an https:// address with no query or password (http:// is for loopback only)',
  parse(text) {
    const url = parseBaseUrl(text);
    return url && (url.protocol === 'https:' || isLoopbackHost(url.hostname))
      ? withoutTrailingSlash(url)
      : undefined;
  },
};

export const secureOrigin: ValueKind<string> = {
  expected:
    'an https:// address with no path, such as https://chat.example.com (http:// is for loopback only)',
  parse(text) {
    const url = secureUrl.parse(text);
    return url && url === new URL(url).origin ? url : undefined;
  },
};

export const urlOrNone: ValueKind<string | null> = {
  expected: 'an http:// or https:// address with no query or password, or "none"',
  parse(text) {
    const url = parseBaseUrl(text);
    return isNone(text) ? null : url && withoutTrailingSlash(url);
  },
};

const ENCODING_HINT = 'with any @ : / # ? in the password percent-encoded';

export const postgresUrl: ValueKind<string> = {
  expected: `like postgres://user:password@host:5432/database, ${ENCODING_HINT}`,
  // "user@/database" names no host, which is how a Unix socket is asked for.
  parse: (text) =>
    /^postgres(ql)?:\/\/[^#]*$/i.test(text) && URL.canParse(text.replace('@/', '@socket/'))
      ? text
      : undefined,
};

export const smtpUrl: ValueKind<string> = {
  expected: `like smtps://user:password@host:465 or smtp://host:587, ${ENCODING_HINT}`,
  parse: (text) => (/^smtps?:\/\/[^/#?]+\/?(\?[^#@]*)?$/i.test(text) ? URL.parse(text)?.href : undefined),
};

export const sender: ValueKind<string> = {
  expected: 'an email address, alone or as Name <address>',
  parse: (text) => (/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/.test(text) ? text : undefined),
};

export const longSecret: ValueKind<string> = {
  expected: 'at least 32 characters long',
  parse: (text) => (text.length >= 32 ? text : undefined),
};

export const emailsOrAnyone: ValueKind<'anyone' | string[]> = {
  expected: 'email addresses with commas between them, or *',
  parse: (text) =>
    withoutBlanks(text) === '*' ? 'anyone' : emailField.array().min(1).safeParse(listOf(text)).data,
};

export const proxiesOrNone: ValueKind<false | ((address: string) => boolean)> = {
  expected: 'IP addresses or CIDR ranges with commas between them, or "none"',
  parse(text) {
    try {
      return !isNone(text) && addressesIn(listOf(text));
    } catch {
      return undefined;
    }
  },
};
