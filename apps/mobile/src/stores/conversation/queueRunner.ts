import { queueApi } from '@/services/api/queue';
import { isErased } from '@/stores/inbox/inbox';
import { perSession, useSession } from '@/stores/session/session';
import { isOnline, useConnection } from '@/stores/shared/connection';
import { ApiError, bestEffort, hasStatus, isTemporary, logUnexpected } from '@/utils/errors';
import { MAX_TRIES, type ActionFailure, type QueuedAction } from './actions';
import { forgetErased } from './lostConversations';
import { changeAction, isHeldBack, queuedAction, removeAction, useQueue } from './queue';
import { reportConfirmed, reportFailed } from './reportOutcome';
import { AbandonedError, FileLostError, refetchAfterAction, sendAction } from './sendAction';
import { setAsideOldReplies } from './staleReplies';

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
  if (!useConnection.getState().hasNetwork && !isOnline()) return;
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
  return queueApi.health().then(
    () => true,
    () => false,
  );
}

function awaitServer({ conversationId }: QueuedAction): void {
  backOff(conversationId, isOnline() ? RETRY_DELAY_MS : OFFLINE_DELAY_MS);
}

async function attempt(action: QueuedAction): Promise<void> {
  // A request sent into the void would end the user's chance to cancel, and gain nothing.
  if (!action.attempted && !isOnline() && !(await isServerThere()) && !isOnline()) return awaitServer(action);
  try {
    const message = await sendAction(action);
    if (!message) await bestEffort(refetchAfterAction(action));
    await removeAction(action.clientId);
    if (message) await bestEffort(refetchAfterAction(action));
    reportConfirmed(action, message);
  } catch (error) {
    if (error instanceof AbandonedError || hasStatus(error, 401)) return;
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

/** A failed reply stays in the queue, so that its text is not lost. A dismissal or follow-up stays if a retry could work. */
async function fail(action: QueuedAction, error: unknown): Promise<void> {
  if (!queuedAction(action.clientId)) return;
  if (isErased(action.conversationId)) return forgetErased(action.conversationId);
  const failure = failureOf(error);
  const { kind } = action;
  const isKept = kind === 'reply' || ((kind === 'dismissal' || kind === 'followUp') && isTemporary(error));
  await (isKept ? changeAction(action.clientId, { failure }) : removeAction(action.clientId));
  reportFailed(action, failure);
}
