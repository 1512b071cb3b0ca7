import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { periodOf } from '../../src/stats/routes.ts';
import { median } from '../../src/stats/replies.ts';
import { DATABASES, useWorld } from '../support/suite.ts';
import { at } from './times.ts';

describe.each(DATABASES)('the dashboard on %s', (kind) => {
  const world = useWorld(kind);

  async function answer(manager, wrote: Date, afterSeconds: number) {
    world.server.clock.set(+wrote + afterSeconds * 1000);
    const client = await world.company.client(`Client ${+wrote} ${afterSeconds}`, {
      assignee: manager,
      at: wrote,
    });
    await manager.reply(client.id, 'Yes');
    return client;
  }

  it('gives each member’s figures, and the Unassigned line last', async () => {
    const { head, hire, client } = world.company;
    const ana = await hire('Ana');
    await head.post('/team/invite', { email: `invited-${kind}@example.com`, role: 'manager' });
    for (const seconds of [10, 25, 600]) await answer(ana, at('09:00'), seconds);
    await ana.reply((await answer(ana, at('09:00'), 20)).id, 'A follow-up');
    await ana.dismiss((await client('Thanks', { assignee: ana })).id);
    world.server.clock.set(at('10:00'));
    await client('Long wait', { assignee: ana, at: at('09:30') });
    await client('Short wait', { assignee: ana, at: at('09:50') });
    await client('Nobody’s', { at: at('09:59') });

    const { items, total, days } = await head.get('/stats?range=today');

    const none = { medianReplySeconds: null, replyStatCount: 0, repliesSent: 0, dismissals: 0 };
    expect(items).toMatchObject([
      {
        userId: ana.userId,
        displayName: 'Ana',
        unansweredNow: 2,
        oldestWaitSeconds: 1800,
        medianReplySeconds: 22.5,
        replyStatCount: 4,
        repliesSent: 5,
        dismissals: 1,
      },
      { userId: head.userId, displayName: 'head', unansweredNow: 0, oldestWaitSeconds: null, ...none },
      { userId: null, displayName: 'Unassigned', unansweredNow: 1, oldestWaitSeconds: 60, ...none },
    ]);
    expect(total).toEqual({
      unansweredNow: 3,
      oldestWaitSeconds: 1800,
      medianReplySeconds: 22.5,
      medianWorkingSeconds: 22.5,
      replyStatCount: 4,
      repliesSent: 5,
      dismissals: 1,
      neverAnswered: 1,
      neverAnsweredUnexplained: 1,
    });
    expect(days).toEqual([{ date: '2027-01-04', repliesSent: 5, medianWorkingSeconds: 22.5 }]);
  });

  it('counts whole days in the viewer’s zone, and lists a deactivated member while they have figures', async () => {
    const ana = await world.company.hire('Ana');
    await answer(ana, new Date('2027-01-03T22:30:00Z'), 5);
    await world.company.head.patch(`/team/${ana.userId}`, { status: 'deactivated' });
    world.server.clock.set(at('10:00'));
    const replies = async (query) => (await world.figuresOf(ana, query))?.repliesSent;

    expect(await replies('range=today')).toBeUndefined();
    expect(await replies('range=today&tz=europe/athens')).toBe(1);
    expect(await world.figuresOf(ana, 'range=7d')).toMatchObject({ repliesSent: 1, deactivated: true });
    const busyDays = async (tz) => {
      const { days } = await world.company.head.get(`/stats?range=7d&tz=${tz}`);
      expect(days).toHaveLength(7);
      return days.filter(({ repliesSent }) => repliesSent > 0).map(({ date }) => date);
    };
    expect([await busyDays('UTC'), await busyDays('Europe/Athens')]).toEqual([
      ['2027-01-03'],
      ['2027-01-04'],
    ]);
    world.server.clock.set('2027-01-10T00:00:00Z');
    expect([await replies('range=7d'), await replies('range=30d')]).toEqual([undefined, 1]);
  });

  it('case 45: a weekend’s wait counts in working time, and for its manager only from the assignment', async () => {
    const { head, hire, client } = world.company;
    const { clock } = world.server;
    const ana = await hire('Ana');
    await head.patch('/company', { hours: { mon: [{ from: '09:00', to: '18:00' }] } });
    clock.set('2027-01-02T20:00:00Z');
    const { id } = await client('Saturday', { at: clock.now() });
    clock.set(at('09:10'));
    await head.assign(id, ana);
    clock.set(at('09:12'));
    await ana.reply(id, 'Good morning');
    await head.patch('/company', { hours: null });

    const { total, days } = await head.get('/stats');

    const medianReplySeconds = (37 * 60 + 12) * 60;
    expect(await world.figuresOf(ana)).toMatchObject({ medianReplySeconds, medianWorkingSeconds: 120 });
    expect(total).toMatchObject({ medianReplySeconds, medianWorkingSeconds: 720 });
    expect(days).toMatchObject([{ medianWorkingSeconds: 720 }]);
  });

  it('case 46: seven dismissed clients show as never answered, and the head can read each', async () => {
    const { head, hire, client } = world.company;
    const { clock } = world.server;
    const ben = await hire('Ben');
    const regular = await answer(ben, at('09:00'), 60);
    const clients = [];
    for (let index = 1; index <= 7; index++) {
      clock.set(at(`10:0${index}`));
      clients.push(await client(`Lead ${index}`, { assignee: ben, at: at('10:00') }));
      await clients.at(-1).write(`Price of ${index}?`, { at: clock.now() });
      await ben.dismiss(clients.at(-1).id);
    }
    await regular.write('Thanks', { at: clock.now() });
    await head.dismiss(regular.id);

    expect(await world.figuresOf(ben)).toMatchObject({ neverAnswered: 7, neverAnsweredUnexplained: 7 });
    expect(await world.figuresOf(head)).toMatchObject({ dismissals: 1, neverAnswered: 0 });
    const { items } = await head.get(`/dismissals?manager=${ben.userId}`);
    expect(items).toMatchObject(
      [7, 6, 5, 4, 3, 2, 1].map((index) => ({
        contactName: `Lead ${index}`,
        text: `Price of ${index}?`,
        seq: 2,
        waitedSeconds: index * 60,
        reason: null,
        neverAnswered: true,
      })),
    );

    await ben.patch(`/dismissals/${items[0].id}`, { reason: 'spam' });
    await ben.undo(clients[0].id);
    await head.reply(clients[1].id, 'Sorry for the wait');
    expect(await world.figuresOf(ben)).toMatchObject({
      dismissals: 6,
      neverAnswered: 5,
      neverAnsweredUnexplained: 4,
    });
    expect((await ben.call('GET', '/dismissals')).status).toBe(403);
    expect((await (await world.server.newCompany()).head.get('/dismissals')).items).toEqual([]);
  });

  it('counts a client once however often dismissed, and pages the list through equal times', async () => {
    const { head, client } = world.company;
    world.server.clock.set(at('10:00'));
    const spammer = await client('Spammer', { at: at('10:00') });
    for (let count = 0; count < 52; count++) {
      await spammer.write('Buy now', { at: at('10:00') });
      await head.dismiss(spammer.id);
    }

    const first = await head.get('/dismissals');
    const second = await head.get(`/dismissals?cursor=${first.nextCursor}`);

    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(52);
    expect([second.items.length, second.nextCursor]).toEqual([2, null]);
    expect((await head.get('/stats')).total).toMatchObject({ dismissals: 52, neverAnswered: 1 });
    expect((await head.call('GET', '/dismissals?cursor=nonsense')).status).toBe(400);
  });

  it('keeps an erased client’s figures, with no name or words', async () => {
    const { head, client } = world.company;
    await head.dismiss((await client('Secret', { text: 'Private' })).id);
    await answer(head, new Date(Date.now() - 5000), 5);
    const before = await head.get('/stats?range=7d');

    for (const { id } of (await head.inbox()).items) await head.call('DELETE', `/conversations/${id}`);

    expect(await head.get('/stats?range=7d')).toEqual(before);
    expect((await head.get('/dismissals?range=7d')).items).toMatchObject([
      { contactName: null, text: null, neverAnswered: true },
    ]);
  });

  it('refuses an unknown zone or range', async () => {
    const { head } = world.company;
    expect((await head.call('GET', '/stats?tz=Mars/Base')).body.error.code).toBe('invalid_time_zone');
    expect((await head.call('GET', '/stats?range=year')).status).toBe(400);
  });
});

it.each([
  ['today', 'Europe/Madrid', '2027-03-28T20:00:00Z', '2027-03-27T23:00:00.000Z'],
  ['7d', 'Europe/Madrid', '2027-03-30T21:30:00Z', '2027-03-23T23:00:00.000Z'],
  ['7d', 'America/New_York', '2027-11-09T04:30:00Z', '2027-11-02T04:00:00.000Z'],
  ['30d', 'Asia/Kathmandu', '2027-01-04T18:15:00Z', '2026-12-06T18:15:00.000Z'],
  // Midnight does not exist on the first of these days, and comes twice on the second.
  ['today', 'America/Santiago', '2027-09-05T15:00:00Z', '2027-09-05T04:00:00.000Z'],
  ['today', 'America/Havana', '2027-11-07T15:00:00Z', '2027-11-07T04:00:00.000Z'],
] as const)('starts %s in %s at the first instant of its first day (%s)', (range, zone, now, start) => {
  expect(periodOf({ range, tz: zone }, new Date(now)).since.toISOString()).toBe(start);
});

it('finds the same median as sorting does', () => {
  const packed = (times: number[]) => Buffer.from(Int32Array.from(times).buffer).swap32();
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(5000), { maxLength: 400, size: 'max' })), (groups) => {
      const sorted = groups.flat().sort((a, b) => a - b);
      const middle = (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
      expect(median(groups.map(packed))).toBe(sorted.length > 0 ? middle : null);
    }),
    { seed: 1 },
  );
});
