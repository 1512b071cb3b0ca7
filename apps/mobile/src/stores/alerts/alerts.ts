import { describeAlert, holdsAlert, type AlertReason, type ConversationRow } from '@sales-chat/core';
import { create } from 'zustand';
import { alertsApi } from '@/services/api/alerts';
import { deviceGateway } from '@/services/push/deviceGateway';
import type { AlertPermission, PushGateway } from '@/services/push/gateway';
import { changeInbox, knownRow, useInbox } from '@/stores/inbox/inbox';
import { withCount, withRows } from '@/stores/inbox/merge';
import { currentUser, perSession, useSession } from '@/stores/session/session';
import { bestEffort, logUnexpected } from '@/utils/errors';
import { nextLogicalTime } from '@/utils/logicalClock';

const MAX_TRAY_IDS = 500;

interface AlertsState {
  permission: AlertPermission;
  /** The conversation of a tapped alert, held until there is a navigator to open it. */
  tappedId: string | null;
  gateway: PushGateway;
  /** Undefined until the phone has answered, and null if it has none. */
  deviceToken?: string | null;
}

export const useAlerts = create<AlertsState>(() => ({
  permission: 'undetermined',
  tappedId: null,
  gateway: deviceGateway,
}));

const gateway = (): PushGateway => useAlerts.getState().gateway;

interface SessionAlerts {
  tokenOnServer?: string;
  /** When each alert in the tray was last raised, so that a slow answer does not clear a newer one. */
  raisedAt: Map<string, number>;
}

const sessionAlerts = perSession<SessionAlerts>(() => ({ raisedAt: new Map() }));

/** Asks for permission if it never was, and gives the server this device's token. Never rejects. */
export async function enableAlerts(): Promise<void> {
  const readPermission = async (): Promise<void> =>
    useAlerts.setState({ permission: await gateway().permission() });
  await bestEffort(readPermission());
  const token = await gateway()
    .register()
    .catch((error: unknown) => {
      logUnexpected(error);
      return useAlerts.getState().deviceToken ?? null;
    });
  await bestEffort(readPermission(), takeDeviceToken(token));
}

export async function takeDeviceToken(token: string | null): Promise<void> {
  useAlerts.setState({ deviceToken: token });
  const { platform } = gateway();
  const session = sessionAlerts();
  if (!token || !platform || token === session.tokenOnServer || !currentUser()) return;
  await alertsApi.putPushToken({ token, platform });
  session.tokenOnServer = token;
}

async function present(row: ConversationRow, reason: AlertReason, silent: boolean): Promise<void> {
  const user = currentUser();
  if (!user?.notificationsOn) return;
  const kind = row.state === 'unanswered' ? 'alert' : 'undelivered';
  await gateway().present({
    conversationId: row.id,
    kind,
    silent,
    ...describeAlert(row, reason, user.language),
  });
}

/** Shows the alert only on a device that the relay cannot reach, so that none comes twice. */
export async function raiseAlert(conversationId: string, reason: AlertReason): Promise<void> {
  sessionAlerts().raisedAt.set(conversationId, nextLogicalTime());
  const isRelayed =
    useSession.getState().me?.server.pushRelay &&
    gateway().platform &&
    useAlerts.getState().deviceToken !== null;
  const row = knownRow(conversationId);
  if (row && !isRelayed) await present(row, reason, false);
}

export function clearAlert(conversationId: string): Promise<void> {
  sessionAlerts().raisedAt.delete(conversationId);
  return bestEffort(gateway().clear(conversationId));
}

/** Silently puts back the alerts of those of these conversations that still wait for this user. */
export async function restoreAlerts(conversationIds: string[]): Promise<void> {
  const inTray = new Set(await gateway().presented());
  for (const id of conversationIds) {
    const row = knownRow(id);
    const user = currentUser();
    if (row && user && holdsAlert(user, row) && !inTray.has(id)) await present(row, 'waiting', true);
  }
}

/** Pushes get lost, so the server is asked which alerts should be there. */
export async function matchTrayToServer(): Promise<void> {
  const requestedAt = nextLogicalTime();
  const held = await alertsApi.getHeldAlerts((await gateway().presented()).slice(0, MAX_TRAY_IDS));
  changeInbox((data, viewer) =>
    withCount(withRows(data, viewer, held.items, requestedAt), held, requestedAt),
  );
  await Promise.all(
    held.staleIds.filter((id) => (sessionAlerts().raisedAt.get(id) ?? 0) < requestedAt).map(clearAlert),
  );
  await restoreAlerts(held.items.map(({ id }) => id).filter((id) => id !== useInbox.getState().openId));
}

export function showIconBadge(count: number): Promise<void> {
  return bestEffort(gateway().setBadge(count));
}

export async function emptyTray(): Promise<void> {
  await Promise.all((await gateway().presented()).map(clearAlert));
}

export function endPushes(): Promise<void> {
  useAlerts.setState({ deviceToken: undefined });
  return gateway().unregister();
}
