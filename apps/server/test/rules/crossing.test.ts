import { beforeEach, describe, expect, it } from 'vitest';
import type { Person } from '../support/client.ts';
import type { TestClient } from '../support/company.ts';
import { DATABASES, useWorld } from '../support/suite.ts';

const template = { name: 'follow_up', language: 'en' };

describe.each(DATABASES)('replies that cross or repeat, on %s', (kind) => {
  const world = useWorld(kind);
  let head: Person, ann: Person, client: TestClient;
  beforeEach(async () => {
    ({ head } = world.company);
    ann = await world.company.hire('Ann');
    client = await world.company.client('Carla', { assignee: ann });
    await world.company.standIn.autoEvents(client.channel, false);
  });

  const post = (person: Person, body: object, path = '') =>
    person.call('POST', `/conversations/${client.id}/messages${path}`, {
      clientId: crypto.randomUUID(),
      ...body,
    });
  const nextSend = (outcome) => world.company.standIn.script(client.channel, [outcome]);

  it('case 58: a reply written before a colleague’s is refused and not stored, until it names theirs', async () => {
    const theirs = await ann.reply(client.id, '120');
    const late = { text: '100', clientId: 'late' };

    const refused = await post(head, { ...late, unlessRepliedAfter: 1 });

    expect(refused).toMatchObject({
      status: 409,
      body: { error: { code: 'colleague_replied', detail: 'Ann' } },
    });
    expect((await head.row(client.id)).lastSeq).toBe(2);
    expect(await client.received()).toEqual(['120']);
    expect((await post(head, { ...late, unlessRepliedAfter: theirs.seq })).body.status).toBe('sent');
  });

  it('case 59: of two people who send a template at once, one is refused', async () => {
    for (let round = 1; round <= 10; round++) {
      const body = { template, unlessRepliedAfter: round };

      const answers = await Promise.all([post(head, body), post(ann, body)]);

      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      expect(await client.received()).toHaveLength(round);
    }
  });

  it('a colleague’s reply counts while it is pending, and when it is unconfirmed', async () => {
    await nextSend('hold');
    const theirs = ann.reply(client.id, '120');
    await world.company.standIn.untilHeld(client.channel);
    expect((await post(head, { text: '100', unlessRepliedAfter: 1 })).status).toBe(409);

    await world.company.standIn.release(client.channel, 'drop');

    expect((await theirs).failure.code).toBe('unconfirmed');
    expect((await post(head, { text: '100', unlessRepliedAfter: 1 })).status).toBe(409);
  });

  it('a refused reply, an echo, the client’s message and one’s own reply do not count', async () => {
    await nextSend('permanent');
    await head.reply(client.id, 'Refused');
    await client.send(client.bodies.echo('From the vendor’s app'));
    await client.write('Hello?');
    await ann.reply(client.id, 'One moment');

    const { body } = await post(ann, { text: '100', unlessRepliedAfter: 1 });

    expect(body).toMatchObject({ status: 'sent', seq: 6 });
  });

  it('a retry that a colleague’s reply stops is not used up', async () => {
    await nextSend('permanent');
    const failed = await ann.reply(client.id, '100');
    await head.reply(client.id, '120');
    const retry = (unlessRepliedAfter) =>
      post(ann, { clientId: 'tap', unlessRepliedAfter }, `/${failed.id}/retry`);

    expect((await retry(2)).body.error.code).toBe('colleague_replied');
    expect(await client.received()).toEqual(['120']);
    expect((await retry(3)).body.status).toBe('sent');
    expect((await retry(2)).body.status).toBe('sent');
    expect(await client.received()).toEqual(['120', '100']);
  });

  it.each([{ text: '100' }, { template }])(
    'case 60: a repeat of %j gets its first answer after a colleague’s reply and a reassignment, and nothing more',
    async (content) => {
      const bob = await world.company.hire('Bob');
      const reply = { ...content, clientId: 'once', unlessRepliedAfter: 1 };
      const first = (await post(ann, reply)).body;
      await head.reply(client.id, '120', { clientId: 'the head’s' });
      expect((await post(ann, reply)).body).toEqual(first);
      await head.assign(client.id, null);
      await client.send(client.bodies.reaction(first.externalId, '👎'));
      expect((await head.allMessages(client.id)).map(({ reaction }) => reaction)).toContain('👎');

      expect((await post(ann, reply)).body).toMatchObject({ id: first.id, status: 'sent', reaction: null });

      expect((await post(bob, reply)).status).toBe(403);
      expect((await post(ann, { ...reply, clientId: 'the head’s' })).status).toBe(403);
      expect((await post(ann, { ...reply, clientId: 'new' })).status).toBe(403);
      expect(await client.received()).toHaveLength(2);
    },
  );

  it('a repeated retry gets its answer after a reassignment, and a new one does not', async () => {
    await nextSend('permanent');
    const failed = await ann.reply(client.id, '100');
    await ann.retry(failed, 'tap');
    await head.assign(client.id, null);

    expect(await ann.retry(failed, 'tap')).toMatchObject({ id: failed.id, status: 'sent' });
    expect((await post(ann, { clientId: 'another tap' }, `/${failed.id}/retry`)).status).toBe(403);
    expect((await post(ann, { clientId: 'tap' }, '/not-an-id/retry')).status).toBe(403);
  });

  it('a reply or a template’s value with no visible character is empty', async () => {
    for (const text of ['\u200B', '\u2060 \u200D\n', '\u3164', '\u2800', '\uFE0F', '\u00AD\u0007']) {
      expect((await post(ann, { text })).body.error.code).toBe('empty_reply');
      const blank = { name: 'new_season', language: 'en', values: { 1: text } };
      expect((await post(ann, { template: blank })).body.error.code).toBe('template_value_missing');
    }
    for (const text of ['👩‍👩‍👧', '❤️', '.', 'می‌خواهم'])
      expect((await ann.reply(client.id, text)).text).toBe(text);
  });
});
