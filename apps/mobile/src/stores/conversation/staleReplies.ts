import { DAY } from '@sales-chat/core';
import { serverNow } from '@/stores/shared/clock';
import { reachesClient, storedActions, type QueuedAction } from './actions';
import { changeAction, removeAction, useQueue } from './queue';
import { reportFailed } from './reportOutcome';

/** What was true when a reply was written may no longer be, so after this long its author decides. */
const MAX_REPLY_AGE_MS = DAY;

const isWaitingToLeave = (action: QueuedAction): boolean => reachesClient(action) && !action.failure;

/** Lists as unsent each reply that has waited too long, with the later ones that were meant to follow it. */
export function setAsideOldReplies(busyConversations: ReadonlySet<string>): void {
  const waiting = useQueue.getState().actions.filter(isWaitingToLeave);
  const isOld = ({ queuedAt }: QueuedAction): boolean => serverNow() - queuedAt > MAX_REPLY_AGE_MS;
  const firstOld = waiting.find((action) => isOld(action) && !busyConversations.has(action.conversationId));
  if (!firstOld) return;

  // The last goes first: each change runs the queue again, which must not find a later reply free to leave.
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
