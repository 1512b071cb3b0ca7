import {
  matchesFilters,
  maySee,
  rowSortKey,
  type ConversationRow,
  type InboxFilters,
  type InboxPage,
  type User,
  type WaitingCount,
} from '@sales-chat/core';
import { nextMoment, NO_MOMENT, supersedes } from '../moments';
import { comparePlaces, isUpTo, listName, type InboxData, type KnownRow, type ListExtent } from './inboxData';

type Viewer = Pick<User, 'userId' | 'role'>;

const isTooOld = (data: InboxData, askedAt: number): boolean =>
  askedAt !== NO_MOMENT && askedAt < data.horizon;

export function withRows(
  data: InboxData,
  viewer: Viewer,
  rows: readonly ConversationRow[],
  askedAt: number = NO_MOMENT,
): InboxData {
  if (isTooOld(data, askedAt)) return data;
  const known = new Map(data.known);
  for (const row of rows) {
    const { id, version } = row;
    const held = known.get(id);
    const confirmsHeld = held?.row?.version === version;
    const heardAt = nextMoment();
    const currentAt = Math.max(held?.currentAt ?? NO_MOMENT, askedAt === NO_MOMENT ? heardAt : askedAt);
    if (held && !confirmsHeld && !supersedes(held, version, askedAt)) {
      if (askedAt !== NO_MOMENT) known.set(id, { ...held, currentAt });
      continue;
    }
    // Keeping the same object spares the row on screen a render.
    const kept = confirmsHeld && JSON.stringify(held.row) === JSON.stringify(row) ? held.row : row;
    known.set(id, {
      id,
      version,
      key: rowSortKey(row),
      heardAt,
      currentAt,
      row: maySee(viewer, row) ? kept : null,
      outdated: false,
    });
  }
  return { ...data, known };
}

/** By a removal event, which has a version, or by a 403, which has the moment of its request. */
export function withoutRow(
  data: InboxData,
  id: string,
  proof: { version: number } | { askedAt: number },
): InboxData {
  const held = data.known.get(id);
  const isPast =
    'version' in proof ? held && held.version > proof.version : held && held.heardAt > proof.askedAt;
  if (isPast) return data;
  const version = 'version' in proof ? proof.version : (held?.version ?? 0);
  const heardAt = nextMoment();
  const gone: KnownRow = { id, version, key: 0, heardAt, currentAt: heardAt, row: null, outdated: false };
  return { ...data, known: new Map(data.known).set(id, gone) };
}

export function withCount(data: InboxData, count: WaitingCount, askedAt: number = NO_MOMENT): InboxData {
  if (isTooOld(data, askedAt) || !supersedes(data.count, count.countVersion, askedAt)) return data;
  return {
    ...data,
    count: { value: count.unansweredCount, version: count.countVersion, heardAt: nextMoment() },
  };
}

export interface FetchedPage {
  filters: InboxFilters;
  /** What the page continues, unless it is the first. */
  after?: ListExtent;
  page: InboxPage;
  askedAt: number;
}

/** A page also proves what is absent from the stretch of the list that it covers. */
export function withPage(
  data: InboxData,
  viewer: Viewer,
  { filters, after, page, askedAt }: FetchedPage,
): InboxData {
  if (isTooOld(data, askedAt)) return data;
  const merged = withCount(withRows(data, viewer, page.items, askedAt), page, askedAt);
  const last = page.items.at(-1);
  const edge = last && page.nextCursor !== null ? { key: rowSortKey(last), id: last.id } : null;

  const known = new Map(merged.known);
  for (const held of merged.known.values()) {
    const isCovered = isUpTo(held, edge) && !(after && isUpTo(held, after.edge));
    if (held.row && held.currentAt < askedAt && isCovered && matchesFilters(held.row, filters)) {
      known.set(held.id, { ...held, outdated: true });
    }
  }

  const name = listName(filters);
  const isContinuous = !after || after.cursor === data.extents[name]?.cursor;
  const extents = isContinuous
    ? { ...data.extents, [name]: { edge, cursor: page.nextCursor } }
    : data.extents;
  return { ...merged, known, extents };
}

/** After events may have been missed: keeps the lists just fetched, and only what was heard since. */
export function withFreshStart(
  data: InboxData,
  viewer: Viewer,
  pages: readonly FetchedPage[],
  startedAt: number,
  keepId?: string | null,
): InboxData {
  if (isTooOld(data, startedAt)) return data;
  const merged = pages.reduce<InboxData>((sum, page) => withPage(sum, viewer, page), {
    ...data,
    extents: {},
  });
  const known = new Map(
    [...merged.known].filter(([id, { currentAt }]) => currentAt > startedAt || id === keepId),
  );
  return { ...merged, known, horizon: startedAt };
}

/** What a person whose role changed may still see. The count and the lists' extents were the old role's. */
export function forNewRole(data: InboxData, viewer: Viewer): InboxData {
  const known = new Map(data.known);
  for (const held of data.known.values()) {
    if (held.row && !maySee(viewer, held.row)) known.set(held.id, { ...held, row: null });
  }
  return { known, extents: {}, count: undefined, horizon: nextMoment() };
}

/** In order, and never past the list's edge, where rows may be missing. A list not yet fetched shows all that is known. */
export function listedRows(data: InboxData, filters: InboxFilters): ConversationRow[] {
  const edge = data.extents[listName(filters)]?.edge ?? null;
  return [...data.known.values()]
    .filter((held) => held.row && !held.outdated && isUpTo(held, edge) && matchesFilters(held.row, filters))
    .sort(comparePlaces)
    .flatMap(({ row }) => row ?? []);
}
