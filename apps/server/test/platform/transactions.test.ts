import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { connect, inTransaction } from '../../src/database/connect.ts';
import { DATABASES, openTestDatabase } from '../support/databases.ts';
import { tempDir } from '../support/temp-dir.ts';

describe.each(DATABASES)('a transaction on %s', (kind) => {
  it('commits all of its statements, or none', async () => {
    const database = await openTestDatabase(kind, tempDir(), pino({ level: 'silent' }));
    onTestFinished(() => database.close());
    const db = connect(database.pool);
    await sql`create table notes (id int primary key)`.execute(db);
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
});
