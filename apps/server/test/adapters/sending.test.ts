import fs from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import type { ChannelType, FailureCause, FailureCode } from '@sales-chat/core';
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
  const whole = { callId: 'call-1', recipient, text: 'Hi', ...call };
  return createAdapter(type, baseUrl).send(account, whole, stop.signal);
}

function photo() {
  const file = path.join(tempDir(), 'photo');
  fs.writeFileSync(file, 'the pixels');
  return { path: file, mime: 'image/jpeg', url: 'https://chat.example.invalid/photo' };
}

async function callsFor(type: ChannelType, call: Partial<OutgoingCall>) {
  const api = await fakeApi((response) => json(response, 200, ACCEPTED));
  expect(await send(type, api.baseUrl, call)).toEqual({ accepted: true, externalId: 'sent-1' });
  const last = api.requests.at(-1)!;
  expect(last).toMatchObject({
    method: 'POST',
    url: '/v25.0/1001/messages',
    headers: { authorization: 'Bearer secret/credential', 'content-type': 'application/json' },
  });
  return { requests: api.requests, body: JSON.parse(last.body.toString()) };
}

describe('the wire format', () => {
  const common = {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    biz_opaque_callback_data: 'call-1',
  };

  test('messenger writes to the number, or to the user id of a client who has none', async () => {
    const text = { ...common, type: 'text', text: { body: 'Hi' } };
    expect((await callsFor('messenger', {})).body).toEqual({ ...text, to: '+15550001' });
    const { body } = await callsFor('messenger', { recipient: { userId: 'US.1', phone: null } });
    expect(body).toEqual({ ...text, recipient: 'US.1' });
  });

  test('messenger uploads a photo, then sends it with its caption', async () => {
    const { requests, body } = await callsFor('messenger', { file: photo() });
    expect(requests[0]?.url).toBe('/v25.0/1001/media');
    expect(requests[0]?.body.toString()).toMatch(/whatsapp[^]*name="file"[^]*image\/jpeg\s+the pixels/);
    expect(body).toEqual({
      ...common,
      to: '+15550001',
      type: 'image',
      image: { id: 'media-1', caption: 'Hi' },
    });
  });

  test('a PDF goes as a document, on messenger under its own name', async () => {
    const file = { ...photo(), mime: 'application/pdf', name: 'Oferta nº 7.pdf' };
    const { requests, body } = await callsFor('messenger', { file });
    expect(requests[0]?.body.toString()).toMatch(/filename="Oferta nº 7.pdf"[^]*application\/pdf/);
    expect(body).toMatchObject({
      type: 'document',
      document: { id: 'media-1', filename: file.name, caption: 'Hi' },
    });
    expect((await callsFor('social_dm', { text: '', file })).body.message).toEqual({
      attachment: { type: 'file', payload: { url: file.url } },
    });
  });

  test('a template names its parameters only if they have names', async () => {
    const sent = async (name: string) => {
      const template = {
        name: 't',
        language: 'es',
        sections: [{ type: 'body' as const, values: [{ name, text: 'Ana' }] }],
      };
      return (await callsFor('messenger', { template })).body.template;
    };
    const expected = (parameter: object) => ({
      name: 't',
      language: { policy: 'deterministic', code: 'es' },
      components: [{ type: 'body', parameters: [{ type: 'text', text: 'Ana', ...parameter }] }],
    });
    expect(await sent('1')).toEqual(expected({}));
    expect(await sent('first_name')).toEqual(expected({ parameter_name: 'first_name' }));
  });

  test('social_dm sends text, and a photo by its link', async () => {
    expect((await callsFor('social_dm', {})).body).toEqual({
      recipient: { id: 'US.1' },
      message: { text: 'Hi' },
    });
    expect((await callsFor('social_dm', { text: '', file: photo() })).body.message).toEqual({
      attachment: { type: 'image', payload: { url: 'https://chat.example.invalid/photo' } },
    });
  });
});

const ERRORS: [ChannelType, FailureCode, string, FailureCause?][] = [
  ['messenger', 'window_closed', '131047'],
  ['messenger', 'access_lost', '190 190/463 0'],
  ['messenger', 'access_lost', '3 10 200 299 131005', 'no_permission'],
  ['messenger', 'account_blocked', '131042', 'billing'],
  ['messenger', 'account_blocked', '33 131037 131045 133010', 'number_unusable'],
  ['messenger', 'account_blocked', '368 131031', 'account_restricted'],
  ['messenger', 'channel_busy', '4 80007 130429 2 131016 131057 133004'],
  ['messenger', 'channel_busy', '131056', 'too_fast_for_client'],
  ['messenger', 'unconfirmed', '1 131000'],
  ['messenger', 'refused', '100 131008 131009 131021 131051 131052 131053 131062 130497'],
  ['messenger', 'refused', '131026', 'client_unreachable'],
  ['messenger', 'refused', '131030', 'not_a_test_recipient'],
  ['messenger', 'refused', '131048 131063 131064', 'sending_limited'],
  ['messenger', 'refused', '131049 130472', 'marketing_withheld'],
  ['messenger', 'refused', '131050', 'marketing_stopped'],
  ['messenger', 'refused', '132001 132007 132015 132016', 'template_unusable'],
  ['messenger', 'refused', '132000 132005 132012 132018', 'template_mismatch'],
  ['social_dm', 'window_closed', '10/2534022 10/2018278 10/2018065'],
  ['social_dm', 'access_lost', '190'],
  ['social_dm', 'access_lost', '10 200 200/2534041', 'no_permission'],
  ['social_dm', 'account_blocked', '100/2534029', 'account_restricted'],
  ['social_dm', 'channel_busy', '4 17 613/2534040 2'],
  ['social_dm', 'unconfirmed', '1 1/1357046'],
  ['social_dm', 'refused', '100 100/2534014'],
  ['social_dm', 'refused', '551 10/2018108 200/1545041', 'client_unreachable'],
  ['social_dm', 'refused', '10/1893063 613/2018338', 'sending_limited'],
];

test.each(ERRORS)(
  '%s: %s is the class of %s, whatever the HTTP status',
  async (type, expected, entries, cause) => {
    let answer = { status: 0, error: {} };
    const api = await fakeApi((response) => json(response, answer.status, { error: answer.error }));
    for (const entry of entries.split(' ')) {
      const [code, error_subcode] = entry.split('/').map(Number);
      for (const status of [200, 400, 500]) {
        answer = { status, error: { code, error_subcode, message: entry } };
        expect(await send(type, api.baseUrl)).toEqual({
          accepted: false,
          code: expected,
          cause,
          reason: entry,
        });
      }
    }
  },
);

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
  expect(await send('messenger', api.baseUrl, { file: photo() })).toMatchObject({ code: 'channel_busy' });
  expect(api.requests.map(({ url }) => url)).toEqual(['/v25.0/1001/media']);
});

test('a photo whose file is gone is refused with no call', async () => {
  const api = await fakeApi((response) => json(response, 200, ACCEPTED));
  const gone = { ...photo(), path: path.join(tempDir(), 'gone') };
  expect(await send('messenger', api.baseUrl, { file: gone })).toMatchObject({ code: 'refused' });
  expect(api.requests).toEqual([]);
});

test.each([
  ['5491155550104', '541155550104'],
  ['541155550104', '5491155550104'],
  ['5215555550104', '525555550104'],
  ['525555550104', '5215555550104'],
  ['551187650104', '5511987650104'],
  // A Brazilian landline, and a country with one spelling.
  ['551137650104', null],
  ['15550001', null],
])('%s, refused as no test recipient, is tried once as %s', async (phone, other) => {
  let accepts = true;
  const api = await fakeApi((response, { body }) =>
    accepts && JSON.parse(body.toString()).to === `+${other}`
      ? json(response, 200, ACCEPTED)
      : json(response, 400, { error: { code: 131030, message: 'This number is not on the test list' } }),
  );
  const call = { recipient: { userId: null, phone } };
  expect((await send('messenger', api.baseUrl, call)).accepted).toBe(other !== null);
  accepts = false;
  expect(await send('messenger', api.baseUrl, call)).toMatchObject({ cause: 'not_a_test_recipient' });
  expect(api.requests).toHaveLength(other ? 4 : 2);
});

test('Retry-After is read as seconds or as a date', async () => {
  const waitFor = async (header: string) => {
    const api = await fakeApi((response) => response.writeHead(429, { 'retry-after': header }).end());
    return ((await send('social_dm', api.baseUrl)) as { retryAfterMs?: number }).retryAfterMs;
  };
  expect(await waitFor('30')).toBe(30_000);
  expect(await waitFor(new Date(Date.now() + 3_600_000).toUTCString())).toBeGreaterThan(3_000_000);
  expect(await waitFor('soon')).toBeUndefined();
});
