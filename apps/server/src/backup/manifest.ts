import { createHmac } from 'node:crypto';
import { z } from 'zod';

/**
 * A backup is a .tar.gz of `manifest.json`, then `tables/<table>/<first row>.json`, then `media/<file>`.
 * A batch is an array of rows, and a row an array of its columns in PostgreSQL's text form, or null.
 */
export const BACKUP_FORMAT = 1;
export const MANIFEST_ENTRY = 'manifest.json';

export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  createdAt: z.string(),
  migrations: z.array(z.string()).min(1),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.number() })),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  keyFingerprint: z.string().nullable(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Totals {
  rows: number;
  files: number;
}

export type ReportProgress = (what: string, done?: number, total?: number) => void;

export interface Job {
  file: string;
  /** Whether the operator asked to overwrite what is in the way. */
  replace: boolean;
  /** Whether a backup may leave out files that the database names and the disk lacks. */
  skipMissing?: boolean;
  progress: ReportProgress;
}

export const rowCountOf = (manifest: Manifest): number =>
  manifest.tables.reduce((sum, { rows }) => sum + rows, 0);

/** Tells whether two keys are the same, and nothing else about them. */
export function fingerprintOf(secretKey: string | null): string | null {
  return secretKey && createHmac('sha256', secretKey).update('backup fingerprint').digest('hex').slice(0, 16);
}
