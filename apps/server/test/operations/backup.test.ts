import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { describe, it } from 'vitest';
import { readArchive, writeArchive } from '../../src/backup/archive.ts';
import { queryOnce } from '../support/postgres-cluster.ts';
import { hasPostgres } from '../support/postgres.ts';
import { apiClient, signIn } from '../support/client.ts';
import { clientWrites, openShop, SECRET_KEY } from './support/shop.ts';
import { fillShop, readShop } from './support/sample-shop.ts';
import { DATABASES, newSite } from './support/site.ts';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');
const FIRST_BACKUP = path.join(FIXTURES, 'backup-0.1.0.tar.gz');
const releases = fs.readdirSync(FIXTURES).filter((name) => name.endsWith('.tar.gz'));
const contentOf = (backup) => JSON.parse(fs.readFileSync(backup.replace('.tar.gz', '.json'), 'utf8'));
const withKey = { SECRET_KEY };

/** A copy of the first release's backup, with `change` applied to each entry's name and text. */
async function altered(site, change) {
  const file = path.join(site.dir, 'altered.tar.gz');
  await writeArchive(file, async (archive) => {
    for await (const { name, content } of readArchive(FIRST_BACKUP)) {
      await archive.addText(...(change(name, `${await buffer(content)}`) as [string, string]));
    }
  });
  return file;
}

describe.concurrent.each(DATABASES)('on %s', (database) => {
  it.for(releases)('%s opens whole, and the server goes on from it', async (name, test) => {
    const { expect } = test;
    const site = await newSite(test, database);
    const backup = path.join(FIXTURES, name);
    expect(await site.run(['restore', backup], withKey)).toMatchObject({ code: 0 });
    await site.start(withKey);

    const head = await signIn(site, 'head@example.com');
    expect(await readShop(head)).toMatchObject(contentOf(backup));
    expect((await head.get('/me')).server.dataEpoch).toMatch(/^[\da-f-]{36}$/);
    const manager = await signIn(site, 'mia@example.com');
    expect((await manager.allRows()).map(({ contact }) => contact.name)).toEqual(['Cem', 'Ana']);
    expect(await manager.reply((await manager.rowOf('Cem')).id, 'Sorry for the wait')).toMatchObject({
      status: 'sent',
    });
    expect((await head.get('/conversations')).unansweredCount).toBe(1);
    expect(site.outside.sends).toEqual(['Sorry for the wait']);
  });

  it('a restore replaces data only when asked, and a damaged backup changes nothing', async (test) => {
    const { expect } = test;
    const site = await newSite(test, database);
    let server = await site.start();
    const head = await fillShop(site);
    const before = await readShop(head);
    expect(await site.run(['restore', FIRST_BACKUP, '--replace'])).toEqual({
      code: 1,
      output: expect.stringMatching(/running/),
    });
    await server.signal('SIGTERM');

    expect(await site.run(['restore', FIRST_BACKUP])).toEqual({
      code: 1,
      output: expect.stringContaining('--replace'),
    });
    const cut = path.join(site.dir, 'cut.tar.gz');
    fs.writeFileSync(cut, fs.readFileSync(FIRST_BACKUP).subarray(0, -200));
    const short = await altered(site, (name, text) => [
      name,
      name.startsWith('tables/answers/') ? '[]' : text,
    ]);
    for (const damaged of [cut, short]) {
      expect(await site.run(['restore', damaged, '--replace'])).toEqual({
        code: 1,
        output: expect.stringContaining(damaged),
      });
    }
    server = await site.start();
    expect(await readShop(head)).toEqual(before);
    await server.signal('SIGTERM');

    expect(await site.run(['restore', FIRST_BACKUP, '--replace'])).toEqual({
      code: 0,
      output: expect.stringContaining('secret key of this backup is not here'),
    });
    await site.start(withKey);
    expect(await readShop(await signIn(site, 'head@example.com'))).toMatchObject(contentOf(FIRST_BACKUP));
  });
});

describe.concurrent('a backup', () => {
  it.runIf(hasPostgres)('of a running embedded server restores into PostgreSQL', async (test) => {
    const { expect } = test;
    const [from, to] = await Promise.all([newSite(test, 'embedded'), newSite(test, 'postgres')]);
    const file = path.join(from.dir, 'moving.tar.gz');
    await from.start();
    const head = await fillShop(from);
    const before = await readShop(head);

    const keyFile = path.join(from.env.DATA_DIR, 'secret-key');
    const { output } = await from.run(['backup', file]);
    expect(output).toMatch(/Rows: (\d+) of \1\n/);
    expect(output).toContain(keyFile);
    expect(fs.statSync(file).mode & 0o777).toBe(0o600);
    expect(await from.run(['backup', file])).toEqual({
      code: 1,
      output: expect.stringContaining('already exists'),
    });

    expect(await clientWrites(from, 'Ana', 'The server went on')).toBe(200);
    expect(fs.readdirSync(from.env.DATA_DIR).join()).not.toContain('snapshot');

    const key = { SECRET_KEY: fs.readFileSync(keyFile, 'utf8') };
    expect(await to.run(['restore', file], key)).toEqual({
      code: 0,
      output: expect.not.stringContaining('secret key'),
    });
    await to.start(key);
    expect(await readShop(apiClient(to, head.token))).toEqual(before);
  });

  it.runIf(hasPostgres)('with queued replies does not send them a second time', async (test) => {
    const { expect } = test;
    const [from, to] = await Promise.all([newSite(test, 'postgres'), newSite(test, 'postgres')]);
    const file = path.join(from.dir, 'queued.tar.gz');
    const server = await from.start(withKey);
    const head = await openShop(from);
    await clientWrites(from, 'Ana', 'Hello');
    const { id } = await head.rowOf('Ana');
    const replies = [];
    for (const text of ['hang', 'behind it']) {
      replies.push(head.reply(id, text).catch(() => undefined));
      await expect.poll(() => head.allMessages(id)).toHaveLength(1 + replies.length);
    }
    // Left running, it would give up on the hanging call during a slow backup.
    await server.signal('SIGKILL');
    await from.run(['backup', file]);

    await to.run(['restore', file], withKey);
    await to.start(withKey);

    const unconfirmed = { status: 'failed', failure: { code: 'unconfirmed' } };
    await expect
      .poll(() => apiClient(to, head.token).allMessages(id))
      .toMatchObject([unconfirmed, unconfirmed, {}]);
    expect(to.outside.sends).toEqual([]);
  });

  it.runIf(hasPostgres)('of a busy PostgreSQL is one snapshot of every table', async (test) => {
    const { expect } = test;
    const [from, to] = await Promise.all([newSite(test, 'postgres'), newSite(test, 'postgres')]);
    const file = path.join(from.dir, 'busy.tar.gz');
    await from.start();
    await fillShop(from);
    const backup = from.spawn(['backup', file]);
    for (let count = 0; !backup.hasEnded && count < 5000; count++)
      await clientWrites(from, `Client ${count % 50}`, `${count}`);

    expect(await to.run(['restore', file])).toMatchObject({ code: 0 });
    const [{ counted, stored, tables }] = await queryOnce(
      to.env.DATABASE_URL,
      `select (select sum(last_seq) from conversations) as counted, (select count(*) from messages) as stored,
        array(select tablename::text from pg_tables where schemaname = 'public' and tablename !~ '^kysely') as tables`,
    );
    expect(stored).toBe(counted);
    const manifest = JSON.parse(`${await buffer(((await readArchive(file).next()).value as any).content)}`);
    expect(manifest.tables.map(({ name }) => name).sort()).toEqual(tables.sort());
  });

  it.for([
    [
      'from a newer format',
      (name, text) => [name, text.replace('"format": 1', '"format": 2')],
      'newer release',
    ],
    [
      'from a newer schema',
      (name, text) => [name, text.replace('"migrations": [', '"migrations": ["9999-future",')],
      'newer release',
    ],
    ['of something else', (name, text) => [`other-${name}`, text], 'not a Sales Chat backup'],
    [
      'with a file outside its folder',
      (name, text) => [name.replace('media/', 'media/../../'), text],
      'is unknown',
    ],
  ] as const)('%s is refused', async ([, change, message], test) => {
    const site = await newSite(test);
    test
      .expect(await site.run(['restore', await altered(site, change)]))
      .toEqual({ code: 1, output: test.expect.stringContaining(message) });
  });

  it('is not made of data that does not exist', async (test) => {
    const site = await newSite(test);
    test
      .expect(await site.run(['backup']))
      .toEqual({ code: 1, output: test.expect.stringContaining('no data to back up') });
    test.expect(fs.readdirSync(site.dir)).toEqual([]);
  });
});
