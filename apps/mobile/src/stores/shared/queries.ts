import type { User } from '@sales-chat/core';
import { MutationCache, QueryCache, QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as z from 'zod/mini';
import { defineRecordStore, SOLE_RECORD } from '@/services/storage/recordStore';
import { bestEffort, logUnexpected } from '@/utils/errors';
import { vibrate } from '@/utils/vibrate';
import type { Feature, Unsubscribe } from './feature';

/** For data that is only fetched. Socket events and resyncs say when it is stale, so no timer does. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: logUnexpected }),
  mutationCache: new MutationCache({ onError: () => vibrate('failed') }),
  defaultOptions: {
    // A request is tried even with no network, as a server on the same machine needs none.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: Infinity,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

interface StoredListOptions<Item> {
  /** Its query key, and its name on disk. */
  name: string;
  fetchList: () => Promise<{ items: Item[] }>;
  idOf: (item: Item) => string;
  storedItem: z.ZodMiniType<Item>;
  /** Whether the signed-in user may fetch it. */
  isAllowed: () => boolean;
}

export interface StoredList<Item> {
  useList: () => UseQueryResult<Item[]>;
  /** Never rejects: a failure is in the query's state. */
  refresh: () => Promise<void>;
  /** Takes an item from an event, or from the answer to a change. */
  upsert: (item: Item) => void;
  /** Loads, saves, refreshes and erases it. Spread it into the feature that owns the list. */
  feature: Feature;
}

/** A query whose last answer is kept on the phone, so that it is there after an offline launch. */
export function defineStoredList<Item>(options: StoredListOptions<Item>): StoredList<Item> {
  const { name, fetchList, idOf, storedItem, isAllowed } = options;
  const stored = defineRecordStore<Item[]>(name, 1, z.array(storedItem));
  const queryKey = [name];
  const query = { queryKey, queryFn: async () => (await fetchList()).items };

  async function refresh(): Promise<void> {
    // An answer already on its way may be older than whatever prompted this.
    await queryClient.cancelQueries({ queryKey });
    if (isAllowed()) await queryClient.query({ ...query, staleTime: 0 }).catch(() => undefined);
  }

  function upsert(item: Item): void {
    queryClient.setQueryData<Item[]>(queryKey, (items) =>
      items?.some((other) => idOf(other) === idOf(item))
        ? items.map((other) => (idOf(other) === idOf(item) ? item : other))
        : items && [...items, item],
    );
    if (queryClient.isFetching({ queryKey })) void refresh();
  }

  function saveChanges({ userId }: User): Unsubscribe {
    let saved = queryClient.getQueryData<Item[]>(queryKey);
    return queryClient.getQueryCache().subscribe(() => {
      const items = queryClient.getQueryData<Item[]>(queryKey);
      if (items === saved) return;
      saved = items;
      void bestEffort(items ? stored.write(userId, SOLE_RECORD, items) : stored.remove(userId, SOLE_RECORD));
    });
  }

  return {
    useList: () => useQuery({ ...query, enabled: isAllowed }),
    refresh,
    upsert,
    feature: {
      async load({ userId }) {
        queryClient.setQueryData(queryKey, (await stored.readAll(userId)).get(SOLE_RECORD));
      },
      start: (user) => [saveChanges(user)],
      onResync: () => void refresh(),
      onRoleChange: () => void queryClient.resetQueries({ queryKey }),
      eraseCache: stored.clear,
    },
  };
}
