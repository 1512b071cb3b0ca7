import {
  PAGE_SIZE,
  type Dismissal,
  type FollowUpMark,
  type HistoryPage,
  type Message,
} from '@sales-chat/core';
import { nextLogicalTime } from '@/utils/logicalClock';

export interface History {
  /** By `seq`. There are gaps between pages that were fetched apart, and where an event was missed. */
  messages: readonly Message[];
  dismissals: readonly Dismissal[];
  followUpMarks: readonly FollowUpMark[];
  /** Where the oldest fetched page begins. Null until a page has come. */
  fromSeq: number | null;
  /** The row's version before the newest page was last fetched. */
  rowVersion: number;
  /** The logical time of that fetch. What was received before it may have missed a change. */
  checkedAt?: number;
}

export const EMPTY_HISTORY: History = {
  messages: [],
  dismissals: [],
  followUpMarks: [],
  fromSeq: null,
  rowVersion: 0,
};

type Item = Message | Dismissal | FollowUpMark;

/** In logical time. What came from the cache has none. */
const receivedAt = new WeakMap<Item, number>();
const receivedAtOf = (item: Item): number => receivedAt.get(item) ?? 0;

function merge<T extends Item>(
  held: readonly T[],
  incoming: readonly T[],
  isOutOfDate: (item: T, old: T) => boolean,
): T[] {
  const byId = new Map(held.map((item) => [item.id, item]));
  for (const item of incoming) {
    const old = byId.get(item.id);
    if (old && isOutOfDate(item, old)) continue;
    // Keeping the same object spares its bubble a render.
    const kept = old && JSON.stringify(old) === JSON.stringify(item) ? old : item;
    receivedAt.set(kept, nextLogicalTime());
    byId.set(item.id, kept);
  }
  return [...byId.values()];
}

const byTime = (a: { at: string }, b: { at: string }): number => Date.parse(a.at) - Date.parse(b.at);

export function withMessages(history: History, incoming: readonly Message[]): History {
  const messages = merge(history.messages, incoming, (item, old) => item.version < old.version)
    .filter(({ seq }) => seq >= (history.fromSeq ?? 0))
    .sort((a, b) => a.seq - b.seq);
  return { ...history, messages };
}

/** With no `requestedAt`, they came in an event. */
export function withDismissals(
  history: History,
  incoming: readonly Dismissal[],
  requestedAt = Infinity,
): History {
  // A dismissal has no version. An Undo is final, and a slow page is older than an event that overtook it.
  const isOutOfDate = (item: Dismissal, old: Dismissal): boolean =>
    old.undoneAt === item.undoneAt ? requestedAt < receivedAtOf(old) : old.undoneAt !== null;
  const dismissals = merge(history.dismissals, incoming, isOutOfDate)
    .filter(({ seenSeq }) => seenSeq >= (history.fromSeq ?? 0))
    .sort(byTime);
  return { ...history, dismissals };
}

export function withFollowUpMarks(history: History, incoming: readonly FollowUpMark[]): History {
  const followUpMarks = merge(history.followUpMarks, incoming, () => true).sort(byTime);
  return { ...history, followUpMarks };
}

export function withHistoryPage(history: History, page: HistoryPage, requestedAt: number): History {
  const lowest = page.items.at(-1)?.seq;
  if (lowest === undefined) return { ...history, fromSeq: history.fromSeq ?? 1 };
  const widened = { ...history, fromSeq: Math.min(lowest, history.fromSeq ?? lowest) };
  const merged = withDismissals(withMessages(widened, page.items), page.dismissals, requestedAt);
  return withFollowUpMarks(merged, page.followUpMarks);
}

/** Whether it may have been changed or deleted while this phone was not listening. */
export function isUnchecked({ checkedAt = 0 }: History, message: Message): boolean {
  return receivedAtOf(message) < checkedAt;
}

export const hasMessage = ({ messages }: History, seq: number): boolean =>
  messages.some((message) => message.seq === seq);

export const newestHeldSeq = ({ messages }: History): number => messages.at(-1)?.seq ?? 0;

/** The messages on both sides of `seq` with none missing between them, or none if it is not held. */
export function consecutiveAround({ messages }: History, seq: number): Message[] {
  const index = messages.findIndex((message) => message.seq === seq);
  return index < 0 ? [] : messages.filter((message, at) => message.seq - at === seq - index);
}

/** Whether the newest page is held, up to `lastSeq` at least and with no gap. */
export function isCompleteThrough(history: History, lastSeq: number): boolean {
  const newest = newestHeldSeq(history);
  if (history.fromSeq === null || newest < lastSeq) return false;
  return consecutiveAround(history, newest).length >= Math.min(PAGE_SIZE, newest - history.fromSeq + 1);
}

/** The newest part of a history that fits these limits. */
export function newestPart(history: History, maxMessages: number, maxCharacters = Infinity): History {
  const messages: Message[] = [];
  let characters = 0;
  for (const message of history.messages.slice(-maxMessages).reverse()) {
    characters += JSON.stringify(message).length;
    if (characters > maxCharacters && messages.length > 0) break;
    messages.unshift(message);
  }
  const fromSeq = messages[0]?.seq ?? null;
  return {
    messages,
    dismissals: history.dismissals.filter(({ seenSeq }) => seenSeq >= (fromSeq ?? 0)),
    followUpMarks: history.followUpMarks.filter(({ afterSeq }) => afterSeq >= (fromSeq ?? 0)),
    fromSeq,
    rowVersion: history.rowVersion,
  };
}
