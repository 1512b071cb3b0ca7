import type { Dismissal, Message } from '@sales-chat/core';
import { create } from 'zustand';
import { api, hasStatus } from '@/services/api';
import {
  EMPTY_HISTORY,
  withDismissals,
  withMessages,
  withNewestPage,
  withOlderPage,
  type History,
} from '@/services/history/merge';
import { withoutRow } from '@/services/inbox/merge';
import { nextMoment } from '@/services/moments';
import { changeInbox, knownRow, requestRow } from './inbox';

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

export function resetHistories(): void {
  useHistories.setState({ histories: new Map() });
}

/** Does nothing for a conversation whose history is not kept, or was dropped while the request ran. */
function changeHistory(id: string, change: (history: History) => History): void {
  const history = useHistories.getState().histories.get(id);
  if (history) editHistories((histories) => histories.set(id, change(history)));
}

export function receiveMessage(message: Message, askedAt?: number): void {
  changeHistory(message.conversationId, (history) => withMessages(history, [message], askedAt));
}

export function receiveDismissal(dismissal: Dismissal): void {
  changeHistory(dismissal.conversationId, (history) => withDismissals(history, [dismissal]));
}

/** A 403 for a conversation means that it is no longer this user's to see. */
export async function withdrawingIfForbidden<T>(
  id: string,
  call: (askedAt: number) => Promise<T>,
): Promise<T> {
  const askedAt = nextMoment();
  try {
    return await call(askedAt);
  } catch (error) {
    if (hasStatus(error, 403)) changeInbox((data) => withoutRow(data, id, { askedAt }));
    throw error;
  }
}

export async function fetchRow(id: string): Promise<void> {
  await withdrawingIfForbidden(id, () => requestRow(() => api.getConversation(id)));
}

export async function fetchNewestPage(id: string, { keepOlder }: { keepOlder: boolean }): Promise<void> {
  // Kept from now on, so that events which beat the answer are not lost.
  editHistories((histories) => {
    const history = historyOf(id);
    histories.delete(id);
    histories.set(id, history);
  });
  const rowVersion = knownRow(id)?.version ?? 0;
  await withdrawingIfForbidden(id, async (askedAt) => {
    const page = await api.getHistory(id);
    changeHistory(id, (history) => ({ ...withNewestPage(history, page, askedAt, keepOlder), rowVersion }));
  });
}

export async function fetchOlderPage(id: string): Promise<void> {
  const cursor = historyOf(id).olderCursor;
  if (cursor === null) return;
  await withdrawingIfForbidden(id, async (askedAt) => {
    const page = await api.getHistory(id, cursor);
    changeHistory(id, (history) => withOlderPage(history, page, cursor, askedAt));
  });
}
