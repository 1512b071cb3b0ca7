import type { ConversationRow } from '@sales-chat/core';
import { getStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import type { Intent } from '@/services/outbox/actions';
import { haptics } from '@/utils/haptics';
import { changeDraft, draftOf, EMPTY_DRAFT, isBlank } from './drafts';
import { knownRow } from './inbox';
import { enqueue, removeAction, useOutbox } from './outbox';
import { showToast } from './toast';

/** So that a double tap queues one action, though the first is not yet on disk. */
const beingSaved = new Set<string>();

async function queue(row: ConversationRow, intent: Intent): Promise<boolean> {
  try {
    await enqueue(row, intent);
    return true;
  } catch {
    haptics.error();
    showToast({ tone: 'error', title: getStrings(conversationStrings).outboxFull });
    return false;
  }
}

async function queueOnce(conversationId: string, intent: Intent): Promise<boolean> {
  const row = knownRow(conversationId);
  const tap = JSON.stringify([conversationId, intent]);
  if (!row || beingSaved.has(tap)) return false;
  beingSaved.add(tap);
  return queue(row, intent).finally(() => beingSaved.delete(tap));
}

export async function sendDraft(row: ConversationRow, seenSeq: number): Promise<void> {
  const draft = draftOf(row.id);
  if (isBlank(draft)) return;
  haptics.light();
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
  if (seenSeq < (row.waitingFromSeq ?? 0))
    return showToast({ title: getStrings(conversationStrings).readFirst });
  const intent = {
    kind: 'dismissal',
    seenSeq,
    fromSeq: row.waitingFromSeq,
    seenVersion: row.version,
  } as const;
  if (!(await queueOnce(row.id, intent))) return;
  haptics.success();
  for (const { kind, conversationId, failure, clientId } of useOutbox.getState().actions) {
    if (kind === 'dismissal' && conversationId === row.id && failure) await removeAction(clientId);
  }
}

export async function undoDismissal(conversationId: string, dismissalId: string): Promise<void> {
  if (await queueOnce(conversationId, { kind: 'undo', dismissalId })) haptics.light();
}

export async function retryMessage(conversationId: string, messageId: string): Promise<void> {
  if (await queueOnce(conversationId, { kind: 'retry', messageId })) haptics.light();
}
