import { beforeEach, describe, expect, it } from 'vitest';
import { useWorld } from '../support/suite.ts';
import { at, iso } from './times.ts';

describe('answered means delivered', () => {
  const world = useWorld();
  let head, standIn, messenger, socialDm;
  beforeEach(async () => {
    ({ head, standIn, messenger, socialDm } = world.company);
    await standIn.autoEvents(messenger, false);
    await standIn.autoEvents(socialDm, false);
  });

  const newest = async (client) => (await head.history(client.id)).items[0];
  const fail = (client, message) =>
    client.send(client.bodies.status(message.externalId, 'failed', { cause: 'window_closed' }));

  /** Skips the pauses between tries. */
  async function whileTimeFlies(work) {
    const timer = setInterval(() => world.server.clock.advance(300), 50);
    return work().finally(() => clearInterval(timer));
  }

  it('case 6: a refused reply is failed with the channel’s reason, and the wait goes on', async () => {
    const client = await world.company.client('Zoë', { at: at('10:00') });
    await standIn.script(messenger, ['window_closed']);

    const message = await head.reply(client.id, 'Yes');

    expect(message).toMatchObject({ status: 'failed', error: expect.stringContaining('over 24 hours ago') });
    expect(await head.row(client.id)).toMatchObject({ unansweredSince: iso('10:00'), notDelivered: true });
    expect(await world.replyStats(client.id)).toEqual([]);
  });

  it('case 7: a late failure brings back the original wait, takes the ReplyStat and alerts', async () => {
    const client = await world.company.client('Zoë', { at: at('10:00') });
    const message = await head.reply(client.id, 'Yes');
    const phone = await world.phoneOf(head);

    await fail(client, message);

    expect(await newest(client)).toMatchObject({ status: 'failed', failure: { code: 'window_closed' } });
    expect(await head.row(client.id)).toMatchObject({ state: 'unanswered', unansweredSince: iso('10:00') });
    expect(await world.figuresOf(head)).toMatchObject({ repliesSent: 0, replyStatCount: 0 });
    await expect
      .poll(() => world.relay.to(phone))
      .toMatchObject([{ message: 'The reply was not delivered.', data: { body: { kind: 'alert' } } }]);
  });

  it('case 8: with another reply standing it stays answered, and says "Not delivered" until a later one', async () => {
    const client = await world.company.client('Zoë');
    const [first, second] = [await head.reply(client.id, 'One'), await head.reply(client.id, 'Two')];
    const phone = await world.phoneOf(head);

    await fail(client, first);

    expect(await head.row(client.id)).toMatchObject({ state: 'answered', notDelivered: true });
    expect(await world.replyStats(client.id)).toMatchObject([{ messageId: second.id }]);
    await expect.poll(() => world.relay.kindsTo(phone)).toEqual(['undelivered']);

    await head.reply(client.id, 'Three');
    expect((await head.row(client.id)).notDelivered).toBe(false);
    await expect.poll(() => world.relay.kindsTo(phone)).toEqual(['undelivered', 'clear']);
  });

  it('case 8: a reply or dismissal made before the failure leaves "Not delivered" in place', async () => {
    const client = await world.company.client('Zoë');
    const first = await head.reply(client.id, 'One');
    await standIn.script(messenger, ['hold']);
    const second = head.reply(client.id, 'Two');
    await standIn.untilHeld(messenger);
    const { version: seenVersion } = await head.row(client.id);

    await fail(client, first);
    await standIn.release(messenger);
    await second;

    expect(await head.dismiss(client.id, { seenVersion })).toMatchObject({
      state: 'answered',
      notDelivered: true,
    });
    expect((await head.dismiss(client.id)).notDelivered).toBe(false);
  });

  it('case 10: a send with an unknown outcome fails, is never sent again, and a status corrects it', async () => {
    const client = await world.company.client('Zoë');
    await standIn.script(messenger, ['deliver_and_drop']);

    const message = await head.reply(client.id, 'Yes');
    world.server.clock.advance(3_600_000);

    expect(message).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('could not be confirmed'),
    });
    expect((await head.row(client.id)).state).toBe('unanswered');
    expect(await world.server.db.selectFrom('outbox').selectAll().execute()).toEqual([]);

    const [{ id, callId }] = await standIn.received(messenger);
    await client.send(client.bodies.status(id, 'sent', { callId }));
    expect(await newest(client)).toMatchObject({ status: 'sent', externalId: id, error: null });
    expect(await head.row(client.id)).toMatchObject({ state: 'answered', notDelivered: false });
    expect(await client.received()).toEqual(['Yes']);
  });

  it('case 10: on social_dm an echo of the same text corrects it, and one of another text does not', async () => {
    const client = await world.company.client('Zoë', { channel: socialDm });
    await standIn.script(socialDm, ['deliver_and_drop']);
    const message = await head.reply(client.id, 'Yes');

    await client.send(client.bodies.echo('We are away'));
    expect((await head.row(client.id)).state).toBe('unanswered');
    await client.send(client.bodies.echo('Yes'));

    expect((await head.history(client.id)).items).toMatchObject([
      { sentBy: null },
      { id: message.id, status: 'sent' },
      {},
    ]);
    expect((await head.row(client.id)).state).toBe('answered');
  });

  it('answers pending when the channel takes over 8 s, and sends the outcome by socket', async () => {
    const client = await world.company.client('Zoë');
    const socket = await world.socketOf(head);
    await standIn.script(messenger, ['hold']);
    expect(world.server.context.timings.replyWaitMs).toBe(8000);
    world.server.shortenWaits({ replyWaitMs: 200 });

    const message = await head.reply(client.id, 'Yes');
    expect([message.status, (await head.row(client.id)).state]).toEqual(['pending', 'unanswered']);
    await standIn.release(messenger);

    await expect
      .poll(() => socket.payloads('message:updated'))
      .toMatchObject([{ id: message.id, status: 'sent' }]);
  });

  it('alerts to a refusal that comes after the request has answered pending, and not to a prompt one', async () => {
    const client = await world.company.client('Zoë');
    await head.reply(client.id, 'Answer');
    const phone = await world.phoneOf(head);
    await standIn.script(messenger, ['permanent', 'hold']);
    await head.reply(client.id, 'Refused at once');
    await world.pushesSent();
    expect(world.relay.kindsTo(phone)).toEqual([]);

    const slow = head.reply(client.id, 'Refused late');
    await standIn.untilHeld(messenger);
    world.server.clock.advance(9000);
    await standIn.release(messenger, 'permanent');
    await slow;

    await expect.poll(() => world.relay.kindsTo(phone)).toEqual(['undelivered']);
  });

  it('case 23: in error, messages come in and a send that succeeds ends the error', async () => {
    const client = await world.company.client('Zoë');
    const status = async () =>
      (await head.get('/channels')).items.find(({ id }) => id === messenger.id).status;
    await standIn.script(messenger, ['dead_credential']);
    await head.reply(client.id, 'One');
    expect(await status()).toBe('error');

    await client.write('Hello?');
    await head.reply(client.id, 'Two');

    expect((await head.history(client.id)).items).toHaveLength(4);
    expect(await status()).toBe('active');
  });

  it('case 23: disconnected, clients keep waiting and replies fail, and connecting again continues', async () => {
    const [client, other] = [await world.company.client('Zoë'), await world.company.client('Idris')];
    await head.delete(`/channels/${messenger.id}`);

    await client.write('Ignored');
    const message = await head.reply(client.id, 'Yes');

    expect(message).toMatchObject({ seq: 2, status: 'failed', failure: { code: 'disconnected' } });
    expect((await head.row(client.id)).state).toBe('unanswered');
    expect((await head.dismiss(other.id)).state).toBe('dismissed');

    expect((await world.company.connect('messenger', messenger.accountRef)).id).toBe(messenger.id);
    await client.write('Back');
    expect((await head.retry(message)).status).toBe('sent');
    expect(await head.row(client.id)).toMatchObject({ state: 'unanswered', waitingFromSeq: 3 });
  });

  it.each(['before', 'after'])(
    'case 25: a sticker dismissed %s the reply fails leaves the question waiting',
    async (when) => {
      const client = await world.company.client('Zoë', { at: at('10:00') });
      const message = await head.reply(client.id, 'Yes');
      await client.write('🙂', { at: at('10:05') });
      const dismiss = () => head.dismiss(client.id, { fromSeq: 3, seenSeq: 3 });

      if (when === 'before') await dismiss();
      await fail(client, message);
      if (when === 'after') await dismiss();

      expect(await head.row(client.id)).toMatchObject({
        unansweredSince: iso('10:00'),
        waitingFromSeq: 1,
        notDelivered: true,
      });
      expect(await world.figuresOf(head)).toMatchObject({ dismissals: 1 });
    },
  );

  it('case 27: "retry later" stays pending and is tried again, and later replies keep their order', async () => {
    const client = await world.company.client('Zoë');
    await standIn.script(messenger, ['retry_later']);
    const first = head.reply(client.id, 'One');
    await expect.poll(async () => (await standIn.state(messenger)).scripts.send).toEqual([]);
    expect([(await newest(client)).status, (await head.row(client.id)).state]).toEqual([
      'pending',
      'unanswered',
    ]);

    const replies = await Promise.all([first, head.reply(client.id, 'Two')]);

    expect(replies.map(({ status }) => status)).toEqual(['sent', 'sent']);
    expect(await client.received()).toEqual(['One', 'Two']);
  });

  it('case 27: after 3 tries in all it is failed', async () => {
    const client = await world.company.client('Zoë');
    await standIn.script(messenger, ['retry_later', 'retry_later', 'retry_later', 'permanent']);

    await whileTimeFlies(async () => {
      await head.reply(client.id, 'Yes');
      await expect
        .poll(() => newest(client))
        .toMatchObject({ status: 'failed', failure: { code: 'channel_busy' } });
    });

    expect((await standIn.state(messenger)).scripts.send).toEqual(['permanent']);
  });

  it('case 28: Retry makes one attempt a tap, however often it is replayed', async () => {
    const client = await world.company.client('Zoë');
    await standIn.script(messenger, ['permanent', 'permanent']);
    const message = await head.reply(client.id, 'Yes');

    await Promise.all([head.retry(message, 'tap-1'), head.retry(message, 'tap-1')]);
    expect((await head.retry(message, 'tap-1')).status).toBe('failed');
    expect((await head.retry(message, 'tap-2')).status).toBe('sent');
    expect((await head.retry(message, 'tap-3')).status).toBe('sent');

    expect(await client.received()).toEqual(['Yes']);
    expect(await head.row(client.id)).toMatchObject({ state: 'answered', notDelivered: false });
  });

  it('case 28: a status of an earlier attempt does not fail the new one', async () => {
    const client = await world.company.client('Zoë');
    const message = await head.reply(client.id, 'Yes');
    await fail(client, message);
    const retried = await head.retry(message);

    await fail(client, message);

    expect(await newest(client)).toEqual(retried);
    expect(retried.externalId).not.toBe(message.externalId);
    expect(await world.replyStats(client.id)).toHaveLength(1);
  });
});
