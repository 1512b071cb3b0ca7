import { useInbox } from '@/stores/inbox/inbox';
import type { Feature } from '@/stores/shared/feature';
import { loadCachedHistories, saveHistoriesSoon, storedHistories } from './cache';
import { receiveDismissal, receiveMessage, useHistories } from './histories';
import { dropSpareHistories, markHistoriesStale, prefetchSoon, prefetchWaitingHistories } from './prefetch';

export const historyFeature: Feature = {
  load: loadCachedHistories,
  start: () => [
    useInbox.subscribe(({ data }, before) => {
      if (data.known === before.data.known) return;
      dropSpareHistories();
      prefetchSoon();
    }),
    useHistories.subscribe(saveHistoriesSoon),
    prefetchSoon.cancel,
    saveHistoriesSoon.cancel,
  ],
  events: {
    'message:new': (message) => receiveMessage(message),
    'message:updated': (message) => receiveMessage(message),
    'dismissal:updated': receiveDismissal,
  },
  onResync: markHistoriesStale,
  afterResync: prefetchWaitingHistories,
  onBackground: saveHistoriesSoon.flush,
  reset: () => useHistories.setState({ histories: new Map() }),
  eraseCache: storedHistories.clear,
};
