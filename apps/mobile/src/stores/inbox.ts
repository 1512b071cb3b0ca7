import type { ConversationRow, InboxFilters, User } from '@sales-chat/core';
import { create } from 'zustand';
import { EMPTY_INBOX, listName, type InboxData } from '@/services/inbox/inboxData';
import { listedRows, withRows } from '@/services/inbox/merge';
import { nextMoment } from '@/services/moments';
import { currentUser } from './sessionState';

interface InboxState {
  data: InboxData;
  filters: InboxFilters;
  /** The rows on the list, in order. The same array for as long as the order holds. */
  ids: string[];
  /** Why the latest fetch of the list failed, if it did. */
  error: unknown;
  /** The conversation on screen. */
  openId: string | null;
}

export const useInbox = create<InboxState>(() => ({
  data: EMPTY_INBOX,
  filters: {},
  ids: [],
  error: null,
  openId: null,
}));

export function setInbox(change: Partial<Pick<InboxState, 'data' | 'filters' | 'error'>>): void {
  const before = useInbox.getState();
  const state = { ...before, ...change };
  const { known, extents } = state.data;
  const isSameList =
    known === before.data.known && extents === before.data.extents && state.filters === before.filters;
  if (isSameList) return useInbox.setState(change);
  const ids = listedRows(state.data, state.filters).map(({ id }) => id);
  const isSameOrder = ids.length === state.ids.length && ids.every((id, index) => id === state.ids[index]);
  useInbox.setState(isSameOrder ? change : { ...change, ids });
}

export function changeInbox(change: (data: InboxData, viewer: User) => InboxData): void {
  const viewer = currentUser();
  if (viewer) setInbox({ data: change(useInbox.getState().data, viewer) });
}

export function receiveRow(row: ConversationRow, askedAt?: number): void {
  changeInbox((data, viewer) => withRows(data, viewer, [row], askedAt));
}

/** Makes a call that answers with a row, and takes that row in. */
export async function requestRow(call: () => Promise<ConversationRow>): Promise<ConversationRow> {
  const askedAt = nextMoment();
  const row = await call();
  receiveRow(row, askedAt);
  return row;
}

/** Replaces all the filters. The Inbox fetches the list if it has not got it. */
export function setInboxFilters(filters: InboxFilters): void {
  setInbox({ filters, error: null });
}

export function resetInbox(): void {
  useInbox.setState(useInbox.getInitialState());
}

export function knownRow(id: string): ConversationRow | undefined {
  return useInbox.getState().data.known.get(id)?.row ?? undefined;
}

export function useRow(id: string): ConversationRow | undefined {
  return useInbox(({ data }) => data.known.get(id)?.row ?? undefined);
}

/** Whether the user has lost the right to see it. */
export function useIsWithdrawn(id: string): boolean {
  return useInbox(({ data }) => data.known.get(id)?.row === null);
}

/** Whether the list on screen is known to its end. */
export function useIsListWhole(): boolean {
  return useInbox(
    ({ data, filters }) => (data.extents[listName(filters)] ?? data.extents[listName({})])?.edge === null,
  );
}

/** The server's count of all that the user may see, not the number of rows loaded. */
export function useUnansweredCount(): number {
  return useInbox(({ data }) => data.count?.value ?? 0);
}
