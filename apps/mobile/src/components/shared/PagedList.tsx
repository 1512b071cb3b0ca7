import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorView, LoadingView } from '@/components/ui';
import { commonStrings, describeProblem, useStrings } from '@/i18n';
import { ListEnd } from './ListEnd';
import { OrderedCell } from './OrderedCell';

// Anchoring would keep the old top row in place, and so hide a row that comes above it.
export const NO_ANCHORING = { disabled: true };

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  keyOf: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
}

/** A list that is fetched a page at a time, with its loading, error and empty states. */
export function PagedList<Item>({ query, keyOf, renderItem, empty }: PagedListProps<Item>): ReactElement {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query;
  const common = useStrings(commonStrings);
  const { bottom } = useSafeAreaInsets();
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  if (items.length === 0) {
    if (error) return <ErrorView message={describeProblem(error)} onRetry={refetch} />;
    return data ? empty : <LoadingView />;
  }
  const retry = (): void => void (hasNextPage ? fetchNextPage() : refetch());
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      CellRendererComponent={OrderedCell}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={{ paddingBottom: bottom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => hasNextPage && !isFetchingNextPage && void fetchNextPage()}
      onEndReachedThreshold={1}
      ListFooterComponent={
        hasNextPage || error ? (
          <ListEnd offlineText={common.moreOffline} error={error} onRetry={retry} />
        ) : null
      }
    />
  );
}
