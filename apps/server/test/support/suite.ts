import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';
import type { Person } from './client.ts';
import type { Company } from './company.ts';
import type { DatabaseKind } from './databases.ts';
import { type Relay, startRelay } from './relay.ts';
import { startTestServer, type TestServer } from './server.ts';

export { DATABASES } from './databases.ts';

/** A burst would never end on a clock that stands still. */
const NO_BURST_GAP = { burstGapMs: 0 };

/** One server and push relay for the enclosing suite, and a new company for each of its tests. */
export function useWorld(database: DatabaseKind = 'any', env: Record<string, string> = {}) {
  const world = {
    server: undefined as unknown as TestServer,
    relay: undefined as unknown as Relay,
    company: undefined as unknown as Company,

    replyStats: async (conversationId: string) => {
      const { rows } = await sql<{ messageId: string; managerId: string; seconds: number }>`
        select message_id as "messageId", manager_id as "managerId", seconds
        from reply_stats where conversation_id = ${conversationId} order by replied_at`.execute(
        world.server.db,
      );
      return rows;
    },

    figuresOf: async (person: { userId: string | null }, query = 'range=today') => {
      const { items } = await world.company.head.get(`/stats?${query}`);
      return items.find(({ userId }: { userId: string }) => userId === person.userId);
    },

    /** Registers a phone once earlier pushes have left, and gives its token. */
    async phoneOf(person: Person, platform = 'ios') {
      await world.pushesSent();
      const token = `device-${randomUUID()}`;
      await person.put('/me/push-token', { token, platform });
      return token;
    },

    /** Waits until the company has nothing queued but retries that are still to come. */
    async pushesSent() {
      const queued = sql`select id from push_jobs
        union all select id from device_alerts
          where company_id = ${world.company.id} and due_at is not null and (tries = 0 or is_claimed)`;
      await expect.poll(async () => (await queued.execute(world.server.db)).rows).toEqual([]);
    },

    /** A socket that closes with the test. `drain` waits until it has all that was sent to it so far. */
    async socketOf(person: Person) {
      const listener = await person.listen();
      onTestFinished(listener.close);
      const drain = async () => {
        const seen = listener.payloads('me:updated').length;
        await person.patch('/me', { notificationsOn: (await person.get('/me')).user.notificationsOn });
        await expect
          .poll(() => listener.payloads('me:updated').length, { interval: 5 })
          .toBeGreaterThan(seen);
      };
      return { ...listener, drain };
    },
  };

  beforeAll(async () => {
    world.relay = await startRelay();
    world.server = await startTestServer({
      database,
      env: { PUSH_RELAY_URL: world.relay.url, ...env },
    });
    world.server.shortenWaits(NO_BURST_GAP);
  });
  beforeEach(async () => {
    world.company = await world.server.newCompany();
  });
  afterEach(() => {
    world.server.reset();
    world.server.shortenWaits(NO_BURST_GAP);
    world.relay.reset();
  });
  afterAll(async () => {
    await world.server?.close();
    await world.relay?.close();
  });
  return world;
}
