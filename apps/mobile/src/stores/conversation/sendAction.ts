import type { ConversationRow, Message } from '@sales-chat/core';
import { queueApi } from '@/services/api/queue';
import { readPhoto } from '@/services/photos/photoFiles';
import { fetchNewestPage, receiveMessage, useHistories } from './histories';
import { fetchRow, removingRowIfForbidden, requestRow } from '@/stores/inbox/inbox';
import {
  filesOf,
  mapFiles,
  reachesClient,
  type QueuedAction,
  type QueuedReply,
  type SavedFile,
} from './actions';
import { changeAction, queuedAction } from './queue';

export class FileLostError extends Error {}

/** The user cancelled it, or signed out, while its files were on their way. */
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
  return (await queueApi.upload(file, name)).url;
}

type RowAction = Exclude<QueuedAction, { kind: 'reply' | 'retry' | 'reason' }>;

function changeRow(action: RowAction): Promise<ConversationRow> {
  const { conversationId: id, clientId } = action;
  switch (action.kind) {
    case 'dismissal': {
      const { fromSeq, seenSeq, seenVersion } = action;
      return queueApi.dismiss(id, { clientId, fromSeq, seenSeq, seenVersion });
    }
    case 'undo':
      return queueApi.undoDismissal(id, action.dismissalId);
    case 'followUp':
      return queueApi.setFollowUp(id, { clientId, dueAt: action.dueAt, note: action.note });
    case 'followUpDone':
      return queueApi.endFollowUp(id, action.followUpId);
  }
}

/** Makes one try. Every request can be repeated without taking effect twice. */
export async function sendAction(action: QueuedAction): Promise<Message | undefined> {
  const { conversationId: id, clientId } = action;
  const attachments = action.kind === 'reply' ? await uploadFiles(action) : [];
  if (!action.attempted) await changeAction(clientId, { attempted: true });
  if (!queuedAction(clientId)) throw new AbandonedError();

  return removingRowIfForbidden(id, async (requestedAt) => {
    if (action.kind !== 'reply' && action.kind !== 'retry') {
      await (action.kind === 'reason'
        ? queueApi.giveReason(action.dismissalId, action.reason)
        : requestRow(() => changeRow(action)));
      return undefined;
    }
    const tap = { clientId, seenSeq: action.seenSeq, seenVersion: action.seenVersion };
    const message = await (action.kind === 'retry'
      ? queueApi.retryReply(id, action.messageId, tap)
      : queueApi.sendReply(id, {
          ...tap,
          attachments,
          text: action.template ? '' : action.text,
          template: action.template,
        }));
    receiveMessage(message, requestedAt);
    return message;
  });
}

/** Fetches what the action changed and its answer did not carry, as the socket may be down. */
export async function refetchAfterAction(action: QueuedAction): Promise<void> {
  const id = action.conversationId;
  if (reachesClient(action)) await fetchRow(id);
  else if (useHistories.getState().histories.has(id)) await fetchNewestPage(id);
}
