import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { asMember } from '../../src/database/row-security.ts';
import { DATABASES, useWorld } from '../support/suite.ts';

const page = (person, q: string, cursor = '') => person.get(`/search?${new URLSearchParams({ q, cursor })}`);
const label = ({ conversation, message }) => message?.text ?? conversation.contact.name;
const found = async (person, q: string) => (await page(person, q)).items.map(label);

async function allFound(person, q: string) {
  const labels = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await page(person, q, cursor);
    labels.push(...items.map(label));
    cursor = nextCursor;
  }
  return labels;
}

describe.each(DATABASES)('search on %s', (database) => {
  const world = useWorld(database);

  it('finds a client by the start of any word, in any letter case and with or without accents', async () => {
    const { head, client } = world.company;
    for (const name of ['José Ángel Núñez-Ruiz', 'Ирина Łukasz', 'ΟΔΥΣΣΕΑΣ Strauß', 'Әлия Արամ Ħili'])
      await client(name);

    for (const q of ['jose', 'ÁNG', ' nunez ', 'ruiz jo', 'ＪＯＳＥ']) {
      expect(await found(head, q), q).toEqual(['José Ángel Núñez-Ruiz']);
    }
    for (const q of ['ири', 'ИРИНА', 'lukasz']) expect(await found(head, q), q).toEqual(['Ирина Łukasz']);
    for (const q of ['οδυσσέας', 'strauss']) expect(await found(head, q), q).toEqual(['ΟΔΥΣΣΕΑΣ Strauß']);
    for (const q of ['әлия', 'արամ', 'ħili']) expect(await found(head, q), q).toEqual(['Әлия Արամ Ħili']);
    expect(await found(head, 'ngel')).toEqual([]);
  });

  it('finds a number by four or more of its digits, however they are typed', async () => {
    const { head, client } = world.company;
    const { phone } = (await client('Ana')).bodies.client;
    const spaced = phone.replace(/^(.)(...)(...)/, '+$1 ($2) $3-');

    for (const q of [phone.slice(-4), phone.slice(3, 8), spaced, `00${phone}`, `0${phone.slice(1)}`]) {
      expect(await found(head, q), q).toEqual(['Ana']);
    }
    expect(await found(head, phone.slice(-3))).toEqual([]);
  });

  it('finds messages with all the words, the last as a prefix, and never takes a query as syntax', async () => {
    const { head, client } = world.company;
    const ana = await client('Ana', { text: '¿Tienen SILLAS de roble?🪑Gracias' });
    await ana.write('我想买椅子');
    await head.reply(ana.id, "Oak chairs: it's 100% in stock");

    for (const q of ['sillas', 'roble sill', 'gracias', '¿TIENEN'])
      expect(await found(head, q), q).toHaveLength(1);
    expect(await found(head, '椅子')).toEqual(['我想买椅子']);
    expect((await page(head, "it's 100%")).items).toMatchObject([
      { conversation: { id: ana.id }, message: { seq: 3 } },
    ]);
    for (const q of [
      'sill roble',
      'sillas | chairs',
      '!sillas & oak',
      '%%',
      "':*",
      '\\\\',
      '🪑🪑',
      'x'.repeat(100),
    ]) {
      expect(await found(head, q), q).toEqual([]);
    }
    for (const query of ['q=a', `q=${'x'.repeat(101)}`, 'q=%20%20%00', '', 'q=oak&cursor=1_2_3']) {
      expect((await head.call('GET', `/search?${query}`)).status, query).toBe(400);
    }
  });

  it('never finds deleted text, nor what the caller may not see', async () => {
    const { head, client, hire } = world.company;
    const [mia, otherCompany] = [await hire('Mia'), await world.server.newCompany()];
    await otherCompany.client('Walnut Ltd', { text: 'walnut abroad' });
    await client('Walnut & Sons', { text: 'walnut for others' });
    const hers = await client('Ana', { text: 'walnut desk', assignee: mia });
    await hers.write('walnut secret', { id: 'wamid.secret' });
    await hers.send(hers.bodies.deletion('wamid.secret'));

    expect(await found(head, 'walnut')).toEqual(['Walnut & Sons', 'walnut desk', 'walnut for others']);
    expect(await found(mia, 'walnut')).toEqual(['walnut desk']);
    const asMia = { userId: mia.userId, companyId: world.company.id, role: 'manager' } as const;
    const direct = sql`select found_id from find_messages('walnut', 'infinity', ${hers.id}, 0, 99)`;
    expect((await asMember(world.server.context, asMia, (tx) => direct.execute(tx))).rows).toEqual([
      { found_id: hers.id },
    ]);
    await head.assign(hers.id, null);
    expect(await found(mia, 'walnut')).toEqual([]);
  });

  it('pages through clients and then messages, newest first', async () => {
    const { head, client } = world.company;
    const start = Date.now() - 60_000;
    const numbers = Array.from({ length: 23 }, (_, index) => index);
    for (const n of numbers) await client(`Pine ${n}`, { text: `pine shelf ${n}`, at: start + n * 1000 });

    numbers.reverse();
    expect((await page(head, 'pine')).items).toHaveLength(20);
    expect(await allFound(head, 'pine')).toEqual([
      ...numbers.map((n) => `Pine ${n}`),
      ...numbers.map((n) => `pine shelf ${n}`),
    ]);
  });

  it('gives the same order for a word with too many matches to sort', async () => {
    const { head, client, hire } = world.company;
    const mia = await hire('Mia');
    const count = database === 'PGlite' ? 4200 : 30_200;
    const busy = await client('Ben', { text: 'first' });
    await sql`
      insert into messages (id, company_id, channel_id, conversation_id, seq, version, direction, kind, text,
        attachments, created_at, status)
      select gen_random_uuid(), company_id, channel_id, id, n, n, 'in', 'text', 'thanks ' || n, '[]',
        now() - interval '1 day' + n * interval '1 s', 'delivered'
      from conversations, generate_series(2, ${count}::int) n where id = ${busy.id}`.execute(world.server.db);
    await client('Ana', { text: 'thanks, Mia', at: Date.now() - 2 * 86_400_000, assignee: mia });

    const first = await page(head, 'thanks');
    const second = await page(head, 'thanks', first.nextCursor);
    expect([...first.items, ...second.items].map(label)).toEqual(
      Array.from({ length: 40 }, (_, n) => `thanks ${count - n}`),
    );
    expect(await found(mia, 'thanks')).toEqual(['thanks, Mia']);
  });
});
