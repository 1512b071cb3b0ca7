import { once } from 'node:events';
import { HOUR, MINUTE, SECOND } from '@sales-chat/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { newDeviceAlert } from '../../src/pushes/device-alerts.ts';
import * as dueAlerts from '../../src/pushes/due-alerts.ts';
import { startPushQueue } from '../../src/pushes/push-queue.ts';
import { PUSHES_AT_ONCE } from '../../src/pushes/relay.ts';
import { webhooksFrom } from '../support/webhook-bodies.ts';
import { DATABASES, useWorld } from '../support/suite.ts';

describe.each(DATABASES)('the push queue, on %s', (kind) => {
  const world = useWorld(kind);
  const logged = () => world.server.logs.join('');

  it('drains a backlog through a slow relay with each push sent once, and lets another company past', async () => {
    const { head, messenger, deliver } = world.company;
    const phones = [
      await world.phoneOf(head),
      await world.phoneOf(await world.server.signIn(head.email), 'android'),
    ];
    const other = await world.server.newCompany();
    const othersPhone = await world.phoneOf(other.head);
    const sent = () => phones.flatMap(world.relay.to);
    world.relay.perSecond = 40;

    await Promise.all(
      Array.from({ length: 250 }, (_, n) =>
        deliver(messenger, webhooksFrom(messenger, `Client ${n}`).text('Hi')),
      ),
    );
    await other.client('Zoë');
    const sentBefore = world.relay.notifications.length;
    await expect.poll(() => world.relay.kindsTo(othersPhone)).toEqual(['alert']);

    // It is in the round after the one that was under way.
    const position = world.relay.notifications.indexOf(world.relay.to(othersPhone)[0]);
    expect(position - sentBefore).toBeLessThan(2 * PUSHES_AT_ONCE);
    world.relay.perSecond = Infinity;
    await world.pushesSent();
    expect(sent()).toHaveLength(500);
    expect(new Set(sent().map(({ tokens, data }) => tokens[0] + data.body.conversationId)).size).toBe(500);
  });

  it('sends one clear for a reply that is accepted in the middle of a round', async () => {
    const { head } = world.company;
    const phone = await world.phoneOf(head);
    const client = await world.company.client('Zoë');
    await world.pushesSent();
    const { readDueAlerts } = dueAlerts;
    const reading = vi.spyOn(dueAlerts, 'readDueAlerts').mockImplementationOnce(async (...args) => {
      await head.reply(client.id, 'Yes');
      return readDueAlerts(...args);
    });
    onTestFinished(() => reading.mockRestore());

    await client.write('Hello?');
    await world.pushesSent();

    expect(world.relay.kindsTo(phone)).toEqual(['alert', 'clear']);
  });

  it('is not held up by a row whose company has been deleted', async () => {
    const phone = await world.phoneOf(world.company.head);
    const [company_id, user_id] = [crypto.randomUUID(), crypto.randomUUID()];
    const owner = { company_id, user_id, token_hash: 'gone', token_sealed: 'gone', platform: 'ios' } as const;
    const orphan = newDeviceAlert(owner, 'summary', { due_at: world.server.clock.now() });
    await world.server.db.insertInto('device_alerts').values(orphan).execute();

    await world.company.client('Zoë');
    await world.pushesSent();

    expect(world.relay.kindsTo(phone)).toEqual(['alert']);
    const left = world.server.db.selectFrom('device_alerts').select('id').where('id', '=', orphan.id);
    await expect.poll(() => left.execute()).toEqual([]);
  });

  it('leaves the queue to a process that is in the middle of a round', async () => {
    onTestFinished(startPushQueue(world.server.context)!.stop);
    const { head } = world.company;
    const phone = await world.phoneOf(head, 'android');
    const { readDueAlerts } = dueAlerts;
    // The other process is woken by the dismissal, while this one still has the alert to send.
    const reading = vi.spyOn(dueAlerts, 'readDueAlerts').mockImplementationOnce(async (db, claimed) => {
      const due = await readDueAlerts(db, claimed);
      const { signals } = world.server.context;
      await head.dismiss(claimed[0].tag);
      await once(signals, 'queued:device_alerts');
      expect(await db.selectFrom('push_jobs').select('reason').execute()).toEqual([{ reason: null }]);
      return due;
    });
    onTestFinished(() => reading.mockRestore());

    await world.company.client('Zoë');
    await world.pushesSent();

    expect(world.relay.kindsTo(phone)).toEqual(['clear']);
    await expect(reading.mock.results[0].value).resolves.toHaveLength(1);
  });

  it('tries again only the push that Apple failed', async () => {
    const { head } = world.company;
    const phones = [await world.phoneOf(head), await world.phoneOf(await world.server.signIn(head.email))];
    world.relay.errors.set(phones[0], ['ServiceUnavailable']);
    world.server.clock.set(Date.now());
    await world.company.client('Zoë');
    await world.pushesSent();
    expect(phones.map(world.relay.kindsTo)).toEqual([[], ['alert']]);

    world.server.passTime(2 * SECOND);

    await expect.poll(() => phones.map(world.relay.kindsTo)).toEqual([['alert'], ['alert']]);
  });

  it('takes an unreadable answer for a failure, and gives up after five more tries', async () => {
    const { head } = world.company;
    await head.patch('/company', { remindAfterMinutes: null, escalateAfterMinutes: null });
    await world.phoneOf(head);
    world.relay.mode = 'garbled';
    world.server.clock.set(Date.now());
    const place = () =>
      world.server.db
        .selectFrom('device_alerts')
        .selectAll()
        .where('user_id', '=', head.userId)
        .executeTakeFirst();
    await world.company.client('Zoë');

    for (const [tries, wait] of [2 * SECOND, 10 * SECOND, MINUTE, 5 * MINUTE, HOUR / 4].entries()) {
      await expect.poll(place).toMatchObject({ tries: tries + 1 });
      world.server.passTime(wait);
    }

    await expect.poll(place).toMatchObject({ due_at: null, shown_reason: null });
    expect(logged()).toContain('could not be read');
  });

  it('logs the likely cause of a token that it drops or cannot read, and never the token', async () => {
    const { head } = world.company;
    const bea = await world.company.hire('Bea', 'head');
    const phone = await world.phoneOf(head);
    await world.phoneOf(bea);
    world.relay.errors.set(phone, ['BadDeviceToken']);
    await world.server.db
      .updateTable('sessions')
      .set({ push_token_sealed: 'of another key' })
      .where('user_id', '=', bea.userId)
      .execute();

    await world.company.client('Zoë');

    await expect.poll(logged).toContain('PUSH_IOS_SANDBOX');
    await expect.poll(logged).toContain('another SECRET_KEY');
    expect(logged()).not.toContain(phone);
  });

  it('says where a test alert stopped', async () => {
    const { head } = world.company;
    const test = () => head.post('/me/test-alert');
    expect(await test()).toEqual({ stoppedAt: 'no_token', detail: null });
    const phone = await world.phoneOf(head);
    expect(await test()).toEqual({ stoppedAt: null, detail: null });

    world.relay.errors.set(phone, ['DeviceTokenNotForTopic']);
    expect(await test()).toEqual({
      stoppedAt: 'push_service',
      detail: expect.stringContaining('PUSH_IOS_TOPIC'),
    });
    world.relay.platforms = [2];
    expect(await test()).toEqual({ stoppedAt: 'relay', detail: expect.stringContaining('switched off') });
    world.relay.mode = 'down';
    expect(await test()).toEqual({ stoppedAt: 'relay', detail: expect.stringContaining('503') });
    await head.patch('/me', { notificationsOn: false });
    expect((await test()).stoppedAt).toBe('notifications_off');

    expect(world.relay.to(phone)).toMatchObject([{ title: 'Test alert', sound: 'default' }]);
  });
});
