import {
  MINUTE,
  type ConversationRow,
  type Dismissal,
  type FollowUpMark,
  type Message,
} from '@sales-chat/core';
import type { QueuedAction, QueuedDismissal, QueuedReply } from './actions';
import { consecutiveAround, hasMessage, newestHeldSeq, type History } from './historyMerge';
import { isHeldBack } from './queue';
import { canWait, shownMessages } from './seen';

/** Messages from one author this close together are drawn as one run. */
const RUN_GAP_MS = 5 * MINUTE;

type Entry =
  | { type: 'message'; message: Message }
  | { type: 'dismissal'; dismissal: Dismissal }
  | { type: 'followUpMark'; mark: FollowUpMark }
  | { type: 'queuedReply'; action: QueuedReply }
  | { type: 'queuedDismissal'; action: QueuedDismissal };

interface EntryLayout {
  /** The same for a queued action and for what the server makes of it. */
  key: string;
  time: number;
  startsDay: boolean;
  endsRun: boolean;
}

export type TimelineItem = Entry & EntryLayout;

/** The queued actions that the history does not show yet. */
function unconfirmed(history: History, actions: readonly QueuedAction[]): QueuedAction[] {
  const confirmed = new Set([...history.messages, ...history.dismissals].map(({ clientId }) => clientId));
  return actions.filter(({ clientId }) => !confirmed.has(clientId));
}

/** Dismissals and follow-up marks. Each is drawn after the message `afterSeq`, however much later it was made. */
function marksOf(history: History, queued: readonly QueuedAction[]): { entry: Entry; afterSeq: number }[] {
  const stored = [
    ...history.dismissals.map((dismissal) => ({
      entry: { type: 'dismissal' as const, dismissal },
      afterSeq: dismissal.seenSeq,
      at: dismissal.at,
    })),
    ...history.followUpMarks.map((mark) => ({
      entry: { type: 'followUpMark' as const, mark },
      afterSeq: mark.afterSeq,
      at: mark.at,
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const unsent = queued.flatMap((action) =>
    action.kind === 'dismissal'
      ? { entry: { type: 'queuedDismissal' as const, action }, afterSeq: action.seenSeq }
      : [],
  );
  return [...stored, ...unsent].sort((a, b) => a.afterSeq - b.afterSeq);
}

/** A dismissal follows the last message that its author had seen, so one that came unseen is drawn below it. */
function entriesOf(history: History, messages: Message[], actions: readonly QueuedAction[]): Entry[] {
  const queued = unconfirmed(history, actions);
  const firstSeq = messages[0]?.seq ?? 0;
  const lastSeq = messages.at(-1)?.seq ?? 0;
  const isNewest = lastSeq === newestHeldSeq(history);
  const marks = marksOf(history, queued).filter(
    ({ afterSeq }) => afterSeq >= firstSeq && (isNewest || afterSeq <= lastSeq),
  );

  const entries: Entry[] = [];
  for (const message of shownMessages({ ...history, messages })) {
    while (marks[0] && marks[0].afterSeq < message.seq) {
      entries.push(marks[0].entry);
      marks.shift();
    }
    entries.push({ type: 'message', message });
  }
  const replies = queued.flatMap((action) =>
    isNewest && action.kind === 'reply' ? { type: 'queuedReply' as const, action } : [],
  );
  return [...entries, ...marks.map(({ entry }) => entry), ...replies];
}

function describe(entry: Entry, userId: string): { key: string; time: number; author: string | null } {
  if (entry.type === 'message') {
    const { id, clientId, createdAt, direction, sentBy } = entry.message;
    return {
      key: clientId ? `reply ${clientId}` : id,
      time: Date.parse(createdAt),
      author: sentBy ?? direction,
    };
  }
  if (entry.type === 'dismissal')
    return { key: entry.dismissal.id, time: Date.parse(entry.dismissal.at), author: null };
  if (entry.type === 'followUpMark')
    return { key: entry.mark.id, time: Date.parse(entry.mark.at), author: null };
  const { kind, clientId, queuedAt } = entry.action;
  return { key: `${kind} ${clientId}`, time: queuedAt, author: kind === 'reply' ? userId : null };
}

/** A part of a history with no message missing, as it is drawn. */
export interface TimelineSegment {
  items: TimelineItem[];
  firstSeq: number;
  lastSeq: number;
}

export function buildSegment(
  history: History,
  aroundSeq: number,
  actions: readonly QueuedAction[],
  userId: string,
): TimelineSegment {
  const messages = consecutiveAround(history, aroundSeq);
  const described = entriesOf(history, messages, actions).map((entry) => ({
    ...entry,
    ...describe(entry, userId),
  }));
  type Described = (typeof described)[number];
  const isOneRun = (a?: Described, b?: Described): boolean =>
    Boolean(a?.author && a.author === b?.author && Math.abs(b.time - a.time) < RUN_GAP_MS);

  let day: string | undefined;
  const items = described.map((item, index) => {
    const itsDay = new Date(item.time).toDateString();
    const startsDay = itsDay !== day;
    day = itsDay;
    return {
      ...item,
      startsDay,
      endsRun: !isOneRun(item, described[index + 1]),
    };
  });
  return { items, firstSeq: messages[0]?.seq ?? 1, lastSeq: messages.at(-1)?.seq ?? 0 };
}

/** Where the first message that passes `test` is drawn, or -1. */
export function indexOfMessage(items: readonly TimelineItem[], test: (message: Message) => boolean): number {
  return items.findIndex((item) => item.type === 'message' && test(item.message));
}

/** Whether an answer that is still on its way covers all that the client has written. */
export function isEndOfWaitPending(
  row: ConversationRow,
  history: History,
  actions: readonly QueuedAction[],
): boolean {
  const { messages } = history;
  const queued = unconfirmed(history, actions).filter(
    (action) => !action.failure && !isHeldBack(action, actions),
  );
  const isRetried = (id: string): boolean =>
    queued.some((action) => action.kind === 'retry' && action.messageId === id);
  const claims = [
    ...messages.flatMap(({ id, status, seenSeq }) =>
      status === 'pending' || isRetried(id) ? (seenSeq ?? 0) : [],
    ),
    ...queued.flatMap((action) => {
      const reachesBack =
        action.kind === 'dismissal' && (action.fromSeq ?? 0) <= (row.waitingFromSeq ?? Infinity);
      if (action.kind === 'retry') return action.seenSeq ?? [];
      return action.kind === 'reply' || reachesBack ? action.seenSeq : [];
    }),
  ];
  const isHistoryBehind = newestHeldSeq(history) < row.lastSeq;
  const lastClientSeq = isHistoryBehind ? row.lastSeq : (messages.findLast(canWait)?.seq ?? 0);
  return claims.some((seenSeq) => seenSeq >= lastClientSeq);
}

/** Where the timeline scrolls to: always a message that is on the phone. */
export interface ScrollTarget {
  /** `found` is a message that a search or a list pointed to. */
  kind: 'end' | 'waiting' | 'unseen' | 'found';
  seq: number;
}

export const endTarget = (history: History): ScrollTarget => ({ kind: 'end', seq: newestHeldSeq(history) });

/** The message that a conversation opens at, or null for its end. */
export function openingSeq(row: ConversationRow | undefined, foundSeq?: number): number | null {
  const isReal = foundSeq !== undefined && foundSeq >= 1 && foundSeq <= (row?.lastSeq ?? Infinity);
  return isReal ? foundSeq : (row?.waitingFromSeq ?? null);
}

/** The first of these messages in the order on screen, where a delayed one comes earlier than its `seq`. */
export function firstShownSeq(history: History, isOneOfThem: (seq: number) => boolean): number | undefined {
  const lowest = history.messages.find((message) => canWait(message) && isOneOfThem(message.seq));
  const messages = lowest ? consecutiveAround(history, lowest.seq) : [];
  return shownMessages({ ...history, messages }).find(
    (message) => canWait(message) && isOneOfThem(message.seq),
  )?.seq;
}

/** Where the conversation opens. If that message is not on the phone, the next best place that is. */
export function openingTarget(row: ConversationRow, history: History, foundSeq?: number): ScrollTarget {
  if (foundSeq !== undefined && hasMessage(history, foundSeq)) return { kind: 'found', seq: foundSeq };
  const { waitingFromSeq } = row;
  const seq = firstShownSeq(history, (seq) => seq >= (waitingFromSeq ?? Infinity));
  if (seq === undefined) return endTarget(history);
  return { kind: hasMessage(history, waitingFromSeq ?? 0) ? 'waiting' : 'unseen', seq };
}
