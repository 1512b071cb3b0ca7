import {
  heldAlerts,
  heldAlertsQuery,
  MINUTE,
  TEST_ALERT,
  TEST_TAG,
  type TestAlertResult,
  testAlertResult,
} from '@sales-chat/core';
import type { Identity } from '../auth/identity.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { addRoute, type Api } from '../http/api.ts';
import { deviceAlerts, readPhones } from './device-alerts.ts';
import { matchTray } from './match-tray.ts';
import { sendThroughRelay } from './relay.ts';

export function alertRoutes(api: Api, context: Context): void {
  addRoute(api, 'POST', '/me/alerts', {
    summary: 'Compare a phone’s tray with the alerts that its user holds',
    description: 'It changes no conversation. The phone is then sent the clears of the alerts that it shows.',
    body: heldAlertsQuery,
    response: heldAlerts,
    handler: ({ identity, body }) => matchTray(context, identity, body.conversationIds),
  });

  addRoute(api, 'POST', '/me/test-alert', {
    summary: 'Send this device a test alert',
    description: 'It goes through the relay. The answer takes up to 8 seconds.',
    response: testAlertResult,
    handler: ({ identity }) => sendTestAlert(context, identity),
  });
}

async function sendTestAlert(context: Context, { user, sessionId }: Identity): Promise<TestAlertResult> {
  const { db, settings, now } = context;
  if (!user.notificationsOn) return { stoppedAt: 'notifications_off', detail: null };
  if (!settings.pushRelayUrl) return { stoppedAt: 'no_relay', detail: null };
  const [phone] = await readPhones(db, 's.id', [sessionId]);
  if (!phone) return { stoppedAt: 'no_token', detail: null };

  const body = { kind: 'test', version: +now() } as const;
  const push = { id: TEST_TAG, tag: TEST_TAG, phone, body, text: TEST_ALERT[user.language], quiet: false };
  const failure = (await sendThroughRelay(context, [push])).get(push.id);
  if (failure) {
    const isRelays = failure.outcome === 'unreachable' || failure.outcome === 'refused';
    return { stoppedAt: isRelays ? 'relay' : 'push_service', detail: failure.cause };
  }
  // The test goes round the queue, so it says if real alerts are held up there.
  const late = await deviceAlerts.findDue(db, plus(now(), -MINUTE), 1, { company_id: phone.company_id });
  return { stoppedAt: late.length > 0 ? 'queue' : null, detail: null };
}
