import { heldAlerts, heldAlertsQuery, testAlertResult } from '@sales-chat/core';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import { matchTray } from './held-alerts.ts';
import { sendTestAlert } from './test-alert.ts';

export function alertRoutes(api: Api, context: Context): void {
  api.post(
    '/me/alerts',
    {
      schema: {
        summary: 'Compare a phone’s tray with the alerts that its user holds',
        description:
          'It changes no conversation. The phone is then sent the clears of the alerts that it shows.',
        body: heldAlertsQuery,
        response: { 200: heldAlerts },
      },
    },
    ({ identity, body }) => matchTray(context, identity, body.conversationIds),
  );

  api.post(
    '/me/test-alert',
    {
      schema: {
        summary: 'Send this device a test alert',
        description: 'It goes through the queue and the relay. The answer takes up to 11 seconds.',
        response: { 200: testAlertResult },
      },
    },
    ({ identity }) => sendTestAlert(context, identity),
  );
}
