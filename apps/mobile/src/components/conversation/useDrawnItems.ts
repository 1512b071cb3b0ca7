import { useMemo, useState } from 'react';
import { Dimensions } from 'react-native';
import { historyOf, useHistory } from '@/stores/conversation/histories';
import { hasMessage, newestHeldSeq } from '@/stores/conversation/historyMerge';
import type { QueuedAction } from '@/stores/conversation/actions';
import { useSession } from '@/stores/session/session';
import {
  buildSegment,
  indexOfMessage,
  type ScrollTarget,
  type TimelineItem,
  type TimelineSegment,
} from '@/stores/conversation/timeline';

const SHORTEST_ITEM_HEIGHT = 40;
/** With the strip between them, at their shortest. */
const HEADER_AND_COMPOSER_HEIGHT = 165;
/** How many items are drawn beyond each edge of the view, whenever fewer than `MIN_SPARE` are left on one. */
const SPARE = 30;
const MIN_SPARE = 16;
/** How many items are drawn at first above the one that the list opens at. */
const LEAD = 2;

interface Drawing {
  spot: ScrollTarget;
  /** The message that `start` and `end` count from, as a page that lands changes every index. */
  anchorSeq: number;
  /** Either may reach past what is on the phone. */
  range: { start: number; end: number };
  /** Rises when none of what was drawn stays, and the list starts afresh. */
  listKey: number;
}

export interface DrawnItems {
  stretch: TimelineSegment;
  /** The part of the stretch that is laid out. */
  drawn: TimelineItem[];
  spot: ScrollTarget;
  listKey: number;
  reachesEnd: boolean;
  /** Whether the drawing would go on, had the phone the messages. */
  wantsOlder: boolean;
  wantsNewer: boolean;
  goTo: (spot: ScrollTarget) => void;
  /** Takes the indexes in `drawn` of the first and last items in view. */
  drawAround: (first: number, last: number) => void;
}

const indexOfSeq = (items: TimelineItem[], wanted: number): number =>
  indexOfMessage(items, ({ seq }) => seq === wanted);

/** Only enough to fill the screen from the spot down, or up from the end if that comes first. */
function firstScreenful(spot: ScrollTarget, { items }: TimelineSegment): Drawing['range'] {
  const screenful = Math.ceil(
    (Dimensions.get('window').height - HEADER_AND_COMPOSER_HEIGHT) / SHORTEST_ITEM_HEIGHT,
  );
  const fromSpotOn = items.length - Math.max(0, indexOfSeq(items, spot.seq));
  if (spot.kind !== 'end' && fromSpotOn > screenful) return { start: -LEAD, end: screenful };
  return { start: Math.min(fromSpotOn - screenful, -LEAD), end: fromSpotOn + SPARE };
}

/** Lays out a bounded run of items around the reader, however long the history is. */
export function useDrawnItems(
  conversationId: string,
  actions: QueuedAction[],
  firstSpot: () => ScrollTarget,
): DrawnItems {
  const history = useHistory(conversationId);
  const userId = useSession(({ me }) => me?.user.userId ?? '');
  function newDrawing(spot: ScrollTarget, listKey: number): Drawing {
    // A jump may follow a fetch that no render has shown yet.
    const range = firstScreenful(spot, buildSegment(historyOf(conversationId), spot.seq, actions, userId));
    return { spot, anchorSeq: spot.seq, range, listKey };
  }
  const [drawing, setDrawing] = useState(() => newDrawing(firstSpot(), 0));
  const { spot, anchorSeq, range, listKey } = drawing;
  const startAfresh = (spot: ScrollTarget): void => setDrawing(newDrawing(spot, listKey + 1));
  // The history has only now come, or the server has lost the message in a restore.
  if (!hasMessage(history, anchorSeq) && anchorSeq !== newestHeldSeq(history)) startAfresh(firstSpot());

  const stretch = useMemo(
    () => buildSegment(history, anchorSeq, actions, userId),
    [history, anchorSeq, actions, userId],
  );
  const { items, firstSeq, lastSeq } = stretch;
  const anchorIndex = Math.max(0, indexOfSeq(items, anchorSeq));
  const start = anchorIndex + range.start;
  const end = anchorIndex + range.end;
  const drawn = useMemo(() => items.slice(Math.max(0, start), Math.max(0, end)), [items, start, end]);
  const hasNewer = lastSeq < newestHeldSeq(history);
  const reachesEnd = end >= items.length && !hasNewer;

  return {
    stretch,
    drawn,
    spot,
    listKey,
    reachesEnd,
    wantsOlder: start <= 0 && firstSeq > 1,
    wantsNewer: end >= items.length && hasNewer,
    goTo(spot) {
      const index = indexOfSeq(drawn, spot.seq);
      const fillsView = spot.kind !== 'end' && drawn.length - index > SPARE;
      const isDrawn = spot.kind === 'end' ? reachesEnd : index >= 0 && (reachesEnd || fillsView);
      if (isDrawn) setDrawing({ ...drawing, spot });
      else startAfresh(spot);
    },
    drawAround(firstInView, lastInView) {
      const from = Math.max(0, start) + firstInView - anchorIndex;
      const to = Math.max(0, start) + lastInView - anchorIndex;
      if (from - range.start >= MIN_SPARE && range.end - to >= MIN_SPARE) return;
      const wider = { start: from - SPARE, end: to + SPARE };
      setDrawing((latest) => (latest.listKey === listKey ? { ...latest, range: wider } : latest));
    },
  };
}
