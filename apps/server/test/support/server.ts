import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { openDatabase } from '../../src/database/open.ts';
import { startServer } from '../../src/server.ts';
import { readSettings } from '../../src/settings/settings.ts';
import { apiClient, signIn } from './client.ts';
import { APP_SECRET, newCompany } from './company.ts';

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

/**
 * The real server in this process, on an in-memory PGlite unless `env` names a DATABASE_URL or DATA_DIR.
 * It takes seconds to start, so a test file shares one and gives each test a company of its own.
 */
export async function startTestServer(
  options: { env?: Record<string, string>; webDir?: string; lan?: boolean } = {},
) {
  const { env = {}, webDir, lan } = options;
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
  const database = env.DATABASE_URL || env.DATA_DIR ? undefined : await openDatabase('memory', log);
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
