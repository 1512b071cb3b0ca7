import type { CodeRequested, Language, Me, SignedIn } from '@sales-chat/core';
import { Image } from 'expo-image';
import { apiSession, request } from '@/services/api/client';
import { serverUrl } from '@/services/api/serverUrl';
import { deleteCaches, hasRecordsOf, SOLE_RECORD } from '@/services/storage/recordStore';
import { endPushes } from '@/stores/alerts/device';
import { forgetSession, readSession, revokeSignedOutTokens, saveSession } from '@/stores/session/credentials';
import { storedProfile } from '@/stores/session/profile';
import { loadServer } from '@/stores/session/server';
import { currentUser, perSession, useSession } from '@/stores/session/session';
import type { Unsubscribe } from '@/stores/shared/feature';
import { hideToast } from '@/stores/shared/toast';
import { bestEffort } from '@/utils/errors';
import { FEATURES } from './features';
import { resync, startSync } from './resync';

/** The functions that stop what the session started. */
const sessionStops = perSession<Unsubscribe[]>(() => []);

async function beginSession(token: string, me: Me): Promise<void> {
  const expire = (): void => void endSession({ byChoice: false });
  const onRestored = (dataEpoch: string): void => void restartAfterRestore(token, dataEpoch);
  apiSession.setState({ token, onRefused: expire, dataEpoch: me.server.dataEpoch, onRestored });
  await Promise.all(FEATURES.map(({ load }) => load?.(me.user)));
  useSession.setState({ status: 'signedIn', me });
  sessionStops().push(
    ...FEATURES.flatMap(({ start }) => start?.(me.user) ?? []),
    ...startSync(token, expire),
  );
  void resync();
  void bestEffort(deleteCaches(me.user.userId, { keepCurrent: true }));
}

/**
 * A restored backup takes versions back and gives old `seq`s to new messages, so nothing in memory can be
 * trusted. The session begins again in the new epoch, in which the old caches and what was seen do not count.
 */
async function restartAfterRestore(token: string, dataEpoch: string): Promise<void> {
  const before = useSession.getState().me;
  if (!before) return;
  const me = { ...before, server: { ...before.server, dataEpoch } };
  unloadSession('loading');
  await bestEffort(
    storedProfile.write(me.user.userId, SOLE_RECORD, me),
    ...FEATURES.map(({ onRestore }) => onRestore?.()),
  );
  await beginSession(token, me);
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
    if (await hasRecordsOf(userId)) return saveAndBeginSession(token, await request('GET', '/me', { token }));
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
  return request('POST', '/auth/code/request', { body: { email, language }, token: null });
}

export async function signIn(email: string, code: string, language: Language): Promise<void> {
  const body = { email, code, language };
  const { token, ...me } = await request<SignedIn>('POST', '/auth/code/verify', { body, token: null });
  await saveAndBeginSession(token, me);
}

/** Forgets the session in memory only, as the end of the process does. */
export function unloadSession(status: 'signedOut' | 'loading'): void {
  sessionStops().forEach((stop) => stop());
  apiSession.setState({ token: null }, true);
  useSession.setState({ status, me: null, scope: {} });
  FEATURES.forEach(({ reset }) => reset?.());
  // It may name a client.
  hideToast();
}

async function endSession({ byChoice }: { byChoice: boolean }): Promise<void> {
  const { token } = apiSession.getState();
  const userId = currentUser()?.userId;
  if (!token || !userId) return;
  unloadSession('signedOut');
  const erasing = bestEffort(
    forgetSession(token, { revoke: byChoice }),
    storedProfile.clear(userId),
    deleteCaches(userId),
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
