import { inShownOrder, type ConversationRow, type Message } from '@sales-chat/core';
import { useShallow } from 'zustand/react/shallow';
import { knownRow } from '@/stores/inbox/inbox';
import { historyOf, useHistory } from './histories';
import { newestHeldSeq, type History } from './historyMerge';
import { isNoted, notesOf, useSeenNotes, type SeenNotes } from './seenNotes';

/** A follow-up that fell due waits as a client's message does. */
export const canWait = ({ direction }: Message): boolean => direction !== 'out';

export function shownMessages({ messages, dismissals }: History): Message[] {
  return inShownOrder(messages, new Set(dismissals.map(({ seenSeq }) => seenSeq)));
}

export interface Seen {
  /** What an answer made now may claim. It stops before the first waiting message that was never on screen. */
  seenSeq: number;
  /** The waiting messages that were never on screen, with any that are not on the phone. */
  unseenCount: number;
  /** All the waiting messages, seen or not. */
  waitingCount: number;
  /** The newest `seq` known, which an answer to all of them claims. */
  lastSeq: number;
}

type WaitOfRow = Pick<ConversationRow, 'id' | 'lastSeq' | 'waitingFromSeq'>;

/** A message's event may come ahead of its row's, so all that is newer than the row may be waiting. */
function firstWaitingSeq({ waitingFromSeq, lastSeq }: WaitOfRow): number {
  return waitingFromSeq ?? lastSeq + 1;
}

function lastKnownSeq(row: WaitOfRow, history: History): number {
  return Math.max(row.lastSeq, newestHeldSeq(history));
}

/** Rising. A `seq` whose message is not on the phone is taken for a client's, unless it was on screen before. */
export function unseenSeqs(row: WaitOfRow, history: History, notes: SeenNotes): number[] {
  const fromSeq = firstWaitingSeq(row);
  const lastSeq = lastKnownSeq(row, history);
  const held = new Map(history.messages.map((message) => [message.seq, message]));
  const unseen: number[] = [];
  for (let seq = fromSeq; seq <= lastSeq; seq++) {
    const message = held.get(seq);
    if (message ? canWait(message) && !isNoted(notes, message) : !(seq in notes)) unseen.push(seq);
  }
  return unseen;
}

function seenOf(row: WaitOfRow, history: History, notes: SeenNotes): Seen {
  const unseen = unseenSeqs(row, history, notes);
  const lastSeq = lastKnownSeq(row, history);
  return {
    seenSeq: unseen[0] === undefined ? lastSeq : unseen[0] - 1,
    unseenCount: unseen.length,
    waitingCount: unseenSeqs(row, history, {}).length,
    lastSeq,
  };
}

export function seenNow(row: WaitOfRow): Seen {
  return seenOf(row, historyOf(row.id), notesOf(row.id));
}

export function seenSeqNow(conversationId: string): number {
  const row = knownRow(conversationId);
  return row ? seenNow(row).seenSeq : 0;
}

export function useSeen(row: WaitOfRow): Seen {
  const history = useHistory(row.id);
  return useSeenNotes(useShallow(() => seenOf(row, history, notesOf(row.id))));
}

export interface Overlooked {
  by: 'reply' | 'dismissal';
  seqs: number[];
}

/** Waiting messages that were already there when an answer was given, but which its author had not seen. */
export function overlookedMessages(
  history: History,
  row: Pick<ConversationRow, 'waitingFromSeq'>,
): Overlooked | null {
  const { waitingFromSeq } = row;
  if (waitingFromSeq === null) return null;
  const waiting = history.messages.filter((message) => canWait(message) && message.seq >= waitingFromSeq);
  const found = (by: Overlooked['by'], missed: Message[]): Overlooked | null =>
    missed.length > 0 ? { by, seqs: missed.map(({ seq }) => seq) } : null;

  const reply = history.messages.findLast(
    ({ sentBy, status }) => sentBy !== null && (status === 'sent' || status === 'delivered'),
  );
  const dismissal = history.dismissals.findLast(({ undoneAt }) => undoneAt === null);
  const dismissedAt = dismissal ? Date.parse(dismissal.at) : -Infinity;

  if (reply && Date.parse(reply.createdAt) > dismissedAt) {
    return found(
      'reply',
      waiting.filter(({ seq }) => seq > (reply.seenSeq ?? 0) && seq < reply.seq),
    );
  }
  if (!dismissal) return null;
  return found(
    'dismissal',
    waiting.filter(({ seq, createdAt }) => seq > dismissal.seenSeq && Date.parse(createdAt) < dismissedAt),
  );
}
