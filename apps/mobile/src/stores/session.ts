import type { Language, Me } from '@sales-chat/core';
import { api } from '@/services/api';
import { setSessionToken } from '@/services/api/client';
import { meShelf, SOLE_RECORD } from '@/services/storage/cache';
import {
  forgetSession,
  readSession,
  revokeSignedOutTokens,
  saveSession,
} from '@/services/storage/credentials';
import { bestEffort } from '@/utils/pace';
import { clearAlerts, endPushes } from './alerts';
import { closeLink, openLink } from './connection';
import { currentUser, useSession } from './sessionState';
import { eraseUserData, loadUserData, unloadUserData } from './userData';

export { currentUser, useIsHead, useSession } from './sessionState';

let sessionToken: string | null = null;
let lastEnding: Promise<unknown> = Promise.resolve();

async function begin(token: string, me: Me): Promise<void> {
  await loadUserData(me.user);
  sessionToken = token;
  setSessionToken(token);
  openLink(token);
  useSession.setState({ status: 'signedIn', me });
}

/** Needs no network: a phone that starts offline opens on its cache. */
export async function restoreSession(): Promise<void> {
  const saved = await readSession();
  const me = saved && (await meShelf.readAll(saved.userId)).get(SOLE_RECORD);
  if (saved && me) return begin(saved.token, me);
  // iOS keeps the keychain when the app is deleted, and a new install must not inherit the sign-in.
  if (saved) await bestEffort(forgetSession(saved.token, { revoke: true }));
  useSession.setState({ status: 'signedOut', me: null });
}

export async function signIn(email: string, code: string, language: Language): Promise<void> {
  const { token, ...me } = await api.verifyCode(email, code, language);
  await lastEnding;
  await meShelf.write(me.user.userId, SOLE_RECORD, me);
  await saveSession({ token, userId: me.user.userId });
  await begin(token, me);
}

/** Takes the answer of any call that returns `Me`. */
export function setMe(me: Me): void {
  const current = useSession.getState().me;
  if (current?.user.userId !== me.user.userId || JSON.stringify(current) === JSON.stringify(me)) return;
  useSession.setState({ me });
  void bestEffort(meShelf.write(me.user.userId, SOLE_RECORD, me));
}

/** Forgets the session in memory only, as the end of the process does. */
export function leaveSession(status: 'signedOut' | 'loading'): void {
  sessionToken = null;
  setSessionToken(null);
  closeLink();
  useSession.setState({ status, me: null });
  unloadUserData();
}

async function end({ byChoice }: { byChoice: boolean }): Promise<void> {
  const token = sessionToken;
  const user = currentUser();
  if (!token || !user) return;
  leaveSession('signedOut');
  lastEnding = Promise.allSettled([
    forgetSession(token, { revoke: byChoice }),
    eraseUserData(user.userId, { keepUnsent: !byChoice }),
    clearAlerts(),
  ]);
  await lastEnding;
}

/** Works offline too: the server is told when it can next be reached. */
export async function signOut(): Promise<void> {
  await end({ byChoice: true });
  void bestEffort(endPushes());
  void bestEffort(revokeSignedOutTokens());
}

/** After a 401. Unsent replies and drafts stay on the phone, for when the same person returns. */
export function expireSession(): Promise<void> {
  return end({ byChoice: false });
}
