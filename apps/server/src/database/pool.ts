import pg from 'pg';
import type { Logger } from 'pino';

export const STATEMENT_LIMIT_MS = 30_000;

export interface OpenDatabase {
  pool: pg.Pool;
  /** If so, the pool has one connection: a query outside the open transaction waits for it to end. */
  embedded: boolean;
  close(): Promise<void>;
}

/** A pool whose broken connections fail their query and get replaced, and never end the process. */
export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool(config);
  // The pool listens only to idle clients. Only the message is logged, as pg attaches the whole client.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ reason: error.message }, 'A database connection was lost'));
  });
  pool.on('error', () => undefined);
  return pool;
}

export async function endPool(pool: pg.Pool): Promise<void> {
  if (!pool.ending) await pool.end();
}
