import { WAITING_KEYS_END } from '@sales-chat/core';
import { useEffect } from 'react';
import { switchToConversation } from '@/routes';
import { knownRow, useInbox } from '@/stores/inbox/inbox';
import { loadNextPage } from '@/stores/inbox/loading';
import { listName } from '@/stores/inbox/merge';
import type { QueuedAction } from '@/stores/conversation/actions';
import { isBeingAnswered, useQueue } from '@/stores/conversation/queue';

/** A client whose answer is on its way from this phone is passed over, or offline Next would go in circles. */
function nextWait(currentId: string, ids: string[], actions: readonly QueuedAction[]): string | undefined {
  const first = ids.find((id) => id !== currentId && !isBeingAnswered(id, actions));
  return first && knownRow(first)?.state === 'unanswered' ? first : undefined;
}

export function useHasNextWait(conversationId: string): boolean {
  const actions = useQueue((state) => state.actions);
  const hasNext = useInbox(({ ids }) => nextWait(conversationId, ids, actions) !== undefined);
  const edge = useInbox(({ data, filters }) => data.ranges[listName(filters)]?.edge);
  // Someone who goes from Next to Next never scrolls the Inbox, which is what loads its pages.
  useEffect(() => {
    if (!hasNext && edge && edge.key < WAITING_KEYS_END) void loadNextPage();
  }, [hasNext, edge]);
  return hasNext;
}

/** Opens the longest other wait in the Inbox, under its filters. */
export function openNextWait(conversationId: string): void {
  const next = nextWait(conversationId, useInbox.getState().ids, useQueue.getState().actions);
  if (next) switchToConversation(next);
}
