import { ALERT_CHANNEL_ID, type PushBody, type PushRegistration } from '@sales-chat/core';
import { z } from 'zod';
import { SECOND } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { Settings } from '../settings/settings.ts';

/** Speaks to a self-hosted gorush relay, in the shapes that expo-notifications reads on the phone. */

export const RELAY_TIMEOUT_MS = 8 * SECOND;
const NOTIFICATIONS_PER_REQUEST = 100;

/** APNs reasons and FCM's wording for a token that will never work again. */
const DEAD_TOKEN =
  /BadDeviceToken|Unregistered|ExpiredToken|not.?registered|entity was not found|not a valid FCM registration token/i;

export interface Push {
  device: PushRegistration;
  body: PushBody;
  /** Null for a silent push. */
  alert: { title: string; body: string } | null;
  badge: number;
}

const relayResponse = z.object({
  logs: z.array(z.object({ token: z.string(), error: z.string(), notif_id: z.string() }).partial()).nullish(),
});

function toNotification({ device, body, alert, badge }: Push, id: number, settings: Settings): object {
  const common = { notif_id: String(id), tokens: [device.token] };
  if (device.platform === 'android') {
    // A title outside `data` would make the system draw it, and the app could neither replace nor clear it.
    const shown = alert && {
      title: alert.title,
      message: alert.body,
      tag: body.conversationId,
      channelId: ALERT_CHANNEL_ID,
    };
    return { ...common, platform: 2, priority: alert ? 'high' : 'normal', data: { ...shown, body } };
  }
  const shown = alert
    ? {
        title: alert.title,
        message: alert.body,
        sound: 'default',
        push_type: 'alert',
        priority: 'high',
        collapse_id: body.conversationId,
      }
    : { content_available: true, push_type: 'background', priority: 'normal' };
  const target = {
    topic: settings.pushIosTopic,
    production: !settings.pushIosSandbox,
    development: settings.pushIosSandbox,
  };
  return { ...common, platform: 1, ...target, ...shown, badge, data: { body } };
}

/** Gives the tokens that the relay reports dead. Throws if the pushes should be sent again. */
export async function sendThroughRelay(context: Context, pushes: Push[]): Promise<string[]> {
  const signal = AbortSignal.timeout(RELAY_TIMEOUT_MS);
  const requests: Promise<string[]>[] = [];
  for (let start = 0; start < pushes.length; start += NOTIFICATIONS_PER_REQUEST) {
    requests.push(post(context, pushes.slice(start, start + NOTIFICATIONS_PER_REQUEST), signal));
  }
  return (await Promise.all(requests)).flat();
}

async function post(context: Context, pushes: Push[], signal: AbortSignal): Promise<string[]> {
  const { settings, log } = context;
  const response = await fetch(`${settings.pushRelayUrl}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications: pushes.map((push, id) => toNotification(push, id, settings)) }),
    redirect: 'error',
    signal,
  });
  const answer: unknown = await response.json().catch(() => null);

  if (response.status === 400) {
    // The relay's batch limit may be lower than ours, and one bad push must not block the queue behind it.
    if (pushes.length > 1)
      return (await Promise.all(pushes.map((push) => post(context, [push], signal)))).flat();
    log.error('The push relay refused a push as a bad request. Check PUSH_RELAY_URL and the relay’s log');
    return [];
  }
  if (!response.ok) throw new Error(`The push relay answered ${response.status}. Check PUSH_RELAY_URL`);

  return (relayResponse.safeParse(answer).data?.logs ?? []).flatMap(({ notif_id, token, error = '' }) => {
    // The relay masks tokens by default, so the id is the surer match.
    const failed = pushes.find(({ device }, id) => String(id) === notif_id || device.token === token);
    if (failed && DEAD_TOKEN.test(error)) return [failed.device.token];
    log.warn(
      { reason: failed ? error.replaceAll(failed.device.token, '…') : undefined },
      'The relay could not deliver a push',
    );
    return [];
  });
}
