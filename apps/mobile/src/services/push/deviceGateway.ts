import { ALERT_CHANNEL_ID } from '@sales-chat/core';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import type { AlertPermission, PushGateway } from './gateway';
import { bodyOf, clearFromTray, CLEARING_TASK } from './tray';

// Without a handler nothing is shown while the app is open. On Android a silent push comes here too.
Notifications.setNotificationHandler({
  handleNotification: async (notification) => {
    const isAlert = (bodyOf(notification)?.kind ?? 'clear') !== 'clear';
    const isLoud = isAlert && notification.request.content.data?.silent !== true;
    return {
      shouldShowList: isAlert,
      shouldShowBanner: isLoud,
      shouldPlaySound: isLoud,
      shouldSetBadge: true,
    };
  },
});

/** The system's permission prompt, which is shown once a launch at most. */
let permissionPrompt: Promise<unknown> | undefined;

async function permission(): Promise<AlertPermission> {
  return (await Notifications.getPermissionsAsync()).status;
}

async function presented(): Promise<string[]> {
  const tray = await Notifications.getPresentedNotificationsAsync();
  return tray.flatMap((notification) => bodyOf(notification)?.conversationId ?? []);
}

export const deviceGateway: PushGateway = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  permission,

  async register() {
    // Android asks for permission only once the app has a channel.
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
      name: getStrings(alertStrings).alertChannel,
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Android 13 reports "denied" before the first question, so it is `canAskAgain` that decides.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await (permissionPrompt ??= Notifications.requestPermissionsAsync());
    if ((await permission()) !== 'granted') return null;
    await Notifications.registerTaskAsync(CLEARING_TASK);
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },
  unregister: Notifications.unregisterForNotificationsAsync,

  onTokenChange(listener) {
    // Expo Go has no device token, and on Android throws for asking. There the app raises its own alerts.
    if (isRunningInExpoGo()) return () => undefined;
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(String(data)));
    return () => subscription.remove();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const push = bodyOf(notification);
      if (push) listener(push);
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    // The tap that launches the app can come by both routes, or only as the last response.
    let lastTap: string | undefined;
    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      const { notification } = response;
      const tap = `${notification.request.identifier} ${notification.date}`;
      const push = bodyOf(notification);
      Notifications.clearLastNotificationResponse();
      if (push && tap !== lastTap) listener(push.conversationId);
      lastTap = tap;
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async present({ conversationId, kind, title, body, silent }) {
    await Notifications.scheduleNotificationAsync({
      identifier: conversationId,
      content: {
        title,
        body,
        data: { kind, conversationId, silent },
        sound: !silent,
        interruptionLevel: silent ? 'passive' : 'active',
      },
      trigger: { channelId: ALERT_CHANNEL_ID },
    });
  },
  presented,
  clear: clearFromTray,
  async setBadge(count) {
    // On Android, zero also empties the tray, which may hold word of a reply that was not delivered.
    const wouldEmptyTray = Platform.OS === 'android' && count === 0 && (await presented()).length > 0;
    if (!wouldEmptyTray) await Notifications.setBadgeCountAsync(count);
  },
};
