import type { Dismissal, Message } from '@sales-chat/core';
import { create } from 'zustand';
import { historyApi } from '@/services/api/history';
import { knownRow, removingRowIfForbidden } from '@/stores/inbox/inbox';
import {
  EMPTY_HISTORY,
  withDismissals,
  withMessages,
  withNewestPage,
  withOlderPage,
  type History,
} from './merge';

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

export function receiveMessage(message: Message, requestedAt?: number): void {
  changeHistory(message.conversationId, (history) => withMessages(history, [message], requestedAt));
}

export function receiveDismissal(dismissal: Dismissal): void {
  changeHistory(dismissal.conversationId, (history) => withDismissals(history, [dismissal]));
}

export async function fetchNewestPage(id: string, { keepOlder }: { keepOlder: boolean }): Promise<void> {
  // Added before the request, so that events which arrive ahead of the answer are not lost.
  editHistories((histories) => {
    const history = historyOf(id);
    histories.delete(id);
    histories.set(id, history);
  });
  const rowVersion = knownRow(id)?.version ?? 0;
  await removingRowIfForbidden(id, async (requestedAt) => {
    const page = await historyApi.getHistory(id);
    changeHistory(id, (history) => ({
      ...withNewestPage(history, page, requestedAt, keepOlder),
      rowVersion,
    }));
  });
}

export async function fetchOlderPage(id: string): Promise<void> {
  const cursor = historyOf(id).olderCursor;
  if (cursor === null) return;
  await removingRowIfForbidden(id, async (requestedAt) => {
    const page = await historyApi.getHistory(id, cursor);
    changeHistory(id, (history) => withOlderPage(history, page, cursor, requestedAt));
  });
}
