import { positionOf, type ConversationRow, type User } from '@sales-chat/core';
import { defineCache, delayedSave, SOLE_RECORD } from '@/services/storage/recordStore';
import { clockOffset, setClockOffset } from '@/stores/shared/clock';
import type { Feature } from '@/stores/shared/feature';
import {
  changeInbox,
  endBurstSoon,
  eraseRow,
  receiveRowEvent,
  removeRow,
  setInbox,
  setInboxFilters,
  useInbox,
} from './inbox';
import { EMPTY_INBOX, forNewRole, listedRows, listName, withCount, withRows } from './merge';

/** With the histories' limits, the cache takes at most about a third of what a browser or Android allows. */
const MAX_CACHED_ROWS = 100;

const cachedInbox = defineCache<{
  rows: ConversationRow[];
  isWholeList: boolean;
  unansweredCount: number;
  clockOffset: number;
}>('inbox');

async function loadInbox(user: User): Promise<void> {
  const inbox = (await cachedInbox.readAll(user.userId)).get(SOLE_RECORD);
  if (!inbox) return;
  const { rows, isWholeList, unansweredCount } = inbox;
  const last = rows.at(-1);
  const edge = last && !isWholeList ? positionOf(last) : null;
  // Older than anything that the server will say.
  const data = withCount(withRows(EMPTY_INBOX, user, rows, 0), { unansweredCount, countVersion: -1 });
  setInbox({
    data: { ...data, ranges: last || isWholeList ? { [listName({})]: { edge, cursor: null } } : {} },
  });
  setClockOffset(inbox.clockOffset);
}

const saveInboxSoon = delayedSave((userId: string) => {
  const { data } = useInbox.getState();
  const rows = listedRows(data, {});
  return cachedInbox.write(userId, SOLE_RECORD, {
    rows: rows.slice(0, MAX_CACHED_ROWS),
    isWholeList: data.ranges[listName({})]?.edge === null && rows.length <= MAX_CACHED_ROWS,
    unansweredCount: data.count?.value ?? 0,
    clockOffset: clockOffset(),
  });
});

export const inboxFeature: Feature = {
  load: loadInbox,
  start: ({ userId }) => [
    useInbox.subscribe(({ data }, before) => data !== before.data && saveInboxSoon(userId)),
    saveInboxSoon.cancel,
    endBurstSoon.cancel,
  ],
  events: {
    'conversation:updated': receiveRowEvent,
    'conversation:removed': ({ conversationId, version }) => removeRow(conversationId, { version }),
    'conversation:erased': ({ conversationId }) => eraseRow(conversationId),
    'inbox:count': (count) => changeInbox((data) => withCount(data, count)),
  },
  onRoleChange() {
    setInboxFilters({});
    changeInbox(forNewRole);
  },
  onBackground: saveInboxSoon.flush,
  reset: () => useInbox.setState(useInbox.getInitialState()),
};
