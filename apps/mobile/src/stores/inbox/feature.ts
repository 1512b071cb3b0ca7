import {
  rowSortKey,
  type ChannelType,
  type ContentKind,
  type ConversationRow,
  type User,
} from '@sales-chat/core';
import { throttle } from 'es-toolkit/function/throttle';
import * as z from 'zod/mini';
import {
  CACHE_SAVE_DELAY_MS,
  defineRecordStore,
  flagOrFalse,
  nullableText,
  openEnum,
  SOLE_RECORD,
  textOrNull,
} from '@/services/storage/recordStore';
import { currentUser } from '@/stores/session/session';
import { clockOffset, setClockOffset } from '@/stores/shared/clock';
import type { Feature } from '@/stores/shared/feature';
import { bestEffort } from '@/utils/errors';
import {
  changeInbox,
  endBurstSoon,
  eraseRow,
  receiveRow,
  removeRow,
  setInbox,
  setInboxFilters,
  useInbox,
} from './inbox';
import { EMPTY_INBOX, forNewRole, listedRows, listName, withCount, withRows } from './merge';

/** With the histories' limits, the cache takes at most about a third of what a browser or Android allows. */
const MAX_CACHED_ROWS = 100;

const storedRow: z.ZodMiniType<ConversationRow> = z.looseObject({
  id: z.string(),
  companyId: z.string(),
  channelId: z.string(),
  channelType: openEnum<ChannelType>(),
  contactId: z.string(),
  contact: z.looseObject({
    id: z.string(),
    companyId: z.string(),
    channelId: z.string(),
    externalId: z.string(),
    name: z.string(),
    avatarUrl: nullableText,
    phone: nullableText,
    username: nullableText,
  }),
  assignedTo: nullableText,
  assigneeName: nullableText,
  lastSeq: z.int(),
  lastMessageAt: z.string(),
  lastPreview: z.string(),
  lastPreviewKind: openEnum<ContentKind>(),
  lastPreviewDirection: openEnum<ConversationRow['lastPreviewDirection']>(),
  lastInboundAt: nullableText,
  state: openEnum<ConversationRow['state']>(),
  unansweredSince: nullableText,
  waitingFromSeq: z.nullable(z.int()),
  answeredBy: nullableText,
  answeredAt: nullableText,
  dismissedBy: nullableText,
  dismissalId: nullableText,
  notDelivered: z.boolean(),
  assigneeAway: flagOrFalse,
  waitingFor: z._default(z.nullable(openEnum<'client' | 'follow_up'>()), null),
  dueNote: textOrNull,
  overdue: flagOrFalse,
  followUp: z._default(
    z.nullable(
      z.looseObject({
        id: z.string(),
        dueAt: z.string(),
        note: nullableText,
        by: z.string(),
        byName: z.string(),
      }),
    ),
    null,
  ),
  version: z.int(),
});

export const storedInbox = defineRecordStore(
  'inbox',
  1,
  z.object({
    rows: z.array(storedRow),
    isWholeList: z.boolean(),
    unansweredCount: z.int(),
    clockOffset: z.number(),
  }),
);

export async function loadCachedInbox(user: User): Promise<void> {
  const inbox = (await storedInbox.readAll(user.userId)).get(SOLE_RECORD);
  if (!inbox) return;
  const { rows, isWholeList, unansweredCount } = inbox;
  const last = rows.at(-1);
  const edge = last && !isWholeList ? { key: rowSortKey(last), id: last.id } : null;
  const data = withCount(withRows(EMPTY_INBOX, user, rows), { unansweredCount, countVersion: -1 });
  setInbox({
    data: { ...data, ranges: last || isWholeList ? { [listName({})]: { edge, cursor: null } } : {} },
  });
  setClockOffset(inbox.clockOffset);
}

function saveInbox(userId: string): Promise<void> {
  const { data } = useInbox.getState();
  const range = data.ranges[listName({})];
  const rows = listedRows(data, {});
  return storedInbox.write(userId, SOLE_RECORD, {
    rows: rows.slice(0, MAX_CACHED_ROWS),
    isWholeList: range?.edge === null && rows.length <= MAX_CACHED_ROWS,
    unansweredCount: data.count?.value ?? 0,
    clockOffset: clockOffset(),
  });
}

export const saveInboxSoon = throttle(
  () => {
    const user = currentUser();
    if (user) void bestEffort(saveInbox(user.userId));
  },
  CACHE_SAVE_DELAY_MS,
  { edges: ['trailing'] },
);

export const inboxFeature: Feature = {
  load: loadCachedInbox,
  start: () => [
    useInbox.subscribe(({ data }, before) => data !== before.data && saveInboxSoon()),
    saveInboxSoon.cancel,
    endBurstSoon.cancel,
  ],
  events: {
    'conversation:updated': (row) => receiveRow(row),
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
  eraseCache: storedInbox.clear,
};
