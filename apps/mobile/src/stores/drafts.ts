import { create } from 'zustand';
import { draftShelf, type Draft } from '@/services/outbox/actions';
import { bestEffort } from '@/utils/pace';
import { currentUser } from './sessionState';

export const EMPTY_DRAFT: Draft = { text: '', photos: [] };

const useDrafts = create<{ drafts: ReadonlyMap<string, Draft> }>(() => ({ drafts: new Map() }));

export async function loadDrafts(userId: string): Promise<void> {
  useDrafts.setState({ drafts: await draftShelf.readAll(userId) });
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
      ? draftShelf.remove(userId, conversationId)
      : draftShelf.write(userId, conversationId, draft),
  );
}
