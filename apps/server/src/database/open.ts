import type { Logger } from 'pino';
import { StartupError } from '../common/errors.ts';
import { createPool, endPool, type OpenDatabase } from './pool.ts';

const OLDEST_SUPPORTED_MAJOR = 15;

export type DatabaseSource = { url: string } | { dataDir: string };

export async function openDatabase(source: DatabaseSource, log: Logger): Promise<OpenDatabase> {
  if ('url' in source) return openPostgres(source.url, log);
  const { openEmbedded } = await import('./embedded.ts');
  return openEmbedded(source.dataDir, log);
}

async function openPostgres(url: string, log: Logger): Promise<OpenDatabase> {
  const pool = createPool(
    {
      connectionString: url,
      application_name: 'sales-chat',
      max: 12,
      idleTimeoutMillis: 60_000,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // A process that froze or lost its network must not keep conversations locked against the others.
      idle_in_transaction_session_timeout: 30_000,
    },
    log,
  );
  try {
    const { rows } = await pool.query<{ major: number; encoding: string }>(
      `select current_setting('server_version_num')::int / 10000 as major, current_setting('server_encoding') as encoding`,
    );
    const { major = 0, encoding } = rows[0] ?? {};
    if (major < OLDEST_SUPPORTED_MAJOR)
      throw new Error(`it is version ${major}, and ${OLDEST_SUPPORTED_MAJOR} or newer is needed`);
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and UTF8 is needed`);
  } catch (error) {
    await pool.end();
    throw new StartupError(`The PostgreSQL database in DATABASE_URL cannot be used: ${reasonOf(error)}.`);
  }
  return { pool, embedded: false, close: () => endPool(pool) };
}

/** A host with several addresses fails with one error for each, and no message of its own. */
function reasonOf(error: unknown): string {
  return error instanceof AggregateError ? error.errors.map(reasonOf).join(', ') : (error as Error).message;
}
