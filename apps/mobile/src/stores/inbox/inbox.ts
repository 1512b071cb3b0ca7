import type { ConversationRow, InboxFilters, User } from '@sales-chat/core';
import { create } from 'zustand';
import { inboxApi } from '@/services/api/inbox';
import { currentUser } from '@/stores/session/session';
import { hasStatus } from '@/utils/errors';
import { nextLogicalTime } from '@/utils/logicalClock';
import type { Unsubscribe } from '@/utils/signal';
import { EMPTY_INBOX, listedRows, listName, withoutRow, withRows, type InboxData } from './merge';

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
  const { known, ranges } = state.data;
  const isSameList =
    known === before.data.known && ranges === before.data.ranges && state.filters === before.filters;
  if (isSameList) return useInbox.setState(change);
  const ids = listedRows(state.data, state.filters).map(({ id }) => id);
  const isSameOrder = ids.length === state.ids.length && ids.every((id, index) => id === state.ids[index]);
  useInbox.setState(isSameOrder ? change : { ...change, ids });
}

export function changeInbox(change: (data: InboxData, viewer: User) => InboxData): void {
  const viewer = currentUser();
  if (viewer) setInbox({ data: change(useInbox.getState().data, viewer) });
}

export function receiveRow(row: ConversationRow, requestedAt?: number): void {
  changeInbox((data, viewer) => withRows(data, viewer, [row], requestedAt));
}

/** Makes a call that answers with a row, and takes that row in. */
export async function requestRow(call: () => Promise<ConversationRow>): Promise<ConversationRow> {
  const requestedAt = nextLogicalTime();
  const row = await call();
  receiveRow(row, requestedAt);
  return row;
}

/** Replaces all the filters. The Inbox fetches the list if it has not got it. */
export function setInboxFilters(filters: InboxFilters): void {
  setInbox({ filters, error: null });
}

/** A 403 for a conversation means that it is no longer this user's to see. */
export async function removingRowIfForbidden<T>(
  id: string,
  call: (requestedAt: number) => Promise<T>,
): Promise<T> {
  const requestedAt = nextLogicalTime();
  try {
    return await call(requestedAt);
  } catch (error) {
    if (hasStatus(error, 403)) changeInbox((data) => withoutRow(data, id, { requestedAt }));
    throw error;
  }
}

export async function fetchRow(id: string): Promise<void> {
  await removingRowIfForbidden(id, () => requestRow(() => inboxApi.getConversation(id)));
}

export function assignConversation(id: string, userId: string | null): Promise<ConversationRow> {
  return requestRow(() => inboxApi.assign(id, userId));
}

/** Reports the last copy of each conversation that the user loses the right to see. */
export function onAccessLost(listener: (row: ConversationRow) => void): Unsubscribe {
  return useInbox.subscribe(({ data: { known } }, { data: { known: before } }) => {
    if (known === before) return;
    for (const { id, row } of known.values()) {
      const lost = row === null && before.get(id)?.row;
      if (lost) listener(lost);
    }
  });
}

export function knownRow(id: string): ConversationRow | undefined {
  return useInbox.getState().data.known.get(id)?.row ?? undefined;
}

export function useRow(id: string): ConversationRow | undefined {
  return useInbox(({ data }) => data.known.get(id)?.row ?? undefined);
}

/** Whether the user has lost the right to see it. */
export function useIsAccessLost(id: string): boolean {
  return useInbox(({ data }) => data.known.get(id)?.row === null);
}

/** Whether the list on screen is known to its end. */
export function useIsListWhole(): boolean {
  return useInbox(
    ({ data, filters }) => (data.ranges[listName(filters)] ?? data.ranges[listName({})])?.edge === null,
  );
}

/** The server's count of all that the user may see, not the number of rows loaded. */
export function useUnansweredCount(): number {
  return useInbox(({ data }) => data.count?.value ?? 0);
}
