import * as z from 'zod/mini';
import { create } from 'zustand';
import { defineRecordStore } from '@/services/storage/recordStore';
import { currentUser } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import { savedPhoto } from './actions';

const storedDraft = z.object({ text: z.string(), photos: z.array(savedPhoto) });
export type Draft = z.infer<typeof storedDraft>;

export const storedDrafts = defineRecordStore('drafts', 1, storedDraft);

export const EMPTY_DRAFT: Draft = { text: '', photos: [] };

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

export function useDraft(conversationId: string): Draft {
  return useDrafts(({ drafts }) => drafts.get(conversationId) ?? EMPTY_DRAFT);
}

export function useHasDraft(conversationId: string): boolean {
  return useDrafts(({ drafts }) => !isBlank(drafts.get(conversationId) ?? EMPTY_DRAFT));
}

export function countDrafts(): number {
  return [...useDrafts.getState().drafts.values()].filter((draft) => !isBlank(draft)).length;
}

export function isBlank({ text, photos }: Draft): boolean {
  return text.trim() === '' && photos.length === 0;
}

export function changeDraft(conversationId: string, change: Partial<Draft>): void {
  const userId = currentUser()?.userId;
  if (!userId) return;
  const draft = { ...draftOf(conversationId), ...change };
  useDrafts.setState(({ drafts }) => ({ drafts: new Map(drafts).set(conversationId, draft) }));
  void bestEffort(
    isBlank(draft)
      ? storedDrafts.remove(userId, conversationId)
      : storedDrafts.write(userId, conversationId, draft),
  );
}
