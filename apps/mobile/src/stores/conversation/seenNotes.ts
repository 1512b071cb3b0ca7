import { ownWords, PAGE_SIZE, type Message, type User } from '@sales-chat/core';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { CACHE_SAVE_DELAY_MS, defineRecordStore } from '@/services/storage/recordStore';
import { knownRow } from '@/stores/inbox/inbox';
import { currentUser, perSession } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import { throttle } from '@/utils/throttle';

/** The messages of one conversation that have been on this device's screen: a fingerprint of each, by `seq`. */
export type SeenNotes = Readonly<Record<number, string>>;

const NO_NOTES: SeenNotes = {};
const MAX_CONVERSATIONS = 300;

/** By conversation, the one read longest ago first. */
export const useSeenNotes = create<{ notes: ReadonlyMap<string, SeenNotes> }>(() => ({ notes: new Map() }));

export const storedSeenNotes = defineRecordStore(
  'seen',
  1,
  z.object({ readAt: z.number(), notes: z.record(z.string(), z.string()) }),
);

const unsavedIds = perSession(() => new Set<string>());

/** Changes when words replace a placeholder, and when a restored server gives the `seq` to another message. */
function fingerprint({ id, kind, text }: Message): string {
  return `${id.slice(-6)}:${ownWords(kind, text).length}`;
}

export function isNoted(notes: SeenNotes, message: Message): boolean {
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
  useSeenNotes.setState({ notes });
  unsavedIds().add(conversationId);
  saveSeenNotesSoon();
  forgetSeenNotes([...notes.keys()].slice(0, -MAX_CONVERSATIONS));
}

export function forgetSeenNotes(conversationIds: readonly string[]): void {
  const notes = new Map(useSeenNotes.getState().notes);
  const removed = conversationIds.filter((id) => notes.delete(id));
  if (removed.length === 0) return;
  useSeenNotes.setState({ notes });
  for (const id of removed) unsavedIds().add(id);
  saveSeenNotesSoon();
}

export async function loadSeenNotes({ userId }: User): Promise<void> {
  const records = [...(await storedSeenNotes.readAll(userId))].sort(([, a], [, b]) => a.readAt - b.readAt);
  useSeenNotes.setState({ notes: new Map(records.map(([id, { notes }]) => [id, notes])) });
}

/** The whole wait, and a page before it, which an Undo or a late failure can bring back. */
function worthKeeping(conversationId: string, notes: SeenNotes): SeenNotes {
  const row = knownRow(conversationId);
  const fromSeq = (row?.waitingFromSeq ?? row?.lastSeq ?? 0) - PAGE_SIZE;
  return Object.fromEntries(Object.entries(notes).filter(([seq]) => Number(seq) >= fromSeq));
}

export const saveSeenNotesSoon = throttle(() => {
  const user = currentUser();
  if (!user) return;
  const writes = [...unsavedIds()].map((id) => {
    const notes = useSeenNotes.getState().notes.get(id);
    return notes
      ? storedSeenNotes.write(user.userId, id, { readAt: Date.now(), notes: worthKeeping(id, notes) })
      : storedSeenNotes.remove(user.userId, id);
  });
  unsavedIds().clear();
  void bestEffort(...writes);
}, CACHE_SAVE_DELAY_MS);
