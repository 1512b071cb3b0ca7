import { inject } from 'vitest';
import { createDatabaseIn } from './postgres-cluster.ts';

const adminUrl = inject('postgresAdminUrl');

export const hasPostgres = Boolean(adminUrl);

/** An empty database on the run's throwaway PostgreSQL. */
export function createPostgresDatabase() {
  if (!adminUrl) throw new Error('This test needs PostgreSQL: guard it with hasPostgres.');
  return createDatabaseIn(adminUrl);
}
