import type pg from 'pg';
import { databaseOn } from '../database/connect.ts';
import { deleteClientData } from '../erasure/erase.ts';

/** What a restore over present data must not undo: sign-outs, deactivations, a head's loss of that role, and erasures. */

/** Copies what is needed of the data that is being replaced into tables that last until the commit. */
export async function saveRevocations(client: pg.ClientBase): Promise<void> {
  await client.query(`
    create temporary table present_users on commit drop as select id, email, display_name, language from users;
    create temporary table present_media on commit drop as select id from media;
    create temporary table present_sessions on commit drop as select id, push_token_hash from sessions;
    create temporary table present_members on commit drop as
      select company_id, user_id, role, status, joined_at, invitation_problem from members;
    create temporary table present_erased_conversations on commit drop as select * from erased_conversations;
    create temporary table present_erased_messages on commit drop as select * from erased_messages`);
}

const SIGN_OUTS = `
  delete from sessions
  where user_id in (select id from present_users) and id not in (select id from present_sessions);

  -- The device may be someone else's by now. An app sends its token again when it next opens.
  update sessions set push_token_hash = null, push_token_sealed = null, push_platform = null
  from present_sessions present
  where present.id = sessions.id and present.push_token_hash is distinct from sessions.push_token_hash;

  delete from sign_in_codes`;

/** The server passes their clients to the heads when it next starts. */
const DEACTIVATIONS = `
  update members set status = 'deactivated', invitation_problem = present.invitation_problem
  from present_members present
  where (present.company_id, present.user_id, present.status) = (members.company_id, members.user_id, 'deactivated');

  update members set role = 'manager'
  where (company_id, user_id) in (select company_id, user_id from present_members where role = 'manager')`;

/** If every head in the backup has lost that role since, those who took over keep the company. */
const NEW_HEADS = `
  create temporary table new_heads on commit drop as
    select m.company_id, m.joined_at, u.* from present_members m join present_users u on u.id = m.user_id
    where m.role = 'head' and m.status = 'active' and m.company_id in (
      select id from companies except select company_id from members where role = 'head' and status = 'active');

  insert into users (id, email, display_name, language)
    select id, email, display_name, language from new_heads on conflict do nothing;

  insert into members (company_id, user_id, role, status, joined_at)
    select company_id, users.id, 'head', 'active', joined_at from new_heads join users using (email)
    on conflict (company_id, user_id) do update set role = 'head', status = 'active', joined_at = excluded.joined_at`;

const ERASURES = `
  insert into erased_conversations select * from present_erased_conversations on conflict do nothing;
  insert into erased_messages select * from present_erased_messages on conflict do nothing`;

/** Applies them to the restored rows. Gives the ids of erased clients' files, and of those newer than the backup. */
export async function reapplyRevocations(client: pg.ClientBase): Promise<string[]> {
  for (const script of [SIGN_OUTS, DEACTIVATIONS, NEW_HEADS, ERASURES]) await client.query(script);
  const { rows } = await client.query<{ id: string }>(
    'select id from contacts join erased_conversations using (id)',
  );
  const erasedIds = rows.map(({ id }) => id);
  const erasedFiles = await deleteClientData(databaseOn(client), erasedIds);
  const newer = await client.query<{ id: string }>(
    'select id from present_media except select id from media',
  );
  return [...erasedFiles, ...newer.rows.map(({ id }) => id)];
}
