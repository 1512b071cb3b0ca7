import fs from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import type { ChannelType, FailureCode } from '@sales-chat/core';
import { describe, expect, test } from 'vitest';
import type { OutgoingCall } from '../../src/adapters/shared/adapter.ts';
import { createAdapter } from '../../src/adapters/registry.ts';
import { fakeApi, json } from '../support/fake-api.ts';
import { freePort } from '../support/ports.ts';
import { tempDir } from '../support/temp-dir.ts';

const account = { accountRef: '1001', credential: 'secret/credential' };
const recipient = { userId: 'US.1', phone: '15550001' };
const ACCEPTED = { id: 'media-1', messages: [{ id: 'sent-1' }], message_id: 'sent-1' };

function send(
  type: ChannelType,
  baseUrl: string,
  call: Partial<OutgoingCall> = {},
  stop = new AbortController(),
) {
  const whole = { callId: 'call-1', recipient, text: 'Hi', photo: null, ...call };
  return createAdapter(type, baseUrl).send(account, whole, stop.signal);
}

function photo() {
  const file = path.join(tempDir(), 'photo');
  fs.writeFileSync(file, 'the pixels');
  return { path: file, mime: 'image/jpeg', url: 'https://chat.example.invalid/photo' };
}

async function callsFor(type: ChannelType, call: Partial<OutgoingCall>) {
  const api = await fakeApi((response) => json(response, 200, ACCEPTED));
  expect(await send(type, `${api.baseUrl}/`, call)).toEqual({ accepted: true, externalId: 'sent-1' });
  const last = api.requests.at(-1)!;
  expect(last).toMatchObject({
    method: 'POST',
    url: '/v25.0/1001/messages',
    headers: { authorization: 'Bearer secret/credential', 'content-type': 'application/json' },
  });
  return { requests: api.requests, body: JSON.parse(last.body.toString()) };
}

describe('the wire format', () => {
  const common = { messaging_product: 'whatsapp', biz_opaque_callback_data: 'call-1' };

  test('messenger writes to the number, or to the user id of a client who has none', async () => {
    const text = { ...common, type: 'text', text: { body: 'Hi' } };
    expect((await callsFor('messenger', {})).body).toEqual({ ...text, to: '15550001' });
    const { body } = await callsFor('messenger', { recipient: { userId: 'US.1', phone: null } });
    expect(body).toEqual({ ...text, recipient: 'US.1' });
  });

  test('messenger uploads a photo, then sends it with its caption', async () => {
    const { requests, body } = await callsFor('messenger', { photo: photo() });
    expect(requests[0]?.url).toBe('/v25.0/1001/media');
    expect(requests[0]?.body.toString()).toMatch(/whatsapp[^]*name="file"[^]*image\/jpeg\s+the pixels/);
    expect(body).toEqual({
      ...common,
      to: '15550001',
      type: 'image',
      image: { id: 'media-1', caption: 'Hi' },
    });
  });

  test('social_dm sends text, and a photo by its link', async () => {
    expect((await callsFor('social_dm', {})).body).toEqual({
      recipient: { id: 'US.1' },
      message: { text: 'Hi' },
    });
    expect((await callsFor('social_dm', { text: '', photo: photo() })).body.message).toEqual({
      attachment: { type: 'image', payload: { url: 'https://chat.example.invalid/photo' } },
    });
  });
});

const ERRORS: [ChannelType, FailureCode, string][] = [
  ['messenger', 'window_closed', '131047'],
  ['messenger', 'access_lost', '190 190/463 0 3 10 200 299 131005 368 131031 131042 131045'],
  ['messenger', 'channel_busy', '4 80007 130429 131048 131056 2 131016 131057 133004'],
  ['messenger', 'unconfirmed', '1 131000'],
  [
    'messenger',
    'refused',
    '100 131008 131009 131026 131021 131030 131051 131052 131053 131062 130472 130497',
  ],
  ['social_dm', 'window_closed', '10/2534022 10/2018278'],
  ['social_dm', 'access_lost', '190 10 200 200/2534041 100/2534029'],
  ['social_dm', 'channel_busy', '4 17 613/2534040 2 10/1893063'],
  ['social_dm', 'unconfirmed', '1 1/1357046'],
  ['social_dm', 'refused', '100 100/2534014 551'],
];

test.each(ERRORS)('%s: %s is the class of %s, whatever the HTTP status', async (type, expected, entries) => {
  let answer = { status: 0, error: {} };
  const api = await fakeApi((response) => json(response, answer.status, { error: answer.error }));
  for (const entry of entries.split(' ')) {
    const [code, error_subcode] = entry.split('/').map(Number);
    for (const status of [200, 400, 500]) {
      answer = { status, error: { code, error_subcode, message: entry } };
      expect(await send(type, api.baseUrl)).toEqual({ accepted: false, code: expected, reason: entry });
    }
  }
});

describe.each(['messenger', 'social_dm'] as const)('%s', (type) => {
  const error = (status: number, fields: object) => (response: ServerResponse) =>
    json(response, status, { error: fields });

  test.each<[string, FailureCode, (response: ServerResponse) => unknown]>([
    ['a dropped connection', 'unconfirmed', (response) => response.destroy()],
    ['an answer cut short', 'unconfirmed', (response) => response.write('{', () => response.destroy())],
    ['an unreadable 502', 'unconfirmed', (response) => response.writeHead(502).end('<html>')],
    ['a 200 with no id', 'unconfirmed', (response) => json(response, 200, { messages: [] })],
    [
      'a huge answer',
      'unconfirmed',
      (response) => json(response, 200, { ...ACCEPTED, pad: 'x'.repeat(1e6) }),
    ],
    ['a new code with a 500', 'unconfirmed', error(500, { code: 999 })],
    ['a transient code 1', 'unconfirmed', error(500, { code: 1, is_transient: true })],
    ['another transient error', 'channel_busy', error(400, { code: 999, is_transient: true })],
    ['an unreadable 429', 'channel_busy', (response) => response.writeHead(429).end()],
    ['a new code with a 400', 'refused', error(400, { code: 999 })],
    ['a redirect', 'refused', (response) => response.writeHead(307, { location: '/elsewhere' }).end()],
  ])('%s is %s, after one request', async (_, code, answer) => {
    const api = await fakeApi(answer);
    expect(await send(type, api.baseUrl)).toMatchObject({ accepted: false, code });
    expect(api.requests).toHaveLength(1);
  });

  test('a timeout is unconfirmed', async () => {
    const stop = new AbortController();
    const api = await fakeApi(() => stop.abort());
    expect(await send(type, api.baseUrl, {}, stop)).toMatchObject({ code: 'unconfirmed' });
  });

  test('a connection that was never made is safe to try again', async () => {
    expect(await send(type, `http://127.0.0.1:${await freePort()}`)).toMatchObject({ code: 'channel_busy' });
  });

  test('the reason is the channel’s words, bounded, without the credential', async () => {
    const details = `secret%2Fcredential ${'long '.repeat(500)}`;
    const api = await fakeApi(
      error(400, { message: 'Bad token secret/credential.', error_data: { details } }),
    );
    const reason = expect.stringMatching(/^Bad token \[hidden]: \[hidden] long .{200,300}…$/);
    expect(await send(type, api.baseUrl)).toMatchObject({ reason });
  });
});

test('an upload that meets an outage is safe to try again, as nothing reached the client', async () => {
  const api = await fakeApi((response) => response.destroy());
  expect(await send('messenger', api.baseUrl, { photo: photo() })).toMatchObject({ code: 'channel_busy' });
  expect(api.requests.map(({ url }) => url)).toEqual(['/v25.0/1001/media']);
});

test('a photo whose file is gone is refused with no call', async () => {
  const api = await fakeApi((response) => json(response, 200, ACCEPTED));
  const gone = { ...photo(), path: path.join(tempDir(), 'gone') };
  expect(await send('messenger', api.baseUrl, { photo: gone })).toMatchObject({ code: 'refused' });
  expect(api.requests).toEqual([]);
});
