// Lets the app start with no network. The server is always asked first, so an old build is never pinned.
// The page fills the cache (src/shell/keepForOffline.web.ts). API calls do not pass through here.
const APP_FILE = /^\/($|_expo\/|assets\/)/;

async function serverFirst(request) {
  const response = await fetch(request).catch(() => Response.error());
  const serverIsAway = response.type === 'error' || response.status >= 500;
  return (
    (serverIsAway && (await caches.match(request, { ignoreSearch: true, ignoreVary: true }))) || response
  );
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === self.location.origin && APP_FILE.test(pathname))
    event.respondWith(serverFirst(event.request));
});

// The page shows, replaces and clears alerts through this worker's registration. Only a tap comes here.
async function openAlert(alert) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) {
    const { conversationId } = alert;
    return self.clients.openWindow(
      conversationId ? `/?screen=conversation&id=${encodeURIComponent(conversationId)}` : '/',
    );
  }
  page.postMessage(alert);
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openAlert(event.notification.data));
});
