import type { Role } from '@sales-chat/core';
import { sql } from 'kysely';
import { type Database, inTransaction } from './connect.ts';

export type DatabaseRoles = Record<Role, string>;

export async function readDatabaseRoles(db: Database): Promise<DatabaseRoles> {
  const { rows } = await sql<{ policy: Role; role: string }>`
    select polname::text as policy, polroles[1]::regrole::text as role
    from pg_policy where polrelid = 'conversations'::regclass`.execute(db);
  return Object.fromEntries(rows.map(({ policy, role }) => [policy, role])) as DatabaseRoles;
}

/** Runs a transaction in which the database itself shows and accepts only what this member may see. */
export function asMember<T>(
  { db, databaseRoles }: { db: Database; databaseRoles: DatabaseRoles },
  actor: { userId: string; companyId: string; role: Role },
  work: (tx: Database) => Promise<T>,
): Promise<T> {
  return inTransaction(db, async (tx) => {
    await sql`set local role ${sql.id(databaseRoles[actor.role])};
      set local app.company_id = ${sql.lit(actor.companyId)};
      set local app.user_id = ${sql.lit(actor.userId)}`.execute(tx);
    return work(tx);
  });
}

/** For the rare step of a member's transaction that touches what no member may read. */
export async function asOwner<T>(tx: Database, work: () => Promise<T>): Promise<T> {
  const { role } = await tx
    .selectNoFrom(sql<string>`current_setting('role')`.as('role'))
    .executeTakeFirstOrThrow();
  await sql`set local role none`.execute(tx);
  const result = await work();
  await sql`select set_config('role', ${role}, true)`.execute(tx);
  return result;
}

/**
 * Our tables whose rows belong to a company, or to a conversation. They are read from the database, so that a
 * deletion cannot forget one that is added later. Row-level security tells them from anyone else's tables.
 */
export async function tablesOwnedBy(
  db: Database,
  column: 'company_id' | 'conversation_id',
): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relrowsecurity
      and attname = ${column}
    order by relname`.execute(db);
  return rows.map(({ name }) => name);
}
