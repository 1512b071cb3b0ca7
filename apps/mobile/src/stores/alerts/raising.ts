import {
  type AlertReason,
  type ConversationRow,
  describeAlert,
  holdsAlert,
  isAlerted,
  isQuiet,
} from '@sales-chat/core';
import type { LocalAlert } from '@/services/push/gateway';
import { showAlert } from '@/services/push/tray';
import { knownRow } from '@/stores/inbox/inbox';
import { isBeingAnswered, useQueue } from '@/stores/conversation/queue';
import { currentUser, perSession, useSession } from '@/stores/session/session';
import { serverNow } from '@/stores/shared/clock';
import { gateway } from './device';

/** Why each alert that this app has shown was raised, so that it can be worded again. */
const shownReasons = perSession(() => new Map<string, AlertReason>());

export function isQuietNow(reason: AlertReason | 'summary'): boolean {
  const company = useSession.getState().me?.company;
  return company ? isQuiet(company, reason, serverNow()) : false;
}

export async function presentRow(
  row: ConversationRow,
  reason: AlertReason,
  how: Pick<LocalAlert, 'silent' | 'isRestored'>,
): Promise<void> {
  const user = currentUser();
  if (!user?.notificationsOn) return;
  shownReasons().set(row.id, reason);
  await showAlert(gateway(), {
    tag: row.id,
    conversationId: row.id,
    kind: row.state === 'unanswered' ? 'alert' : 'undelivered',
    version: row.version,
    ...describeAlert(row, reason, user.language),
    ...how,
  });
}

/** The client's row, if this user is still to be alerted to it for this reason. */
export function rowToRaise(conversationId: string, reason: AlertReason): ConversationRow | undefined {
  const [row, user] = [knownRow(conversationId), currentUser()];
  return row && user && isAlerted(user, reason, row) ? row : undefined;
}

export async function raiseAlert(conversationId: string, reason: AlertReason): Promise<void> {
  const row = rowToRaise(conversationId, reason);
  if (row) await presentRow(row, reason, { silent: isQuietNow(reason) });
}

/** Quietly replaces an alert whose client has another name now or, with `words`, whose message has changed. */
export async function rewordAlert(conversationId: string, { words }: { words: boolean }): Promise<void> {
  const reason = shownReasons().get(conversationId);
  if (!reason) return;
  const shown = (await gateway().presented()).find(({ tag }) => tag === conversationId);
  const [row, user] = [knownRow(conversationId), currentUser()];
  if (!shown || !row || !user || !holdsAlert(user, row) || reason !== shownReasons().get(conversationId))
    return;
  const { title, body } = describeAlert(row, reason, user.language);
  if (title !== shown.title || (words && body !== shown.body))
    await presentRow(row, reason, { silent: true });
}

export const forgetAlert = (conversationId: string): void => void shownReasons().delete(conversationId);

/** The rows of those of these clients who wait for this user, with no answer on its way from this phone. */
export function rowsToRestore(conversationIds: string[]): ConversationRow[] {
  const user = currentUser();
  const { actions } = useQueue.getState();
  return conversationIds
    .flatMap((id) => knownRow(id) ?? [])
    .filter((row) => user && holdsAlert(user, row) && !isBeingAnswered(row.id, actions));
}

/** Silently puts back the alerts of those of these conversations that still wait for this user. */
export async function restoreAlerts(conversationIds: string[]): Promise<void> {
  const shown = await gateway().presented();
  for (const row of rowsToRestore(conversationIds)) {
    if (!shown.some(({ tag, kind }) => tag === row.id && kind !== 'clear'))
      await presentRow(row, 'waiting', { silent: true });
  }
}
