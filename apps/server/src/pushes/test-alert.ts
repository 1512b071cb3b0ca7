import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND, TEST_TAG, type TestAlertResult } from '@sales-chat/core';
import { sql } from 'kysely';
import type { Identity } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { placeOn, readDevices } from './devices.ts';
import { queueAlerts } from './fan-out.ts';
import { RELAY_TIMEOUT_MS } from './relay.ts';

const PATIENCE_MS = RELAY_TIMEOUT_MS + 3 * SECOND;
const POLL_MS = 150;

/** Sends the caller's own phone an alert, the way that every alert goes, and waits to see how far it gets. */
export async function sendTestAlert(
  context: Context,
  { user, sessionId }: Identity,
): Promise<TestAlertResult> {
  const { db, settings, signals } = context;
  if (!user.notificationsOn) return { stoppedAt: 'notifications_off', detail: null };
  if (!settings.pushRelayUrl) return { stoppedAt: 'no_relay', detail: null };
  const [device] = await readDevices(db, 's.id', [sessionId]);
  if (!device) return { stoppedAt: 'no_token', detail: null };

  await queueAlerts(db, [{ ...placeOn(device, TEST_TAG), reason: 'test' }]);
  signals.emit('queued:push_jobs');
  const place = sql<boolean>`tag = ${TEST_TAG} and token_hash = ${device.token_hash}`;
  let result: TestAlertResult | null | undefined;
  for (const until = performance.now() + PATIENCE_MS; !result && performance.now() < until;) {
    await sleep(POLL_MS);
    result = (await db.selectFrom('device_alerts').select('test_result').where(place).executeTakeFirst())
      ?.test_result;
  }
  await db.deleteFrom('device_alerts').where(place).execute();
  return result ?? { stoppedAt: 'queue', detail: null };
}
