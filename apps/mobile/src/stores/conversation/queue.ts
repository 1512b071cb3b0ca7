import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { dataEpoch } from '@/services/api/client';
import { deletePhoto } from '@/services/photos/photoFiles';
import { currentUser, perSession } from '@/stores/session/session';
import { serverNow } from '@/stores/shared/clock';
import { bestEffort } from '@/utils/errors';
import { newId } from '@/utils/ids';
import {
  filesOf,
  reachesClient,
  storedActions,
  type ActionFailure,
  type ActionInput,
  type QueuedAction,
  type QueuedReply,
  type ReplyContent,
} from './actions';
import { cachedHistories } from './histories';

export const MAX_QUEUED_ACTIONS = 200;

/** What the user did that the server has not confirmed, in the order done. */
export const useQueue = create<{ actions: readonly QueuedAction[] }>(() => ({ actions: [] }));

export class QueueFullError extends Error {}

const queueState = perSession(() => ({ lastOrder: 0 }));

function setActions(actions: readonly QueuedAction[]): void {
  useQueue.setState({ actions: [...actions].sort((a, b) => a.order - b.order) });
}

/** After a restore the same `seq`s may be other messages, so an action from before it claims to have seen none. */
function inCurrentEpoch(action: QueuedAction): QueuedAction {
  if (action.dataEpoch === dataEpoch() || !('seenSeq' in action)) return action;
  return { ...action, dataEpoch: dataEpoch(), seenSeq: 0, seenVersion: 0 };
}

export async function loadQueue(userId: string): Promise<void> {
  setActions([...(await storedActions.readAll(userId)).values()].map(inCurrentEpoch));
}

export function resetQueue(): void {
  setActions([]);
}

export function queuedAction(clientId: string): QueuedAction | undefined {
  return useQueue.getState().actions.find((action) => action.clientId === clientId);
}

/** Resolves once it is on disk, and only then is it tried. When it rejects, nothing was queued. */
export async function enqueue(
  conversation: { id: string; contact: { name: string } },
  actionInput: ActionInput,
  failure: ActionFailure | null = null,
): Promise<void> {
  const userId = currentUser()?.userId;
  const { actions } = useQueue.getState();
  if (!userId || actions.length >= MAX_QUEUED_ACTIONS) throw new QueueFullError();

  const state = queueState();
  state.lastOrder = Math.max(Date.now(), state.lastOrder + 1, (actions.at(-1)?.order ?? 0) + 1);
  const action: QueuedAction = {
    ...actionInput,
    clientId: newId(),
    conversationId: conversation.id,
    contactName: conversation.contact.name,
    order: state.lastOrder,
    queuedAt: serverNow(),
    dataEpoch: dataEpoch(),
    tries: 0,
    attempted: false,
    failure,
  };
  const save = (): Promise<void> => storedActions.write(userId, action.clientId, action);
  // On a full disk, the cached histories are deleted to make room.
  await save().catch(() => cachedHistories.clear(userId).then(save));
  if (state === queueState()) setActions([...useQueue.getState().actions, action]);
}

export async function changeAction(
  clientId: string,
  change: Partial<Omit<QueuedReply, 'kind' | 'clientId'>>,
): Promise<void> {
  const userId = currentUser()?.userId;
  const held = queuedAction(clientId);
  if (!userId || !held) return;
  const changed = { ...held, ...change };
  setActions(useQueue.getState().actions.map((action) => (action === held ? changed : action)));
  await bestEffort(storedActions.write(userId, clientId, changed));
}

export async function removeAction(clientId: string, { keepFiles = false } = {}): Promise<void> {
  const userId = currentUser()?.userId;
  const held = queuedAction(clientId);
  if (!userId || !held) return;
  setActions(useQueue.getState().actions.filter((action) => action !== held));
  await bestEffort(storedActions.remove(userId, clientId));
  if (held.kind === 'reply' && !keepFiles) await deleteFiles(held);
}

export function deleteFiles(content: ReplyContent): Promise<void> {
  return bestEffort(...filesOf(content).map(({ id }) => deletePhoto(id)));
}

/** Failures that no bad connection caused. What is written afterwards does not wait for such a reply. */
export const isSetAside = (code: string): boolean =>
  ['forbidden', 'too_old', 'signed_out', 'after_unsent'].includes(code);

/** Whether it waits behind an earlier reply to the same client, which could not reach the server. */
export function isHeldBack(action: QueuedAction, actions: readonly QueuedAction[]): boolean {
  return (
    reachesClient(action) &&
    actions.some(
      ({ kind, conversationId, order, failure }) =>
        kind === 'reply' &&
        conversationId === action.conversationId &&
        order < action.order &&
        failure !== null &&
        !isSetAside(failure.code),
    )
  );
}

/** Whether an answer to that client will leave this phone with no more help from its author. */
export function isBeingAnswered(conversationId: string, actions: readonly QueuedAction[]): boolean {
  return actions.some(
    (action) =>
      action.conversationId === conversationId &&
      (reachesClient(action) || action.kind === 'dismissal') &&
      !action.failure &&
      !isHeldBack(action, actions),
  );
}

export function actionsOf(conversationId: string): QueuedAction[] {
  return useQueue.getState().actions.filter((action) => action.conversationId === conversationId);
}

export function useActionsOf(conversationId: string): QueuedAction[] {
  return useQueue(
    useShallow(({ actions }) => actions.filter((action) => action.conversationId === conversationId)),
  );
}

const isReply = (action: QueuedAction): action is QueuedReply => action.kind === 'reply';

export function useFailedReplies(): QueuedReply[] {
  return useQueue(useShallow(({ actions }) => actions.filter(isReply).filter(({ failure }) => failure)));
}

export function usePendingActionCount(): number {
  return useQueue(({ actions }) => actions.filter(({ failure }) => !failure).length);
}
