export const MAX_REPLY_CHARACTERS = 4096;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTOS_PER_REPLY = 10;
export const PAGE_SIZE = 50;
/** Both channels take free-form replies for this long after the client's last message. */
export const REPLY_WINDOW_MS = 24 * 60 * 60 * 1000;
/** How long a reply request waits for the channel before it answers `pending`. */
export const REPLY_WAIT_MS = 8000;

/** Counts as people and the channels do, so that an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
