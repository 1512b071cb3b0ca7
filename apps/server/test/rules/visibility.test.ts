import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { inboxSelection } from '../../src/conversations/inbox.ts';
import { selectConversations } from '../../src/conversations/queries.ts';
import { asMember } from '../../src/database/row-security.ts';
import { DATABASES, useWorld } from '../support/suite.ts';

describe.each(DATABASES)('row-level security on %s', (kind) => {
  const world = useWorld(kind);
  const query = async (statement, db = world.server.db) => (await statement.execute(db)).rows;
  const as = (person, role, companyId, work) =>
    asMember(world.server.context, { userId: person.userId, role, companyId }, work);

  const relations = (kinds) =>
    query(sql`select relname as name, relrowsecurity as secured,
        (select count(*)::int from pg_policy where polrelid = c.oid) as policies
      from pg_class c where relnamespace = current_schema()::regnamespace and relkind::text = any(${kinds})
        and relname not like 'kysely\\_%'`);

  /** Everything that unfiltered SQL gives this member, as one text. */
  async function dump(person, role, companyId) {
    const rows = [];
    for (const { name } of await relations(['r', 'v'])) {
      const readable = (tx) =>
        query(
          sql`select attname from pg_attribute where attrelid = ${name}::regclass and attnum > 0
          and has_column_privilege(attrelid, attnum, 'select')`,
          tx,
        );
      await as(person, role, companyId, async (tx) => {
        const columns = (await readable(tx)).map(({ attname }) => sql.ref(attname));
        if (columns.length > 0)
          rows.push(...(await query(sql`select ${sql.join(columns)} from ${sql.table(name)}`, tx)));
      });
    }
    return JSON.stringify(rows);
  }

  async function busyCompany() {
    const { company } = world;
    const [ana, ben] = [await company.hire('Ana'), await company.hire('Ben')];
    const clients = [];
    for (const assignee of [ana, ben, undefined]) {
      const client = await company.client(`Client ${clients.length}`, { assignee });
      await company.head.dismiss(client.id, { clientId: 'tap' });
      await client.write('Question');
      await assignee?.reply(client.id, 'Answer');
      clients.push(client);
    }
    return { ana, ben, clients };
  }

  it('has a policy on every table', async () => {
    const tables = await relations(['r']);
    expect(tables.length).toBeGreaterThan(15);
    expect(tables.filter(({ secured, policies }) => !secured || policies === 0)).toEqual([]);
  });

  it('gives a manager’s unfiltered SQL only their own conversations', async () => {
    const { ana, ben, clients } = await busyCompany();

    const seen = await dump(ana, 'manager', world.company.id);

    expect(seen).toContain(clients[0].id);
    for (const hidden of [clients[1].id, clients[2].id, 'Client 1', 'Client 2', ben.userId, ben.email]) {
      expect(seen).not.toContain(hidden);
    }
  });

  it('gives another company’s head nothing of this one, and no head a secret', async () => {
    const { ana, clients } = await busyCompany();
    const other = await world.server.newCompany('Other');

    const seen = await dump(other.head, 'head', other.id);

    expect(seen).toContain(other.messenger.id);
    for (const hidden of [
      world.company.id,
      ana.userId,
      ...clients.map(({ id }) => id),
      'credential_sealed',
      'token_hash',
    ]) {
      expect(seen).not.toContain(hidden);
    }
  });

  it('lets a manager’s unfiltered writes touch nothing else', async () => {
    const { ana, ben } = await busyCompany();
    const run = (statement) => as(ana, 'manager', world.company.id, (tx) => statement.execute(tx));

    expect((await run(sql`update conversations set version = version`)).numAffectedRows).toBe(1n);
    await expect(run(sql`update conversations set assigned_to = ${ben.userId}`)).rejects.toThrow(
      'row-level security',
    );
    await expect(run(sql`update members set role = 'head'`)).rejects.toThrow('permission denied');
    await expect(run(sql`delete from messages`)).rejects.toThrow('permission denied');
    expect(await query(sql`select current_setting('role') as role`)).toEqual([{ role: 'none' }]);
  });

  it('runs members’ requests under it', async () => {
    const { head } = world.company;
    await world.company.client('Zoë');
    await query(sql`create policy hide_all on conversations as restrictive using (false)`);
    const { items } = await head.inbox().finally(() => query(sql`drop policy hide_all on conversations`));
    expect([items.length, (await head.inbox()).items.length]).toEqual([0, 1]);
  });

  it('stores tokens hashed, and credentials and push tokens encrypted', async () => {
    const { head, messenger } = world.company;
    const phone = await world.phoneOf(head);
    const stored = JSON.stringify([
      await query(sql`select * from sessions`),
      await query(sql`select * from channels`),
    ]);
    expect(stored).toContain(messenger.id);
    for (const secret of [head.token, phone, `credential-${messenger.accountRef}`])
      expect(stored).not.toContain(secret);
  });

  it('reads any Inbox page by an ordered index scan, for both roles and every filter', async () => {
    const { company } = world;
    const ana = await company.hire('Ana');
    const { id } = await company.client('Zoë');
    await query(sql`with copies as (
        insert into contacts (id, company_id, channel_id, identified_at)
        select gen_random_uuid(), ${company.id}, ${company.messenger.id}, now() from generate_series(1, 6000) returning id
      )
      insert into conversations (id, company_id, channel_id, channel_type, assigned_to, version, sort_key, last_seq, last_message_at,
        preview_seq, preview_at, preview_direction, preview_kind, preview_text, state, not_delivered, mended_version,
        follow_up, due_follow_ups)
      select id, ${company.id}, ${company.messenger.id}, (array['messenger', 'social_dm'])[1 + n % 2],
        (array[null, ${ana.userId}, ${company.head.userId}]::uuid[])[1 + n % 3], 1, case when n % 5 = 0 then -1e15 - n else -n end,
        1, now(), 1, now(), 'in', 'text', '', 'answered', false, 0,
        case when n % 14 = 1 then '{}'::jsonb end, case when n % 14 = 8 then '[]'::jsonb end
      from (select id, row_number() over () as n from copies) numbered`);
    await query(sql`analyze`);

    for (const [person, role, managers] of [
      [company.head, 'head', [undefined, 'none', ana.userId]],
      [ana, 'manager', [undefined]],
    ]) {
      for (const filters of managers.flatMap((manager) => [
        { manager },
        { manager, channel: 'social_dm' },
        { manager, filter: 'unanswered' },
        { manager, filter: 'follow_up' },
      ])) {
        for (const cursor of [undefined, `-1000000000004000_${id}`]) {
          const explain = sql`explain (analyze, format json) select * from conversations c ${inboxSelection({ ...filters, cursor }, 51)}`;
          const [
            {
              'QUERY PLAN': [{ Plan: limit }],
            },
          ] = await as(person, role, company.id, (tx) => query(explain, tx));
          const scan = limit.Plans.find((plan) => plan['Parent Relationship'] === 'Outer');
          expect(scan, JSON.stringify({ role, filters, cursor })).toMatchObject({
            'Node Type': 'Index Scan',
            'Actual Rows': 51,
          });
          expect(scan['Rows Removed by Filter'] ?? 0).toBeLessThan(200);
        }
      }
    }
    expect(
      await as(ana, 'manager', company.id, (tx) => selectConversations(tx, inboxSelection({}, 50))),
    ).toHaveLength(50);
  });
});
