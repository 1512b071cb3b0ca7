import type { TestProject } from 'vitest/node';
import { findPostgresBinaries, startPostgresCluster } from './postgres-cluster.ts';

declare module 'vitest' {
  interface ProvidedContext {
    postgresAdminUrl: string | null;
  }
}

export default async function startSharedPostgres(project: TestProject) {
  // In CI, missing binaries are a failure and not a reason to skip.
  const cluster = findPostgresBinaries() || process.env.CI ? await startPostgresCluster() : null;
  if (!cluster)
    console.warn('PostgreSQL is not installed, so the tests that need a real server are SKIPPED.');
  project.provide('postgresAdminUrl', cluster?.adminUrl ?? null);
  return () => cluster?.destroy();
}
