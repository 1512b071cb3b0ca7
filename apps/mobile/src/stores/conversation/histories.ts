import {
  PAGE_SIZE,
  type Dismissal,
  type FollowUpMark,
  type HistoryPage,
  type Message,
} from '@sales-chat/core';
import { create } from 'zustand';
import { conversationPath, request } from '@/services/api/client';
import { defineCache, delayedSave, saveChanges } from '@/services/storage/recordStore';
import { knownRow, removingRowIfForbidden } from '@/stores/inbox/inbox';
import { perSession, watchSessionEnd } from '@/stores/session/session';
import { nextLogicalTime } from '@/utils/logicalClock';
import {
  EMPTY_HISTORY,
  newestPart,
  withDismissals,
  withFollowUpMarks,
  withHistoryPage,
  withMessages,
  type History,
} from './historyMerge';

/** A page of history, by where it lies from a message. */
export interface PageQuery {
  side: 'before' | 'around' | 'after';
  seq: number;
}

/** Room for a page of short messages. */
const MAX_CACHED_CHARACTERS = 32_000;
const MAX_MESSAGES_WHILE_CLOSED = 4 * PAGE_SIZE;

/** By conversation, the one fetched longest ago first. */
export const useHistories = create<{ histories: ReadonlyMap<string, History> }>(() => ({
  histories: new Map(),
}));

export function historyOf(id: string): History {
  return useHistories.getState().histories.get(id) ?? EMPTY_HISTORY;
}

export function useHistory(id: string): History {
  return useHistories(({ histories }) => histories.get(id) ?? EMPTY_HISTORY);
}

export function editHistories(edit: (histories: Map<string, History>) => void): void {
  const histories = new Map(useHistories.getState().histories);
  edit(histories);
  useHistories.setState({ histories });
}

/** Does nothing for a conversation whose history is not kept, or was dropped while the request ran. */
function changeHistory(id: string, change: (history: History) => History): void {
  const history = useHistories.getState().histories.get(id);
  if (history) editHistories((histories) => histories.set(id, change(history)));
}

export function receiveMessage(message: Message): void {
  changeHistory(message.conversationId, (history) => withMessages(history, [message]));
}

export function receiveDismissal(dismissal: Dismissal): void {
  changeHistory(dismissal.conversationId, (history) => withDismissals(history, [dismissal]));
}

export function receiveFollowUpMark(mark: FollowUpMark): void {
  changeHistory(mark.conversationId, (history) => withFollowUpMarks(history, [mark]));
}

function requestPage(id: string, query?: Record<string, string>): Promise<HistoryPage> {
  // The history is kept from now on, so that events which arrive ahead of the answer are not lost.
  editHistories((histories) => {
    histories.delete(id);
    histories.set(id, historyOf(id));
  });
  return removingRowIfForbidden(id, () => request('GET', `${conversationPath(id)}/messages`, { query }));
}

export async function fetchNewestPage(id: string): Promise<void> {
  const rowVersion = knownRow(id)?.version ?? 0;
  const checkedAt = nextLogicalTime();
  const page = await requestPage(id);
  changeHistory(id, (history) => ({ ...withHistoryPage(history, page, checkedAt), rowVersion, checkedAt }));
}

export async function fetchPage(id: string, { side, seq }: PageQuery): Promise<void> {
  const requestedAt = nextLogicalTime();
  const queries = {
    before: { cursor: `${seq}` },
    around: { around: `${seq}` },
    after: { cursor: `after${seq}` },
  };
  const page = await requestPage(id, queries[side]);
  changeHistory(id, (history) => withHistoryPage(history, page, requestedAt));
}

/** Lets go of the old pages of a conversation that nobody is reading. */
export function trimHistory(id: string): void {
  if (historyOf(id).messages.length > MAX_MESSAGES_WHILE_CLOSED)
    changeHistory(id, (history) => newestPart(history, MAX_MESSAGES_WHILE_CLOSED));
}

export const cachedHistories = defineCache<History>('history');

const onDisk = perSession<{ saved: ReadonlyMap<string, History> }>(() => ({ saved: new Map() }));

/** One that is only awaiting its first page is neither saved, nor preferred to the cache. */
const fetchedHistories = (): [string, History][] =>
  [...useHistories.getState().histories].filter(([, { fromSeq }]) => fromSeq !== null);

export async function loadHistories(userId: string): Promise<void> {
  const hasSessionEnded = watchSessionEnd();
  const cached = await cachedHistories.readAll(userId);
  if (hasSessionEnded()) return;
  onDisk().saved = cached;
  useHistories.setState(({ histories }) => ({
    histories: new Map([...histories, ...cached, ...fetchedHistories()]),
  }));
}

export const saveHistoriesSoon = delayedSave((userId: string) => {
  const [saved, current] = [onDisk().saved, new Map(fetchedHistories())];
  onDisk().saved = current;
  return saveChanges(cachedHistories, userId, { saved, current }, (history) =>
    newestPart(history, PAGE_SIZE, MAX_CACHED_CHARACTERS),
  );
});
