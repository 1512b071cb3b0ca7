import { type RawBuilder, type Selectable, sql } from 'kysely';
import { Refusal } from '../common/errors.ts';
import type { Database } from '../database/connect.ts';
import { anyOf, isId } from '../database/queries.ts';
import type { ContactRecord, ConversationRecord, Schema } from '../database/schema.ts';

/** A conversation with everything that its Inbox row shows. */
export interface FullConversation {
  record: ConversationRecord;
  contact: ContactRecord;
  assigneeName: string | null;
}

/** The columns that both tables have (`id`, `company_id` and `channel_id`) hold the same values in both. */
type Joined = Selectable<Schema['conversations']> & ContactRecord & { assignee_name: string | null };

/** `selection` is SQL that follows `from conversations c`, and must bound the rows by an index. */
export async function selectConversations(
  db: Database,
  selection: RawBuilder<unknown>,
): Promise<FullConversation[]> {
  const { rows } = await sql<Joined>`
    select c.*, k.*, (select display_name from users where id = c.assigned_to) as assignee_name
    from (select * from conversations c ${selection}) c
    cross join lateral (select * from contacts where id = c.id limit 1) k
    order by c.sort_key, c.id`.execute(db);

  return rows.map((row) => {
    const { channel_user_id, phone, name, username, avatar_url, identified_at, looked_up_at, ...rest } = row;
    const { assignee_name: assigneeName, holder, sort_key, ...record } = rest;
    const { id, company_id, channel_id } = record;
    const details = { channel_user_id, phone, name, username, avatar_url, identified_at, looked_up_at };
    return { record, contact: { id, company_id, channel_id, ...details }, assigneeName };
  });
}

export async function readConversations(db: Database, ids: string[]): Promise<FullConversation[]> {
  return ids.length === 0 ? [] : selectConversations(db, sql`where c.id = ${anyOf(ids)}`);
}

/** One that is hidden and one that does not exist are refused alike. */
export async function readConversation(db: Database, id: string): Promise<FullConversation> {
  const [found] = await readConversations(db, isId(id) ? [id] : []);
  if (!found) throw new Refusal('forbidden');
  return found;
}
