import { createSignal } from '@/utils/signal';
import type { AlertPermission, PushGateway } from './gateway';

const tray = new Map<string, Notification>();
/** As last read: reading it blocks the page until the browser's own process answers. */
let isAllowed = false;
const taps = createSignal<string>();
const never = (): (() => void) => () => undefined;

// Safari on a phone has no notifications for a page.
function permission(): AlertPermission {
  if (typeof Notification === 'undefined') return 'denied';
  const answer = Notification.permission;
  isAllowed = answer === 'granted';
  return answer === 'default' ? 'undetermined' : answer;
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
  onTokenChange: never,
  onReceive: never,
  onOpen: taps.listen,

  async present({ conversationId, title, body, silent }) {
    if (!isAllowed && permission() !== 'granted') return;
    const options = { body, silent, tag: conversationId, renotify: !silent, requireInteraction: true };
    const notification = new Notification(title, options);
    const forget = (): void => {
      if (tray.get(conversationId) === notification) tray.delete(conversationId);
    };
    notification.onclose = forget;
    notification.onclick = () => {
      window.focus();
      notification.close();
      forget();
      taps.emit(conversationId);
    };
    tray.set(conversationId, notification);
  },
  presented: async () => [...tray.keys()],
  async clear(conversationId) {
    tray.get(conversationId)?.close();
    tray.delete(conversationId);
  },
  setBadge: async (count) => navigator.setAppBadge?.(count),
};
