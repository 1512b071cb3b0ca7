import { inShownOrder, type ConversationRow, type Message } from '@sales-chat/core';
import { unbrokenThrough, type History } from './merge';

export function shownMessages({ messages, dismissals }: History): Message[] {
  return inShownOrder(messages, new Set(dismissals.map(({ seenSeq }) => seenSeq)));
}

/**
 * What an answer made now may claim to have seen: the newest message that has been on screen, but
 * nothing past a gap in the history or past a message that is still below the fold.
 */
export function seenSeqOf(history: History, displayedSeqs: ReadonlySet<number>): number {
  let newest = 0;
  let lowestBelowFold = Infinity;
  for (const { seq } of shownMessages(history)) {
    if (displayedSeqs.has(seq)) {
      newest = Math.max(newest, seq);
      lowestBelowFold = Infinity;
    } else {
      lowestBelowFold = Math.min(lowestBelowFold, seq);
    }
  }
  return Math.min(newest, lowestBelowFold - 1, unbrokenThrough(history));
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
  const waiting = history.messages.filter(
    ({ direction, seq }) => direction === 'in' && seq >= waitingFromSeq,
  );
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
