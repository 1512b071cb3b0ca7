import pg from 'pg';
import { describe, it } from 'vitest';
import { apiClient, signIn } from '../support/client.ts';
import { hasPostgres } from '../support/postgres.ts';
import { clientWrites, openShop } from './support/shop.ts';
import { newSite } from './support/site.ts';

const names = (count) => Array.from({ length: count }, (_, index) => `Client ${index}`);

describe.runIf(hasPostgres).concurrent('waits on two processes', () => {
  it('case 38: after an outage of two hours each client is overdue once, and gets no reminder', async (test) => {
    const site = await newSite(test, 'postgres');
    const first = await site.start();
    const { token, allRows } = await openShop(first);
    for (const name of names(3)) await clientWrites(first, name, 'Hello');
    const before = await allRows();
    const reasons = () => before.map(({ id }) => site.outside.alertsFor(id).map(({ reason }) => reason));
    await test.expect.poll(reasons).toEqual(Array(3).fill(['message']));
    await first.signal('SIGTERM');
    const database = new pg.Client(site.env.DATABASE_URL);
    await database.connect();
    await database.query(`update conversations
      set clock_started_at = clock_started_at - interval '2 hours', due_at = due_at - interval '2 hours'`);
    await database.end();

    const servers = await Promise.all([site.start(), site.start()]);

    await test.expect.poll(reasons).toEqual(Array(3).fill(['message', 'overdue']));
    test
      .expect(await apiClient(servers[0], token).allRows())
      .toEqual(before.map((row) => ({ ...row, overdue: true, version: row.version + 1 })));
    await Promise.all(servers.map((server) => server.signal('SIGTERM')));
    test.expect(reasons()).toEqual(Array(3).fill(['message', 'overdue']));
  });

  it('case 47: thirty new clients at once are ten each, and no head is alerted', async (test) => {
    const site = await newSite(test, 'postgres');
    const servers = await Promise.all([site.start(), site.start()]);
    const head = await openShop(servers[0]);
    for (const name of ['ana', 'ben', 'cai']) {
      await head.post('/team/invite', { email: `${name}@example.com`, role: 'manager' });
      await signIn(servers[1], `${name}@example.com`);
    }
    await head.patch('/company', { newClients: 'rotate' });

    const statuses = await Promise.all(
      names(30).map((name, index) => clientWrites(servers[index % 2], name, 'Hello')),
    );

    test.expect(statuses).toEqual(Array(30).fill(200));
    const { items } = await head.get('/team');
    test.expect(items.map(({ waitingCount }) => waitingCount)).toEqual([10, 10, 10, 0]);
    await Promise.all(servers.map((server) => server.signal('SIGTERM')));
    test.expect(site.outside.pushes).toEqual([]);
  });
});
