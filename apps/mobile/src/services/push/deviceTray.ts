import { ALERT_CHANNELS } from '@sales-chat/core';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import * as z from 'zod/mini';
import { parseStored } from '@/services/storage/recordStore';
import { type LocalAlert, readAlertData, type ShownAlert, toAlertData, type Tray } from './gateway';
import { takePush } from './tray';

export function toShownAlert({ request, date }: Notifications.Notification): ShownAlert | undefined {
  const { data, title, body } = request.content;
  const alert = readAlertData(data);
  return alert && { ...alert, title: title ?? '', body: body ?? '', shownAt: date };
}

export async function scheduleAlert(alert: LocalAlert, seconds?: number): Promise<void> {
  const { tag, title, body, silent } = alert;
  const channelId = silent ? ALERT_CHANNELS.quiet : ALERT_CHANNELS.loud;
  await Notifications.scheduleNotificationAsync({
    identifier: tag,
    content: {
      title,
      body,
      data: { ...toAlertData(alert), silent },
      sound: !silent,
      interruptionLevel: silent ? 'passive' : 'active',
    },
    trigger: seconds
      ? { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId }
      : { channelId },
  });
}

/** A tag is the notification's identifier: Android takes it from a push's `tag`, and iOS from its collapse id. */
export const deviceTray: Tray = {
  present: (alert) => scheduleAlert(alert),
  presented: async () =>
    (await Notifications.getPresentedNotificationsAsync()).flatMap((shown) => toShownAlert(shown) ?? []),
  dismiss: (tag) => Notifications.dismissNotificationAsync(tag),
};

export const TRAY_TASK = 'clear-ended-alerts';

/** Android runs the task for every push. */
export function defineTrayTask(): void {
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TRAY_TASK, async ({ data: payload }) => {
    const json = payload && 'data' in payload ? payload.data.dataString : undefined;
    const push = readAlertData(parseStored(z.unknown(), json ?? null));
    if (!push) return Notifications.BackgroundNotificationTaskResult.NoData;
    await takePush(deviceTray, { ...push, title: '', body: '', silent: true, isShown: true });
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
}
