import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { parseStored } from '../storage/shelf';
import { pushBody } from './pushBody';
import { clearFromTray } from './tray';

export const CLEARING_TASK = 'clear-ended-alerts';

// Defined as the bundle loads, because a silent push runs it with no screen mounted.
TaskManager.defineTask<Notifications.NotificationTaskPayload>(CLEARING_TASK, async ({ data: payload }) => {
  const json = payload && 'data' in payload ? payload.data.dataString : undefined;
  const push = parseStored(pushBody, json ?? null);
  if (push?.kind !== 'clear') return Notifications.BackgroundNotificationTaskResult.NoData;
  await clearFromTray(push.conversationId);
  return Notifications.BackgroundNotificationTaskResult.NewData;
});
