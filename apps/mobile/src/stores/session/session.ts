import type { Me, User } from '@sales-chat/core';
import { create } from 'zustand';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  me: Me | null;
  /** Replaced when a session ends, and with it every `perSession` object. */
  scope: object;
  /** Settles once the last session's data is erased. The next sign-in waits for it. */
  erasing?: Promise<void>;
}

export const useSession = create<SessionState>(() => ({ status: 'loading', me: null, scope: {} }));

export function currentUser(): User | undefined {
  return useSession.getState().me?.user;
}

export function useIsHead(): boolean {
  return useSession(({ me }) => me?.user.role === 'head');
}

export function isHead(): boolean {
  return currentUser()?.role === 'head';
}

/** For working state that no screen shows. The getter gives one object per session, so none of it reaches the next. */
export function perSession<State extends object>(makeState: () => State): () => State {
  const states = new WeakMap<object, State>();
  return () => {
    const { scope } = useSession.getState();
    const state = states.get(scope) ?? makeState();
    states.set(scope, state);
    return state;
  };
}

/** For work that awaits. The function that it gives tells whether the present session has since ended. */
export function watchSessionEnd(): () => boolean {
  const { scope } = useSession.getState();
  return () => scope !== useSession.getState().scope;
}
