import { AppState, type AppStateStatus } from 'react-native';
import { sessionRefused } from '@/services/api/client';
import { watchNetwork } from '@/services/network';
import { deviceGateway } from '@/services/push/deviceGateway';
import type { PushGateway } from '@/services/push/gateway';
import { resyncs, serverEvents } from '@/services/realtime/events';
import { socketTransport } from '@/services/realtime/socketTransport';
import type { RealtimeTransport } from '@/services/realtime/transport';
import { revokeSignedOutTokens } from '@/services/storage/credentials';
import { bestEffort } from '@/utils/pace';
import { clearAlert, restoreAlerts, setGateway, takeDeviceToken, useAlerts } from './alerts';
import { saveCacheSoon } from './cache';
import { startTicking } from './clock';
import { networkChanged, reconnect, setTransport, useConnection } from './connection';
import { useInbox } from './inbox';
import { endRests, runOutbox } from './outboxRunner';
import { startReactions } from './reactions';
import { expireSession, leaveSession, restoreSession, useSession } from './session';
import { applyServerEvent, resync, resyncSoon } from './sync';

const REVOKE_INTERVAL_MS = 30_000;

export interface AppServices {
  transport: RealtimeTransport;
  push: PushGateway;
}

function onAppState(state: AppStateStatus): void {
  if (state === 'active') {
    if (useConnection.getState().status === 'online') resyncs.emit();
    else reconnect();
  } else if (state === 'background') {
    saveCacheSoon.flush();
    const { openId } = useInbox.getState();
    if (openId) void bestEffort(restoreAlerts([openId]));
  }
}

/**
 * Restores the session and its cache, and keeps them live. The session's status leaves `loading` when
 * the first screen can be shown. Returns the function that stops it all.
 */
export function startApp(
  { transport, push }: AppServices = { transport: socketTransport, push: deviceGateway },
): () => void {
  setTransport(transport);
  setGateway(push);
  const revoke = (): void => void bestEffort(revokeSignedOutTokens());
  const revoking = setInterval(revoke, REVOKE_INTERVAL_MS);
  const appState = AppState.addEventListener('change', onAppState);

  const stops = [
    ...startReactions(),
    startTicking(),
    sessionRefused.listen(() => void expireSession()),
    serverEvents.listen(applyServerEvent),
    resyncs.listen(() => void resync()),
    watchNetwork((hasNetwork) => {
      networkChanged(hasNetwork);
      endRests();
      runOutbox();
      if (hasNetwork) revoke();
    }),
    push.onOpen((tappedId) => useAlerts.setState({ tappedId })),
    push.onTokenChange((token) => void bestEffort(takeDeviceToken(token))),
    push.onReceive(({ kind, conversationId }) => kind === 'clear' && void clearAlert(conversationId)),
  ];
  restoreSession().then(revoke, () => useSession.setState({ status: 'signedOut' }));

  return () => {
    saveCacheSoon.flush();
    stops.forEach((stop) => stop());
    appState.remove();
    clearInterval(revoking);
    resyncSoon.cancel();
    endRests();
    leaveSession('loading');
  };
}
