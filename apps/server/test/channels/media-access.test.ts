import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { MINUTE } from '@sales-chat/core';
import { clientNamed, messengerMessage } from '@sales-chat/stand-in/webhooks';
import { expect, test } from 'vitest';
import type { Person } from '../support/client.ts';
import { useWorld } from '../support/suite.ts';
import { lastMessage, picture, rowsOf } from './helpers.ts';

const world = useWorld();
const png = await picture().png().toBuffer();
const statusFor = async (who: Pick<Person, 'call'>, url: string) => (await who.call('GET', url)).status;

async function fileFromClient(mime: string, bytes: Buffer) {
  const { company } = world;
  await company.standIn.write(company.messenger, 'Ana', '', { photo: { mime, bytes } });
  const { id } = (await rowsOf(company))[0]!;
  const attachment = async () => (await lastMessage(company, id)).attachments[0]!;
  await expect.poll(async () => (await attachment()).size).toBe(bytes.length);
  const { url } = await attachment();
  return { id, url, link: (await company.head.get(`${url}/link`)).url as string };
}

test('a client’s photo is served only to those who may see its conversation now', async () => {
  const { company, server } = world;
  const [mia, max] = [await company.hire('Mia'), await company.hire('Max')];
  const stranger = (await server.newCompany()).head;
  const { id, url } = await fileFromClient('image/png', png);
  const statuses = (path: string) =>
    Promise.all([company.head, mia, max, stranger, server.anonymous].map((who) => statusFor(who, path)));

  await company.head.assign(id, mia);
  expect(await mia.get(url)).toEqual(png);
  expect(await statuses(url)).toEqual([200, 200, 403, 403, 401]);
  await company.head.assign(id, max);
  expect(await statuses(url)).toEqual([200, 403, 200, 403, 401]);
  expect(await statuses(`${url}/link`)).toEqual([200, 403, 200, 403, 401]);
  expect(await statuses(`/media/${randomUUID()}`)).toEqual([403, 403, 403, 403, 401]);
});

test('a signed link needs no token, opens only its own file, and dies after 10 minutes', async () => {
  const { anonymous, clock } = world.server;
  const { url, link } = await fileFromClient('image/png', png);
  const other = (await world.company.head.upload(png)).body.url;
  expect(await anonymous.get(link)).toEqual(png);
  for (const forged of [
    link.replace(url, other),
    link.replace('expires=', 'expires=9'),
    `${url}?signature=`,
  ]) {
    expect(await statusFor(anonymous, forged)).toBe(403);
  }
  clock.advance(10 * MINUTE + 1);
  expect(await statusFor(anonymous, link)).toBe(403);
});

test.each(['text/html', 'image/svg+xml', 'application/pdf'])(
  '%s is a download, never a page',
  async (mime) => {
    const { link } = await fileFromClient(mime, Buffer.from('<script>alert(1)</script>'));
    const { headers } = await fetch(world.server.url + link);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': expect.stringMatching(/default-src 'none'.*sandbox allow-same-origin$/),
      'x-content-type-options': 'nosniff',
    });
  },
);

test('a slash in a client’s file name cuts nothing off', async () => {
  const { company, server } = world;
  const { id } = await company.standIn.addFile({ mime: 'text/plain', bytes: Buffer.from('text') });
  const envelope = {
    ...company.messenger,
    client: clientNamed('messenger', 'Ana'),
    id: 'm1',
    at: Date.now(),
  };
  const document = { id, filename: 'Invoice 1/2.txt' };
  await company.deliver(company.messenger, messengerMessage(envelope, 'document', document));
  const { url } = (await lastMessage(company, (await rowsOf(company))[0]!.id)).attachments[0]!;
  await expect.poll(() => statusFor(company.head, url)).toBe(200);
  const { headers } = await fetch(server.url + (await company.head.get(`${url}/link`)).url);
  expect(headers.get('content-disposition')).toBe('attachment; filename="Invoice 1_2.txt"');
});

test('a player can ask for part of a video', async () => {
  const { link } = await fileFromClient('video/mp4', Buffer.from('0123456789'));
  const response = await fetch(world.server.url + link, { headers: { range: 'bytes=2-4' } });
  expect([response.status, await response.text()]).toEqual([206, '234']);
  expect(response.headers.get('content-type')).toBe('video/mp4');
  expect(response.headers.get('cache-control')).toBe('private, no-cache');
});

test('a reply carries only this company’s uploads', async () => {
  const { company, server } = world;
  const { id, url: clientsFile } = await fileFromClient('image/png', png);
  const foreign = (await (await server.newCompany()).head.upload(png)).body.url;
  for (const url of [foreign, clientsFile, '/media/../secret-key', 'https://example.invalid/a.png']) {
    await expect(company.head.reply(id, '', { attachments: [{ url }] })).rejects.toThrow(
      /400.*unknown_attachment/,
    );
  }
  expect(await company.standIn.received(company.messenger)).toEqual([]);
});

test('an upload is hidden from other managers until it is sent in their conversation', async () => {
  const { head, hire, client } = world.company;
  const mia = await hire('Mia');
  const ana = await client('Ana', { assignee: mia });
  const upload = (await head.upload(png)).body;
  expect(await statusFor(mia, upload.url)).toBe(403);
  await head.reply(ana.id, '', { attachments: [upload] });
  expect(await statusFor(mia, upload.url)).toBe(200);
});

test('a manager who lost a client cannot get its staff photo back by attaching it elsewhere', async () => {
  const { head, hire, client } = world.company;
  const mia = await hire('Mia');
  const [ana, ben] = [await client('Ana', { assignee: mia }), await client('Ben', { assignee: mia })];
  const [sent, unsent] = [(await mia.upload(png)).body, (await head.upload(png)).body];
  await mia.reply(ana.id, '', { attachments: [sent] });
  await head.assign(ana.id, head);
  for (const upload of [sent, unsent]) {
    await expect(mia.reply(ben.id, '', { attachments: [upload] })).rejects.toThrow(/400.*unknown_attachment/);
    expect(await statusFor(mia, upload.url)).toBe(403);
  }
});

test.each([
  ['voice.ogg', 'audio/ogg', 'audio/ogg'],
  ['voice.m4a', 'audio/ogg', 'audio/mp4'],
])('%s, said to be %s, is served as %s, with its length, and in parts', async (name, claimed, mime) => {
  const bytes = fs.readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
  const { id, link } = await fileFromClient(claimed, bytes);
  expect((await lastMessage(world.company, id)).attachments).toMatchObject([
    { mime, seconds: expect.closeTo(3, 0) },
  ]);
  const response = await fetch(world.server.url + link, { headers: { range: 'bytes=-100' } });
  expect([response.status, response.headers.get('content-type')]).toEqual([206, mime]);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes.subarray(-100));
});
