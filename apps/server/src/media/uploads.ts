import fs from 'node:fs/promises';
import path from 'node:path';
import { type Attachment, DAY, singleLine } from '@sales-chat/core';
import { sql } from 'kysely';
import { v4 as newUnguessableId } from 'uuid';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { anyOf } from '../database/queries.ts';
import { asMember, asOwner } from '../database/row-security.ts';
import type { ConversationRecord, MediaRecord } from '../database/schema.ts';
import { detectType, PDF } from './file-types.ts';
import {
  keepAsMedia,
  mediaIdOf,
  mediaPath,
  removeMediaFiles,
  removeOldPartialFiles,
  withPartialFile,
} from './files.ts';
import { preparePhoto } from './photos.ts';

const UNSENT_UPLOAD_LIFE_MS = 30 * DAY;
const MAX_NAME_CHARACTERS = 80;

export interface Upload {
  name: string;
  /** Throws a `Refusal` if the file turns out to be cut short or too large. */
  content: AsyncIterable<Uint8Array>;
}

/** An upload waits on disk, so that many at once take no more memory than one. */
export function storeUpload(context: Context, actor: Actor, upload: Upload): Promise<Attachment> {
  return withPartialFile(context, async (file) => {
    await fs.writeFile(file, upload.content);
    const { mime, name } = await prepare(file, upload.name);
    const id = newUnguessableId();
    const size = await keepAsMedia(context, file, id);
    const owner = { company_id: actor.companyId, uploaded_by: actor.userId, conversation_ids: [] };
    const media = { id, ...owner, mime, size, name, created_at: context.now() };
    await asMember(context, actor, (tx) => tx.insertInto('media').values(media).execute());
    return toAttachment(media);
  });
}

async function prepare(file: string, givenName: string): Promise<Pick<MediaRecord, 'mime' | 'name'>> {
  if ((await detectType(file)) === PDF) return { mime: PDF, name: safePdfName(givenName) };
  const { bytes, mime } = await preparePhoto(file);
  await fs.writeFile(file, bytes);
  return { mime, name: null };
}

/** With no folder, nothing that a file system forbids, and no invisible mark that could disguise its ending. */
function safePdfName(given: string): string {
  const stem = singleLine(path.win32.basename(given).replace(/[<>:"|?*\p{Cf}]/gu, ''))
    .normalize()
    .replace(/\.pdf$/i, '')
    .replace(/^[. ]+/, '');
  return `${Array.from(stem).slice(0, MAX_NAME_CHARACTERS).join('').trim() || 'document'}.pdf`;
}

function toAttachment({ id, mime, size, name }: MediaRecord): Attachment {
  return { url: mediaPath(id), mime, size: size ?? 0, ...(name && { name }) };
}

/**
 * From now on these uploads are served to whoever may see the conversation. `tx` is the sender's, who may
 * attach only an upload that they can see now.
 */
export async function attachUploads(
  tx: Database,
  conversation: ConversationRecord,
  requested: Pick<Attachment, 'url'>[],
): Promise<Attachment[]> {
  if (requested.length === 0) return [];
  const uploads = await tx
    .selectFrom('media')
    .selectAll()
    .where('id', '=', anyOf(requested.flatMap(({ url }) => mediaIdOf(url) ?? [])))
    .where('uploaded_by', 'is not', null)
    .execute();
  const attachments = requested.map(({ url }) => {
    const upload = uploads.find(({ id }) => id === mediaIdOf(url));
    if (!upload) throw new Refusal('unknown_attachment');
    return toAttachment(upload);
  });
  const { numUpdatedRows } = await asOwner(tx, () =>
    tx
      .updateTable('media')
      .set({
        conversation_ids: sql`array_remove(conversation_ids, ${conversation.id}::uuid) || ${conversation.id}::uuid`,
      })
      .where('id', '=', anyOf(uploads.map(({ id }) => id)))
      .executeTakeFirstOrThrow(),
  );
  // One was deleted since it was read.
  if (numUpdatedRows < uploads.length) throw new Refusal('unknown_attachment');
  return attachments;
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
  await removeOldPartialFiles(context);
}
