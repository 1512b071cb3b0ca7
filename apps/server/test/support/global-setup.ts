import { findPostgresBinaries, startPostgresCluster } from './postgres-cluster.ts';

/** WITHOUT_POSTGRES=1 runs the tests as on a machine that has none. */
export default async function startSharedPostgres() {
  // In CI, missing binaries are a failure and not a reason to skip.
  if (process.env.WITHOUT_POSTGRES || !(findPostgresBinaries() || process.env.CI)) {
    delete process.env.TEST_POSTGRES_URL;
    return console.warn('There is no PostgreSQL, so the tests that need a real server are SKIPPED.');
  }
  const cluster = await startPostgresCluster();
  process.env.TEST_POSTGRES_URL = cluster.adminUrl;
  return () => cluster.destroy();
}
