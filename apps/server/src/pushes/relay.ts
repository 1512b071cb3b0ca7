import { ALERT_CHANNELS, type AlertText, type PushBody, SECOND } from '@sales-chat/core';
import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { forgetDevice } from '../auth/sessions.ts';
import type { Context } from '../context.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';
import type { Settings } from '../settings/settings.ts';

/** Speaks to a self-hosted gorush relay, in the shapes that expo-notifications reads on the phone. */

export const RELAY_TIMEOUT_MS = 8 * SECOND;
/** gorush's default limit for one request. */
export const PUSHES_AT_ONCE = 100;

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
  id: string;
  phone: Pick<DeviceAlertRecord, 'token_sealed' | 'platform'>;
  /** In the tray it replaces whatever has the same tag. */
  tag: string;
  body: PushBody;
  /** Null for a push that shows nothing. */
  text: AlertText | null;
  quiet: boolean;
  badge?: number;
}

type AddressedPush = Push & { token: string };

/**
 * `unreachable` is the relay's failure and `failed` that of Apple's or Google's service: both may pass.
 * `refused` and `dead` will not.
 */
export interface Failure {
  outcome: 'unreachable' | 'failed' | 'refused' | 'dead';
  cause: string;
}

const UNREADABLE_TOKEN: Failure = {
  outcome: 'dead',
  cause: 'A phone’s push token was sealed with another SECRET_KEY. It gets no pushes until its app is opened',
};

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

/** Gives the failures, by the id of their push. A token that has turned out dead is forgotten. */
export async function sendThroughRelay(context: Context, pushes: Push[]): Promise<Map<string, Failure>> {
  const open = memoize((sealed: string) => context.vault.open(sealed));
  const failures = new Map<string, Failure>();
  const addressed: AddressedPush[] = [];
  for (const push of pushes) {
    const token = open(push.phone.token_sealed);
    if (token) addressed.push({ ...push, token });
    else failures.set(push.id, UNREADABLE_TOKEN);
  }
  if (addressed.length === 0) return failures;

  for (const [push, failure] of await post(
    context.settings,
    addressed,
    AbortSignal.timeout(RELAY_TIMEOUT_MS),
  )) {
    failures.set(push.id, failure);
    if (failure.outcome === 'dead') await forgetDevice(context, push.token);
  }
  return failures;
}

type Failed = [AddressedPush, Failure];

async function post(settings: Settings, pushes: AddressedPush[], signal: AbortSignal): Promise<Failed[]> {
  const all = (outcome: Failure['outcome'], cause: string): Failed[] =>
    pushes.map((push) => [push, { outcome, cause }]);
  const notifications = pushes.map((push) => ({
    notif_id: push.id,
    tokens: [push.token],
    ...(push.phone.platform === 'android' ? forAndroid(push) : forIos(push, settings)),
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

  return pushes.flatMap((push): Failed[] => {
    // The relay masks tokens by default, so the id is the surer match.
    const entry = answer.logs?.find(({ notif_id, token }) =>
      notif_id ? notif_id === push.id : token === push.token,
    );
    if (!entry?.error) return [];
    const error = entry.error.replaceAll(push.token, '…');
    const likely = LIKELY_CAUSES.find(([pattern]) => pattern.test(error))?.[1];
    const outcome = DEAD_TOKEN.test(error) ? 'dead' : 'failed';
    return [[push, { outcome, cause: likely ? `${error}. ${likely}` : error }]];
  });
}
