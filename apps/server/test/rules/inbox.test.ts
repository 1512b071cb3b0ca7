import {
  compareRows,
  conversationRow,
  historyPage,
  inboxPage,
  matchesFilters,
  positionOf,
} from '@sales-chat/core';
import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { readInbox } from '../../src/conversations/inbox.ts';
import { useWorld } from '../support/suite.ts';
import { webhooksFrom } from '../support/webhook-bodies.ts';
import { at } from './times.ts';

describe('the Inbox and history', () => {
  const world = useWorld();

  async function addClients(count, from = 0) {
    const { messenger, socialDm, deliver } = world.company;
    const writes = Array.from({ length: count }, (_, index) => {
      const channel = index % 3 === 0 ? socialDm : messenger;
      // Few distinct times, so that ties fall across the page breaks.
      return deliver(
        channel,
        webhooksFrom(channel, `Client ${from + index}`).text('Hi', { at: +at('09:00') + (index % 7) * 1000 }),
      );
    });
    await Promise.all(writes);
  }

  async function allPages(person, filters = {}) {
    const rows = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await person.inbox(String(new URLSearchParams({ ...filters, cursor })));
      expect(page.items.length).toBe(page.nextCursor ? 50 : page.items.length);
      rows.push(...page.items);
      cursor = page.nextCursor;
    }
    return rows;
  }

  it('pages in the app’s own order under every filter, and counts all that the caller may see', async () => {
    const { head } = world.company;
    const ana = await world.company.hire('Ana');
    await addClients(130);
    for (const [index, { id }] of (await allPages(head)).entries()) {
      if (index % 2 === 0) await head.assign(id, ana);
      if (index % 5 === 0) await head.dismiss(id);
    }

    const all = await allPages(head);

    expect(new Set(all.map(({ id }) => id)).size).toBe(130);
    expect(all.map(positionOf)).toEqual(all.map(positionOf).sort(compareRows));
    const ids = (rows) => rows.map(({ id }) => id);
    for (const filters of [
      { filter: 'unanswered' },
      { channel: 'messenger' },
      { manager: 'none' },
      { manager: ana.userId, filter: 'unanswered', channel: 'social_dm' },
      { filter: '', channel: '', manager: '' },
    ]) {
      expect(ids(await allPages(head, filters))).toEqual(
        ids(all.filter((row) => matchesFilters(row, filters))),
      );
    }
    expect(ids(await allPages(ana))).toEqual(ids(all.filter(({ assignedTo }) => assignedTo === ana.userId)));
    expect((await head.inbox('channel=social_dm')).unansweredCount).toBe(104);
    expect((await ana.inbox()).unansweredCount).toBe(52);
  });

  it('skips no waiting client when rows leave the first page before the second is fetched', async () => {
    const { head } = world.company;
    await addClients(60);
    const first = await head.inbox('filter=unanswered');

    for (const { id } of first.items.slice(45)) await head.dismiss(id);
    const second = await head.inbox(`filter=unanswered&cursor=${first.nextCursor}`);

    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
  });

  it('costs the same number of queries for 5 rows as for 50', async () => {
    const { context } = world.server;
    const actor = {
      userId: world.company.head.userId,
      companyId: world.company.id,
      role: 'head',
      displayName: '',
    };
    async function cost() {
      const sent = vi.spyOn(pg.Client.prototype, 'query');
      const { items } = await readInbox(context, actor, {});
      // Background work goes on meanwhile, on other connections or before and after the transaction.
      const texts = sent.mock.calls.map(([query]) => query.text ?? query);
      const start = texts.findIndex((text) => text.includes('set local role'));
      const own = texts.filter(
        (_, at) => at >= start && sent.mock.contexts[at] === sent.mock.contexts[start],
      );
      sent.mockRestore();
      return { rows: items.length, queries: own.indexOf('commit') };
    }

    await addClients(5);
    const few = await cost();
    await addClients(60, 5);

    expect([few, await cost()]).toEqual([
      { rows: 5, queries: 3 },
      { rows: 50, queries: 3 },
    ]);
  });

  it('pages history from the highest seq, each dismissal on the page of its message', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë');
    for (let seq = 2; seq <= 60; seq++) {
      await client.write(`Message ${seq}`);
      if ([10, 11, 60].includes(seq)) await head.dismiss(client.id);
    }

    const newest = await head.history(client.id);
    const oldest = await head.get(`/conversations/${client.id}/messages?cursor=${newest.nextCursor}`);

    const summary = ({ items, dismissals }) => [
      items[0].seq,
      items.at(-1).seq,
      dismissals.map(({ seenSeq }) => seenSeq),
    ];
    expect([summary(newest), summary(oldest), oldest.nextCursor]).toEqual([
      [60, 11, [60, 11]],
      [10, 1, [10]],
      null,
    ]);
  });

  it('answers in the documented shapes', async () => {
    const { head } = world.company;
    const client = await world.company.client('Zoë');
    const row = await head.dismiss(client.id);
    await head.reply(client.id, 'Yes');

    for (const [schema, answer] of [
      [conversationRow, row],
      [inboxPage, await head.inbox()],
      [historyPage, await head.history(client.id)],
    ]) {
      expect(schema.parse(answer)).toEqual(answer);
    }
  });

  it('keeps people’s text as it is, and takes 4,096 emoji', async () => {
    const { head } = world.company;
    const odd = `'; drop table messages; -- <b>\\u0000</b> {"a"} שלום\n2nd line`;
    const client = await world.company.client(`O'Hara "}, \\`, { text: `${odd}\0\ud800` });

    expect((await head.reply(client.id, '🙂'.repeat(4096))).status).toBe('sent');

    expect((await head.history(client.id)).items[1].text).toBe(`${odd}\ufffd`);
    expect((await head.row(client.id)).contact.name).toBe(`O'Hara "}, \\`);
  });

  it.each([
    ['GET', '/conversations?filter=unread', undefined, 'bad_request'],
    ['GET', '/conversations?manager=ana', undefined, 'bad_request'],
    ['GET', '/conversations?cursor=1_x', undefined, 'invalid_cursor'],
    ['GET', '/conversations/:id/messages?cursor=-1', undefined, 'invalid_cursor'],
    ['POST', '/conversations/:id/messages', { text: ' \n', clientId: 'c' }, 'empty_reply'],
    ['POST', '/conversations/:id/messages', { text: 'x'.repeat(4097), clientId: 'c' }, 'reply_too_long'],
    ['POST', '/conversations/:id/messages', { text: 'Hi' }, 'bad_request'],
    ['POST', '/conversations/:id/messages', { text: 'Hi', clientId: 'c', seenSeq: -1 }, 'bad_request'],
    [
      'POST',
      '/conversations/:id/messages',
      { clientId: 'c', attachments: [{ url: '/etc/passwd' }] },
      'unknown_attachment',
    ],
    ['POST', '/conversations/:id/dismiss', { seenSeq: 'all' }, 'bad_request'],
    ['POST', '/conversations/:id/dismiss', [], 'bad_request'],
    ['POST', '/conversations/:id/assign', {}, 'invalid_assignee'],
  ])('refuses bad input and changes nothing: %s %s (%#)', async (method, path, body, code) => {
    const { head } = world.company;
    const { id } = await world.company.client('Zoë');
    const before = await head.row(id);

    const answer = await head.call(method, path.replace(':id', id), body);

    expect(answer).toMatchObject({ status: 400, body: { error: { code, message: expect.any(String) } } });
    expect(await head.row(id)).toEqual(before);
  });
});
