import { SUMMARY_TAG } from '@sales-chat/core';
import type {
  AlertData,
  AlertPermission,
  LocalAlert,
  PushGateway,
  ReceivedPush,
  ShownAlert,
} from '@/services/push/gateway';
import { createSignal } from './signal';

/** A gateway driven by the test, for the stores and screens. What a real phone does is in phoneModel.ts. */
export function scriptedGateway(permission: AlertPermission = 'granted') {
  const tray = new Map<string, LocalAlert & ShownAlert>();
  const scheduled = new Map<string, LocalAlert>();
  /** The tag of each alert that made a sound. */
  const sounded: string[] = [];
  const received = createSignal<ReceivedPush>();
  const opened = createSignal<AlertData>();
  const state = { badge: 0, isRegistered: false, launchTap: null as string | null };

  function tap(conversationId: string) {
    tray.delete(conversationId);
    opened.emit({ tag: conversationId, kind: 'alert', conversationId, version: 0 });
  }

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
      const stop = opened.listen(listener);
      if (state.launchTap) tap(state.launchTap);
      state.launchTap = null;
      return stop;
    },
    async present(alert) {
      tray.set(alert.tag, { ...alert, shownAt: performance.now() });
      if (!alert.silent) sounded.push(alert.tag);
    },
    presented: async () => [...tray.values()],
    dismiss: async (tag) => void tray.delete(tag),
    schedule: async (alert) => void scheduled.set(alert.tag, alert),
    unschedule: async (tag) => void scheduled.delete(tag),
    setBadge: async (count) => void (state.badge = count),
  };

  return {
    gateway,
    tray,
    scheduled,
    sounded,
    state,
    /** A push from the relay. As on Android with the app open, nothing shows unless the app shows it. */
    push: (push: AlertData) => received.emit({ title: '', body: '', silent: false, isShown: false, ...push }),
    /** As on a phone, the tap takes the alert out of the tray. */
    tap,
    tapSummary: () => opened.emit({ tag: SUMMARY_TAG, kind: 'summary', version: 0 }),
  };
}
