import type { Company, User } from './accounts.ts';
import type { Channel } from './channels.ts';
import type { ConversationRow, WaitingCount } from './conversations.ts';
import type { Dismissal, Message } from './messages.ts';

/** `waiting` is a wait that came back by Undo, or passed to a new holder. */
export type AlertReason = 'message' | 'waiting' | 'undelivered';

/** A push's `data.body`. */
export interface PushBody {
  kind: 'alert' | 'clear' | 'undelivered';
  conversationId: string;
}

/** The Android notification channel that pushes name and the app creates. */
export const ALERT_CHANNEL_ID = 'waiting-clients';

export interface ServerEventPayloads {
  'message:new': Message;
  'message:updated': Message;
  'dismissal:updated': Dismissal;
  'conversation:updated': ConversationRow;
  /** `version` is the row's at removal, so that a slower, older row cannot bring it back. */
  'conversation:removed': { conversationId: string; version: number };
  /** To those who hold the client, after the row's own event. */
  'alert:raised': { conversationId: string; reason: AlertReason };
  'alert:cleared': { conversationId: string };
  'inbox:count': WaitingCount;
  /** Events may have been missed: fetch again, as after a reconnect. */
  'inbox:stale': Record<string, never>;
  'channel:status': Channel;
  'team:changed': Record<string, never>;
  'me:updated': { user: User; company: Company | null };
}

export type ServerEventName = keyof ServerEventPayloads;
