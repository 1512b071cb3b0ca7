import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { nextMoment } from '@/services/moments';

export interface RemoteListState<T> {
  /** Null until the first answer. */
  items: T[] | null;
  /** Why the latest load failed, if it did. */
  error: unknown;
}

export interface RemoteList<T> {
  useStore: UseBoundStore<StoreApi<RemoteListState<T>>>;
  /** Never rejects: a failure is in the state. */
  load: () => Promise<void>;
  /** Takes an item from an event or from the answer to a change. */
  upsert: (item: T) => void;
  reset: () => void;
}

export function createRemoteList<T>(
  fetchList: () => Promise<{ items: T[] }>,
  idOf: (item: T) => string,
): RemoteList<T> {
  const useStore = create<RemoteListState<T>>(() => ({ items: null, error: null }));
  let latestLoad = 0;
  /** Newer than the answer that is on its way. */
  let changedSinceAsking: T[] = [];

  const withItem = (items: T[], item: T): T[] =>
    items.some((other) => idOf(other) === idOf(item))
      ? items.map((other) => (idOf(other) === idOf(item) ? item : other))
      : [...items, item];

  return {
    useStore,
    async load() {
      const thisLoad = (latestLoad = nextMoment());
      changedSinceAsking = [];
      useStore.setState({ error: null });
      try {
        const { items } = await fetchList();
        if (thisLoad === latestLoad) useStore.setState({ items: changedSinceAsking.reduce(withItem, items) });
      } catch (error) {
        if (thisLoad === latestLoad) useStore.setState({ error });
      }
    },
    upsert(item) {
      changedSinceAsking = withItem(changedSinceAsking, item);
      useStore.setState(({ items }) => ({ items: items && withItem(items, item) }));
    },
    reset() {
      latestLoad = nextMoment();
      useStore.setState({ items: null, error: null });
    },
  };
}
