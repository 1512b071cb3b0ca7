import { fillTemplate, type ConversationRow, type Template, visibleText } from '@sales-chat/core';
import { getStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { seenSeqNow } from './seen';
import { knownRow } from '@/stores/inbox/inbox';
import { perSession } from '@/stores/session/session';
import { serverNow } from '@/stores/shared/clock';
import { showToast } from '@/stores/shared/toast';
import { bestEffort, logUnexpected } from '@/utils/errors';
import { vibrate } from '@/utils/vibrate';
import { mapFiles, type ActionInput, type Coverage, type QueuedAction, type SavedFile } from './actions';
import type { Crossing } from './crossing';
import { changeDraft, draftOf, EMPTY_DRAFT, isBlank, returnToDraft } from './drafts';
import {
  actionsOf,
  changeAction,
  discardAction,
  enqueue,
  queuedAction,
  QueueFullError,
  removeAction,
} from './queue';

/** So that a double tap queues one action, though the first is not yet on disk. */
const actionsBeingSaved = perSession(() => new Set<string>());

async function queue(row: ConversationRow, actionInput: ActionInput): Promise<QueuedAction | null> {
  try {
    return await enqueue(row, actionInput);
  } catch (error) {
    if (!(error instanceof QueueFullError)) logUnexpected(error);
    vibrate('failed');
    showToast({ tone: 'error', title: getStrings(queueStrings).queueFull });
    return null;
  }
}

/** Resolves to null if it was not queued. If it could not be, the user has been told. */
export async function queueOnce(
  conversationId: string,
  actionInput: ActionInput,
): Promise<QueuedAction | null> {
  const row = knownRow(conversationId);
  const beingSaved = actionsBeingSaved();
  const key = JSON.stringify([conversationId, actionInput]);
  if (!row || beingSaved.has(key)) return null;
  beingSaved.add(key);
  return queue(row, actionInput).finally(() => beingSaved.delete(key));
}

/** Acts once for each draft, as it empties the draft before it awaits anything. */
export async function sendDraft(row: ConversationRow, coverage: Coverage): Promise<void> {
  const draft = draftOf(row.id);
  if (isBlank(draft)) return;
  vibrate('tap');
  const { text, photos, documents, begunAtSeq } = draft;
  const seen = { ...coverage, seenVersion: row.version, unlessRepliedAfter: begunAtSeq };
  const saving = queue(row, { kind: 'reply', text: visibleText(text), photos, documents, ...seen });
  changeDraft(row.id, EMPTY_DRAFT);
  if (!(await saving)) returnToDraft(row.id, draft);
}

/** `seenSeq` is from when its sheet opened, so a colleague's reply since then stops it. */
export function sendTemplate(
  row: ConversationRow,
  { name, language, text }: Template,
  values: Record<string, string>,
  coverage: Coverage,
): Promise<QueuedAction | null> {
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
export async function retryMessage(
  conversationId: string,
  messageId: string,
  unlessRepliedAfter = knownRow(conversationId)?.lastSeq,
): Promise<void> {
  const seen = { ...seenAtRetry(conversationId), unlessRepliedAfter };
  if (await queueOnce(conversationId, { kind: 'retry', messageId, ...seen })) vibrate('tap');
}

/** The server drops an upload that no reply has used for long, so a file that waited is uploaded again. */
const notUploaded = ({ id, name }: SavedFile): SavedFile => ({ id, name });

/** For an action that the server has not taken. It gets its three tries again. */
export async function retryAction(
  action: QueuedAction,
  unlessRepliedAfter = knownRow(action.conversationId)?.lastSeq,
): Promise<void> {
  const afresh = { tries: 0, failure: null };
  if (action.kind !== 'reply') return changeAction(action.clientId, afresh);
  const seen = seenAtRetry(action.conversationId);
  // Having been told of the colleague's reply, its author is not asked again for each one that waits behind.
  const behind = action.failure?.code === 'colleague_replied' ? actionsOf(action.conversationId) : [];
  await bestEffort(
    ...behind.map(({ kind, clientId, failure }) =>
      kind === 'reply' && !failure ? changeAction(clientId, { unlessRepliedAfter }) : undefined,
    ),
    changeAction(action.clientId, {
      ...afresh,
      ...mapFiles(action, notUploaded),
      queuedAt: serverNow(),
      seenSeq: Math.max(action.seenSeq, seen.seenSeq),
      seenVersion: seen.seenVersion ?? action.seenVersion,
      unlessRepliedAfter,
    }),
  );
}

export function sendAnyway({ action, reply }: Crossing): Promise<void> {
  if (action.kind === 'retry') return retryMessage(action.conversationId, action.messageId, reply.seq);
  return retryAction(queuedAction(action.clientId) ?? action, reply.seq);
}

/**
 * Takes back a reply that has not been tried, or that was refused for a colleague's. What was written returns
 * to the composer. `askedAtSeq` is that colleague's reply, so that Send does not ask about it again.
 */
export async function cancelReply(clientId: string, askedAtSeq?: number): Promise<void> {
  const reply = queuedAction(clientId);
  if (reply?.kind !== 'reply' || (reply.attempted && reply.failure?.code !== 'colleague_replied')) return;
  const begunAtSeq = askedAtSeq ?? reply.unlessRepliedAfter ?? reply.seenSeq;
  if (!reply.template)
    returnToDraft(reply.conversationId, { text: reply.text, ...mapFiles(reply, notUploaded), begunAtSeq });
  await discardAction(clientId, { keepFiles: true });
}
