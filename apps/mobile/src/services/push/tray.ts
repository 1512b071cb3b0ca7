import { SUMMARY_TAG, TRAY_SIZE } from '@sales-chat/core';
import { getStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { nextLogicalTime } from '@/utils/logicalClock';
import type { AlertData, LocalAlert, ReceivedPush, ShownAlert, Tray } from './gateway';

/**
 * Keeps a tray in order, for the running app and for the background task alike. Pushes may come in any order,
 * so versions decide.
 */

const CLEARS_REMEMBERED = 500;

/** Each tag's latest clear and its logical time, for an alert that arrives after it. */
const clears = new Map<string, { version: number; at: number }>();
let lastStep: Promise<unknown> = Promise.resolve();

/** Each step reads the tray and then changes it, so they take turns. */
function inTurn(step: () => Promise<unknown>): Promise<void> {
  const done = lastStep.then(step);
  lastStep = done.catch(() => undefined);
  return done.then(() => undefined);
}

export const isClientsAlert = ({ kind }: AlertData): boolean => kind === 'alert' || kind === 'undelivered';

const isOvertaken = ({ tag, version }: AlertData): boolean => version < (clears.get(tag)?.version ?? 0);

const hasNewer = (shown: ShownAlert[], tag: string, version: number): boolean =>
  shown.some((alert) => alert.tag === tag && alert.version > version);

export function showAlert(tray: Tray, alert: LocalAlert): Promise<void> {
  return inTurn(async () => {
    const shown = await tray.presented();
    if (isOvertaken(alert) || hasNewer(shown, alert.tag, alert.version)) return;
    if (isClientsAlert(alert)) await trim(tray, shown, alert.tag);
    await tray.present(alert);
  });
}

/** With no version, it clears whatever is there. */
export function clearAlert(tray: Tray, tag: string, version?: number): Promise<void> {
  return inTurn(async () => {
    if (version === undefined) return tray.dismiss(tag);
    const latest = Math.max(version, clears.get(tag)?.version ?? 0);
    clears.delete(tag);
    clears.set(tag, { version: latest, at: nextLogicalTime() });
    const [oldest] = clears.keys();
    if (oldest && clears.size > CLEARS_REMEMBERED) clears.delete(oldest);
    if (!hasNewer(await tray.presented(), tag, version)) await tray.dismiss(tag);
  });
}

/**
 * Takes a row that was current at the logical time `knownAt`. If an earlier clear is of a higher version, the
 * server was restored from a backup, and that clear must not hold back the client's new alerts.
 */
export function forgetUndoneClear({ id, version }: { id: string; version: number }, knownAt: number): void {
  const clear = clears.get(id);
  if (clear && clear.version > version && clear.at < knownAt) clears.delete(id);
}

export function takePush(tray: Tray, push: ReceivedPush): Promise<void> {
  if (push.kind === 'clear' || isOvertaken(push)) return clearAlert(tray, push.tag, push.version);
  if (!push.isShown) return showAlert(tray, push);
  return isClientsAlert(push) ? trimTray(tray, push.tag) : Promise.resolve();
}

/** `newTag` is of an alert that the system may not list yet. */
export function trimTray(tray: Tray, newTag?: string): Promise<void> {
  return inTurn(async () => trim(tray, await tray.presented(), newTag));
}

/** Keeps the alerts that were raised last, and lets the summary stand for the rest. */
async function trim(tray: Tray, shown: ShownAlert[], newTag?: string): Promise<void> {
  const surplus = shown
    .filter((alert) => isClientsAlert(alert) && alert.tag !== newTag)
    .sort((a, b) => Number(a.isRestored ?? false) - Number(b.isRestored ?? false) || b.shownAt - a.shownAt)
    .slice(newTag ? TRAY_SIZE - 1 : TRAY_SIZE);
  if (surplus.length === 0) return;
  await Promise.all(surplus.map(({ tag }) => tray.dismiss(tag)));
  if (shown.some(({ kind }) => kind === 'summary')) return;
  // Only the server knows the count. The app fills it in when it next asks.
  const { alertChannel: title, moreWaiting: body } = getStrings(alertStrings);
  await tray.present({ tag: SUMMARY_TAG, kind: 'summary', version: 0, title, body, silent: true });
}

export function emptyTray(tray: Tray): Promise<void> {
  return inTurn(async () => {
    clears.clear();
    await Promise.all((await tray.presented()).map(({ tag }) => tray.dismiss(tag)));
  });
}
