import type { Message } from '@sales-chat/core';
import { describeProblem, getStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { historyOf } from './histories';
import { knownRow, useInbox } from '@/stores/inbox/inbox';
import { showToast } from '@/stores/shared/toast';
import { vibrate } from '@/utils/vibrate';
import type { ActionFailure, QueuedAction } from './actions';
import { queuedAction } from './queue';

export function describeActionFailure(failure: ActionFailure): string {
  const known: Partial<Record<string, string>> = getStrings(queueStrings).failures;
  return known[failure.code] ?? describeProblem(failure);
}

/** The open conversation shows these outcomes in place. Elsewhere they would go unnoticed without a toast. */
export function reportConfirmed(action: QueuedAction, message: Message | undefined): void {
  if (message?.status === 'failed') vibrate('failed');
  const row = knownRow(action.conversationId);
  if (!row || row.id === useInbox.getState().openId) return;

  const strings = getStrings(queueStrings);
  const seenSeq =
    action.kind === 'dismissal' ? action.seenSeq : message?.status === 'pending' ? null : message?.seenSeq;
  if (message?.status === 'failed') {
    showToast({ tone: 'error', title: strings.replyNotDeliveredTo(action.contactName) });
  } else if (typeof seenSeq === 'number' && (row.waitingFromSeq ?? 0) > seenSeq) {
    showToast({ title: strings.stillWaitingFor(action.contactName) });
  }
}

export function reportFailed(action: QueuedAction, failure: ActionFailure): void {
  // An Undo whose answer was lost is refused when it is tried again, having worked.
  const { dismissals } = historyOf(action.conversationId);
  if (action.kind === 'undo' && dismissals.some(({ id, undoneAt }) => id === action.dismissalId && undoneAt))
    return;

  vibrate('failed');
  const strings = getStrings(queueStrings);
  const isOpen = action.conversationId === useInbox.getState().openId;
  if (isOpen && queuedAction(action.clientId) && failure.code !== 'forbidden') return;
  const what = strings.notSaved[action.kind](action.contactName);
  showToast({ tone: 'error', title: `${what} ${describeActionFailure(failure)}` });
}
