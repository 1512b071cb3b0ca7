import type { CodeRequested, Language, Me } from '@sales-chat/core';
import { Image } from 'expo-image';
import { apiSession } from '@/services/api/client';
import { serverUrl } from '@/services/api/serverUrl';
import { sessionApi } from '@/services/api/session';
import { hasRecordsOf, SOLE_RECORD } from '@/services/storage/recordStore';
import { endPushes } from '@/stores/alerts/device';
import { forgetSession, readSession, revokeSignedOutTokens, saveSession } from '@/stores/session/credentials';
import { storedProfile } from '@/stores/session/profile';
import { loadServer } from '@/stores/session/server';
import { currentUser, perSession, useSession } from '@/stores/session/session';
import type { Unsubscribe } from '@/stores/shared/feature';
import { queryClient } from '@/stores/shared/queries';
import { hideToast } from '@/stores/shared/toast';
import { bestEffort } from '@/utils/errors';
import { FEATURES } from './features';
import { resync, startSync } from './resync';

/** The functions that stop what the session started. */
const sessionStops = perSession<Unsubscribe[]>(() => []);

async function beginSession(token: string, me: Me): Promise<void> {
  await Promise.all(FEATURES.map(({ load }) => load?.(me.user)));
  const expire = (): void => void endSession({ byChoice: false });
  apiSession.setState({ token, onRefused: expire });
  useSession.setState({ status: 'signedIn', me });
  sessionStops().push(
    ...FEATURES.flatMap(({ start }) => start?.(me.user) ?? []),
    ...startSync(token, expire),
  );
  void resync();
}

/** Needs no network: a phone that starts offline opens on its cache. */
export async function restoreSession(): Promise<void> {
  await loadServer();
  const saved = serverUrl() && (await readSession());
  if (saved) {
    const { token, userId } = saved;
    const me = (await storedProfile.readAll(userId)).get(SOLE_RECORD);
    if (me) return beginSession(token, me);
    // A profile that cannot be read is no reason to sign out: the server has it too.
    if (await hasRecordsOf(userId)) return saveAndBeginSession(token, await sessionApi.getMe(token));
    // iOS keeps the keychain when the app is deleted, and a new install must not inherit the sign-in.
    await bestEffort(forgetSession(token, { revoke: true }));
  }
  useSession.setState({ status: 'signedOut', me: null });
}

async function saveAndBeginSession(token: string, me: Me): Promise<void> {
  await useSession.getState().erasing;
  await storedProfile.write(me.user.userId, SOLE_RECORD, me);
  await saveSession({ token, userId: me.user.userId });
  await beginSession(token, me);
}

export function requestSignInCode(email: string, language: Language): Promise<CodeRequested> {
  return sessionApi.requestCode(email, language);
}

export async function signIn(email: string, code: string, language: Language): Promise<void> {
  const { token, ...me } = await sessionApi.verifyCode(email, code, language);
  await saveAndBeginSession(token, me);
}

/** Forgets the session in memory only, as the end of the process does. */
export function unloadSession(status: 'signedOut' | 'loading'): void {
  sessionStops().forEach((stop) => stop());
  apiSession.setState({ token: null, onRefused: undefined });
  useSession.setState({ status, me: null, scope: {} });
  FEATURES.forEach(({ reset }) => reset?.());
  queryClient.clear();
  // It may name a client.
  hideToast();
}

export function eraseCaches(userId: string): Promise<void> {
  return bestEffort(...FEATURES.map(({ eraseCache }) => eraseCache?.(userId)));
}

async function endSession({ byChoice }: { byChoice: boolean }): Promise<void> {
  const { token } = apiSession.getState();
  const userId = currentUser()?.userId;
  if (!token || !userId) return;
  unloadSession('signedOut');
  const erasing = bestEffort(
    forgetSession(token, { revoke: byChoice }),
    storedProfile.clear(userId),
    eraseCaches(userId),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    ...FEATURES.map(({ onSignOut }) => onSignOut?.(userId, { byChoice })),
  );
  useSession.setState({ erasing });
  await erasing;
}

/** Works offline too: the server is told when it can next be reached. */
export async function signOut(): Promise<void> {
  await endSession({ byChoice: true });
  void bestEffort(endPushes(), revokeSignedOutTokens());
}
