import type { Attachment, DismissalRequest, Message, NewFollowUp, NewReply } from '@sales-chat/core';
import { conversationPath, request } from '@/services/api/client';
import { readPhoto } from '@/services/photos/photoFiles';
import { fetchRow, removingRowIfForbidden, requestRow } from '@/stores/inbox/inbox';
import {
  filesOf,
  mapFiles,
  reachesClient,
  type QueuedAction,
  type QueuedReply,
  type SavedFile,
} from './actions';
import { fetchNewestPage, receiveMessage, useHistories } from './histories';
import { changeAction, queuedAction } from './queue';

const UPLOAD_TIMEOUT_MS = 120_000;

export class FileLostError extends Error {}

/** The user cancelled it or signed out, or another tab sent it, before this request could leave. */
export class AbandonedError extends Error {}

async function uploadFiles(reply: QueuedReply): Promise<{ url: string }[]> {
  const urls = new Map<string, string>();
  for (const file of filesOf(reply)) {
    urls.set(file.id, file.url ?? (await upload(file, reply.clientId)));
    const files = mapFiles(reply, (each) => ({ ...each, url: urls.get(each.id) ?? each.url }));
    await changeAction(reply.clientId, files);
  }
  return [...urls.values()].map((url) => ({ url }));
}

async function upload({ id, name }: SavedFile, clientId: string): Promise<string> {
  const file = await readPhoto(id);
  if (!queuedAction(clientId)) throw new AbandonedError();
  if (!file) throw new FileLostError();
  const body = new FormData();
  body.append('file', file);
  // A document's name goes in the query, as a phone names the part after the file on its disk.
  const options = { body, query: { name }, timeoutMs: UPLOAD_TIMEOUT_MS };
  return (await request<Attachment>('POST', '/attachments', options)).url;
}

/** Resolves to the message, if the action sends one. */
async function callServer(
  action: QueuedAction,
  attachments: { url: string }[],
): Promise<Message | undefined> {
  const { clientId } = action;
  const path = conversationPath(action.conversationId);
  switch (action.kind) {
    case 'reply': {
      const { seenSeq, seenVersion, keepFollowUps, unlessRepliedAfter = seenSeq, template } = action;
      const seen = { seenSeq, seenVersion, keepFollowUps, unlessRepliedAfter };
      const body: NewReply = { clientId, ...seen, attachments, text: template ? '' : action.text, template };
      return request('POST', `${path}/messages`, { body });
    }
    case 'retry': {
      const { messageId, seenSeq, seenVersion, unlessRepliedAfter = seenSeq } = action;
      return request('POST', `${path}/messages/${messageId}/retry`, {
        body: { clientId, seenSeq, seenVersion, unlessRepliedAfter },
      });
    }
    case 'dismissal': {
      const { fromSeq, seenSeq, seenVersion, keepFollowUps } = action;
      const body: DismissalRequest = { clientId, fromSeq, seenSeq, seenVersion, keepFollowUps };
      await requestRow('POST', `${path}/dismiss`, { body });
      return;
    }
    case 'undo':
      await requestRow('DELETE', `${path}/dismiss`, { query: { dismissalId: action.dismissalId } });
      return;
    case 'reason':
      await request('PATCH', `/dismissals/${action.dismissalId}`, { body: { reason: action.reason } });
      return;
    case 'followUp': {
      const body: NewFollowUp = { clientId, dueAt: action.dueAt, note: action.note };
      await requestRow('PUT', `${path}/follow-up`, { body });
      return;
    }
    case 'followUpDone':
      await requestRow('DELETE', `${path}/follow-up`, {
        query: { followUpId: action.followUpId, clientId: action.setBy },
      });
      return;
  }
}

/** Makes one try. Every request can be repeated without taking effect twice. */
export async function sendAction(
  action: QueuedAction,
  hasSessionEnded: () => boolean,
): Promise<Message | undefined> {
  const { conversationId, clientId } = action;
  const attachments = action.kind === 'reply' ? await uploadFiles(action) : [];
  // On every try, as this also finds out whether the stored queue still holds it.
  await changeAction(clientId, { attempted: true });
  if (!queuedAction(clientId) || hasSessionEnded()) throw new AbandonedError();

  const message = await removingRowIfForbidden(conversationId, () => callServer(action, attachments));
  if (message) receiveMessage(message);
  return message;
}

/** Fetches what the action changed and its answer did not carry, as the socket may be down. */
export async function refetchAfterAction(action: QueuedAction): Promise<void> {
  const id = action.conversationId;
  if (reachesClient(action)) await fetchRow(id);
  else if (useHistories.getState().histories.has(id)) await fetchNewestPage(id);
}
