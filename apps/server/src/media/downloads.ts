import type { Attachment } from '@sales-chat/core';
import type { OpenChannel } from '../channels/access.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import type { FetchJobRecord } from '../database/schema.ts';
import { removeMediaFiles, writeMediaFile } from './files.ts';
import { mediaIdOf } from './locations.ts';

/** The largest file that a channel passes on. */
const MAX_DOWNLOAD_BYTES = 100 * 1024 * 1024;

export class FileTooLarge extends Error {
  override message = 'The file is over 100 MB.';
}

async function* limited(source: {
  size: number | null;
  body: AsyncIterable<Uint8Array>;
}): AsyncIterable<Uint8Array> {
  let received = 0;
  for await (const chunk of source.body) {
    received += chunk.length;
    if (Math.max(received, source.size ?? 0) > MAX_DOWNLOAD_BYTES) throw new FileTooLarge();
    yield chunk;
  }
}

export async function download(
  context: Context,
  job: FetchJobRecord,
  { adapter, account }: OpenChannel,
  signal: AbortSignal,
): Promise<void> {
  const source = await adapter.openMedia?.(account, job.source_ref, signal);
  if (!source) return finishDownload(context, job, null);
  const size = await writeMediaFile(context, job.id, limited(source));
  await finishDownload(context, job, { mime: source.mime, size });
}

/** With null, the download is given up, and the bubble says so. */
export async function finishDownload(
  context: Context,
  job: FetchJobRecord,
  file: { mime: string; size: number } | null,
): Promise<void> {
  const isStillWanted = await changeConversations(context, 'server', async (changes) => {
    const { tx } = changes;
    const conversation = await changes.lock(job.conversation_id);
    const message = await tx
      .selectFrom('messages')
      .selectAll()
      .where('id', '=', job.message_id)
      .executeTakeFirstOrThrow();
    if (message.kind === 'deleted') return false;
    if (file) await tx.updateTable('media').set(file).where('id', '=', job.id).execute();
    const outcome: Partial<Attachment> = file ? { ...file, download: undefined } : { download: 'failed' };
    conversation.revise(message, {
      attachments: message.attachments.map((held) =>
        mediaIdOf(held.url) === job.id ? { ...held, ...outcome } : held,
      ),
    });
    return true;
  });
  if (!isStillWanted) await removeMediaFiles(context, [job.id]);
}
