import { ALERT_CHANNELS } from '@sales-chat/core';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { deviceTray, scheduleAlert, toShownAlert, TRAY_TASK } from './deviceTray';
import type { AlertPermission, PushGateway } from './gateway';

export { defineTrayTask } from './deviceTray';

/** Release 0.1's channel, which did not vibrate and cannot be made to. */
const FORMER_CHANNEL = 'waiting-clients';

function pushTriggerOf({
  request: { trigger },
}: Notifications.Notification): Notifications.PushNotificationTrigger | null {
  return trigger && 'type' in trigger && trigger.type === 'push' ? trigger : null;
}

function isSilent(notification: Notifications.Notification): boolean {
  const { content } = notification.request;
  return (
    content.data?.silent === true ||
    ('interruptionLevel' in content && content.interruptionLevel === 'passive') ||
    pushTriggerOf(notification)?.remoteMessage?.data.channelId === ALERT_CHANNELS.quiet
  );
}

// Without a handler nothing is shown while the app is open. Android asks it only about the app's own alerts.
Notifications.setNotificationHandler({
  handleNotification: async (notification) => {
    const isAlert = (toShownAlert(notification)?.kind ?? 'clear') !== 'clear';
    const isLoud = isAlert && !isSilent(notification);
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

async function createChannels(): Promise<void> {
  const words = getStrings(alertStrings);
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNELS.loud, {
    name: words.alertChannel,
    importance: HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(ALERT_CHANNELS.quiet, {
    name: words.quietChannel,
    importance: LOW,
    enableVibrate: false,
    sound: null,
  });
  await Notifications.deleteNotificationChannelAsync(FORMER_CHANNEL);
}

export const deviceGateway: PushGateway = {
  ...deviceTray,
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  permission,

  async register() {
    // Android asks for permission only once the app has a channel.
    if (Platform.OS === 'android') await createChannels();
    // Android 13 reports "denied" before the first question, so it is `canAskAgain` that decides.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await (permissionPrompt ??= Notifications.requestPermissionsAsync());
    if ((await permission()) !== 'granted') return null;
    await Notifications.registerTaskAsync(TRAY_TASK);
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
    // The app's own alerts come here too. Android shows no data-only push while the app is open.
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const push = pushTriggerOf(notification) && toShownAlert(notification);
      if (push) listener({ ...push, silent: isSilent(notification), isShown: Platform.OS === 'ios' });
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
      const alert = toShownAlert(notification);
      Notifications.clearLastNotificationResponse();
      if (alert && tap !== lastTap) listener(alert);
      lastTap = tap;
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  schedule: scheduleAlert,
  unschedule: (tag) => Notifications.cancelScheduledNotificationAsync(tag),
  async setBadge(count) {
    // On Android, zero also empties the tray, which may hold word of a reply that was not delivered.
    const wouldEmptyTray =
      Platform.OS === 'android' && count === 0 && (await deviceTray.presented()).length > 0;
    if (!wouldEmptyTray) await Notifications.setBadgeCountAsync(count);
  },
};
