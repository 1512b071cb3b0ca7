import { TEST_ALERT, TEST_TAG, type TestAlertResult } from '@sales-chat/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request, REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { showAlert } from '@/services/push/tray';
import { currentUser, useSession } from '@/stores/session/session';
import { isOnline } from '@/stores/shared/connection';
import { UnreachableError } from '@/utils/errors';
import { enableAlerts, gateway, useAlerts } from './device';

const ARRIVAL_WAIT_MS = 10_000;

export interface TestOutcome {
  /** `no_relay` also stands for a browser. There the app has shown the alert itself. */
  end: NonNullable<TestAlertResult['stoppedAt']> | 'blocked' | 'not_arrived' | 'arrived';
  detail?: string | null;
}

/** Sends an alert the way that real ones come to this device, and says how far it got. */
async function sendTestAlert(): Promise<TestOutcome> {
  await enableAlerts();
  const user = currentUser();
  if (useAlerts.getState().permission !== 'granted') return { end: 'blocked' };
  if (!user?.notificationsOn) return { end: 'notifications_off' };
  if (!gateway().platform || !useSession.getState().me?.server.pushRelay) {
    // Real alerts then come over the socket, which may not have noticed yet that the network is gone.
    await request('GET', '/me');
    if (!isOnline()) throw new UnreachableError();
    await showAlert(gateway(), {
      tag: TEST_TAG,
      kind: 'test',
      version: Date.now(),
      ...TEST_ALERT[user.language],
      silent: false,
    });
    return { end: 'no_relay' };
  }

  let finish: (end: TestOutcome['end']) => void;
  const arrival = new Promise<TestOutcome['end']>((resolve) => (finish = resolve));
  // The push may come before the server's answer.
  const stopListening = gateway().onReceive(({ kind }) => kind === 'test' && finish('arrived'));
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { stoppedAt, detail } = await request<TestAlertResult>('POST', '/me/test-alert', {
      timeoutMs: 2 * REQUEST_TIMEOUT_MS,
    });
    if (stoppedAt) return { end: stoppedAt, detail };
    timer = setTimeout(() => finish('not_arrived'), ARRIVAL_WAIT_MS);
    return { end: await arrival };
  } finally {
    clearTimeout(timer);
    stopListening();
  }
}

export function useTestAlert(): UseMutationResult<TestOutcome, Error, void> {
  return useMutation({ mutationFn: sendTestAlert, gcTime: 0 });
}
