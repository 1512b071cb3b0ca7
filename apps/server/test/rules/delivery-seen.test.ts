import { beforeEach, expect, it } from 'vitest';
import { useWorld } from '../support/suite.ts';

const world = useWorld();
let head, standIn, messenger, client;
beforeEach(async () => {
  ({ head, standIn, messenger } = world.company);
  await standIn.autoEvents(messenger, false);
  client = await world.company.client('Zoë');
});

const retry = (message, seen = {}) =>
  head.post(`/conversations/${client.id}/messages/${message.id}/retry`, seen);

it('case 30: of two queued replies the first is refused, and the row says "Not delivered"', async () => {
  const { version: seenVersion } = await head.row(client.id);
  await standIn.script(messenger, ['permanent']);

  await head.reply(client.id, 'It is 40', { seenVersion });
  await head.reply(client.id, 'Let me know', { seenVersion });

  const row = await head.row(client.id);
  expect(row).toMatchObject({ state: 'answered', notDelivered: true });
  await head.reply(client.id, 'I meant 40', { seenVersion: row.version });
  expect((await head.row(client.id)).notDelivered).toBe(false);
});

it('case 30: also when the second is written while the first is slow', async () => {
  await standIn.script(messenger, ['hold']);
  const first = head.reply(client.id, 'It is 40');
  await standIn.untilHeld(messenger);
  const { version: seenVersion } = await head.row(client.id);
  const second = head.reply(client.id, 'Let me know', { seenVersion });

  await standIn.release(messenger, 'permanent');
  await Promise.all([first, second]);

  expect(await client.received()).toEqual(['Let me know']);
  expect(await head.row(client.id)).toMatchObject({ state: 'answered', notDelivered: true });
});

it('case 31: Retry answers what was read before the tap, and tells when it really went out', async () => {
  await standIn.script(messenger, ['permanent']);
  const message = await head.reply(client.id, 'Yes');
  await client.write('hello??');
  const { lastSeq: seenSeq, version: seenVersion } = await head.row(client.id);
  world.server.clock.advance(600_000);

  const sent = await retry(message, { seenSeq, seenVersion });

  expect(await head.row(client.id)).toMatchObject({ state: 'answered', notDelivered: false });
  expect([message.sentAt, sent.createdAt]).toEqual([null, message.createdAt]);
  expect(Date.parse(sent.sentAt) - Date.parse(sent.createdAt)).toBeGreaterThanOrEqual(600_000);
});

it('Retry covers neither a message nor a failure that came after its tap', async () => {
  await standIn.script(messenger, ['permanent', 'permanent']);
  const message = await head.reply(client.id, 'Yes');
  const { lastSeq: seenSeq, version: seenVersion } = await head.row(client.id);
  await head.reply(client.id, 'Also');
  await client.write('hello??');

  await retry(message, { seenSeq, seenVersion });

  expect(await head.row(client.id)).toMatchObject({ waitingFromSeq: 4, notDelivered: true });
});

it('a refused Retry alerts only if its request had already been answered', async () => {
  await head.reply(client.id, 'Answer');
  const phone = await world.phoneOf(head);
  await standIn.script(messenger, ['permanent', 'permanent', 'hold']);
  const message = await head.reply(client.id, 'Yes');
  world.server.clock.advance(60_000);
  await retry(message);
  await world.pushesSent();
  expect(world.relay.kindsTo(phone)).toEqual([]);

  const slow = retry(message);
  await standIn.untilHeld(messenger);
  world.server.clock.advance(9000);
  await standIn.release(messenger, 'permanent');
  await slow;

  await expect.poll(() => world.relay.kindsTo(phone)).toEqual(['undelivered']);
});
