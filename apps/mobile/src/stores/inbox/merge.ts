import {
  compareRows,
  matchesFilters,
  maySee,
  positionOf,
  type ConversationRow,
  type InboxFilters,
  type InboxPage,
  type RowPosition,
  type User,
  type WaitingCount,
} from '@sales-chat/core';
import { nextLogicalTime } from '@/utils/logicalClock';

export interface KnownRow extends RowPosition {
  version: number;
  /** Null once the user may no longer see it, so that a slower, older copy cannot bring it back. */
  row: ConversationRow | null;
  /** The logical time at which this copy was last known to be current. */
  currentAt: number;
  /** A page showed that the row is no longer where this copy puts it. */
  outdated: boolean;
}

/** How far one filter's list has been loaded with no row missing. */
interface LoadedRange {
  /** The last row loaded, or null once the whole list is. */
  edge: RowPosition | null;
  cursor: string | null;
}

export interface InboxData {
  known: ReadonlyMap<string, KnownRow>;
  ranges: Readonly<Record<string, LoadedRange>>;
  count: { value: number; version: number; receivedAt: number } | undefined;
  /** Answers to requests made before this logical time are ignored. */
  ignoreBefore: number;
}

export const EMPTY_INBOX: InboxData = { known: new Map(), ranges: {}, count: undefined, ignoreBefore: 0 };

export function listName({ filter, channel, manager }: InboxFilters): string {
  return [filter ?? 'all', channel, manager].join('/');
}

function isUpTo(position: RowPosition, edge: RowPosition | null): boolean {
  return edge === null || compareRows(position, edge) <= 0;
}

type Viewer = Pick<User, 'userId' | 'role'>;

/** What is known of a row once a copy has come that was current at the logical time `at`. */
export function mergeRow(
  held: KnownRow | undefined,
  viewer: Viewer,
  row: ConversationRow,
  at: number,
): KnownRow {
  const { version } = row;
  const currentAt = Math.max(held?.currentAt ?? 0, at);
  // A change of role gives or takes away a row with no new version.
  const wasRemovedSince = held?.row === null && held.version === version && held.currentAt > at;
  if (held && (held.version > version || wasRemovedSince)) return { ...held, currentAt };
  // Keeping the same object spares the row on screen a render.
  const kept = held?.version === version && JSON.stringify(held.row) === JSON.stringify(row) ? held.row : row;
  return { ...positionOf(row), version, currentAt, row: maySee(viewer, row) ? kept : null, outdated: false };
}

export function withRows(
  data: InboxData,
  viewer: Viewer,
  rows: readonly ConversationRow[],
  requestedAt: number,
): InboxData {
  if (requestedAt < data.ignoreBefore) return data;
  const known = new Map(data.known);
  for (const row of rows) known.set(row.id, mergeRow(known.get(row.id), viewer, row, requestedAt));
  return { ...data, known };
}

/** No copy of an erased conversation is newer than its erasure. */
export const ERASED_VERSION = Infinity;

/** A removal event's version, or a 403's request time. */
export type RemovalProof = { version: number } | { requestedAt: number };

/** What is known of a row once it is removed, unless the row is newer than the proof. */
export function mergeRemoval(held: KnownRow | undefined, id: string, proof: RemovalProof): KnownRow {
  if (held && ('version' in proof ? held.version > proof.version : held.currentAt > proof.requestedAt))
    return held;
  const version = 'version' in proof ? proof.version : (held?.version ?? 0);
  return { id, version, key: 0, currentAt: nextLogicalTime(), row: null, outdated: false };
}

/**
 * With no `requestedAt`, it came in an event. A count that was asked for after the held one came replaces it
 * whatever its version, as a head's and a manager's versions cannot be compared.
 */
export function withCount(data: InboxData, count: WaitingCount, requestedAt?: number): InboxData {
  const { count: held, ignoreBefore } = data;
  if (requestedAt !== undefined && requestedAt < ignoreBefore) return data;
  if (held && held.version >= count.countVersion && held.receivedAt > (requestedAt ?? 0)) return data;
  return {
    ...data,
    count: { value: count.unansweredCount, version: count.countVersion, receivedAt: nextLogicalTime() },
  };
}

export interface FetchedPage {
  filters: InboxFilters;
  /** What the page continues, unless it is the first. */
  after?: LoadedRange;
  page: InboxPage;
  requestedAt: number;
}

/** A known row that should lie within the page, and is not on it, is marked as outdated. */
export function withPage(
  data: InboxData,
  viewer: Viewer,
  { filters, after, page, requestedAt }: FetchedPage,
): InboxData {
  if (requestedAt < data.ignoreBefore) return data;
  const merged = withCount(withRows(data, viewer, page.items, requestedAt), page, requestedAt);
  const last = page.items.at(-1);
  const edge = last && page.nextCursor !== null ? positionOf(last) : null;

  const known = new Map(merged.known);
  for (const held of merged.known.values()) {
    const isCovered = isUpTo(held, edge) && !(after && isUpTo(held, after.edge));
    if (held.row && held.currentAt < requestedAt && isCovered && matchesFilters(held.row, filters)) {
      known.set(held.id, { ...held, outdated: true });
    }
  }

  const name = listName(filters);
  const isContinuous = !after || after.cursor === data.ranges[name]?.cursor;
  const ranges = isContinuous ? { ...data.ranges, [name]: { edge, cursor: page.nextCursor } } : data.ranges;
  return { ...merged, known, ranges };
}

/** After events may have been missed: keeps the lists just fetched, and only the rows received since. */
export function withFreshStart(
  data: InboxData,
  viewer: Viewer,
  pages: readonly FetchedPage[],
  startedAt: number,
  keepId?: string | null,
): InboxData {
  if (startedAt < data.ignoreBefore) return data;
  const merged = pages.reduce<InboxData>((sum, page) => withPage(sum, viewer, page), {
    ...data,
    ranges: {},
  });
  const known = new Map(
    [...merged.known].filter(([id, { currentAt }]) => currentAt > startedAt || id === keepId),
  );
  return { ...merged, known, ignoreBefore: startedAt };
}

/** What a person whose role changed may still see. The count and the loaded ranges were the old role's. */
export function forNewRole(data: InboxData, viewer: Viewer): InboxData {
  const known = new Map(data.known);
  for (const held of data.known.values()) {
    if (held.row && !maySee(viewer, held.row)) known.set(held.id, { ...held, row: null });
  }
  return { known, ranges: {}, count: undefined, ignoreBefore: nextLogicalTime() };
}

/** In order, and never past the list's edge, where rows may be missing. A list not yet fetched shows all that is known. */
export function listedRows(data: InboxData, filters: InboxFilters): ConversationRow[] {
  const edge = data.ranges[listName(filters)]?.edge ?? null;
  return [...data.known.values()]
    .filter((held) => held.row && !held.outdated && isUpTo(held, edge) && matchesFilters(held.row, filters))
    .sort(compareRows)
    .flatMap(({ row }) => row ?? []);
}
