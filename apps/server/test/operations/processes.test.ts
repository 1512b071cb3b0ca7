import { randomUUID } from 'node:crypto';
import { describe, it, vi } from 'vitest';
import { hasPostgres } from '../support/postgres.ts';
import { apiClient, signIn } from '../support/client.ts';
import { clientWrites, openShop } from './support/shop.ts';
import { LONG_WAIT, newSite } from './support/site.ts';

/** Two servers that start together on an empty database and folder, with the head's app open on the second. */
async function twoServers(test) {
  const site = await newSite(test, 'postgres');
  const [one, two] = await Promise.all([site.start(), site.start()]);
  const head = await openShop(one);
  const app = await site.openApp(two, head.token);
  // Until they have heard of each other, an app is told to fetch again in place of getting the event.
  await vi.waitUntil(
    async () => (await clientWrites(one, 'Probe', randomUUID())) && app.payloads('message:new').length,
    LONG_WAIT,
  );
  return { site, one, two, head, app };
}

describe.runIf(hasPostgres).concurrent('two processes on one PostgreSQL', () => {
  it("deliver each other's events, large ones too, once and in order", async (test) => {
    const { one, head, app } = await twoServers(test);
    const texts = ['one', 'two', 'three'];
    for (const text of texts) await clientWrites(one, 'Ana', text);
    const { id } = await head.rowOf('Ana');
    const long = '€'.repeat(4000);
    await head.reply(id, long);

    await test.expect.poll(() => app.payloads('alert:cleared')).toEqual([{ conversationId: id }]);
    const seen = app.payloads('message:new').filter(({ conversationId }) => conversationId === id);
    test.expect(seen.map(({ text }) => text)).toEqual([...texts, long]);
  });

  it('send each reply and each push once, whichever of them is asked', async (test) => {
    const { site, one, two, head } = await twoServers(test);
    const names = Array.from({ length: 20 }, (_, index) => `Client ${index}`);
    await Promise.all(
      names.flatMap((name) => [one, two].map((server) => clientWrites(server, name, 'Hello'))),
    );
    const rows = (await head.allRows()).filter(({ contact }) => names.includes(contact.name));
    const alertCounts = () => rows.map(({ id }) => site.outside.alertsFor(id).length);
    await test.expect.poll(alertCounts).toEqual(names.map(() => 1));

    for (const answers of await Promise.all(
      rows.map(({ id }) =>
        Promise.all(
          [one, two].map((server) =>
            apiClient(server, head.token).reply(id, `To ${id}`, { clientId: 'tap' }),
          ),
        ),
      ),
    )) {
      test.expect(answers[0].id).toBe(answers[1].id);
    }
    await test.expect
      .poll(async () => (await head.allRows()).filter(({ state }) => state === 'answered'))
      .toHaveLength(20);
    await Promise.all([one.signal('SIGTERM'), two.signal('SIGTERM')]);
    test.expect(site.outside.sends.sort()).toEqual(rows.map(({ id }) => `To ${id}`).sort());
    test.expect(alertCounts()).toEqual(names.map(() => 1));
  });

  it("act on each other's reassignments, deactivations and sign-outs", async (test) => {
    const { expect } = test;
    const { site, one, two, head, app } = await twoServers(test);
    const { userId } = await head.post('/team/invite', { email: 'mia@example.com', role: 'manager' });
    const manager = await signIn(two, 'mia@example.com');
    const managerApp = await site.openApp(two, manager.token);
    const { id } = await head.rowOf('Probe');

    await head.post(`/conversations/${id}/assign`, { userId });
    await expect.poll(() => managerApp.payloads('conversation:updated')).toMatchObject([{ id }]);
    await head.post(`/conversations/${id}/assign`, { userId: null });
    await clientWrites(one, 'Probe', 'Not for the manager');
    await expect
      .poll(() => managerApp.payloads('conversation:removed'))
      .toMatchObject([{ conversationId: id }]);

    await head.patch(`/team/${userId}`, { status: 'deactivated' });
    expect((await manager.call('GET', '/conversations')).status).toBe(401);
    await expect.poll(() => managerApp.socket.connected).toBe(false);
    expect(managerApp.payloads('message:new')).toEqual([]);

    await head.post('/auth/sign-out');
    await expect.poll(() => app.socket.connected).toBe(false);
  });
});
