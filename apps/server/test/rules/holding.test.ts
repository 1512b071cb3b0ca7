import { describe, expect, it } from 'vitest';
import { listen } from '../support/client.ts';
import { useWorld } from '../support/suite.ts';
import { at, iso } from './times.ts';

describe('who holds a client', () => {
  const world = useWorld();
  const contentEvents = (socket) =>
    socket.events.filter(({ name }) => /^(message|conversation:updated|alert:raised|channel)/.test(name));

  it('case 19: reassigning keeps the wait, and moves the row and the alert from A to B', async () => {
    const [ana, ben] = [await world.company.hire('Ana'), await world.company.hire('Ben')];
    const client = await world.company.client('Zoë', { assignee: ana, at: at('10:00') });
    const [anasPhone, bensPhone] = [await world.phoneOf(ana), await world.phoneOf(ben)];
    const [anas, bens] = [await world.socketOf(ana), await world.socketOf(ben)];
    const conversationId = client.id;

    const row = await world.company.head.assign(client.id, ben);
    await world.pushesSent();
    await client.write('Secret');
    await Promise.all([anas.drain(), bens.drain()]);

    expect(row).toMatchObject({ unansweredSince: iso('10:00'), assigneeName: 'Ben' });
    expect(anas.payloads('conversation:removed')).toEqual([{ conversationId, version: row.version }]);
    expect(anas.payloads('alert:cleared')).toEqual([{ conversationId }]);
    expect(contentEvents(anas)).toEqual([]);
    expect(bens.payloads('conversation:updated')[0]).toEqual(row);
    expect(bens.payloads('alert:raised')[0]).toEqual({ conversationId, reason: 'waiting' });
    expect([world.relay.kindsTo(anasPhone), world.relay.kindsTo(bensPhone)[0]]).toEqual([['clear'], 'alert']);
  });

  it('case 20: A’s queued reply after that is refused and sends nothing', async () => {
    const [ana, ben] = [await world.company.hire('Ana'), await world.company.hire('Ben')];
    const client = await world.company.client('Zoë', { assignee: ana });
    await world.company.head.assign(client.id, ben);

    const { status } = await ana.call('POST', `/conversations/${client.id}/messages`, {
      text: 'Late',
      clientId: 'c',
    });

    expect(status).toBe(403);
    expect([(await ben.history(client.id)).items.length, await client.received()]).toEqual([1, []]);
  });

  it('case 21: deactivating passes the waits to the heads, and ends tokens, sockets and pushes', async () => {
    const { head } = world.company;
    const ana = await world.company.hire('Ana');
    const client = await world.company.client('Zoë', { assignee: ana, at: at('10:00') });
    const [anasPhone, headsPhone, anas] = [
      await world.phoneOf(ana),
      await world.phoneOf(head),
      await world.socketOf(ana),
    ];

    await head.patch(`/team/${ana.userId}`, { status: 'deactivated' });
    await world.pushesSent();

    expect(await head.row(client.id)).toMatchObject({ assignedTo: null, unansweredSince: iso('10:00') });
    expect([world.relay.kindsTo(headsPhone), world.relay.kindsTo(anasPhone)]).toEqual([['alert'], []]);
    expect((await ana.call('GET', '/me')).status).toBe(401);
    await expect.poll(() => anas.socket.connected).toBe(false);
    await expect(listen(world.server.url, ana.token)).rejects.toThrow('unauthorized');
  });

  it('case 22: a head’s accepted reply assigns the client, a refused one does not, and a late failure takes nothing back', async () => {
    const { head, standIn, messenger } = world.company;
    const client = await world.company.client('Zoë');
    await standIn.autoEvents(messenger, false);
    await standIn.script(messenger, ['permanent']);

    await head.reply(client.id, 'Refused');
    expect((await head.row(client.id)).assignedTo).toBeNull();
    const { externalId } = await head.reply(client.id, 'Accepted');
    await standIn.failLater(externalId);

    expect(await head.row(client.id)).toMatchObject({ assignedTo: head.userId, state: 'unanswered' });
  });

  it('case 22: someone assigned while the reply was under way keeps the client', async () => {
    const { head, standIn, messenger } = world.company;
    const [ana, client] = [await world.company.hire('Ana'), await world.company.client('Zoë')];
    await standIn.script(messenger, ['hold']);
    const reply = head.reply(client.id, 'Yes');
    await standIn.untilHeld(messenger);

    await head.assign(client.id, ana);
    await standIn.release(messenger);
    await reply;

    expect(await head.row(client.id)).toMatchObject({ assignedTo: ana.userId, state: 'answered' });
  });

  it('does not take the client back when a head’s old reply is reported failed and then delivered', async () => {
    const { head, standIn, messenger } = world.company;
    const client = await world.company.client('Zoë');
    await standIn.autoEvents(messenger, false);
    const { externalId } = await head.reply(client.id, 'Yes');
    await head.assign(client.id, null);

    for (const status of ['failed', 'delivered'] as const)
      await client.send(client.bodies.status(externalId, status));

    expect(await head.row(client.id)).toMatchObject({ assignedTo: null, state: 'answered' });
  });

  it('takes a head’s view away at once when they become a manager', async () => {
    const bea = await world.company.hire('Bea', 'head');
    const client = await world.company.client('Zoë');
    const [phone, socket] = [await world.phoneOf(bea), await world.socketOf(bea)];

    await world.company.head.patch(`/team/${bea.userId}`, { role: 'manager' });
    await client.write('Secret');
    await Promise.all([socket.drain(), world.pushesSent()]);

    expect(socket.payloads('me:updated')[0].user.role).toBe('manager');
    expect(socket.payloads('conversation:removed')).toMatchObject([{ conversationId: client.id }]);
    expect(contentEvents(socket)).toEqual([]);
    expect(world.relay.kindsTo(phone)).toEqual(['clear']);
    expect((await bea.call('GET', `/conversations/${client.id}`)).status).toBe(403);
  });

  it('gives a new head the unassigned clients and their alerts at once', async () => {
    const ana = await world.company.hire('Ana');
    const client = await world.company.client('Zoë');
    const [phone, headsPhone, socket] = [
      await world.phoneOf(ana),
      await world.phoneOf(world.company.head),
      await world.socketOf(ana),
    ];

    await world.company.head.patch(`/team/${ana.userId}`, { role: 'head' });
    await world.pushesSent();
    expect([world.relay.kindsTo(phone), world.relay.kindsTo(headsPhone)]).toEqual([['alert'], []]);
    await client.write('For heads');

    await expect.poll(() => socket.payloads('message:new')).toMatchObject([{ text: 'For heads' }]);
  });

  it('lets a head step down while another remains', async () => {
    const { head } = world.company;
    await world.company.hire('Bea', 'head');
    expect((await head.patch(`/team/${head.userId}`, { role: 'manager' })).role).toBe('manager');
    expect((await head.call('GET', '/team')).status).toBe(403);
  });

  it('sends nothing of one company to another’s sockets, and follows a person into a new company', async () => {
    const founder = await world.server.signIn('founder@elsewhere.example');
    const socket = await world.socketOf(founder);
    await founder.post('/companies', { name: 'Elsewhere' });

    const client = await world.company.client('Zoë');
    await world.company.head.reply(client.id, 'Yes');
    const channel = await founder.post('/channels', {
      type: 'messenger',
      accountRef: '77',
      credential: 'token',
    });
    await socket.drain();

    expect(contentEvents(socket)).toEqual([{ name: 'channel:status', payload: channel }]);
  });

  it('assigns only to an active member of the same company', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë');
    const invited = await head.post('/team/invite', { email: 'not-yet@example.com', role: 'manager' });
    const outsider = (await world.server.newCompany()).head;

    for (const userId of [invited.userId, outsider.userId, 'nobody']) {
      const answer = await head.call('POST', `/conversations/${client.id}/assign`, { userId });
      expect(answer).toMatchObject({ status: 400, body: { error: { code: 'invalid_assignee' } } });
    }
  });
});
