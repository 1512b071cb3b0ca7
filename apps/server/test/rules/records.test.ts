import { DAY } from '@sales-chat/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { plus } from '../../src/common/time.ts';
import { useWorld } from '../support/suite.ts';
import { NINE_TO_SEVEN } from './chasing.ts';
import { at } from './times.ts';

describe('what an answer leaves on record', () => {
  const world = useWorld();
  const clock = (time: string) => world.server.clock.set(at(time));
  let head, ana;
  beforeEach(async () => {
    clock('09:00');
    head = world.company.head;
    ana = await world.company.hire('Ana');
    await world.company.standIn.autoEvents(world.company.messenger, false);
  });

  /** In minutes, for each ReplyStat: the plain time, the replier's working time and the company's. */
  async function minutesOf({ id }) {
    const stats = await world.server.db
      .selectFrom('answers')
      .select(['wait_seconds', 'working_seconds', 'client_working_seconds'])
      .where('conversation_id', '=', id)
      .where('wait_seconds', 'is not', null)
      .orderBy('ordinal')
      .execute();
    return stats.map((stat) => Object.values(stat).map((seconds) => seconds / 60));
  }

  it('case 45: a weekend’s wait is 2 working minutes for A and 12 for the company, whatever hours come later', async () => {
    await head.patch('/company', { hours: NINE_TO_SEVEN });
    const client = await world.company.client('Zoë', { at: plus(at('20:00'), -2 * DAY) });
    // The channel takes a plain reply only within a day of the client's last message.
    await client.write('Hello?', { at: at('08:00') });
    clock('09:10');
    await head.assign(client.id, ana);
    clock('09:12');

    await ana.reply(client.id, 'Yes');
    await head.patch('/company', { hours: null });
    await ana.reply(client.id, 'And more');

    expect(await minutesOf(client)).toEqual([[37 * 60 + 12, 2, 12]]);
  });

  it('times from the message someone who was not the assignee, or became it by that reply', async () => {
    const [anas, nobodys] = [await world.company.client('Zoë'), await world.company.client('Yan')];
    clock('09:10');
    await head.assign(anas.id, ana);
    clock('09:20');

    await head.reply(anas.id, 'Yes');
    const reply = await head.reply(nobodys.id, 'Yes');
    expect([await minutesOf(anas), await minutesOf(nobodys)]).toEqual([[[20, 20, 20]], [[20, 20, 20]]]);

    await nobodys.send(nobodys.bodies.status(reply.externalId, 'failed'));
    clock('09:30');
    await head.retry(reply);
    expect(await minutesOf(nobodys)).toEqual([[30, 30, 30]]);
  });

  it('gives a reply that inherits a failed one’s wait the assignment that its author had then', async () => {
    const client = await world.company.client('Zoë');
    clock('09:10');
    await head.assign(client.id, ana);
    const first = await ana.reply(client.id, 'Yes');
    clock('09:15');
    await ana.reply(client.id, 'And more');
    await head.assign(client.id, null);

    await client.send(client.bodies.status(first.externalId, 'failed'));

    expect(await minutesOf(client)).toEqual([[15, 5, 15]]);
  });

  it('case 32: a failed reply gives the preview back, and takes it again if it goes out', async () => {
    const { standIn, messenger } = world.company;
    const client = await world.company.client('Zoë', { text: 'How much?' });
    const preview = async () => {
      const { lastPreview, lastPreviewDirection } = await head.row(client.id);
      return `${lastPreviewDirection}: ${lastPreview}`;
    };
    await standIn.script(messenger, ['permanent']);

    const refused = await head.reply(client.id, '40 euros');
    await head.dismiss(client.id);
    expect(await preview()).toBe('in: How much?');

    await head.retry(refused);
    expect(await preview()).toBe('out: 40 euros');
    const { externalId } = await head.reply(client.id, 'Plus delivery');
    await client.send(client.bodies.status(externalId, 'failed'));
    expect(await preview()).toBe('out: 40 euros');
    await client.send(client.bodies.status(externalId, 'delivered'));
    expect(await preview()).toBe('out: Plus delivery');
  });

  it('lets only its author give a dismissal’s reason, and records who undid it', async () => {
    const client = await world.company.client('Zoë', { assignee: ana });
    const socket = await world.socketOf(head);
    const path = `/dismissals/${(await ana.dismiss(client.id)).dismissalId}`;
    const reply = await ana.reply((await world.company.client('Yan', { assignee: ana })).id, 'Yes');

    expect(await ana.patch(path, { reason: 'called' })).toMatchObject({ reason: 'called', undoneAt: null });
    const refusals = [
      await head.call('PATCH', path, { reason: 'spam' }),
      await ana.call('PATCH', `/dismissals/${reply.id}`, { reason: 'spam' }),
      await ana.call('PATCH', '/dismissals/nonsense', { reason: 'spam' }),
      await ana.call('PATCH', path, { reason: 'bored' }),
    ];
    await head.patch('/me', { displayName: 'Hana' });
    await head.undo(client.id);

    expect(refusals.map(({ status }) => status)).toEqual([403, 403, 403, 400]);
    expect((await ana.history(client.id)).dismissals).toMatchObject([
      { reason: 'called', undoneByName: 'Hana' },
    ]);
    await socket.drain();
    expect(socket.payloads('dismissal:updated').map(({ reason }) => reason)).toEqual([
      null,
      'called',
      'called',
    ]);
  });

  it('opens history at any message, and pages both ways with each mark on its message’s page', async () => {
    const client = await world.company.client('Zoë');
    const write = (count) => Promise.all(Array.from({ length: count }, () => client.write('More')));
    await write(59);
    await head.put(`/conversations/${client.id}/follow-up`, { dueAt: at('18:00') });
    await write(80);
    const page = async (query) => {
      const { items, followUpMarks, nextCursor, newerCursor } = await head.get(
        `/conversations/${client.id}/messages?${query}`,
      );
      return [items.at(-1)?.seq, items[0]?.seq, followUpMarks.length, nextCursor, newerCursor];
    };

    expect(await page('around=60')).toEqual([36, 85, 1, '36', 'after85']);
    expect(await page('cursor=36')).toEqual([1, 35, 0, null, 'after35']);
    expect(await page('cursor=after85')).toEqual([86, 135, 0, '86', 'after135']);
    expect(await page('cursor=after135')).toEqual([136, 140, 0, '136', null]);
    expect(await page('around=1')).toEqual([1, 50, 0, null, 'after50']);
    expect(await page('around=9999')).toEqual(await page(''));
    expect((await head.call('GET', `/conversations/${client.id}/messages?around=-1`)).status).toBe(400);
  });
});
