import { queueApi } from '@/services/api/queue';
import { perSession, useSession } from '@/stores/session/session';
import { useConnection } from '@/stores/shared/connection';
import { ApiError, bestEffort, hasStatus, isTemporary, logUnexpected } from '@/utils/errors';
import { MAX_TRIES, type ActionFailure, type QueuedAction } from './actions';
import { changeAction, queuedAction, removeAction, useQueue } from './queue';
import { reportConfirmed, reportFailed } from './reportOutcome';
import { AbandonedError, PhotoLostError, refetchAfterAction, sendAction } from './sendAction';

const RETRY_DELAY_MS = 1000;
const OFFLINE_DELAY_MS = 10_000;

/** Each conversation has one action under way at most, so its order holds and it delays no other. */
const runnerState = perSession(() => ({
  sending: new Set<string>(),
  backOffs: new Map<string, ReturnType<typeof setTimeout>>(),
}));

export function runQueue(): void {
  const { status, hasNetwork } = useConnection.getState();
  // A closed socket alone is no reason to hold a reply back.
  if (useSession.getState().status !== 'signedIn' || (!hasNetwork && status !== 'online')) return;
  const { sending, backOffs } = runnerState();
  for (const action of useQueue.getState().actions) {
    const { conversationId } = action;
    if (action.failure || sending.has(conversationId) || backOffs.has(conversationId)) continue;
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

async function attempt(action: QueuedAction): Promise<void> {
  try {
    const message = await sendAction(action);
    if (action.kind === 'dismissal' || action.kind === 'undo') await bestEffort(refetchAfterAction(action));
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
  const isServerThere = await queueApi.health().then(
    () => true,
    () => false,
  );
  if (!queuedAction(action.clientId)) return;
  if (!isServerThere) {
    return backOff(
      action.conversationId,
      useConnection.getState().status === 'online' ? RETRY_DELAY_MS : OFFLINE_DELAY_MS,
    );
  }
  const tries = action.tries + 1;
  if (tries >= MAX_TRIES) return fail(action, error);
  await changeAction(action.clientId, { tries });
  backOff(action.conversationId, RETRY_DELAY_MS * tries);
}

function failureOf(error: unknown): ActionFailure {
  if (error instanceof ApiError)
    return { code: error.status === 403 ? 'forbidden' : error.code, detail: error.detail };
  if (error instanceof PhotoLostError) return { code: 'photo_lost' };
  logUnexpected(error);
  return { code: 'unreachable' };
}

/** A failed reply stays in the queue, so that its text is not lost. A dismissal stays if a retry could work. */
async function fail(action: QueuedAction, error: unknown): Promise<void> {
  if (!queuedAction(action.clientId)) return;
  const failure = failureOf(error);
  const isKept = action.kind === 'reply' || (action.kind === 'dismissal' && isTemporary(error));
  await (isKept ? changeAction(action.clientId, { failure }) : removeAction(action.clientId));
  reportFailed(action, failure);
}
