import type { Message } from '@sales-chat/core';
import { api } from '@/services/api';
import type { QueuedAction, QueuedReply } from '@/services/outbox/actions';
import { readPhoto } from '@/services/photos/photoFiles';
import { fetchNewestPage, fetchRow, receiveMessage, useHistories, withdrawingIfForbidden } from './histories';
import { requestRow } from './inbox';
import { changeAction, queuedAction } from './outbox';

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
  return (await api.uploadPhoto(photo)).url;
}

/** Makes one try. Every request can be repeated without taking effect twice. */
export async function deliver(action: QueuedAction): Promise<Message | undefined> {
  const { conversationId: id, clientId } = action;
  const attachments = action.kind === 'reply' ? await uploadPhotos(action) : [];
  if (!action.attempted) await changeAction(clientId, { attempted: true });
  if (!queuedAction(clientId)) throw new AbandonedError();

  return withdrawingIfForbidden(id, async (askedAt) => {
    if (action.kind === 'dismissal') {
      const { fromSeq, seenSeq, seenVersion } = action;
      await requestRow(() => api.dismiss(id, { clientId, fromSeq, seenSeq, seenVersion }));
      return undefined;
    }
    if (action.kind === 'undo') {
      await requestRow(() => api.undoDismissal(id, action.dismissalId));
      return undefined;
    }
    const message = await (action.kind === 'retry'
      ? api.retryReply(id, action.messageId, clientId)
      : api.sendReply(id, { clientId, attachments, text: action.text, seenSeq: action.seenSeq }));
    receiveMessage(message, askedAt);
    return message;
  });
}

/** Fetches what the action changed and its answer did not carry, as the socket may be down. */
export async function fetchAftermath({ kind, conversationId: id }: QueuedAction): Promise<void> {
  if (kind === 'reply' || kind === 'retry') await fetchRow(id);
  else if (useHistories.getState().histories.has(id)) await fetchNewestPage(id, { keepOlder: true });
}
