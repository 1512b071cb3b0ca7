import { type Insertable, type RawBuilder, sql, type Updateable } from 'kysely';
import { z } from 'zod';
import type { Database } from './connect.ts';
import type { Schema } from './schema.ts';

export type Statement = RawBuilder<unknown>;

/** Rows travel as one JSON value, so a statement's text is the same for any number of them. */
function recordset(table: keyof Schema, rows: readonly object[]): Statement {
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}

/** Every row must have the same columns. Gives null for no rows. */
export function insertAll<Table extends keyof Schema>(
  table: Table,
  rows: readonly Insertable<Schema[Table]>[],
  onConflict: Statement = sql``,
): Statement | null {
  if (!rows[0]) return null;
  const columns = sql.raw(Object.keys(rows[0]).join(', '));
  return sql`insert into ${sql.table(table)} (${columns})
    select ${columns} from ${recordset(table, rows)} ${onConflict}`;
}

export function updateAll<Table extends keyof Schema>(
  table: Table,
  rows: readonly (Updateable<Schema[Table]> & { id: string })[],
): Statement | null {
  if (!rows[0]) return null;
  const assignments = Object.keys(rows[0])
    .filter((column) => column !== 'id')
    .map((column) => `${column} = given.${column}`);
  return sql`update ${sql.table(table)} stored set ${sql.raw(assignments.join(', '))}
    from ${recordset(table, rows)} given
    where stored.id = given.id and stored.id = ${anyOf(rows.map(({ id }) => id))}`;
}

/** Runs them as one statement, so they do not see each other's rows. */
export async function runTogether(db: Database, ...statements: (Statement | null)[]): Promise<void> {
  const named = statements
    .filter((statement) => statement !== null)
    .map((statement, index) => sql`${sql.raw(`s${index}`)} as (${statement})`);
  if (named.length > 0) await sql`with ${sql.join(named)} select`.execute(db);
}

export function anyOf(values: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${values})`;
}

/** A table `wanted (channel_id, ref)`, for looking up many ids of many channels at once. */
export function channelRefs(pairs: readonly (readonly [channelId: string, ref: string])[]): Statement {
  return sql`unnest(${pairs.map(([channelId]) => channelId)}::uuid[], ${pairs.map(([, ref]) => ref)}::text[])
    as wanted (channel_id, ref)`;
}

const guid = z.guid();

/** Check an id from outside before a query: PostgreSQL throws on a malformed UUID instead of finding no row. */
export function isId(value: string | null | undefined): value is string {
  return guid.safeParse(value).success;
}
