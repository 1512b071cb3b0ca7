import { describe, expect, it } from 'vitest';
import { useWorld } from '../support/suite.ts';

describe('pushes', () => {
  const world = useWorld();
  const waitsInQueue = () => expect.poll(() => world.server.logs.at(-1)).toContain('Sending pushes failed');

  it('reach every active head while nobody is assigned, in each platform’s shape and each person’s language', async () => {
    const { head } = world.company;
    const [bea, ana] = [await world.company.hire('Bea', 'head'), await world.company.hire('Ana')];
    await bea.patch('/me', { language: 'es' });
    const [iphone, android, anasPhone] = [
      await world.phoneOf(head),
      await world.phoneOf(bea, 'android'),
      await world.phoneOf(ana),
    ];

    const { id } = await world.company.client('Zoë', { text: 'A table?' });
    const newIphone = await world.phoneOf(await world.server.signIn(head.email));
    await head.dismiss(id);
    await world.pushesSent();
    await head.undo(id);
    await world.pushesSent();

    const body = (kind) => ({ kind, conversationId: id, version: expect.any(Number) });
    const [ios, onAndroid] = [world.relay.to(iphone), world.relay.to(android)];
    expect(ios[0]).toMatchObject({
      platform: 1,
      topic: 'app.saleschat.inbox',
      title: 'Zoë',
      message: 'A table?',
      collapse_id: id,
      badge: 1,
    });
    const [silentClear] = world.relay.to(newIphone);
    expect(silentClear).toMatchObject({
      content_available: true,
      push_type: 'background',
      priority: 'normal',
      badge: 0,
      data: { body: body('clear') },
    });
    expect(onAndroid[0]).toMatchObject({
      platform: 2,
      priority: 'high',
      data: {
        title: 'Zoë',
        tag: id,
        channelId: 'waiting-clients-2',
        body: { ...body('alert'), reason: 'message' },
      },
    });
    expect(onAndroid[1].data).toEqual({ body: body('clear') });
    expect(onAndroid[2].data.message).toBe('Espera respuesta: A table?');
    for (const silentToTheSystem of [silentClear, ...onAndroid]) {
      expect(
        Object.keys(silentToTheSystem).filter((key) => ['title', 'message', 'sound'].includes(key)),
      ).toEqual([]);
    }
    expect(world.relay.to(anasPhone)).toEqual([]);
    const versions = onAndroid.map(({ data }) => data.body.version);
    expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
  });

  it('clear on all of the holder’s devices', async () => {
    const ana = await world.company.hire('Ana');
    const { id } = await world.company.client('Zoë', { assignee: ana });
    const phones = [
      await world.phoneOf(ana),
      await world.phoneOf(await world.server.signIn(ana.email), 'android'),
    ];

    await ana.reply(id, 'Yes');
    await world.pushesSent();

    expect(phones.map(world.relay.kindsTo)).toEqual([['clear'], ['clear']]);
  });

  it('keep the alert with a head who takes an unassigned client, and clear it for the other heads', async () => {
    const { head } = world.company;
    const bea = await world.company.hire('Bea', 'head');
    const { id } = await world.company.client('Zoë');
    const phones = [await world.phoneOf(head), await world.phoneOf(bea)];
    const [own, beas] = [await world.socketOf(head), await world.socketOf(bea)];

    await head.assign(id, head);
    await Promise.all([world.pushesSent(), own.drain(), beas.drain()]);

    expect(phones.map(world.relay.kindsTo)).toEqual([[], ['clear']]);
    expect(own.payloads('alert:raised')).toEqual([]);
    expect([own, beas].map((socket) => socket.payloads('alert:cleared').length)).toEqual([0, 1]);
  });

  it('outlast a relay outage, and then go only where they still apply', async () => {
    const { head } = world.company;
    const ana = await world.company.hire('Ana');
    const [headsPhone, anasPhone] = [await world.phoneOf(head), await world.phoneOf(ana)];
    world.relay.mode = 'down';

    const [answered, passedOn] = [
      await world.company.client('Answered'),
      await world.company.client('Passed on'),
    ];
    await waitsInQueue();
    await head.dismiss(answered.id);
    await head.assign(passedOn.id, ana);
    world.relay.mode = 'up';
    await world.pushesSent();

    expect(world.relay.kindsTo(headsPhone)).toEqual(['clear', 'clear']);
    expect(world.relay.to(anasPhone)).toMatchObject([{ title: 'Passed on', badge: 1 }]);
  });

  it('get through a relay that takes fewer at a time', async () => {
    const phones = [
      await world.phoneOf(world.company.head),
      await world.phoneOf(await world.company.hire('Bea', 'head')),
    ];
    world.relay.batchLimit = 1;

    await world.company.client('Zoë');
    await world.pushesSent();

    world.relay.batchLimit = 100;
    expect(phones.map(world.relay.kindsTo)).toEqual([['alert'], ['alert']]);
  });

  it.each([
    [
      'the relay reports the token dead',
      async (_head, phone, client) => (world.relay.deadTokens.add(phone), client.write('Bounces')),
    ],
    ['notifications are switched off', (head) => head.patch('/me', { notificationsOn: false })],
    ['the person signs out', (head) => head.post('/auth/sign-out')],
    [
      'someone else signs in on the phone',
      async (_head, token) =>
        (await world.company.hire('Ana')).put('/me/push-token', { token, platform: 'ios' }),
    ],
  ])('stop when %s, and the client still waits', async (_when, change) => {
    const client = await world.company.client('Zoë');
    const onPhone = await world.server.signIn(world.company.head.email);
    const phone = await world.phoneOf(onPhone);
    await change(onPhone, phone, client);
    await world.pushesSent();
    const before = world.relay.to(phone).length;

    await client.write('Unheard');
    await world.pushesSent();

    expect(world.relay.to(phone)).toHaveLength(before);
    expect((await world.company.head.inbox()).unansweredCount).toBe(1);
  });

  it('let a phone match its tray to the server', async () => {
    const { head } = world.company;
    const ana = await world.company.hire('Ana');
    const [unassigned, own, anas, dismissed] = [
      await world.company.client('Unassigned'),
      await world.company.client('Own', { assignee: head }),
      await world.company.client('Ana’s', { assignee: ana }),
      await world.company.client('Dismissed'),
    ];
    await head.dismiss(dismissed.id);

    const held = await head.post('/me/alerts', { conversationIds: [own.id, anas.id, dismissed.id] });

    expect(held).toMatchObject({
      items: [{ id: unassigned.id }, { id: own.id }],
      staleIds: [anas.id, dismissed.id],
      unansweredCount: 3,
      count: 2,
    });
  });
});
