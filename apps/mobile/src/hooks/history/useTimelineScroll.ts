import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { TimelineItem } from '@/stores/timeline/timeline';

/** Within this distance of the end, the list follows new messages. */
const FOLLOW_DISTANCE = 80;
/** A message counts as displayed once this much of it, or all of a smaller one, has been in view. */
const MIN_SHOWN_HEIGHT = 44;

type List = FlashListRef<TimelineItem>;

export interface TimelineScroll {
  listRef: RefObject<List | null>;
  listProps: Pick<FlashListProps<TimelineItem>, 'onScroll' | 'onContentSizeChange' | 'onCommitLayoutEffect'>;
  /** Every message that has been on screen since the conversation was opened. */
  displayedSeqs: ReadonlySet<number>;
  isAtEnd: boolean;
  scrollToEnd: () => void;
}

// The list's own viewability reports go by index, and miss a message that takes another's place.
function seqsInView(list: List, isAtEnd: boolean): number[] {
  const items = list.props.data ?? [];
  const { height: windowHeight } = list.getWindowSize();
  const endTop = list.getChildContainerDimensions().height - windowHeight;
  const scrolledTop = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const top = isAtEnd ? endTop : scrolledTop;
  return items.flatMap((item, index) => {
    const layout = item.type === 'message' ? list.getLayout(index) : undefined;
    if (!layout || item.type !== 'message') return [];
    const shown = Math.min(layout.y + layout.height, top + windowHeight) - Math.max(layout.y, top);
    return shown > 0 && shown >= Math.min(layout.height - 1, MIN_SHOWN_HEIGHT) ? item.message.seq : [];
  });
}

export function useTimelineScroll(): TimelineScroll {
  const listRef = useRef<List>(null);
  const position = useRef({ offset: 0, isAtEnd: true, laidOutSize: '' });
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [displayedSeqs, setDisplayedSeqs] = useState<ReadonlySet<number>>(new Set());

  const noteDisplayed = useCallback((): void => {
    const list = listRef.current;
    if (!list || !position.current.laidOutSize) return;
    const seqs = seqsInView(list, position.current.isAtEnd);
    setDisplayedSeqs((known) => (seqs.every((seq) => known.has(seq)) ? known : new Set([...known, ...seqs])));
  }, []);

  const follow = useCallback((): void => {
    if (position.current.isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    noteDisplayed();
  }, [noteDisplayed]);

  const scrollToEnd = useCallback((): void => {
    position.current.isAtEnd = true;
    setIsAtEnd(true);
    follow();
  }, [follow]);

  const listProps = useMemo(() => {
    const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const before = position.current;
      const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height <= FOLLOW_DISTANCE;
      // Content that grows also leaves the end behind, but only the reader moves the list up.
      const isAtEndNow = isNearEnd || (before.isAtEnd && contentOffset.y >= before.offset);
      position.current = { ...before, offset: contentOffset.y, isAtEnd: isAtEndNow };
      setIsAtEnd(isAtEndNow);
      noteDisplayed();
    };
    const onCommitLayoutEffect = (): void => {
      const list = listRef.current;
      if (!list) return;
      const size = `${list.getWindowSize().height} ${list.getChildContainerDimensions().height}`;
      if (size === position.current.laidOutSize) return noteDisplayed();
      position.current.laidOutSize = size;
      follow();
    };
    return { onScroll, onCommitLayoutEffect, onContentSizeChange: follow };
  }, [follow, noteDisplayed]);

  return { listRef, listProps, displayedSeqs, isAtEnd, scrollToEnd };
}
