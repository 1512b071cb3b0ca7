import { PAGE_SIZE, type Dismissal, type FollowUpMark, type Message } from '@sales-chat/core';
import { create } from 'zustand';
import { historyApi, type PagePlace } from '@/services/api/history';
import { knownRow, removingRowIfForbidden } from '@/stores/inbox/inbox';
import {
  EMPTY_HISTORY,
  newestPart,
  withDismissals,
  withMessages,
  withFollowUpMarks,
  withHistoryPage,
  type History,
} from './historyMerge';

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

export function receiveMessage(message: Message, requestedAt?: number): void {
  changeHistory(message.conversationId, (history) => withMessages(history, [message], requestedAt));
}

export function receiveDismissal(dismissal: Dismissal): void {
  changeHistory(dismissal.conversationId, (history) => withDismissals(history, [dismissal]));
}

export function receiveFollowUpMark(mark: FollowUpMark): void {
  changeHistory(mark.conversationId, (history) => withFollowUpMarks(history, [mark]));
}

/** Called before a request, so that events which arrive ahead of its answer are not lost. */
function keepHistory(id: string): void {
  editHistories((histories) => {
    const history = historyOf(id);
    histories.delete(id);
    histories.set(id, history);
  });
}

export async function fetchNewestPage(id: string): Promise<void> {
  keepHistory(id);
  const rowVersion = knownRow(id)?.version ?? 0;
  await removingRowIfForbidden(id, async (requestedAt) => {
    const page = await historyApi.getHistory(id);
    changeHistory(id, (history) => ({
      ...withHistoryPage(history, page, requestedAt),
      rowVersion,
      checkedAt: requestedAt,
    }));
  });
}

export async function fetchPage(id: string, place: PagePlace): Promise<void> {
  keepHistory(id);
  await removingRowIfForbidden(id, async (requestedAt) => {
    const page = await historyApi.getHistory(id, place);
    changeHistory(id, (history) => withHistoryPage(history, page, requestedAt));
  });
}

/** Lets go of the old pages of a conversation that nobody is reading. */
export function trimHistory(id: string): void {
  if (historyOf(id).messages.length > MAX_MESSAGES_WHILE_CLOSED)
    changeHistory(id, (history) => newestPart(history, MAX_MESSAGES_WHILE_CLOSED));
}
