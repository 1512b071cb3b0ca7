import type { Contact, NewSavedReply, SavedReply } from '@sales-chat/core';
import { request } from '@/services/api/client';
import { knownRow } from '@/stores/inbox/inbox';
import { currentUser, isHead } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { defineCachedList } from '@/stores/shared/queries';
import { withoutCaseOrAccents } from '@/utils/foldText';
import { changeDraft, draftOf } from './drafts';

const savedReplyList = defineCachedList<SavedReply>(
  '/saved-replies',
  ({ id }) => id,
  () => Boolean(currentUser()?.role),
);

export const useSavedReplies = savedReplyList.useList;

export const mayChange = ({ by }: SavedReply): boolean => isHead() || by === currentUser()?.userId;

/** What is typed in the form, and either the reply that it changes or the id that makes adding safe to repeat. */
export type Editing = NewSavedReply & { was?: SavedReply; clientId?: string };

export async function saveReply(editing: Editing): Promise<void> {
  const { was } = editing;
  const [method, path] = was ? ['PATCH', `/saved-replies/${was.id}`] : ['POST', '/saved-replies'];
  savedReplyList.upsert(await request(method, path, { body: editing }));
}

export async function fetchSavedReply({ id }: SavedReply): Promise<SavedReply | undefined> {
  await savedReplyList.refresh();
  return savedReplyList.items().find((reply) => reply.id === id);
}

export async function deleteSavedReply(id: string): Promise<void> {
  await request('DELETE', `/saved-replies/${id}`);
  await savedReplyList.refresh();
}

/** Whatever the letter case and accents. Titles that begin with it come first, then other titles, then texts. */
export function findSavedReplies(replies: SavedReply[], query: string): SavedReply[] {
  const wanted = withoutCaseOrAccents(query.trim());
  const found = [
    ...replies.filter(({ title }) => withoutCaseOrAccents(title).startsWith(wanted)),
    ...replies.filter(({ title }) => withoutCaseOrAccents(title).includes(wanted)),
    ...replies.filter(({ text }) => withoutCaseOrAccents(text).includes(wanted)),
  ];
  return [...new Set(found)];
}

/** Null for a client known only by a number, a username or the server's "Client 1234". */
export function nameToGreet({ name, username, externalId }: Contact): string | null {
  const isStandIn = name === `@${username}` || name === `Client ${externalId.slice(-4)}`;
  return isStandIn || !/\p{L}/u.test(name) ? null : name;
}

/** With no name to use, the slot goes with its comma: "Thanks, {name}!" becomes "Thanks!". */
export function fillInName(text: string, contact: Contact): string {
  const name = nameToGreet(contact);
  if (name) return text.replace(/\{name\}/gi, () => name);
  return text
    .replace(
      /(^|[.!?] +)([¡¿]?)\{name\}[,:!.]? *([¡¿]?.?)/gim,
      (_slot, before: string, _opening, next: string) => before + next.toUpperCase(),
    )
    .replace(/,? ?\{name\}/gi, '');
}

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
  const [best] = query === null ? [] : findSavedReplies(savedReplyList.items(), query);
  if (best) insertSavedReply(conversationId, best);
  return best !== undefined;
}

export const savedRepliesFeature: Feature = {
  events: { 'saved-replies:changed': savedReplyList.refresh },
  onResync: savedReplyList.refresh,
};
