import { Image } from 'expo-image';
import { conversationPath, request } from '@/services/api/client';
import { eraseRow, onAccessLost, useInbox } from '@/stores/inbox/inbox';
import { useSession } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { bestEffort } from '@/utils/errors';
import { storedActions } from './actions';
import { loadDrafts, resetDrafts, storedDrafts } from './drafts';
import {
  editHistories,
  historyOf,
  loadHistories,
  receiveDismissal,
  receiveFollowUpMark,
  receiveMessage,
  saveHistoriesSoon,
  useHistories,
} from './histories';
import { checkUnlistedDrafts, forgetUnsent, keepDraftAsUnsent } from './lostConversations';
import { dropSpareHistories, markHistoriesStale, prefetchSoon, prefetchWaitingHistories } from './prefetch';
import { deleteFiles, loadQueue, removeAction, resetQueue, useQueue } from './queue';
import { cancelBackOffs, runQueue, setAsideStoredReplies } from './queueRunner';
import { forgetSeenNotes, loadSeenNotes, saveSeenNotesSoon, storedSeenNotes, useSeenNotes } from './seen';
import { useWatching } from './watching';

function saveNow(): void {
  saveHistoriesSoon.flush();
  saveSeenNotesSoon.flush();
}

function forgetHistory(id: string): void {
  // Photos are cached only for a conversation that was read here, and cannot be dropped one by one.
  if (useSeenNotes.getState().notes.has(id))
    void bestEffort(Image.clearMemoryCache(), Image.clearDiskCache());
  if (useHistories.getState().histories.has(id)) editHistories((histories) => histories.delete(id));
  forgetSeenNotes(id);
  saveNow();
}

export async function eraseConversation(id: string): Promise<void> {
  await request('DELETE', conversationPath(id));
  eraseRow(id);
  forgetHistory(id);
}

export const historyFeature: Feature = {
  load: ({ userId }) => loadSeenNotes(userId),
  start({ userId }) {
    // The first screen needs no history, so it does not wait for them.
    const loading = setTimeout(() => void bestEffort(loadHistories(userId).then(dropSpareHistories)));
    return [
      () => clearTimeout(loading),
      useInbox.subscribe(({ data }, before) => {
        if (data.known === before.data.known) return;
        dropSpareHistories();
        prefetchSoon();
      }),
      useHistories.subscribe(() => saveHistoriesSoon(userId)),
      useSeenNotes.subscribe(() => saveSeenNotesSoon(userId)),
      prefetchSoon.cancel,
      saveHistoriesSoon.cancel,
      saveSeenNotesSoon.cancel,
    ];
  },
  events: {
    'message:new': receiveMessage,
    'message:updated': receiveMessage,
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
    useWatching.setState(useWatching.getInitialState());
  },
  onSignOut: storedSeenNotes.clear,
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
  start: ({ userId }) => [
    storedActions.watch(userId, () => void bestEffort(loadQueue(userId))),
    storedDrafts.watch(userId, () => void bestEffort(loadDrafts(userId))),
    onAccessLost(({ id, contact }) => void keepDraftAsUnsent(id, contact.name)),
    useHistories.subscribe(dropFailuresThatGotThrough),
    useQueue.subscribe(() => {
      dropFailuresThatGotThrough();
      runQueue();
    }),
    cancelBackOffs,
  ],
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
