import { PAGE_SIZE, rowSortKey, type User } from '@sales-chat/core';
import { newestPart, type History } from '@/services/history/merge';
import { EMPTY_INBOX, listName } from '@/services/inbox/inboxData';
import { listedRows, withCount, withRows } from '@/services/inbox/merge';
import {
  historyShelf,
  inboxShelf,
  MAX_CACHED_ROWS,
  MAX_HISTORY_CHARACTERS,
  SOLE_RECORD,
} from '@/services/storage/cache';
import { bestEffort, paced } from '@/utils/pace';
import { clockOffset, setClockOffset } from './clock';
import { useHistories } from './histories';
import { setInbox, useInbox } from './inbox';
import { currentUser } from './sessionState';

const SAVE_DELAY_MS = 400;

let savedHistories: ReadonlyMap<string, History> = new Map();

export async function loadCache(user: User): Promise<void> {
  const [inboxes, histories] = await Promise.all([
    inboxShelf.readAll(user.userId),
    historyShelf.readAll(user.userId),
  ]);
  const inbox = inboxes.get(SOLE_RECORD);
  if (inbox) {
    const { rows, isWholeList, unansweredCount } = inbox;
    const last = rows.at(-1);
    const edge = last && !isWholeList ? { key: rowSortKey(last), id: last.id } : null;
    const data = withCount(withRows(EMPTY_INBOX, user, rows), { unansweredCount, countVersion: -1 });
    setInbox({
      data: { ...data, extents: last || isWholeList ? { [listName({})]: { edge, cursor: null } } : {} },
    });
    setClockOffset(inbox.clockOffset);
  }
  savedHistories = histories;
  useHistories.setState({ histories });
}

function saveInbox(userId: string): Promise<void> {
  const { data } = useInbox.getState();
  const extent = data.extents[listName({})];
  const rows = listedRows(data, {});
  return inboxShelf.write(userId, SOLE_RECORD, {
    rows: rows.slice(0, MAX_CACHED_ROWS),
    isWholeList: extent?.edge === null && rows.length <= MAX_CACHED_ROWS,
    unansweredCount: data.count?.value ?? 0,
    clockOffset: clockOffset(),
  });
}

function saveHistories(userId: string): Promise<void>[] {
  const { histories } = useHistories.getState();
  const removals = [...savedHistories.keys()]
    .filter((id) => !histories.has(id))
    .map((id) => historyShelf.remove(userId, id));
  const writes = [...histories]
    .filter(([id, history]) => history !== savedHistories.get(id) && history.fromSeq !== null)
    .map(([id, history]) =>
      historyShelf.write(userId, id, newestPart(history, PAGE_SIZE, MAX_HISTORY_CHARACTERS)),
    );
  savedHistories = histories;
  return [...removals, ...writes];
}

export const saveCacheSoon = paced(() => {
  const userId = currentUser()?.userId;
  if (userId) void bestEffort(Promise.all([saveInbox(userId), ...saveHistories(userId)]));
}, SAVE_DELAY_MS);

export function stopCaching(): void {
  saveCacheSoon.cancel();
  savedHistories = new Map();
}
