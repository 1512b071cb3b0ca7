import type { ConversationRow, Dismissal, Message } from '@sales-chat/core';
import type { History } from '@/stores/history/merge';
import { shownMessages } from '@/stores/history/seen';
import type { QueuedAction, QueuedDismissal, QueuedReply } from '@/stores/queue/actions';

/** Messages from one author this close together are drawn as one run. */
const RUN_GAP_MS = 5 * 60_000;

type Entry =
  | { type: 'message'; message: Message }
  | { type: 'dismissal'; dismissal: Dismissal }
  | { type: 'queuedReply'; action: QueuedReply }
  | { type: 'queuedDismissal'; action: QueuedDismissal };

interface Placing {
  /** The same for a queued action and for what the server makes of it. */
  key: string;
  time: number;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

export type TimelineItem = Entry & Placing;

/** The queued actions that the history does not show yet. */
export function unconfirmed(history: History, actions: readonly QueuedAction[]): QueuedAction[] {
  const confirmed = new Set([...history.messages, ...history.dismissals].map(({ clientId }) => clientId));
  return actions.filter(({ clientId }) => !confirmed.has(clientId));
}

/** A dismissal follows the last message that its author had seen, so one that came unseen is drawn below it. */
function entriesOf(history: History, actions: readonly QueuedAction[]): Entry[] {
  const queued = unconfirmed(history, actions);
  const dismissalEntries: (Entry & { seenSeq: number })[] = [
    ...history.dismissals.map((dismissal) => ({
      type: 'dismissal' as const,
      dismissal,
      seenSeq: dismissal.seenSeq,
    })),
    ...queued.flatMap((action) =>
      action.kind === 'dismissal'
        ? { type: 'queuedDismissal' as const, action, seenSeq: action.seenSeq }
        : [],
    ),
  ].sort((a, b) => a.seenSeq - b.seenSeq);

  const entries: Entry[] = [];
  for (const message of shownMessages(history)) {
    while (dismissalEntries[0] && dismissalEntries[0].seenSeq < message.seq)
      entries.push(...dismissalEntries.splice(0, 1));
    entries.push({ type: 'message', message });
  }
  const replies = queued.flatMap((action) =>
    action.kind === 'reply' ? { type: 'queuedReply' as const, action } : [],
  );
  return [...entries, ...dismissalEntries, ...replies];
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
  const { kind, clientId, queuedAt } = entry.action;
  return { key: `${kind} ${clientId}`, time: queuedAt, author: kind === 'reply' ? userId : null };
}

export function buildTimeline(
  history: History,
  actions: readonly QueuedAction[],
  userId: string,
): TimelineItem[] {
  const placed = entriesOf(history, actions).map((entry) => ({ ...entry, ...describe(entry, userId) }));
  type Placed = (typeof placed)[number];
  const isOneRun = (a?: Placed, b?: Placed): boolean =>
    Boolean(a?.author && a.author === b?.author && Math.abs(b.time - a.time) < RUN_GAP_MS);

  let day: string | undefined;
  return placed.map((item, index) => {
    // A dismissal may be much later than the message that it follows, and says its own day.
    const itsDay = item.author ? new Date(item.time).toDateString() : day;
    const startsDay = itsDay !== day;
    day = itsDay;
    return {
      ...item,
      startsDay,
      startsRun: !isOneRun(placed[index - 1], item),
      endsRun: !isOneRun(item, placed[index + 1]),
    };
  });
}

/** Whether an answer that is still on its way covers all that the client has written. */
export function isEndOfWaitPending(
  row: ConversationRow,
  history: History,
  actions: readonly QueuedAction[],
): boolean {
  const { messages } = history;
  const queued = unconfirmed(history, actions).filter(({ failure }) => !failure);
  const isRetried = (id: string): boolean =>
    queued.some((action) => action.kind === 'retry' && action.messageId === id);
  const claims = [
    ...messages.flatMap(({ id, status, seenSeq }) =>
      status === 'pending' || isRetried(id) ? (seenSeq ?? 0) : [],
    ),
    ...queued.flatMap((action) => {
      const reachesBack =
        action.kind === 'dismissal' && (action.fromSeq ?? 0) <= (row.waitingFromSeq ?? Infinity);
      return action.kind === 'reply' || reachesBack ? action.seenSeq : [];
    }),
  ];
  const isHistoryBehind = (messages.at(-1)?.seq ?? 0) < row.lastSeq;
  const lastClientSeq = isHistoryBehind
    ? row.lastSeq
    : (messages.findLast(({ direction }) => direction === 'in')?.seq ?? 0);
  return claims.some((seenSeq) => seenSeq >= lastClientSeq);
}
