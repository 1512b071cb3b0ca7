import { DAY, type Message } from '@sales-chat/core';
import { describeProblem, getStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { request } from '@/services/api/client';
import { isErased, knownRow, useInbox } from '@/stores/inbox/inbox';
import { perSession, useSession, watchSessionEnd } from '@/stores/session/session';
import { serverNow } from '@/stores/shared/clock';
import { isOnline, useConnection } from '@/stores/shared/connection';
import { showToast } from '@/stores/shared/toast';
import { ApiError, bestEffort, isTemporary, logUnexpected } from '@/utils/errors';
import { vibrate } from '@/utils/vibrate';
import { reachesClient, storedActions, type ActionFailure, type QueuedAction } from './actions';
import { crossingToAskAbout, useCrossing } from './crossing';
import { historyOf } from './histories';
import { forgetUnsent } from './lostConversations';
import {
  changeAction,
  followUpOf,
  isHeldBack,
  justTapped,
  queuedAction,
  removeAction,
  useQueue,
} from './queue';
import { AbandonedError, FileLostError, refetchAfterAction, sendAction } from './sendAction';

const MAX_TRIES = 3;
const RETRY_DELAY_MS = 1000;
const OFFLINE_DELAY_MS = 10_000;

/** Each conversation has one action under way at most, so its order holds and it delays no other. */
const runnerState = perSession(() => ({
  sending: new Set<string>(),
  backOffs: new Map<string, ReturnType<typeof setTimeout>>(),
}));

export function runQueue(): void {
  if (useSession.getState().status !== 'signedIn') return;
  const { sending, backOffs } = runnerState();
  setAsideOldReplies(sending);
  // A closed socket alone is no reason to hold a reply back.
  if (!useConnection.getState().hasNetwork && !isOnline()) return justTapped().clear();
  const { actions } = useQueue.getState();
  for (const action of actions) {
    const { conversationId } = action;
    if (sending.has(conversationId) || backOffs.has(conversationId)) continue;
    if (action.failure || isHeldBack(action, actions)) continue;
    sending.add(conversationId);
    void attempt(action).finally(() => {
      sending.delete(conversationId);
      runQueue();
    });
  }
}

export function cancelBackOffs(): void {
  const { backOffs } = runnerState();
  backOffs.forEach((timer) => clearTimeout(timer));
  backOffs.clear();
}

function backOff(conversationId: string, delayMs: number): void {
  const { backOffs } = runnerState();
  const wake = (): void => {
    backOffs.delete(conversationId);
    runQueue();
  };
  backOffs.set(conversationId, setTimeout(wake, delayMs));
}

function isServerThere(): Promise<boolean> {
  return request('GET', '/health', { token: null }).then(
    () => true,
    () => false,
  );
}

function awaitServer({ conversationId }: QueuedAction): void {
  justTapped().clear();
  backOff(conversationId, isOnline() ? RETRY_DELAY_MS : OFFLINE_DELAY_MS);
}

async function attempt(action: QueuedAction): Promise<void> {
  const hasSessionEnded = watchSessionEnd();
  // Once a request has left, the user cannot cancel it. So a first try waits until the server can be reached.
  if (!action.attempted && !isOnline() && !(await isServerThere()) && !isOnline()) return awaitServer(action);
  try {
    const message = await sendAction(action, hasSessionEnded);
    if (!message) await bestEffort(refetchAfterAction(action));
    const followUp = message?.status === 'failed' && followUpOf(action.clientId);
    if (followUp) await changeAction(followUp.clientId, { failure: { code: 'after_unsent' } });
    await removeAction(action.clientId);
    if (message) await bestEffort(refetchAfterAction(action));
    reportConfirmed(action, message);
  } catch (error) {
    // A 401 or a restore ends the session. The action is still on disk for the next.
    if (error instanceof AbandonedError || hasSessionEnded()) return;
    await (isTemporary(error) ? afterTemporaryFailure(action, error) : fail(action, error));
  }
}

async function afterTemporaryFailure(action: QueuedAction, error: unknown): Promise<void> {
  // A try counts only if the server is there to be tried: time spent offline uses none.
  const counts = await isServerThere();
  if (!queuedAction(action.clientId)) return;
  if (!counts) return awaitServer(action);
  const tries = action.tries + 1;
  if (tries >= MAX_TRIES) return fail(action, error);
  await changeAction(action.clientId, { tries });
  backOff(action.conversationId, RETRY_DELAY_MS * tries);
}

function failureOf(error: unknown): ActionFailure {
  if (error instanceof ApiError)
    return { code: error.status === 403 ? 'forbidden' : error.code, detail: error.detail };
  if (error instanceof FileLostError) return { code: 'photo_lost' };
  logUnexpected(error);
  return { code: 'unreachable' };
}

/** A failed reply or follow-up stays in the queue, so that its words are not lost. A dismissal stays if a retry could work. */
async function fail(action: QueuedAction, error: unknown): Promise<void> {
  const failure = failureOf(error);
  const crossing = failure.code === 'colleague_replied' && (await crossingToAskAbout(action));
  if (!queuedAction(action.clientId)) return;
  if (isErased(action.conversationId)) return forgetUnsent(action.conversationId);
  const { kind } = action;
  const isKept = kind === 'reply' || kind === 'followUp' || (kind === 'dismissal' && isTemporary(error));
  await (isKept ? changeAction(action.clientId, { failure }) : removeAction(action.clientId));
  if (crossing) useCrossing.setState({ crossing });
  else reportFailed(action, failure);
}

/** What was true when a reply was written may no longer be, so after this long its author decides. */
const MAX_REPLY_AGE_MS = DAY;

const isWaitingToLeave = (action: QueuedAction): boolean => reachesClient(action) && !action.failure;

/** Lists as unsent each reply that has waited too long, with the later ones that were meant to follow it. */
function setAsideOldReplies(busyConversations: ReadonlySet<string>): void {
  const waiting = useQueue.getState().actions.filter(isWaitingToLeave);
  const isOld = ({ queuedAt }: QueuedAction): boolean => serverNow() - queuedAt > MAX_REPLY_AGE_MS;
  const firstOld = waiting.find((action) => isOld(action) && !busyConversations.has(action.conversationId));
  if (!firstOld) return;

  // Newest first: each change runs the queue again, which must not find a later reply free to leave.
  const last =
    waiting.findLast(({ conversationId }) => conversationId === firstOld.conversationId) ?? firstOld;
  const failure = { code: isOld(last) ? 'too_old' : 'after_unsent' };
  // A retry's message is on the server, where it goes on showing as failed.
  void (last.kind === 'reply' ? changeAction(last.clientId, { failure }) : removeAction(last.clientId));
  if (last === firstOld) reportFailed(last, failure);
  setAsideOldReplies(busyConversations);
}

/** For a new sign-in: whatever is on disk was written under one that the server ended. */
export async function setAsideStoredReplies(userId: string): Promise<void> {
  for (const [id, action] of await storedActions.readAll(userId)) {
    if (!isWaitingToLeave(action)) continue;
    await (action.kind === 'reply'
      ? storedActions.write(userId, id, { ...action, failure: { code: 'signed_out' } })
      : storedActions.remove(userId, id));
  }
}

export function describeActionFailure(failure: ActionFailure): string {
  const known: Partial<Record<string, string>> = getStrings(queueStrings).failures;
  return known[failure.code] ?? describeProblem(failure);
}

/** The open conversation shows these outcomes in place. Elsewhere they would go unnoticed without a toast. */
function reportConfirmed(action: QueuedAction, message: Message | undefined): void {
  if (message?.status === 'failed') vibrate('failed');
  const row = knownRow(action.conversationId);
  if (row && row.id === useInbox.getState().openId) return;

  const strings = getStrings(queueStrings);
  const seenSeq =
    action.kind === 'dismissal' ? action.seenSeq : message?.status === 'pending' ? null : message?.seenSeq;
  if (message?.status === 'failed') {
    showToast({ tone: 'error', title: strings.replyNotDeliveredTo(action.contactName) });
  } else if (message && !row) {
    showToast({ title: strings.replySentTo(action.contactName) });
  } else if (typeof seenSeq === 'number' && (row?.waitingFromSeq ?? 0) > seenSeq) {
    showToast({ title: strings.stillWaitingFor(action.contactName) });
  }
}

function reportFailed(action: QueuedAction, failure: ActionFailure): void {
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
