import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { type Logger, pino } from 'pino';
import { databaseFolder, nullIfMissing, prepareDataDir, syncToDisk } from '../common/disk.ts';
import { StartupError } from '../common/errors.ts';
import type { StorageSettings } from '../settings/settings.ts';
import { createPool, endPool, type OpenDatabase, STATEMENT_LIMIT_MS } from './connect.ts';
import { appliedMigrations } from './migrate.ts';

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
  await requireServedKind(storage);
  const database = await openDatabase(sourceOf(storage), log);
  await rememberKind(storage).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  return database;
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

/** The data folder remembers which kind it is served from, so that a lost setting never opens the other. */
type DatabaseKind = 'embedded' | 'postgres';

type Storage = Pick<StorageSettings, 'dataDir' | 'databaseUrl'>;

const kindFile = (dataDir: string): string => path.join(dataDir, 'database-kind');
const wantedKind = ({ databaseUrl }: Storage): DatabaseKind => (databaseUrl ? 'postgres' : 'embedded');

const MOVING = 'run "sales-chat backup" as it was set up, then "sales-chat restore" with the new setting';
const REFUSALS: Record<DatabaseKind, string> = {
  postgres: `is served from PostgreSQL, and DATABASE_URL is not set. Set it, or use another DATA_DIR. To move the data, ${MOVING}.`,
  embedded: `is served from the embedded database, and DATABASE_URL is set. Unset it, or use another DATA_DIR. To move the data, ${MOVING}.`,
};

/** Null for a new folder. */
export async function servedKind({ dataDir, databaseUrl }: Storage): Promise<DatabaseKind | null> {
  const stored = await fs.readFile(kindFile(dataDir), 'utf8').catch(nullIfMissing);
  if (stored !== null) return stored.trim() === 'postgres' ? 'postgres' : 'embedded';
  // Release 0.1 left no record, so its folders are judged by where the data is.
  if (databaseUrl && (await holdsData(databaseUrl))) return 'postgres';
  if (existsSync(databaseFolder(dataDir))) return 'embedded';
  return !databaseUrl && existsSync(path.join(dataDir, 'media')) ? 'postgres' : null;
}

async function holdsData(url: string): Promise<boolean> {
  const { pool, close } = await openPostgres(url, pino({ level: 'silent' }));
  return (await appliedMigrations(pool).finally(close)).length > 0;
}

/** Call it before opening the database, as opening the embedded one creates it. */
export async function requireServedKind(storage: Storage): Promise<void> {
  const served = await servedKind(storage);
  if (served && served !== wantedKind(storage))
    throw new StartupError(`${storage.dataDir} ${REFUSALS[served]}`);
}

export async function rememberKind(storage: Storage): Promise<void> {
  const file = kindFile(storage.dataDir);
  const draft = `${file}.${process.pid}`;
  await prepareDataDir(storage.dataDir);
  await fs.writeFile(draft, `${wantedKind(storage)}\n`, { flush: true });
  await fs.rename(draft, file);
  await syncToDisk(storage.dataDir);
}
