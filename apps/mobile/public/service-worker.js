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
