import { api, ApiError, hasStatus, isTemporary } from '@/services/api';
import { MAX_TRIES, type ActionFailure, type QueuedAction } from '@/services/outbox/actions';
import { bestEffort } from '@/utils/pace';
import { useConnection } from './connection';
import { AbandonedError, deliver, fetchAftermath, PhotoLostError } from './delivery';
import { reportConfirmed, reportFailed } from './outcomes';
import { changeAction, queuedAction, removeAction, useOutbox } from './outbox';
import { useSession } from './sessionState';

const RETRY_DELAY_MS = 1000;
const OFFLINE_DELAY_MS = 10_000;

/** Each conversation has one action under way at most, so its order holds and it delays no other. */
const busy = new Set<string>();
const resting = new Map<string, ReturnType<typeof setTimeout>>();

export function runOutbox(): void {
  const { status, hasNetwork } = useConnection.getState();
  // A closed socket alone is no reason to hold a reply back.
  if (useSession.getState().status !== 'signedIn' || (!hasNetwork && status !== 'online')) return;
  for (const action of useOutbox.getState().actions) {
    const lane = action.conversationId;
    if (action.failure || busy.has(lane) || resting.has(lane)) continue;
    busy.add(lane);
    void attempt(action).finally(() => {
      busy.delete(lane);
      runOutbox();
    });
  }
}

export function endRests(): void {
  resting.forEach((timer) => clearTimeout(timer));
  resting.clear();
}

function rest(lane: string, delayMs: number): void {
  const wake = (): void => {
    resting.delete(lane);
    runOutbox();
  };
  resting.set(lane, setTimeout(wake, delayMs));
}

async function attempt(action: QueuedAction): Promise<void> {
  try {
    const message = await deliver(action);
    if (action.kind === 'dismissal' || action.kind === 'undo') await bestEffort(fetchAftermath(action));
    await removeAction(action.clientId);
    if (message) await bestEffort(fetchAftermath(action));
    reportConfirmed(action, message);
  } catch (error) {
    if (error instanceof AbandonedError || hasStatus(error, 401)) return;
    await (isTemporary(error) ? afterTemporaryFailure(action, error) : fail(action, error));
  }
}

async function afterTemporaryFailure(action: QueuedAction, error: unknown): Promise<void> {
  // A try counts only if the server is there to be tried: time spent offline uses none.
  const isServerThere = await api.health().then(
    () => true,
    () => false,
  );
  if (!queuedAction(action.clientId)) return;
  if (!isServerThere) {
    return rest(
      action.conversationId,
      useConnection.getState().status === 'online' ? RETRY_DELAY_MS : OFFLINE_DELAY_MS,
    );
  }
  const tries = action.tries + 1;
  if (tries >= MAX_TRIES) return fail(action, error);
  await changeAction(action.clientId, { tries });
  rest(action.conversationId, RETRY_DELAY_MS * tries);
}

function failureOf(error: unknown): ActionFailure {
  if (error instanceof ApiError)
    return { code: error.status === 403 ? 'forbidden' : error.code, detail: error.detail };
  return { code: error instanceof PhotoLostError ? 'photo_lost' : 'unreachable' };
}

/** A reply is kept for its text, and a dismissal while trying again could help. */
async function fail(action: QueuedAction, error: unknown): Promise<void> {
  if (!queuedAction(action.clientId)) return;
  const failure = failureOf(error);
  const isKept = action.kind === 'reply' || (action.kind === 'dismissal' && isTemporary(error));
  await (isKept ? changeAction(action.clientId, { failure }) : removeAction(action.clientId));
  reportFailed(action, failure);
}
