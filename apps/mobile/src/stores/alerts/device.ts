import { create } from 'zustand';
import { request } from '@/services/api/client';
import { deviceGateway } from '@/services/push/deviceGateway';
import type { AlertData, AlertPermission, PushGateway } from '@/services/push/gateway';
import { currentUser, useSession } from '@/stores/session/session';
import { bestEffort, logUnexpected } from '@/utils/errors';

interface AlertsState {
  permission: AlertPermission;
  /** Held until there is a navigator to open it. */
  tapped: AlertData | null;
  gateway: PushGateway;
  /** Undefined until the phone has answered, and null if it has none. */
  deviceToken?: string | null;
  /** The phone gave no token, or the server could not be given it. */
  hasTokenFailed: boolean;
}

export const useAlerts = create<AlertsState>(() => ({
  permission: 'undetermined',
  tapped: null,
  gateway: deviceGateway,
  hasTokenFailed: false,
}));

export const gateway = (): PushGateway => useAlerts.getState().gateway;

/** While this is false, the app raises its own alerts. */
export function isRelayed(): boolean {
  const { gateway, deviceToken, hasTokenFailed } = useAlerts.getState();
  const hasRelay = useSession.getState().me?.server.pushRelay ?? false;
  return hasRelay && gateway.platform !== null && deviceToken !== null && !hasTokenFailed;
}

/**
 * Asks for permission if it never was, and gives the server this device's token, every time, as the server
 * may have dropped it. Never rejects.
 */
export async function enableAlerts(): Promise<void> {
  const readPermission = async (): Promise<void> =>
    useAlerts.setState({ permission: await gateway().permission() });
  await bestEffort(readPermission());
  await gateway()
    .register()
    .then(sendDeviceToken, (error: unknown) => {
      logUnexpected(error);
      useAlerts.setState({ hasTokenFailed: true });
    });
  await bestEffort(readPermission());
}

export async function sendDeviceToken(token: string | null): Promise<void> {
  useAlerts.setState({ deviceToken: token });
  const { platform } = gateway();
  try {
    if (token && platform && currentUser())
      await request('PUT', '/me/push-token', { body: { token, platform } });
    useAlerts.setState({ hasTokenFailed: false });
  } catch (error) {
    logUnexpected(error);
    useAlerts.setState({ hasTokenFailed: true });
  }
}

export function endPushes(): Promise<void> {
  useAlerts.setState({ deviceToken: undefined, hasTokenFailed: false });
  return gateway().unregister();
}
