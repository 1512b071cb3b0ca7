import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { startRelay } from '../../../server/test/support/relay.ts';
import { startTestServer } from '../../../server/test/support/server.ts';

const relay = await startRelay();
const server = await startTestServer({ env: { PUSH_RELAY_URL: relay.url } });
server.shortenWaits({ burstGapMs: 0 });
const queued = sql`select id from push_jobs union all select id from device_alerts where due_at is not null`;

// Each message moves the clock on by that many milliseconds, and is answered with the pushes sent since the last.
process.on('message', async (milliseconds: number) => {
  if (milliseconds > 0) server.passTime(milliseconds);
  do await sleep(milliseconds > 0 ? 200 : 10);
  while ((await queued.execute(server.db)).rows.length > 0);
  process.send!(relay.notifications.splice(0));
});
process.on('disconnect', () => server.close().finally(() => process.exit()));
process.send!(server.url);
