import { beforeEach, describe, expect, it } from 'vitest';
import { BATCH_SIZE } from '../../src/conversations/background-changes.ts';
import { hasPostgres } from '../support/postgres.ts';
import { useWorld } from '../support/suite.ts';
import { webhooksFrom } from '../support/webhook-bodies.ts';
import { alertsOf, goTo, holdLock, untilNothingIsDue } from './chasing.ts';
import { at, iso } from './times.ts';

/** How many conversations each assignee has, by name. */
function loads(rows) {
  const counts = {};
  for (const { assigneeName } of rows) counts[assigneeName] = (counts[assigneeName] ?? 0) + 1;
  return counts;
}

describe('who gets a client', () => {
  const world = useWorld(hasPostgres ? 'PostgreSQL' : 'PGlite');
  let head;
  beforeEach(() => {
    world.server.clock.set(at('10:00'));
    head = world.company.head;
  });

  /** A second apart, which makes this the order of their first turns. */
  async function hire(...names) {
    const people = [];
    for (const name of names) {
      world.server.clock.advance(1000);
      people.push(await world.company.hire(name));
    }
    return people;
  }

  /** All at once. The higher its number, the longer a client has waited. */
  const clientsWrite = (count, name = 'Client') =>
    Promise.all(
      Array.from({ length: count }, (_, index) => {
        const { messenger, deliver } = world.company;
        return deliver(
          messenger,
          webhooksFrom(messenger, `${name} ${index}`).text('Hello', { at: +at('10:00') - index * 1000 }),
        );
      }),
    );
  const rotate = () => head.patch('/company', { newClients: 'rotate' });
  const shareOut = (from, dryRun?) =>
    head.post('/conversations/share-out', { from: from?.userId ?? null, dryRun });
  const assigneeOfNew = async (name) => (await head.row((await world.company.client(name)).id)).assigneeName;

  it('case 47: thirty new clients at once are ten each, and no head is alerted', async () => {
    const [ana] = await hire('Ana', 'Ben', 'Cai');
    await rotate();
    const [anas, heads] = [await alertsOf(world, ana), await alertsOf(world, head)];

    await clientsWrite(30);

    expect(loads(await head.allRows())).toEqual({ Ana: 10, Ben: 10, Cai: 10 });
    expect([await anas(), await heads()]).toEqual([Array(10).fill('message'), []]);
  });

  it('case 48: a client who writes again keeps their manager, and uses up no turn', async () => {
    await hire('Ana', 'Ben');
    const earlier = await world.company.client('Xia');
    await rotate();
    const client = await world.company.client('Zoë');

    await client.write('Again');
    await earlier.write('Again');

    expect([(await head.row(client.id)).assigneeName, (await head.row(earlier.id)).assigneeName]).toEqual([
      'Ana',
      'Ben',
    ]);
  });

  it('rotates among those who are active, take new clients and are not away, or else assigns nobody', async () => {
    const [ana, ben, cai] = await hire('Ana', 'Ben', 'Cai');
    await head.post('/team/invite', { email: `invited-${ana.email}`, role: 'manager' });
    await rotate();
    await ana.patch('/me', { away: true });
    await head.patch(`/team/${ben.userId}`, { takesNewClients: false });
    expect([await assigneeOfNew('One'), await assigneeOfNew('Two')]).toEqual(['Cai', 'Cai']);

    await head.patch(`/team/${cai.userId}`, { status: 'deactivated' });
    expect(await assigneeOfNew('Three')).toBeNull();
    await head.patch(`/team/${head.userId}`, { takesNewClients: true, displayName: 'Hana' });
    expect(await assigneeOfNew('Four')).toBe('Hana');
    await ana.patch('/me', { away: false });
    expect([await assigneeOfNew('Five'), await assigneeOfNew('Six')]).toEqual(['Ana', 'Hana']);
  });

  it('leaves no new client with a member who is deactivated meanwhile', async () => {
    const [ana] = await hire('Ana', 'Ben');
    await rotate();
    await clientsWrite(10);

    await Promise.all([
      clientsWrite(20),
      head.patch(`/team/${ana.userId}`, { status: 'deactivated' }),
      clientsWrite(10, 'Late'),
    ]);

    const rows = await head.allRows();
    expect([rows.length, loads(rows).Ana]).toEqual([30, undefined]);
  });

  it('case 49: forty unassigned clients among six are six or seven each, with their waits intact', async () => {
    await hire('Ana', 'Ben', 'Cai', 'Dan', 'Eva', 'Fay');
    await clientsWrite(41);
    await head.dismiss((await head.rowOf('Client 0')).id);
    const before = await head.allRows();

    const planned = await shareOut(null, true);
    expect(await head.allRows()).toEqual(before);
    expect(await shareOut(null)).toEqual(planned);

    const after = await head.allRows();
    expect([planned.moved, ...planned.shares.map(({ count }) => count)]).toEqual([40, 7, 7, 7, 7, 6, 6]);
    expect(loads(after)).toEqual({ Ana: 7, Ben: 7, Cai: 7, Dan: 7, Eva: 6, Fay: 6, null: 1 });
    const initials = after.slice(0, 40).map(({ assigneeName }) => assigneeName[0]);
    expect(initials.join('')).toBe('ABCDEF'.repeat(7).slice(0, 40));
    expect(after.map(({ unansweredSince }) => unansweredSince)).toEqual(
      before.map(({ unansweredSince }) => unansweredSince),
    );
    await rotate();
    expect(await assigneeOfNew('Next')).toBe('Eva');
  });

  it('shares out one member’s clients to the others, and refuses when it cannot', async () => {
    const [ana] = await hire('Ana');
    await world.company.client('Zoë', { assignee: ana });
    const statusOf = async (person, from) =>
      (await person.call('POST', '/conversations/share-out', { from })).status;
    const stranger = (await world.server.newCompany()).head;

    expect([
      await statusOf(head, ana.userId),
      await statusOf(ana, null),
      await statusOf(head, stranger.userId),
    ]).toEqual([409, 403, 400]);

    const [ben] = await hire('Ben');
    expect(await shareOut(ana)).toEqual({
      moved: 1,
      shares: [{ userId: ben.userId, displayName: 'Ben', count: 1 }],
    });
    expect(await shareOut(ana)).toEqual({ moved: 0, shares: [] });
  });

  it.runIf(hasPostgres)('shares out all but a client whom a stuck transaction has locked', async () => {
    await hire('Ana');
    await clientsWrite(3);
    await holdLock(world, (await head.rowOf('Client 1')).id);

    expect((await shareOut(null)).moved).toBe(2);
  });

  it('case 50: an away member keeps their client, and the heads are alerted too', async () => {
    const [ana, ben] = await hire('Ana', 'Ben');
    const client = await world.company.client('Zoë', { assignee: ana });
    await ana.reply(client.id, 'Yes');
    await ana.patch('/me', { away: true });
    expect((await head.row(client.id)).assigneeAway).toBe(true);
    const alerts = await Promise.all([ana, head, ben].map((person) => alertsOf(world, person)));
    const raised = () => Promise.all(alerts.map((taken) => taken()));

    await client.write('One more');

    expect(await raised()).toEqual([['message'], ['message'], []]);
    expect(await ana.row(client.id)).toMatchObject({ assignedTo: ana.userId, assigneeAway: true });
    expect((await ben.inbox()).items).toEqual([]);
    await goTo(world, '10:20');
    expect(await raised()).toEqual([[], ['reminder'], []]);
  });

  it('hands all of an away member’s waits to the heads and back, and leaves their clocks alone', async () => {
    const [ana] = await hire('Ana');
    const count = BATCH_SIZE + 5;
    await rotate();
    await clientsWrite(count);
    await goTo(world, '11:30');
    const socket = await world.socketOf(head);
    async function rowsSentAfter(change) {
      socket.events.length = 0;
      await head.patch(`/team/${ana.userId}`, change);
      await untilNothingIsDue(world);
      await socket.drain();
      const rows = socket.payloads('conversation:updated');
      return [
        rows.length,
        ...new Set(rows.map(({ assigneeAway, overdue }) => `away ${assigneeAway}, overdue ${overdue}`)),
      ];
    }

    expect(await rowsSentAfter({ away: true })).toEqual([count, 'away true, overdue true']);
    expect(await rowsSentAfter({ away: false })).toEqual([count, 'away false, overdue true']);
    expect((await head.rowOf('Client 0')).unansweredSince).toBe(iso('10:00'));
  });
});
