import type { User } from '../api/accounts.ts';
import type { AlertReason } from '../api/alerts.ts';
import type { ConversationRow } from '../api/conversations.ts';
import { SECOND } from '../limits.ts';
import { type Audience, holdersOf, isAmong, type Viewer } from './holding.ts';
import { localMinute } from './local-time.ts';
import { isOpen, type Schedule } from './working-time.ts';

/** Who is alerted to what. Pushes, socket events and the matching of trays all read these rules. */

export type AlertState = Pick<
  ConversationRow,
  'state' | 'notDelivered' | 'assignedTo' | 'assigneeAway' | 'overdue'
>;

/** Android shows no new alert once an app has 50 in the tray. */
export const TRAY_SIZE = 15;
/** More alerts than this, falling due together, become one summary. */
export const MAX_ALERTS_AT_ONCE = 3;
/** Reminders and handovers that come closer together than this are one burst. */
export const BURST_GAP_MS = SECOND;
const LONGEST_BURST_IN_GAPS = 8;

export const NO_ONE: Audience = { userId: null, heads: false };
const NIGHT = { fromMinute: 21 * 60, toMinute: 8 * 60 };

/** Who has this client's alert in their tray. */
export function alertKeepers(row: AlertState): Audience {
  if (row.state !== 'unanswered') return row.notDelivered ? holdersOf(row) : NO_ONE;
  return row.overdue ? { userId: row.assignedTo, heads: true } : holdersOf(row);
}

export const keepsAlert = (viewer: Viewer, row: AlertState): boolean => isAmong(alertKeepers(row), viewer);

/** As `keepsAlert`, without a failed reply to a client who no longer waits. A summary counts these. */
export const holdsAlert = (viewer: Viewer, row: AlertState): boolean =>
  row.state === 'unanswered' && keepsAlert(viewer, row);

/** Who is alerted for this reason. Nobody, once it has stopped being true. */
export function alertedFor(reason: AlertReason, row: AlertState): Audience {
  if (reason === 'undelivered') return row.notDelivered ? holdersOf(row) : NO_ONE;
  if (row.state !== 'unanswered' || (reason === 'overdue' && !row.overdue)) return NO_ONE;
  return reason === 'overdue' || reason === 'waiting' ? alertKeepers(row) : holdersOf(row);
}

/** Someone who is away still hears from clients, and that a reply did not reach one. */
export const reachesAway = (reason: AlertReason): boolean => reason === 'message' || reason === 'undelivered';

export function isAlerted(
  viewer: Viewer & Pick<User, 'away'>,
  reason: AlertReason,
  row: AlertState,
): boolean {
  return isAmong(alertedFor(reason, row), viewer) && (!viewer.away || reachesAway(reason));
}

const isReminder = (reason: AlertReason | 'summary' | null): boolean =>
  reason === 'reminder' || reason === 'overdue' || reason === 'window';

/** Reminders and handovers give way to a summary when many come together. */
export const joinsSummary = (reason: AlertReason | 'summary' | null): boolean =>
  reason === 'waiting' || isReminder(reason);

/** A burst is over once it has paused. One that never pauses is cut off, so that its summary is still prompt. */
export const burstEndsAt = (beganAt: number, lastAlertAt: number, gapMs = BURST_GAP_MS): number =>
  Math.min(lastAlertAt + gapMs, beganAt + LONGEST_BURST_IN_GAPS * gapMs);

/** Whether an alert comes with no sound or vibration. */
export function isQuiet(schedule: Schedule, reason: AlertReason | 'summary', time: number): boolean {
  if (schedule.hours) return !isOpen(schedule, time);
  const minute = localMinute(schedule.timeZone, time);
  const isNight = minute >= NIGHT.fromMinute || minute < NIGHT.toMinute;
  return isNight && (reason === 'summary' || isReminder(reason));
}
