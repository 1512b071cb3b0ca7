import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { ChannelType } from '@sales-chat/core';
import { standIn } from '@sales-chat/stand-in';
import { Simulation, type StandInOptions } from '@sales-chat/stand-in/simulation';
import Fastify from 'fastify';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { OutgoingCall } from '../../src/adapters/shared/adapter.ts';
import type { ChannelEvent } from '../../src/adapters/shared/events.ts';
import { ChannelRegistry, createAdapter } from '../../src/adapters/registry.ts';
import { hasValidSignature } from '../../src/adapters/shared/api.ts';
import { readSettings } from '../../src/settings/settings.ts';
import { fakeApi } from '../support/fake-api.ts';
import { standInClient, webhooksFrom } from '../support/stand-in.ts';
import { tempDir } from '../support/temp-dir.ts';

const { signal } = new AbortController();
const png = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

/** The stand-in and a real adapter, with a server that only collects what the adapter reads. */
async function start(type: ChannelType) {
  const events: ChannelEvent[] = [];
  const app = Fastify({ forceCloseConnections: true });
  await app.register(standIn, {
    prefix: '/stand-in',
    appSecret: (signed) => `${signed} secret`,
    now: () => new Date(1799053260000),
    serverUrl: () => url,
    listAccounts: async () => [],
  });
  await app.register(async (scope) => {
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_, body, done) =>
      done(null, body),
    );
    scope.get('/photo', () => png);
    scope.post<{ Body: Buffer }>(`/webhooks/${type}`, ({ body, headers }, reply) => {
      if (!hasValidSignature(body, `${headers['x-hub-signature-256']}`, `${type} secret`))
        return reply.code(401).send();
      events.push(...adapter.parseWebhook(JSON.parse(body.toString())).events);
      return reply.send();
    });
  });
  const url: string = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const adapter = createAdapter(type, `${url}/stand-in/${type}/v25.0`);
  const account = { type, accountRef: 'shop', credential: 'shop:any-credential' };
  const recipient = webhooksFrom(account, 'Zoë').client;
  const send = (call: Partial<OutgoingCall> = {}) =>
    adapter.send(account, { callId: 'call-1', recipient, text: 'Yes', ...call }, signal);
  return { app, url, adapter, account, recipient, events, send, control: standInClient(url) };
}

describe.each(['messenger', 'social_dm'] as const)('%s', (type) => {
  test('any account connects, a client writes, and the reply reaches that client', async () => {
    const { adapter, account, recipient, events, send, control } = await start(type);
    await adapter.connect(account, signal);
    await control.write(account, ' zoë ', 'In stock? 🙂', { at: 1799053200000 });
    expect(events).toMatchObject([
      { at: 1799053200000, client: { userId: recipient.userId }, content: { text: 'In stock? 🙂' } },
    ]);

    expect(await send()).toMatchObject({ accepted: true });
    expect(await control.received(account, 'Zoë')).toMatchObject([{ text: 'Yes' }]);
    expect(await control.received(account, 'Ben')).toEqual([]);
    const news = type === 'messenger' ? { status: 'delivered', callId: 'call-1' } : { type: 'echo' };
    await expect.poll(() => events.at(-1)).toMatchObject(news);
  });

  test('scripted outcomes come in order, as the adapter’s error classes', async () => {
    const { account, send, control } = await start(type);
    const classes = {
      window_closed: 'window_closed',
      dead_credential: 'access_lost',
      retry_later: 'channel_busy',
      permanent: 'refused',
      unknown_error: 'unconfirmed',
      drop: 'unconfirmed',
      deliver_and_drop: 'unconfirmed',
    } as const;
    await control.script(account, Object.keys(classes) as (keyof typeof classes)[]);
    for (const [text, code] of Object.entries(classes)) expect(await send({ text })).toMatchObject({ code });
    expect(await control.received(account)).toMatchObject([{ text: 'deliver_and_drop' }]);
  });

  test('a held send ends when it is released, or when the server stops', async () => {
    const { app, account, send, control } = await start(type);
    await control.script(account, ['hold', 'hold']);
    const [first] = await Promise.all([send(), control.release(account, 'permanent')]);
    expect(first).toMatchObject({ code: 'refused' });
    const [second] = await Promise.all([send(), control.untilHeld(account).then(() => app.close())]);
    expect(second).toMatchObject({ code: 'unconfirmed' });
  });

  test('it keeps the channel’s text limit, and takes a photo', async () => {
    const { url, account, send, control } = await start(type);
    expect(await send({ text: 'я'.repeat(type === 'messenger' ? 4097 : 501) })).toMatchObject({
      code: 'refused',
    });
    const photo = { path: path.join(tempDir(), 'photo'), mime: 'image/png', url: `${url}/photo` };
    fs.writeFileSync(photo.path, png);
    await send({ text: '', file: photo });
    expect(await control.file((await control.received(account))[0]!.photoId!)).toEqual(png);
  });

  test('the test builders write what the adapter reads', () => {
    const from = webhooksFrom({ type, accountRef: 'shop' }, 'Zoë');
    const bodies = [
      from.echo('Hi'),
      from.status('a', 'read'),
      from.reaction('a', '👍'),
      from.edit('a', 'Ho'),
    ];
    const events = [...bodies, from.deletion('a')].flatMap(
      (body) => createAdapter(type, '').parseWebhook(body).events,
    );
    expect(events).toMatchObject([
      { type: 'echo', client: { userId: from.client.userId } },
      { status: 'delivered' },
      { emoji: '👍' },
      { corrects: 'a' },
      { type: 'deletion' },
    ]);
  });
});

test('a messenger client’s photo can be downloaded, and a reply can fail later', async () => {
  const { adapter, account, events, send, control } = await start('messenger');
  await control.autoEvents(account, false);
  const { photoId } = await control.write(account, 'Zoë', '', { photo: { mime: 'image/png', bytes: png } });
  expect(await buffer((await adapter.openMedia!(account, photoId!, signal)).body)).toEqual(png);

  await send();
  await control.failLater((await control.received(account))[0]!.id, 'window_closed');
  expect(events).toMatchObject([{ content: { kind: 'photo' } }, { failure: { code: 'window_closed' } }]);
});

test('social_dm gives names and new credentials, and fetches photos from its own server only', async () => {
  const { adapter, account, recipient, send, control } = await start('social_dm');
  await control.write(account, 'Zoë', 'Hi');
  expect(await adapter.lookUpProfile!(account, recipient.userId, signal)).toMatchObject({ name: 'Zoë' });
  expect(await adapter.renewCredential!(account, signal)).toMatchObject({
    credential: expect.stringMatching(/^shop:renewed-/),
  });

  const other = await fakeApi((response) => response.end(png));
  expect(await send({ file: { path: '', mime: 'image/png', url: other.origin } })).toMatchObject({
    code: 'refused',
  });
  expect(other.requests).toEqual([]);
});

test('its memory is bounded: the oldest files go first', () => {
  const simulation = new Simulation({ serverUrl: () => '' } as StandInOptions);
  const file = { mime: 'video/mp4', bytes: Buffer.alloc(50_000_000) };
  const ids = [file, file, file].map((each) => simulation.keepFile(each).id);
  expect(ids.map((id) => simulation.files.has(id))).toEqual([false, true, true]);
});

test('social_dm knows the account of each token, so one token can connect two accounts', async () => {
  const { adapter } = await start('social_dm');
  const settings = readSettings({});
  for (const accountRef of ['oak', 'ash: ñ/1']) {
    const account = new ChannelRegistry(settings, () => '').account('social_dm', accountRef, 'x');
    expect(await adapter.connect(account, signal)).toMatchObject({ displayName: `@stand_in_${accountRef}` });
  }
});

test('its page is served with its files, also from the address with no slash', async () => {
  const { url } = await start('messenger');
  const page = await fetch(`${url}/stand-in`);
  const files = Array.from((await page.text()).matchAll(/"(page\.\w+)"/g), ([, name]) => name!);
  expect(files).toEqual(['page.css', 'page.js']);
  for (const name of files) expect((await fetch(new URL(name, page.url))).status).toBe(200);
});
