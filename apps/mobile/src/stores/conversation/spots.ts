import type { ConversationRow } from '@sales-chat/core';
import { holds, newestHeldSeq, stretchAround, type History } from './historyMerge';
import { canWait, shownMessages } from './seen';

/** A place that the list goes to, at a message that is on the phone. */
export interface Spot {
  /** `found` is a message that a search or a list pointed to. */
  kind: 'end' | 'waiting' | 'unseen' | 'found';
  seq: number;
}

export const endSpot = (history: History): Spot => ({ kind: 'end', seq: newestHeldSeq(history) });

/** The message that a conversation opens at, or null for its end. */
export function openingSeq(row: ConversationRow | undefined, foundSeq?: number): number | null {
  const isReal = foundSeq !== undefined && foundSeq >= 1 && foundSeq <= (row?.lastSeq ?? Infinity);
  return isReal ? foundSeq : (row?.waitingFromSeq ?? null);
}

/** The first of these messages in the order on screen, where a delayed one comes earlier than its `seq`. */
export function firstShownSeq(history: History, isOneOfThem: (seq: number) => boolean): number | undefined {
  const lowest = history.messages.find((message) => canWait(message) && isOneOfThem(message.seq));
  const messages = lowest ? stretchAround(history, lowest.seq) : [];
  return shownMessages({ ...history, messages }).find(
    (message) => canWait(message) && isOneOfThem(message.seq),
  )?.seq;
}

/** Where the conversation opens. If that message is not on the phone, the next best place that is. */
export function openingSpot(row: ConversationRow, history: History, foundSeq?: number): Spot {
  if (foundSeq !== undefined && holds(history, foundSeq)) return { kind: 'found', seq: foundSeq };
  const { waitingFromSeq } = row;
  const seq = firstShownSeq(history, (seq) => seq >= (waitingFromSeq ?? Infinity));
  if (seq === undefined) return endSpot(history);
  return { kind: holds(history, waitingFromSeq ?? 0) ? 'waiting' : 'unseen', seq };
}
