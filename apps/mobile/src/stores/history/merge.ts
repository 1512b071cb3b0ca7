import type { Dismissal, HistoryPage, Message } from '@sales-chat/core';
import { nextLogicalTime, NO_LOGICAL_TIME, supersedes } from '@/utils/logicalClock';

export interface History {
  /** By `seq`. Events can leave gaps after `fromSeq`, until the next fetch. */
  messages: readonly Message[];
  dismissals: readonly Dismissal[];
  /** Where the fetched pages begin. Null until the first has come. */
  fromSeq: number | null;
  olderCursor: string | null;
  /** The row's version before the newest page was last fetched. */
  rowVersion: number;
}

export const EMPTY_HISTORY: History = {
  messages: [],
  dismissals: [],
  fromSeq: null,
  olderCursor: null,
  rowVersion: 0,
};

const receivedAt = new WeakMap<Message | Dismissal, number>();
const receivedAtOf = (item: Message | Dismissal): number => receivedAt.get(item) ?? NO_LOGICAL_TIME;

function merge<T extends Message | Dismissal>(
  held: readonly T[],
  incoming: readonly T[],
  versionOf: (item: T) => number,
  requestedAt: number,
): T[] {
  const byId = new Map(held.map((item) => [item.id, item]));
  for (const item of incoming) {
    const old = byId.get(item.id);
    if (
      old &&
      !supersedes({ version: versionOf(old), receivedAt: receivedAtOf(old) }, versionOf(item), requestedAt)
    )
      continue;
    const kept = old && JSON.stringify(old) === JSON.stringify(item) ? old : item;
    receivedAt.set(kept, nextLogicalTime());
    byId.set(item.id, kept);
  }
  return [...byId.values()];
}

export function withMessages(
  history: History,
  incoming: readonly Message[],
  requestedAt: number = NO_LOGICAL_TIME,
): History {
  const messages = merge(history.messages, incoming, ({ version }) => version, requestedAt)
    .filter(({ seq }) => seq >= (history.fromSeq ?? 0))
    .sort((a, b) => a.seq - b.seq);
  return { ...history, messages };
}

export function withDismissals(
  history: History,
  incoming: readonly Dismissal[],
  requestedAt: number = NO_LOGICAL_TIME,
): History {
  // A dismissal changes once at most: when it is undone.
  const dismissals = merge(history.dismissals, incoming, ({ undoneAt }) => (undoneAt ? 1 : 0), requestedAt)
    .filter(({ seenSeq }) => seenSeq >= (history.fromSeq ?? 0))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return { ...history, dismissals };
}

const lowestSeq = (page: HistoryPage): number => page.items.at(-1)?.seq ?? 1;

const withPageItems = (history: History, page: HistoryPage, requestedAt: number): History =>
  withDismissals(withMessages(history, page.items, requestedAt), page.dismissals, requestedAt);

/** Older pages are kept only on request, for someone who is reading them, and only if they join this one. */
export function withNewestPage(
  history: History,
  page: HistoryPage,
  requestedAt: number,
  keepOlder: boolean,
): History {
  const fromSeq = lowestSeq(page);
  const joins =
    history.fromSeq !== null && history.fromSeq < fromSeq && unbrokenThrough(history) >= fromSeq - 1;
  const canPageOn = history.olderCursor !== null || history.fromSeq === 1;
  const start = keepOlder && joins && canPageOn ? {} : { fromSeq, olderCursor: page.nextCursor };
  // A message that arrived before the request, and should be on the page but is not, was lost in a restore.
  const messages = history.messages.filter(
    (held) =>
      held.seq < fromSeq || receivedAtOf(held) > requestedAt || page.items.some(({ id }) => id === held.id),
  );
  return withPageItems({ ...history, ...start, messages }, page, requestedAt);
}

export function withOlderPage(
  history: History,
  page: HistoryPage,
  cursor: string,
  requestedAt: number,
): History {
  if (history.olderCursor !== cursor) return history;
  return withPageItems(
    { ...history, fromSeq: lowestSeq(page), olderCursor: page.nextCursor },
    page,
    requestedAt,
  );
}

/** The newest `seq` with none missing since the fetched pages began, or 0 with no history loaded. */
export function unbrokenThrough({ messages, fromSeq }: History): number {
  if (fromSeq === null) return 0;
  let next = fromSeq;
  for (const { seq } of messages) if (seq === next) next++;
  return next === fromSeq ? 0 : next - 1;
}

/** The newest part of a history that fits the cache. */
export function newestPart(history: History, maxMessages: number, maxCharacters: number): History {
  const through = unbrokenThrough(history);
  const messages: Message[] = [];
  let characters = 0;
  for (const message of history.messages
    .filter(({ seq }) => seq <= through)
    .slice(-maxMessages)
    .reverse()) {
    characters += JSON.stringify(message).length;
    if (characters > maxCharacters && messages.length > 0) break;
    messages.unshift(message);
  }
  const fromSeq = messages[0]?.seq ?? null;
  const dismissals = history.dismissals.filter(({ seenSeq }) => seenSeq >= (fromSeq ?? 0));
  return {
    ...history,
    messages,
    dismissals,
    fromSeq,
    olderCursor: fromSeq === history.fromSeq ? history.olderCursor : null,
  };
}
