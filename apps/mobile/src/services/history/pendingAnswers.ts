import type { ConversationRow } from '@sales-chat/core';
import type { QueuedAction } from '../outbox/actions';
import type { History } from './merge';
import { unconfirmed } from './timeline';

/** Whether an answer that is still on its way covers all that the client has written. */
export function isEndOfWaitPending(
  row: ConversationRow,
  history: History,
  actions: readonly QueuedAction[],
): boolean {
  const { messages } = history;
  const queued = unconfirmed(history, actions).filter(({ failure }) => !failure);
  const isRetried = (id: string): boolean =>
    queued.some((action) => action.kind === 'retry' && action.messageId === id);
  const claims = [
    ...messages.flatMap(({ id, status, seenSeq }) =>
      status === 'pending' || isRetried(id) ? (seenSeq ?? 0) : [],
    ),
    ...queued.flatMap((action) => {
      const reachesBack =
        action.kind === 'dismissal' && (action.fromSeq ?? 0) <= (row.waitingFromSeq ?? Infinity);
      return action.kind === 'reply' || reachesBack ? action.seenSeq : [];
    }),
  ];
  const isHistoryBehind = (messages.at(-1)?.seq ?? 0) < row.lastSeq;
  const lastClientSeq = isHistoryBehind
    ? row.lastSeq
    : (messages.findLast(({ direction }) => direction === 'in')?.seq ?? 0);
  return claims.some((seenSeq) => seenSeq >= lastClientSeq);
}
