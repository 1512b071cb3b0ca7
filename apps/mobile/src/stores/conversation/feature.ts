import { Image } from 'expo-image';
import { historyApi } from '@/services/api/history';
import { eraseRow, onAccessLost, useInbox } from '@/stores/inbox/inbox';
import { useSession } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { bestEffort } from '@/utils/errors';
import { storedActions } from './actions';
import { changeDraft, draftedIds, loadDrafts, resetDrafts, storedDrafts } from './drafts';
import {
  editHistories,
  historyOf,
  loadCachedHistories,
  receiveDismissal,
  receiveFollowUpMark,
  receiveMessage,
  saveHistoriesSoon,
  storedHistories,
  useHistories,
} from './histories';
import { checkUnlistedDrafts, forgetUnsent, keepDraftAsUnsent } from './lostConversations';
import { dropSpareHistories, markHistoriesStale, prefetchSoon, prefetchWaitingHistories } from './prefetch';
import { deleteFiles, loadQueue, removeAction, resetQueue, useQueue } from './queue';
import { cancelBackOffs, runQueue, setAsideStoredReplies } from './queueRunner';
import { forgetSeenNotes, loadSeenNotes, saveSeenNotesSoon, storedSeenNotes, useSeenNotes } from './seen';

function saveNow(): void {
  saveHistoriesSoon.flush();
  saveSeenNotesSoon.flush();
}

function forgetHistory(id: string): void {
  // Photos are cached only for a conversation that was read here, and cannot be dropped one by one.
  if (useSeenNotes.getState().notes.has(id))
    void bestEffort(Image.clearMemoryCache(), Image.clearDiskCache());
  if (useHistories.getState().histories.has(id)) editHistories((histories) => histories.delete(id));
  forgetSeenNotes([id]);
  saveNow();
}

export async function eraseConversation(id: string): Promise<void> {
  await historyApi.erase(id);
  eraseRow(id);
  forgetHistory(id);
}

export const historyFeature: Feature = {
  load: async (user) => void (await Promise.all([loadCachedHistories(user), loadSeenNotes(user)])),
  start: () => [
    useInbox.subscribe(({ data }, before) => {
      if (data.known === before.data.known) return;
      dropSpareHistories();
      prefetchSoon();
    }),
    useHistories.subscribe(saveHistoriesSoon),
    prefetchSoon.cancel,
    saveHistoriesSoon.cancel,
    saveSeenNotesSoon.cancel,
  ],
  events: {
    'message:new': (message) => receiveMessage(message),
    'message:updated': (message) => receiveMessage(message),
    'dismissal:updated': receiveDismissal,
    'follow-up:marked': receiveFollowUpMark,
    'conversation:erased': ({ conversationId }) => forgetHistory(conversationId),
  },
  onResync: markHistoriesStale,
  afterResync: prefetchWaitingHistories,
  onBackground: saveNow,
  reset() {
    useHistories.setState({ histories: new Map() });
    useSeenNotes.setState({ notes: new Map() });
  },
  eraseCache: (userId) => Promise.all([storedHistories.clear(userId), storedSeenNotes.clear(userId)]),
};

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
  events: { 'conversation:erased': ({ conversationId }) => void forgetUnsent(conversationId) },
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
