import { Platform } from 'react-native';
import { defineTrayTask } from '@/services/push/deviceGateway';
import { native } from './nativeNotifications';

/** A notification as it is posted to gorush. */
type Relayed = Record<string, any>;

const ANDROID_TRAY_CAP = 50;

/**
 * A phone's tray, under the real JavaScript of expo-notifications. It follows gorush's `notification_fcm.go`
 * and `notification_apns.go`, expo-notifications' `FirebaseMessagingDelegate.kt`, `ExpoHandlingDelegate.kt`,
 * `NotificationsHandler.kt`, `NotificationSerializer.java`, `NotificationRecords.swift` and
 * `BackgroundEventTransformer.swift`, and Apple's and Android's documented limits.
 */
export function phoneModel(platform: 'ios' | 'android') {
  // As index.ts does at every launch.
  defineTrayTask();
  Platform.OS = platform;
  let clock = 0;
  let running = 0;
  const awaitingHandler = new Map<string, [notification: any, isLoud: boolean]>();

  const phone = {
    /** `closed` still runs the background task. iOS does not, when `force-quit` or out of its hourly budget. */
    state: 'open' as 'open' | 'closed' | 'force-quit',
    tray: new Map<string, any>(),
    sounded: [] as string[],
    tags: () => [...phone.tray.keys()].sort(),
    textOf: (tag: string) => phone.tray.get(tag)?.request.content.body,

    async receive(push: Relayed) {
      if (platform === 'ios') receiveFromApns(push);
      else receiveFromFcm(push);
      await phone.settle();
    },
    async settle() {
      do await new Promise((resolve) => setTimeout(resolve));
      while (running > 0 || awaitingHandler.size > 0);
    },
  };

  const notificationOf = (identifier: string, content: object, trigger: object | null) => ({
    date: ++clock,
    request: { identifier, content, trigger },
  });

  function show(notification: any, isLoud: boolean) {
    const { identifier } = notification.request;
    if (platform === 'android' && phone.tray.size >= ANDROID_TRAY_CAP && !phone.tray.has(identifier)) return;
    phone.tray.set(identifier, notification);
    if (isLoud) phone.sounded.push(identifier);
  }

  /** An open app is told of it, and it shows only if the app's handler says so. */
  function arrive(notification: any, isLoud: boolean, { asksHandler = true } = {}) {
    if (phone.state !== 'open') return show(notification, isLoud);
    native.emitter.emit('onDidReceiveNotification', notification);
    if (!asksHandler) return;
    const id = String(notification.date);
    awaitingHandler.set(id, [notification, isLoud]);
    native.handler.emit('onHandleNotification', { id, notification });
  }

  function runTask(dataString: string) {
    running++;
    native.tasks.emit(native.tasks.EVENT_NAME, {
      data: { notification: null, data: { dataString } },
      error: null,
      executionInfo: { eventId: 'event', taskName: 'clear-ended-alerts' },
    });
  }

  function receiveFromFcm({ title, message, sound, data: given }: Relayed) {
    if (title || message || sound) throw new Error('The system would draw this, out of the app’s reach.');
    const data = Object.fromEntries(
      Object.entries(given).map(([key, value]) => [
        key,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    );
    const content = { title: data.title ?? null, body: data.message ?? null, dataString: data.body };
    const notification = notificationOf(data.tag ?? `fcm-${clock}`, content, {
      type: 'push',
      remoteMessage: { data },
    });
    // The handler is never asked about a data-only push, so in an open app nothing shows by itself.
    if (phone.state === 'open' || content.title || content.body) {
      arrive(notification, !data.channelId?.endsWith('quiet'), { asksHandler: false });
    }
    runTask(data.body);
  }

  function receiveFromApns({
    title,
    message,
    sound,
    collapse_id,
    interruption_level,
    content_available,
    data,
  }: Relayed) {
    if (title || message) {
      const content = {
        title: title || null,
        body: message,
        data: data.body,
        interruptionLevel: interruption_level ?? 'active',
      };
      arrive(notificationOf(collapse_id ?? `apns-${clock}`, content, { type: 'push' }), Boolean(sound));
    }
    if (content_available && phone.state !== 'force-quit') runTask(JSON.stringify(data.body));
  }

  native.handler.handleNotificationAsync.mockImplementation(
    async (id, { shouldShowList, shouldPlaySound }) => {
      const [notification, isLoud] = awaitingHandler.get(id)!;
      awaitingHandler.delete(id);
      if (shouldShowList) show(notification, isLoud && shouldPlaySound);
    },
  );
  native.scheduler.scheduleNotificationAsync.mockImplementation(
    async (identifier, { data, ...content }, trigger) => {
      if (trigger?.seconds) return;
      const carried = platform === 'ios' ? { data } : { dataString: JSON.stringify(data) };
      arrive(notificationOf(identifier, { ...content, ...carried }, null), content.sound);
    },
  );
  native.tasks.notifyTaskFinishedAsync.mockImplementation(() => running--);
  native.presenter.getPresentedNotificationsAsync.mockImplementation(async () => [...phone.tray.values()]);
  native.presenter.dismissNotificationAsync.mockImplementation(
    async (identifier) => void phone.tray.delete(identifier),
  );
  native.badge.setBadgeCountAsync.mockImplementation(
    async (count) => platform === 'android' && count === 0 && phone.tray.clear(),
  );
  return phone;
}
