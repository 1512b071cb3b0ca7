import { describeAlert, holdsAlert, type AlertReason, type ConversationRow } from '@sales-chat/core';
import { create } from 'zustand';
import { api } from '@/services/api';
import { withCount, withRows } from '@/services/inbox/merge';
import { nextMoment } from '@/services/moments';
import { deviceGateway } from '@/services/push/deviceGateway';
import type { AlertPermission, PushGateway } from '@/services/push/gateway';
import { bestEffort } from '@/utils/pace';
import { changeInbox, knownRow, useInbox } from './inbox';
import { currentUser, useSession } from './sessionState';

const MAX_TRAY_IDS = 500;

interface AlertsState {
  permission: AlertPermission;
  /** The conversation of a tapped alert, held until there is a navigator to open it. */
  tappedId: string | null;
}

export const useAlerts = create<AlertsState>(() => ({ permission: 'undetermined', tappedId: null }));

let gateway: PushGateway = deviceGateway;
/** Undefined until the phone has answered. */
let deviceToken: string | null | undefined;
let tokenOnServer: string | undefined;
/** When each alert in the tray was last raised, so that a slow answer does not clear a newer one. */
const raisedAt = new Map<string, number>();

export function setGateway(next: PushGateway): void {
  gateway = next;
  deviceToken = tokenOnServer = undefined;
}

/** Asks for permission if it never was, and gives the server this device's token. Never rejects. */
export async function enableAlerts(): Promise<void> {
  const readPermission = async (): Promise<void> =>
    useAlerts.setState({ permission: await gateway.permission() });
  await bestEffort(readPermission());
  const token = await gateway.register().catch(() => deviceToken ?? null);
  await Promise.allSettled([readPermission(), takeDeviceToken(token)]);
}

export async function takeDeviceToken(token: string | null): Promise<void> {
  deviceToken = token;
  if (!token || !gateway.platform || token === tokenOnServer || !currentUser()) return;
  await api.putPushToken({ token, platform: gateway.platform });
  tokenOnServer = token;
}

async function present(row: ConversationRow, reason: AlertReason, silent: boolean): Promise<void> {
  const user = currentUser();
  if (!user?.notificationsOn) return;
  const kind = row.state === 'unanswered' ? 'alert' : 'undelivered';
  await gateway.present({
    conversationId: row.id,
    kind,
    silent,
    ...describeAlert(row, reason, user.language),
  });
}

/** Only where the relay cannot, so that no alert comes twice. */
export async function raiseAlert(conversationId: string, reason: AlertReason): Promise<void> {
  raisedAt.set(conversationId, nextMoment());
  const isRelayed = useSession.getState().me?.server.pushRelay && gateway.platform && deviceToken !== null;
  const row = knownRow(conversationId);
  if (row && !isRelayed) await present(row, reason, false);
}

export function clearAlert(conversationId: string): Promise<void> {
  raisedAt.delete(conversationId);
  return bestEffort(gateway.clear(conversationId));
}

/** Silently puts back the alerts of those of these conversations that still wait for this user. */
export async function restoreAlerts(conversationIds: string[]): Promise<void> {
  const inTray = new Set(await gateway.presented());
  for (const id of conversationIds) {
    const row = knownRow(id);
    const user = currentUser();
    if (row && user && holdsAlert(user, row) && !inTray.has(id)) await present(row, 'waiting', true);
  }
}

/** Pushes get lost, so the server is asked which alerts should be there. */
export async function matchTrayToServer(): Promise<void> {
  const askedAt = nextMoment();
  const held = await api.getHeldAlerts((await gateway.presented()).slice(0, MAX_TRAY_IDS));
  changeInbox((data, viewer) => withCount(withRows(data, viewer, held.items, askedAt), held, askedAt));
  await Promise.all(held.staleIds.filter((id) => (raisedAt.get(id) ?? 0) < askedAt).map(clearAlert));
  await restoreAlerts(held.items.map(({ id }) => id).filter((id) => id !== useInbox.getState().openId));
}

export function showIconBadge(count: number): Promise<void> {
  return bestEffort(gateway.setBadge(count));
}

export async function emptyTray(): Promise<void> {
  await Promise.all((await gateway.presented()).map(clearAlert));
}

export async function clearAlerts(): Promise<void> {
  tokenOnServer = undefined;
  useAlerts.setState({ tappedId: null });
  await Promise.all([emptyTray(), showIconBadge(0)]);
}

export function endPushes(): Promise<void> {
  deviceToken = undefined;
  return gateway.unregister();
}
