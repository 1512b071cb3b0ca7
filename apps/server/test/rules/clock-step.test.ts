import { DAY, HOUR, MINUTE, SECOND } from '@sales-chat/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { plus } from '../../src/common/time.ts';
import { startTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp.ts';
import { DATABASES, useWorld } from '../support/suite.ts';

describe.each(DATABASES)('when the clock steps back, on %s', (kind) => {
  const world = useWorld(kind);

  /** The clock stands still, so that nothing falls due but by the step. */
  function stopClock() {
    world.server.clock.set(Date.now());
    // A worker notices a step at once only if it has run since the last test put the clock right.
    world.server.passTime(0);
  }
  const rowsOf = (table) =>
    world.server.db.selectFrom(table).selectAll().where('company_id', '=', world.company.id).execute();
  const newest = async (client) => (await world.company.head.history(client.id)).items[0];

  it.each([HOUR, MINUTE])('a reply that a busy channel refused is tried again after %i ms', async (step) => {
    const { head, standIn, messenger } = world.company;
    const client = await world.company.client('Zoë');
    await standIn.script(messenger, ['retry_later']);
    stopClock();
    const reply = head.reply(client.id, 'Yes');
    await expect.poll(() => rowsOf('send_calls')).toMatchObject([{ outcome: 'refused' }]);

    world.server.passTime(-step);

    await reply;
    await expect.poll(client.received).toEqual(['Yes']);
  });

  it('a call under way keeps its lease, and is not made twice', async () => {
    const { head, standIn, messenger } = world.company;
    const client = await world.company.client('Zoë');
    await standIn.script(messenger, ['hold']);
    stopClock();
    const reply = head.reply(client.id, 'Yes');
    await standIn.untilHeld(messenger);

    world.server.passTime(-HOUR);

    const leaseEnd = plus(world.server.clock.now(), 25 * SECOND);
    await expect.poll(() => rowsOf('outbox')).toMatchObject([{ due_at: leaseEnd }]);
    await standIn.release(messenger);
    await reply;
    await expect.poll(() => head.row(client.id)).toMatchObject({ state: 'answered', notDelivered: false });
    expect(await client.received()).toEqual(['Yes']);
  });

  it('a call whose process died is marked unconfirmed after one lease, and never repeated', async () => {
    const { head, standIn, messenger } = world.company;
    const { db, clock } = world.server;
    const client = await world.company.client('Zoë');
    await standIn.script(messenger, ['retry_later']);
    stopClock();
    const reply = head.reply(client.id, 'Yes');
    await expect.poll(() => rowsOf('send_calls')).toMatchObject([{ outcome: 'refused' }]);
    const lease = { call_id: crypto.randomUUID(), due_at: plus(clock.now(), 25 * SECOND) };
    await db.updateTable('outbox').set(lease).where('conversation_id', '=', client.id).execute();

    clock.advance(-HOUR);
    await expect.poll(() => rowsOf('outbox')).toMatchObject([{ due_at: plus(clock.now(), 25 * SECOND) }]);
    expect(await newest(client)).toMatchObject({ status: 'pending' });
    clock.advance(25 * SECOND);

    await reply;
    await expect
      .poll(() => newest(client))
      .toMatchObject({ status: 'failed', failure: { code: 'unconfirmed' } });
    expect(await client.received()).toEqual([]);
  });

  it('pushes go out past the lease of a process that died before the step', async () => {
    const { db } = world.server;
    const phone = await world.phoneOf(world.company.head);
    const client = await world.company.client('Zoë');
    await world.pushesSent();
    stopClock();
    const leaseEnd = plus(world.server.clock.now(), HOUR);
    await db
      .updateTable('device_alerts')
      .set({ is_claimed: true, due_at: leaseEnd })
      .where('tag', '=', client.id)
      .execute();
    await client.write('Hello?');

    world.server.passTime(-MINUTE);
    await expect.poll(async () => (await rowsOf('device_alerts'))[0].due_at < leaseEnd).toBe(true);
    world.server.passTime(MINUTE);

    await expect.poll(() => world.relay.kindsTo(phone)).toEqual(['alert', 'alert']);
  });

  it('a push that Apple failed is tried again', async () => {
    const phone = await world.phoneOf(world.company.head);
    world.relay.errors.set(phone, ['ServiceUnavailable']);
    stopClock();
    await world.company.client('Zoë');
    await world.pushesSent();

    world.server.passTime(-HOUR);

    await expect.poll(() => world.relay.kindsTo(phone)).toEqual(['alert']);
  });

  it('a download that failed is tried again', async () => {
    const { head, standIn, messenger } = world.company;
    const client = await world.company.client('Zoë');
    await standIn.script(messenger, ['retry_later'], 'download');
    stopClock();
    await standIn.write(messenger, 'Zoë', '', { photo: { mime: 'image/png', bytes: Buffer.from('photo') } });
    const retryAt = plus(world.server.clock.now(), 2 * SECOND);
    await expect.poll(() => rowsOf('fetch_jobs')).toMatchObject([{ tries: 1, due_at: retryAt }]);

    world.server.passTime(-HOUR);

    await expect.poll(() => rowsOf('fetch_jobs')).toEqual([]);
    expect(String(await head.get((await newest(client)).attachments[0].url))).toBe('photo');
  });

  it('a channel’s daily check is not put off', async () => {
    const { head, standIn, messenger } = world.company;
    await standIn.script(messenger, ['dead_credential'], 'connect');

    world.server.passTime(-30 * DAY);

    await expect
      .poll(async () => (await head.get('/channels')).items.find(({ id }) => id === messenger.id).status)
      .toBe('error');
  });
});

it('an invitation that could not be mailed is tried again when the clock steps back', async () => {
  const smtp = await startSmtpServer();
  const server = await startTestServer({ env: { SMTP_URL: smtp.url, MAIL_FROM: 'shop@example.com' } });
  onTestFinished(async () => void (await Promise.all([server.close(), smtp.close()])));
  const { db, clock, context } = server;
  clock.set(Date.now());
  const [company_id, user_id] = [crypto.randomUUID(), crypto.randomUUID()];
  await db
    .insertInto('companies')
    .values({ id: company_id, name: 'Shop', created_at: clock.now() })
    .execute();
  await db
    .insertInto('users')
    .values({ id: user_id, email: 'ana@example.com', display_name: 'Ana' })
    .execute();
  const retry = { invited_at: clock.now(), invitation_mail_due_at: plus(clock.now(), MINUTE) };
  await db
    .insertInto('members')
    .values({ company_id, user_id, role: 'manager', status: 'invited', invited_by: user_id, ...retry })
    .execute();

  clock.advance(-HOUR);
  context.signals.emit('queued:members');

  await expect
    .poll(() => smtp.mailsTo('ana@example.com'))
    .toMatchObject([{ subject: 'Join Shop on Sales Chat' }]);
});
