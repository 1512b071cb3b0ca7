import { randomUUID } from 'node:crypto';
import { describe, it, vi } from 'vitest';
import { startPostgresCluster } from '../support/postgres-cluster.ts';
import { hasPostgres } from '../support/postgres.ts';
import { apiClient, request, signIn } from '../support/client.ts';
import { clientWrites, openShop } from './support/shop.ts';
import { DATABASES, LONG_WAIT, newSite } from './support/site.ts';

it.runIf(hasPostgres).concurrent(
  'servers outlast a PostgreSQL crash, and recover by themselves',
  async (test) => {
    const { expect } = test;
    const postgres = await startPostgresCluster();
    test.onTestFinished(postgres.destroy);
    const site = await newSite(test, 'embedded');
    const env = { DATABASE_URL: (await postgres.createDatabase()).url };
    const [one, two] = await Promise.all([site.start(env), site.start(env)]);
    const head = await openShop(one);
    const app = await site.openApp(two, head.token);
    async function eventsCross(name) {
      await clientWrites(one, name, `${name} ${randomUUID()}`);
      return app.payloads('message:new').some(({ text }) => text.startsWith(name));
    }
    await vi.waitUntil(() => eventsCross('Ana'), LONG_WAIT);
    const { id } = await head.rowOf('Ana');
    void head.reply(id, 'hang in there').catch(() => undefined);
    await expect.poll(() => site.outside.sends).toEqual(['hang in there']);
    const refetches = app.refetches();

    await postgres.stop('immediate');
    site.outside.releaseSends();
    expect(await clientWrites(one, 'Ben', 'While it was down')).toBeGreaterThanOrEqual(500);
    expect((await request(`${one.url}/health`)).status).toBeGreaterThanOrEqual(500);
    expect((await head.call('GET', '/me')).status, 'a 401 would sign the phone out').toBeGreaterThanOrEqual(
      500,
    );
    // The other process goes unheard, and with no database the socket's rights cannot be checked again.
    await expect.poll(() => app.socket.connected, LONG_WAIT).toBe(false);
    await postgres.start();

    await expect.poll(() => clientWrites(one, 'Ben', 'While it was down'), LONG_WAIT).toBe(200);
    const ben = await head.rowOf('Ben');
    const knowsOfBen = () =>
      app.refetches() > refetches || app.payloads('conversation:updated').some((row) => row.id === ben.id);
    await expect.poll(knowsOfBen, LONG_WAIT).toBe(true);
    await vi.waitUntil(() => eventsCross('Cem'), LONG_WAIT);
    await expect
      .poll(async () => (await head.allMessages(id))[0], LONG_WAIT)
      .toMatchObject({ text: 'hang in there', status: 'sent' });
    await expect.poll(() => site.outside.alertsFor(ben.id), LONG_WAIT).toHaveLength(1);
    expect(site.outside.sends).toEqual(['hang in there']);
    expect(
      (await Promise.all([one.signal('SIGTERM'), two.signal('SIGTERM')])).map(({ code }) => code),
    ).toEqual([0, 0]);
  },
);

describe.concurrent.each(DATABASES)('on %s', (database) => {
  it('a hanging channel, relay and mail server hold up nobody else, and all recover', async (test) => {
    const { expect } = test;
    const site = await newSite(test, database);
    const { outside, smtp } = site;
    await site.start(site.mail);
    const head = await openShop(site, smtp.codeFor);
    // More of each than the database has connections.
    const names = Array.from({ length: 15 }, (_, index) => `Client ${index}`);
    for (const name of names) await clientWrites(site, name, 'Hello');
    const rows = await head.allRows();
    await expect.poll(() => rows.every(({ id }) => outside.alertsFor(id).length > 0)).toBe(true);

    outside.relayHangs = true;
    smtp.behaviour = 'hang';
    const codes = names.map((_, index) =>
      apiClient(site).call('POST', '/auth/code/request', { email: `${index}@example.com` }),
    );
    await expect.poll(() => smtp.hung).toBe(15);
    expect(await clientWrites(site, 'Ana', 'Hello')).toBe(200);
    await expect.poll(() => outside.hungPushes).toBeGreaterThan(0);
    const ana = await head.rowOf('Ana');

    // The server gives up on a call after 20 s, so nothing slow comes between these and their release.
    const replies = rows.map(({ id }) => head.reply(id, `hang ${id}`));
    await expect.poll(() => outside.sends).toHaveLength(15);
    expect(await clientWrites(site, 'Ben', 'Hello')).toBe(200);
    expect(await head.reply(ana.id, 'Not held up')).toMatchObject({ status: 'sent' });
    const waiting = async () => (await head.allRows()).filter(({ state }) => state === 'unanswered');
    expect(await waiting()).toHaveLength(16);
    outside.releaseSends();
    await Promise.all(replies);
    const ben = await head.rowOf('Ben');
    await expect.poll(waiting, LONG_WAIT).toMatchObject([{ id: ben.id }]);

    expect(new Set((await Promise.all(codes)).map(({ body }) => body.error.code))).toEqual(
      new Set(['mail_failed']),
    );
    outside.relayHangs = false;
    smtp.behaviour = 'accept';
    await expect.poll(() => outside.alertsFor(ben.id), LONG_WAIT).toHaveLength(1);
    expect(outside.sends).toHaveLength(16);
    expect((await signIn(site, 'late@example.com', smtp.codeFor)).token).toEqual(expect.any(String));
  });
});
