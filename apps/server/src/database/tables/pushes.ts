import type { AlertReason, PushRegistration } from '@sales-chat/core';
import type { OfCompany } from './columns.ts';

/** The record of who is alerted to what. A change stores it, and the push queue passes it on to phones. */
export interface PushJobRecord extends OfCompany {
  id: string;
  /** Null for a job about all of one person's clients, such as a summary. */
  conversation_id: string | null;
  /** Null alerts nobody. What phones already show is looked at again, to be cleared or reworded. */
  reason: AlertReason | 'summary' | null;
  /** With `to_heads`, who is alerted. With no reason, who may have lost the alert. */
  user_id: string | null;
  to_heads: boolean;
}

/** One tag in one phone's tray: what it shows, and what it is still to be sent. It holds no words. */
export interface DeviceAlertRecord extends OfCompany {
  id: string;
  /** A conversation's id, or the summary's tag. */
  tag: string;
  user_id: string;
  token_hash: string;
  /** A copy, as a deactivation ends the session before its alerts are cleared. */
  token_sealed: string;
  platform: PushRegistration['platform'];

  /** When to look at it again. Null when there is nothing to do. */
  due_at: Date | null;
  /** A round is sending it, and `due_at` is the end of that round's lease. */
  is_claimed: boolean;
  tries: number;
  /** The alert that has not been sent yet. */
  reason: PushJobRecord['reason'];
  /** Set while that alert may still give way to a summary. */
  burst_began_at: Date | null;

  /** Null unless the tray is known to show an alert. */
  shown_reason: PushJobRecord['reason'];
  /** Of the words that it shows, to tell when they have changed. */
  shown_digest: string | null;
}

export interface PushTables {
  push_jobs: PushJobRecord;
  device_alerts: DeviceAlertRecord;
  /** The opening that each company last had its summaries for. */
  day_summaries: OfCompany & { sent_at: Date; local_day: number | null };
}
