import { HOUR } from '@sales-chat/core';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signWebhook } from '../../src/adapters/shared/api.ts';
import { APP_SECRET } from '../support/company.ts';
import { sample } from '../support/samples.ts';
import { webhooksFrom } from '../support/stand-in.ts';
import { useWorld } from '../support/suite.ts';
import {
  addressedTo,
  batchOf,
  channelOf,
  lastMessage,
  messagesOf,
  postRaw,
  rowsOf,
  statusOf,
} from './helpers.ts';

const world = useWorld();

describe.each(['messenger', 'social_dm'] as const)('%s', (type) => {
  const channel = () => channelOf(world.company, type);

  test('the handshake returns the bare challenge, and only for the verify token', async () => {
    const ask = (query: string) =>
      fetch(`${world.server.url}/webhooks/${type}?hub.challenge=%3Cb%3E7&${query}`);
    const answer = await ask('hub.mode=subscribe&hub.verify_token=test-verify-token');
    expect(await answer.text()).toBe('<b>7');
    expect(answer.headers.get('content-type')).toMatch(/^text\/plain/);
    for (const query of [
      'hub.mode=subscribe&hub.verify_token=no',
      'hub.verify_token=test-verify-token',
      '',
    ]) {
      expect((await ask(query)).status).toBe(403);
    }
  });

  test('a signature must be over the very bytes, and a bad one is logged with the setting to check', async () => {
    const { server, company } = world;
    const body = addressedTo(company, sample(`${type}/01`));
    const rewritten = JSON.stringify(JSON.parse(body));
    for (const signature of [
      null,
      'sha256=',
      signWebhook(body, 'other'),
      signWebhook(rewritten, APP_SECRET),
    ]) {
      expect(await postRaw(server, type, body, signature)).toBe(401);
    }
    expect(server.logs.join()).toContain(`Check ${type.toUpperCase()}_APP_SECRET`);
    expect(await rowsOf(company)).toEqual([]);
    expect((await statusOf(company, channel())).lastEventAt).toBeNull();

    expect(await postRaw(server, type, body)).toBe(200);
    expect((await statusOf(company, channel())).lastEventAt).not.toBeNull();
  });

  test('an unknown account or event is answered 200, and a body that is not JSON 400', async () => {
    for (const body of [sample(`${type}/01`).raw, '{}', 'null', '[1]']) {
      expect(await postRaw(world.server, type, body)).toBe(200);
    }
    expect(await postRaw(world.server, type, '{"entry":')).toBe(400);
    expect(await rowsOf(world.company)).toEqual([]);
  });

  test('an account that is not connected is logged, once an hour', async () => {
    const { server, company } = world;
    const accountRef = `stray-${type}`;
    const linesAfterAWebhook = async () => {
      await company.deliver({ type }, webhooksFrom({ type, accountRef }, 'Ana').text('Hi'));
      return server.logs.filter((line) => line.includes(accountRef) && line.includes('not connected')).length;
    };
    expect([await linesAfterAWebhook(), await linesAfterAWebhook()]).toEqual([1, 1]);
    server.clock.advance(HOUR);
    expect(await linesAfterAWebhook()).toBe(2);
  });

  test('one batch serves several companies, each with its own contact', async () => {
    const companies = [world.company, await world.server.newCompany()];
    const bodies = companies.map((company) => webhooksFrom(channelOf(company, type), 'Ana').text(company.id));
    await world.company.deliver(channel(), batchOf(bodies));
    for (const company of companies)
      expect(await rowsOf(company)).toMatchObject([{ lastPreview: company.id }]);
  });

  test('a batch of 1,000 messages and 3 MB is stored whole', async () => {
    const ana = webhooksFrom(channel(), 'Ana');
    const bodies = Array.from({ length: 1000 }, (_, index) => ana.text(`${index} ${'x'.repeat(3000)}`));
    await world.company.deliver(channel(), batchOf(bodies));
    expect(await rowsOf(world.company)).toMatchObject([{ lastSeq: 1000, waitingFromSeq: 1 }]);
  });

  test('if storing fails the answer is 5xx, the rest is kept, and the repeat completes it', async () => {
    const { server, company } = world;
    const lift = async () =>
      void (await sql`alter table messages drop constraint if exists jam`.execute(server.db));
    await sql`alter table messages add constraint jam check (text <> 'Jammed') not valid`.execute(server.db);
    onTestFinished(lift);
    const body = JSON.stringify(
      batchOf(['Ana', 'Jammed'].map((name) => webhooksFrom(channel(), name).text(name))),
    );

    expect(await postRaw(server, type, body)).toBe(500);
    expect(await rowsOf(company)).toMatchObject([{ lastPreview: 'Ana' }]);
    await lift();
    expect(await postRaw(server, type, body)).toBe(200);
    expect(await rowsOf(company)).toMatchObject([{ lastSeq: 1 }, { lastSeq: 1 }]);
  });

  test.each([
    ['text', 'edit', 'deletion'],
    ['text', 'deletion', 'edit'],
    ['edit', 'text', 'deletion'],
    ['edit', 'deletion', 'text'],
    ['deletion', 'text', 'edit'],
    ['deletion', 'edit', 'text'],
    ['deletion', 'edit'],
    ['edit', 'deletion'],
  ])(
    'no deleted words stay and the client waits, in the order %# of text, edit and deletion',
    async (...order) => {
      const ana = webhooksFrom(channel(), 'Ana');
      const bodies = {
        text: ana.text('6', { id: 'a' }),
        edit: ana.edit('a', '8'),
        deletion: ana.deletion('a'),
      };
      for (const step of order) await world.company.deliver(channel(), bodies[step as keyof typeof bodies]);
      const [row] = await rowsOf(world.company);
      expect(row).toMatchObject({ state: 'unanswered', lastPreview: 'Message deleted' });
      const kinds = (await messagesOf(world.company, row!.id)).map((message) => message.kind);
      expect(kinds).toEqual(order.slice(1).map(() => 'deleted'));
    },
  );

  async function editTwice(texts: string[]) {
    const start = Date.now() - 60_000;
    const ana = await world.company.client('Ana', {
      channel: channel(),
      id: 'a',
      text: '10 chairs',
      at: start,
    });
    const edits = texts.map((text, index) =>
      ana.bodies.edit('a', text, { count: index + 1, at: start + 5000 * (index + 1) }),
    );
    return { ana, edits };
  }

  test.each([false, true])(
    'of two edits that come swapped, the later stands (in one batch: %s)',
    async (together) => {
      const { ana, edits } = await editTwice(['100 chairs', '10 chairs']);
      edits.reverse();
      for (const body of together ? [batchOf(edits)] : edits) await ana.send(body);
      expect(await messagesOf(world.company, ana.id)).toMatchObject([{ text: '10 chairs' }]);
    },
  );

  test('an edit that changed nothing brings nothing back when it is repeated', async () => {
    const { ana, edits } = await editTwice(['10 chairs', '100 chairs']);
    for (const body of edits) await ana.send(body);
    await world.company.head.reply(ana.id, 'Noted');
    for (const body of edits) await ana.send(body);
    expect(await rowsOf(world.company)).toMatchObject([{ state: 'answered', lastSeq: 3 }]);
  });

  test('a delayed reaction does not outlive its removal', async () => {
    const ana = await world.company.client('Ana', { channel: channel(), id: 'a' });
    await ana.send(ana.bodies.reaction('a', null, { at: Date.now() - 5000 }));
    await ana.send(ana.bodies.reaction('a', '👍', { at: Date.now() - 9000 }));
    expect((await lastMessage(world.company, ana.id)).reaction).toBeNull();
  });
});
