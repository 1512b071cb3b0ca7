import {
  type ConversationRow,
  describeSummary,
  type HeldAlerts,
  holdsAlert,
  MAX_ALERTS_AT_ONCE,
  SUMMARY_TAG,
  TRAY_SIZE,
} from '@sales-chat/core';
import { request } from '@/services/api/client';
import type { ShownAlert } from '@/services/push/gateway';
import { clearAlert, isClientsAlert, showAlert, trimTray } from '@/services/push/tray';
import { changeInbox, knownRow, useInbox } from '@/stores/inbox/inbox';
import { EMPTY_INBOX, type InboxData, withCount, withRows } from '@/stores/inbox/merge';
import { currentUser, perSession } from '@/stores/session/session';
import { serverNow } from '@/stores/shared/clock';
import { nextLogicalTime } from '@/utils/logicalClock';
import { gateway, isRelayed } from './device';
import { isQuietNow, raiseAlert, restoreAlerts, rewordFound, rowToRaise } from './raising';

/** Pushes and socket events get lost, so the server is asked what the tray should hold. */

const MAX_TRAY_IDS = 500;

/** What this app knows of the waiting clients, to tell whose messages it has missed. */
interface KnownWaits {
  /** For each held client, the time of their last message. */
  lastInbound: Map<string, string | null>;
  /** A client who is not in `lastInbound` is new if they wrote after this. Null until the Inbox has loaded. */
  newAfter: string | null;
  count: number;
  isSummaryOwed: boolean;
}

const knownWaits = perSession<KnownWaits>(() => ({
  lastInbound: new Map(),
  newAfter: null,
  count: Infinity,
  isSummaryOwed: false,
}));

/** True if the client has written since their row was last noted. */
export function noteRow(row: ConversationRow): boolean {
  const [user, { lastInbound, newAfter }] = [currentUser(), knownWaits()];
  const hasWritten = lastInbound.has(row.id)
    ? lastInbound.get(row.id) !== row.lastInboundAt
    : newAfter !== null && (row.lastInboundAt ?? '') >= newAfter;
  if (user && holdsAlert(user, row)) lastInbound.set(row.id, row.lastInboundAt);
  else lastInbound.delete(row.id);
  return hasWritten;
}

/** Whoever waits when the Inbox first loads is restored silently. From then on, every message sounds. */
export function noteFirstInbox({ known, count, ignoreBefore }: InboxData): void {
  if (knownWaits().newAfter !== null || ignoreBefore === EMPTY_INBOX.ignoreBefore) return;
  const waiting = [...known.values()].flatMap(({ row }) => (row?.state === 'unanswered' ? row : []));
  waiting.forEach(noteRow);
  knownWaits().newAfter = waiting.length >= (count?.value ?? 0) ? '' : new Date(serverNow()).toISOString();
}

/** Asks the server, and takes out of the tray what no longer belongs there. */
async function dropStaleAlerts(): Promise<HeldAlerts> {
  const requestedAt = nextLogicalTime();
  const shown = await gateway().presented();
  const ids = shown.filter(isClientsAlert).map(({ tag }) => tag);
  const body = { conversationIds: ids.slice(0, MAX_TRAY_IDS) };
  const held = await request<HeldAlerts>('POST', '/me/alerts', { body });
  changeInbox((data, viewer) =>
    withCount(withRows(data, viewer, held.items, requestedAt), held, requestedAt),
  );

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
  const [user, version] = [currentUser(), Date.parse(held.serverTime)];
  const isOwed = knownWaits().isSummaryOwed;
  knownWaits().isSummaryOwed = false;
  knownWaits().count = held.count;
  const since = held.items[0]?.unansweredSince;
  if (!since || !user?.notificationsOn) return clearAlert(gateway(), SUMMARY_TAG, version);

  const text = describeSummary(held.count, version - Date.parse(since), user.language);
  const silent = !isOwed || isQuietNow('summary');
  await showAlert(
    gateway(),
    { tag: SUMMARY_TAG, kind: 'summary', version, ...text, silent },
    (current) => isOwed || (current ? current.body !== text.body : held.count > TRAY_SIZE),
  );
}

/** With no relay, nothing else sounds for the messages that came while the connection was down. */
async function raiseMissed({ items, count, serverTime }: HeldAlerts): Promise<void> {
  const known = knownWaits();
  const written = items.flatMap(({ id }) => knownRow(id) ?? []).filter(noteRow);
  // Past the listed ones, only the count shows that more have written.
  const hasUnlisted = count > Math.max(known.count, items.length);
  known.newAfter = count === items.length ? '' : serverTime;
  if (isRelayed()) return;

  known.isSummaryOwed ||= hasUnlisted;
  const missed = written.filter(({ id }) => rowToRaise(id, 'message')).slice(-TRAY_SIZE);
  for (const [index, { id, waitingFor }] of missed.entries())
    await raiseAlert(id, waitingFor === 'follow_up' ? 'follow_up' : 'message', index >= MAX_ALERTS_AT_ONCE);
}

async function fillTray({ items }: HeldAlerts): Promise<void> {
  const inTray = (await gateway().presented()).filter(isClientsAlert);
  const missing = items
    .map(({ id }) => id)
    .filter((id) => !inTray.some(({ tag }) => tag === id) && id !== useInbox.getState().openId);
  await restoreAlerts(missing, { limit: Math.max(0, TRAY_SIZE - inTray.length), isRestored: true });
  await trimTray(gateway());
  if (!isRelayed()) await Promise.all(inTray.map(rewordFound));
}

export async function matchTrayToServer(): Promise<void> {
  const held = await dropStaleAlerts();
  await raiseMissed(held);
  await fillTray(held);
  await updateSummary(held);
}

/** Brings the count of a summary that is in the tray up to date, or takes it away. */
export async function refreshSummary(): Promise<void> {
  const hasSummary = (await gateway().presented()).some(({ kind }) => kind === 'summary');
  if (!hasSummary && !knownWaits().isSummaryOwed) return;
  // The server takes a phone that asks to have filled its tray, and sends it clears for that.
  await (isRelayed() ? matchTrayToServer() : updateSummary(await dropStaleAlerts()));
}

/** If the server cannot be asked now, it sounds after the next reconnect. */
export function raiseSummary(): Promise<void> {
  knownWaits().isSummaryOwed = true;
  return refreshSummary();
}
