import os from 'node:os';
import { beforeAll, expect, it, vi } from 'vitest';
import { isRefusedLocally } from '../../src/http/local-guard.ts';

const refused = (mode, headers, method = 'GET') =>
  isRefusedLocally({ method, headers: { host: 'localhost:3000', ...headers } } as any, mode);
const LINK = { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' };

beforeAll(() => {
  vi.spyOn(os, 'networkInterfaces').mockReturnValue({
    wifi: [{ address: '192.168.1.20', family: 'IPv4', internal: false }],
  } as any);
  return () => vi.restoreAllMocks();
});

it.each([
  ['a native request', {}],
  ['the loopback addresses', { host: '127.0.0.1:3000' }],
  ['IPv6 loopback', { host: '[::1]:3000' }],
  ['a host in capitals', { host: 'LOCALHOST:3000' }],
  ["the app's own page", { origin: 'http://localhost:3000', 'sec-fetch-site': 'same-origin' }],
  ['a link followed from another site', LINK],
])('admits %s', (_title, headers) => {
  expect([refused('local', headers), refused('lan', headers)]).toEqual([false, false]);
});

it.each([
  ['a proxy', { 'x-forwarded-for': '203.0.113.7' }],
  ['a standard proxy', { forwarded: 'for=203.0.113.7' }],
  ['a proxy that names only the client', { 'x-real-ip': '203.0.113.7' }],
  ['a tunnel', { 'cf-connecting-ip': '203.0.113.7' }],
  ['another host', { host: 'chat.example.com' }],
  ['a host that only starts like ours', { host: 'localhost.example.com' }],
  ["another machine's address", { host: '192.168.1.21:3000' }],
  ['no host', { host: undefined }],
  ["another site's page", { origin: 'https://example.com' }],
  ['a page on another local port', { origin: 'http://localhost:8080' }],
  ['a sandboxed page', { origin: 'null' }],
  ["another site's image or frame", { ...LINK, 'sec-fetch-dest': 'iframe' }],
  ["another site's form", LINK, 'POST'],
])('refuses %s, except in live mode', (_title, headers, method?) => {
  expect(['local', 'lan', 'live'].map((mode) => refused(mode, headers, method))).toEqual([true, true, false]);
});

it("admits this machine's LAN address only with --lan", () => {
  const phone = { host: '192.168.1.20:3000', origin: 'http://192.168.1.20:3000' };
  expect([refused('local', phone), refused('lan', phone)]).toEqual([true, false]);
});
