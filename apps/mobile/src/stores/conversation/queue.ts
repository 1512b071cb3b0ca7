import { limitAsync } from 'es-toolkit/promise/limitAsync';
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
  type QueuedFollowUp,
  type QueuedReply,
  type ReplyContent,
} from './actions';
import { cachedHistories } from './histories';

export const MAX_QUEUED_ACTIONS = 200;

/**
 * What the user did that the server has not confirmed, in the order done. It mirrors the stored queue, which
 * a browser's tabs share. Each of them sends it, in that order, and the server acts once on each `clientId`.
 */
export const useQueue = create<{ actions: readonly QueuedAction[] }>(() => ({ actions: [] }));

export class QueueFullError extends Error {}

const queueState = perSession(() => ({ lastOrder: 0 }));

/** The `clientId`s of what was tapped in this window and has not had to wait for a connection. */
export const justTapped = perSession(() => new Set<string>());

/** One at a time, so that a change cannot write back an action that was removed while it read. */
const editStored = limitAsync((edit: () => Promise<void>) => bestEffort(edit()), 1);

function setActions(actions: readonly QueuedAction[]): void {
  useQueue.setState({ actions: [...actions].sort((a, b) => a.order - b.order) });
}

function forgetAction(clientId: string): void {
  setActions(useQueue.getState().actions.filter((action) => action.clientId !== clientId));
}

/** After a restore the same `seq`s may be other messages, so an action from before it claims to have seen none. */
function inCurrentEpoch(action: QueuedAction): QueuedAction {
  if (action.dataEpoch === dataEpoch() || !('seenSeq' in action)) return action;
  const unseen = { seenSeq: 0, seenVersion: 0, unlessRepliedAfter: 0 };
  return { ...action, ...unseen, dataEpoch: dataEpoch() };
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
): Promise<QueuedAction> {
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
  justTapped().add(action.clientId);
  if (state === queueState()) setActions([...useQueue.getState().actions, action]);
  return action;
}

/** If another tab has cancelled or sent it meanwhile, it is gone from this one too when this resolves. */
export async function changeAction(
  clientId: string,
  change: Partial<Omit<QueuedReply, 'kind' | 'clientId'>>,
): Promise<void> {
  const userId = currentUser()?.userId;
  const held = queuedAction(clientId);
  if (!userId || !held) return;
  const changed = { ...held, ...change };
  setActions(useQueue.getState().actions.map((action) => (action === held ? changed : action)));
  await editStored(async () => {
    const stored = await storedActions.read(userId, clientId);
    if (!stored) return forgetAction(clientId);
    await storedActions.write(userId, clientId, { ...inCurrentEpoch(stored), ...change });
  });
}

export async function removeAction(clientId: string, { keepFiles = false } = {}): Promise<void> {
  const userId = currentUser()?.userId;
  const held = queuedAction(clientId);
  if (!userId || !held) return;
  forgetAction(clientId);
  await editStored(() => storedActions.remove(userId, clientId));
  if (held.kind === 'reply' && !keepFiles) await deleteFiles(held);
}

/** The follow-up that was set with this template, until the server has it. */
export function followUpOf(replyId: string): QueuedAction | undefined {
  return useQueue
    .getState()
    .actions.find((action) => action.kind === 'followUp' && action.replyId === replyId);
}

/** For an action that its author gives up. A template's follow-up goes first, so that it is never free to leave. */
export async function discardAction(clientId: string, { keepFiles = false } = {}): Promise<void> {
  const followUp = followUpOf(clientId);
  await bestEffort(followUp && removeAction(followUp.clientId), removeAction(clientId, { keepFiles }));
}

export function deleteFiles(content: ReplyContent): Promise<void> {
  return bestEffort(...filesOf(content).map(({ id }) => deletePhoto(id)));
}

/** Failures that no bad connection caused. What is written afterwards does not wait for such a reply. */
export const isSetAside = (code: string): boolean =>
  ['forbidden', 'too_old', 'signed_out', 'after_unsent'].includes(code) || code.startsWith('template_');

/** Whether it waits behind an earlier reply to the same client, which the server has not taken. */
export function isHeldBack(action: QueuedAction, actions: readonly QueuedAction[]): boolean {
  if (action.kind === 'followUp') return actions.some(({ clientId }) => clientId === action.replyId);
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

export type Unsent = QueuedReply | QueuedFollowUp;

const isUnsent = (action: QueuedAction): action is Unsent =>
  action.failure !== null && (action.kind === 'reply' || action.kind === 'followUp');

/** What someone wrote or promised, and the server has not taken. It is kept until they discard it. */
export function useUnsent(): Unsent[] {
  return useQueue(useShallow(({ actions }) => actions.filter(isUnsent)));
}

export function usePendingActionCount(): number {
  return useQueue(({ actions }) => actions.filter(({ failure }) => !failure).length);
}
