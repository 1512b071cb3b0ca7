import { type Kysely, sql } from 'kysely';

export const COMPANY = `(select nullif(current_setting('app.company_id', true), '')::uuid)`;
export const USER = `(select nullif(current_setting('app.user_id', true), '')::uuid)`;
export const IN_COMPANY = `company_id = ${COMPANY}`;

/** A role that is left out has neither privileges on the table nor any row of it. */
type Access = Partial<Record<'head' | 'manager', [privileges: string, rows: string]>>;

/** For a table whose rows are open to whoever may see their conversation. */
export const withConversation = (table: string, privileges: string): Access => ({
  head: [privileges, IN_COMPANY],
  manager: [
    privileges,
    `${IN_COMPANY} and (select true from conversations seen where seen.id = ${table}.conversation_id)`,
  ],
});

export interface Tools {
  db: Kysely<unknown>;
  /** The names of the two database roles. */
  roles: Record<'head' | 'manager', string>;
  run(script: string): Promise<void>;
  /** Turns on row-level security. Every table needs it, also to be backed up. */
  secure(table: string, access?: Access): Promise<void>;
}

export async function toolsFor(db: Kysely<unknown>): Promise<Tools> {
  const { rows } = await sql<Tools['roles']>`
    select min(polroles[1]::regrole::text) filter (where polname = 'head') as head,
      min(polroles[1]::regrole::text) filter (where polname = 'manager') as manager
    from pg_policy where polrelid = 'conversations'::regclass`.execute(db);
  const roles = rows[0] as Tools['roles'];
  const run = async (script: string): Promise<void> => void (await sql.raw(script).execute(db));

  async function secure(table: string, access: Access = {}): Promise<void> {
    await run(`alter table ${table} enable row level security`);
    for (const role of ['head', 'manager'] as const) {
      const [privileges, visible = 'false'] = access[role] ?? [];
      await run(`create policy ${role} on ${table} to ${roles[role]} using (${visible})`);
      if (privileges) await run(`grant ${privileges} on ${table} to ${roles[role]}`);
    }
  }
  return { db, roles, run, secure };
}
