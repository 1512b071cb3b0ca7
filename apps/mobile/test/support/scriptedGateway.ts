import type { PushBody } from '@sales-chat/core';
import type { AlertPermission, LocalAlert, PushGateway } from '@/services/push/gateway';
import { createSignal } from '@/utils/signal';

/** A phone's tray, driven by the test. */
export function scriptedGateway(permission: AlertPermission = 'granted') {
  const tray = new Map<string, Partial<LocalAlert>>();
  const received = createSignal<PushBody>();
  const opened = createSignal<string>();
  const state = { badge: 0, isRegistered: false, launchTap: null as string | null };

  const gateway: PushGateway = {
    platform: 'android',
    permission: async () => permission,
    async register() {
      state.isRegistered = permission === 'granted';
      return state.isRegistered ? 'scripted-device-token' : null;
    },
    unregister: async () => void (state.isRegistered = false),
    onTokenChange: createSignal<string>().listen,
    onReceive: received.listen,
    onOpen(listener) {
      if (state.launchTap) listener(state.launchTap);
      state.launchTap = null;
      return opened.listen(listener);
    },
    present: async (alert) => void tray.set(alert.conversationId, alert),
    presented: async () => [...tray.keys()],
    clear: async (conversationId) => void tray.delete(conversationId),
    setBadge: async (count) => void (state.badge = count),
  };

  return {
    gateway,
    tray,
    state,
    /** A push from the relay. */
    push(body: PushBody) {
      if (body.kind !== 'clear') tray.set(body.conversationId, { conversationId: body.conversationId });
      received.emit(body);
    },
    /** As on a phone, the tap takes the alert out of the tray. */
    tap(conversationId: string) {
      tray.delete(conversationId);
      opened.emit(conversationId);
    },
  };
}
