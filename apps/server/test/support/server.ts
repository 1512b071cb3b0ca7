import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { DEFAULT_TIMINGS, type Timings } from '../../src/context.ts';
import { withoutTimeLimits, migrateWithin } from '../../src/database/migrate.ts';
import type { Schema } from '../../src/database/schema.ts';
import { startServer } from '../../src/server.ts';
import { readSettings } from '../../src/settings/settings.ts';
import { apiClient, signIn } from './client.ts';
import { APP_SECRET, newCompany } from './company.ts';
import { type DatabaseKind, openTestDatabase } from './databases.ts';

export const TEST_ENV = {
  PORT: '0',
  MESSENGER_APP_SECRET: APP_SECRET,
  SOCIAL_DM_APP_SECRET: APP_SECRET,
  WEBHOOK_VERIFY_TOKEN: 'test-verify-token',
  RATE_LIMIT_PER_MINUTE: '1000000',
};

/** Runs with the real time until it is set, and then stands still. */
function testClock() {
  let fixed: number | null = null;
  let offset = 0;
  return {
    now: () => new Date((fixed ?? Date.now()) + offset),
    set(time: Date | number | string) {
      fixed = new Date(time).getTime();
      offset = 0;
    },
    advance: (milliseconds: number) => void (offset += milliseconds),
    reset() {
      fixed = null;
      offset = 0;
    },
  };
}

export interface TestServerOptions {
  webDir?: string;
  database?: DatabaseKind;
  /** A DATA_DIR here holds an embedded database, which outlives the server. */
  env?: Record<string, string>;
  lan?: boolean;
  /** SQL that fills a database of release 0.1, which the server then upgrades. */
  oldData?: string;
  /** SQL that is run on the way, once the database is as release 0.2 had it. */
  dataOfSecondRelease?: string;
}

/** The real server in this process. A test file shares one, and gives each test a company of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { env = {}, database: kind = env.DATA_DIR ? 'PGlite' : 'any', webDir, lan, oldData } = options;
  const scratch = await fs.mkdtemp(path.join(os.tmpdir(), 'sales-chat-test-'));
  const settings = readSettings({ ...TEST_ENV, DATA_DIR: scratch, ...env }, { lan });
  const logs: string[] = [];
  const log = pino(
    { level: 'debug' },
    {
      write(line) {
        logs.push(line);
        if (process.env.SHOW_SERVER_LOG) process.stderr.write(line);
      },
    },
  );
  const clock = testClock();
  const database = await openTestDatabase(kind, settings.dataDir, log);
  if (oldData) {
    await withoutTimeLimits(database.pool, 'read write', async (client) => {
      await migrateWithin(client, () => undefined, '0001-initial');
      await client.query(oldData);
      if (!options.dataOfSecondRelease) return;
      await migrateWithin(client, () => undefined, '0002-follow-through');
      await client.query(options.dataOfSecondRelease);
    });
  }
  const server = await startServer({ settings, log, webDir, database, now: clock.now });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    context: server.context,
    /** As the tables' owner. */
    db: server.context.db,
    dataDir: settings.dataDir,
    clock,
    logs,
    /** Moves the clock on, and starts the background work that is then due. Poll for its result. */
    passTime(milliseconds: number) {
      clock.advance(milliseconds);
      const { signals } = server.context;
      for (const name of signals.eventNames())
        if (String(name).startsWith('queued:')) signals.emit(name as `queued:${keyof Schema}`);
    },
    shortenWaits: (timings: Partial<Timings>) => void Object.assign(server.context.timings, timings),
    /** Undoes what a test did to the clock and the waits. */
    reset() {
      clock.reset();
      Object.assign(server.context.timings, DEFAULT_TIMINGS);
    },
    anonymous: apiClient(url),
    signIn: (email: string) => signIn(url, email),
    newCompany: (name?: string) => newCompany(url, name),
    async close() {
      await server.close();
      await fs.rm(scratch, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
