import { MutationCache, QueryCache, QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { request } from '@/services/api/client';
import { defineCache, delayedSave, SOLE_RECORD } from '@/services/storage/recordStore';
import { logUnexpected } from '@/utils/errors';
import { vibrate } from '@/utils/vibrate';
import type { Feature } from './feature';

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

/** Begins the key of each query whose last answer is kept on the phone. */
const CACHED = 'cached';

const cachedQueries = defineCache<PersistedClient>('queries');

const saveQueriesSoon = delayedSave((userId: string, client: PersistedClient) =>
  cachedQueries.write(userId, SOLE_RECORD, client),
);

// TanStack's own AsyncStorage persister cannot cancel a delayed write, which would then outlive a sign-out.
const persisterOf = (userId: string): Persister => ({
  persistClient: (client) => saveQueriesSoon(userId, client),
  restoreClient: async () => (await cachedQueries.readAll(userId)).get(SOLE_RECORD),
  removeClient: () => cachedQueries.clear(userId),
});

export const queriesFeature: Feature = {
  load: ({ userId }) =>
    persistQueryClientRestore({ queryClient, persister: persisterOf(userId), maxAge: Infinity }),
  start: ({ userId }) => [
    persistQueryClientSubscribe({
      queryClient,
      persister: persisterOf(userId),
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === CACHED && state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    }),
    saveQueriesSoon.cancel,
  ],
  onRoleChange: () => void queryClient.resetQueries({ queryKey: [CACHED] }),
  onBackground: saveQueriesSoon.flush,
  reset: () => queryClient.clear(),
};

interface CachedList<Item> {
  useList: () => UseQueryResult<Item[]>;
  items: () => Item[];
  /** Never rejects: a failure is in the query's state. */
  refresh: () => Promise<void>;
  /** Takes an item from an event, or from the answer to a change. */
  upsert: (item: Item) => void;
}

/** The API's list at `path`, which is there after an offline launch too. It is fetched only if `isAllowed`. */
export function defineCachedList<Item>(
  path: string,
  idOf: (item: Item) => string,
  isAllowed: () => boolean,
): CachedList<Item> {
  const queryKey = [CACHED, path];
  const query = { queryKey, queryFn: async () => (await request<{ items: Item[] }>('GET', path)).items };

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

  return {
    useList: () => useQuery({ ...query, enabled: isAllowed }),
    items: () => queryClient.getQueryData<Item[]>(queryKey) ?? [],
    refresh,
    upsert,
  };
}
