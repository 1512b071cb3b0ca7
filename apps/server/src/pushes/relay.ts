import {
  ALERT_CHANNELS,
  type AlertText,
  type PushBody,
  type PushRegistration,
  SECOND,
} from '@sales-chat/core';
import { z } from 'zod';
import type { Settings } from '../settings/settings.ts';

/** Speaks to a self-hosted gorush relay, in the shapes that expo-notifications reads on the phone. */

export const RELAY_TIMEOUT_MS = 8 * SECOND;
const NOTIFICATIONS_PER_REQUEST = 100;

/** APNs reasons and FCM's wording for a token that will never work again. */
const DEAD_TOKEN =
  /BadDeviceToken|Unregistered|ExpiredToken|not.?registered|entity was not found|not a valid FCM registration token/i;

const LIKELY_CAUSES: [error: RegExp, cause: string][] = [
  [/BadDeviceToken/, 'PUSH_IOS_SANDBOX probably does not match how the app was built'],
  [/Topic/, 'PUSH_IOS_TOPIC must be the app’s bundle id'],
  [/ProviderToken|Certificate/, 'Check the relay’s APNs key'],
  [/sender.?id/i, 'The app and the relay belong to different Firebase projects'],
];

export interface Push {
  device: PushRegistration;
  /** Its place in the tray, where it replaces what came before. */
  tag: string;
  body: PushBody;
  /** Null for a push that shows nothing. */
  text: AlertText | null;
  quiet: boolean;
  badge: number;
}

/**
 * `unreachable` is the relay's failure and `failed` that of Apple's or Google's service: both may pass.
 * `refused` and `dead` will not.
 */
export interface Delivery {
  outcome: 'sent' | 'unreachable' | 'failed' | 'refused' | 'dead';
  cause: string | null;
}

const relayResponse = z
  .object({
    success: z.string(),
    counts: z.number(),
    logs: z
      .array(z.object({ token: z.string(), error: z.string(), notif_id: z.string() }).partial())
      .nullable(),
  })
  .partial()
  .refine((answer) => Object.keys(answer).length > 0);

function forAndroid({ tag, body, text, quiet }: Push): object {
  // A title outside `data` would make the system draw it, and the app could neither replace nor clear it.
  const shown = text && {
    title: text.title,
    message: text.body,
    tag,
    channelId: quiet ? ALERT_CHANNELS.quiet : ALERT_CHANNELS.loud,
  };
  return { platform: 2, priority: text ? 'high' : 'normal', data: { ...shown, body } };
}

function forIos({ tag, body, text, quiet, badge }: Push, settings: Settings): object {
  const shown = text && {
    title: text.title,
    message: text.body,
    push_type: 'alert',
    priority: 'high',
    collapse_id: tag,
    ...(quiet ? { interruption_level: 'passive' } : { sound: 'default' }),
  };
  return {
    platform: 1,
    topic: settings.pushIosTopic,
    production: !settings.pushIosSandbox,
    development: settings.pushIosSandbox,
    ...(shown ?? { push_type: 'background', priority: 'normal' }),
    // Wakes the app's task, where iOS allows it, to take the alert or its replacement away.
    ...(body.kind === 'clear' && { content_available: true }),
    badge,
    data: { body },
  };
}

/** Gives what became of each push, in their order. Never rejects. */
export async function sendThroughRelay(settings: Settings, pushes: Push[]): Promise<Delivery[]> {
  const signal = AbortSignal.timeout(RELAY_TIMEOUT_MS);
  const requests: Promise<Delivery[]>[] = [];
  for (let start = 0; start < pushes.length; start += NOTIFICATIONS_PER_REQUEST) {
    requests.push(post(settings, pushes.slice(start, start + NOTIFICATIONS_PER_REQUEST), signal));
  }
  return (await Promise.all(requests)).flat();
}

async function post(settings: Settings, pushes: Push[], signal: AbortSignal): Promise<Delivery[]> {
  const all = (outcome: Delivery['outcome'], cause: string): Delivery[] =>
    pushes.map(() => ({ outcome, cause }));
  const notifications = pushes.map((push, index) => ({
    notif_id: String(index),
    tokens: [push.device.token],
    ...(push.device.platform === 'android' ? forAndroid(push) : forIos(push, settings)),
  }));
  const response = await fetch(`${settings.pushRelayUrl}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications }),
    redirect: 'error',
    signal,
  }).catch(() => null);
  if (!response) return all('unreachable', 'The push relay did not answer. Check PUSH_RELAY_URL');
  const answer = relayResponse.safeParse(await response.json().catch(() => null)).data;

  if (response.status === 400) {
    // The relay's batch limit may be lower than ours, and one bad push must not block the queue behind it.
    if (pushes.length > 1)
      return (await Promise.all(pushes.map((push) => post(settings, [push], signal)))).flat();
    return all(
      'refused',
      'The push relay refused a push as a bad request. Check PUSH_RELAY_URL and the relay’s log',
    );
  }
  if (!response.ok)
    return all('unreachable', `The push relay answered ${response.status}. Check PUSH_RELAY_URL`);
  if (!answer) return all('failed', 'The push relay’s answer could not be read. Check PUSH_RELAY_URL');
  // gorush leaves out, with no error, the pushes of a platform that is not enabled.
  if (answer.counts === 0) return all('refused', 'The push relay has this platform switched off');

  return pushes.map(({ device }, index) => {
    // The relay masks tokens by default, so the id is the surer match.
    const entry = answer.logs?.find(({ notif_id, token }) =>
      notif_id ? notif_id === String(index) : token === device.token,
    );
    if (!entry?.error) return { outcome: 'sent', cause: null };
    const error = entry.error.replaceAll(device.token, '…');
    const likely = LIKELY_CAUSES.find(([pattern]) => pattern.test(error))?.[1];
    return {
      outcome: DEAD_TOKEN.test(error) ? 'dead' : 'failed',
      cause: likely ? `${error}. ${likely}` : error,
    };
  });
}
