import type { ConversationRow, InboxFilters } from '../api/conversations.ts';

const WAITING_OFFSET = 2 ** 50;

/** Every waiting conversation has a sort key below this, and no other has. */
export const WAITING_KEYS_END = -WAITING_OFFSET / 2;

/** Ascending: the longest wait first, then the rest by newest activity. Times are epoch milliseconds. */
export function sortKey(unansweredSince: number | null, lastMessageAt: number): number {
  return unansweredSince === null ? -lastMessageAt : unansweredSince - WAITING_OFFSET;
}

type Sortable = Pick<ConversationRow, 'id' | 'unansweredSince' | 'lastMessageAt'>;

export function rowSortKey({ unansweredSince, lastMessageAt }: Sortable): number {
  return sortKey(unansweredSince === null ? null : Date.parse(unansweredSince), Date.parse(lastMessageAt));
}

export function compareRows(a: Sortable, b: Sortable): number {
  return rowSortKey(a) - rowSortKey(b) || Number(a.id > b.id) - Number(a.id < b.id);
}

export function matchesFilters(row: ConversationRow, { filter, channel, manager }: InboxFilters): boolean {
  return (
    (filter !== 'unanswered' || row.state === 'unanswered') &&
    (filter !== 'follow_up' || row.followUp !== null) &&
    (!channel || row.channelType === channel) &&
    (!manager || (row.assignedTo ?? 'none') === manager)
  );
}
