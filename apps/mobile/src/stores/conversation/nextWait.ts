import { replyWindowAt, WAITING_KEYS_END, type ConversationRow } from '@sales-chat/core';
import { useEffect } from 'react';
import { knownRow, useInbox } from '@/stores/inbox/inbox';
import { loadNextPage } from '@/stores/inbox/loading';
import { listName } from '@/stores/inbox/merge';
import { perSession } from '@/stores/session/session';
import { serverNow } from '@/stores/shared/clock';
import { historyOf, useHistories } from './histories';
import { actionsOf, useQueue } from './queue';
import { hasNoTemplates, useTemplates } from './templates';
import { isEndOfWaitPending } from './timeline';

/** When each opened conversation's wait began. A client who writes again after an answer has a new wait. */
const openedWaits = perSession(() => new Map<string, string | null>());

export const forgetOpenedWaits = (): void => openedWaits().clear();

function isPassedOver(row: ConversationRow): boolean {
  const window = replyWindowAt(row, serverNow());
  return (
    openedWaits().get(row.id) === row.unansweredSince ||
    window === 'closed' ||
    (window === 'template' && hasNoTemplates(row.channelId)) ||
    isEndOfWaitPending(row, historyOf(row.id), actionsOf(row.id))
  );
}

function nextWait(openId: string): ConversationRow | undefined {
  for (const id of useInbox.getState().ids) {
    const row = knownRow(id);
    if (row?.state !== 'unanswered') break;
    if (id !== openId && !isPassedOver(row)) return row;
  }
  return undefined;
}

/** Where Next leads from the open conversation: the longest wait, under the Inbox's filters, that is not passed over. */
export function useNextWait(open: ConversationRow): string | undefined {
  const findNext = (): ConversationRow | undefined => nextWait(open.id);
  // A change in any of the three can change the answer.
  useQueue(findNext);
  useHistories(findNext);
  const next = useInbox(findNext);
  useTemplates(next ?? open, next !== undefined && replyWindowAt(next, serverNow()) === 'template');

  useEffect(() => void openedWaits().set(open.id, open.unansweredSince), [open]);

  const edge = useInbox(({ data, filters }) => data.ranges[listName(filters)]?.edge);
  // Someone who goes from Next to Next never scrolls the Inbox, which is what loads its pages.
  useEffect(() => {
    if (!next && edge && edge.key < WAITING_KEYS_END) void loadNextPage();
  }, [next, edge]);
  return next?.id;
}
