import { historyOf, useHistories } from './histories';
import { onAccessLost } from '@/stores/inbox/inbox';
import { useSession } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { storedActions } from './actions';
import { changeDraft, draftedIds, loadDrafts, resetDrafts, storedDrafts } from './drafts';
import { checkUnlistedDrafts, forgetErased, keepDraftAsUnsent } from './lostConversations';
import { deleteFiles, loadQueue, removeAction, resetQueue, useQueue } from './queue';
import { cancelBackOffs, runQueue } from './queueRunner';
import { setAsideStoredReplies } from './staleReplies';

/** A request whose answers were all lost may still have got through. */
function dropFailuresThatGotThrough(): void {
  for (const { clientId, conversationId, failure } of useQueue.getState().actions) {
    const { messages, dismissals, followUpMarks } = historyOf(conversationId);
    if (failure && [...messages, ...dismissals, ...followUpMarks].some((item) => item.clientId === clientId))
      void removeAction(clientId);
  }
}

function sendNow(): void {
  cancelBackOffs();
  runQueue();
}

async function eraseUnsent(userId: string): Promise<void> {
  const unsent = [
    ...(await storedActions.readAll(userId)).values(),
    ...(await storedDrafts.readAll(userId)).values(),
  ];
  await Promise.all([storedActions.clear(userId), storedDrafts.clear(userId)]);
  await Promise.all(unsent.filter((item) => 'photos' in item).map(deleteFiles));
}

export const queueFeature: Feature = {
  async load({ userId }) {
    const isNewSignIn = useSession.getState().status === 'signedOut';
    if (isNewSignIn) await setAsideStoredReplies(userId);
    await Promise.all([loadQueue(userId), loadDrafts(userId)]);
  },
  start() {
    // While the cached rows are there, each draft notes its client's name, which release 0.1 did not store.
    for (const id of draftedIds()) changeDraft(id);
    return [
      onAccessLost(({ id, contact }) => void keepDraftAsUnsent(id, contact.name)),
      useHistories.subscribe(dropFailuresThatGotThrough),
      useQueue.subscribe(() => {
        dropFailuresThatGotThrough();
        runQueue();
      }),
      cancelBackOffs,
    ];
  },
  events: { 'conversation:erased': ({ conversationId }) => void forgetErased(conversationId) },
  onResync: sendNow,
  afterResync: checkUnlistedDrafts,
  onNetworkChange: sendNow,
  reset() {
    resetQueue();
    resetDrafts();
  },
  // After a 401, unsent replies and drafts stay on the phone, for when the same person returns.
  onSignOut: (userId, { byChoice }) => (byChoice ? eraseUnsent(userId) : undefined),
};
