import fs from 'node:fs/promises';
import path from 'node:path';
import { hasErrorCode, StartupError } from './errors.ts';

/** For `.catch()`: a missing file gives null, and any other failure stays one. */
export function nullIfMissing(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT')) return null;
  throw error;
}

/** Where the embedded database is kept. */
export const databaseFolder = (dataDir: string): string => path.join(dataDir, 'database');

export async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
    await fs.access(dataDir, fs.constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `DATA_DIR must be a folder that this user can write to. ${(error as Error).message}`,
    );
  }
}

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export async function syncToDisk(target: string): Promise<void> {
  const isFolder = (await fs.stat(target)).isDirectory();
  // Windows cannot sync a folder.
  if (isFolder && process.platform === 'win32') return;
  const handle = await fs.open(target, isFolder ? 'r' : 'r+');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
