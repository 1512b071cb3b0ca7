import { sql } from 'kysely';
import type { Database } from './connect.ts';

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
