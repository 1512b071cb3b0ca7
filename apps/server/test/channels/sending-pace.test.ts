import { expect, test } from 'vitest';
import { fakeApi, json } from '../support/fake-api.ts';
import { startTestServer } from '../support/server.ts';
import { useWorld } from '../support/suite.ts';
import { lastMessage, picture } from './helpers.ts';

const world = useWorld();

/** The wait before a queued reply's next try, once its last one is on record. */
async function nextWait({ db, clock } = world.server) {
  const waiting = db
    .selectFrom('outbox')
    .select('due_at')
    .where('call_id', 'is', null)
    .where('due_at', '>', clock.now());
  await expect.poll(() => waiting.execute(), { interval: 10 }).toHaveLength(1);
  return +(await waiting.executeTakeFirstOrThrow()).due_at - +clock.now();
}

test('too many messages to one client are tried again after 1, 4, 16 and 64 s', async () => {
  const { head, standIn, messenger, client } = world.company;
  const ana = await client('Ana');
  world.server.clock.set(Date.now());
  world.server.shortenWaits({ replyWaitMs: 0 });
  await standIn.script(messenger, Array(4).fill('too_fast'));
  await head.reply(ana.id, 'Yes');
  for (const seconds of [1, 4, 16, 64]) {
    expect(await nextWait()).toBe(seconds * 1000);
    world.server.passTime(seconds * 1000);
  }
  await expect.poll(ana.received).toEqual(['Yes']);
});

test('Retry-After is waited out, and one of over 5 minutes fails the reply at once', async ({
  onTestFinished,
}) => {
  const waits = ['120', '3600'];
  const api = await fakeApi((response, { url }) =>
    url.endsWith('/messages')
      ? response.writeHead(429, { 'retry-after': waits.shift() }).end()
      : json(response, 200, { verified_name: 'Shop' }),
  );
  const server = await startTestServer({ env: { MESSENGER_API_URL: api.baseUrl } });
  onTestFinished(() => server.close());
  const company = await server.newCompany();
  const ana = await company.client('Ana');
  server.clock.set(Date.now());
  server.shortenWaits({ replyWaitMs: 0 });
  await company.head.reply(ana.id, 'Yes');
  expect(await nextWait(server)).toBe(120_000);

  // A step back of the clock starts the check for waits that are too long, which must let this one stand.
  server.passTime(-1);
  await company.client('Ben');
  expect(await nextWait(server)).toBe(120_001);

  server.passTime(120_001);
  await expect.poll(() => lastMessage(company, ana.id)).toMatchObject({ failure: { code: 'channel_busy' } });
  expect(waits).toEqual([]);
});

test('on messenger, words wait until the photo before them is delivered', async () => {
  const { head, standIn, messenger, client } = world.company;
  await standIn.autoEvents(messenger, false);
  const ana = await client('Ana');
  world.server.shortenWaits({ fileDeliveryWaitMs: 60_000, replyWaitMs: 400 });
  const attachments = [(await head.upload(await picture().png().toBuffer())).body];
  const text = 'x'.repeat(1025);

  expect((await head.reply(ana.id, text, { attachments })).status).toBe('pending');
  await expect.poll(ana.received).toEqual(['']);
  const [{ id, callId }] = await standIn.received(messenger);
  await ana.send(ana.bodies.status(id, 'delivered', { callId }));

  await expect.poll(ana.received).toEqual(['', text]);
});
