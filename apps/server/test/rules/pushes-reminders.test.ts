import { HOUR, MINUTE, SECOND } from '@sales-chat/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startDaySummaries } from '../../src/alerts/day-summaries.ts';
import { useWorld } from '../support/suite.ts';
import { webhooksFrom } from '../support/webhook-bodies.ts';

const NINE_TO_SEVEN = [{ from: '09:00', to: '19:00' }];
const WEEKDAYS = Object.fromEntries(['mon', 'tue', 'wed', 'thu', 'fri'].map((day) => [day, NINE_TO_SEVEN]));

/** This hour, in UTC, of a Monday that is still to come. */
function monday(hour: number) {
  const day = new Date();
  return day.setUTCHours(hour, 0, 0, 0) + (15 - day.getUTCDay()) * 24 * HOUR;
}

describe('who is alerted, and when', () => {
  const world = useWorld();

  const heard = (phone: string) =>
    world.relay
      .to(phone)
      .map(({ data: { body } }) => body.reason ?? (body.count ? `summary of ${body.count}` : body.kind));
  async function expectHeard(phones: string[], expected: string[][]) {
    await expect.poll(() => phones.map(heard)).toEqual(expected);
    await world.pushesSent();
    expect(phones.map(heard)).toEqual(expected);
  }
  /** For a clock that stands still. */
  async function endBurst() {
    await expect.poll(() => world.server.db.selectFrom('push_jobs').select('id').execute()).toEqual([]);
    world.server.passTime(SECOND);
  }
  function manyWrite(count: number) {
    const { deliver, messenger } = world.company;
    const at = world.server.clock.now();
    return Promise.all(
      Array.from({ length: count }, (_, n) =>
        deliver(messenger, webhooksFrom(messenger, `Client ${n}`).text('Hi', { at })),
      ),
    );
  }
  const write = (name: string, assignee?) =>
    world.company.client(name, { assignee, at: world.server.clock.now() });

  /** At 10:00 on a Monday, Ana's client has written. */
  async function anasClient() {
    world.server.clock.set(monday(10));
    const { head } = world.company;
    const ana = await world.company.hire('Ana');
    const client = await write('Zoë', ana);
    return { head, ana, client, phones: [await world.phoneOf(ana), await world.phoneOf(head)] };
  }

  async function overdueClient() {
    const scene = await anasClient();
    world.server.passTime(HOUR);
    await expectHeard(scene.phones, [['overdue'], ['overdue']]);
    return scene;
  }

  it('case 34: a reminder that a relay outage held up is not sent after the reply', async () => {
    const { ana, client, phones } = await anasClient();
    const socket = await world.socketOf(ana);
    world.relay.mode = 'down';
    world.server.passTime(15 * MINUTE);
    await expect
      .poll(() => socket.payloads('alert:raised'))
      .toEqual([{ conversationId: client.id, reason: 'reminder' }]);

    await ana.reply(client.id, 'Yes');
    world.relay.mode = 'up';

    await expectHeard(phones, [['clear'], []]);
  });

  it('a window’s warning that an outage held up is not sent once the window has closed', async () => {
    const { ana, phones } = await overdueClient();
    const socket = await world.socketOf(ana);
    world.relay.mode = 'down';
    world.server.passTime(21 * HOUR);
    await expect.poll(() => socket.payloads('alert:raised')).toMatchObject([{ reason: 'window' }]);

    world.server.passTime(2 * HOUR);
    world.relay.mode = 'up';

    await world.pushesSent();
    expect(phones.flatMap(heard)).not.toContain('window');
  });

  it('an overdue client is among the heads’ alerts, but their later messages alert only the holder', async () => {
    const { head, client, phones } = await overdueClient();

    await client.write('Hello??', { at: world.server.clock.now() });

    await expectHeard(phones, [['overdue', 'message'], ['overdue']]);
    expect(await head.post('/me/alerts', { conversationIds: [client.id] })).toMatchObject({
      items: [{ id: client.id }],
      staleIds: [],
      count: 1,
    });
  });

  it('case 36: giving an overdue client to Ben clears the heads’ alerts, and Ben has a full 15 minutes', async () => {
    const { head, client, phones } = await overdueClient();
    const ben = await world.company.hire('Ben');
    phones.push(await world.phoneOf(ben));

    await head.assign(client.id, ben);
    await expectHeard(phones, [['overdue', 'clear'], ['overdue', 'clear'], ['waiting']]);
    world.server.passTime(15 * MINUTE);

    await expectHeard(phones, [
      ['overdue', 'clear'],
      ['overdue', 'clear'],
      ['waiting', 'reminder'],
    ]);
  });

  it('case 36a: Undo puts an overdue client back among the heads’ alerts', async () => {
    const { ana, client, phones } = await overdueClient();
    await ana.dismiss(client.id);
    await world.pushesSent();

    await ana.undo(client.id);

    await expectHeard(phones, Array(2).fill(['overdue', 'clear', 'waiting']));
  });

  it('case 37: 40 weekend clients bring one summary at opening and one at each step', async () => {
    const { head } = world.company;
    world.server.shortenWaits({ burstGapMs: SECOND });
    world.server.clock.set(monday(9) - 37 * HOUR);
    await head.patch('/company', { hours: WEEKDAYS });
    await manyWrite(40);
    const phone = await world.phoneOf(head);
    const socket = await world.socketOf(head);
    // As another process would, it races the server's own for the opening.
    onTestFinished(startDaySummaries(world.server.context).stop);

    for (const [step, wait] of [37 * HOUR, 15 * MINUTE, 45 * MINUTE].entries()) {
      world.server.passTime(wait);
      await expect.poll(() => socket.payloads('alert:raised')).toHaveLength(40 * step);
      await endBurst();
      await expectHeard([phone], [Array(step + 1).fill('summary of 40')]);
    }

    expect(world.relay.to(phone)[0]).toMatchObject({
      message: '40 clients are waiting, the longest for 37 h',
      collapse_id: 'summary',
      sound: 'default',
    });
    expect(socket.payloads('alert:summary')).toEqual([{ count: 40 }]);
  });

  it('case 47: under rotation each of three is alerted to ten new clients, and no head to any', async () => {
    const { head, hire } = world.company;
    const phones = [await world.phoneOf(head)];
    for (const name of ['Ana', 'Ben', 'Cy']) phones.push(await world.phoneOf(await hire(name)));
    await head.patch('/company', { newClients: 'rotate' });

    await manyWrite(30);

    await expectHeard(phones, [[], ...Array(3).fill(Array(10).fill('message'))]);
  });

  it('case 49: a Share out of 40 among six brings one summary each', async () => {
    const { head, hire } = world.company;
    await manyWrite(40);
    const phones = [];
    for (const name of ['Ana', 'Ben', 'Cy', 'Di', 'Ed', 'Flo'])
      phones.push(await world.phoneOf(await hire(name)));

    await head.post('/conversations/share-out', { from: null });
    await world.pushesSent();

    expect(phones.map(heard).sort()).toEqual([
      ...Array(2).fill(['summary of 6']),
      ...Array(4).fill(['summary of 7']),
    ]);
  });

  it('case 50: an away member’s client alerts them and the heads, and only the heads are reminded', async () => {
    const { ana, client, phones } = await anasClient();
    phones.push(await world.phoneOf(await world.company.hire('Ben')));
    const socket = await world.socketOf(ana);

    await ana.patch('/me', { away: true });
    await expectHeard(phones, [[], ['waiting'], []]);
    await client.write('Anyone?', { at: world.server.clock.now() });
    await expectHeard(phones, [['message'], ['waiting', 'message'], []]);
    world.server.passTime(15 * MINUTE);
    await expectHeard(phones, [['message'], ['waiting', 'message', 'reminder'], []]);
    await ana.patch('/me', { away: false });

    await expectHeard(phones, [['message'], ['waiting', 'message', 'reminder', 'clear'], []]);
    expect(socket.payloads('alert:raised').map(({ reason }) => reason)).toEqual(['message']);
  });

  it('handovers in separate transactions share a summary, which goes with the last wait', async () => {
    const { head, hire } = world.company;
    const ana = await hire('Ana');
    await manyWrite(4);
    const rows = await head.allRows();
    const phone = await world.phoneOf(ana, 'android');
    world.server.clock.set(Date.now());
    world.server.shortenWaits({ burstGapMs: SECOND });

    for (const { id } of rows) await head.assign(id, ana);
    await endBurst();
    await expectHeard([phone], [['summary of 4']]);
    const summaryClears = () =>
      world.relay.to(phone).filter(({ data }) => data.body.conversationId === 'summary');
    for (const { id } of rows) {
      expect(summaryClears()).toEqual([]);
      await ana.dismiss(id);
      await world.pushesSent();
    }

    expect(summaryClears()).toMatchObject([{ data: { body: { kind: 'clear' } } }]);
  });

  it('a manager who becomes a head gets one summary', async () => {
    const ana = await world.company.hire('Ana');
    await manyWrite(5);
    const phone = await world.phoneOf(ana);

    await world.company.head.patch(`/team/${ana.userId}`, { role: 'head' });

    await expectHeard([phone], [['summary of 5']]);
  });

  it.each([
    ['with no hours, a message sounds at night and its reminder does not', null, [true, false]],
    [
      'outside working hours a message is quiet, and its reminder sounds inside them',
      { mon: [{ from: '22:05', to: '23:00' }] },
      [false, true],
    ],
  ])('%s', async (_name, hours, sounds) => {
    const { head } = world.company;
    world.server.clock.set(monday(22));
    await head.patch('/company', { hours });
    const [iphone, android] = [
      await world.phoneOf(head),
      await world.phoneOf(await world.server.signIn(head.email), 'android'),
    ];
    const alertsTo = (phone: string) =>
      world.relay.to(phone).filter(({ data }) => data.body.kind === 'alert');
    await write('Zoë');
    await world.pushesSent();

    world.server.passTime(20 * MINUTE);

    await expect
      .poll(() => alertsTo(android).map(({ data }) => data.channelId))
      .toEqual(sounds.map((loud) => (loud ? 'waiting-clients-2' : 'waiting-clients-quiet')));
    expect(alertsTo(iphone).map(({ sound, interruption_level }) => sound ?? interruption_level)).toEqual(
      sounds.map((loud) => (loud ? 'default' : 'passive')),
    );
  });
});
