import type { HeldAlerts, PushRegistration } from '@sales-chat/core';
import { request } from './client';

export const alertsApi = {
  putPushToken: (registration: PushRegistration): Promise<unknown> =>
    request('PUT', '/me/push-token', { body: registration }),
  getHeldAlerts: (conversationIds: string[]): Promise<HeldAlerts> =>
    request('POST', '/me/alerts', { body: { conversationIds } }),
};
