import {
  FIRST_DATA_EPOCH,
  inShownOrder,
  PAGE_SIZE,
  type ConversationRow,
  type Message,
} from '@sales-chat/core';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { dataEpoch } from '@/services/api/client';
import { defineRecordStore, delayedSave, saveChanges } from '@/services/storage/recordStore';
import { knownRow } from '@/stores/inbox/inbox';
import { perSession } from '@/stores/session/session';
import { historyOf, useHistory } from './histories';
import { newestHeldSeq, type History } from './historyMerge';
import { fingerprint, isEdgeSeen, isShownWhole, lackOf, NEW_WATCH, type Watch } from './sightings';
import { sightingOf, useWatching, watching, type MessageInView } from './watching';

/** The messages of one conversation that have been seen on this device: a fingerprint of each, by `seq`. */
type SeenNotes = Readonly<Record<number, string>>;

const NO_NOTES: SeenNotes = {};
const MAX_CONVERSATIONS = 300;
/** For this long after it comes on screen, the list does not carry a waiting message away. */
const STAYS_IN_VIEW_MS = 3000;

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

function isNoted(notes: SeenNotes, message: Message): boolean {
  const note = notes[message.seq];
  return message.kind === 'deleted' ? note !== undefined : note === fingerprint(message);
}

export function notesOf(conversationId: string): SeenNotes {
  return useSeenNotes.getState().notes.get(conversationId) ?? NO_NOTES;
}

/** Notes those of these messages that have now been seen. */
export function noteSeen(conversationId: string, inView: readonly MessageInView[]): void {
  const before = notesOf(conversationId);
  const added = inView.filter(({ message }) => {
    const sighting = sightingOf(message);
    if (!sighting || isNoted(before, message) || lackOf(message, watching().opened)) return false;
    return isEdgeSeen(sighting.top) && isEdgeSeen(sighting.bottom);
  });
  if (added.length === 0) return;
  const notes = new Map(useSeenNotes.getState().notes);
  notes.delete(conversationId);
  notes.set(conversationId, {
    ...before,
    ...Object.fromEntries(added.map(({ message }) => [message.seq, fingerprint(message)])),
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

type WaitOfRow = Pick<ConversationRow, 'id' | 'lastSeq' | 'waitingFromSeq'>;

/** A message's event may come ahead of its row's, so all that is newer than the row may be waiting. */
function firstWaitingSeq({ waitingFromSeq, lastSeq }: WaitOfRow): number {
  return waitingFromSeq ?? lastSeq + 1;
}

function lastKnownSeq(row: WaitOfRow, history: History): number {
  return Math.max(row.lastSeq, newestHeldSeq(history));
}

interface Unseen {
  seq: number;
  message: Message | undefined;
  /** One that is `tooNew` is in view, and lacks only its half second. */
  why: 'offScreen' | 'unplayed' | 'arriving' | 'tooNew';
}

function whyUnseen(message: Message | undefined, watch?: Watch): Unseen['why'] {
  const sighting = message && sightingOf(message, watch);
  if (!sighting || !isShownWhole(sighting)) return 'offScreen';
  return lackOf(message, watching().opened) ?? 'tooNew';
}

/** In ascending order. A `seq` whose message is not on the phone is taken for a client's, unless it was seen before. */
export function unseenOf(row: WaitOfRow, notes = notesOf(row.id)): Unseen[] {
  const history = historyOf(row.id);
  const held = new Map(history.messages.map((message) => [message.seq, message]));
  const unseen: Unseen[] = [];
  for (let seq = firstWaitingSeq(row); seq <= lastKnownSeq(row, history); seq++) {
    const message = held.get(seq);
    if (message ? canWait(message) && !isNoted(notes, message) : !(seq in notes))
      unseen.push({ seq, message, why: whyUnseen(message) });
  }
  return unseen;
}

export const offScreenSeqs = (row: WaitOfRow): number[] =>
  unseenOf(row).flatMap(({ seq, why }) => (why === 'offScreen' ? seq : []));

/** Renders again only when `select` gives something new about what has been seen of this conversation. */
export function useSeen<T>(conversationId: string, select: () => T): T {
  useHistory(conversationId);
  useSeenNotes(() => notesOf(conversationId));
  return useWatching(select);
}

export interface Seen {
  /** What an answer may claim with no question. It stops before the first waiting message that is unseen. */
  seenSeq: number;
  /** What an answer to all of them claims. It stops before the first that is too new. */
  lastSeq: number;
  /** The unseen messages up to `lastSeq`, which are those to ask about. */
  unseen: Unseen[];
  /** All the waiting messages up to `lastSeq`, seen or not. */
  waitingCount: number;
}

/** For a reply, what was in view when typing began needs no half second. */
export function seenNow(row: WaitOfRow, answer?: 'reply' | 'dismissal'): Seen {
  const whenTypingBegan = answer === 'reply' ? watching().whenTypingBegan : NEW_WATCH;
  const all = unseenOf(row).filter(({ message }) => whyUnseen(message, whenTypingBegan) !== 'tooNew');
  const tooNew = all.find(({ why }) => why === 'tooNew');
  const lastSeq = tooNew ? tooNew.seq - 1 : lastKnownSeq(row, historyOf(row.id));
  return {
    seenSeq: all[0] ? all[0].seq - 1 : lastSeq,
    lastSeq,
    unseen: all.filter(({ seq }) => seq <= lastSeq),
    waitingCount: unseenOf(row, NO_NOTES).filter(({ seq }) => seq <= lastSeq).length,
  };
}

export function seenSeqNow(conversationId: string): number {
  const row = knownRow(conversationId);
  return row ? seenNow(row).seenSeq : 0;
}

/** Whether the list must not, by itself, carry this message out of view. */
export function mustStayInView(row: WaitOfRow, message: Message): boolean {
  if (!canWait(message) || message.seq < firstWaitingSeq(row)) return false;
  const onScreenMs = performance.now() - (sightingOf(message)?.firstAt ?? -Infinity);
  return onScreenMs < STAYS_IN_VIEW_MS || !isNoted(notesOf(row.id), message);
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
