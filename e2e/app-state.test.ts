import type { InboxFilters, InboxQuery } from '@sales-chat/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import type { Person } from '../apps/server/test/support/client.ts';
import type { TestClient } from '../apps/server/test/support/company.ts';
import { useWorld } from '../apps/server/test/support/suite.ts';

// The stores import these, which load only on a phone or in a browser.
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-image', () => ({ Image: {} }));
vi.mock('expo-crypto', () => ({}));
vi.mock('expo-file-system', () => ({}));
vi.mock('expo-haptics', () => ({}));
vi.mock('expo-localization', () => ({ getLocales: () => [] }));

const world = useWorld();

/** More than a page, so that rows cross the edge of what is loaded. */
const CLIENTS = 56;
const ACTIVE = [0, 1, 25, 49, 50, 55];

/** A copy of the app's stores that no other device shares. */
async function newStores() {
  vi.resetModules();
  return {
    ...(await import('@/stores/conversation/feature')),
    ...(await import('@/stores/conversation/histories')),
    ...(await import('@/stores/conversation/historyMerge')),
    ...(await import('@/stores/inbox/feature')),
    ...(await import('@/stores/inbox/inbox')),
    ...(await import('@/stores/inbox/merge')),
    ...(await import('@/stores/session/session')),
    ...(await import('@/stores/shared/feature')),
    ...(await import('@/utils/logicalClock')),
  };
}

/** The app's own event handling, fed by a real socket. A page that it asks for lands a step late, after newer events. */
async function deviceOf(person: Person, filters: InboxFilters, watchedId: string) {
  const app = await newStores();
  const { listedRows, nextLogicalTime } = app;
  const me = await person.get('/me');
  const viewer = me.user;
  app.useSession.setState({ status: 'signedIn', me });
  app.editHistories((histories) => histories.set(watchedId, app.EMPTY_HISTORY));
  const data = () => (app.endBurstSoon.flush(), app.useInbox.getState().data);
  const history = () => app.historyOf(watchedId);

  const socket = await world.socketOf(person);
  const fetchPage = (query: InboxQuery) =>
    person.inbox(new URLSearchParams(JSON.parse(JSON.stringify(query))).toString());
  let isListening = true;
  const landing: (() => void)[] = [];

  socket.socket.onAny((name, payload) => {
    if (isListening) app.applyServerEvent([app.inboxFeature, app.historyFeature], { name, payload });
  });

  async function fetchFromTop(rowsNeeded: number) {
    const requestedAt = nextLogicalTime();
    let page = await fetchPage(filters);
    while (page.nextCursor !== null && page.items.length < rowsNeeded) {
      const next = await fetchPage({ ...filters, cursor: page.nextCursor });
      page = { ...next, items: [...page.items, ...next.items] };
    }
    return { filters, page, requestedAt };
  }

  async function resync() {
    isListening = true;
    const startedAt = nextLogicalTime();
    const page = await fetchFromTop(listedRows(data(), filters).length);
    landing.push(() => app.changeInbox((held) => app.withFreshStart(held, viewer, [page], startedAt)));
    if (viewer.role !== 'head') return;
    const requestedAt = nextLogicalTime();
    const messages = await person.history(watchedId);
    landing.push(() =>
      app.editHistories((all) => all.set(watchedId, app.withHistoryPage(history(), messages, requestedAt))),
    );
  }

  async function nextPage() {
    const after = data().ranges[app.listName(filters)];
    if (!after?.cursor) return;
    const requestedAt = nextLogicalTime();
    const page = await fetchPage({ ...filters, cursor: after.cursor });
    landing.push(() =>
      app.changeInbox((held) => app.withPage(held, viewer, { filters, after, page, requestedAt })),
    );
  }

  /** Newest first, as the slowest answer may be the oldest. */
  const land = () =>
    landing
      .splice(0)
      .reverse()
      .forEach((apply) => apply());

  async function expectSameAsFreshFetch() {
    if (!isListening) await resync();
    await socket.drain();
    land();
    const fresh = (await fetchFromTop(Infinity)).page;
    const shown = listedRows(data(), filters);
    expect(shown).toEqual(fresh.items.slice(0, shown.length));
    await nextPage();
    land();
    expect(listedRows(data(), filters)).toEqual(fresh.items);
    await expect.poll(() => data().count?.value).toBe(fresh.unansweredCount);
    if (viewer.role !== 'head') return;
    const { items, dismissals } = await person.history(watchedId);
    expect(history().messages.slice(-items.length)).toEqual(items.toReversed());
    expect(history().dismissals).toEqual(expect.arrayContaining(dismissals));
  }

  /** As after a restart with an empty cache. */
  async function startOver() {
    app.changeInbox(() => app.EMPTY_INBOX);
    await resync();
    land();
  }

  return {
    resync,
    nextPage,
    land,
    startOver,
    expectSameAsFreshFetch,
    drain: socket.drain,
    goOffline: () => void (isListening = false),
  };
}

test('for every role, the app’s old state plus the events it received equals a fresh fetch', async () => {
  const { company } = world;
  const { head, standIn } = company;
  const [ann, bob] = [await company.hire('Ann'), await company.hire('Bob')];
  await standIn.autoEvents(company.messenger, false);
  const clients: TestClient[] = [];
  for (let index = 0; index < CLIENTS; index++) {
    clients.push(
      await company.client(`Client ${index}`, { at: Date.now() - (200 - index) * 60_000, assignee: ann }),
    );
  }
  const watchedId = clients[0].id;
  const devices = [
    await deviceOf(head, {}, watchedId),
    await deviceOf(head, { filter: 'unanswered', manager: ann.userId }, watchedId),
    await deviceOf(ann, {}, watchedId),
    await deviceOf(bob, { channel: 'messenger' }, watchedId),
  ];

  const changes: Record<string, (client: TestClient) => Promise<unknown>> = {
    write: (client) => client.write('More'),
    writeLate: (client) => client.write('Delayed', { at: Date.now() - 300 * 60_000 }),
    reply: ({ id }) => head.reply(id, 'Hi'),
    refusedReply: ({ id, channel }) =>
      standIn.script(channel, ['permanent']).then(() => head.reply(id, 'Hi')),
    lateFailure: async ({ id }) => standIn.failLater((await head.reply(id, 'Hi')).externalId),
    dismiss: ({ id }) => head.dismiss(id),
    undo: ({ id }) => head.call('DELETE', `/conversations/${id}/dismiss`),
    toAnn: ({ id }) => head.assign(id, ann),
    toBob: ({ id }) => head.assign(id, bob),
    unassign: ({ id }) => head.assign(id, null),
  };
  const step = fc.record({
    change: fc.constantFrom(...Object.keys(changes)),
    client: fc.constantFrom(...ACTIVE),
    device: fc.nat(devices.length - 1),
    move: fc.constantFrom('resync' as const, 'nextPage' as const, 'goOffline' as const, 'land' as const),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14 }), async (steps) => {
      await Promise.all(devices.map((device) => device.startOver()));
      for (const { change, client, device, move } of steps) {
        await devices[device][move]();
        await changes[change](clients[client]);
        await devices[device].drain();
      }
      await Promise.all(devices.map((device) => device.expectSameAsFreshFetch()));
    }),
    { seed: 2027, numRuns: 25, endOnFailure: true },
  );
});
