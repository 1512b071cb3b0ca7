// Times are in milliseconds.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MAX_REPLY_CHARACTERS = 4096;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTOS_PER_REPLY = 10;
export const PAGE_SIZE = 50;
/** Both channels take free-form replies for this long after the client's last message. */
export const REPLY_WINDOW_MS = DAY;
/** On social_dm a person's own reply is taken for this long, if the vendor has granted that. */
export const HUMAN_AGENT_WINDOW_MS = 7 * DAY;
/** How long a reply request waits for the channel before it answers `pending`. */
export const REPLY_WAIT_MS = 8000;

/** Names the data epoch that a request was made in. */
export const DATA_EPOCH_HEADER = 'x-data-epoch';
/** The epoch of data that has never been restored from a backup. */
export const FIRST_DATA_EPOCH = '0';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const MAX_SPANS_PER_DAY = 3;
export const MAX_CLOSED_DATES = 100;
export const MAX_DELAY_MINUTES = 1440;

export const MAX_FOLLOW_UP_NOTE_CHARACTERS = 200;
export const DISMISSAL_REASONS = ['nothing_to_answer', 'called', 'elsewhere', 'spam'] as const;
export const MAX_SAVED_REPLIES = 200;
export const MAX_SAVED_REPLY_TITLE_CHARACTERS = 60;
export const MIN_SEARCH_CHARACTERS = 2;
export const MAX_SEARCH_CHARACTERS = 100;

/** Counts as people and the channels do, so that an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
