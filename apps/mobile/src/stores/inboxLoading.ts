import type { InboxFilters, InboxPage, InboxQuery } from '@sales-chat/core';
import { api } from '@/services/api';
import { fetchFromTop } from '@/services/inbox/fetchPages';
import { listName } from '@/services/inbox/inboxData';
import { withFreshStart, withPage } from '@/services/inbox/merge';
import { nextMoment } from '@/services/moments';
import { setClockOffset } from './clock';
import { changeInbox, setInbox, useInbox } from './inbox';
import { currentUser } from './sessionState';

/** An answer slower than this says too little about the server's clock. */
const CLOCK_ROUND_TRIP_MS = 3000;

const pagesUnderWay = new Set<string>();
let refreshesUnderWay = 0;
let isClockSet = false;

async function fetchPage(query: InboxQuery): Promise<InboxPage> {
  const sentAt = Date.now();
  const page = await api.listConversations(query);
  const roundTrip = Date.now() - sentAt;
  if (roundTrip < CLOCK_ROUND_TRIP_MS || !isClockSet)
    setClockOffset(Date.parse(page.serverTime) - (sentAt + roundTrip / 2));
  isClockSet = true;
  return page;
}

async function reportingFailure(work: () => Promise<void>): Promise<void> {
  const viewer = currentUser()?.userId;
  try {
    await work();
    if (useInbox.getState().error) setInbox({ error: null });
  } catch (error) {
    if (viewer === currentUser()?.userId) setInbox({ error });
  }
}

/** Fetches the list on screen, and the unfiltered one that the cache keeps, and forgets whatever is older. */
export async function refreshInbox(): Promise<void> {
  refreshesUnderWay++;
  await reportingFailure(async () => {
    const { filters, ids } = useInbox.getState();
    const startedAt = nextMoment();
    const lists: [InboxFilters, number][] = [[filters, ids.length]];
    if (listName(filters) !== listName({})) lists.push([{}, 0]);
    const pages = await Promise.all(lists.map((list) => fetchFromTop(fetchPage, ...list)));
    changeInbox((data, viewer) => withFreshStart(data, viewer, pages, startedAt, useInbox.getState().openId));
  });
  refreshesUnderWay--;
  const { data, filters, error } = useInbox.getState();
  // The filters changed meanwhile.
  if (!error && !data.extents[listName(filters)]) await loadNextPage();
}

/** The first page of a list not yet fetched, or else the one after its edge. */
export async function loadNextPage(): Promise<void> {
  const { data, filters } = useInbox.getState();
  const after = data.extents[listName(filters)];
  const name = `${data.horizon} ${listName(filters)}`;
  const hasNothingToAsk = after ? after.cursor === null : refreshesUnderWay > 0;
  if (!currentUser()?.role || hasNothingToAsk || pagesUnderWay.has(name)) return;

  pagesUnderWay.add(name);
  await reportingFailure(async () => {
    const askedAt = nextMoment();
    const page = await fetchPage({ ...filters, cursor: after?.cursor ?? undefined });
    changeInbox((current, viewer) => withPage(current, viewer, { filters, after, page, askedAt }));
  });
  pagesUnderWay.delete(name);
}
