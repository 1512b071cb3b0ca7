// Lets the app start with no network. For the page, the server is always asked first, so an old build is never
// pinned. The page fills the cache (src/shell/keepForOffline.ts). API calls do not pass through here.
const NAMED_BY_CONTENT = /^\/(_expo|assets)\//;

const keptCopy = (request) => caches.match(request, { ignoreSearch: true, ignoreVary: true });

async function keptFirst(request) {
  return (await keptCopy(request)) ?? fetch(request);
}

async function serverFirst(request) {
  const response = await fetch(request).catch(() => Response.error());
  const serverIsAway = response.type === 'error' || response.status >= 500;
  return (serverIsAway && (await keptCopy(request))) || response;
}

self.addEventListener('install', () => self.skipWaiting());
// The page of the first visit, too, may come to need a font or a picture with no network.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin) return;
  if (pathname === '/') event.respondWith(serverFirst(event.request));
  else if (NAMED_BY_CONTENT.test(pathname)) event.respondWith(keptFirst(event.request));
});

// The page shows, replaces and clears alerts through this worker's registration. Only a tap comes here.
async function openAlert(alert) {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  // The server has other pages too, such as the stand-in's or an opened file.
  const page = pages.find(({ url }) => new URL(url).pathname === '/');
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
