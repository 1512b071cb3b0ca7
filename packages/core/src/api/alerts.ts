import { z } from 'zod';
import { conversationRow, waitingCount } from './conversations.ts';
import { timestamp } from './fields.ts';

/** `waiting` means that a wait came back by Undo, or passed to a new holder. */
export type AlertReason =
  'message' | 'follow_up' | 'waiting' | 'reminder' | 'overdue' | 'window' | 'undelivered';

/** A tray holds one alert for each tag. A client's tag is the conversation's id. */
export const SUMMARY_TAG = 'summary';
export const TEST_TAG = 'test';

/** A push's `data.body`. A clear removes the alert with its tag, unless that has a higher `version`. */
export type PushBody = { version: number } & (
  | { kind: 'alert' | 'undelivered'; conversationId: string; reason: AlertReason }
  | { kind: 'clear'; conversationId: string }
  | { kind: 'summary'; count: number }
  | { kind: 'test' }
);

/**
 * The Android notification channels that pushes name and the app creates. An installed channel's sound and
 * vibration cannot be changed, so a change needs a new id.
 */
export const ALERT_CHANNELS = { loud: 'waiting-clients-2', quiet: 'waiting-clients-quiet' } as const;

export const pushRegistration = z.object({
  token: z.string().trim().min(1).max(4096),
  platform: z.enum(['ios', 'android']),
});
export type PushRegistration = z.infer<typeof pushRegistration>;

export const heldAlertsQuery = z.object({ conversationIds: z.array(z.guid()).max(500) });

export const heldAlerts = waitingCount.extend({
  items: z.array(conversationRow).describe('The 50 longest waits that the caller holds.'),
  staleIds: z.array(z.string()).describe('Of the ids given, those with nothing left to alert the caller to.'),
  count: z.int().describe('Of all the waits that the caller holds.'),
  serverTime: timestamp,
});
export type HeldAlerts = z.infer<typeof heldAlerts>;

export const testAlertResult = z.object({
  stoppedAt: z
    .enum(['no_relay', 'notifications_off', 'no_token', 'queue', 'relay', 'push_service'])
    .nullable()
    .describe('Null if the relay took it and reported no failure.'),
  detail: z.string().nullable().describe('The cause, in English, for whoever runs the server.'),
});
export type TestAlertResult = z.infer<typeof testAlertResult>;
