import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import type { Attachment } from '@sales-chat/core';
import type { Download } from '../adapters/shared/events.ts';
import type { OpenChannel } from '../channels/access.ts';
import type { Context } from '../context.ts';
import { changeInQueue } from '../conversations/background-changes.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { FetchJobRecord } from '../database/schema.ts';
import { describeDownload } from './file-types.ts';
import { keepAsMedia, mediaIdOf, removeMediaFiles, withPartialFile } from './files.ts';

/** The largest file that a channel passes on. */
const MAX_DOWNLOAD_BYTES = 100 * 1024 * 1024;

type StoredFile = Pick<Attachment, 'mime' | 'size' | 'seconds'>;

export class FileTooLarge extends Error {
  override message = 'The file is over 100 MB.';
}

/** Throws unless what came is the file that the channel described. */
async function* verified({ body, size, sha256 }: Download): AsyncIterable<Uint8Array> {
  const hash = createHash('sha256');
  let received = 0;
  for await (const chunk of body) {
    received += chunk.length;
    if (Math.max(received, size ?? 0) > MAX_DOWNLOAD_BYTES) throw new FileTooLarge();
    hash.update(chunk);
    yield chunk;
  }
  const isAsDescribed = sha256
    ? hash.digest('hex') === sha256
    : received > 0 && received === (size || received);
  if (!isAsDescribed) throw new Error('What came is not the file that the channel described.');
}

export async function download(
  context: Context,
  job: FetchJobRecord,
  { adapter, account }: OpenChannel,
  signal: AbortSignal,
): Promise<void> {
  const stored = await withPartialFile(context, async (file) => {
    const source = await adapter.openMedia?.(account, job.source_ref, signal);
    if (!source) return null;
    await fs.writeFile(file, verified(source));
    return { ...(await describeDownload(file, source.mime)), size: await keepAsMedia(context, file, job.id) };
  });
  await finishDownload(context, job, stored);
}

/** With null, the download is given up, and the bubble says so, unless another run has brought the file. */
export async function finishDownload(
  context: Context,
  job: FetchJobRecord,
  file: StoredFile | null,
): Promise<void> {
  const isStillWanted = await changeInQueue(context, job.conversation_id, (changes) =>
    showOutcome(changes, job, file),
  );
  if (!isStillWanted) await removeMediaFiles(context, [job.id]);
}

/** False if the message has been deleted, or its client erased. */
async function showOutcome(
  changes: ChangeSet,
  job: FetchJobRecord,
  file: StoredFile | null,
): Promise<boolean> {
  const { tx } = changes;
  const [conversation] = await changes.lockAll([job.conversation_id]);
  const message = await tx
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', job.message_id)
    .executeTakeFirst();
  const awaited = message?.attachments.find(({ url }) => mediaIdOf(url) === job.id);
  if (!conversation || !message || !awaited) return false;
  if (!awaited.download) return true;

  if (file)
    await tx
      .updateTable('media')
      .set({ mime: file.mime, size: file.size })
      .where('id', '=', job.id)
      .execute();
  const outcome: Partial<Attachment> = file ? { ...file, download: undefined } : { download: 'failed' };
  conversation.revise(message, {
    attachments: message.attachments.map((held) => (held === awaited ? { ...held, ...outcome } : held)),
  });
  return true;
}
