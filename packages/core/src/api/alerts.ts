import { z } from 'zod';
import { conversationRow, waitingCount } from './conversations.ts';

/** `waiting` means that a wait came back by Undo, or passed to a new holder. */
export type AlertReason =
  'message' | 'follow_up' | 'waiting' | 'reminder' | 'overdue' | 'window' | 'undelivered';

/** A push's `data.body`. */
export interface PushBody {
  kind: 'alert' | 'clear' | 'undelivered';
  conversationId: string;
}

/** The Android notification channel that pushes name and the app creates. */
export const ALERT_CHANNEL_ID = 'waiting-clients';

export const pushRegistration = z.object({
  token: z.string().trim().min(1).max(4096),
  platform: z.enum(['ios', 'android']),
});
export type PushRegistration = z.infer<typeof pushRegistration>;

export const heldAlertsQuery = z.object({ conversationIds: z.array(z.guid()).max(500) });

export const heldAlerts = waitingCount.extend({
  items: z.array(conversationRow).describe('The 50 longest waits that the caller holds.'),
  staleIds: z.array(z.string()).describe('Of the ids given, those with nothing left to alert the caller to.'),
});
export type HeldAlerts = z.infer<typeof heldAlerts>;
