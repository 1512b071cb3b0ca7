import { describe, expect, it } from 'vitest';
import { useWorld } from '../support/suite.ts';

describe('clearing and rewording alerts on a closed phone', () => {
  const world = useWorld();

  /** Ana's client has written, and her iPhone, a sign-in of its own, was sent the alert. */
  async function alertedIphone(names = ['Zoë']) {
    const ana = await world.company.hire('Ana');
    const clients = [];
    for (const name of names) clients.push(await world.company.client(name, { assignee: ana }));
    const onPhone = await world.server.signIn(ana.email);
    const phone = await world.phoneOf(onPhone);
    for (const client of clients) await client.write('My card number');
    await world.pushesSent();
    const later = async () => (await world.pushesSent(), world.relay.to(phone).slice(names.length));
    return { ana, client: clients[0], later };
  }
  const silentClear = { push_type: 'background', content_available: true, data: { body: { kind: 'clear' } } };

  it.each([
    ['Answered', ({ ana, client }) => ana.reply(client.id, 'Yes')],
    ['No reply needed', ({ ana, client }) => ana.dismiss(client.id)],
    ['Passed on', ({ client }) => world.company.head.assign(client.id, world.company.head)],
    ['Passed on', ({ ana }) => world.company.head.patch(`/team/${ana.userId}`, { status: 'deactivated' })],
  ])('an iPhone’s alert gives way to a passive "%s" (%#)', async (message, act) => {
    const scene = await alertedIphone();

    await act(scene);

    const pushes = await scene.later();
    const { id } = scene.client;
    expect(pushes).toMatchObject([
      {
        message,
        collapse_id: id,
        push_type: 'alert',
        interruption_level: 'passive',
        content_available: true,
      },
    ]);
    expect(pushes[0].data.body).toMatchObject({ kind: 'clear', conversationId: id });
    expect(JSON.stringify(pushes)).not.toMatch(/Zoë|card number|"sound"/);
  });

  it('a phone that was never sent the alert gets a silent clear', async () => {
    const { ana, client } = await alertedIphone();
    const newPhone = await world.phoneOf(ana);

    await ana.reply(client.id, 'Yes');
    await world.pushesSent();

    expect(world.relay.to(newPhone)).toMatchObject([silentClear]);
  });

  it('a handover of more than 3 clears silently', async () => {
    const { ana, later } = await alertedIphone(['A', 'B', 'C', 'D']);

    await world.company.head.patch(`/team/${ana.userId}`, { status: 'deactivated' });

    expect(await later()).toMatchObject(Array(4).fill(silentClear));
  });

  it('a deactivated head’s phone loses the alerts of unassigned clients', async () => {
    const bea = await world.company.hire('Bea', 'head');
    const phone = await world.phoneOf(bea, 'android');
    await world.company.client('Zoë');
    await world.pushesSent();

    await world.company.head.patch(`/team/${bea.userId}`, { status: 'deactivated' });
    await world.pushesSent();

    expect(world.relay.kindsTo(phone)).toEqual(['alert', 'clear']);
  });

  it('switching Notifications off clears at once, and again when the wait ends', async () => {
    const { ana, client, later } = await alertedIphone();

    await ana.patch('/me', { notificationsOn: false });
    expect(await later()).toMatchObject([silentClear]);
    await client.write('Unheard');
    await ana.reply(client.id, 'Yes');

    expect(await later()).toMatchObject([silentClear, silentClear]);
  });

  it('an erased client’s "not delivered" leaves the tray', async () => {
    const { head, standIn, messenger } = world.company;
    await standIn.autoEvents(messenger, false);
    const client = await world.company.client('Zoë');
    const first = await head.reply(client.id, 'One');
    await head.reply(client.id, 'Two');
    const phone = await world.phoneOf(head, 'android');
    await client.send(client.bodies.status(first.externalId, 'failed'));
    await world.pushesSent();

    await head.delete(`/conversations/${client.id}`);
    await world.pushesSent();

    expect(world.relay.kindsTo(phone)).toEqual(['undelivered', 'clear']);
  });

  it('a name that arrives late, and a deleted message, replace the alert quietly', async () => {
    const { head, socialDm } = world.company;
    const phone = await world.phoneOf(head);
    const client = await world.company.client('Zoë', {
      channel: socialDm,
      text: 'My card number',
      id: 'mid.1',
    });
    await expect.poll(() => world.relay.to(phone).at(-1)?.title).toBe('Zoë');

    await client.send(client.bodies.deletion('mid.1'));
    await world.pushesSent();

    const [first, ...replacements] = world.relay.to(phone);
    expect(first.sound).toBe('default');
    expect(replacements.at(-1)).toMatchObject({
      title: 'Zoë',
      message: 'Message deleted',
      collapse_id: client.id,
    });
    expect(replacements.filter(({ sound }) => sound)).toEqual([]);
  });
});
