import type { PushBody } from '@sales-chat/core';
import * as Notifications from 'expo-notifications';
import { pushBody } from './pushBody';

export function bodyOf({ request }: Notifications.Notification): PushBody | undefined {
  return pushBody.safeParse(request.content.data).data;
}

/** By content and not by identifier, which the system may have chosen itself. */
export async function clearFromTray(conversationId: string): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    if (bodyOf(notification)?.conversationId === conversationId) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}
