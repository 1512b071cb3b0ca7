import type { CompanySettings } from '@sales-chat/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { toCompany } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Database } from '../database/connect.ts';
import { anyOf, isId } from '../database/queries.ts';
import type { CompanyRecord, ContactRecord, ConversationRecord, Schema } from '../database/schema.ts';

/** A conversation with everything that its Inbox row shows. */
export interface FullConversation {
  record: ConversationRecord;
  contact: ContactRecord;
  assigneeName: string | null;
}

/** What a change to a conversation needs besides. */
export interface StoredConversation extends FullConversation {
  settings: CompanySettings;
  /** Whether the assignee was away when the row was last written. */
  wasAway: boolean;
}

export type CompanyJson = Omit<CompanyRecord, 'created_at'> & { created_at: string };

/** A company's row as one column of another query. */
export const companyJson = (idColumn: string): RawBuilder<CompanyJson> =>
  sql`(select to_json(companies) from companies where companies.id = ${sql.ref(idColumn)})`;

export const toSettings = (company: CompanyJson): CompanySettings =>
  toCompany({ ...company, created_at: new Date(company.created_at) });

/** The columns that both tables have (`id`, `company_id` and `channel_id`) hold the same values in both. */
type Joined = Selectable<Schema['conversations']> &
  ContactRecord & { assignee_name: string | null; is_away: boolean | null; company: unknown };

async function selectJoined(
  db: Database,
  selection: RawBuilder<unknown>,
  company: RawBuilder<unknown> = sql`null`,
): Promise<Joined[]> {
  const { rows } = await sql<Joined>`
    select c.*, k.channel_user_id, k.phone, k.name, k.username, k.avatar_url, k.identified_at, k.looked_up_at,
      ${company} as company, assignee.*
    from (select * from conversations c ${selection}) c
    cross join lateral (select * from contacts where id = c.id limit 1) k
    left join lateral (
      select (select display_name from users where id = m.user_id) as assignee_name, m.away as is_away
      from members m where m.company_id = c.company_id and m.user_id = c.assigned_to limit 1
    ) assignee on true
    order by c.sort_key, c.id`.execute(db);
  return rows;
}

/** Only for reading. The joined row stands in for both records, as splitting it would slow a page by a tenth. */
function toFull(row: Joined): FullConversation {
  row.assignee_away = row.is_away ?? false;
  return { record: row, contact: row, assigneeName: row.assignee_name };
}

/** Each record has its own table's columns alone, so that it can be written back. */
function toStored(row: Joined): StoredConversation {
  const {
    channel_user_id,
    phone,
    name,
    username,
    avatar_url,
    identified_at,
    looked_up_at,
    assignee_name,
    is_away,
    company,
    holder,
    sort_key,
    ...record
  } = row;
  const { id, company_id, channel_id } = record;
  const details = { channel_user_id, phone, name, username, avatar_url, identified_at, looked_up_at };
  record.assignee_away = is_away ?? false;
  return {
    record,
    contact: { id, company_id, channel_id, ...details },
    assigneeName: assignee_name,
    settings: toSettings(company as CompanyJson),
    wasAway: row.assignee_away,
  };
}

/** `selection` is SQL that follows `from conversations c`, and must bound the rows by an index. */
export async function selectConversations(
  db: Database,
  selection: RawBuilder<unknown>,
): Promise<FullConversation[]> {
  return (await selectJoined(db, selection)).map(toFull);
}

export async function readConversations(db: Database, ids: string[]): Promise<FullConversation[]> {
  return ids.length === 0 ? [] : selectConversations(db, sql`where c.id = ${anyOf(ids)}`);
}

export async function readForChange(db: Database, ids: string[]): Promise<StoredConversation[]> {
  if (ids.length === 0) return [];
  const rows = await selectJoined(db, sql`where c.id = ${anyOf(ids)}`, companyJson('c.company_id'));
  return rows.map(toStored);
}

/** One that is hidden and one that does not exist are refused alike. */
export async function readConversation(db: Database, id: string): Promise<FullConversation> {
  const [found] = await readConversations(db, isId(id) ? [id] : []);
  if (!found) throw new Refusal('forbidden');
  return found;
}
