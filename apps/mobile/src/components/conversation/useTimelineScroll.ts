import { useNavigation } from '@react-navigation/native';
import type { ConversationRow } from '@sales-chat/core';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { shallow } from 'zustand/shallow';
import type { History } from '@/stores/conversation/historyMerge';
import { noteOnScreen, notesOf, unseenSeqs } from '@/stores/conversation/seen';
import { indexOfMessage, type ScrollTarget, type TimelineItem } from '@/stores/conversation/timeline';
import { useCovers } from '@/stores/shared/overlays';
import { ROUNDING, Scroller } from './Scroller';
import type { DrawnItems } from './useDrawnItems';

/** Items beyond the screen are drawn this much later, so that opening draws no more than it shows. */
const SPARE_ITEMS_DELAY_MS = 400;
/** How much of what led up to a found message is shown above it. */
const FOUND_LEAD = 72;

interface Position {
  isAtEnd: boolean;
  /** Whether the first waiting message that was never on screen lies above the view. */
  isUnseenAbove: boolean;
  overflows: boolean;
}

interface TimelineScroll extends Position {
  scroller: Scroller;
  /** The message under "Waiting since", which is drawn only if the waiting messages did not all fit. */
  waitLineSeq: number | undefined;
  /** Call after any scroll or change of size. */
  settle: () => void;
}

/** Moves the list to its spot, follows new messages, and notes which have been on screen. */
export function useTimelineScroll(row: ConversationRow, history: History, items: DrawnItems): TimelineScroll {
  const { stretch, drawn, spot, reachesEnd } = items;
  const [scroller] = useState(() => new Scroller());
  const [position, setPosition] = useState<Position>({
    isAtEnd: true,
    isUnseenAbove: false,
    overflows: false,
  });
  const lineAtSpot = { seq: spot.seq, waitingFromSeq: row.waitingFromSeq };
  // More than a screenful is known not to fit, and need not be laid out twice to find that out.
  const [waitLine, setWaitLine] = useState(spot.kind === 'waiting' && !reachesEnd ? lineAtSpot : undefined);
  const waitLineSeq = waitLine?.waitingFromSeq === row.waitingFromSeq ? waitLine.seq : undefined;
  const reachedSpot = useRef<ScrollTarget>(null);
  const drawsSpare = useRef(false);
  const unseen = (): Set<number> => new Set(unseenSeqs(row, history, notesOf(row.id)));

  function offsetOfSpot(): number {
    const item = drawn[indexOfMessage(drawn, ({ seq }) => seq === spot.seq)];
    if (spot.kind === 'end' || !item) return scroller.maxOffset;
    return scroller.topOf(item.key, 'outer') - (spot.kind === 'found' ? FOUND_LEAD : 0);
  }

  /** Following must never carry a message past the top before anyone could read it. */
  function wouldSkipUnseen(): boolean {
    const seqs = unseen();
    return drawn.some((item) => {
      if (item.type !== 'message' || !seqs.has(item.message.seq)) return false;
      const top = scroller.topOf(item.key, 'inner');
      return top >= scroller.offset - ROUNDING && top < scroller.maxOffset - ROUNDING;
    });
  }

  /** Returns whether the list should stay at the end from here on. */
  function move(): boolean {
    if (reachedSpot.current !== spot) {
      reachedSpot.current = spot;
      scroller.scrollTo(offsetOfSpot());
      return spot.kind === 'end';
    }
    if (!scroller.isFollowing || !scroller.isLeftBehind) return scroller.isFollowing;
    if (!reachesEnd || wouldSkipUnseen()) return false;
    scroller.scrollTo(scroller.maxOffset);
    return true;
  }

  function isUnseenAbove(firstInView: TimelineItem | undefined): boolean {
    const seqs = unseen();
    const [lowest = Infinity] = seqs;
    const index = indexOfMessage(stretch.items, ({ seq }) => seqs.has(seq));
    return (
      lowest < stretch.firstSeq ||
      (index >= 0 && index < stretch.items.findIndex((item) => item === firstInView))
    );
  }

  const isWatched = useIsWatched();
  const settle = useLatestCallback(() => {
    if (scroller.viewHeight === 0) return;
    scroller.catchUp();
    const lacksWaitLine = reachedSpot.current !== spot && spot.kind === 'waiting' && waitLineSeq !== spot.seq;
    if (lacksWaitLine && offsetOfSpot() < scroller.maxOffset - ROUNDING) return setWaitLine(lineAtSpot);
    scroller.rest(reachesEnd, move());

    const inView = scroller.inView(
      drawn.map(({ key }) => key),
      useCovers.getState().toastEdge,
    );
    if (isWatched() && !scroller.isMoving) {
      const readable = inView.flatMap(({ index, isReadable }) => (isReadable && drawn[index]) || []);
      noteOnScreen(
        row.id,
        readable.flatMap((item) => (item.type === 'message' ? item.message : [])),
      );
    }
    const [first, last] = [inView[0]?.index ?? 0, inView.at(-1)?.index ?? drawn.length - 1];
    if (drawsSpare.current || scroller.hasReaderMoved) items.drawAround(first, last);
    const now = {
      isAtEnd: scroller.isFollowing,
      isUnseenAbove: isUnseenAbove(drawn[first]),
      overflows: scroller.maxOffset > 0,
    };
    if (!shallow(position, now)) setPosition(now);
  });

  useLayoutEffect(settle);
  useOnWatchedChange(settle);
  useEffect(() => {
    const timer = setTimeout(() => {
      drawsSpare.current = true;
      settle();
    }, SPARE_ITEMS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [settle]);

  return { ...position, scroller, waitLineSeq, settle };
}

/** Returns a check of whether anyone can see this screen: it is on top, nothing covers it, and the app is in front. */
function useIsWatched(): () => boolean {
  const navigation = useNavigation();
  return () =>
    navigation.isFocused() &&
    useCovers.getState().count === 0 &&
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive';
}

function useOnWatchedChange(onChange: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Not at once: one cover may be giving way to another, and the list may be about to move.
    const changeSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(onChange);
    };
    const appState = AppState.addEventListener('change', changeSoon);
    const stops = [useCovers.subscribe(changeSoon), navigation.addListener('focus', changeSoon)];
    return () => {
      clearTimeout(timer);
      appState.remove();
      stops.forEach((stop) => stop());
    };
  }, [navigation, onChange]);
}
