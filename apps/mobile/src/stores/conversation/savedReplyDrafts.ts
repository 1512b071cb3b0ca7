import type { SavedReply } from '@sales-chat/core';
import { knownRow } from '@/stores/inbox/inbox';
import { fillInName } from '@/stores/savedReplies/clientName';
import { findSavedReplies, heldSavedReplies } from '@/stores/savedReplies/savedReplies';
import { changeDraft, draftOf } from './drafts';

/** A last line that begins with a slash. */
const SLASH_LINE = /(^|\n)\/([^\n]*)$/;

/** What follows the slash, or null if the draft is not asking for a saved reply. */
export const slashQuery = (text: string): string | null => SLASH_LINE.exec(text)?.[2] ?? null;

/** Adds it to what is typed, in place of a line that asked for it. */
export function insertSavedReply(conversationId: string, { text }: SavedReply): void {
  const row = knownRow(conversationId);
  if (!row) return;
  const typed = draftOf(conversationId).text.replace(SLASH_LINE, '$1');
  const gap = /\S$/.test(typed) ? ' ' : '';
  changeDraft(conversationId, { text: typed + gap + fillInName(text, row.contact) });
}

/** Takes the best match for a slash, so that Enter does not send "/price" to a client. False if there is none. */
export function completeSlash(conversationId: string): boolean {
  const query = slashQuery(draftOf(conversationId).text);
  const [best] = query === null ? [] : findSavedReplies(heldSavedReplies(), query);
  if (best) insertSavedReply(conversationId, best);
  return best !== undefined;
}
