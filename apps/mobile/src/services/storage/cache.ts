import { conversationRow, dismissal, me, message } from '@sales-chat/core';
import { z } from 'zod';
import { defineShelf } from './shelf';

/** With these, the cache takes at most about a third of what a browser or Android allows. */
export const MAX_CACHED_ROWS = 100;
export const MAX_CACHED_HISTORIES = 70;
export const MAX_HISTORY_CHARACTERS = 24_000;

/** The id of the record on a shelf that holds only one. */
export const SOLE_RECORD = 'current';

export const meShelf = defineShelf('me', 1, me);

export const inboxShelf = defineShelf(
  'inbox',
  1,
  z.object({
    rows: z.array(conversationRow),
    isWholeList: z.boolean(),
    unansweredCount: z.int(),
    clockOffset: z.number(),
  }),
);

export const historyShelf = defineShelf(
  'history',
  1,
  z.object({
    messages: z.array(message).readonly(),
    dismissals: z.array(dismissal).readonly(),
    fromSeq: z.int().nullable(),
    olderCursor: z.string().nullable(),
    rowVersion: z.int(),
  }),
);

/** All of it can be fetched again. */
export async function clearCachedConversations(userId: string): Promise<void> {
  await Promise.all([inboxShelf.clear(userId), historyShelf.clear(userId)]);
}
