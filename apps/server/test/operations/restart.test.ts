import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { pino } from 'pino';
import { describe, it, vi } from 'vitest';
import { openDatabase } from '../../src/database/open.ts';
import { listenOnLoopback } from '../support/ports.ts';
import { request } from '../support/client.ts';
import { clientWrites, openShop } from './support/shop.ts';
import { DATABASES, newSite } from './support/site.ts';

describe.concurrent.each(DATABASES)('on %s', (database) => {
  it('SIGTERM finishes the sends under way, and a restart loses nothing', async (test) => {
    const { expect } = test;
    const site = await newSite(test, database);
    const server = await site.start();
    const head = await openShop(site);
    for (const name of ['Ana', 'Ben', 'Cem']) await clientWrites(site, name, 'Hello');
    await head.post(`/conversations/${(await head.rowOf('Ben')).id}/dismiss`, {});
    const [ana, ben, cem] = await Promise.all(['Ana', 'Ben', 'Cem'].map(head.rowOf));
    const app = await site.openApp(server, head.token);
    const reply = head.reply(cem.id, 'hang on');
    await expect.poll(() => site.outside.sends).toEqual(['hang on']);

    const stopped = server.signal('SIGTERM');
    await server.printed(/Stopping/);
    void server.signal('SIGINT');
    site.outside.releaseSends();
    expect(await reply).toMatchObject({ status: 'sent' });
    expect((await stopped).code).toBe(0);
    await expect.poll(() => app.socket.connected).toBe(false);
    expect(app.socket.active, 'the app keeps trying to reconnect').toBe(true);

    await site.start();
    expect([await head.rowOf('Ana'), await head.rowOf('Ben')]).toEqual([ana, ben]);
    expect(await head.rowOf('Cem')).toMatchObject({ state: 'answered' });
    expect(await head.reply(ana.id, 'With the stored credential')).toMatchObject({ status: 'sent' });
    expect(site.outside.sends).toEqual(['hang on', 'With the stored credential']);
  });

  it('a server refuses data from a newer release', async (test) => {
    const site = await newSite(test, database);
    await (await site.start()).signal('SIGTERM');
    const source = site.env.DATABASE_URL ? { url: site.env.DATABASE_URL } : { dataDir: site.env.DATA_DIR };
    const { pool, close } = await openDatabase(source, pino({ level: 'silent' }));
    await pool.query(`insert into kysely_migration values ('9999-future', '2999-01-01T00:00:00.000Z')`);
    await close();

    test
      .expect(await site.run())
      .toEqual({ code: 1, output: test.expect.stringMatching(/^[^\n]*newer release[^\n]*\n$/) });
  });
});

describe.concurrent('starting', () => {
  it('works after a first start that was killed, and a second server on that data is refused', async (test) => {
    const site = await newSite(test, 'embedded');
    const first = site.spawn();
    await vi.waitUntil(() => fs.existsSync(path.join(site.env.DATA_DIR, 'database.new/global')), {
      timeout: 90_000,
      interval: 5,
    });
    await first.signal('SIGKILL');
    await site.start();

    const second = await site.run();
    test
      .expect(second)
      .toEqual({ code: 1, output: test.expect.stringMatching(/^[^\n]*already in use[^\n]*\n$/) });
    test.expect((await request(`${site.url}/health`)).status).toBe(200);
  });

  it('names a port that is in use', async (test) => {
    const site = await newSite(test);
    const other = net.createServer();
    const port = await listenOnLoopback(other);
    test.onTestFinished(() => void other.close());
    const { code, output } = await site.run([], { PORT: String(port) });
    test.expect([code, output]).toEqual([1, test.expect.stringContaining(`Port ${port} is already in use`)]);
  });

  it('reads .env, lets the environment win, and prints where everything is', async (test) => {
    const site = await newSite(test);
    fs.writeFileSync(path.join(site.dir, '.env'), '\uFEFFDATA_DIR=from-file\r\nPORT=wrong\r\n');
    const server = await site.start({ DATA_DIR: undefined });
    await server.printed(/Data:.*from-file/);
    test.expect(server.output).toMatch(/\/stand-in\/[^]*000000/);
    test.expect(`${(await request(site.url)).body}`).toContain('Web app');
  });

  it('shows its usage when asked, and after a mistyped command or option', async (test) => {
    const site = await newSite(test);
    const runs = await Promise.all(
      [['--help'], ['--lna'], ['bakup'], ['restore']].map((args) => site.run(args)),
    );
    test
      .expect(runs.map(({ code, output }) => [code, output.includes('Usage:')]))
      .toEqual([0, 1, 1, 1].map((code) => [code, true]));
    test.expect(fs.readdirSync(site.dir)).toEqual([]);
  });
});
