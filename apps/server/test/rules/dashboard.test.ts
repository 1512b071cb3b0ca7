import { describe, expect, it } from 'vitest';
import { rangeStart } from '../../src/stats/range.ts';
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

    const { items } = await head.get('/stats?range=today');

    const none = { medianReplySeconds: null, replyStatCount: 0, repliesSent: 0, dismissals: 0 };
    expect(items).toEqual([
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
  });

  it('counts whole days in the viewer’s zone, and lists a deactivated member while they have figures', async () => {
    const ana = await world.company.hire('Ana');
    await answer(ana, new Date('2027-01-03T22:30:00Z'), 5);
    await world.company.head.patch(`/team/${ana.userId}`, { status: 'deactivated' });
    world.server.clock.set(at('10:00'));
    const replies = async (query) => (await world.figuresOf(ana, query))?.repliesSent;

    expect(await replies('range=today')).toBeUndefined();
    expect(await replies('range=today&tz=europe/athens')).toBe(1);
    expect(await replies('range=7d')).toBe(1);
    world.server.clock.set('2027-01-10T00:00:00Z');
    expect([await replies('range=7d'), await replies('range=30d')]).toEqual([undefined, 1]);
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
  expect(rangeStart(range, zone, new Date(now)).toISOString()).toBe(start);
});
