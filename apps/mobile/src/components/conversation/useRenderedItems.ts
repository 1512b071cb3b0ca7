import { useMemo, useState } from 'react';
import { Dimensions } from 'react-native';
import type { QueuedAction } from '@/stores/conversation/actions';
import { historyOf, useHistory } from '@/stores/conversation/histories';
import { hasMessage, newestHeldSeq } from '@/stores/conversation/historyMerge';
import {
  buildSegment,
  indexOfMessage,
  type ScrollTarget,
  type TimelineItem,
  type TimelineSegment,
} from '@/stores/conversation/timeline';
import { useSession } from '@/stores/session/session';

const SHORTEST_ITEM_HEIGHT = 40;
/** At their shortest, and with the wait bar. */
const HEADER_AND_COMPOSER_HEIGHT = 165;
/** How many items are rendered beyond each edge of the view, whenever fewer than `MIN_SPARE` are left on one. */
const SPARE = 30;
const MIN_SPARE = 16;
/** How many items are rendered at first above the one that the list opens at. */
const ITEMS_ABOVE_TARGET = 2;

/** Which part of the history is rendered, and where in it the list should scroll to. */
interface RenderWindow {
  target: ScrollTarget;
  /** The message that `start` and `end` count from, as a page that lands changes every index. */
  anchorSeq: number;
  /** In items, from the anchor. Either end may reach past what is on the phone. */
  range: { start: number; end: number };
  /** The scroll view's key. It rises when the list restarts somewhere else. */
  listKey: number;
}

export interface RenderedItems {
  segment: TimelineSegment;
  /** The part of the segment that is laid out. */
  rendered: TimelineItem[];
  target: ScrollTarget;
  listKey: number;
  reachesEnd: boolean;
  /** Whether the window reaches past the messages on the phone, so that a page should be fetched. */
  wantsOlder: boolean;
  wantsNewer: boolean;
  goTo: (target: ScrollTarget) => void;
  /** Takes the indexes in `rendered` of the first and last items in view. */
  renderAround: (first: number, last: number) => void;
}

const indexOfSeq = (items: TimelineItem[], wanted: number): number =>
  indexOfMessage(items, ({ seq }) => seq === wanted);

/** Only enough to fill the screen from the target down, or up from the end if that comes first. */
function firstScreenful(target: ScrollTarget, { items }: TimelineSegment): RenderWindow['range'] {
  const screenful = Math.ceil(
    (Dimensions.get('window').height - HEADER_AND_COMPOSER_HEIGHT) / SHORTEST_ITEM_HEIGHT,
  );
  const fromTargetOn = items.length - Math.max(0, indexOfSeq(items, target.seq));
  if (target.kind !== 'end' && fromTargetOn > screenful)
    return { start: -ITEMS_ABOVE_TARGET, end: screenful };
  return { start: Math.min(fromTargetOn - screenful, -ITEMS_ABOVE_TARGET), end: fromTargetOn + SPARE };
}

/** Lays out a bounded run of items around the reader, however long the history is. */
export function useRenderedItems(
  conversationId: string,
  actions: QueuedAction[],
  getOpeningTarget: () => ScrollTarget,
): RenderedItems {
  const history = useHistory(conversationId);
  const userId = useSession(({ me }) => me?.user.userId ?? '');
  function windowAt(target: ScrollTarget, listKey: number): RenderWindow {
    // A jump may follow a fetch that no render has shown yet.
    const range = firstScreenful(
      target,
      buildSegment(historyOf(conversationId), target.seq, actions, userId),
    );
    return { target, anchorSeq: target.seq, range, listKey };
  }
  const [renderWindow, setRenderWindow] = useState(() => windowAt(getOpeningTarget(), 0));
  const { target, anchorSeq, range, listKey } = renderWindow;
  const restartAt = (target: ScrollTarget): void => setRenderWindow(windowAt(target, listKey + 1));
  // The anchor is missing if the history has only just been fetched, or if the server was restored from a backup.
  if (!hasMessage(history, anchorSeq) && anchorSeq !== newestHeldSeq(history)) restartAt(getOpeningTarget());

  const segment = useMemo(
    () => buildSegment(history, anchorSeq, actions, userId),
    [history, anchorSeq, actions, userId],
  );
  const { items, firstSeq, lastSeq } = segment;
  const anchorIndex = Math.max(0, indexOfSeq(items, anchorSeq));
  const start = anchorIndex + range.start;
  const end = anchorIndex + range.end;
  const rendered = useMemo(() => items.slice(Math.max(0, start), Math.max(0, end)), [items, start, end]);
  const hasNewer = lastSeq < newestHeldSeq(history);
  const reachesEnd = end >= items.length && !hasNewer;

  return {
    segment,
    rendered,
    target,
    listKey,
    reachesEnd,
    wantsOlder: start <= 0 && firstSeq > 1,
    wantsNewer: end >= items.length && hasNewer,
    goTo(target) {
      const index = indexOfSeq(rendered, target.seq);
      const fillsView = target.kind !== 'end' && rendered.length - index > SPARE;
      const isRendered = target.kind === 'end' ? reachesEnd : index >= 0 && (reachesEnd || fillsView);
      if (isRendered) setRenderWindow({ ...renderWindow, target });
      else restartAt(target);
    },
    renderAround(firstInView, lastInView) {
      const from = Math.max(0, start) + firstInView - anchorIndex;
      const to = Math.max(0, start) + lastInView - anchorIndex;
      if (from - range.start >= MIN_SPARE && range.end - to >= MIN_SPARE) return;
      const wider = { start: from - SPARE, end: to + SPARE };
      setRenderWindow((latest) => (latest.listKey === listKey ? { ...latest, range: wider } : latest));
    },
  };
}
