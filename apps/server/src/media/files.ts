import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { type Attachment, HOUR } from '@sales-chat/core';
import { nullIfMissing, syncToDisk } from '../common/disk.ts';
import type { Context } from '../context.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { anyOf } from '../database/queries.ts';
import { mediaFile, mediaFolder, mediaIdOf, partialFolder } from './locations.ts';

/** Longer than any upload or download lasts. */
const PARTIAL_FILE_LIFE_MS = HOUR;

/** Gives `use` a path of its own to write to, and removes that file unless it was kept. */
export async function withPartialFile<T>(
  { settings }: Context,
  use: (file: string) => Promise<T>,
): Promise<T> {
  await fs.mkdir(partialFolder(settings), { recursive: true, mode: 0o700 });
  const file = path.join(partialFolder(settings), randomUUID());
  await fs.writeFile(file, '', { mode: 0o600 });
  try {
    return await use(file);
  } finally {
    await fs.rm(file, { force: true });
  }
}

/** The file appears whole or not at all, is on disk before any row says so. Gives its size. */
export async function keepAsMedia({ settings }: Context, partialFile: string, id: string): Promise<number> {
  const kept = await fs.stat(mediaFile(settings, id)).catch(nullIfMissing);
  const { size } = await fs.stat(partialFile);
  // A download that runs twice never puts less in place of what came first.
  if (kept && kept.size >= size) return kept.size;
  await syncToDisk(partialFile);
  await fs.mkdir(mediaFolder(settings), { recursive: true, mode: 0o700 });
  await fs.rename(partialFile, mediaFile(settings, id));
  await syncToDisk(mediaFolder(settings));
  return size;
}

/** For those that a crash left behind. */
export async function removeOldPartialFiles({ settings }: Context): Promise<void> {
  for (const name of (await fs.readdir(partialFolder(settings)).catch(nullIfMissing)) ?? []) {
    const file = path.join(partialFolder(settings), name);
    const stats = await fs.stat(file).catch(nullIfMissing);
    if (stats && Date.now() - stats.mtimeMs > PARTIAL_FILE_LIFE_MS) await fs.rm(file, { force: true });
  }
}

export async function removeMediaFiles({ settings, log }: Context, ids: string[]): Promise<void> {
  for (const id of ids) {
    await fs.rm(mediaFile(settings, id), { force: true }).catch((error: unknown) => {
      log.warn({ err: error }, 'A media file could not be removed');
    });
  }
}

/** For a message that its sender deleted. */
export async function discardAttachments(changes: ChangeSet, attachments: Attachment[]): Promise<void> {
  const ids = attachments.flatMap(({ url }) => mediaIdOf(url) ?? []);
  if (ids.length === 0) return;
  await changes.tx.deleteFrom('media').where('id', '=', anyOf(ids)).execute();
  await changes.tx.deleteFrom('fetch_jobs').where('id', '=', anyOf(ids)).execute();
  changes.afterCommit.push(() => void removeMediaFiles(changes.context, ids));
}
