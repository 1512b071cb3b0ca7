/** Where media files lie, their addresses, and how they are kept and removed. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { type Attachment, HOUR, MINUTE } from '@sales-chat/core';
import { nullIfMissing, syncToDisk } from '../common/disk.ts';
import { sameSecret } from '../common/vault.ts';
import type { Context } from '../context.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { anyOf, isId } from '../database/queries.ts';
import type { Settings } from '../settings/settings.ts';

const LINK_LIFE_MS = 10 * MINUTE;
/** Longer than any upload or download lasts. */
const PARTIAL_FILE_LIFE_MS = HOUR;

export const mediaFolder = ({ dataDir }: Settings): string => path.join(dataDir, 'media');
export const mediaFile = (settings: Settings, id: string): string => path.join(mediaFolder(settings), id);
/** Uploads and downloads that are under way. No backup holds them. */
const partialFolder = ({ dataDir }: Settings): string => path.join(dataDir, 'partial');
export const mediaPath = (id: string): string => `/media/${id}`;

/** Null for any address but one of this server's media. */
export function mediaIdOf(url: string): string | null {
  const id = /^\/media\/(.+)$/.exec(url)?.[1];
  return isId(id) ? id.toLowerCase() : null;
}

/** `name` is for a channel that names a file after its address. It is not signed, and opens nothing. */
export function signedMediaPath({ vault, now }: Context, id: string, name?: string): string {
  const expires = String(now().getTime() + LINK_LIFE_MS);
  const named = name ? `/file/${encodeURIComponent(name)}` : '';
  return `${mediaPath(id)}${named}?expires=${expires}&signature=${vault.sign('media', id, expires)}`;
}

export function isValidLink(
  { vault, now }: Context,
  id: string,
  expires: string,
  signature: string,
): boolean {
  return Number(expires) > now().getTime() && sameSecret(signature, vault.sign('media', id, expires));
}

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

/** The file appears whole or not at all, and is on disk before any row says so. Gives its size. */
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
