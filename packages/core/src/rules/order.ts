import type { ConversationRow, InboxFilters } from '../api/conversations.ts';

const WAITING_OFFSET = 2 ** 50;

/** Every waiting conversation has a sort key below this, and no other has. */
export const WAITING_KEYS_END = -WAITING_OFFSET / 2;

/** Ascending: the longest wait first, then the rest by newest activity. Times are epoch milliseconds. */
export function sortKey(unansweredSince: number | null, lastMessageAt: number): number {
  return unansweredSince === null ? -lastMessageAt : unansweredSince - WAITING_OFFSET;
}

/** A row's place in the Inbox, worked out once so that sorting parses no dates. */
export interface RowPosition {
  key: number;
  id: string;
}

export function positionOf(
  row: Pick<ConversationRow, 'id' | 'unansweredSince' | 'lastMessageAt'>,
): RowPosition {
  const unansweredSince = row.unansweredSince === null ? null : Date.parse(row.unansweredSince);
  return { key: sortKey(unansweredSince, Date.parse(row.lastMessageAt)), id: row.id };
}

export function compareRows(a: RowPosition, b: RowPosition): number {
  return a.key - b.key || Number(a.id > b.id) - Number(a.id < b.id);
}

export function matchesFilters(row: ConversationRow, { filter, channel, manager }: InboxFilters): boolean {
  return (
    (filter !== 'unanswered' || row.state === 'unanswered') &&
    (filter !== 'follow_up' || row.followUp !== null || row.dueFollowUps.length > 0) &&
    (!channel || row.channelType === channel) &&
    (!manager || (row.assignedTo ?? 'none') === manager)
  );
}
