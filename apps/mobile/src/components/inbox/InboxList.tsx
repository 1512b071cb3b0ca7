import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { ListEnd } from '@/components/shared/ListEnd';
import { LIST_PROPS } from '@/components/shared/listProps';
import { useInbox, useIsListWhole } from '@/stores/inbox/inbox';
import { loadNextPage, noteLastRowShown } from '@/stores/inbox/loading';
import { listName } from '@/stores/inbox/merge';
import { CENTRED, useTheme } from '@/theme';
import { InboxEmpty } from './InboxEmpty';
import { InboxRow } from './InboxRow';
import { usePullGesture } from './usePullGesture';
import { useStableOrder } from './useStableOrder';

/** A list shorter than this may not fill the screen, and so never scrolls to ask for more. */
const SCREENFUL = 20;
const DRAW_DISTANCE = 250;
const BROWSER_SCROLLING = Platform.select({
  web: { style: { overflowAnchor: 'none', overscrollBehaviorY: 'contain' } as ViewStyle },
});
/** Left alone, the list draws and measures its first screen two rows at a time. */
const OVERRIDES = { ...BROWSER_SCROLLING, initialDrawBatchSize: SCREENFUL };

const keyOf = (id: string): string => id;

interface InboxListProps {
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpen: (id: string) => void;
}

export function InboxList({ isRefreshing, onRefresh, onOpen }: InboxListProps): ReactElement {
  const { colors } = useTheme();
  const list = useRef<FlashListRef<string>>(null);
  const { ids, touchHandlers } = useStableOrder();
  const name = useInbox(({ filters }) => listName(filters));
  const range = useInbox(({ data }) => data.ranges[name]);
  const pull = usePullGesture(() => (list.current?.getAbsoluteLastScrollOffset() ?? 0) <= 0, onRefresh);
  const renderItem = useCallback<ListRenderItem<string>>(
    ({ item }) => <InboxRow id={item} onOpen={onOpen} />,
    [onOpen],
  );

  useScrollToTop(list);
  useEffect(() => noteLastRowShown(0), [name]);

  const isShort = ids.length < SCREENFUL;
  useEffect(() => {
    if (!range || isShort) void loadNextPage();
  }, [name, range, isShort]);

  return (
    <View style={styles.fill} {...pull.handlers}>
      {pull.distance > 0 && (
        <View style={[styles.pull, { height: pull.distance }]}>
          <ActivityIndicator color={colors.accentText} />
        </View>
      )}
      <View style={styles.fill} {...touchHandlers}>
        <FlashList
          key={name}
          ref={list}
          {...LIST_PROPS}
          data={ids}
          keyExtractor={keyOf}
          renderItem={renderItem}
          onScroll={() => noteLastRowShown(list.current?.computeVisibleIndices().endIndex ?? 0)}
          overrideProps={OVERRIDES}
          contentContainerStyle={ids.length === 0 ? styles.grow : undefined}
          ListEmptyComponent={InboxEmpty}
          ListFooterComponent={ids.length > 0 ? InboxFooter : undefined}
          drawDistance={DRAW_DISTANCE}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
        />
      </View>
    </View>
  );
}

function InboxFooter(): ReactElement | null {
  const error = useInbox((state) => state.error);
  return useIsListWhole() ? null : <ListEnd error={error} onRetry={loadNextPage} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  pull: { ...CENTRED, overflow: 'hidden' },
});
