import { PAGE_SIZE, type InboxFilters, type InboxPage, type InboxQuery } from '@sales-chat/core';
import { request } from '@/services/api/client';
import { currentUser, perSession, watchSessionEnd } from '@/stores/session/session';
import { setClockOffset } from '@/stores/shared/clock';
import { logUnexpected } from '@/utils/errors';
import { nextLogicalTime } from '@/utils/logicalClock';
import { changeInbox, setInbox, useInbox } from './inbox';
import { listName, withFreshStart, withPage, type FetchedPage } from './merge';

/** An answer slower than this says too little about the server's clock. */
const CLOCK_ROUND_TRIP_MS = 3000;

/** A refresh reaches this far past the last row on screen. */
const SPARE_ROWS = PAGE_SIZE / 2;

const loadingState = perSession(() => ({
  pagesUnderWay: new Set<string>(),
  refreshesUnderWay: 0,
  isClockSet: false,
  lastRowShown: 0,
}));

export function noteLastRowShown(index: number): void {
  loadingState().lastRowShown = index;
}

async function fetchPage(query: InboxQuery): Promise<InboxPage> {
  const sentAt = Date.now();
  const page = await request<InboxPage>('GET', '/conversations', { query });
  const roundTrip = Date.now() - sentAt;
  if (roundTrip < CLOCK_ROUND_TRIP_MS || !loadingState().isClockSet)
    setClockOffset(Date.parse(page.serverTime) - (sentAt + roundTrip / 2));
  loadingState().isClockSet = true;
  return page;
}

async function reportingFailure(
  work: () => Promise<void>,
  alsoOnFailure: { mayBeOld?: true } = {},
): Promise<void> {
  const hasSessionEnded = watchSessionEnd();
  try {
    await work();
    if (useInbox.getState().error) setInbox({ error: null });
  } catch (error) {
    logUnexpected(error);
    if (!hasSessionEnded()) setInbox({ error, ...alsoOnFailure });
  }
}

/** Fetches the list on screen, and the unfiltered one that the cache keeps, and forgets whatever is older. */
export async function refreshInbox(): Promise<void> {
  const loading = loadingState();
  loading.refreshesUnderWay++;
  await reportingFailure(
    async () => {
      const { filters } = useInbox.getState();
      const startedAt = nextLogicalTime();
      const lists = [fetchFromTop(filters, () => loading.lastRowShown + SPARE_ROWS)];
      if (listName(filters) !== listName({})) lists.push(fetchFromTop({}, () => 0));
      const pages = await Promise.all(lists);
      changeInbox((data, viewer) =>
        withFreshStart(data, viewer, pages, startedAt, useInbox.getState().openId),
      );
      setInbox({ mayBeOld: false });
    },
    { mayBeOld: true },
  );
  loading.refreshesUnderWay--;
  const { data, filters, error } = useInbox.getState();
  // The filters changed meanwhile.
  if (!error && !data.ranges[listName(filters)]) await loadNextPage();
}

/** The first page of a list not yet fetched, or else the one after its edge. */
export async function loadNextPage(): Promise<void> {
  const { data, filters } = useInbox.getState();
  const { pagesUnderWay, refreshesUnderWay } = loadingState();
  const after = data.ranges[listName(filters)];
  const name = `${data.ignoreBefore} ${listName(filters)}`;
  const hasNothingToAsk = after ? after.cursor === null : refreshesUnderWay > 0;
  if (!currentUser()?.role || hasNothingToAsk || pagesUnderWay.has(name)) return;

  pagesUnderWay.add(name);
  await reportingFailure(async () => {
    const requestedAt = nextLogicalTime();
    const page = await fetchPage({ ...filters, cursor: after?.cursor ?? undefined });
    changeInbox((current, viewer) => withPage(current, viewer, { filters, after, page, requestedAt }));
  });
  pagesUnderWay.delete(name);
}

/** Fetches a list from its top, far enough that someone who has scrolled, or still does, keeps their place. */
async function fetchFromTop(filters: InboxFilters, rowsNeeded: () => number): Promise<FetchedPage> {
  const requestedAt = nextLogicalTime();
  let page = await fetchPage(filters);
  while (page.nextCursor !== null && page.items.length < rowsNeeded()) {
    const next = await fetchPage({ ...filters, cursor: page.nextCursor });
    page = { ...next, items: [...page.items, ...next.items] };
  }
  return { filters, page, requestedAt };
}
