import type { AlertReason, PushRegistration, TestAlertResult } from '@sales-chat/core';
import type { OfCompany, WithDefaults } from './columns.ts';

/** A change that phones may have to hear of. The push queue turns it into `device_alerts`. */
export interface PushJobRecord extends OfCompany {
  id: string;
  /** The nil UUID for `summary` and `recheck`, which are about a person. */
  conversation_id: string;
  /**
   * The last four alert nobody, and have the alerts that phones already show looked at again: one client's,
   * one client's after a handover or a change of words, or all of one person's.
   */
  reason: AlertReason | 'summary' | 'check' | 'passed_on' | 'reword' | 'recheck';
  /** With `to_heads`, who is alerted or, for a check, who may have lost the alert. */
  user_id: string | null;
  to_heads: boolean;
  /** Where the wait began. A reminder no longer applies once an answer has covered that message. */
  from_seq: number | null;
  /** The sign-in that made the change. */
  session_id: string | null;
}

/** One place in one phone's tray: what it was sent, and what it is still to be sent. It holds no words. */
export interface DeviceAlertRecord extends OfCompany {
  id: string;
  /** A conversation's id, or the tag of the summary or the test alert. */
  tag: string;
  user_id: string;
  session_id: string;
  token_hash: string;
  /** A copy, as a deactivation ends the session before its alerts are cleared. */
  token_sealed: string;
  platform: PushRegistration['platform'];

  /** Null when there is nothing to do. On the database's clock, which all processes share. */
  queued_at: Date | null;
  /** The alert to raise. With none, what the phone shows is checked against the conversation. */
  reason: AlertReason | 'summary' | 'test' | null;
  from_seq: number | null;
  /** It waits for others of its kind, since more than a few are sent differently. */
  burst: 'alerts' | 'clears' | null;
  reword: boolean;
  tries: number;
  retry_at: Date | null;

  /** Known to be in the tray. One that only may be there is cleared silently. */
  is_shown: boolean;
  shown_reason: AlertReason | null;
  title_digest: string | null;
  body_digest: string | null;
  /** Its clear puts nothing in its place. */
  clears_silently: boolean;
  test_result: TestAlertResult | null;
}

type Required =
  'id' | 'company_id' | 'tag' | 'user_id' | 'session_id' | 'token_hash' | 'token_sealed' | 'platform';

export interface PushTables {
  push_jobs: PushJobRecord;
  device_alerts: WithDefaults<DeviceAlertRecord, Exclude<keyof DeviceAlertRecord, Required>>;
  /** Has its one row while a process is sending pushes. */
  push_lease: { id: true; holder: string; ends_at: Date };
  /** The opening that each company last had its summaries for. */
  day_summaries: OfCompany & { sent_at: Date; local_day: number | null };
}
