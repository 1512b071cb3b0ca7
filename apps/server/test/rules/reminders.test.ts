import { DAY, HOUR, MINUTE } from '@sales-chat/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { plus } from '../../src/common/time.ts';
import { hasPostgres } from '../support/postgres.ts';
import { useWorld } from '../support/suite.ts';
import { alertsOf, goTo, holdLock, NINE_TO_SEVEN, untilNothingIsDue } from './chasing.ts';
import { at, iso } from './times.ts';

const nextDay = (clock: string) => plus(at(clock), DAY);

describe('chasing a wait', () => {
  const world = useWorld();
  const go = (time) => goTo(world, time);
  let head, ana;
  beforeEach(async () => {
    world.server.clock.set(at('10:00'));
    head = world.company.head;
    ana = await world.company.hire('Ana');
  });

  /** Ana's client, who has written just now, and what Ana and the head are alerted to from here on. */
  async function anasClient() {
    const client = await world.company.client('Zoë', { assignee: ana, at: world.server.clock.now() });
    const [anas, heads] = [await alertsOf(world, ana), await alertsOf(world, head)];
    const alertsBy = async (time) => (await go(time), anas());
    return { ...client, anas, heads, alertsBy, row: () => head.row(client.id) };
  }

  it('case 33: a reminder at 15 minutes, overdue at an hour, and then only the window', async () => {
    const client = await anasClient();
    await go('10:10');
    await client.write('Anyone?', { at: at('10:10') });

    expect(await client.alertsBy('10:14:59')).toEqual(['message']);
    expect([await client.alertsBy('10:15'), await client.heads()]).toEqual([['reminder'], []]);
    expect([await client.alertsBy('10:59:59'), (await client.row()).overdue]).toEqual([[], false]);
    expect([await client.alertsBy('11:00'), await client.heads()]).toEqual([['overdue'], ['overdue']]);
    expect(await client.row()).toMatchObject({ overdue: true, unansweredSince: iso('10:00') });
    expect(await client.alertsBy(nextDay('08:09:59'))).toEqual([]);
    expect([await client.alertsBy(nextDay('08:10')), await client.heads()]).toEqual([['window'], []]);
    expect(await client.alertsBy(plus(at('10:00'), 5 * DAY))).toEqual([]);
  });

  it('a clock starts again when the system clock steps back past its start', async () => {
    const client = await anasClient();
    await go('10:01');
    await go('08:00');
    const stored = world.server.db.selectFrom('conversations').select('due_at').where('id', '=', client.id);
    await expect.poll(() => stored.execute()).toEqual([{ due_at: at('08:15') }]);

    expect(await client.alertsBy('08:15')).toEqual(['reminder']);
  });

  it.each(['reply', 'dismiss'])('case 34: after a %s at 10:14 nothing follows', async (action) => {
    const client = await anasClient();
    await go('10:14');

    await (action === 'reply' ? ana.reply(client.id, 'Yes') : ana.dismiss(client.id));

    expect([await client.alertsBy(nextDay('09:00')), await client.heads()]).toEqual([[], []]);
  });

  it('case 35: the clock stands still while the company is closed', async () => {
    await head.patch('/company', { hours: NINE_TO_SEVEN });
    await go('18:50');
    const client = await anasClient();

    expect(await client.alertsBy(nextDay('09:04:59'))).toEqual([]);
    expect(await client.alertsBy(nextDay('09:05'))).toEqual(['reminder']);
    expect(await client.alertsBy(nextDay('09:49:59'))).toEqual([]);
    expect(await client.alertsBy(nextDay('09:50'))).toEqual(['overdue']);
  });

  it('case 36: an overdue client who is given to B is no longer overdue, and B has a full 15 minutes', async () => {
    const ben = await world.company.hire('Ben');
    const client = await anasClient();
    const bens = await alertsOf(world, ben);
    await go('11:30');

    expect(await head.assign(client.id, ben)).toMatchObject({
      overdue: false,
      unansweredSince: iso('10:00'),
    });

    await go('11:44:59');
    expect(await bens()).toEqual(['waiting']);
    await go('11:45');
    expect(await bens()).toEqual(['reminder']);
  });

  it('case 36a: Undo makes a dismissed client overdue again at once, without firing the step twice', async () => {
    const client = await anasClient();
    await client.alertsBy('11:00');
    await client.heads();

    expect((await ana.dismiss(client.id)).overdue).toBe(false);
    expect((await ana.undo(client.id)).overdue).toBe(true);

    await go('13:00');
    expect(await client.heads()).toEqual(['waiting']);
  });

  it('Undo fires a step that fell due meanwhile, unless a reassignment started the clock again', async () => {
    const [kept, moved] = [await anasClient(), await world.company.client('Yan', { at: at('10:00') })];
    await Promise.all([kept, moved].map(({ id }) => head.dismiss(id)));
    await go('11:20');
    await head.assign(moved.id, ana);
    await go('11:30');

    expect([(await head.undo(kept.id)).overdue, (await head.undo(moved.id)).overdue]).toEqual([true, false]);

    expect(await kept.anas()).toEqual(['overdue', 'waiting']);
    expect(await kept.alertsBy('11:35')).toEqual(['reminder']);
  });

  it('case 37: the clocks of a weekend’s clients all reach each step together', async () => {
    await head.patch('/company', { hours: NINE_TO_SEVEN });
    for (const day of [5, 6]) {
      await go(plus(at('07:00'), day * DAY));
      await world.company.client(`Client ${day}`, { at: world.server.clock.now() });
    }
    await go(plus(at('09:14:59'), 7 * DAY));
    const heads = await alertsOf(world, head);

    await go(plus(at('09:15'), 7 * DAY));
    expect(await heads()).toEqual(['reminder', 'reminder']);
    await go(plus(at('10:00'), 7 * DAY));
    expect(await heads()).toEqual(['overdue', 'overdue']);
  });

  it('case 38: with both steps due, only overdue goes', async () => {
    const client = await anasClient();
    await go('10:05');

    expect([await client.alertsBy('12:00'), await client.alertsBy('20:00')]).toEqual([['overdue'], []]);
  });

  it('starts again after an answer that covered only part, and after a late failure', async () => {
    await world.company.standIn.autoEvents(world.company.messenger, false);
    const client = await anasClient();
    await go('10:05');
    await client.write('And another thing', { at: at('10:05') });
    await client.alertsBy('11:00');

    const first = await ana.reply(client.id, 'About the first', { seenSeq: 1 });
    expect((await client.row()).overdue).toBe(false);
    await go('11:10');
    await client.send(client.bodies.status(first.externalId, 'failed'));
    // That failure found the row waiting, and left its clock alone.
    expect(await client.alertsBy('11:15')).toEqual(['undelivered', 'reminder']);

    const second = await ana.reply(client.id, 'About both');
    await go('14:00');
    await client.send(client.bodies.status(second.externalId, 'failed'));
    expect(await client.alertsBy('14:14:59')).toEqual(['undelivered']);
    expect(await client.alertsBy('14:15')).toEqual(['reminder']);
  });

  it('works clocks out again after a change of settings, and a fired step stays fired', async () => {
    const client = await anasClient();
    await go('10:10');

    await head.patch('/company', { remindAfterMinutes: 5, escalateAfterMinutes: null });
    expect(await client.alertsBy('10:10')).toEqual(['reminder']);
    await head.patch('/company', { remindAfterMinutes: 30 });
    expect(await client.alertsBy('12:00')).toEqual([]);
    await head.patch('/company', { escalateAfterMinutes: 180 });
    expect([await client.alertsBy('12:59:59'), await client.alertsBy('13:00')]).toEqual([[], ['overdue']]);
    await head.patch('/company', { escalateAfterMinutes: 600 });
    expect([await client.alertsBy('21:00'), (await client.row()).overdue]).toEqual([[], true]);
  });

  it('warns before the last closing of a window that closes overnight, and once for each window', async () => {
    await head.patch('/company', {
      hours: NINE_TO_SEVEN,
      remindAfterMinutes: null,
      escalateAfterMinutes: null,
    });
    const client = await anasClient();

    expect([await client.alertsBy('17:59:59'), await client.alertsBy('18:00')]).toEqual([[], ['window']]);
    expect(await client.alertsBy(nextDay('12:00'))).toEqual([]);
    await client.write('Still there?', { at: nextDay('12:00') });
    expect(await client.alertsBy(plus(nextDay('12:00'), 22 * HOUR))).toEqual(['message', 'window']);
  });

  it('is not put off by a system clock that was a day ahead', async () => {
    await go(nextDay('10:00'));
    const client = await world.company.client('Zoë', { assignee: ana, at: at('10:00') });
    const anas = await alertsOf(world, ana);
    const stored = world.server.db.selectFrom('conversations').select('due_at').where('id', '=', client.id);

    await go('10:00');
    await expect.poll(() => stored.execute()).toEqual([{ due_at: at('10:15') }]);

    await go('10:15');
    expect(await anas()).toEqual(['reminder']);
  });
});

describe.runIf(hasPostgres)('chasing beside a stuck transaction', () => {
  const world = useWorld('PostgreSQL');

  it('deals with the others, and with the locked one once it is free', async () => {
    const { head } = world.company;
    world.server.clock.set(at('10:00'));
    const [stuck, free] = [await world.company.client('Zoë'), await world.company.client('Yan')];
    const overdue = () => Promise.all([stuck, free].map(async ({ id }) => (await head.row(id)).overdue));
    const release = await holdLock(world, stuck.id);

    world.server.clock.set(at('10:10'));
    await head.patch('/company', { remindAfterMinutes: 1, escalateAfterMinutes: 5 });
    await expect.poll(overdue).toEqual([false, true]);

    await untilNothingIsDue(world);
    await release();
    world.server.passTime(MINUTE);
    await expect.poll(overdue).toEqual([true, true]);
    await expect.poll(() => world.server.db.selectFrom('wait_reviews').select('id').execute()).toEqual([]);
  });
});
