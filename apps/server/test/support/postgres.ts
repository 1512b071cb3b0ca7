import { createDatabaseIn } from './postgres-cluster.ts';

/** Set by the global set-up. */
const adminUrl = process.env.TEST_POSTGRES_URL;

export const hasPostgres = Boolean(adminUrl);

/** An empty database on the run's throwaway PostgreSQL. */
export function createPostgresDatabase() {
  if (!adminUrl) throw new Error('This test needs PostgreSQL: guard it with hasPostgres.');
  return createDatabaseIn(adminUrl);
}
