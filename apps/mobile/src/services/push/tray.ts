import { SUMMARY_TAG, TRAY_SIZE } from '@sales-chat/core';
import { getStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import type { AlertData, LocalAlert, ReceivedPush, ShownAlert, Tray } from './gateway';

/**
 * Keeps a tray in order, for the running app and for the background task alike. Pushes may come in any order,
 * so versions decide.
 */

const CLEARS_REMEMBERED = 500;

/** The version of each tag's latest clear, for an alert that arrives after it. */
const clearedAt = new Map<string, number>();
let lastStep: Promise<unknown> = Promise.resolve();

/** Each step reads the tray and then changes it, so they take turns. */
function inTurn(step: () => Promise<unknown>): Promise<void> {
  const done = lastStep.then(step);
  lastStep = done.catch(() => undefined);
  return done.then(() => undefined);
}

export const isClientsAlert = ({ kind }: AlertData): boolean => kind === 'alert' || kind === 'undelivered';

const isOvertaken = ({ tag, version }: AlertData): boolean => version < (clearedAt.get(tag) ?? 0);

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
    const latest = Math.max(version, clearedAt.get(tag) ?? 0);
    clearedAt.delete(tag);
    clearedAt.set(tag, latest);
    const [oldest] = clearedAt.keys();
    if (oldest && clearedAt.size > CLEARS_REMEMBERED) clearedAt.delete(oldest);
    if (!hasNewer(await tray.presented(), tag, version)) await tray.dismiss(tag);
  });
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
    clearedAt.clear();
    await Promise.all((await tray.presented()).map(({ tag }) => tray.dismiss(tag)));
  });
}
