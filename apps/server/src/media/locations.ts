import path from 'node:path';
import { MINUTE } from '@sales-chat/core';
import { sameSecret } from '../common/vault.ts';
import type { Context } from '../context.ts';
import { isId } from '../database/queries.ts';
import type { Settings } from '../settings/settings.ts';

const LINK_LIFE_MS = 10 * MINUTE;

export const mediaFolder = ({ dataDir }: Pick<Settings, 'dataDir'>): string => path.join(dataDir, 'media');
export const mediaFile = (settings: Pick<Settings, 'dataDir'>, id: string): string =>
  path.join(mediaFolder(settings), id);
/** Uploads and downloads that are under way. No backup holds them. */
export const partialFolder = ({ dataDir }: Pick<Settings, 'dataDir'>): string =>
  path.join(dataDir, 'partial');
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
