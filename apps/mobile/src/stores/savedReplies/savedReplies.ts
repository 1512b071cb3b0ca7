import type { NewSavedReply, SavedReply } from '@sales-chat/core';
import * as z from 'zod/mini';
import { savedRepliesApi } from '@/services/api/savedReplies';
import { currentUser, isHead } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { defineStoredList, queryClient } from '@/stores/shared/queries';

const LIST_NAME = 'saved-replies';

const savedReplyList = defineStoredList<SavedReply>({
  name: LIST_NAME,
  fetchList: savedRepliesApi.list,
  idOf: ({ id }) => id,
  isAllowed: () => Boolean(currentUser()?.role),
  storedItem: z.looseObject({ id: z.string(), title: z.string(), text: z.string(), by: z.string() }),
});

export const useSavedReplies = savedReplyList.useList;

export const heldSavedReplies = (): SavedReply[] => queryClient.getQueryData<SavedReply[]>([LIST_NAME]) ?? [];

export const mayChange = ({ by }: SavedReply): boolean => isHead() || by === currentUser()?.userId;

/** With no `id`, it adds one. */
export async function saveReply(reply: NewSavedReply, id?: string): Promise<void> {
  savedReplyList.upsert(await (id ? savedRepliesApi.change(id, reply) : savedRepliesApi.add(reply)));
}

export async function deleteSavedReply(id: string): Promise<void> {
  await savedRepliesApi.remove(id);
  await savedReplyList.refresh();
}

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Whatever the letter case and accents. Titles that begin with it come first, then other titles, then texts. */
export function findSavedReplies(replies: SavedReply[], query: string): SavedReply[] {
  const wanted = plain(query.trim());
  const found = [
    ...replies.filter(({ title }) => plain(title).startsWith(wanted)),
    ...replies.filter(({ title }) => plain(title).includes(wanted)),
    ...replies.filter(({ text }) => plain(text).includes(wanted)),
  ];
  return [...new Set(found)];
}

export const savedRepliesFeature: Feature = {
  ...savedReplyList.feature,
  events: { 'saved-replies:changed': () => void savedReplyList.refresh() },
};
