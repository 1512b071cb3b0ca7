import type { Message } from '@sales-chat/core';
import { queueApi } from '@/services/api/queue';
import { readPhoto } from '@/services/photos/photoFiles';
import { fetchNewestPage, receiveMessage, useHistories } from '@/stores/history/histories';
import { fetchRow, removingRowIfForbidden, requestRow } from '@/stores/inbox/inbox';
import type { QueuedAction, QueuedReply } from './actions';
import { changeAction, queuedAction } from './queue';

export class PhotoLostError extends Error {}

/** The user discarded it, or signed out, while its photos were on their way. */
export class AbandonedError extends Error {}

async function uploadPhotos({ clientId, photos }: QueuedReply): Promise<{ url: string }[]> {
  const uploaded: { id: string; url: string }[] = [];
  for (const { id, url } of photos) {
    uploaded.push({ id, url: url ?? (await upload(id, clientId)) });
    await changeAction(clientId, { photos: [...uploaded, ...photos.slice(uploaded.length)] });
  }
  return uploaded.map(({ url }) => ({ url }));
}

async function upload(photoId: string, clientId: string): Promise<string> {
  const photo = await readPhoto(photoId);
  if (!queuedAction(clientId)) throw new AbandonedError();
  if (!photo) throw new PhotoLostError();
  return (await queueApi.uploadPhoto(photo)).url;
}

/** Makes one try. Every request can be repeated without taking effect twice. */
export async function sendAction(action: QueuedAction): Promise<Message | undefined> {
  const { conversationId: id, clientId } = action;
  const attachments = action.kind === 'reply' ? await uploadPhotos(action) : [];
  if (!action.attempted) await changeAction(clientId, { attempted: true });
  if (!queuedAction(clientId)) throw new AbandonedError();

  return removingRowIfForbidden(id, async (requestedAt) => {
    if (action.kind === 'dismissal') {
      const { fromSeq, seenSeq, seenVersion } = action;
      await requestRow(() => queueApi.dismiss(id, { clientId, fromSeq, seenSeq, seenVersion }));
      return undefined;
    }
    if (action.kind === 'undo') {
      await requestRow(() => queueApi.undoDismissal(id, action.dismissalId));
      return undefined;
    }
    const message = await (action.kind === 'retry'
      ? queueApi.retryReply(id, action.messageId, clientId)
      : queueApi.sendReply(id, { clientId, attachments, text: action.text, seenSeq: action.seenSeq }));
    receiveMessage(message, requestedAt);
    return message;
  });
}

/** Fetches what the action changed and its answer did not carry, as the socket may be down. */
export async function refetchAfterAction({ kind, conversationId: id }: QueuedAction): Promise<void> {
  if (kind === 'reply' || kind === 'retry') await fetchRow(id);
  else if (useHistories.getState().histories.has(id)) await fetchNewestPage(id, { keepOlder: true });
}
