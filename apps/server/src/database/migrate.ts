import { type Migration, Migrator } from 'kysely';
import { StartupError } from '../common/errors.ts';
import type { Database } from './connect.ts';
import { initial } from './migrations/0001-initial.ts';
import { followThrough } from './migrations/0002-follow-through.ts';

export const MIGRATIONS: Record<string, Migration> = {
  '0001-initial': initial,
  '0002-follow-through': followThrough,
};

/** Safe when several processes start together: Kysely migrates under a database lock. */
export async function migrate(db: Database, target: string | null = null): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (!error) return;
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new StartupError('This data was written by a newer release. Upgrade the server to open it.');
  }
  if (error instanceof Error && 'code' in error && error.code === '42501') {
    throw new StartupError(
      `The user in DATABASE_URL must own the database and have CREATEROLE: ${error.message}`,
    );
  }
  throw error;
}
