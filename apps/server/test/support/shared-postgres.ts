import { startPostgresCluster } from './postgres-cluster.ts';
import { canUse } from './programs.ts';

export default async function startSharedPostgres() {
  if (!canUse('PostgreSQL')) return void delete process.env.TEST_POSTGRES_URL;
  const cluster = await startPostgresCluster();
  process.env.TEST_POSTGRES_URL = cluster.adminUrl;
  return () => cluster.destroy();
}
