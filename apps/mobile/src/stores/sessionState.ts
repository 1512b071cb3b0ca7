import type { Me, User } from '@sales-chat/core';
import { create } from 'zustand';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  me: Me | null;
}

export const useSession = create<SessionState>(() => ({ status: 'loading', me: null }));

export function currentUser(): User | undefined {
  return useSession.getState().me?.user;
}

export function useIsHead(): boolean {
  return useSession(({ me }) => me?.user.role === 'head');
}
