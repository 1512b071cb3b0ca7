import type { Logger } from 'pino';
import { StartupError } from '../common/errors.ts';
import type { StorageSettings } from '../settings/settings.ts';
import { rememberKind, requireServedKind } from './data-folder.ts';
import { createPool, endPool, type OpenDatabase, STATEMENT_LIMIT_MS } from './pool.ts';

const OLDEST_SUPPORTED_MAJOR = 15;

export type DatabaseSource = { url: string } | { dataDir: string };

export async function openDatabase(source: DatabaseSource, log: Logger): Promise<OpenDatabase> {
  if ('url' in source) return openPostgres(source.url, log);
  const { openEmbedded } = await import('./embedded.ts');
  return openEmbedded(source.dataDir, log);
}

export const sourceOf = ({ databaseUrl, dataDir }: StorageSettings): DatabaseSource =>
  databaseUrl ? { url: databaseUrl } : { dataDir };

/** Opens the database that the settings name, unless the data folder is served from the other kind. */
export async function openServedDatabase(storage: StorageSettings, log: Logger): Promise<OpenDatabase> {
  // Opening the embedded database makes one, so it is checked first.
  if (!storage.databaseUrl) await requireServedKind(storage);
  const database = await openDatabase(sourceOf(storage), log);
  try {
    if (storage.databaseUrl) await requireServedKind(storage, database.pool);
    await rememberKind(storage);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function openPostgres(url: string, log: Logger): Promise<OpenDatabase> {
  const pool = createPool(
    {
      connectionString: url,
      application_name: 'sales-chat',
      max: 12,
      // In this mode pg ends a connection whose query times out, so the pool does not hand it out again.
      pipeline: true,
      idleTimeoutMillis: 60_000,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // Longer than deadlock detection takes, and short enough that one stuck transaction holds few others up.
      lock_timeout: 3000,
      statement_timeout: STATEMENT_LIMIT_MS,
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
