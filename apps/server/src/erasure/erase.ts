import { DAY } from '@sales-chat/core';
import { sql } from 'kysely';
import { clearErasedAlerts } from '../alerts/tray-checks.ts';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import type { Database } from '../database/connect.ts';
import { insertAll, runTogether } from '../database/queries.ts';
import { asOwner } from '../database/row-security.ts';
import { removeMediaFiles } from '../media/files.ts';
import { companyRoom, emit } from '../notices.ts';
import { deleteClientData, erasedMessageHash } from './client-data.ts';

/** A phone that was away for longer has lost its sign-in, and its cache with it. */
const TOLD_TO_PHONES_MS = 100 * DAY;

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
      const hashes = (await readExternalIds(tx, id)).map((externalId) => ({
        hash: erasedMessageHash(context.vault, channel_id, externalId),
      }));
      await runTogether(
        tx,
        insertAll('erased_messages', hashes, sql`on conflict do nothing`),
        insertAll('erased_conversations', [{ id, company_id, erased_at: now }]),
      );
      return deleteClientData(tx, [id]);
    });
  });
  await removeMediaFiles(context, files);
  await clearErasedAlerts(context, head.companyId, conversationId);
}

export function readRecentErasures(tx: Database, now: Date): Promise<{ conversationId: string }[]> {
  return tx
    .selectFrom('erased_conversations')
    .select('id as conversationId')
    .where('erased_at', '>', plus(now, -TOLD_TO_PHONES_MS))
    .orderBy('erased_at', 'desc')
    .execute();
}
