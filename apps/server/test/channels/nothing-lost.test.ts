import { DAY } from '@sales-chat/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { cleanUpParkedUpdates } from '../../src/delivery/message-updates.ts';
import { sequence } from '../support/samples.ts';
import { webhooksFrom } from '../support/stand-in.ts';
import { useWorld } from '../support/suite.ts';
import {
  batchOf,
  channelOf,
  lastMessage,
  messagesOf,
  onlyConversationOf,
  picture,
  postSamples,
  rowsOf,
} from './helpers.ts';

const world = useWorld();
const only = () => onlyConversationOf(world.company);
const post = (steps: ReturnType<typeof sequence>['steps']) => postSamples(world.server, world.company, steps);

describe('each sequence', () => {
  beforeEach(() => world.server.clock.set('2027-01-04T10:00:00Z'));

  const RESULTS: Record<string, object[]> = {
    'user-id-changes': [{ text: 'Do you ship to Faro?' }, { text: 'Or to Tavira?' }],
    'content-after-placeholder': [{ kind: 'text', text: 'I want six of the ash stools' }],
    'quoted-message': [
      { quoted: null },
      {},
      { quoted: { id: expect.any(String), text: 'The walnut bench' } },
    ],
    'heart-sticker': [{ kind: 'text', text: '❤️' }],
    'staff-wrote-first': [{ direction: 'out', text: 'For you it is 240 with delivery' }, { direction: 'in' }],
    'missed-call': [{ kind: 'missed_call', text: 'Missed call' }],
    'group-message': [{ fromGroup: false }, { fromGroup: true }],
  };

  describe.each(Object.entries(RESULTS))('%s', (name, messages) => {
    const { steps } = sequence(name);
    const inOneBody = { ...steps[0]!, raw: JSON.stringify(batchOf(steps.map(({ raw }) => JSON.parse(raw)))) };

    test.each([
      ['one by one', steps],
      ['in one body', [inOneBody]],
    ])('has its result %s, and the same when it comes again', async (_, bodies) => {
      for (let round = 0; round < 2; round++) {
        await post(bodies);
        expect(await only()).toMatchObject({ row: { state: 'unanswered' }, messages });
      }
    });
  });

  test('after a change of user id, the contact has the new one', async () => {
    await post(sequence('user-id-changes').steps);
    expect((await only()).row.contact.externalId).toBe('PT.7002002');
  });

  test('an erased client’s notice, delivered again, brings no id back', async () => {
    const { company, server } = world;
    const { steps } = sequence('user-id-changes');
    await post(steps);
    const { id } = (await only()).row;
    await company.head.dismiss(id);
    await company.head.delete(`/conversations/${id}`);
    await post(steps);
    expect(
      await server.db.selectFrom('contacts').selectAll().where('company_id', '=', company.id).execute(),
    ).toEqual([]);
  });

  test('a dismissal of the placeholder that lands after its words does not clear them', async () => {
    const { steps } = sequence('content-after-placeholder');
    await post(steps.slice(0, 1));
    const { id, version } = (await only()).row;
    await post(steps);
    await world.company.head.call('POST', `/conversations/${id}/dismiss`, {
      seenSeq: 1,
      seenVersion: version,
    });
    expect((await only()).row.state).toBe('unanswered');
  });

  test.each(['reply', 'dismissal'])(
    'words that follow a placeholder and its %s start a wait, once',
    async (answer) => {
      const { head } = world.company;
      const { steps } = sequence('content-after-placeholder');
      const respond = async () => {
        const { id } = (await only()).row;
        await (answer === 'reply' ? head.reply(id, 'Sorry?') : head.dismiss(id));
        expect((await only()).row.state).not.toBe('unanswered');
      };
      await post(steps.slice(0, 1));
      await respond();
      await post(steps);
      const { row, messages } = await only();
      expect(row).toMatchObject({ state: 'unanswered', lastPreview: 'I want six of the ash stools' });
      expect(row.waitingFromSeq).toBe(messages.length);

      await respond();
      await post(steps);
      expect((await only()).row.state).not.toBe('unanswered');
    },
  );
});

describe.each(['messenger', 'social_dm'] as const)('on %s', (type) => {
  const channel = () => channelOf(world.company, type);
  const deliver = (body: object) => world.company.deliver(channel(), body);
  const from = (name: string) => webhooksFrom(channel(), name);
  const textsNow = async () => (await only()).messages.map(({ text }) => text);

  test('a later copy fills a placeholder in, but never a deleted one, and never takes words away', async () => {
    const ana = from('Ana');
    for (const body of [
      ana.text('', { id: 'a' }),
      ana.text('Six', { id: 'a' }),
      ana.text('', { id: 'a' }),
      ana.text('', { id: 'b' }),
      ana.deletion('b'),
      ana.text('Secret', { id: 'b' }),
    ])
      await deliver(body);
    expect(await textsNow()).toEqual(['Six', 'Message deleted']);
  });

  test('a product that the client asks about is named', async () => {
    await deliver(from('Ana').aboutProduct('stool-ash', 'In stock?'));
    expect((await only()).messages).toMatchObject([{ product: 'stool-ash', quoted: null }]);
  });

  describe('a quote', () => {
    test('names our own reply', async () => {
      const ana = await world.company.client('Ana', { channel: channel() });
      const reply = await world.company.head.reply(ana.id, 'Oak\nor ash?');
      await ana.send(ana.bodies.quote(reply.externalId, 'The first'));
      expect((await lastMessage(world.company, ana.id)).quoted).toEqual({
        id: reply.id,
        text: 'Oak or ash?',
      });
    });

    test('is completed when its message comes later, and loses its words when that is deleted', async () => {
      const ana = from('Ana');
      const socket = await world.socketOf(world.company.head);
      const quoted = async () => (await only()).messages[0]!.quoted;
      await deliver(ana.quote('a', 'This one'));
      expect(await quoted()).toEqual({ id: null, text: '' });
      await deliver(ana.text('The bench', { id: 'a' }));
      const { id } = (await only()).messages[1]!;
      expect(await quoted()).toEqual({ id, text: 'The bench' });

      await deliver(ana.deletion('a'));
      await deliver(ana.quote('a', 'That one'));
      expect(await quoted()).toEqual({ id, text: 'Message deleted' });
      expect(JSON.stringify(await only())).not.toContain('bench');
      await socket.drain();
      expect(socket.payloads('message:updated').at(-1)).toMatchObject({ quoted: await quoted() });
    });

    test('has the edited words, which go too', async () => {
      const ana = from('Ana');
      await deliver(batchOf([ana.text('6', { id: 'a' }), ana.edit('a', '8'), ana.quote('a', 'This one')]));
      expect((await only()).messages[2]!.quoted?.text).toBe('8');
      await deliver(ana.deletion('a'));
      expect((await only()).messages[2]!.quoted?.text).toBe('Message deleted');
    });

    test('never shows another client’s words', async () => {
      await world.company.client('Ben', { channel: channel(), id: 'a', text: 'My address' });
      const ana = await world.company.client('Ana', { channel: channel() });
      await ana.send(ana.bodies.quote('a', 'This one'));
      expect((await lastMessage(world.company, ana.id)).quoted).toEqual({ id: null, text: '' });
    });
  });

  describe('what staff wrote first', () => {
    test('starts no conversation, and later takes its place by time, without what was deleted', async () => {
      const ana = from('Ana');
      const at = Date.now() - 60_000;
      await deliver(ana.echo('Anything else?', { at: at + 9000 }));
      await deliver(ana.echo('Wrong price', { id: 'w', at }));
      await deliver(ana.deletion('w'));
      await deliver(from('Ben').echo('For Ben', { at }));
      expect(await rowsOf(world.company)).toEqual([]);

      world.server.clock.advance(20 * DAY);
      await cleanUpParkedUpdates(world.server.context);
      await deliver(ana.text('Agreed', { at: at + 5000 }));
      await deliver(ana.text('Hello?'));
      expect(await textsNow()).toEqual(['Message deleted', 'Agreed', 'Anything else?', 'Hello?']);
      expect((await only()).row).toMatchObject({ state: 'unanswered', waitingFromSeq: 2 });
    });

    test('is kept for 30 days', async () => {
      await deliver(from('Ana').echo('An old offer'));
      world.server.clock.advance(31 * DAY);
      await cleanUpParkedUpdates(world.server.context);
      await deliver(from('Ana').text('Hi'));
      expect(await textsNow()).toEqual(['Hi']);
    });
  });
});

test('a forwarded message is marked', async () => {
  const { company } = world;
  await company.deliver(company.messenger, webhooksFrom(company.messenger, 'Ana').forward('Look'));
  expect((await only()).messages).toMatchObject([{ forwarded: true, quoted: null }]);
});

test('a social_dm photo whose answer was dropped is confirmed by its echo, and by no other', async () => {
  const { head, standIn, socialDm, client } = world.company;
  const ana = await client('Ana', { channel: socialDm });
  await standIn.autoEvents(socialDm, false);
  await standIn.script(socialDm, ['deliver_and_drop']);
  const upload = (await head.upload(await picture().png().toBuffer())).body;
  expect(await head.reply(ana.id, '', { attachments: [upload] })).toMatchObject({ status: 'failed' });
  const at = Date.now();

  world.server.clock.advance(600_000);
  await ana.send(ana.bodies.photoEcho({ at: at + 300_000 }));
  expect((await head.row(ana.id)).state).toBe('unanswered');
  await ana.send(ana.bodies.photoEcho({ at }));
  expect((await head.row(ana.id)).state).toBe('answered');
  expect(await messagesOf(world.company, ana.id)).toMatchObject([{}, { status: 'sent' }, { sentBy: null }]);
});
