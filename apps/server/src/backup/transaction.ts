import { Kysely, Migrator, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { pino } from 'pino';
import { MIGRATIONS } from '../database/migrate.ts';
import { openDatabase } from '../database/open.ts';
import type { StorageSettings } from '../settings/settings.ts';
import { PORTABLE_SESSION } from './catalog.ts';

/** Opens the database for one transaction, which commits only if `work` succeeds. */
export async function inOneTransaction<T>(
  { databaseUrl, dataDir }: StorageSettings,
  mode: 'isolation level repeatable read, read only' | 'read write',
  work: (client: pg.ClientBase) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(
    databaseUrl ? { url: databaseUrl } : { dataDir },
    pino({ level: 'fatal' }),
  );
  try {
    const client = await database.pool.connect();
    try {
      await client.query(`begin ${mode}; ${PORTABLE_SESSION}`);
      const result = await work(client);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => undefined);
      throw error;
    } finally {
      client.release();
    }
  } finally {
    await database.close();
  }
}

export async function appliedMigrations(client: pg.ClientBase): Promise<string[]> {
  const { rowCount } = await client.query(`select where to_regclass('kysely_migration') is not null`);
  if (!rowCount) return [];
  const { rows } = await client.query<{ name: string }>('select name from kysely_migration order by name');
  return rows.map(({ name }) => name);
}

export const areKnownMigrations = (names: string[]): boolean =>
  names.every((name) => Object.hasOwn(MIGRATIONS, name));

/** Migrates inside the caller's transaction, so that a restore that fails later leaves no trace. */
export async function migrateWithin(client: pg.ClientBase, target?: string): Promise<void> {
  const borrowed = { query: client.query.bind(client), release: () => undefined } as PostgresPoolClient;
  const pool = { connect: () => Promise.resolve(borrowed), end: () => Promise.resolve() };
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    disableTransactions: true,
  });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error) throw error;
}
