import type { ConversationRow } from '@sales-chat/core';
import {
  Component,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { ListEnd } from '@/components/shared/ListEnd';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import type { QueuedAction } from '@/stores/conversation/actions';
import { fetchPage, type PageQuery } from '@/stores/conversation/histories';
import { isUnchecked, type History } from '@/stores/conversation/historyMerge';
import { overlookedMessages } from '@/stores/conversation/seen';
import { openingTarget, type ScrollTarget, type TimelineItem } from '@/stores/conversation/timeline';
import { useConnection, useIsOffline } from '@/stores/shared/connection';
import { JumpButton } from './JumpButton';
import type { Scroller } from './Scroller';
import { DayLine, TimelineEntry, TimelineRow } from './TimelineRow';
import { useDrawnItems } from './useDrawnItems';
import { useJumps, type Jumps } from './useJumps';
import type { FirstLoad } from './useOpenConversation';
import { useTimelineScroll } from './useTimelineScroll';

/** The first child is the list's top end, which is no place to keep. */
const KEEP_PLACE = { minIndexForVisible: 1 };

interface TimelineProps {
  ref: Ref<Jumps>;
  row: ConversationRow;
  history: History;
  actions: QueuedAction[];
  foundSeq: number | undefined;
  firstLoad: FirstLoad;
}

/** A plain scroll view over the items near the reader. A recycling list guesses heights, and jumps when it is wrong. */
export function Timeline({ ref, row, history, actions, foundSeq, firstLoad }: TimelineProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const isOffline = useIsOffline();
  const opening = (): ScrollTarget => openingTarget(row, history, foundSeq);
  const items = useDrawnItems(row.id, actions, opening);
  const { stretch, drawn, spot } = items;
  const { scroller, settle, waitLineSeq, isAtEnd, isUnseenAbove, overflows } = useTimelineScroll(
    row,
    history,
    items,
  );
  const { setFrame, setList } = scroller;
  const jumps = useJumps({ row, items, scroller, opening, firstLoad });
  useImperativeHandle(ref, () => jumps, [jumps]);

  const unchecked = drawn.flatMap((item) =>
    item.type === 'message' && isUnchecked(history, item.message) ? item.message.seq : [],
  );
  usePaging(row.id, 'around', unchecked[0] ?? null);
  const older = usePaging(row.id, 'before', items.wantsOlder ? stretch.firstSeq : null);
  const newer = usePaging(row.id, 'after', items.wantsNewer ? stretch.lastSeq : null);
  const lacksNewer = items.wantsNewer || (items.reachesEnd && isOffline && stretch.lastSeq < row.lastSeq);

  // An older page may show that this item does not start its day, and the line would then leave from within it.
  const oldest = items.wantsOlder ? drawn[0] : undefined;
  const overlooked = useMemo(() => overlookedMessages(history, row), [history, row]);
  const rows = useMemo(
    () =>
      drawn.map((item) => {
        const seq = item.type === 'message' ? item.message.seq : null;
        return (
          <TimelineRow
            key={item.key}
            item={item}
            scroller={scroller}
            hasDayLine={item.startsDay && item !== oldest}
            waitingSince={seq === waitLineSeq ? row.unansweredSince : null}
            isFound={spot.kind === 'found' && seq === spot.seq}
          >
            <TimelineEntry item={item} row={row} actions={actions} overlooked={overlooked} />
          </TimelineRow>
        );
      }),
    [drawn, scroller, oldest, waitLineSeq, spot, row, actions, overlooked],
  );

  return (
    <View ref={setFrame} collapsable={false} onLayout={settle} style={styles.fill}>
      <PlaceKeeper scroller={scroller} drawn={drawn}>
        <ScrollView
          key={items.listKey}
          ref={setList}
          testID="timeline"
          contentContainerStyle={styles.content}
          maintainVisibleContentPosition={overflows ? KEEP_PLACE : undefined}
          keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={1}
          onScroll={({ nativeEvent }) => {
            scroller.onScroll(nativeEvent);
            settle();
          }}
          onContentSizeChange={settle}
        >
          <View collapsable={false}>
            {items.wantsOlder && (
              <ListEnd offlineText={strings.earlierOffline} error={older.error} onRetry={older.retry} />
            )}
            {oldest && <DayLine time={oldest.time} />}
          </View>
          {rows}
          {lacksNewer && (
            <ListEnd offlineText={strings.newerOffline} error={newer.error} onRetry={newer.retry} />
          )}
        </ScrollView>
      </PlaceKeeper>
      <JumpButton
        row={row}
        isAtEnd={isAtEnd}
        isUnseenAbove={isUnseenAbove}
        onShowUnseen={jumps.showUnseen}
        onShowEnd={jumps.showEnd}
      />
    </View>
  );
}

interface Paging {
  error: unknown;
  retry: () => void;
}

/** Fetches the page on that side of `seq`, unless it is null. A failure is tried again at the next resync. */
function usePaging(conversationId: string, side: PageQuery['side'], seq: number | null): Paging {
  const isOffline = useIsOffline();
  const resyncCount = useConnection((connection) => connection.resyncCount);
  const attempt = `${seq} ${resyncCount}`;
  const [failure, setFailure] = useState<{ attempt: string; error: unknown }>();
  const hasFailed = failure?.attempt === attempt;

  useEffect(() => {
    if (seq === null || isOffline || hasFailed) return;
    fetchPage(conversationId, { side, seq }).catch((error: unknown) => setFailure({ attempt, error }));
  }, [conversationId, side, seq, isOffline, hasFailed, attempt]);

  return { error: hasFailed ? failure.error : null, retry: () => setFailure(undefined) };
}

interface PlaceKeeperProps {
  scroller: Scroller;
  drawn: TimelineItem[];
  children: ReactNode;
}

/** Keeps what is in view still while items above it come and go. A class, as no hook runs just before a commit. */
class PlaceKeeper extends Component<PlaceKeeperProps> {
  override getSnapshotBeforeUpdate({ scroller, drawn }: PlaceKeeperProps): null {
    scroller.holdPlace(drawn.map(({ key }) => key));
    return null;
  }

  override componentDidUpdate(): void {
    this.props.scroller.restorePlace();
  }

  override render(): ReactNode {
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
