import { PAGE_SIZE, type ConversationRow } from '@sales-chat/core';
import { unbrokenThrough } from '@/services/history/merge';
import { listedRows } from '@/services/inbox/merge';
import { MAX_CACHED_HISTORIES } from '@/services/storage/cache';
import { editHistories, fetchNewestPage, historyOf, useHistories } from './histories';
import { knownRow, useInbox } from './inbox';

const PARALLEL_FETCHES = 3;

let isRunning = false;
/** Histories that events may not have kept current. */
let doubted = new Set<string>();

function waitingOnFirstPage(): ConversationRow[] {
  return listedRows(useInbox.getState().data, {})
    .slice(0, PAGE_SIZE)
    .filter(({ state }) => state === 'unanswered');
}

function isBehind({ id, version, lastSeq }: ConversationRow): boolean {
  const history = historyOf(id);
  return unbrokenThrough(history) < lastSeq || (doubted.has(id) && history.rowVersion !== version);
}

export function doubtHistories(): void {
  doubted = new Set(useHistories.getState().histories.keys());
}

/** Keeps the waiting clients on the first page readable, and so answerable, with no network. */
export async function prefetchWaitingHistories(): Promise<void> {
  if (isRunning) return;
  isRunning = true;
  const tried = new Set<string>();
  const attempt = ({ id, version }: ConversationRow): string => `${id} ${version}`;
  const next = (): ConversationRow | undefined =>
    waitingOnFirstPage().find(
      (row) => row.id !== useInbox.getState().openId && !tried.has(attempt(row)) && isBehind(row),
    );

  const work = async (): Promise<void> => {
    for (let row = next(); row; row = next()) {
      tried.add(attempt(row));
      await fetchNewestPage(row.id, { keepOlder: false });
      doubted.delete(row.id);
    }
  };
  await Promise.allSettled(Array.from({ length: PARALLEL_FETCHES }, work));
  isRunning = false;
  dropSpareHistories();
}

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
