import { createHash } from 'node:crypto';
import fs from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { Readable } from 'node:stream';
import { DAY, MINUTE } from '@sales-chat/core';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { clientNamed, messengerMessage } from '@sales-chat/stand-in/webhooks';
import { fakeApi, json } from '../support/fake-api.ts';
import { freePort } from '../support/ports.ts';
import { sequence } from '../support/samples.ts';
import { webhooksFrom } from '../support/stand-in.ts';
import { useWorld } from '../support/suite.ts';
import { fetchJobs, hurried, lastMessage, picture, postSamples, rowsOf, statusOf } from './helpers.ts';

const MEBIBYTE = 1024 * 1024;
const port = await freePort();
let describeFile: (response: ServerResponse) => unknown;
let sendFile: (response: ServerResponse) => unknown;

const described = (fields: object) => (response: ServerResponse) =>
  json(response, 200, { url: `http://127.0.0.1:${port}/file`, mime_type: 'audio/ogg', ...fields });

beforeEach(async () => {
  describeFile = described({});
  sendFile = (response) => response.end('the sound');
  await fakeApi((response, { url }) => {
    response.setHeader('connection', 'close');
    if (url === '/v25.0/voice-1' || url === '/v25.0/page-first') return describeFile(response);
    return url === '/file' ? sendFile(response) : json(response, 200, { verified_name: 'Shop' });
  }, port);
});
const world = useWorld('any', { MESSENGER_API_URL: `http://127.0.0.1:${port}/v25.0` });

async function voiceMessage() {
  const { company, server } = world;
  const envelope = {
    ...company.messenger,
    client: clientNamed('messenger', 'Ana'),
    id: 'm1',
    at: Date.now(),
  };
  await company.deliver(
    company.messenger,
    messengerMessage(envelope, 'audio', { id: 'voice-1', voice: true }),
  );
  const row = (await rowsOf(company))[0]!;
  expect(row).toMatchObject({ state: 'unanswered', lastPreview: 'Voice message' });
  const attachment = async () => (await lastMessage(company, row.id)).attachments[0]!;
  const { url } = await attachment();

  return {
    url,
    attachment,
    isOnDisk: () => fs.existsSync(path.join(server.dataDir, url)),
    async arrives() {
      await expect.poll(hurried(server, attachment, 300)).toEqual({ url, mime: 'audio/ogg', size: 9 });
      expect(String(await company.head.get(url))).toBe('the sound');
    },
  };
}

test('the message waits while its file is on the way, and the bubble is updated live', async () => {
  const socket = await world.socketOf(world.company.head);
  const asked = new Promise<ServerResponse>((resolve) => (sendFile = resolve));
  const voice = await voiceMessage();
  expect(await voice.attachment()).toMatchObject({ download: 'pending' });
  expect((await world.company.head.call('GET', voice.url)).body.error.code).toBe('media_not_ready');

  (await asked).end('the sound');
  await voice.arrives();
  await expect.poll(() => socket.payloads('message:updated')).toMatchObject([{ attachments: [{ size: 9 }] }]);
});

test.each<[string, (response: ServerResponse) => unknown]>([
  ['an outage', (response) => response.writeHead(503).end()],
  ['a file cut short', (response) => response.write('the', () => response.destroy())],
])('after %s the download is tried again', async (_, fault) => {
  sendFile = (response) => {
    sendFile = (again) => again.end('the sound');
    response.setHeader('content-length', 9);
    fault(response);
  };
  await (await voiceMessage()).arrives();
});

const sha256 = (encoding: 'hex' | 'base64') => createHash('sha256').update('the sound').digest(encoding);

test.each([
  ['too short', { file_size: 9 }, 'the'],
  ['empty', {}, ''],
  ['not of its hash in hex', { sha256: sha256('hex') }, 'the noise'],
  ['not of its hash in base64', { sha256: sha256('base64') }, 'the noise'],
])('a file that ends cleanly but is %s is not kept, and is tried again', async (_, description, first) => {
  describeFile = described(description);
  sendFile = (response) => {
    sendFile = (again) => again.end('the sound');
    response.end(first);
  };
  await (await voiceMessage()).arrives();
});

test('an error page is never served as the photo, and the download names this program', async () => {
  const { company, server } = world;
  const { steps, firstDownload } = sequence('error-page-as-photo');
  const png = await picture().png().toBuffer();
  let agent: string | undefined;
  describeFile = described({ mime_type: 'image/png' });
  sendFile = (response) => {
    agent = response.req.headers['user-agent'];
    sendFile = (again) => again.end(png);
    response.writeHead(200, { 'content-type': firstDownload!.type }).end(firstDownload!.body);
  };
  await postSamples(server, company, steps);
  const photo = async () => (await lastMessage(company, (await rowsOf(company))[0]!.id)).attachments[0]!;
  await expect.poll(hurried(server, photo, 300)).toMatchObject({ size: png.length });
  expect(await company.head.get((await photo()).url)).toEqual(png);
  expect(agent).toMatch(/^SalesChat/);
});

test.each<[string, (response: ServerResponse) => unknown]>([
  [
    'fails for good',
    (response) => response.writeHead(200, { 'content-length': 9 }).write('the', () => response.destroy()),
  ],
  ['brings less', (response) => response.end('the')],
])('a second run of a download that %s takes nothing from the first', async (_, secondRun) => {
  const { company, server } = world;
  const asked = new Promise<ServerResponse>((resolve) => (sendFile = resolve));
  const voice = await voiceMessage();
  const [job] = await fetchJobs(server, company.messenger);
  (await asked).end('the sound');
  await voice.arrives();
  await expect.poll(() => fetchJobs(server, company.messenger)).toEqual([]);

  sendFile = secondRun;
  await server.db
    .insertInto('fetch_jobs')
    .values({ ...job!, tries: 8, due_at: new Date(0) })
    .execute();
  await expect.poll(() => fetchJobs(server, company.messenger)).toEqual([]);
  await voice.arrives();
});

test('a download that stalls is ended by its time limit, and tried again', async () => {
  const limit = new AbortController();
  const realTimeout = AbortSignal.timeout;
  const timeouts = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation((ms) =>
      ms === 2 * MINUTE && !limit.signal.aborted ? limit.signal : realTimeout(ms),
    );
  onTestFinished(() => timeouts.mockRestore());
  sendFile = (response) => {
    sendFile = (again) => again.end('the sound');
    response.write('the', () => limit.abort());
  };
  await (await voiceMessage()).arrives();
  expect(world.server.logs.join()).toContain('It took too long.');
});

function* endless() {
  for (const chunk = Buffer.alloc(MEBIBYTE); ;) yield chunk;
}

test.each([
  ['says that it is', () => (describeFile = described({ file_size: 101 * MEBIBYTE }))],
  ['proves to be', () => (sendFile = (response) => Readable.from(endless()).pipe(response))],
])('a file that %s over 100 MB is given up, and nothing of it is kept', async (_, arrange) => {
  arrange();
  const voice = await voiceMessage();
  await expect.poll(voice.attachment).toMatchObject({ download: 'failed' });
  expect(voice.isOnDisk()).toBe(false);
  await expect.poll(() => fetchJobs(world.server, world.company.messenger)).toEqual([]);
});

async function skipTries(tries: number) {
  const jobs = world.server.db.updateTable('fetch_jobs').where('channel_id', '=', world.company.messenger.id);
  await jobs.set({ tries, due_at: new Date(0) }).execute();
}

test('after its last try a download is marked as failed, and the client still waits', async () => {
  describeFile = (response) => json(response, 400, { error: { code: 100, message: 'No such media' } });
  const voice = await voiceMessage();
  await expect
    .poll(async () => (await skipTries(8), voice.attachment()))
    .toMatchObject({ download: 'failed' });
  expect(await rowsOf(world.company)).toMatchObject([{ state: 'unanswered' }]);
});

test('a dead credential found by a download is reported, and a new one fetches the file at once', async () => {
  const { company, server } = world;
  describeFile = (response) => json(response, 401, { error: { code: 190, message: 'Expired' } });
  const voice = await voiceMessage();
  await expect
    .poll(() => statusOf(company, company.messenger))
    .toMatchObject({ status: 'error', errorMessage: expect.stringContaining('Expired') });
  const nextTryIn = async () => +(await fetchJobs(server, company.messenger))[0]!.due_at - Date.now();
  await expect.poll(nextTryIn).toBeLessThan(MINUTE);
  await skipTries(7);
  await expect.poll(nextTryIn).toBeGreaterThan(DAY);

  describeFile = described({});
  await company.connect('messenger', company.messenger.accountRef);
  await voice.arrives();
});

test('a file is removed when the client deletes its message', async () => {
  const { company } = world;
  const voice = await voiceMessage();
  await voice.arrives();
  await company.deliver(company.messenger, webhooksFrom(company.messenger, 'Ana').deletion('m1'));
  expect((await company.head.call('GET', voice.url)).status).toBe(403);
  await expect.poll(voice.isOnDisk).toBe(false);
});
