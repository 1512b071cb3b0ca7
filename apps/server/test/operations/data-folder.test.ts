import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, it } from 'vitest';
import { apiClient, signIn } from '../support/client.ts';
import { queryOnce } from '../support/postgres-cluster.ts';
import { hasPostgres } from '../support/postgres.ts';
import { fillShop } from './support/sample-shop.ts';
import { clientWrites, openShop } from './support/shop.ts';
import { newSite } from './support/site.ts';

const EMBEDDED = { DATABASE_URL: '' };

describe.concurrent.runIf(hasPostgres)('the data folder', () => {
  it('refuses the database that it is not served from, until a restore moves it', async (test) => {
    const { expect } = test;
    const site = await newSite(test, 'postgres');
    const refusal = (served) => ({
      code: 1,
      output: expect.stringMatching(`served from ${served}.*restore`),
    });
    let server = await site.start(EMBEDDED);
    expect(server.output).toMatch(/Database: +embedded/);
    const { token } = await openShop(site);
    await site.run(['backup', 'there.tar.gz'], EMBEDDED);
    expect(await site.run(['restore', 'there.tar.gz'])).toEqual({
      code: 1,
      output: expect.stringContaining('Stop'),
    });
    await server.signal('SIGTERM');
    expect(await site.run([])).toEqual(refusal('the embedded database'));

    expect(await site.run(['restore', 'there.tar.gz'])).toMatchObject({ code: 0 });
    expect(await site.run(['backup'], EMBEDDED)).toEqual(refusal('PostgreSQL'));
    expect(await site.run([], EMBEDDED)).toEqual(refusal('PostgreSQL'));

    // As release 0.1 left a folder after that move.
    fs.rmSync(path.join(site.env.DATA_DIR, 'database-kind'));
    server = await site.start();
    const { host, pathname, password } = new URL(site.env.DATABASE_URL);
    expect(server.output).toContain(`PostgreSQL, ${host}${pathname}`);
    expect(server.output).not.toContain(password);
    await clientWrites(site, 'Ana', 'After the move');
    await site.run(['backup', 'back.tar.gz']);
    await server.signal('SIGTERM');

    expect(await site.run(['restore', 'back.tar.gz'], EMBEDDED)).toMatchObject({ code: 0 });
    await site.start(EMBEDDED);
    expect(await apiClient(site, token).rowOf('Ana')).toMatchObject({ lastPreview: 'After the move' });
  });

  it('must hold the photos for a backup to succeed', async (test) => {
    const { expect } = test;
    const site = await newSite(test, 'postgres');
    await site.start();
    await fillShop(site);
    const elsewhere = { DATA_DIR: path.join(site.dir, 'wrong') };

    expect(await site.run(['backup', 'b.tar.gz'], elsewhere)).toEqual({
      code: 1,
      output: expect.stringMatching(/files are missing.*DATA_DIR/),
    });
    expect(fs.readdirSync(site.dir)).toEqual(['data']);
    expect(await site.run(['backup', 'b.tar.gz', '--skip-missing'], elsewhere)).toEqual({
      code: 0,
      output: expect.stringContaining('0 files'),
    });
  });
});

it('a backup beside the embedded server does not take an erased client’s photo for a lost one', async (test) => {
  const { expect } = test;
  const site = await newSite(test, 'embedded');
  await site.start();
  const head = await fillShop(site);
  const ana = await head.rowOf('Ana');

  const backup = site.spawn(['backup']);
  for await (const { filename } of fs.promises.watch(site.env.DATA_DIR)) if (filename === 'snapshot') break;
  await head.delete(`/conversations/${ana.id}`);

  expect(await backup.ended).toEqual({ code: 0, output: expect.stringContaining('Saved') });
});

it.runIf(hasPostgres)('restore --replace keeps later sign-outs, deactivations and erasures', async (test) => {
  const { expect } = test;
  const site = await newSite(test, 'postgres');
  const server = await site.start();
  const founder = await fillShop(site);
  const [mia, lostPhone] = [await signIn(site, 'mia@example.com'), await signIn(site, 'head@example.com')];
  const ana = await founder.rowOf('Ana');
  const png = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'blue' } })
    .png()
    .toBuffer();
  await founder.reply(ana.id, 'One more', { attachments: [(await founder.upload(png)).body] });
  await clientWrites(site, 'Ana', 'Forget me');
  await site.run(['backup', 'before.tar.gz']);

  const invited = (await founder.get('/team')).items.find(({ status }) => status === 'invited');
  await founder.patch(`/team/${invited.userId}`, { status: 'deactivated' });
  await founder.reply((await founder.rowOf('Ben')).id, 'Newer', {
    attachments: [(await founder.upload(png)).body],
  });
  await lostPhone.post('/auth/sign-out');
  await founder.patch(`/team/${mia.userId}`, { status: 'deactivated' });
  await founder.dismiss(ana.id);
  await founder.delete(`/conversations/${ana.id}`);
  await founder.post('/team/invite', { email: 'next@example.com', role: 'head' });
  await (await signIn(site, 'next@example.com')).patch(`/team/${founder.userId}`, { role: 'manager' });
  await server.signal('SIGTERM');
  expect(await site.run(['restore', 'before.tar.gz', '--replace'])).toMatchObject({ code: 0 });
  await site.start();

  for (const ended of [lostPhone, mia]) expect((await ended.call('GET', '/me')).status).toBe(401);
  expect((await signIn(site, 'mia@example.com').then((again) => again.get('/me'))).company).toBeNull();
  expect((await founder.get('/me')).user.role).toBe('manager');
  const head = await signIn(site, 'next@example.com');
  expect((await head.patch(`/team/${invited.userId}`, { status: 'active' })).status).toBe('invited');
  await clientWrites(site, 'Ana', 'Forget me');
  const { items, unansweredCount } = await head.inbox();
  expect(items.map(({ contact, assignedTo }) => [contact.name, assignedTo]).sort()).toEqual([
    ['Ben', null],
    ['Cem', null],
    ['سارة', null],
  ]);
  expect(unansweredCount).toBe(2);
  expect(fs.readdirSync(path.join(site.env.DATA_DIR, 'media'))).toEqual([]);
  expect(await queryOnce(site.env.DATABASE_URL, `select from messages where text = 'Forget me'`)).toEqual([]);
});
