import fs from 'node:fs/promises';
import type { Attachment } from '@sales-chat/core';
import { syncToDisk } from '../common/disk.ts';
import type { Context } from '../context.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { anyOf } from '../database/queries.ts';
import { mediaFile, mediaFolder, mediaIdOf } from './locations.ts';

/** The file is on disk before any row says so. Gives its size. */
export async function writeMediaFile(
  { settings }: Context,
  id: string,
  content: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<number> {
  const file = mediaFile(settings, id);
  await fs.mkdir(mediaFolder(settings), { recursive: true, mode: 0o700 });
  try {
    await fs.writeFile(file, content, { mode: 0o600 });
    await syncToDisk(file);
  } catch (error) {
    await fs.rm(file, { force: true });
    throw error;
  }
  await syncToDisk(mediaFolder(settings));
  return (await fs.stat(file)).size;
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
