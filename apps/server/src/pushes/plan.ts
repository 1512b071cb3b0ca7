import {
  ALERT_ENDINGS,
  type AlertReason,
  type Company,
  type ConversationRow,
  describeAlert,
  describeSummary,
  isAlerted,
  isQuiet,
  joinsSummary,
  keepsAlert,
  MAX_ALERTS_AT_ONCE,
  replyWindowAt,
  rewordedAlert,
  SUMMARY_TAG,
  type User,
} from '@sales-chat/core';
import { heldBy, type WaitGroup } from '../alerts/held-waits.ts';
import type { HolderCount } from '../conversations/waiting-counts.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';
import { digestOf } from './device-alerts.ts';
import type { Push } from './relay.ts';

/** A due row, with the present state of all that decides what its phone is sent. */
export interface DueAlert {
  alert: DeviceAlertRecord;
  /** With no role once they have been deactivated. */
  person: Pick<User, 'userId' | 'role' | 'away' | 'language' | 'notificationsOn'>;
  /** False after a sign-out, or once someone else has signed in on the phone. */
  isSignedIn: boolean;
  /** Missing for the summary and for an erased client. */
  row: (ConversationRow & { reminded: boolean }) | undefined;
  company: Company;
  counts: HolderCount[];
  /** Null where no summary needs them. */
  waits: WaitGroup[] | null;
}

export interface Plan {
  push?: Pick<Push, 'body' | 'text' | 'quiet'>;
  /** What the tray shows once the push has gone. Null deletes the row. */
  after: Partial<Pick<DeviceAlertRecord, 'shown_reason' | 'shown_digest'>> | null;
}

const LEAVE: Plan = { after: {} };

/** Above any version that an erased client's alert can have had. */
const LAST_VERSION = 2 ** 31;

/** Decides from the present state, so that an alert held up by an outage is not sent after the reply. */
export function planPush(due: DueAlert, round: DueAlert[], now: number): Plan {
  const { alert, person, row, company } = due;
  // Signing out empties the tray. A deactivation happens with the phone closed, so its clears still go.
  if (!due.isSignedIn && person.role) return { after: null };
  if (alert.tag === SUMMARY_TAG) return planSummary(due, now);
  if (!row) return clear(due, LAST_VERSION, 'erased');
  if (isPassedOn(due)) {
    const handover = round.filter(
      (other) => other.alert.token_hash === alert.token_hash && isPassedOn(other),
    );
    return clear(due, row.version, handover.length > MAX_ALERTS_AT_ONCE ? null : row.state);
  }
  if (!keepsAlert(person, row)) return clear(due, row.version, row.state);
  if (!person.notificationsOn) {
    // A phone may drop a silent clear, so the row stays and another follows when the wait ends.
    return alert.shown_reason ? { ...clear(due, row.version, null), after: { shown_reason: null } } : LEAVE;
  }

  const reason = reasonToRaise(due, row, now);
  if (reason) return show(due, row, reason, isQuiet(company, reason, now));
  const shown = alert.shown_reason;
  if (row.state !== 'unanswered' && shown !== 'undelivered') return clear(due, row.version, row.state);
  if (!shown || shown === 'summary') return LEAVE;
  const text = rewordedAlert(row, shown, person.language);
  return text && digestOf(row.id, text) !== alert.shown_digest ? show(due, row, shown, true) : LEAVE;
}

const isPassedOn = ({ person, row }: DueAlert): boolean =>
  row?.state === 'unanswered' && !keepsAlert(person, row);

function planSummary(due: DueAlert, now: number): Plan {
  const { alert, person, company, waits } = due;
  if (!person.notificationsOn) return clear(due, now, null);
  if (!waits) return LEAVE;
  const { count, since } = heldBy(person, waits);
  if (count === 0) return clear(due, now, 'summary');
  if (!alert.reason || person.away) return LEAVE;
  const text = describeSummary(count, now - since, person.language);
  return {
    push: { body: { kind: 'summary', count, version: now }, text, quiet: isQuiet(company, 'summary', now) },
    after: { shown_reason: 'summary' },
  };
}

function reasonToRaise(
  { alert: { reason }, person }: DueAlert,
  row: NonNullable<DueAlert['row']>,
  now: number,
): AlertReason | null {
  if (!reason || reason === 'summary') return null;
  if (reason === 'reminder' && !row.reminded) return null;
  if (reason === 'window' && replyWindowAt(row, now) !== 'open') return null;
  if (isAlerted(person, reason, row)) return reason;
  // While it was unsent it may have kept a reminder or a handover out of the queue.
  return !joinsSummary(reason) && isAlerted(person, 'waiting', row) ? 'waiting' : null;
}

function show({ person }: DueAlert, row: ConversationRow, reason: AlertReason, quiet: boolean): Plan {
  const text = describeAlert(row, reason, person.language);
  const kind = row.state === 'unanswered' ? 'alert' : 'undelivered';
  return {
    push: { body: { kind, conversationId: row.id, reason, version: row.version }, text, quiet },
    after: { shown_reason: reason, shown_digest: digestOf(row.id, text) },
  };
}

/** iOS drops most silent pushes, so there a passive alert with the `ending` replaces the old one. */
function clear(
  { alert, person }: DueAlert,
  version: number,
  ending: keyof typeof ALERT_ENDINGS | null,
): Plan {
  const isReplaced = ending && alert.platform === 'ios' && alert.shown_reason && person.notificationsOn;
  const text = isReplaced ? { title: '', body: ALERT_ENDINGS[ending][person.language] } : null;
  return {
    push: { body: { kind: 'clear', conversationId: alert.tag, version }, text, quiet: true },
    after: null,
  };
}
