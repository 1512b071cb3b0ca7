import { DAY } from '@sales-chat/core';
import { sql } from 'kysely';
import { recheckTrays } from '../alerts/push-jobs.ts';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Vault } from '../common/vault.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import type { Database } from '../database/connect.ts';
import { anyOf, insertAll, runTogether } from '../database/queries.ts';
import { asOwner, tablesOwnedBy } from '../database/row-security.ts';
import { removeMediaFiles } from '../media/files.ts';
import { companyRoom, emit } from '../notices.ts';

/** How long an erasure is listed. A phone that was away for longer has lost its sign-in and its cache. */
const LISTED_FOR_MS = 100 * DAY;

/** Answers hold no name or words of the client's, and stay for the figures. Calls are found by their message. */
const NOT_DELETED_BY_CONVERSATION = ['answers', 'send_calls'];

async function readExternalIds(db: Database, conversationId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct id from (
      select unnest(array[m.external_id, m.corrects, c.external_id]) as id
      from messages m left join send_calls c on c.message_id = m.id
      where m.conversation_id = ${conversationId}
      union all select external_id from edits where conversation_id = ${conversationId}
      union all select substring(key from '^notice:(.*)') from contact_keys where contact_id = ${conversationId}
    ) ids where id is not null`.execute(db);
  return rows.map(({ id }) => id);
}

export async function eraseClient(context: Context, head: Actor, conversationId: string): Promise<void> {
  const files = await changeConversations(context, head, async (changes) => {
    const { tx, now, notices } = changes;
    const { record } = await changes.lock(conversationId);
    if (record.state === 'unanswered') throw new Refusal('still_waiting');
    const { id, company_id, channel_id } = record;
    notices.push(emit([companyRoom(company_id)], 'conversation:erased', { conversationId: id }));

    return asOwner(tx, async () => {
      await runTogether(
        tx,
        recordErased(context.vault, channel_id, await readExternalIds(tx, id)),
        insertAll('erased_conversations', [{ id, company_id, erased_at: now }]),
      );
      return deleteClientData(tx, [id]);
    });
  });
  await removeMediaFiles(context, files);
  await recheckTrays(context, { company_id: head.companyId, conversation_id: conversationId });
}

export function readRecentErasures(tx: Database, now: Date): Promise<{ conversationId: string }[]> {
  return tx
    .selectFrom('erased_conversations')
    .select('id as conversationId')
    .where('erased_at', '>', plus(now, -LISTED_FOR_MS))
    .orderBy('erased_at', 'desc')
    .execute();
}

/** What `erased_messages` keeps of a channel's message id. */
export const erasedMessageHash = (vault: Vault, channelId: string, externalId: string): string =>
  vault.sign('erased message', channelId, externalId);

function recordErased(vault: Vault, channelId: string, externalIds: string[]): ReturnType<typeof insertAll> {
  const hashes = externalIds.map((id) => ({ hash: erasedMessageHash(vault, channelId, id) }));
  return insertAll('erased_messages', hashes, sql`on conflict do nothing`);
}

export async function wasErased(
  { db, vault }: Context,
  channelId: string,
  externalId: string,
): Promise<boolean> {
  const hash = erasedMessageHash(vault, channelId, externalId);
  return !!(await db
    .selectFrom('erased_messages')
    .select('hash')
    .where('hash', '=', hash)
    .executeTakeFirst());
}

/** For a reply whose id the channel gave only after the Erase. Its echo or receipts may be stored by now. */
export async function eraseLateReply(
  { db, vault }: Context,
  channelId: string,
  externalId: string,
): Promise<void> {
  await runTogether(
    db,
    recordErased(vault, channelId, [externalId]),
    sql`delete from early_echoes where channel_id = ${channelId} and external_id = ${externalId}`,
    sql`delete from parked_news where channel_id = ${channelId} and target_id = ${externalId}`,
  );
}

/** Deletes every row of these clients, as the tables' owner. Gives the ids of the files to remove after the commit. */
export async function deleteClientData(db: Database, conversationIds: string[]): Promise<string[]> {
  const ids = anyOf(conversationIds);
  // The waiting counts follow updates, not deletions. Only a restored backup can hold an erased client who waits.
  await sql`update conversations set state = 'answered' where id = ${ids} and state = 'unanswered'`.execute(
    db,
  );

  const theirs = sql`${conversationIds}::uuid[]`;
  const { rows: files } = await sql<{ id: string }>`
    with shared as (
      update media set conversation_ids = array(select unnest(conversation_ids) except select unnest(${theirs}))
      where conversation_ids && ${theirs} and not conversation_ids <@ ${theirs})
    delete from media where conversation_ids && ${theirs} and conversation_ids <@ ${theirs} returning id`.execute(
    db,
  );

  const tables = (await tablesOwnedBy(db, 'conversation_id')).filter(
    (table) => !NOT_DELETED_BY_CONVERSATION.includes(table),
  );
  await runTogether(
    db,
    sql`delete from send_calls where message_id in (select id from messages where conversation_id = ${ids})`,
    sql`delete from parked_news where (channel_id, target_id) in (
      select channel_id, coalesce(corrects, external_id) from messages where conversation_id = ${ids})`,
    sql`delete from parked_news where news ->> 'conversationId' = ${ids}`,
    sql`delete from early_echoes
      where client_keys && array(select channel_id || ' ' || key from contact_keys where contact_id = ${ids})`,
    ...tables.map((table) => sql`delete from ${sql.table(table)} where conversation_id = ${ids}`),
    sql`delete from conversations where id = ${ids}`,
    sql`delete from contact_keys where contact_id = ${ids}`,
    sql`delete from contacts where id = ${ids}`,
  );
  return files.map(({ id }) => id);
}
