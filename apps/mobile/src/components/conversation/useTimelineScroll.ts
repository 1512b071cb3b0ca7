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
import type { RenderedItems } from './useRenderedItems';

/** Items beyond the screen are rendered this much later, so that a conversation opens sooner. */
const SPARE_ITEMS_DELAY_MS = 400;
/** How much of what led up to a found message is shown above it. */
const SPACE_ABOVE_FOUND = 72;

interface Position {
  isAtEnd: boolean;
  /** Whether the first waiting message that was never on screen lies above the view. */
  isUnseenAbove: boolean;
  overflows: boolean;
}

interface TimelineScroll extends Position {
  scroller: Scroller;
  /** The message under "Waiting since", which is rendered only if the waiting messages did not all fit. */
  waitLineSeq: number | undefined;
  /** Call after any scroll or change of size. */
  settle: () => void;
}

/** Moves the list to its target, follows new messages, and notes which have been on screen. */
export function useTimelineScroll(
  row: ConversationRow,
  history: History,
  items: RenderedItems,
): TimelineScroll {
  const { segment, rendered, target, reachesEnd } = items;
  const [scroller] = useState(() => new Scroller());
  const [position, setPosition] = useState<Position>({
    isAtEnd: true,
    isUnseenAbove: false,
    overflows: false,
  });
  const lineAtTarget = { seq: target.seq, waitingFromSeq: row.waitingFromSeq };
  // More than a screenful is known not to fit, and need not be laid out twice to find that out.
  const [waitLine, setWaitLine] = useState(
    target.kind === 'waiting' && !reachesEnd ? lineAtTarget : undefined,
  );
  const waitLineSeq = waitLine?.waitingFromSeq === row.waitingFromSeq ? waitLine.seq : undefined;
  const reachedTarget = useRef<ScrollTarget>(null);
  const rendersSpare = useRef(false);
  const unseen = (): Set<number> => new Set(unseenSeqs(row, history, notesOf(row.id)));

  function offsetOfTarget(): number {
    const item = rendered[indexOfMessage(rendered, ({ seq }) => seq === target.seq)];
    if (target.kind === 'end' || !item) return scroller.maxOffset;
    return scroller.topOf(item.key, 'outer') - (target.kind === 'found' ? SPACE_ABOVE_FOUND : 0);
  }

  /** Following must never carry a message past the top before anyone could read it. */
  function wouldSkipUnseen(): boolean {
    const seqs = unseen();
    return rendered.some((item) => {
      if (item.type !== 'message' || !seqs.has(item.message.seq)) return false;
      const top = scroller.topOf(item.key, 'inner');
      return top >= scroller.offset - ROUNDING && top < scroller.maxOffset - ROUNDING;
    });
  }

  /** Returns whether the list should stay at the end from here on. */
  function move(): boolean {
    if (reachedTarget.current !== target) {
      reachedTarget.current = target;
      scroller.scrollTo(offsetOfTarget());
      return target.kind === 'end';
    }
    if (!scroller.isFollowing || !scroller.isLeftBehind) return scroller.isFollowing;
    if (!reachesEnd || wouldSkipUnseen()) return false;
    scroller.scrollTo(scroller.maxOffset);
    return true;
  }

  function isUnseenAbove(firstInView: TimelineItem | undefined): boolean {
    const seqs = unseen();
    const [lowest = Infinity] = seqs;
    const index = indexOfMessage(segment.items, ({ seq }) => seqs.has(seq));
    return (
      lowest < segment.firstSeq ||
      (index >= 0 && index < segment.items.findIndex((item) => item === firstInView))
    );
  }

  const navigation = useNavigation();
  const settle = useLatestCallback(() => {
    if (scroller.viewHeight === 0) return;
    scroller.catchUp();
    const lacksWaitLine =
      reachedTarget.current !== target && target.kind === 'waiting' && waitLineSeq !== target.seq;
    if (lacksWaitLine && offsetOfTarget() < scroller.maxOffset - ROUNDING) return setWaitLine(lineAtTarget);
    scroller.noteAtRest(reachesEnd, move());

    const inView = scroller.inView(
      rendered.map(({ key }) => key),
      useCovers.getState().toastEdge,
    );
    if (navigation.isFocused() && isUncoveredInForeground() && !scroller.isMoving) {
      const readable = inView.flatMap(({ index, isReadable }) => (isReadable && rendered[index]) || []);
      noteOnScreen(
        row.id,
        readable.flatMap((item) => (item.type === 'message' ? item.message : [])),
      );
    }
    const [first, last] = [inView[0]?.index ?? 0, inView.at(-1)?.index ?? rendered.length - 1];
    if (rendersSpare.current || scroller.hasReaderMoved) items.renderAround(first, last);
    const now = {
      isAtEnd: scroller.isFollowing,
      isUnseenAbove: isUnseenAbove(rendered[first]),
      overflows: scroller.maxOffset > 0,
    };
    if (!shallow(position, now)) setPosition(now);
  });

  useLayoutEffect(settle);
  useOnVisibilityChange(settle);
  useEffect(() => {
    const timer = setTimeout(() => {
      rendersSpare.current = true;
      settle();
    }, SPARE_ITEMS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [settle]);

  return { ...position, scroller, waitLineSeq, settle };
}

function isUncoveredInForeground(): boolean {
  const { currentState } = AppState;
  return useCovers.getState().count === 0 && currentState !== 'background' && currentState !== 'inactive';
}

/** Calls `onChange` when the screen may have come into view: by navigation, a closed sheet or the app's return. */
function useOnVisibilityChange(onChange: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Not at once: a sheet may be closing only to open a dialog, and the list may be about to move.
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
