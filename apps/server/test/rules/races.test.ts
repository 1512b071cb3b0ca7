import { beforeEach, describe, expect, it } from 'vitest';
import { DATABASES, useWorld } from '../support/suite.ts';
import { webhooksFrom } from '../support/webhook-bodies.ts';
import { at, iso } from './times.ts';

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

describe.each(DATABASES)('races on %s', (kind) => {
  const world = useWorld(kind);
  let head, standIn, messenger, socialDm;
  beforeEach(async () => {
    ({ head, standIn, messenger, socialDm } = world.company);
    await standIn.autoEvents(messenger, false);
    await standIn.autoEvents(socialDm, false);
  });

  /** Starts a reply that the channel holds, and gives the id that its statuses carry. */
  async function heldReply(client, text = 'Yes') {
    await standIn.script(client.channel, ['hold']);
    const response = head.reply(client.id, text);
    await standIn.untilHeld(client.channel);
    const calls = world.server.db
      .selectFrom('send_calls')
      .select('id')
      .where('conversation_id', '=', client.id);
    return { response, callId: (await calls.executeTakeFirstOrThrow()).id };
  }

  it('case 5: a client who writes while the channel is taking the reply waits since that message', async () => {
    const client = await world.company.client('Zoë', { at: at('10:00') });
    const { response } = await heldReply(client);

    await client.write('One more', { at: at('10:05') });
    await standIn.release(messenger);

    expect((await response).status).toBe('sent');
    expect(await head.row(client.id)).toMatchObject({ state: 'unanswered', unansweredSince: iso('10:05') });
    expect(await world.replyStats(client.id)).toHaveLength(1);
  });

  describe.each([
    [['sent', 'failed'], 'failed'],
    [['failed', 'sent', 'failed'], 'failed'],
    [['delivered', 'failed', 'sent'], 'delivered'],
    [['failed', 'read', 'failed'], 'delivered'],
    [['sent', 'sent'], 'sent'],
  ])('case 9: the statuses %j end as %s', (statuses, expected) => {
    async function expectEnd(client) {
      expect((await head.history(client.id)).items[0].status).toBe(expected);
      const failed = expected === 'failed';
      expect(await head.row(client.id)).toMatchObject({
        state: failed ? 'unanswered' : 'answered',
        notDelivered: failed,
        assignedTo: head.userId,
      });
      expect(await world.replyStats(client.id)).toHaveLength(failed ? 0 : 1);
    }

    it('one after another', async () => {
      const client = await world.company.client('Zoë');
      const { externalId } = await head.reply(client.id, 'Yes');
      for (const status of statuses) await client.send(client.bodies.status(externalId, status));
      await expectEnd(client);
    });

    it('ahead of the send’s response', async () => {
      const client = await world.company.client('Zoë');
      const { response, callId } = await heldReply(client);
      for (const status of statuses)
        await client.send(client.bodies.status('wamid.early', status, { callId }));
      await standIn.release(messenger);
      await response;
      await expect.poll(() => world.server.db.selectFrom('outbox').selectAll().execute()).toEqual([]);
      await expectEnd(client);
    });

    it('all at once with it', async () => {
      const client = await world.company.client('Zoë');
      const { response, callId } = await heldReply(client);
      const sends = statuses.map((status) =>
        client.send(client.bodies.status('wamid.early', status, { callId })),
      );
      await Promise.all([...sends, standIn.release(messenger), response]);
      await expect.poll(() => world.server.db.selectFrom('outbox').selectAll().execute()).toEqual([]);
      await expectEnd(client);
    });
  });

  it('case 9: an echo that beats the send’s response adds no bubble', async () => {
    const client = await world.company.client('Zoë', { channel: socialDm });
    const { response } = await heldReply(client);

    await client.send(client.bodies.echo('Yes'));
    await standIn.release(socialDm);

    expect((await response).status).toBe('sent');
    expect((await head.history(client.id)).items).toHaveLength(2);
  });

  it('case 11: one clientId ten times at once is one message, sent once', async () => {
    const client = await world.company.client('Zoë');

    const responses = await times(10, () => head.reply(client.id, 'Yes', { clientId: 'same' }));

    expect(responses).toEqual(responses.map(() => responses[0]));
    expect(responses[0].status).toBe('sent');
    expect(await client.received()).toEqual(['Yes']);
  });

  it('case 13: twenty first messages at once, each sent twice, make one conversation of twenty', async () => {
    const bodies = webhooksFrom(messenger, 'Zoë');

    await times(40, (index) =>
      world.company.deliver(messenger, bodies.text(`Part ${index % 20}`, { id: `m${index % 20}` })),
    );

    const { items, unansweredCount } = await head.inbox();
    expect([items.length, unansweredCount]).toEqual([1, 1]);
    expect((await head.history(items[0].id)).items.map(({ seq }) => 21 - seq)).toEqual(
      await times(20, (index) => index + 1),
    );
  });

  it('keeps every message covered or waiting when replies, dismissals and messages cross', async () => {
    const client = await world.company.client('Zoë');

    await times(30, (index) =>
      [() => client.write('More'), () => head.dismiss(client.id), () => head.reply(client.id, `R${index}`)][
        index % 3
      ](),
    );

    const [{ items, dismissals }, row] = [await head.history(client.id), await head.row(client.id)];
    const seenUpTo = Math.max(...[...items, ...dismissals].map(({ seenSeq }) => seenSeq ?? 0));
    const uncovered = items.filter(({ direction, seq }) => direction === 'in' && seq > seenUpTo);
    expect(row.waitingFromSeq).toBe(uncovered.at(-1)?.seq ?? null);
    expect(await client.received()).toEqual(
      items
        .filter(({ sentBy }) => sentBy)
        .map(({ text }) => text)
        .reverse(),
    );
    expect((await head.inbox()).unansweredCount).toBe(uncovered.length > 0 ? 1 : 0);
  });

  it('leaves no client with a member who is deactivated while being assigned', async () => {
    const ana = await world.company.hire('Ana');
    const clients = await times(8, (index) => world.company.client(`Client ${index}`));

    await Promise.all([
      ...clients.map(({ id }) => head.call('POST', `/conversations/${id}/assign`, { userId: ana.userId })),
      head.patch(`/team/${ana.userId}`, { status: 'deactivated' }),
    ]);

    expect((await head.inbox('manager=none')).items).toHaveLength(8);
  });

  it('keeps one head when two remove each other at once', async () => {
    const other = await world.company.hire('Bea', 'head');

    const answers = await Promise.all([
      head.call('PATCH', `/team/${other.userId}`, { role: 'manager' }),
      other.call('PATCH', `/team/${head.userId}`, { status: 'deactivated' }),
    ]);

    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    const team = await world.server.db
      .selectFrom('members')
      .selectAll()
      .where('company_id', '=', world.company.id)
      .execute();
    expect(team.filter(({ role, status }) => role === 'head' && status === 'active')).toHaveLength(1);
  });
});
