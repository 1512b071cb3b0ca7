import type pg from 'pg';
import type { Logger } from 'pino';
import { openPostgres } from './postgres.ts';

export type DatabaseSource = { url: string } | { dataDir: string } | 'memory';

export interface OpenDatabase {
  pool: pg.Pool;
  /** If so, the pool has one connection: a query outside the open transaction waits for it to end. */
  embedded: boolean;
  close(): Promise<void>;
}

export async function openDatabase(source: DatabaseSource, log: Logger): Promise<OpenDatabase> {
  if (source !== 'memory' && 'url' in source) return openPostgres(source.url, log);
  const { openEmbedded } = await import('./embedded/open.ts');
  return openEmbedded(source === 'memory' ? null : source.dataDir, log);
}
