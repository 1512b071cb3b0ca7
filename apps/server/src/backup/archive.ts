import { createHmac } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { z } from 'zod';
import { syncToDisk } from '../common/disk.ts';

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

/** A backup or restore, as the operator asked for it. */
export interface Job {
  file: string;
  /** Whether the operator asked to overwrite what is in the way. */
  replace: boolean;
  /** Whether a backup may leave out files that the database names and the disk lacks. */
  skipMissing?: boolean;
  progress: ReportProgress;
}

export interface ArchiveWriter {
  addText(name: string, text: string): Promise<void>;
  addFile(name: string, file: fs.FileHandle): Promise<void>;
}

export interface ArchiveEntry {
  name: string;
  content: AsyncIterable<Buffer>;
}

/** Streams a .tar.gz. It takes the name `file` only once it is whole and on disk. */
export async function writeArchive<T>(
  file: string,
  fill: (archive: ArchiveWriter) => Promise<T>,
): Promise<T> {
  const draft = `${file}.${process.pid}.partial`;
  const output = await fs.open(draft, 'w', 0o600);
  const tar = pack();
  const written = pipeline(
    tar as unknown as Readable,
    // Most of the bytes are photos, which do not compress.
    createGzip({ level: constants.Z_BEST_SPEED }),
    output.createWriteStream({ flush: true }),
  );
  const add = (name: string, size: number, content: Iterable<Buffer> | Readable): Promise<void> =>
    pipeline(content, tar.entry({ name, size, mode: 0o600 }) as unknown as Writable);
  const filled = fill({
    addText: (name, text) => add(name, Buffer.byteLength(text), [Buffer.from(text)]),
    async addFile(name, handle) {
      const { size } = await handle.stat();
      await add(name, size, size === 0 ? [] : handle.createReadStream({ end: size - 1 }));
    },
  });
  try {
    await Promise.all([written, filled.then(() => tar.finalize())]);
    await fs.rename(draft, file);
    await syncToDisk(path.dirname(file));
    return await filled;
  } finally {
    tar.destroy();
    await Promise.allSettled([written, filled]);
    await fs.rm(draft, { force: true });
  }
}

/** Each entry must be read to its end. A damaged file may fail only after the last one, at its checksum. */
export async function* readArchive(file: string): AsyncGenerator<ArchiveEntry, void> {
  const tar = extract();
  const read = pipeline(createReadStream(file), createGunzip(), tar as unknown as Writable);
  read.catch(() => undefined);
  for await (const entry of tar) {
    if (entry.header.type === 'file')
      yield { name: entry.header.name, content: entry as AsyncIterable<Buffer> };
    else entry.resume();
  }
  await read;
}

export const rowCountOf = (manifest: Manifest): number =>
  manifest.tables.reduce((sum, { rows }) => sum + rows, 0);

/** Tells whether two keys are the same, and nothing else about them. */
export function fingerprintOf(secretKey: string | null): string | null {
  return secretKey && createHmac('sha256', secretKey).update('backup fingerprint').digest('hex').slice(0, 16);
}
