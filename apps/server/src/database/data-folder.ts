import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import { databaseFolder, nullIfMissing, prepareDataDir, syncToDisk } from '../common/disk.ts';
import { StartupError } from '../common/errors.ts';
import type { StorageSettings } from '../settings/settings.ts';
import { appliedMigrations } from './migrate.ts';

/** The data folder remembers which database it is served from, so that a lost setting never opens the other. */

export type DatabaseKind = 'embedded' | 'postgres';

type Storage = Pick<StorageSettings, 'dataDir' | 'databaseUrl'>;

const kindFile = (dataDir: string): string => path.join(dataDir, 'database-kind');
export const wantedKind = ({ databaseUrl }: Storage): DatabaseKind => (databaseUrl ? 'postgres' : 'embedded');

const MOVING = 'run "sales-chat backup" as it was set up, then "sales-chat restore" with the new setting';
const REFUSALS: Record<DatabaseKind, string> = {
  postgres: `is served from PostgreSQL, and DATABASE_URL is not set. Set it, or use another DATA_DIR. To move the data, ${MOVING}.`,
  embedded: `is served from the embedded database, and DATABASE_URL is set. Unset it, or use another DATA_DIR. To move the data, ${MOVING}.`,
};

/** Null for a new folder. `postgres` is the database that DATABASE_URL names, if it is set. */
export async function servedKind(
  dataDir: string,
  postgres?: pg.Pool | pg.ClientBase,
): Promise<DatabaseKind | null> {
  const stored = await fs.readFile(kindFile(dataDir), 'utf8').catch(nullIfMissing);
  if (stored !== null) return stored.trim() === 'postgres' ? 'postgres' : 'embedded';
  // Release 0.1 left no record, so its folders are judged by where the data is.
  if (postgres && (await appliedMigrations(postgres)).length > 0) return 'postgres';
  if (existsSync(databaseFolder(dataDir))) return 'embedded';
  return !postgres && existsSync(path.join(dataDir, 'media')) ? 'postgres' : null;
}

export async function requireServedKind(storage: Storage, postgres?: pg.Pool | pg.ClientBase): Promise<void> {
  const served = await servedKind(storage.dataDir, postgres);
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
