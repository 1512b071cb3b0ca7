import type { ConversationRow } from '@sales-chat/core';
import { getStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { knownRow } from '@/stores/inbox/inbox';
import { perSession } from '@/stores/session/session';
import { showToast } from '@/stores/shared/toast';
import { logUnexpected } from '@/utils/errors';
import { vibrate } from '@/utils/vibrate';
import type { ActionInput } from './actions';
import { changeDraft, draftOf, EMPTY_DRAFT, isBlank } from './drafts';
import { enqueue, QueueFullError, removeAction, useQueue } from './queue';

/** So that a double tap queues one action, though the first is not yet on disk. */
const actionsBeingSaved = perSession(() => new Set<string>());

async function queue(row: ConversationRow, actionInput: ActionInput): Promise<boolean> {
  try {
    await enqueue(row, actionInput);
    return true;
  } catch (error) {
    if (!(error instanceof QueueFullError)) logUnexpected(error);
    vibrate('failed');
    showToast({ tone: 'error', title: getStrings(queueStrings).queueFull });
    return false;
  }
}

async function queueOnce(conversationId: string, actionInput: ActionInput): Promise<boolean> {
  const row = knownRow(conversationId);
  const beingSaved = actionsBeingSaved();
  const key = JSON.stringify([conversationId, actionInput]);
  if (!row || beingSaved.has(key)) return false;
  beingSaved.add(key);
  return queue(row, actionInput).finally(() => beingSaved.delete(key));
}

export async function sendDraft(row: ConversationRow, seenSeq: number): Promise<void> {
  const draft = draftOf(row.id);
  if (isBlank(draft)) return;
  vibrate('tap');
  const saving = queue(row, { kind: 'reply', text: draft.text.trim(), photos: draft.photos, seenSeq });
  changeDraft(row.id, EMPTY_DRAFT);
  if (await saving) return;
  const typedSince = draftOf(row.id);
  changeDraft(row.id, {
    text: draft.text + typedSince.text,
    photos: [...draft.photos, ...typedSince.photos],
  });
}

export async function markNoReplyNeeded(row: ConversationRow, seenSeq: number): Promise<void> {
  if (seenSeq < (row.waitingFromSeq ?? 0)) return showToast({ title: getStrings(queueStrings).readFirst });
  const actionInput = {
    kind: 'dismissal',
    seenSeq,
    fromSeq: row.waitingFromSeq,
    seenVersion: row.version,
  } as const;
  if (!(await queueOnce(row.id, actionInput))) return;
  vibrate('done');
  for (const { kind, conversationId, failure, clientId } of useQueue.getState().actions) {
    if (kind === 'dismissal' && conversationId === row.id && failure) await removeAction(clientId);
  }
}

export async function undoDismissal(conversationId: string, dismissalId: string): Promise<void> {
  if (await queueOnce(conversationId, { kind: 'undo', dismissalId })) vibrate('tap');
}

export async function retryMessage(conversationId: string, messageId: string): Promise<void> {
  if (await queueOnce(conversationId, { kind: 'retry', messageId })) vibrate('tap');
}
