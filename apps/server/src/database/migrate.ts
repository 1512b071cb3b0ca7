import { type Migration, Migrator } from 'kysely';
import type pg from 'pg';
import { hasErrorCode, StartupError } from '../common/errors.ts';
import { databaseOn, inTransaction } from './connect.ts';
import { initial } from './migrations/0001-initial.ts';
import { followThrough } from './migrations/0002-follow-through.ts';
import { lookAgain } from './migrations/0003-look-again.ts';

/** Told of each step of a migration, as one over a long history takes a while. */
export type ReportStep = (step: string) => void;

export const MIGRATIONS: Record<string, (report: ReportStep) => Migration> = {
  '0001-initial': () => initial,
  '0002-follow-through': followThrough,
  '0003-look-again': () => lookAgain,
};

/** Any number that nothing else locks on. */
const MIGRATION_LOCK = 7_270_001;

/** A transaction for migrations and backups, which may take long. It gives pg's client, for scripts and cursors. */
export async function withoutTimeLimits<T>(
  pool: pg.Pool,
  mode: 'isolation level repeatable read, read only' | 'read write',
  work: (client: pg.ClientBase) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  return inTransaction(databaseOn(client), async () => {
    await client.query(`set transaction ${mode}; set local statement_timeout = 0; set local lock_timeout = 0;
      set local idle_in_transaction_session_timeout = 0`);
    return work(client);
  }).finally(() => client.release());
}

/** Migrates inside the caller's transaction, so that a failure later in it leaves no trace. */
export async function migrateWithin(
  client: pg.ClientBase,
  report: ReportStep,
  target?: string,
): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, make]) => [name, make(report)]),
  );
  const migrator = new Migrator({
    db: databaseOn(client),
    provider: { getMigrations: () => Promise.resolve(migrations) },
    disableTransactions: true,
  });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error) throw error;
}

/** Processes that start together take turns. */
export async function migrate(pool: pg.Pool, report: ReportStep): Promise<void> {
  try {
    await withoutTimeLimits(pool, 'read write', async (client) => {
      await client.query(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
      await migrateWithin(client, report);
    });
  } catch (error) {
    const { message } = error as Error;
    if (/previously executed migration .* is missing/.test(message)) {
      throw new StartupError('This data was written by a newer release. Upgrade the server to open it.');
    }
    if (!hasErrorCode(error, '42501')) throw error;
    throw new StartupError(`The user in DATABASE_URL must own the database and have CREATEROLE: ${message}`);
  }
}

export async function appliedMigrations(client: pg.ClientBase | pg.Pool): Promise<string[]> {
  const { rowCount } = await client.query(`select where to_regclass('kysely_migration') is not null`);
  if (!rowCount) return [];
  const { rows } = await client.query<{ name: string }>('select name from kysely_migration order by name');
  return rows.map(({ name }) => name);
}

export const areKnownMigrations = (names: string[]): boolean =>
  names.every((name) => Object.hasOwn(MIGRATIONS, name));
