import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '@/services/ids';
import {
  actionShelf,
  MAX_QUEUED_ACTIONS,
  type ActionFailure,
  type Intent,
  type QueuedAction,
  type QueuedReply,
} from '@/services/outbox/actions';
import { deletePhoto } from '@/services/photos/photoFiles';
import { historyShelf } from '@/services/storage/cache';
import { bestEffort } from '@/utils/pace';
import { serverNow } from './clock';
import { currentUser } from './sessionState';

/** What the user did that the server has not confirmed, in the order done. */
export const useOutbox = create<{ actions: readonly QueuedAction[] }>(() => ({ actions: [] }));

export class OutboxFullError extends Error {}

let lastOrder = 0;

function setActions(actions: readonly QueuedAction[]): void {
  useOutbox.setState({ actions: [...actions].sort((a, b) => a.order - b.order) });
}

export async function loadOutbox(userId: string): Promise<void> {
  setActions([...(await actionShelf.readAll(userId)).values()]);
}

export function resetOutbox(): void {
  setActions([]);
}

export function queuedAction(clientId: string): QueuedAction | undefined {
  return useOutbox.getState().actions.find((action) => action.clientId === clientId);
}

/** Resolves once it is on disk, and only then is it tried. When it rejects, nothing was queued. */
export async function enqueue(
  conversation: { id: string; contact: { name: string } },
  intent: Intent,
  failure: ActionFailure | null = null,
): Promise<void> {
  const userId = currentUser()?.userId;
  const { actions } = useOutbox.getState();
  if (!userId || actions.length >= MAX_QUEUED_ACTIONS) throw new OutboxFullError();

  lastOrder = Math.max(Date.now(), lastOrder + 1, (actions.at(-1)?.order ?? 0) + 1);
  const action: QueuedAction = {
    ...intent,
    clientId: newId(),
    conversationId: conversation.id,
    contactName: conversation.contact.name,
    order: lastOrder,
    queuedAt: serverNow(),
    tries: 0,
    attempted: false,
    failure,
  };
  const save = (): Promise<void> => actionShelf.write(userId, action.clientId, action);
  // On a full disk the cache gives way, never another reply.
  await save().catch(() => historyShelf.clear(userId).then(save));
  if (userId === currentUser()?.userId) setActions([...useOutbox.getState().actions, action]);
}

export async function changeAction(
  clientId: string,
  change: Partial<Pick<QueuedReply, 'tries' | 'attempted' | 'failure' | 'photos'>>,
): Promise<void> {
  const userId = currentUser()?.userId;
  const held = queuedAction(clientId);
  if (!userId || !held) return;
  const changed = { ...held, ...change };
  setActions(useOutbox.getState().actions.map((action) => (action === held ? changed : action)));
  await bestEffort(actionShelf.write(userId, clientId, changed));
}

export async function removeAction(clientId: string): Promise<void> {
  const userId = currentUser()?.userId;
  const held = queuedAction(clientId);
  if (!userId || !held) return;
  setActions(useOutbox.getState().actions.filter((action) => action !== held));
  await bestEffort(actionShelf.remove(userId, clientId));
  if (held.kind === 'reply') await Promise.allSettled(held.photos.map(({ id }) => deletePhoto(id)));
}

/** Gives an action that failed for good its three tries again. */
export function retryAction(clientId: string): Promise<void> {
  const action = queuedAction(clientId);
  // The server drops an upload that no reply has used for long.
  const uploadAgain = action?.kind === 'reply' && { photos: action.photos.map(({ id }) => ({ id })) };
  return changeAction(clientId, { ...uploadAgain, tries: 0, failure: null });
}

export function useActionsOf(conversationId: string): QueuedAction[] {
  return useOutbox(
    useShallow(({ actions }) => actions.filter((action) => action.conversationId === conversationId)),
  );
}

const isReply = (action: QueuedAction): action is QueuedReply => action.kind === 'reply';

export function useFailedReplies(): QueuedReply[] {
  return useOutbox(useShallow(({ actions }) => actions.filter(isReply).filter(({ failure }) => failure)));
}

export function usePendingActionCount(): number {
  return useOutbox(({ actions }) => actions.filter(({ failure }) => !failure).length);
}
