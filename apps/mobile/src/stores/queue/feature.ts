import type { ConversationRow } from '@sales-chat/core';
import { deletePhoto } from '@/services/photos/photoFiles';
import { historyOf, useHistories } from '@/stores/history/histories';
import { onAccessLost } from '@/stores/inbox/inbox';
import type { Feature } from '@/stores/shared/feature';
import { bestEffort } from '@/utils/errors';
import { storedActions } from './actions';
import { changeDraft, draftOf, EMPTY_DRAFT, isBlank, loadDrafts, resetDrafts, storedDrafts } from './drafts';
import { enqueue, loadQueue, removeAction, resetQueue, useQueue } from './queue';
import { cancelBackOffs, runQueue } from './runner';

/** The conversation can no longer be opened, so its draft is listed among the unsent replies. */
function keepDraftAsUnsent(row: ConversationRow): void {
  const draft = draftOf(row.id);
  if (isBlank(draft)) return;
  const kept = enqueue(row, { kind: 'reply', seenSeq: 0, ...draft }, { code: 'forbidden' });
  void bestEffort(kept.then(() => changeDraft(row.id, EMPTY_DRAFT)));
}

/** A request whose answers were all lost may still have got through. */
function dropFailuresThatGotThrough(): void {
  for (const { clientId, conversationId, failure } of useQueue.getState().actions) {
    const { messages, dismissals } = historyOf(conversationId);
    if (failure && [...messages, ...dismissals].some((item) => item.clientId === clientId))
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
  await Promise.all(
    unsent.flatMap((item) => ('photos' in item ? item.photos : [])).map(({ id }) => deletePhoto(id)),
  );
}

export const queueFeature: Feature = {
  async load({ userId }) {
    await Promise.all([loadQueue(userId), loadDrafts(userId)]);
  },
  start: () => [
    onAccessLost(keepDraftAsUnsent),
    useHistories.subscribe(dropFailuresThatGotThrough),
    useQueue.subscribe(() => {
      dropFailuresThatGotThrough();
      runQueue();
    }),
    cancelBackOffs,
  ],
  onResync: sendNow,
  onNetworkChange: sendNow,
  reset() {
    resetQueue();
    resetDrafts();
  },
  // After a 401, unsent replies and drafts stay on the phone, for when the same person returns.
  onSignOut: (userId, { byChoice }) => (byChoice ? eraseUnsent(userId) : undefined),
};
