import { DAY, HOUR, type Template } from '@sales-chat/core';
import { describe, expect, it } from 'vitest';
import { lastMessage, messagesOf, picture, rowsOf, statusOf } from '../channels/helpers.ts';
import { useWorld } from '../support/suite.ts';

const world = useWorld();
const body = (text: string) => ({ type: 'BODY', text });

/** Through the stand-in, which then knows how long the client has been silent. */
async function silentFor(milliseconds: number, channel = world.company.messenger) {
  const { standIn, head } = world.company;
  await standIn.autoEvents(channel, false);
  await standIn.write(channel, 'Ana', 'A price?', { at: Date.now() - milliseconds });
  const { id } = (await rowsOf(world.company))[0]!;
  const path = `/conversations/${id}`;
  return {
    id,
    path,
    list: async (): Promise<Template[]> => (await head.get(`${path}/templates`)).items,
    send: (name: string, values = {}, more = {}) =>
      head.call('POST', `${path}/messages`, {
        clientId: crypto.randomUUID(),
        template: { name, language: 'en', values },
        ...more,
      }),
    received: () => standIn.received(channel),
  };
}

describe('templates', () => {
  it('case 51: one answers a client of 30 hours ago, and the window stays closed until they write', async () => {
    const { head, standIn, messenger } = world.company;
    const ana = await silentFor(30 * HOUR);
    const text =
      'Order A-7\n\nHello Ana, your order leaves our workshop on {{1}} May.\n\nReply here with any question.';

    const sent = await ana.send('order_update', { 'header.1': 'A-7', 1: 'Ana', 2: '{{1}} May' });

    expect(sent.body).toMatchObject({ status: 'sent', text, template: 'order_update' });
    expect(await ana.received()).toMatchObject([{ text }]);
    expect((await head.row(ana.id)).state).toBe('answered');
    expect(await world.replyStats(ana.id)).toHaveLength(1);
    const late = await head.reply(ana.id, 'It is 40');
    expect(late).toMatchObject({ failure: { code: 'window_closed' } });
    await standIn.write(messenger, 'Ana', 'Go ahead');
    expect((await head.retry(late)).status).toBe('sent');
  });

  it('case 52: one that is refused, or fails later, leaves the wait and says what to do', async () => {
    const { head, standIn, messenger } = world.company;
    const ana = await silentFor(30 * HOUR);
    const { unansweredSince } = await head.row(ana.id);

    await standIn.script(messenger, ['template_paused']);
    expect((await ana.send('follow_up')).body.error).toContain('Choose another');
    await standIn.failLater(
      (await ana.send('new_season', { 1: 'Ana' })).body.externalId,
      'marketing_stopped',
    );

    expect((await lastMessage(world.company, ana.id)).error).toContain('turned off your marketing');
    expect(await head.row(ana.id)).toMatchObject({ unansweredSince, notDelivered: true });
    expect(await world.replyStats(ana.id)).toEqual([]);
    expect((await statusOf(world.company, messenger)).status).toBe('active');
  });

  it('case 53: a bad choice gets 400 and sends nothing, and values become one line', async () => {
    const ana = await silentFor(30 * HOUR);
    const refusals = [
      await ana.send('quote_ready', { quote: 'Q-1' }),
      await ana.send('quote_ready', { quote: 'Q-1', name: ' \n' }),
      await ana.send('quote_ready', { quote: 'Q'.repeat(49), name: 'Ana' }),
      await ana.send('feedback'),
      await ana.send('catalogue'),
      await ana.send('follow_up', {}, { text: 'And this' }),
    ];
    expect(refusals.map(({ status, body }) => `${status} ${body.error.code}`)).toEqual([
      '400 template_value_missing',
      '400 template_value_missing',
      '400 template_too_long',
      '400 template_not_approved',
      '400 template_not_approved',
      '400 template_with_content',
    ]);
    expect(await messagesOf(world.company, ana.id)).toHaveLength(1);

    await ana.send('quote_ready', { quote: 'Q-1', name: 'Ana\n\tde      Wit' });
    expect(await ana.received()).toMatchObject([{ text: expect.stringContaining('Hello Ana de Wit,') }]);
  });

  it('the list has every page, only what needs no more than text, and keys that do not clash', async () => {
    const { standIn, messenger } = world.company;
    const ana = await silentFor(0);
    const button = (url: string) => ({ type: 'BUTTONS', buttons: [{ type: 'URL', url }] });
    await standIn.setTemplates(messenger, [
      ...Array.from({ length: 60 }, (_, index) => ({ name: `t${index}`, components: [body('Hi')] })),
      { name: 'own_link', components: [body('Hi'), button('https://a.example/{{1}}')] },
      { name: 'code', category: 'AUTHENTICATION', components: [body('Code {{1}}.')] },
      { name: 'cards', components: [body('Hi'), { type: 'CAROUSEL' }] },
      {
        name: 'last',
        components: [
          { type: 'HEADER', format: 'TEXT', text: 'On {{1}}' },
          body('A {{2}} {{1}} {{2}}.'),
          button('https://a.example'),
        ],
      },
    ]);
    expect((await ana.list()).slice(60)).toEqual([
      {
        name: 'last',
        language: 'en',
        category: 'UTILITY',
        text: 'On {{header.1}}\n\nA {{2}} {{1}} {{2}}.',
        parameters: [{ key: 'header.1' }, { key: '1' }, { key: '2' }],
        sections: [
          { text: 'On {{header.1}}', maxCharacters: 60 },
          { text: 'A {{2}} {{1}} {{2}}.', maxCharacters: 1024 },
        ],
      },
    ]);
    await ana.send('last', { 'header.1': 'h', 1: 'one', 2: 'two' });
    expect(await ana.received()).toMatchObject([{ text: 'On h\n\nA two one two.' }]);
  });

  it('the list is kept for a minute or until a notice, and a repeat outlives its template', async () => {
    const { head, standIn, messenger } = world.company;
    const ana = await silentFor(0);
    const first = await ana.send('follow_up', {}, { clientId: 'once' });
    await standIn.script(messenger, ['retry_later', 'no_permission'], 'templates');
    expect(await ana.list()).toHaveLength(5);

    world.server.clock.advance(60_000);
    const failure = async () => (await head.call('GET', `${ana.path}/templates`)).body.error.code;
    expect([await failure(), await failure()]).toEqual(['channel_unreachable', 'templates_refused']);
    expect(await ana.list()).toHaveLength(5);

    await standIn.setTemplates(messenger, []);
    expect(await ana.list()).toEqual([]);
    expect((await ana.send('follow_up', {}, { clientId: 'once' })).body.id).toBe(first.body.id);
    expect(await ana.received()).toHaveLength(1);
  });

  it('only those who may see the conversation list or send them', async () => {
    const ana = await silentFor(0);
    const mia = await world.company.hire('Mia');
    await ana.send('follow_up', {}, { clientId: 'once' });
    const repeat = { clientId: 'once', template: { name: 'follow_up', language: 'en' } };
    expect((await mia.call('GET', `${ana.path}/templates`)).status).toBe(403);
    expect((await mia.call('POST', `${ana.path}/messages`, repeat)).status).toBe(403);
  });
});

describe('the human-agent tag', () => {
  it.each([
    [23 * HOUR, [undefined, undefined]],
    [25 * HOUR, ['HUMAN_AGENT', 'HUMAN_AGENT']],
    [8 * DAY, []],
  ])('after %i ms the parts of a reply arrive with %j', async (silence, tags) => {
    const { head, socialDm } = world.company;
    const ana = await silentFor(silence, socialDm);
    const attachments = [(await head.upload(await picture().png().toBuffer())).body];
    const reply = await head.reply(ana.id, 'Here', { attachments });
    expect((await ana.received()).map(({ tag }) => tag)).toEqual(tags);
    expect(reply.failure?.code).toBe(tags.length > 0 ? undefined : 'window_closed');
  });

  it('without the vendor’s grant the reply says so, and the channel stays active', async () => {
    const { head, standIn, socialDm } = world.company;
    const ana = await silentFor(30 * HOUR, socialDm);
    await standIn.script(socialDm, ['human_agent_refused']);
    expect((await head.reply(ana.id, 'Yes')).failure.cause).toBe('human_agent_not_granted');
    expect((await statusOf(world.company, socialDm)).status).toBe('active');
    expect(await ana.list()).toEqual([]);
  });
});
