import fs from 'node:fs/promises';
import path from 'node:path';
import { nullIfMissing, syncToDisk } from '../common/disk.ts';
import type { ArchiveEntry, ArchiveWriter } from './archive.ts';
import type { ReportProgress } from './manifest.ts';

const MEDIA = 'media';

async function filesIn(folder: string): Promise<string[]> {
  const entries = await fs.readdir(folder, { recursive: true, withFileTypes: true }).catch(nullIfMissing);
  return (entries ?? [])
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)));
}

/** Gives the ids of those that are not on the disk. */
export async function addPhotos(
  archive: ArchiveWriter,
  dataDir: string,
  ids: string[],
  progress: ReportProgress,
): Promise<string[]> {
  const missing: string[] = [];
  for (const [index, id] of ids.entries()) {
    const file = await fs.open(path.join(dataDir, MEDIA, id)).catch(nullIfMissing);
    if (file) await archive.addFile(`${MEDIA}/${id}`, file).finally(() => file.close());
    else missing.push(id);
    progress('Photos', index + 1, ids.length);
  }
  return missing;
}

export async function removePhotos(dataDir: string, ids: string[]): Promise<void> {
  for (const id of ids) await fs.rm(path.join(dataDir, MEDIA, id), { force: true });
}

export async function stagePhoto(entry: ArchiveEntry, stagingDir: string): Promise<void> {
  const file = path.join(stagingDir, entry.name);
  if (!file.startsWith(path.join(stagingDir, MEDIA, path.sep)))
    throw new Error(`the entry ${entry.name} is unknown`);
  await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await fs.writeFile(file, entry.content, { mode: 0o600, flush: true });
}

/** A photo's name is its id, so one that is already there is the same photo. None is removed. */
export async function placeStagedPhotos(stagingDir: string, dataDir: string): Promise<void> {
  const folders = new Set([dataDir]);
  for (const name of await filesIn(stagingDir)) {
    const file = path.join(dataDir, name);
    await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await fs.rename(path.join(stagingDir, name), file);
    folders.add(path.dirname(file)).add(path.join(dataDir, MEDIA));
  }
  for (const folder of folders) await syncToDisk(folder);
}
