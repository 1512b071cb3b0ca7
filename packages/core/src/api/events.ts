import type { User } from './accounts.ts';
import type { AlertReason } from './alerts.ts';
import type { Channel } from './channels.ts';
import type { Company } from './company.ts';
import type { ConversationRow, WaitingCount } from './conversations.ts';
import type { Dismissal } from './dismissals.ts';
import type { FollowUpMark } from './follow-ups.ts';
import type { Message } from './messages.ts';

export interface ServerEventPayloads {
  'message:new': Message;
  'message:updated': Message;
  'dismissal:updated': Dismissal;
  'follow-up:marked': FollowUpMark;
  'conversation:updated': ConversationRow;
  /** `version` is the row's at removal, so that a slower, older row cannot bring it back. */
  'conversation:removed': { conversationId: string; version: number };
  /** To the whole company. Apps forget all that they kept of it, drafts and queued actions too. */
  'conversation:erased': { conversationId: string };
  /** After `conversation:updated`, one for each client. It is the app that turns a burst into a summary. */
  'alert:raised': { conversationId: string; reason: AlertReason };
  'alert:cleared': { conversationId: string };
  /** At the day's opening, and to a new head. `count` is of all the alerts that the person holds. */
  'alert:summary': { count: number };
  'inbox:count': WaitingCount;
  /** Events may have been missed: fetch again, as after a reconnect. */
  'inbox:stale': Record<string, never>;
  'channel:status': Channel;
  'team:changed': Record<string, never>;
  'saved-replies:changed': Record<string, never>;
  'me:updated': { user: User; company: Company | null };
}

export type ServerEventName = keyof ServerEventPayloads;
