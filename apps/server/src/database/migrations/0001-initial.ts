import { type Migration, sql } from 'kysely';
import { accessRules } from './0001-access.ts';
import { tables } from './0001-tables.ts';

/** Counting the waiting rows would slow every Inbox page as they grow. Rows are taken in key order against deadlock. */
const waitingCounter = `
create function count_waiting() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  if tg_op = 'INSERT' then
    insert into waiting_counts as total
    select company_id, holder, count(*), 1 from new_rows where state = 'unanswered' group by 1, 2 order by 1, 2
    on conflict (company_id, holder) do update
      set waiting = total.waiting + excluded.waiting, version = total.version + 1;
  else
    insert into waiting_counts as total
    select company_id, holder, sum(step), 1 from (
      select company_id, holder, 1 as step from new_rows where state = 'unanswered'
      union all
      select company_id, holder, -1 from old_rows where state = 'unanswered'
    ) steps group by 1, 2 having sum(step) <> 0 order by 1, 2
    on conflict (company_id, holder) do update
      set waiting = total.waiting + excluded.waiting, version = total.version + 1;
  end if;
  return null;
end $$;

create trigger count_inserted after insert on conversations
  referencing new table as new_rows for each statement execute function count_waiting();
create trigger count_updated after update on conversations
  referencing old table as old_rows new table as new_rows for each statement execute function count_waiting();
`;

export const initial: Migration = {
  async up(db) {
    // Each owner gets roles of its own, so that two installations on one server cannot read each other.
    const { owner, schema } = await db
      .selectNoFrom([
        sql<string>`left(encode(sha256(convert_to(current_user::text, 'UTF8')), 'hex'), 8)`.as('owner'),
        sql<string>`quote_ident(current_schema())`.as('schema'),
      ])
      .executeTakeFirstOrThrow();
    const roles = { head: `sales_chat_head_${owner}`, manager: `sales_chat_manager_${owner}` };
    for (const script of [tables, waitingCounter, accessRules(roles, schema)]) {
      await sql.raw(script).execute(db);
    }
  },
};
