import type { InboxFilters, InboxPage, InboxQuery } from '@sales-chat/core';
import { nextMoment } from '../moments';
import type { FetchedPage } from './merge';

const MAX_REFETCHED_ROWS = 200;

/** Fetches a list from its top, far enough that someone who has scrolled a few pages keeps their place. */
export async function fetchFromTop(
  fetchPage: (query: InboxQuery) => Promise<InboxPage>,
  filters: InboxFilters,
  rowsShown: number,
): Promise<FetchedPage> {
  const askedAt = nextMoment();
  let page = await fetchPage(filters);
  while (page.nextCursor !== null && page.items.length < Math.min(rowsShown, MAX_REFETCHED_ROWS)) {
    const next = await fetchPage({ ...filters, cursor: page.nextCursor });
    page = { ...next, items: [...page.items, ...next.items] };
  }
  return { filters, page, askedAt };
}
