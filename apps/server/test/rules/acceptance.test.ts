import { describe, expect, it } from 'vitest';
import { DATABASES, useWorld } from '../support/suite.ts';

describe.each(DATABASES)('acceptance checks on %s', (kind) => {
  const world = useWorld(kind);
  const idsIn = async (person, query = '') => (await person.inbox(query)).items.map(({ id }) => id);

  it('acceptance 1: a new company has no channels and no conversations', async () => {
    const founder = await world.server.signIn(`founder@${kind}.example`);
    expect((await founder.get('/me')).company).toBeNull();

    const created = await founder.post('/companies', { name: '  Birch  Works ' });

    expect(created).toMatchObject({ user: { role: 'head' }, company: { name: 'Birch Works' } });
    expect(await founder.get('/channels')).toEqual({ items: [] });
    expect(await founder.inbox()).toMatchObject({ items: [], nextCursor: null, unansweredCount: 0 });
  });

  it('acceptance 2: a client who writes moves to the top, and their manager gets a push', async () => {
    const ana = await world.company.hire('Ana');
    const clients = [];
    for (const name of ['Oldest', 'Middle', 'Newest']) {
      clients.push(await world.company.client(name, { assignee: ana }));
      await ana.reply(clients.at(-1).id, 'Hi');
    }
    const [oldest, middle, newest] = clients;
    expect(await idsIn(ana)).toEqual([newest.id, middle.id, oldest.id]);
    const phone = await world.phoneOf(ana);

    await oldest.write('One more thing');

    expect(await idsIn(ana)).toEqual([oldest.id, newest.id, middle.id]);
    expect(await ana.row(oldest.id)).toMatchObject({ state: 'unanswered' });
    await expect
      .poll(() => world.relay.to(phone))
      .toMatchObject([{ title: 'Oldest', data: { body: { kind: 'alert', conversationId: oldest.id } } }]);
  });

  it('acceptance 3: opening a conversation changes nothing', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë');
    const before = await head.inbox();

    await head.row(client.id);
    await head.history(client.id);

    expect(before.items[0].state).toBe('unanswered');
    expect((await head.inbox()).items).toEqual(before.items);
  });

  it('acceptance 4: a reply is sent, answers the client and writes a ReplyStat', async () => {
    const ana = await world.company.hire('Ana');
    const client = await world.company.client('Zoë', { assignee: ana });
    await world.company.standIn.autoEvents(client.channel, false);
    const socket = await world.socketOf(ana);

    const message = await ana.reply(client.id, 'Hello');

    expect(message).toMatchObject({ status: 'sent', text: 'Hello', direction: 'out', sentBy: ana.userId });
    expect(await client.received()).toEqual(['Hello']);
    expect(await ana.row(client.id)).toMatchObject({
      state: 'answered',
      unansweredSince: null,
      answeredBy: ana.userId,
    });
    expect(await world.replyStats(client.id)).toMatchObject([{ managerId: ana.userId }]);
    await expect.poll(() => socket.payloads('alert:cleared')).toEqual([{ conversationId: client.id }]);
    await expect.poll(() => socket.payloads('inbox:count').at(-1)?.unansweredCount).toBe(0);
  });

  it('acceptance 5: "No reply needed" dismisses, clears the alert and writes no ReplyStat', async () => {
    const ana = await world.company.hire('Ana');
    const client = await world.company.client('Zoë', { assignee: ana });
    const socket = await world.socketOf(ana);

    const row = await ana.dismiss(client.id);

    expect(row).toMatchObject({ state: 'dismissed', dismissedBy: ana.userId, unansweredSince: null });
    expect(await world.replyStats(client.id)).toEqual([]);
    await expect.poll(() => socket.payloads('alert:cleared')).toEqual([{ conversationId: client.id }]);
  });

  it('acceptance 6: a second message keeps the first one’s wait', async () => {
    world.server.clock.set('2027-01-04T10:06:00Z');
    const client = await world.company.client('Zoë', { at: new Date('2027-01-04T10:00:00Z') });

    await client.write('Anyone?', { at: new Date('2027-01-04T10:05:00Z') });

    expect((await world.company.head.row(client.id)).unansweredSince).toBe('2027-01-04T10:00:00.000Z');
  });

  it('acceptance 7: the head sees both managers’ waits, in the Inbox and on the dashboard', async () => {
    const [ana, ben] = [await world.company.hire('Ana'), await world.company.hire('Ben')];
    const first = await world.company.client('First', { assignee: ana });
    const second = await world.company.client('Second', { assignee: ben });

    expect(await idsIn(world.company.head)).toEqual([first.id, second.id]);
    expect(await world.figuresOf(ana)).toMatchObject({ unansweredNow: 1 });
    expect(await world.figuresOf(ben)).toMatchObject({ unansweredNow: 1 });
  });

  it('acceptance 8: a manager is denied another manager’s conversation', async () => {
    const [ana, ben] = [await world.company.hire('Ana'), await world.company.hire('Ben')];
    const { id } = await world.company.client('Zoë', { assignee: ben });

    const answers = [
      await ana.call('GET', `/conversations/${id}`),
      await ana.call('GET', `/conversations/${id}/messages`),
      await ana.call('POST', `/conversations/${id}/messages`, { text: 'Hi', clientId: 'c' }),
      await ana.call('POST', `/conversations/${id}/dismiss`),
      await ana.call('DELETE', `/conversations/${id}/dismiss`),
      await ana.call('GET', '/conversations/no-such-id'),
    ];

    const denied = { status: 403, body: { error: { code: 'forbidden', message: expect.any(String) } } };
    expect(answers.map(({ status, body }) => ({ status, body }))).toEqual(answers.map(() => denied));
    expect(await idsIn(ana, `manager=${ben.userId}`)).toEqual([]);
    expect((await ben.row(id)).state).toBe('unanswered');
  });

  it('acceptance 10: a reassigned conversation leaves A’s list, and B gets it and its alerts', async () => {
    const [ana, ben] = [await world.company.hire('Ana'), await world.company.hire('Ben')];
    const client = await world.company.client('Zoë', { assignee: ana });

    await world.company.head.assign(client.id, ben);
    const [anasPhone, bensPhone] = [await world.phoneOf(ana), await world.phoneOf(ben)];
    await client.write('Still there?');
    await world.pushesSent();

    expect(await idsIn(ana)).toEqual([]);
    expect(await idsIn(ben)).toEqual([client.id]);
    expect([world.relay.kindsTo(anasPhone), world.relay.kindsTo(bensPhone)]).toEqual([[], ['alert']]);
  });

  it('acceptance 11: a refused reply is failed with the reason, and the client still waits', async () => {
    const { head, standIn, socialDm } = world.company;
    const client = await world.company.client('Zoë', { channel: socialDm });
    await standIn.script(socialDm, ['window_closed']);

    const message = await head.reply(client.id, 'Hello');

    expect(message).toMatchObject({
      status: 'failed',
      failure: { code: 'window_closed', reason: expect.any(String) },
    });
    expect(message.error).toContain(message.failure.reason);
    expect(await head.row(client.id)).toMatchObject({ state: 'unanswered', notDelivered: true });
  });
});
