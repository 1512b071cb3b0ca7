import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { connect, inTransaction } from '../../src/database/connect.ts';
import { DATABASES, openTestDatabase } from '../support/databases.ts';
import { tempDir } from '../support/temp-dir.ts';

describe.each(DATABASES)('on %s', (kind) => {
  async function openWithNotes() {
    const database = await openTestDatabase(kind, tempDir(), pino({ level: 'silent' }));
    onTestFinished(() => database.close());
    const db = connect(database.pool);
    await sql`create table notes (id int primary key) with (autovacuum_enabled = off)`.execute(db);
    return db;
  }

  it('a transaction commits all of its statements, or none', async () => {
    const db = await openWithNotes();
    const stored = async (from = db) =>
      (await sql<{ id: number }>`select id from notes order by id`.execute(from)).rows.map(({ id }) => id);
    const add = (ids: unknown[], then: (tx) => Promise<unknown> = async () => 'done') =>
      inTransaction(db, async (tx) => {
        for (const id of ids) await sql`insert into notes values (${id})`.execute(tx);
        return then(tx);
      });

    expect(await add([1, 2], stored)).toEqual([1, 2]);
    await expect(add([3, 1, 4])).rejects.toMatchObject({ code: '23505' });
    await expect(add([3, 1], stored)).rejects.toMatchObject({ code: '23505' });
    await expect(add([3, { cannotBeSent: 1n }])).rejects.toThrow();
    await expect(add([3], () => Promise.reject(new Error('Refused')))).rejects.toThrow('Refused');
    const hideFailure = (tx) => sql`select 1 / 0`.execute(tx).catch(() => 'ignored');
    await expect(add([3], hideFailure)).rejects.toThrow();
    expect(await add([5])).toBe('done');

    expect(await stored()).toEqual([1, 2, 5]);
  });

  it('varying SQL neither piles up prepared statements nor keeps later ones from being prepared', async () => {
    const db = await openWithNotes();
    for (let n = 0; n < 700; n++) await sql`select ${sql.lit(n)}`.execute(db);

    const { rows } = await sql`select statement from pg_prepared_statements`.execute(db);
    expect(rows).toContainEqual({ statement: 'select 699' });
    expect(rows.length).toBeLessThan(500);
  });

  it('a plan from when a table was small is not kept', async () => {
    vi.useFakeTimers({ toFake: ['performance'] });
    onTestFinished(() => void vi.useRealTimers());
    const db = await openWithNotes();
    await sql`insert into notes values (0)`.execute(db);
    await sql`analyze notes`.execute(db);
    await sql.raw('prepare lookup (int) as select * from notes where id = $1').execute(db);
    const plan = async () => JSON.stringify((await sql`explain execute lookup (1)`.execute(db)).rows);
    expect(await plan()).toContain('Seq Scan');

    await sql`insert into notes select generate_series(1, 20000)`.execute(db);
    vi.advanceTimersByTime(10_000);

    expect(await plan()).toContain('Index');
  });
});
