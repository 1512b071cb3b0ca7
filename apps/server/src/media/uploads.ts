import type { Attachment } from '@sales-chat/core';
import { sql } from 'kysely';
import { v4 as newUnguessableId } from 'uuid';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { DAY, plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { anyOf } from '../database/queries.ts';
import { asMember, asOwner } from '../database/row-security.ts';
import type { ConversationRecord } from '../database/schema.ts';
import { removeMediaFiles, writeMediaFile } from './files.ts';
import { mediaIdOf, mediaPath } from './locations.ts';
import { preparePhoto } from './photos.ts';

const UNSENT_UPLOAD_LIFE_MS = 30 * DAY;

export async function storeUpload(context: Context, actor: Actor, upload: Buffer): Promise<Attachment> {
  const { bytes, mime } = await preparePhoto(upload);
  const id = newUnguessableId();
  const size = await writeMediaFile(context, id, bytes);
  const owner = { company_id: actor.companyId, uploaded_by: actor.userId, conversation_ids: [] };
  await asMember(context, actor, (tx) =>
    tx
      .insertInto('media')
      .values({ id, ...owner, mime, size, created_at: context.now() })
      .execute(),
  );
  return { url: mediaPath(id), mime, size };
}

/** From now on these uploads are served to whoever may see the conversation. Any other address is refused. */
export async function attachUploads(
  tx: Database,
  conversation: ConversationRecord,
  requested: Pick<Attachment, 'url'>[],
): Promise<Attachment[]> {
  if (requested.length === 0) return [];
  const uploads = await asOwner(tx, () =>
    tx
      .updateTable('media')
      .set({
        conversation_ids: sql`array_remove(conversation_ids, ${conversation.id}::uuid) || ${conversation.id}::uuid`,
      })
      .where('id', '=', anyOf(requested.flatMap(({ url }) => mediaIdOf(url) ?? [])))
      .where('company_id', '=', conversation.company_id)
      .where('uploaded_by', 'is not', null)
      .returning(['id', 'mime', 'size'])
      .execute(),
  );
  return requested.map(({ url }) => {
    const upload = uploads.find(({ id }) => id === mediaIdOf(url));
    if (!upload) throw new Refusal('unknown_attachment');
    return { url: mediaPath(upload.id), mime: upload.mime, size: upload.size ?? 0 };
  });
}

export async function deleteUnsentUploads(context: Context): Promise<void> {
  const unsent = await context.db
    .deleteFrom('media')
    .where(sql<boolean>`conversation_ids = '{}'`)
    .where('created_at', '<', plus(context.now(), -UNSENT_UPLOAD_LIFE_MS))
    .returning('id')
    .execute();
  const ids = unsent.map(({ id }) => id);
  await removeMediaFiles(context, ids);
}
