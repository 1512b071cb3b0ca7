import {
  type AlertReason,
  type AlertText,
  type ConversationRow,
  describeAlert,
  holdsAlert,
  isAlerted,
  isQuiet,
  rewordedAlert,
} from '@sales-chat/core';
import { AppState } from 'react-native';
import type { LocalAlert, ShownAlert } from '@/services/push/gateway';
import { isClientsAlert, showAlert } from '@/services/push/tray';
import { fetchRow, knownRow, useInbox } from '@/stores/inbox/inbox';
import { isBeingAnswered, useQueue } from '@/stores/conversation/queue';
import { currentUser, perSession, useSession } from '@/stores/session/session';
import { serverNow } from '@/stores/shared/clock';
import { bestEffort } from '@/utils/errors';
import { gateway } from './device';

/** Each alert that this app has shown, so that it can be reworded. */
const shownAlerts = perSession(() => new Map<string, AlertText & { reason: AlertReason }>());

export const forgetAlert = (conversationId: string): void => void shownAlerts().delete(conversationId);

export function isQuietNow(reason: AlertReason | 'summary'): boolean {
  const company = useSession.getState().me?.company;
  return company ? isQuiet(company, reason, serverNow()) : false;
}

/** With `only`, it is shown only if the tray then lacks this client's alert, or only if it still has it. */
async function showRow(
  row: ConversationRow,
  reason: AlertReason,
  { only, ...how }: Pick<LocalAlert, 'silent' | 'isRestored'> & { only?: 'missing' | 'shown' },
): Promise<void> {
  const user = currentUser();
  if (!user?.notificationsOn) return;
  const text = describeAlert(row, reason, user.language);
  if (only !== 'missing' || !shownAlerts().has(row.id)) shownAlerts().set(row.id, { ...text, reason });
  const kind = row.state === 'unanswered' ? 'alert' : 'undelivered';
  await showAlert(
    gateway(),
    { tag: row.id, conversationId: row.id, kind, reason, version: row.version, ...text, ...how },
    (current) => !only || only === (current && isClientsAlert(current) ? 'shown' : 'missing'),
  );
}

/** The client's row, if this user is still to be alerted to it for this reason. */
export function rowToRaise(conversationId: string, reason: AlertReason): ConversationRow | undefined {
  const [row, user] = [knownRow(conversationId), currentUser()];
  return row && user && isAlerted(user, reason, row) ? row : undefined;
}

export async function raiseAlert(conversationId: string, reason: AlertReason, silent = false): Promise<void> {
  const row = rowToRaise(conversationId, reason);
  const isOnScreen = conversationId === useInbox.getState().openId && AppState.currentState === 'active';
  if (row) await showRow(row, reason, { silent: silent || isOnScreen || isQuietNow(reason) });
}

/** Quietly replaces an alert whose client's name or message has changed. */
export async function rewordAlert(conversationId: string): Promise<void> {
  const [shown, row, user] = [shownAlerts().get(conversationId), knownRow(conversationId), currentUser()];
  if (!shown || !row || !user || !holdsAlert(user, row)) return;
  const text = rewordedAlert(row, shown.reason, user.language);
  if (text && (text.title !== shown.title || text.body !== shown.body))
    await showRow(row, shown.reason, { silent: true, only: 'shown' });
}

/** The same for one that was found in the tray, where it may have been since before a reload. */
export async function rewordFound({ tag, title, body, reason = 'waiting' }: ShownAlert): Promise<void> {
  if (!shownAlerts().has(tag)) shownAlerts().set(tag, { title, body, reason });
  if (!knownRow(tag)) await bestEffort(fetchRow(tag));
  await rewordAlert(tag);
}

/**
 * Silently puts back the alerts of those of these clients who wait for this user, with no answer on its way from
 * this phone. It never replaces an alert, which may have sounded since the tray was last read.
 */
export async function restoreAlerts(
  conversationIds: string[],
  { limit = Infinity, isRestored = false } = {},
): Promise<void> {
  const user = currentUser();
  const { actions } = useQueue.getState();
  const rows = conversationIds
    .flatMap((id) => knownRow(id) ?? [])
    .filter((row) => user && holdsAlert(user, row) && !isBeingAnswered(row.id, actions));
  for (const row of rows.slice(0, limit))
    await showRow(row, 'waiting', { silent: true, isRestored, only: 'missing' });
}
