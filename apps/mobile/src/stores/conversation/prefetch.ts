import { PAGE_SIZE, type ConversationRow } from '@sales-chat/core';
import { throttle } from 'es-toolkit/function/throttle';
import { knownRow, useInbox } from '@/stores/inbox/inbox';
import { listedRows } from '@/stores/inbox/merge';
import { perSession } from '@/stores/session/session';
import { isOnline } from '@/stores/shared/connection';
import { bestEffort } from '@/utils/errors';
import { nextLogicalTime } from '@/utils/logicalClock';
import { editHistories, fetchNewestPage, historyOf, useHistories } from './histories';
import { isCompleteThrough } from './historyMerge';

const PARALLEL_FETCHES = 3;
const PREFETCH_DELAY_MS = 200;
const MAX_CACHED_HISTORIES = 70;

/** A history that was last fetched before the logical time `staleBefore` may have missed events. */
const prefetchState = perSession(() => ({ isRunning: false, staleBefore: 0 }));

function waitingOnFirstPage(): ConversationRow[] {
  return listedRows(useInbox.getState().data, {})
    .slice(0, PAGE_SIZE)
    .filter(({ state }) => state === 'unanswered');
}

function isBehind({ id, version, lastSeq }: ConversationRow): boolean {
  const history = historyOf(id);
  const mayHaveMissedEvents = (history.checkedAt ?? 0) < prefetchState().staleBefore;
  return !isCompleteThrough(history, lastSeq) || (mayHaveMissedEvents && history.rowVersion !== version);
}

export function markHistoriesStale(): void {
  prefetchState().staleBefore = nextLogicalTime();
}

/** Keeps the waiting clients on the first page readable, and so answerable, with no network. */
export async function prefetchWaitingHistories(): Promise<void> {
  const state = prefetchState();
  if (state.isRunning) return;
  state.isRunning = true;
  const tried = new Set<string>();
  const attempt = ({ id, version }: ConversationRow): string => `${id} ${version}`;
  const next = (): ConversationRow | undefined =>
    waitingOnFirstPage().find(
      (row) => row.id !== useInbox.getState().openId && !tried.has(attempt(row)) && isBehind(row),
    );

  const work = async (): Promise<void> => {
    for (let row = next(); row; row = next()) {
      tried.add(attempt(row));
      await fetchNewestPage(row.id);
    }
  };
  await bestEffort(...Array.from({ length: PARALLEL_FETCHES }, work));
  state.isRunning = false;
  dropSpareHistories();
}

export const prefetchSoon = throttle(
  () => {
    if (isOnline()) void prefetchWaitingHistories();
  },
  PREFETCH_DELAY_MS,
  { edges: ['trailing'] },
);

/** Drops those that the user may no longer see, and then the least recent beyond the limit. */
export function dropSpareHistories(): void {
  const { openId, data } = useInbox.getState();
  const ids = [...useHistories.getState().histories.keys()];
  const spare = ids.filter((id) => !knownRow(id) && (id !== openId || data.known.has(id)));
  const excess = ids.length - spare.length - MAX_CACHED_HISTORIES;
  if (excess > 0) {
    const needed = new Set([openId, ...spare, ...waitingOnFirstPage().map(({ id }) => id)]);
    spare.push(...ids.filter((id) => !needed.has(id)).slice(0, excess));
  }
  if (spare.length > 0) editHistories((histories) => spare.forEach((id) => histories.delete(id)));
}
