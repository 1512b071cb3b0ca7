import { SUMMARY_TAG, TRAY_SIZE } from '@sales-chat/core';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { getStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import type { AlertData, LocalAlert, ReceivedPush, ShownAlert, Tray } from './gateway';

/**
 * Keeps a tray in order, for the running app and for the background task alike. Pushes may come in any order,
 * so versions decide.
 */

/** The version of each tag's latest clear, for an older alert that arrives after it. */
const clears = new Map<string, number>();

/** Changes run one at a time, so that none acts on a tray that another has changed since it was read. */
const changeTray = limitAsync(
  async (tray: Tray, change: (shown: ShownAlert[]) => Promise<unknown>): Promise<void> =>
    void (await change(await tray.presented())),
  1,
);

export const isClientsAlert = ({ kind }: AlertData): boolean => kind === 'alert' || kind === 'undelivered';

const isOvertaken = ({ tag, version }: AlertData): boolean => version < (clears.get(tag) ?? 0);

/** Shows `alert` if `isWanted` agrees, which is given what the tray has under the same tag at that moment. */
export function showAlert(
  tray: Tray,
  alert: LocalAlert,
  isWanted: (current: ShownAlert | undefined) => boolean = () => true,
): Promise<void> {
  return changeTray(tray, async (shown) => {
    const current = shown.find(({ tag }) => tag === alert.tag);
    if (isOvertaken(alert) || (current?.version ?? 0) > alert.version || !isWanted(current)) return;
    if (isClientsAlert(alert)) await trim(tray, shown, alert.tag);
    await tray.present(alert);
  });
}

/** With no version, it clears whatever is there. */
export function clearAlert(tray: Tray, tag: string, version?: number): Promise<void> {
  if (version !== undefined) clears.set(tag, Math.max(version, clears.get(tag) ?? 0));
  return changeTray(tray, async (shown) => {
    const hasNewer = shown.some((alert) => alert.tag === tag && alert.version > (version ?? Infinity));
    if (!hasNewer) await tray.dismiss(tag);
  });
}

export function takePush(tray: Tray, push: ReceivedPush): Promise<void> {
  if (push.kind === 'clear' || isOvertaken(push)) return clearAlert(tray, push.tag, push.version);
  if (!push.isShown) return showAlert(tray, push);
  return isClientsAlert(push) ? trimTray(tray, push.tag) : Promise.resolve();
}

/** `newTag` is of an alert that the system may not list yet. */
export function trimTray(tray: Tray, newTag?: string): Promise<void> {
  return changeTray(tray, (shown) => trim(tray, shown, newTag));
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
  clears.clear();
  return changeTray(tray, (shown) => Promise.all(shown.map(({ tag }) => tray.dismiss(tag))));
}
