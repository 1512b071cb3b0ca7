import {
  FIRST_DATA_EPOCH,
  inShownOrder,
  ownWords,
  PAGE_SIZE,
  type ConversationRow,
  type Message,
} from '@sales-chat/core';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { dataEpoch } from '@/services/api/client';
import { defineRecordStore, delayedSave, saveChanges } from '@/services/storage/recordStore';
import { knownRow } from '@/stores/inbox/inbox';
import { perSession } from '@/stores/session/session';
import { historyOf, useHistory } from './histories';
import { newestHeldSeq, type History } from './historyMerge';

/** The messages of one conversation that have been on this device's screen: a fingerprint of each, by `seq`. */
type SeenNotes = Readonly<Record<number, string>>;

const NO_NOTES: SeenNotes = {};
const MAX_CONVERSATIONS = 300;

/** By conversation, the one read longest ago first. */
export const useSeenNotes = create<{ notes: ReadonlyMap<string, SeenNotes> }>(() => ({ notes: new Map() }));

export const storedSeenNotes = defineRecordStore(
  'seen',
  z.object({
    readAt: z.number(),
    /** The server's data that the `seq`s belong to. */
    dataEpoch: z._default(z.string(), FIRST_DATA_EPOCH),
    notes: z.record(z.string(), z.string()),
  }),
);

const onDisk = perSession<{ saved: ReadonlyMap<string, SeenNotes> }>(() => ({ saved: new Map() }));

/** Changes when words replace a placeholder, so that they count as unseen. */
function fingerprint({ id, kind, text }: Message): string {
  return `${id.slice(-6)}:${ownWords(kind, text).length}`;
}

function isNoted(notes: SeenNotes, message: Message): boolean {
  const note = notes[message.seq];
  return message.kind === 'deleted' ? note !== undefined : note === fingerprint(message);
}

export function notesOf(conversationId: string): SeenNotes {
  return useSeenNotes.getState().notes.get(conversationId) ?? NO_NOTES;
}

export function noteOnScreen(conversationId: string, messages: readonly Message[]): void {
  const before = notesOf(conversationId);
  const added = messages.filter((message) => !isNoted(before, message));
  if (added.length === 0) return;
  const notes = new Map(useSeenNotes.getState().notes);
  notes.delete(conversationId);
  notes.set(conversationId, {
    ...before,
    ...Object.fromEntries(added.map((message) => [message.seq, fingerprint(message)])),
  });
  useSeenNotes.setState({ notes: new Map([...notes].slice(-MAX_CONVERSATIONS)) });
}

export function forgetSeenNotes(conversationId: string): void {
  const notes = new Map(useSeenNotes.getState().notes);
  if (notes.delete(conversationId)) useSeenNotes.setState({ notes });
}

/** Notes from before a restore are left out, as their `seq`s may now be other messages. The next save removes them. */
export async function loadSeenNotes(userId: string): Promise<void> {
  const records = [...(await storedSeenNotes.readAll(userId))].sort(([, a], [, b]) => a.readAt - b.readAt);
  const current = records.filter(([, record]) => record.dataEpoch === dataEpoch());
  onDisk().saved = new Map(records.map(([id, { notes }]) => [id, notes]));
  useSeenNotes.setState({ notes: new Map(current.map(([id, { notes }]) => [id, notes])) });
}

/** The whole wait, and a page before it, which an Undo or a late failure can bring back. */
function worthKeeping(conversationId: string, notes: SeenNotes): SeenNotes {
  const row = knownRow(conversationId);
  const fromSeq = (row?.waitingFromSeq ?? row?.lastSeq ?? 0) - PAGE_SIZE;
  return Object.fromEntries(Object.entries(notes).filter(([seq]) => Number(seq) >= fromSeq));
}

export const saveSeenNotesSoon = delayedSave((userId: string) => {
  const [saved, current] = [onDisk().saved, useSeenNotes.getState().notes];
  onDisk().saved = current;
  return saveChanges(storedSeenNotes, userId, { saved, current }, (notes, id) => ({
    readAt: Date.now(),
    dataEpoch: dataEpoch(),
    notes: worthKeeping(id, notes),
  }));
});

/** A follow-up that fell due waits as a client's message does. */
export const canWait = ({ direction }: Message): boolean => direction !== 'out';

export function shownMessages({ messages, dismissals }: History): Message[] {
  return inShownOrder(messages, new Set(dismissals.map(({ seenSeq }) => seenSeq)));
}

interface Seen {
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

/** In ascending order. A `seq` whose message is not on the phone is taken for a client's, unless it was on screen before. */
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
  // Done on a follow-up leaves later messages waiting on purpose.
  const isDone = history.messages.some(({ seq, kind }) => seq === dismissal?.seenSeq && kind === 'follow_up');
  if (!dismissal || isDone) return null;
  return found(
    'dismissal',
    waiting.filter(({ seq, createdAt }) => seq > dismissal.seenSeq && Date.parse(createdAt) < dismissedAt),
  );
}
