import fs from 'node:fs';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { Logger } from 'pino';
import { root } from '../../../../scripts/lib/run.mjs';
import { createPool, endPool, type OpenDatabase } from '../../src/database/connect.ts';
import { serveEmbedded } from '../../src/database/embedded.ts';
import { openDatabase } from '../../src/database/open.ts';
import { createPostgresDatabase, hasPostgres } from './postgres.ts';

/** `any` is for tests that do not care, and takes the quickest. */
export type DatabaseKind = 'PGlite' | 'PostgreSQL' | 'any';

/** For `describe.each`. The global set-up says so when there is no PostgreSQL. */
export const DATABASES: DatabaseKind[] = hasPostgres ? ['PGlite', 'PostgreSQL'] : ['PGlite'];

/** A first start spends seconds on making an empty database. This copies the build's, unless `dataDir` has data. */
export function seedEmbeddedDatabase(dataDir: string) {
  const empty = path.join(root, 'dist/empty-database');
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (fs.readdirSync(dataDir).length === 0) fs.cpSync(empty, `${dataDir}/database`, { recursive: true });
}

/** The embedded one is kept in `dataDir`, without the syncing that only the operations tests need. */
export async function openTestDatabase(
  kind: DatabaseKind,
  dataDir: string,
  log: Logger,
): Promise<OpenDatabase> {
  if (kind === 'PGlite' || (kind === 'any' && !hasPostgres)) {
    seedEmbeddedDatabase(dataDir);
    return serveEmbedded(await PGlite.create(`${dataDir}/database`), log);
  }
  const { url, drop } = await createPostgresDatabase();
  const database = kind === 'any' ? withOneConnection(url, log) : await openDatabase({ url }, log);
  return { ...database, close: () => database.close().finally(drop) };
}

/** Like the embedded database, so that code that waits for a second connection hangs here too. */
function withOneConnection(url: string, log: Logger): OpenDatabase {
  const pool = createPool(
    { connectionString: url, pipeline: true, max: 1, idleTimeoutMillis: 0, connectionTimeoutMillis: 30_000 },
    log,
  );
  return { pool, embedded: true, close: () => endPool(pool) };
}
