import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support/suite.ts';

describe('Erase', () => {
  const world = useWorld();

  /** Every value of every table, as text. */
  async function dump() {
    const { rows } = await sql<{ content: string }>`
      select query_to_xml(format('select * from %I', tablename), false, false, '')::text as content
      from pg_tables where schemaname = current_schema()`.execute(world.server.db);
    return rows.map(({ content }) => content).join();
  }

  it('is for heads, and only once the client is not waiting', async () => {
    const { head, client, hire } = world.company;
    const mia = await hire('Mia');
    const { id } = await client('Ana', { assignee: mia });
    const erase = async (person, target = id) =>
      (await person.call('DELETE', `/conversations/${target}`)).status;

    expect(await erase(head)).toBe(409);
    await mia.dismiss(id);
    expect(await erase(mia)).toBe(403);
    expect(await erase((await world.server.newCompany()).head)).toBe(403);
    expect(await erase(head, 'nonsense')).toBe(403);
    expect(await head.allMessages(id)).toHaveLength(1);
    expect(await erase(head)).toBe(200);
    expect(await erase(head)).toBe(403);
  });

  it('drops the replies that are still on their way, and tells their author', async () => {
    const { head, client, socialDm, standIn } = world.company;
    const ana = await client('Ana', { channel: socialDm });
    await standIn.autoEvents(socialDm, false);
    await head.dismiss(ana.id);
    await standIn.script(socialDm, ['hold']);
    const send = (text: string) =>
      head.call('POST', `/conversations/${ana.id}/messages`, { text, clientId: text });
    const first = send('Goodbye');
    await standIn.untilHeld(socialDm);
    const second = send('And thanks');
    await expect.poll(() => head.allMessages(ana.id)).toHaveLength(3);

    await head.delete(`/conversations/${ana.id}`);
    await standIn.release(socialDm);

    expect([(await first).status, (await second).status]).toEqual([403, 403]);
    await expect.poll(ana.received).toEqual(['Goodbye']);
    const [sent] = await standIn.received(socialDm, 'Ana');
    await ana.send(ana.bodies.echo('Goodbye', { id: sent.id }));
    await expect.poll(dump).not.toContain('Goodbye');
  });

  it('leaves no name, number, words or file, keeps the figures, and brings nothing back', async () => {
    const { head, client, hire } = world.company;
    const mia = await hire('Mia');
    const quilla = await client('Quilla Varnhagen', {
      text: 'zebrano sideboard',
      id: 'wamid.first',
      assignee: mia,
    });
    const other = await client('Ben', { text: 'walnut bench' });
    const edit = quilla.bodies.edit('wamid.first', 'zebrano cupboard');
    await quilla.send(edit);
    const png = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const reply = await mia.reply(quilla.id, 'zebrano costs 900', {
      attachments: [(await mia.upload(png)).body],
    });
    await mia.put(`/conversations/${quilla.id}/follow-up`, {
      dueAt: new Date(Date.now() + 3_600_000),
      note: 'ask Quilla',
    });
    const figures = await world.figuresOf(mia);
    const phone = await world.socketOf(mia);

    await head.delete(`/conversations/${quilla.id}`);

    await expect.poll(() => phone.payloads('conversation:erased')).toEqual([{ conversationId: quilla.id }]);
    expect(await mia.get('/erasures')).toEqual({ items: [{ conversationId: quilla.id }] });
    expect(await world.figuresOf(mia)).toEqual(figures);
    expect(fs.readdirSync(path.join(world.server.dataDir, 'media'))).toEqual([]);
    await quilla.write('zebrano sideboard', { id: 'wamid.first' });
    await quilla.send(edit);
    await quilla.send(quilla.bodies.reaction('wamid.first', '👍'));
    await quilla.send(quilla.bodies.echo('zebrano costs 900', { id: reply.externalId }));
    expect((await head.allRows()).map(({ id }) => id)).toEqual([other.id]);
    const stored = await dump();
    expect(stored).toContain('walnut bench');
    expect(stored).not.toMatch(
      new RegExp(`quilla|varnhagen|zebrano|wamid.first|${quilla.bodies.client.phone}`, 'i'),
    );

    await quilla.write('Hello again');
    const again = await head.rowOf('Quilla Varnhagen');
    expect(again).toMatchObject({ state: 'unanswered', lastSeq: 1, assignedTo: null });
    expect(again.id).not.toBe(quilla.id);
  });
});
