import { describe, expect, it } from 'vitest';
import { useWorld } from '../support/suite.ts';
import { webhooksFrom } from '../support/webhook-bodies.ts';
import { at, iso } from './times.ts';

describe('what starts and ends a wait', () => {
  const world = useWorld();
  const clock = (time: string) => world.server.clock.set(at(time));

  it('case 1: a reply to two messages has one ReplyStat from the first, and a second reply adds none', async () => {
    const { head } = world.company;
    clock('10:07');
    const client = await world.company.client('Zoë', { at: at('10:00') });
    await client.write('Anyone?', { at: at('10:05') });

    await head.reply(client.id, 'Yes');
    await head.reply(client.id, 'And more');

    expect(await head.row(client.id)).toMatchObject({ state: 'answered', answeredAt: iso('10:07') });
    expect(await world.replyStats(client.id)).toMatchObject([{ seconds: 420 }]);
  });

  it('case 2: a delayed message moves the wait back, and does not take the preview', async () => {
    const client = await world.company.client('Zoë', { text: 'Later', at: at('10:05') });

    await client.write('Earlier', { at: at('10:00') });

    expect(await world.company.head.row(client.id)).toMatchObject({
      unansweredSince: iso('10:00'),
      lastPreview: 'Later',
      lastMessageAt: iso('10:05'),
    });
  });

  it('caps a message from the future at its arrival', async () => {
    clock('10:00');
    const client = await world.company.client('Zoë', { at: at('11:30') });
    expect((await world.company.head.row(client.id)).unansweredSince).toBe(iso('10:00'));
  });

  it('makes a client wait again for a delayed message that is older than the reply', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë', { at: at('10:05') });
    await head.reply(client.id, 'Yes');

    await client.write('Earlier', { at: at('10:00') });

    expect(await head.row(client.id)).toMatchObject({
      unansweredSince: iso('10:00'),
      lastPreview: 'Earlier',
    });
  });

  it('case 3: a queued dismissal does not cover a message that its author never saw', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë', { at: at('10:00') });
    await client.write('New question', { at: at('10:05') });

    const row = await head.dismiss(client.id, { clientId: 'tap', fromSeq: 1, seenSeq: 1 });

    expect(row).toMatchObject({ state: 'unanswered', unansweredSince: iso('10:05'), waitingFromSeq: 2 });
    expect(await world.figuresOf(head)).toMatchObject({ dismissals: 1 });
  });

  it('case 4: a queued reply is sent and has its ReplyStat, and the unseen message still waits', async () => {
    const { head } = world.company;
    clock('10:06');
    const client = await world.company.client('Zoë', { at: at('10:00') });
    await client.write('New question', { at: at('10:05') });

    await head.reply(client.id, 'Yes', { seenSeq: 1 });

    expect(await client.received()).toEqual(['Yes']);
    expect(await world.replyStats(client.id)).toMatchObject([{ seconds: 360 }]);
    expect(await head.row(client.id)).toMatchObject({ state: 'unanswered', unansweredSince: iso('10:05') });
  });

  it('covers nothing with a seenSeq of 0, and nothing later with one past the end', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë');
    await head.reply(client.id, 'Blind', { seenSeq: 0 });
    expect((await head.dismiss(client.id, { seenSeq: 0 })).state).toBe('unanswered');

    expect((await head.reply(client.id, 'Eager', { seenSeq: 999 })).seenSeq).toBe(2);
    await client.write('More');

    expect(await head.row(client.id)).toMatchObject({ state: 'unanswered', waitingFromSeq: 4 });
  });

  it('case 12: a webhook delivered again after the reply changes nothing and alerts nobody', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë', { id: 'wamid.once' });
    await world.company.standIn.autoEvents(client.channel, false);
    await head.reply(client.id, 'Yes');
    const [before, phone, socket] = [
      await head.row(client.id),
      await world.phoneOf(head),
      await world.socketOf(head),
    ];

    await client.write('Hello', { id: 'wamid.once' });
    await world.pushesSent();
    await socket.drain();

    expect(await head.row(client.id)).toEqual(before);
    expect([world.relay.to(phone), socket.payloads('alert:raised'), socket.payloads('message:new')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('case 14: Undo brings back the original wait, and replaying that dismissal does nothing', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë', { at: at('10:00') });
    const { dismissalId } = await head.dismiss(client.id, { clientId: 'tap' });
    const phone = await world.phoneOf(head);

    const undone = await head.undo(client.id, dismissalId);
    const replayed = await head.dismiss(client.id, { clientId: 'tap' });

    expect(undone).toMatchObject({ state: 'unanswered', unansweredSince: iso('10:00'), dismissalId: null });
    expect(replayed).toEqual(undone);
    expect(await world.figuresOf(head)).toMatchObject({ dismissals: 0 });
    expect((await head.history(client.id)).dismissals).toMatchObject([
      { id: dismissalId, by: head.userId, byName: 'head', seenSeq: 1, undoneAt: expect.any(String) },
    ]);
    await expect.poll(() => world.relay.kindsTo(phone)).toEqual(['alert']);
  });

  it('refuses Undo unless that dismissal is the latest standing answer', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë');
    const undo = async (id = '') =>
      (await head.call('DELETE', `/conversations/${client.id}/dismiss?dismissalId=${id}`)).status;
    expect(await undo()).toBe(409);

    const first = await head.dismiss(client.id);
    await client.write('Thanks');
    await head.dismiss(client.id);
    expect(await undo(first.dismissalId)).toBe(409);

    await head.reply(client.id, 'Welcome');
    expect(await undo()).toBe(409);
  });

  it('case 15: a dismissal that covers nothing new succeeds and records nothing, nor does its replay', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë');
    const first = await head.dismiss(client.id, { clientId: 'phone' });

    expect(await head.dismiss(client.id, { clientId: 'tablet' })).toEqual(first);
    expect((await head.history(client.id)).dismissals).toHaveLength(1);

    await head.undo(client.id);
    expect((await head.dismiss(client.id, { clientId: 'tablet' })).state).toBe('unanswered');
  });

  it('case 16: a reply after a dismissal answers with no ReplyStat, and the dismissal stays counted', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë');
    await head.dismiss(client.id);

    await head.reply(client.id, 'After all');

    expect(await head.row(client.id)).toMatchObject({ state: 'answered', dismissalId: null });
    expect(await world.figuresOf(head)).toMatchObject({ dismissals: 1, repliesSent: 1, replyStatCount: 0 });
  });

  describe.each(['messenger', 'socialDm'])('on %s', (channelName) => {
    const newClient = (first = {}) =>
      world.company.client('Zoë', { channel: world.company[channelName], ...first });

    it('case 17: an echo is shown with no author and answers nobody', async () => {
      const { head } = world.company;
      const client = await newClient();

      await client.send(client.bodies.echo('We are away'));

      expect((await head.history(client.id)).items[0]).toMatchObject({
        direction: 'out',
        sentBy: null,
        text: 'We are away',
      });
      expect((await head.row(client.id)).state).toBe('unanswered');
    });

    it('case 17: the echo of our own send adds no bubble', async () => {
      const { head } = world.company;
      const client = await newClient();
      const { externalId } = await head.reply(client.id, 'Yes');

      await client.send(client.bodies.echo('Yes', { id: externalId }));

      expect((await head.history(client.id)).items.map(({ text }) => text)).toEqual(['Yes', 'Hello']);
    });

    it('case 17: an echo to someone who never wrote makes no conversation', async () => {
      const channel = world.company[channelName];
      await world.company.deliver(channel, webhooksFrom(channel, 'Stranger').echo('Our offer'));
      expect((await world.company.head.inbox()).items).toEqual([]);
    });

    it('case 18: a reaction, a read receipt and a deletion show, and leave the state alone', async () => {
      const { head } = world.company;
      const client = await newClient({ id: 'first' });
      const { externalId } = await head.reply(client.id, 'Yes');

      await client.send(client.bodies.reaction(externalId, '👍'));
      await client.send(client.bodies.status(externalId, 'read'));
      expect((await head.row(client.id)).state).toBe('answered');
      await client.write('Oops', { id: 'second' });
      await client.send(client.bodies.deletion('second'));

      expect(await head.row(client.id)).toMatchObject({
        state: 'unanswered',
        lastPreview: 'Message deleted',
      });
      expect((await head.history(client.id)).items).toMatchObject([
        { kind: 'deleted', text: 'Message deleted' },
        { reaction: '👍', status: 'delivered' },
        { text: 'Hello' },
      ]);
    });

    it('case 26: an edit after the reply waits since the edit, unless its text is the same', async () => {
      const { head } = world.company;
      const client = await newClient({ text: '6 chairs', id: 'order', at: at('10:00') });
      await head.reply(client.id, 'Noted');

      await client.send(client.bodies.edit('order', '6 chairs', { at: at('10:02'), count: 1 }));
      expect((await head.row(client.id)).state).toBe('answered');
      await client.send(client.bodies.edit('order', '8 chairs', { at: at('10:03'), count: 2 }));

      expect(await head.row(client.id)).toMatchObject({ state: 'unanswered', unansweredSince: iso('10:03') });
      expect((await head.history(client.id)).items[0]).toMatchObject({
        text: '8 chairs',
        isCorrection: true,
      });
    });
  });
});
