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
import { fetchPage, useHistory, type PageQuery } from '@/stores/conversation/histories';
import { isUnchecked } from '@/stores/conversation/historyMerge';
import { useActionsOf } from '@/stores/conversation/queue';
import { overlookedMessages } from '@/stores/conversation/seen';
import { openingTarget, type ScrollTarget, type TimelineItem } from '@/stores/conversation/timeline';
import { useConnection, useIsOffline } from '@/stores/shared/connection';
import { JumpButton } from './JumpButton';
import type { Scroller } from './Scroller';
import { DayLine, TimelineEntry, TimelineRow } from './TimelineRow';
import { useJumps, type Jumps } from './useJumps';
import type { FirstLoad } from './useOpenConversation';
import { useRenderedItems } from './useRenderedItems';
import { useTimelineScroll } from './useTimelineScroll';

/** The first child holds the spinner for older messages, which comes and goes, so it must not be the anchor. */
const KEEP_POSITION = { minIndexForVisible: 1 };

interface TimelineProps {
  ref: Ref<Jumps>;
  row: ConversationRow;
  foundSeq: number | undefined;
  firstLoad: FirstLoad;
}

/** A plain scroll view over the items near the reader. A recycling list guesses heights, and jumps when it is wrong. */
export function Timeline({ ref, row, foundSeq, firstLoad }: TimelineProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const isOffline = useIsOffline();
  const history = useHistory(row.id);
  const actions = useActionsOf(row.id);
  const getOpeningTarget = (): ScrollTarget => openingTarget(row, history, foundSeq);
  const items = useRenderedItems(row.id, actions, getOpeningTarget);
  const { segment, rendered, target } = items;
  const { scroller, settle, waitLineSeq, isAtEnd, isUnseenAbove, overflows } = useTimelineScroll(row, items);
  const { setFrame, setList } = scroller;
  const jumps = useJumps({ row, items, scroller, getOpeningTarget, firstLoad });
  useImperativeHandle(ref, () => jumps, [jumps]);

  const unchecked = rendered.flatMap((item) =>
    item.type === 'message' && isUnchecked(history, item.message) ? item.message.seq : [],
  );
  usePaging(row.id, 'around', unchecked[0] ?? null);
  const older = usePaging(row.id, 'before', items.wantsOlder ? segment.firstSeq : null);
  const newer = usePaging(row.id, 'after', items.wantsNewer ? segment.lastSeq : null);
  const lacksNewer = items.wantsNewer || (items.reachesEnd && isOffline && segment.lastSeq < row.lastSeq);

  // The oldest item's day line is drawn above the rows. An older page may remove it, which must not resize a row.
  const oldest = items.wantsOlder ? rendered[0] : undefined;
  const overlooked = useMemo(() => overlookedMessages(history, row), [history, row]);
  const rows = useMemo(
    () =>
      rendered.map((item) => {
        const seq = item.type === 'message' ? item.message.seq : null;
        return (
          <TimelineRow
            key={item.key}
            item={item}
            scroller={scroller}
            hasDayLine={item.startsDay && item !== oldest}
            waitingSince={seq === waitLineSeq ? row.unansweredSince : null}
            isFound={target.kind === 'found' && seq === target.seq}
          >
            <TimelineEntry item={item} row={row} actions={actions} overlooked={overlooked} />
          </TimelineRow>
        );
      }),
    [rendered, scroller, oldest, waitLineSeq, target, row, actions, overlooked],
  );

  return (
    <View ref={setFrame} collapsable={false} onLayout={settle} style={styles.fill}>
      <ScrollAnchor scroller={scroller} rendered={rendered}>
        <ScrollView
          key={items.listKey}
          ref={setList}
          testID="timeline"
          contentContainerStyle={styles.content}
          maintainVisibleContentPosition={overflows ? KEEP_POSITION : undefined}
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
      </ScrollAnchor>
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

interface ScrollAnchorProps {
  scroller: Scroller;
  rendered: TimelineItem[];
  children: ReactNode;
}

/** Keeps what is in view still while items above it come and go. A class, as no hook runs just before a commit. */
class ScrollAnchor extends Component<ScrollAnchorProps> {
  override getSnapshotBeforeUpdate({ scroller, rendered }: ScrollAnchorProps): null {
    scroller.saveAnchor(rendered.map(({ key }) => key));
    return null;
  }

  override componentDidUpdate(): void {
    this.props.scroller.restoreAnchor();
  }

  override render(): ReactNode {
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
