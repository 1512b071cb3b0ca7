import type { Page } from 'playwright-core';

/** As in a phone's browser, where only a service worker may show a notification. */
export function refuseNotificationConstructor(page: Page) {
  return page.addInitScript(() => {
    if (typeof Notification === 'undefined') return;
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor. Use ServiceWorkerRegistration.showNotification() instead.');
      },
    });
  });
}

/** The browser's own list of the page's notifications, read under the app's lock. */
export function readTray(page: Page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration();
    const shown = (await navigator.locks.request('tray', () => registration?.getNotifications())) ?? [];
    return shown.map(({ title, body, silent }) => ({ title, body, silent }));
  });
}

/** No tool can click the system's tray, so this sends the service worker the event that a click would. */
export async function tapAlert(page: Page, tag: string) {
  const context = page.context();
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  await worker.evaluate(`navigator.locks.request('tray', () => self.registration.getNotifications({ tag: ${JSON.stringify(tag)} })).then(([notification]) => {
    const event = new NotificationEvent('notificationclick', { notification });
    // Only an event of the browser's own may be extended, or move the focus.
    event.waitUntil = (work) => work.catch(() => undefined);
    self.dispatchEvent(event);
  })`);
}
