import os from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { readSettings } from '../../src/settings/settings.ts';

const LIVE = {
  PUBLIC_URL: 'https://chat.example.com',
  SMTP_URL: 'smtps://user:password@mail.example.com:465',
  MAIL_FROM: 'chat@example.com',
  SECRET_KEY: 'k'.repeat(32),
  COMPANY_CREATORS: '*',
  PUSH_RELAY_URL: 'none',
};
const CHANNEL = { MESSENGER_APP_SECRET: 'secret', WEBHOOK_VERIFY_TOKEN: 'token' };

function refusal(env, options?) {
  try {
    readSettings(env, options);
  } catch (error) {
    return error.message;
  }
  throw new Error('The settings were accepted');
}
const namedIn = (message) => [...message.matchAll(/^ {2}- (\S+)/gm)].map(([, name]) => name).sort();

it('with nothing set, or set to blanks, runs in local mode on loopback', () => {
  expect(readSettings({ PORT: ' ', PUBLIC_URL: '' })).toMatchObject({
    mode: 'local',
    host: '127.0.0.1',
    port: 3000,
    dataDir: path.join(os.homedir(), '.sales-chat'),
    channels: { messenger: { apiUrl: null, appSecret: null }, social_dm: { apiUrl: null, appSecret: null } },
    mail: null,
    companyCreators: 'anyone',
    trustProxy: false,
  });
});

it('--lan listens on every interface, and is refused in live mode', () => {
  expect(readSettings({}, { lan: true })).toMatchObject({ mode: 'lan', host: '0.0.0.0', trustProxy: false });
  expect(namedIn(refusal(LIVE, { lan: true }))).toEqual(['--lan']);
});

it('live mode listens on loopback unless told otherwise', () => {
  expect(readSettings(LIVE).host).toBe('127.0.0.1');
  expect(readSettings({ ...LIVE, LISTEN_HOST: '0.0.0.0' }).host).toBe('0.0.0.0');
});

it('live mode names every missing setting at once', () => {
  expect(namedIn(refusal({ PUBLIC_URL: LIVE.PUBLIC_URL }))).toEqual(Object.keys(LIVE).slice(1).sort());
});

it('reads values as people type them', () => {
  const settings = readSettings({
    ...LIVE,
    ...CHANNEL,
    PUBLIC_URL: ' HTTPS://Chat.Example.com/ ',
    MESSENGER_API_URL: 'https://api.example.com/v26.0//',
    COMPANY_CREATORS: ' Ana@Example.com; luz@example.com, ',
    PUSH_RELAY_URL: 'None',
    PUSH_IOS_SANDBOX: 'TRUE',
    DATA_DIR: '~/inbox',
    DATABASE_URL: 'postgresql://owner@/inbox?host=/run/postgresql',
    LOG_LEVEL: 'WARN',
  });
  expect(settings).toMatchObject({
    mode: 'live',
    publicUrl: 'https://chat.example.com',
    channels: {
      messenger: { apiUrl: 'https://api.example.com/v26.0', appSecret: 'secret' },
      social_dm: { apiUrl: null, appSecret: null },
    },
    companyCreators: ['ana@example.com', 'luz@example.com'],
    pushRelayUrl: null,
    pushIosSandbox: true,
    dataDir: path.join(os.homedir(), 'inbox'),
    logLevel: 'warn',
  });
});

it.each([
  ['PORT', '70000'],
  ['PORT', '30x0'],
  ['PUBLIC_URL', 'http://chat.example.net'],
  ['PUBLIC_URL', 'https://example.net/chat'],
  ['PUBLIC_URL', 'chat.example.net'],
  ['DATABASE_URL', 'mysql://owner:hunter2@db/inbox'],
  ['DATABASE_URL', 'postgres://owner:hunter#2@db/inbox'],
  ['SMTP_URL', 'mail.example.net:587'],
  ['SMTP_URL', 'smtp://user:12/34@mail.example.net'],
  ['MAIL_FROM', 'Sales Chat'],
  ['SECRET_KEY', 'hunter2'],
  ['COMPANY_CREATORS', 'ana@example.net, luz'],
  ['PUSH_RELAY_URL', 'relay:8088'],
  ['MESSENGER_API_URL', 'http://api.example.net'],
  ['MESSENGER_API_URL', 'http://127.0.0.1.example.net'],
  ['RATE_LIMIT_PER_MINUTE', '-5'],
  ['TRUST_PROXY', 'everyone'],
  ['TRUST_PROXY', '10.0.0.0/'],
])('names %s when it is "%s", without repeating the value', (name, value) => {
  const message = refusal({ ...LIVE, ...CHANNEL, [name]: value });
  expect(namedIn(message)).toEqual([name]);
  expect(message).not.toContain(value);
});

it("a channel's URL needs its secrets, and live mode unless it is on loopback", () => {
  expect(namedIn(refusal({ SOCIAL_DM_API_URL: 'http://localhost:9' }))).toEqual([
    'SOCIAL_DM_APP_SECRET',
    'WEBHOOK_VERIFY_TOKEN',
  ]);
  expect(refusal({ ...CHANNEL, MESSENGER_API_URL: 'https://api.example.com' })).toContain('needs live mode');
  expect(
    readSettings({ ...CHANNEL, MESSENGER_API_URL: 'http://[::1]:9' }).channels.messenger.apiUrl,
  ).not.toBeNull();
});

describe("a client's address in live mode", () => {
  it.each([
    ['comes from a proxy on loopback', {}, '127.0.0.1', '203.0.113.7', '203.0.113.7'],
    ['is not taken from the private network', {}, '172.18.0.2', '203.0.113.7', '172.18.0.2'],
    [
      'comes from a listed proxy',
      { TRUST_PROXY: '172.18.0.0/16' },
      '::ffff:172.18.0.2',
      '203.0.113.7',
      '203.0.113.7',
    ],
    ['ignores what the client wrote', {}, '127.0.0.1', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
    [
      'ignores what a client on the private network wrote',
      {},
      '127.0.0.1',
      '198.51.100.1, 10.0.0.9',
      '10.0.0.9',
    ],
    ['is its own when it comes directly', {}, '203.0.113.7', '198.51.100.1', '203.0.113.7'],
    [
      'passes each listed proxy',
      { TRUST_PROXY: '127.0.0.1, 192.0.2.0/24' },
      '127.0.0.1',
      '203.0.113.7, 192.0.2.4',
      '203.0.113.7',
    ],
    ['is the peer with no proxy trusted', { TRUST_PROXY: 'none' }, '127.0.0.1', '203.0.113.7', '127.0.0.1'],
  ])('%s', async (_title, env, remoteAddress, forwardedFor, expected) => {
    const app = Fastify({ trustProxy: readSettings({ ...LIVE, ...env }).trustProxy }).get(
      '/',
      async ({ ip }) => ip,
    );
    const response = await app.inject({
      url: '/',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
    });
    expect(response.body).toBe(expected);
  });
});
