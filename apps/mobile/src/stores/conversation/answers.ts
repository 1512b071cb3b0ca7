import { fillTemplate, type ConversationRow, type Message, type Template } from '@sales-chat/core';
import { getStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { historyOf } from './histories';
import { seenSeqNow } from './seen';
import { knownRow } from '@/stores/inbox/inbox';
import { currentUser, perSession } from '@/stores/session/session';
import { serverNow } from '@/stores/shared/clock';
import { showToast } from '@/stores/shared/toast';
import { logUnexpected } from '@/utils/errors';
import { vibrate } from '@/utils/vibrate';
import { mapFiles, type ActionInput, type Coverage, type QueuedAction, type SavedFile } from './actions';
import { changeDraft, draftOf, EMPTY_DRAFT, isBlank, returnToDraft } from './drafts';
import { actionsOf, changeAction, enqueue, queuedAction, QueueFullError, removeAction } from './queue';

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

/** Resolves to whether it was queued. If it could not be, the user has been told. */
export async function queueOnce(conversationId: string, actionInput: ActionInput): Promise<boolean> {
  const row = knownRow(conversationId);
  const beingSaved = actionsBeingSaved();
  const key = JSON.stringify([conversationId, actionInput]);
  if (!row || beingSaved.has(key)) return false;
  beingSaved.add(key);
  return queue(row, actionInput).finally(() => beingSaved.delete(key));
}

/** A reply that someone else sent after this draft was begun. It is given once, as Send asks only once. */
export function takeCrossingReply(conversationId: string): Message | undefined {
  const { begunAtSeq = Infinity } = draftOf(conversationId);
  const crossing = historyOf(conversationId).messages.findLast(
    ({ seq, direction, sentBy, status }) =>
      seq > begunAtSeq && direction === 'out' && status !== 'failed' && sentBy !== currentUser()?.userId,
  );
  if (crossing) changeDraft(conversationId, { begunAtSeq: crossing.seq });
  return crossing;
}

export async function sendDraft(row: ConversationRow, coverage: Coverage): Promise<void> {
  const draft = draftOf(row.id);
  if (isBlank(draft)) return;
  vibrate('tap');
  const { text, photos, documents } = draft;
  const seen = { ...coverage, seenVersion: row.version };
  const saving = queue(row, { kind: 'reply', text: text.trim(), photos, documents, ...seen });
  changeDraft(row.id, EMPTY_DRAFT);
  if (!(await saving)) returnToDraft(row.id, draft);
}

export function sendTemplate(
  row: ConversationRow,
  { name, language, text }: Template,
  values: Record<string, string>,
  coverage: Coverage,
): Promise<boolean> {
  vibrate('tap');
  return queueOnce(row.id, {
    kind: 'reply',
    ...EMPTY_DRAFT,
    text: fillTemplate(text, values),
    template: { name, language, values },
    ...coverage,
    seenVersion: row.version,
  });
}

export async function markNoReplyNeeded(row: ConversationRow, coverage: Coverage): Promise<void> {
  const actionInput = {
    kind: 'dismissal',
    ...coverage,
    fromSeq: row.waitingFromSeq,
    seenVersion: row.version,
  } as const;
  if (!(await queueOnce(row.id, actionInput))) return;
  vibrate('done');
  for (const { kind, failure, clientId } of actionsOf(row.id)) {
    if (kind === 'dismissal' && failure) await removeAction(clientId);
  }
}

export async function undoDismissal(conversationId: string, dismissalId: string): Promise<void> {
  if (await queueOnce(conversationId, { kind: 'undo', dismissalId })) vibrate('tap');
}

/** A retry is a new answer: it covers what its author has read since the first try. */
function seenAtRetry(conversationId: string): { seenSeq: number; seenVersion: number | undefined } {
  const row = knownRow(conversationId);
  // It asks no question, so it stops short of a follow-up that has fallen due since.
  const dueSeq = row?.dueFollowUps[0]?.seq ?? Infinity;
  return { seenSeq: Math.min(seenSeqNow(conversationId), dueSeq - 1), seenVersion: row?.version };
}

/** For a reply that the server has, and that the channel did not take. */
export async function retryMessage(conversationId: string, messageId: string): Promise<void> {
  if (await queueOnce(conversationId, { kind: 'retry', messageId, ...seenAtRetry(conversationId) }))
    vibrate('tap');
}

/** The server drops an upload that no reply has used for long, so a file that waited is uploaded again. */
const notUploaded = ({ id, name }: SavedFile): SavedFile => ({ id, name });

/** For an action that never reached the server. It gets its three tries again. */
export function retryAction(action: QueuedAction): Promise<void> {
  const afresh = { tries: 0, failure: null };
  if (action.kind !== 'reply') return changeAction(action.clientId, afresh);
  const seen = seenAtRetry(action.conversationId);
  return changeAction(action.clientId, {
    ...afresh,
    ...mapFiles(action, notUploaded),
    queuedAt: serverNow(),
    seenSeq: Math.max(action.seenSeq, seen.seenSeq),
    seenVersion: seen.seenVersion ?? action.seenVersion,
  });
}

/** Takes back a reply that has not been tried. What was written returns to the composer. */
export async function cancelReply(clientId: string): Promise<void> {
  const reply = queuedAction(clientId);
  if (reply?.kind !== 'reply' || reply.attempted) return;
  if (!reply.template) returnToDraft(reply.conversationId, { ...reply, ...mapFiles(reply, notUploaded) });
  await removeAction(clientId, { keepFiles: true });
}
