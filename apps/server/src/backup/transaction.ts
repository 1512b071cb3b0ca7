import type pg from 'pg';
import { pino } from 'pino';
import { inLongTransaction } from '../database/migrate.ts';
import { type DatabaseSource, openDatabase } from '../database/open.ts';

/** Text forms that mean the same on every server, whatever its own settings. */
const PORTABLE_SESSION = `
  set local datestyle = 'ISO, YMD';
  set local intervalstyle = postgres;
  set local timezone = 'UTC';
  set local extra_float_digits = 3;
  set local row_security = off`;

export async function withDatabase<T>(
  source: DatabaseSource,
  work: (pool: pg.Pool) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(source, pino({ level: 'fatal' }));
  return work(database.pool).finally(() => database.close());
}

export const inPortableTransaction: typeof inLongTransaction = (pool, mode, work) =>
  inLongTransaction(pool, mode, async (client) => {
    await client.query(PORTABLE_SESSION);
    return work(client);
  });
