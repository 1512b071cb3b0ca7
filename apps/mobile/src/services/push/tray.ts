import type { PushBody } from '@sales-chat/core';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import * as z from 'zod/mini';
import { parseStored } from '@/services/storage/recordStore';

const pushBody: z.ZodMiniType<PushBody> = z.object({
  kind: z.enum(['alert', 'clear', 'undelivered']),
  conversationId: z.string(),
});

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

export const CLEARING_TASK = 'clear-ended-alerts';

// Defined as the bundle loads, because a silent push runs it with no screen mounted.
TaskManager.defineTask<Notifications.NotificationTaskPayload>(CLEARING_TASK, async ({ data: payload }) => {
  const json = payload && 'data' in payload ? payload.data.dataString : undefined;
  const push = parseStored(pushBody, json ?? null);
  if (push?.kind !== 'clear') return Notifications.BackgroundNotificationTaskResult.NoData;
  await clearFromTray(push.conversationId);
  return Notifications.BackgroundNotificationTaskResult.NewData;
});
