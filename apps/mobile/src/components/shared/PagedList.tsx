import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadingOrError } from '@/components/ui';
import { ListEnd } from './ListEnd';
import { LIST_PROPS } from './listProps';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  keyOf: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
}

/** A list that is fetched a page at a time, with its loading, error and empty states. */
export function PagedList<Item>({ query, keyOf, renderItem, empty }: PagedListProps<Item>): ReactElement {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query;
  const { bottom } = useSafeAreaInsets();
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  if (items.length === 0) return data && !error ? empty : <LoadingOrError error={error} onRetry={refetch} />;
  const retry = (): void => void (hasNextPage ? fetchNextPage() : refetch());
  return (
    <FlashList
      {...LIST_PROPS}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      contentContainerStyle={{ paddingBottom: bottom }}
      keyboardDismissMode="on-drag"
      onEndReached={() => hasNextPage && !isFetchingNextPage && void fetchNextPage()}
      onEndReachedThreshold={1}
      ListFooterComponent={hasNextPage || error ? <ListEnd error={error} onRetry={retry} /> : null}
    />
  );
}
