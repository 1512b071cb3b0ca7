import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/database/open.ts';
import { StartupError } from '../../src/common/errors.ts';
import { freePort } from '../support/ports.ts';
import { queryOnce } from '../support/postgres-cluster.ts';
import { createPostgresDatabase, hasPostgres } from '../support/postgres.ts';

const log = pino({ level: 'silent' });

it('names DATABASE_URL, and not its password, when PostgreSQL is unreachable', async () => {
  const url = `postgres://owner:hunter2@127.0.0.1:${await freePort()}/inbox`;
  const error = await openDatabase({ url }, log).catch((caught) => caught);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).toMatch(/DATABASE_URL.*ECONNREFUSED/);
  expect(error.message).not.toContain('hunter2');
});

it.runIf(hasPostgres)('replaces idle and checked-out connections that the server ends', async () => {
  const { url, drop } = await createPostgresDatabase();
  const { pool, close } = await openDatabase({ url }, log);
  onTestFinished(() => close().then(drop));
  const [held, idle] = await Promise.all([pool.connect(), pool.connect()]);
  idle.release();

  await queryOnce(
    url,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and application_name = 'sales-chat'`,
  );

  await expect(held.query('select 1')).rejects.toThrow();
  held.release();
  await expect.poll(async () => (await pool.query('select 1 as n')).rows).toEqual([{ n: 1 }]);
});
