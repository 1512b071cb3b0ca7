import type { HeldAlerts, PushRegistration, TestAlertResult } from '@sales-chat/core';
import { request, REQUEST_TIMEOUT_MS } from './client';

export const alertsApi = {
  putPushToken: (registration: PushRegistration): Promise<unknown> =>
    request('PUT', '/me/push-token', { body: registration }),
  getHeldAlerts: (conversationIds: string[]): Promise<HeldAlerts> =>
    request('POST', '/me/alerts', { body: { conversationIds } }),
  sendTestAlert: (): Promise<TestAlertResult> =>
    request('POST', '/me/test-alert', { timeoutMs: 2 * REQUEST_TIMEOUT_MS }),
};
