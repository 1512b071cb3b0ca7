import { visibleText } from '@sales-chat/core';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { defineRecordStore } from '@/services/storage/recordStore';
import { knownRow } from '@/stores/inbox/inbox';
import { currentUser } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import { filesOf, replyContent, type ReplyContent } from './actions';
import { noteTypingBegan } from './watching';

const storedDraft = z.extend(replyContent, {
  /** To list it as unsent, should its conversation be taken away. */
  contactName: z.optional(z.string()),
  /** The conversation's last `seq` when typing began. The server refuses it if a colleague has replied since. */
  begunAtSeq: z.optional(z.int()),
});
export type Draft = z.infer<typeof storedDraft>;

export const storedDrafts = defineRecordStore('drafts', storedDraft);

export const EMPTY_DRAFT: Draft = { text: '', photos: [], documents: [] };

const useDrafts = create<{ drafts: ReadonlyMap<string, Draft> }>(() => ({ drafts: new Map() }));

export async function loadDrafts(userId: string): Promise<void> {
  useDrafts.setState({ drafts: await storedDrafts.readAll(userId) });
}

export function resetDrafts(): void {
  useDrafts.setState({ drafts: new Map() });
}

export function draftOf(conversationId: string): Draft {
  return useDrafts.getState().drafts.get(conversationId) ?? EMPTY_DRAFT;
}

/** Renders again only when `select` gives something new, so that a keystroke draws little. */
export function useDraft<T>(conversationId: string, select: (draft: Draft) => T): T {
  return useDrafts(({ drafts }) => select(drafts.get(conversationId) ?? EMPTY_DRAFT));
}

export function useHasDraft(conversationId: string): boolean {
  return useDraft(conversationId, (draft) => !isBlank(draft));
}

/** The ids of the conversations that have a draft. */
export function draftedIds(): string[] {
  return [...useDrafts.getState().drafts].flatMap(([id, draft]) => (isBlank(draft) ? [] : id));
}

export function isBlank(content: ReplyContent): boolean {
  return visibleText(content.text) === '' && filesOf(content).length === 0;
}

export function changeDraft(conversationId: string, change: Partial<Draft> = {}): void {
  const userId = currentUser()?.userId;
  if (!userId) return;
  const before = draftOf(conversationId);
  if (isBlank(before)) noteTypingBegan(conversationId);
  const row = knownRow(conversationId);
  const draft: Draft = {
    ...before,
    contactName: row?.contact.name ?? before.contactName,
    begunAtSeq: isBlank(before) ? row?.lastSeq : (before.begunAtSeq ?? row?.lastSeq),
    ...change,
  };
  useDrafts.setState(({ drafts }) => ({ drafts: new Map(drafts).set(conversationId, draft) }));
  void bestEffort(
    isBlank(draft)
      ? storedDrafts.remove(userId, conversationId)
      : storedDrafts.write(userId, conversationId, draft),
  );
}

/** Puts a reply that did not leave ahead of whatever has been typed since. */
export function returnToDraft(conversationId: string, reply: Draft): void {
  const since = draftOf(conversationId);
  changeDraft(conversationId, {
    begunAtSeq: reply.begunAtSeq,
    text: [reply.text, since.text].filter(Boolean).join('\n'),
    photos: [...reply.photos, ...since.photos],
    documents: [...reply.documents, ...since.documents],
  });
}
