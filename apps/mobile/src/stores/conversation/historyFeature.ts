import { Image } from 'expo-image';
import { eraseRow, useInbox } from '@/stores/inbox/inbox';
import { historyApi } from '@/services/api/history';
import type { Feature } from '@/stores/shared/feature';
import { bestEffort } from '@/utils/errors';
import { loadCachedHistories, saveHistoriesSoon, storedHistories } from './historyCache';
import {
  editHistories,
  receiveDismissal,
  receiveFollowUpMark,
  receiveMessage,
  useHistories,
} from './histories';
import { dropSpareHistories, markHistoriesStale, prefetchSoon, prefetchWaitingHistories } from './prefetch';
import {
  forgetSeenNotes,
  loadSeenNotes,
  saveSeenNotesSoon,
  storedSeenNotes,
  useSeenNotes,
} from './seenNotes';

function saveNow(): void {
  saveHistoriesSoon.flush();
  saveSeenNotesSoon.flush();
}

function forgetErased(id: string): void {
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
  forgetErased(id);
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
    'conversation:erased': ({ conversationId }) => forgetErased(conversationId),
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
