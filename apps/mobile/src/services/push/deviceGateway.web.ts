import { bestEffort } from '@/utils/errors';
import {
  type AlertPermission,
  type LocalAlert,
  type PushGateway,
  readAlertData,
  toAlertData,
} from './gateway';
import { canHaveServiceWorker, serviceWorker } from './serviceWorker';

/** Alerts go through the service worker, because `new Notification()` throws in a phone's browser. */

/** As last read: reading it blocks the page until the browser's own process answers. */
let isAllowed: boolean | undefined;
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const noListening = (): (() => void) => () => undefined;

// On an iPhone, only a page that was added to the Home Screen has notifications.
function permission(): AlertPermission {
  const answer =
    typeof Notification === 'undefined' || !canHaveServiceWorker() ? 'denied' : Notification.permission;
  isAllowed = answer === 'granted';
  return answer === 'default' ? 'undetermined' : answer;
}

const mayNotify = (): boolean => isAllowed ?? permission() === 'granted';

/**
 * Chromium loses track of a notification if any tab lists them while it is being shown. It could then be neither
 * reworded nor cleared.
 */
async function withTray<T>(use: (registration: ServiceWorkerRegistration) => Promise<T>): Promise<T> {
  const registration = await serviceWorker();
  return navigator.locks.request('tray', () => use(registration));
}

async function notifications(tag?: string): Promise<Notification[]> {
  return mayNotify() ? withTray((tray) => tray.getNotifications({ tag })) : [];
}

async function present(alert: LocalAlert): Promise<void> {
  if (!isAllowed && permission() !== 'granted') return;
  const { tag, title, body, silent } = alert;
  const data = { ...toAlertData(alert), shownAt: Date.now() };
  const options = {
    body,
    tag,
    data,
    silent,
    renotify: !silent,
    requireInteraction: true,
    icon: '/icon-192.png',
  };
  await withTray((tray) => tray.showNotification(title, options));
}

/** A browser has no token for the relay, so the running app raises every alert itself. */
export const deviceGateway: PushGateway = {
  platform: null,
  permission: async () => permission(),
  async register() {
    if (permission() === 'undetermined') await Notification.requestPermission();
    return null;
  },
  unregister: async () => undefined,
  onTokenChange: noListening,
  onReceive: noListening,

  onOpen(listener) {
    if (!canHaveServiceWorker()) return noListening();
    const report = ({ data }: MessageEvent): void => {
      const alert = readAlertData(data);
      if (alert) listener(alert);
    };
    navigator.serviceWorker.addEventListener('message', report);
    return () => navigator.serviceWorker.removeEventListener('message', report);
  },

  present,
  async presented() {
    return (await notifications()).flatMap(({ data, title, body }) => {
      const alert = readAlertData(data);
      return alert ? [{ ...alert, title, body, shownAt: Number(data.shownAt) }] : [];
    });
  },
  dismiss: async (tag) => (await notifications(tag)).forEach((notification) => notification.close()),
  async schedule(alert, seconds) {
    clearTimeout(timers.get(alert.tag));
    timers.set(
      alert.tag,
      setTimeout(() => void bestEffort(present(alert)), seconds * 1000),
    );
  },
  unschedule: async (tag) => clearTimeout(timers.get(tag)),
  setBadge: async (count) => navigator.setAppBadge?.(count),
};

/** No push reaches a browser, so it has no background task. */
export function defineTrayTask(): void {}
