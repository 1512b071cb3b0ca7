import { ApiError, UnreachableError } from '@/utils/errors';
import { request } from './client';

export type AddressProblem = 'malformed' | 'notHttps' | 'noAnswer' | 'notOurs';
export type AddressResult = { url: string } | { problem: AddressProblem };

const PRIVATE_IP = /^(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_NAME = /^[a-z][\w-]*$|\.local$/;

/** Takes an address as people type or paste it. With `allowsLan`, one on the local network may be plain HTTP. */
export function readAddress(typed: string, allowsLan: boolean): AddressResult {
  const text = typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/^["'<(“«]+|["'>)”».,;]+$/g, '')
    .toLowerCase();
  const [, scheme, host = ''] = /^(?:(https?)(?::\/*|\/+))?([^/?#]*)/.exec(text) ?? [];
  const [, name = '', port] = /^([a-z\d][\w.-]*|\[[\da-f:]+\])(?::(\d{1,5}))?$/.exec(host) ?? [];
  if (!name || Number(port) > 65535 || /^https?$/.test(name)) return { problem: 'malformed' };

  const mayBePlain = allowsLan && (PRIVATE_IP.test(name) || LOCAL_NAME.test(name));
  if (scheme === 'http' && !mayBePlain) return { problem: 'notHttps' };
  const [protocol, usualPort] = scheme !== 'https' && mayBePlain ? ['http', '80'] : ['https', '443'];
  return { url: `${protocol}://${name}${port && port !== usualPort ? `:${port}` : ''}` };
}

/** Asks with no token, which our server refuses in a way of its own. */
export async function checkAddress(typed: string): Promise<AddressResult> {
  const address = readAddress(typed, process.env.EXPO_PUBLIC_ALLOW_LAN === 'true');
  if ('problem' in address) return address;
  try {
    await request('GET', '/me', { token: null, server: address.url });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'unauthorized') return address;
    if (error instanceof ApiError && error.code === 'local_only') throw error;
    if (error instanceof UnreachableError && error.cause) return { problem: 'noAnswer' };
  }
  return { problem: 'notOurs' };
}
