import type { ConversationRow, ErasureList, InboxFilters, User } from '@sales-chat/core';
import { throttle } from 'es-toolkit/function/throttle';
import { create } from 'zustand';
import { conversationPath, request } from '@/services/api/client';
import { currentUser, perSession } from '@/stores/session/session';
import type { Unsubscribe } from '@/stores/shared/feature';
import { hasStatus } from '@/utils/errors';
import { nextLogicalTime } from '@/utils/logicalClock';
import {
  EMPTY_INBOX,
  ERASED_VERSION,
  listedRows,
  listName,
  mergeRemoval,
  mergeRow,
  withRows,
  type InboxData,
  type KnownRow,
  type RemovalProof,
} from './merge';

/** Showing a change sorts the whole list, so past this many at once they are shown together. */
const CHANGES_SHOWN_SINGLY = 10;
const BURST_MS = 50;

interface InboxState {
  data: InboxData;
  filters: InboxFilters;
  /** The rows on the list, in order. The same array for as long as the order holds. */
  ids: string[];
  /** Why the latest fetch of the list failed, if it did. */
  error: unknown;
  /** The latest refresh failed, so changes may have been missed. */
  mayBeOld: boolean;
  /** The conversation on screen. */
  openId: string | null;
}

export const useInbox = create<InboxState>(() => ({
  data: EMPTY_INBOX,
  filters: {},
  ids: [],
  error: null,
  mayBeOld: false,
  openId: null,
}));

export function setInbox(change: Partial<Pick<InboxState, 'data' | 'filters' | 'error' | 'mayBeOld'>>): void {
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

/** `unshown` are the rows of a burst that are merged, but not yet in the store. */
const burst = perSession(() => ({ changes: 0, unshown: new Map<string, KnownRow>() }));

export function changeInbox(change: (data: InboxData, viewer: User) => InboxData = (data) => data): void {
  const viewer = currentUser();
  if (!viewer) return;
  const { data } = useInbox.getState();
  const { unshown } = burst();
  const current = unshown.size > 0 ? { ...data, known: new Map([...data.known, ...unshown]) } : data;
  unshown.clear();
  setInbox({ data: change(current, viewer) });
}

export const endBurstSoon = throttle(
  () => {
    burst().changes = 0;
    if (burst().unshown.size > 0) changeInbox();
  },
  BURST_MS,
  { edges: ['trailing'] },
);

function heldRow(id: string): KnownRow | undefined {
  return burst().unshown.get(id) ?? useInbox.getState().data.known.get(id);
}

function changeRow(row: KnownRow): void {
  burst().unshown.set(row.id, row);
  if (++burst().changes <= CHANGES_SHOWN_SINGLY) changeInbox();
  endBurstSoon();
}

export function receiveRowEvent(row: ConversationRow): void {
  const viewer = currentUser();
  if (viewer) changeRow(mergeRow(heldRow(row.id), viewer, row, nextLogicalTime()));
}

export function removeRow(id: string, proof: RemovalProof): void {
  changeRow(mergeRemoval(heldRow(id), id, proof));
}

export function eraseRow(id: string): void {
  removeRow(id, { version: ERASED_VERSION });
}

/** Makes a request that answers with a row, and merges that row. */
export async function requestRow(...args: Parameters<typeof request>): Promise<ConversationRow> {
  const requestedAt = nextLogicalTime();
  const row = await request<ConversationRow>(...args);
  changeInbox((data, viewer) => withRows(data, viewer, [row], requestedAt));
  return row;
}

/** Replaces all the filters. The Inbox fetches the list if it has not got it. */
export function setInboxFilters(filters: InboxFilters): void {
  setInbox({ filters, error: null });
}

export async function fetchErasures(): Promise<ErasureList['items']> {
  return (await request<ErasureList>('GET', '/erasures')).items;
}

/** A 403 for a conversation means that it is no longer this user's to see. */
export async function removingRowIfForbidden<T>(id: string, call: () => Promise<T>): Promise<T> {
  const requestedAt = nextLogicalTime();
  try {
    return await call();
  } catch (error) {
    if (!hasStatus(error, 403)) throw error;
    // The server refuses an erased conversation just as it does someone else's.
    const erasures = await fetchErasures().catch(() => []);
    if (erasures.some(({ conversationId }) => conversationId === id)) eraseRow(id);
    else removeRow(id, { requestedAt });
    throw error;
  }
}

export async function fetchRow(id: string): Promise<void> {
  await removingRowIfForbidden(id, () => requestRow('GET', conversationPath(id)));
}

export function assignConversation(id: string, userId: string | null): Promise<ConversationRow> {
  return requestRow('POST', `${conversationPath(id)}/assign`, { body: { userId } });
}

/** Reports the last copy of each conversation that the user loses the right to see, unless it was erased. */
export function onAccessLost(listener: (row: ConversationRow) => void): Unsubscribe {
  return useInbox.subscribe(({ data: { known } }, { data: { known: before } }) => {
    if (known === before) return;
    for (const { id, row, version } of known.values()) {
      const lost = row === null && version !== ERASED_VERSION && before.get(id)?.row;
      if (lost) listener(lost);
    }
  });
}

export function knownRow(id: string): ConversationRow | undefined {
  return heldRow(id)?.row ?? undefined;
}

export function useRow(id: string): ConversationRow | undefined {
  return useInbox(({ data }) => data.known.get(id)?.row ?? undefined);
}

export function isErased(id: string): boolean {
  return heldRow(id)?.version === ERASED_VERSION;
}

/** Whether the user has lost the right to see it, or it was erased. */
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
