import { AppState, type AppStateStatus } from 'react-native';
import { socketTransport, type RealtimeTransport } from '@/services/api/socket';
import { watchNetwork } from '@/services/device/network';
import { deviceGateway } from '@/services/push/deviceGateway';
import type { PushGateway } from '@/services/push/gateway';
import { deleteCaches } from '@/services/storage/recordStore';
import { watchPushes } from '@/stores/alerts/feature';
import { revokeSignedOutTokens } from '@/stores/session/credentials';
import { currentUser, useSession } from '@/stores/session/session';
import { startTicking } from '@/stores/shared/clock';
import { isOnline, networkChanged, reconnect, useConnection } from '@/stores/shared/connection';
import { bestEffort, logUnexpected } from '@/utils/errors';
import { FEATURES } from './features';
import { resync } from './resync';
import { restoreSession, unloadSession } from './signIn';

const REVOKE_INTERVAL_MS = 30_000;

interface AppServices {
  transport: RealtimeTransport;
  push: PushGateway;
}

function onAppState(state: AppStateStatus): void {
  if (state === 'background') FEATURES.forEach(({ onBackground }) => onBackground?.());
  if (state !== 'active') return;
  if (isOnline()) void resync();
  else reconnect();
}

/**
 * Restores the session and its cache, and keeps them live. The session's status leaves `loading` when
 * the first screen can be shown. Returns the function that stops it all.
 */
export function startApp(
  { transport, push }: AppServices = { transport: socketTransport, push: deviceGateway },
): () => void {
  useConnection.setState({ transport });
  const revoke = (): void => void bestEffort(revokeSignedOutTokens());
  const revoking = setInterval(revoke, REVOKE_INTERVAL_MS);
  const appState = AppState.addEventListener('change', onAppState);

  const stops = [
    ...watchPushes(push),
    startTicking(),
    watchNetwork((hasNetwork) => {
      networkChanged(hasNetwork);
      FEATURES.forEach(({ onNetworkChange }) => onNetworkChange?.());
      if (hasNetwork) revoke();
    }),
  ];
  restoreSession().then(revoke, (error: unknown) => {
    logUnexpected(error);
    useSession.setState({ status: 'signedOut' });
  });

  return () => {
    onAppState('background');
    stops.forEach((stop) => stop());
    appState.remove();
    clearInterval(revoking);
    unloadSession('loading');
  };
}

/** Cached data may have caused the crash, so it is deleted if the server can replace it. The queue and drafts stay. */
export async function prepareToReload(): Promise<void> {
  const user = currentUser();
  if (!user || !isOnline()) return;
  unloadSession('loading');
  await bestEffort(deleteCaches(user.userId));
}
