import type { ConversationRow } from '@sales-chat/core';
import { useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { mustStayInView, offScreenSeqs } from '@/stores/conversation/seen';
import { isEdgeSeen } from '@/stores/conversation/sightings';
import { indexOfMessage, type ScrollTarget, type TimelineItem } from '@/stores/conversation/timeline';
import { sightingOf } from '@/stores/conversation/watching';
import { useCovers } from '@/stores/shared/overlays';
import { JUMP_BUTTON_REACH } from './JumpButton';
import { ROUNDING, Scroller } from './Scroller';
import type { RenderedItems } from './useRenderedItems';
import { useWatch } from './useWatch';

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

/** Moves the list to its target, follows new messages, and reports which are in view. */
export function useTimelineScroll(row: ConversationRow, items: RenderedItems): TimelineScroll {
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

  function offsetOfTarget(): number {
    const item = rendered[indexOfMessage(rendered, ({ seq }) => seq === target.seq)];
    if (target.kind === 'end' || !item) return scroller.maxOffset;
    const top = scroller.topOf(item.key, 'outer');
    if (target.kind === 'found') return top - SPACE_ABOVE_FOUND;
    if (target.kind === 'waiting' || !isTopSeen(item)) return top;
    // A message that is taller than the view is shown a page at a time, down to its end.
    const page = scroller.viewHeight - JUMP_BUTTON_REACH;
    return Math.max(top, Math.min(scroller.offset + page, scroller.bottomOf(item.key) - page));
  }

  /** How far following may go. Asking for the end, as an answer does, lets go of the messages up to then. */
  function followLimit(): number {
    const held = rendered.find(
      (item) =>
        item.type === 'message' &&
        (target.kind !== 'end' || item.message.seq > target.seq) &&
        mustStayInView(row, item.message) &&
        scroller.bottomOf(item.key) > scroller.offset,
    );
    return held ? Math.max(scroller.offset, scroller.topOf(held.key, 'inner')) : Infinity;
  }

  /** Returns whether the list should stay at the end from here on. */
  function move(): boolean {
    if (reachedTarget.current !== target) {
      reachedTarget.current = target;
      scroller.scrollTo(offsetOfTarget());
      return target.kind === 'end';
    }
    if (!scroller.isFollowing || !scroller.isLeftBehind) return scroller.isFollowing;
    if (!reachesEnd) return false;
    const limit = followLimit();
    scroller.scrollTo(limit);
    return limit >= scroller.maxOffset - ROUNDING;
  }

  function isUnseenAbove(firstInView: TimelineItem | undefined): boolean {
    const seqs = new Set(offScreenSeqs(row));
    const [lowest = Infinity] = seqs;
    if (lowest < segment.firstSeq) return true;
    const index = indexOfMessage(segment.items, ({ seq }) => seqs.has(seq));
    if (index < 0 || !firstInView) return false;
    if (segment.items[index] !== firstInView) return index < segment.items.indexOf(firstInView);
    return !isTopSeen(firstInView) && scroller.topOf(firstInView.key, 'inner') < scroller.offset - ROUNDING;
  }

  /** A toast lies over the top of the view, and the jump button over the end that it points to. */
  function covered(): { top: number; bottom: number } {
    const underToast = useCovers.getState().toastEdge - scroller.topInWindow;
    const hasMoreBelow = !reachesEnd || scroller.offset < scroller.maxOffset - ROUNDING;
    return {
      top: Math.max(underToast, position.isUnseenAbove ? JUMP_BUTTON_REACH : 0),
      bottom: hasMoreBelow && !position.isUnseenAbove ? JUMP_BUTTON_REACH : 0,
    };
  }

  const settle = useWatch(row.id, () => {
    if (scroller.viewHeight === 0) return null;
    scroller.catchUp();
    const lacksWaitLine =
      reachedTarget.current !== target && target.kind === 'waiting' && waitLineSeq !== target.seq;
    if (lacksWaitLine && offsetOfTarget() < scroller.maxOffset - ROUNDING) {
      setWaitLine(lineAtTarget);
      return null;
    }
    const wantsEnd = move();
    // After a stall a message may come ahead of earlier ones. Following goes on once those have been fetched.
    if (!(items.wantsNewer && position.isAtEnd)) scroller.noteAtRest(reachesEnd, wantsEnd);

    const inView = scroller.inView(
      rendered.map(({ key }) => key),
      covered(),
    );
    const [first, last] = [inView[0]?.index ?? 0, inView.at(-1)?.index ?? rendered.length - 1];
    if (rendersSpare.current || scroller.hasReaderMoved) items.renderAround(first, last);
    const now = {
      isAtEnd: scroller.isFollowing,
      isUnseenAbove: isUnseenAbove(rendered[first]),
      overflows: scroller.maxOffset > 0,
    };
    if (!shallow(position, now)) setPosition(now);
    if (scroller.isMoving) return null;
    return inView.flatMap(({ index, ...edges }) => {
      const item = rendered[index];
      return item?.type === 'message' ? { message: item.message, ...edges } : [];
    });
  });

  useEffect(() => {
    const timer = setTimeout(() => {
      rendersSpare.current = true;
      settle();
    }, SPARE_ITEMS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [settle]);

  return { ...position, scroller, waitLineSeq, settle };
}

function isTopSeen(item: TimelineItem): boolean {
  const sighting = item.type === 'message' ? sightingOf(item.message) : undefined;
  return sighting !== undefined && isEdgeSeen(sighting.top);
}
