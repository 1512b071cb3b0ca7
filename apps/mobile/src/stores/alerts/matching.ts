import {
  type ConversationRow,
  describeSummary,
  type HeldAlerts,
  holdsAlert,
  MAX_ALERTS_AT_ONCE,
  SUMMARY_TAG,
  TRAY_SIZE,
} from '@sales-chat/core';
import { alertsApi } from '@/services/api/alerts';
import type { ShownAlert } from '@/services/push/gateway';
import { clearAlert, forgetUndoneClear, isClientsAlert, showAlert, trimTray } from '@/services/push/tray';
import { changeInbox, knownRow, useInbox } from '@/stores/inbox/inbox';
import { withCount, withRows } from '@/stores/inbox/merge';
import { currentUser, perSession } from '@/stores/session/session';
import { nextLogicalTime } from '@/utils/logicalClock';
import { gateway, isRelayed } from './device';
import { isQuietNow, presentRow, rewordAlert, rowsToRestore, rowToRaise } from './raising';

/** Pushes and socket events get lost, so the server is asked what the tray should hold. */

const MAX_TRAY_IDS = 500;

interface Heard {
  /** For each held client, the time of the last of their messages that this app knows of. */
  lastInbound: Map<string, string | null>;
  /** Null until the first match, which sounds for nobody. */
  last: HeldAlerts | null;
  isSummaryOwed: boolean;
}

const heard = perSession<Heard>(() => ({ lastInbound: new Map(), last: null, isSummaryOwed: false }));

export function noteHeard(row: ConversationRow): void {
  const user = currentUser();
  if (user && holdsAlert(user, row)) heard().lastInbound.set(row.id, row.lastInboundAt);
  else heard().lastInbound.delete(row.id);
}

function wasMissed({ id, lastInboundAt }: ConversationRow): boolean {
  const { lastInbound, last } = heard();
  if (!last || !rowToRaise(id, 'message')) return false;
  if (lastInbound.has(id)) return lastInbound.get(id) !== lastInboundAt;
  return last.count === last.items.length || (lastInboundAt ?? '') > last.serverTime;
}

/** Asks the server, and takes out of the tray what no longer belongs there. */
async function dropStaleAlerts(): Promise<HeldAlerts> {
  const requestedAt = nextLogicalTime();
  const shown = await gateway().presented();
  const ids = shown.filter(isClientsAlert).map(({ tag }) => tag);
  const held = await alertsApi.getHeldAlerts(ids.slice(0, MAX_TRAY_IDS));
  changeInbox((data, viewer) =>
    withCount(withRows(data, viewer, held.items, requestedAt), held, requestedAt),
  );
  for (const row of held.items) forgetUndoneClear(row, requestedAt);

  const isStale = ({ tag, kind, version }: ShownAlert): boolean => {
    const row = knownRow(tag);
    const hasEnded = kind === 'alert' && row && row.version > version && row.state !== 'unanswered';
    return kind === 'clear' || kind === 'test' || hasEnded || held.staleIds.includes(tag);
  };
  // By the version that was asked about, so that a slow answer does not clear a newer alert.
  await Promise.all(shown.filter(isStale).map(({ tag, version }) => clearAlert(gateway(), tag, version)));
  return held;
}

async function updateSummary(held: HeldAlerts): Promise<void> {
  const [user, state, version] = [currentUser(), heard(), Date.parse(held.serverTime)];
  const isOwed = state.isSummaryOwed;
  state.isSummaryOwed = false;
  state.last = held;
  const since = held.items[0]?.unansweredSince;
  if (!since || !user?.notificationsOn) return clearAlert(gateway(), SUMMARY_TAG, version);

  const shown = (await gateway().presented()).find(({ kind }) => kind === 'summary');
  const text = describeSummary(held.count, version - Date.parse(since), user.language);
  const isOutOfDate = shown ? shown.body !== text.body : held.count > TRAY_SIZE;
  if (!isOwed && !isOutOfDate) return;
  const silent = !isOwed || isQuietNow('summary');
  await showAlert(gateway(), { tag: SUMMARY_TAG, kind: 'summary', version, ...text, silent });
}

/** With no relay, nothing else sounds for the messages that came while the connection was down. */
async function raiseMissed(held: HeldAlerts): Promise<void> {
  const { last } = heard();
  const missed = held.items.filter(wasMissed).slice(-TRAY_SIZE);
  // Past the listed ones, only the count shows that more have written.
  if (last && held.count > Math.max(last.count, held.items.length)) heard().isSummaryOwed = true;
  for (const [index, { id }] of missed.entries()) {
    const row = rowToRaise(id, 'message');
    const reason = row?.waitingFor === 'follow_up' ? 'follow_up' : 'message';
    if (row) await presentRow(row, reason, { silent: index >= MAX_ALERTS_AT_ONCE || isQuietNow(reason) });
  }
}

async function fillTray({ items }: HeldAlerts): Promise<void> {
  const inTray = (await gateway().presented()).filter(isClientsAlert).map(({ tag }) => tag);
  const missing = items
    .map(({ id }) => id)
    .filter((id) => !inTray.includes(id) && id !== useInbox.getState().openId);
  for (const row of rowsToRestore(missing).slice(0, Math.max(0, TRAY_SIZE - inTray.length))) {
    await presentRow(row, 'waiting', { silent: true, isRestored: true });
  }
  await trimTray(gateway());
  if (!isRelayed()) await Promise.all(inTray.map((id) => rewordAlert(id, { words: true })));
}

export async function matchTrayToServer(): Promise<void> {
  const held = await dropStaleAlerts();
  if (!isRelayed()) await raiseMissed(held);
  held.items.forEach(noteHeard);
  await fillTray(held);
  await updateSummary(held);
}

/** Brings the count of a summary that is in the tray up to date, or takes it away. */
export async function refreshSummary(): Promise<void> {
  const hasSummary = (await gateway().presented()).some(({ kind }) => kind === 'summary');
  if (!hasSummary && !heard().isSummaryOwed) return;
  // The server takes a phone that asks to have filled its tray, and sends it clears for that.
  await (isRelayed() ? matchTrayToServer() : updateSummary(await dropStaleAlerts()));
}

/** If the server cannot be asked now, it sounds after the next reconnect. */
export function raiseSummary(): Promise<void> {
  heard().isSummaryOwed = true;
  return refreshSummary();
}
