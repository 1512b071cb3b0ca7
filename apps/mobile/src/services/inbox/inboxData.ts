import type { ConversationRow, InboxFilters } from '@sales-chat/core';
import type { Heard } from '../moments';

/** A place in the Inbox's order. */
export interface Place {
  key: number;
  id: string;
}

export interface KnownRow extends Heard, Place {
  /** Null once the user may no longer see it, so that a slower, older copy cannot bring it back. */
  row: ConversationRow | null;
  /** It was still true at this moment: when its event came, or when its request was made. */
  currentAt: number;
  /** A page showed that the row is no longer where this copy puts it. */
  outdated: boolean;
}

/** How far one filter's list is known with nothing missing. */
export interface ListExtent {
  /** Null when it is known to its end. */
  edge: Place | null;
  cursor: string | null;
}

export interface InboxData {
  known: ReadonlyMap<string, KnownRow>;
  extents: Readonly<Record<string, ListExtent>>;
  count: (Heard & { value: number }) | undefined;
  /** Answers to requests made before this moment are ignored. */
  horizon: number;
}

export const EMPTY_INBOX: InboxData = { known: new Map(), extents: {}, count: undefined, horizon: 0 };

export function listName({ filter, channel, manager }: InboxFilters): string {
  return [filter ?? 'all', channel, manager].join('/');
}

export function comparePlaces(a: Place, b: Place): number {
  return a.key - b.key || Number(a.id > b.id) - Number(a.id < b.id);
}

export function isUpTo(place: Place, edge: Place | null): boolean {
  return edge === null || comparePlaces(place, edge) <= 0;
}
