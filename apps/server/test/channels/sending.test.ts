import { describe, expect, test } from 'vitest';
import { useWorld } from '../support/suite.ts';
import { channelOf, hurried, lastMessage, messagesOf, picture, rowsOf, statusOf } from './helpers.ts';

const world = useWorld();

describe.each(['messenger', 'social_dm'] as const)('%s', (type) => {
  async function start() {
    const { company } = world;
    const channel = channelOf(company, type);
    await company.standIn.autoEvents(channel, false);
    world.server.shortenWaits({ fileDeliveryWaitMs: 0 });
    const ana = await company.client('Ana', { channel });
    const state = async () => (await company.head.row(ana.id)).state;
    return { ...company, channel, ana, state };
  }

  async function upload(widths: number[]) {
    const photos = await Promise.all(widths.map((width) => picture(width).jpeg().toBuffer()));
    return (await Promise.all(photos.map((photo) => world.company.head.upload(photo)))).map(
      ({ body }) => body,
    );
  }

  test.each([
    ['words', 'Добрый день, дуб есть. '.repeat(200).slice(0, 4096)],
    ['emoji', '👍🏽'.repeat(2048)],
  ])('4,096 characters of %s arrive whole, as one answer and one bubble', async (_, text) => {
    const { head, ana, state } = await start();
    expect(await head.reply(ana.id, text)).toMatchObject({ status: 'sent', text });
    const parts = await ana.received();
    expect(parts.join('')).toBe(text);
    expect(parts.slice(0, -1).filter((part) => !/( |👍🏽)$/u.test(part))).toEqual([]);
    expect(await state()).toBe('answered');
    expect(await world.replyStats(ana.id)).toHaveLength(1);
    expect(await messagesOf(world.company, ana.id)).toHaveLength(2);
  });

  test('a PDF arrives whole under its own name, as one bubble', async () => {
    const { head, standIn, channel, ana } = await start();
    await standIn.autoEvents(channel, true);
    const [pdf, name] = [
      Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n'),
      'Oferta nº 7 & más.pdf',
    ];
    const attachments = [(await head.upload(pdf, name)).body];

    expect(await head.reply(ana.id, '', { attachments })).toMatchObject({ status: 'sent', kind: 'file' });

    const [{ document }] = await standIn.received(channel);
    expect([document?.name, await standIn.file(document!.id)]).toEqual([name, pdf]);
    expect(await messagesOf(world.company, ana.id)).toHaveLength(2);
  });

  test('the stand-in’s dozen clients wait, with closing and closed windows, a voice note and a quote', async () => {
    await world.company.standIn.crowd(channelOf(world.company, type));
    const rows = await rowsOf(world.company);
    const hours = rows.map(({ lastInboundAt }) => (Date.now() - Date.parse(lastInboundAt!)) / 3_600_000);
    expect(rows.filter(({ state }) => state === 'unanswered')).toHaveLength(12);
    expect([hours.filter((h) => h > 24).length, hours.filter((h) => h > 21 && h < 24).length]).toEqual([
      3, 3,
    ]);
    const messages = (await Promise.all(rows.map(({ id }) => messagesOf(world.company, id)))).flat();
    expect(messages.flatMap(({ quoted }) => quoted?.text ?? [])).toEqual(['Two stools, please.']);
    expect(messages.map(({ kind }) => kind).filter((kind) => kind !== 'text')).toEqual(
      type === 'messenger' ? ['voice', 'missed_call'] : [expect.stringMatching(/voice|audio/)],
    );
  });

  test('case 24: when one of several calls fails the client waits, and Retry sends only the rest', async () => {
    const { head, standIn, channel, ana, state } = await start();
    await standIn.script(channel, ['accept', 'permanent']);
    const reply = await head.reply(ana.id, 'x'.repeat(1025), {
      attachments: await upload([10, 20]),
    });
    const partsTotal = type === 'messenger' ? 3 : 4;
    expect(reply).toMatchObject({ status: 'failed', failure: { code: 'refused', partsSent: 1, partsTotal } });
    expect(reply.error).toContain(`1 of ${partsTotal} parts went out`);
    expect(await state()).toBe('unanswered');
    expect(await world.replyStats(ana.id)).toEqual([]);

    expect(await head.retry(reply)).toMatchObject({ status: 'sent', failure: null });
    const received = await standIn.received(channel);
    expect(received.map(({ text }) => text).join('')).toBe(reply.text);
    const photos = await Promise.all(
      received.flatMap(({ photoId }) => (photoId ? standIn.file(photoId) : [])),
    );
    const uploads = await Promise.all(reply.attachments.map(({ url }: { url: string }) => head.get(url)));
    expect(photos).toEqual(uploads);
    expect(await state()).toBe('answered');
  });

  test.each([
    ['window_closed', 'window_closed', 'The client last wrote over 24 hours ago.', 'active'],
    ['permanent', 'refused', 'This person is not receiving messages.', 'active'],
    ['dead_credential', 'access_lost', 'The access token has expired.', 'error'],
    ['unknown_error', 'unconfirmed', 'Something went wrong.', 'active'],
    ['drop', 'unconfirmed', null, 'active'],
  ] as const)('%s fails the reply as %s, with no second try', async (outcome, code, reason, health) => {
    const { head, standIn, channel, ana, state } = await start();
    await standIn.script(channel, [outcome]);
    const reply = await head.reply(ana.id, 'Yes');
    expect(reply).toMatchObject({ status: 'failed', failure: { code, reason } });
    expect(reply.error).toContain(reason ?? 'could not be confirmed');
    expect(await state()).toBe('unanswered');
    await expect.poll(async () => (await statusOf(world.company, channel)).status).toBe(health);

    // Replies leave in order, so a second try would have come before this one.
    await head.reply(ana.id, 'Next');
    expect(await ana.received()).toEqual(['Next']);
  });

  test.each([
    [2, { status: 'sent' }, ['Yes']],
    [3, { status: 'failed', failure: { code: 'channel_busy' } }, []],
  ])('after "retry later" %i times the reply is %j', async (times, result, received) => {
    const { head, standIn, channel, ana } = await start();
    await standIn.script(channel, Array(times).fill('retry_later'));
    const replying = head.reply(ana.id, 'Yes');
    await expect
      .poll(hurried(world.server, () => lastMessage(world.company, ana.id), 300))
      .toMatchObject(result);
    await replying;
    expect(await ana.received()).toEqual(received);
  });

  test('a send that arrived though its connection dropped is confirmed by the channel’s own news', async () => {
    const { head, standIn, channel, ana, state } = await start();
    await standIn.autoEvents(channel, true);
    await standIn.script(channel, ['deliver_and_drop']);
    await head.reply(ana.id, 'Yes');
    await expect.poll(state).toBe('answered');
    expect(await ana.received()).toEqual(['Yes']);
    expect(await messagesOf(world.company, ana.id)).toHaveLength(2);
  });
});

test('case 24: a messenger part that fails after all were accepted is the only one sent again', async () => {
  const { head, standIn, messenger, client } = world.company;
  await standIn.autoEvents(messenger, false);
  const ana = await client('Ana');
  const reply = await head.reply(ana.id, '🙂'.repeat(2048) + '👍');
  await standIn.failLater((await standIn.received(messenger))[1]!.id);
  expect(await lastMessage(world.company, ana.id)).toMatchObject({
    failure: { partsSent: 1, partsTotal: 2 },
  });
  expect((await head.row(ana.id)).state).toBe('unanswered');
  await head.retry(reply);
  expect((await ana.received()).slice(1)).toEqual(['👍', '👍']);
});
