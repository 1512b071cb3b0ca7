import {
  ALERT_ENDINGS,
  type AlertReason,
  type ConversationRow,
  describeAlert,
  describeSummary,
  isAlerted,
  isQuiet,
  keepsAlert,
  replyWindowAt,
  SUMMARY_TAG,
  TEST_ALERT,
  TEST_TAG,
} from '@sales-chat/core';
import { heldBy } from '../alerts/held-waits.ts';
import { hashToken } from '../common/vault.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';
import type { DueAlert } from './due-alerts.ts';
import type { Push } from './relay.ts';

/** Decides from the present state, so that an alert held up by an outage is not sent after the reply. */

export interface Plan {
  push?: Pick<Push, 'body' | 'text' | 'quiet'>;
  /** What to note once the push has gone. Null forgets the place. */
  after: Partial<DeviceAlertRecord> | null;
}

const LEAVE: Plan = { after: {} };

/** Above any version that an erased client's alert can have had. */
const LAST_VERSION = 2 ** 31;

export function planPush(due: DueAlert, now: number): Plan {
  const { place, person, isSignedIn } = due;
  // Signing out empties the tray. A deactivation happens with the phone closed, so its clears still go.
  if (!isSignedIn && (person.role || place.tag === TEST_TAG)) return { after: null };
  if (place.tag === TEST_TAG) {
    if (!place.reason) return { after: null };
    return {
      push: { body: { kind: 'test', version: now }, text: TEST_ALERT[person.language], quiet: false },
      after: {},
    };
  }
  return place.tag === SUMMARY_TAG ? planSummary(due, now) : planClient(due, now);
}

function planSummary(due: DueAlert, now: number): Plan {
  const { place, person, company, waits } = due;
  const { count, since } = heldBy(person, waits);
  if (count === 0 || !person.notificationsOn) return clear(due, 'summary', now);
  if (!place.reason || person.away) return LEAVE;
  const text = describeSummary(count, now - since, person.language);
  return {
    push: { body: { kind: 'summary', count, version: now }, text, quiet: isQuiet(company, 'summary', now) },
    after: { is_shown: true, clears_silently: false },
  };
}

function planClient(due: DueAlert, now: number): Plan {
  const { place, person, row, company } = due;
  if (!row) return clear(due, 'erased', LAST_VERSION);
  if (!keepsAlert(person, row)) return clear(due, row.state, row.version);
  if (!person.notificationsOn) {
    // A phone may drop a silent clear, so another follows when the wait ends.
    return place.is_shown ? { ...clear(due, row.state, row.version), after: { is_shown: false } } : LEAVE;
  }

  const reason = reasonToRaise(due, row, now);
  if (reason) return show(due, row, reason, isQuiet(company, reason, now));
  if (row.state !== 'unanswered' && place.shown_reason !== 'undelivered')
    return clear(due, row.state, row.version);
  if (!place.is_shown) return LEAVE;

  const reworded = show(due, row, place.shown_reason ?? 'waiting', true);
  const isRenamed = place.title_digest !== null && place.title_digest !== reworded.after?.title_digest;
  const hasOtherWords = place.reword && place.body_digest !== reworded.after?.body_digest;
  return isRenamed || hasOtherWords ? reworded : LEAVE;
}

function reasonToRaise({ place, person }: DueAlert, row: ConversationRow, now: number): AlertReason | null {
  const { reason, from_seq, burst } = place;
  if (!reason || reason === 'summary' || reason === 'test') return null;
  const isRestarted = reason === 'reminder' && (row.waitingFromSeq ?? 0) > (from_seq ?? Infinity);
  const isTooLate = reason === 'window' && replyWindowAt(row, now) !== 'open';
  if (isAlerted(person, reason, row) && !isRestarted && !isTooLate) return reason;
  // It took the place of an unsent alert that is still owed, such as that of the client's own message.
  return !burst && reason !== 'follow_up' && isAlerted(person, 'message', row) ? 'waiting' : null;
}

function show({ person }: DueAlert, row: ConversationRow, reason: AlertReason, quiet: boolean): Plan {
  const text = describeAlert(row, reason, person.language);
  const kind = row.state === 'unanswered' ? 'alert' : 'undelivered';
  const digest = (words: string): string => hashToken(row.id + words).slice(0, 12);
  return {
    push: { body: { kind, conversationId: row.id, reason, version: row.version }, text, quiet },
    after: {
      is_shown: true,
      shown_reason: reason,
      title_digest: digest(text.title),
      body_digest: digest(text.body),
      clears_silently: false,
    },
  };
}

/** iOS drops most silent pushes, so there a passive alert takes the old one's place and says why. */
function clear({ place, person }: DueAlert, ending: keyof typeof ALERT_ENDINGS, version: number): Plan {
  const isReplaced =
    place.platform === 'ios' && place.is_shown && !place.clears_silently && person.notificationsOn;
  const text = isReplaced ? { title: '', body: ALERT_ENDINGS[ending][person.language] } : null;
  return {
    push: { body: { kind: 'clear', conversationId: place.tag, version }, text, quiet: true },
    after: null,
  };
}
