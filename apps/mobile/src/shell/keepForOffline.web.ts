const CACHE_NAME = 'app-files';
const BUILD_FILE = /^\/(_expo|assets)\//;

/** Stores the files that this page started from, for the service worker, and drops those of older builds. */
export async function keepForOffline(): Promise<void> {
  // Browsers offer neither API on plain HTTP, other than on loopback.
  if (__DEV__ || !window.isSecureContext) return;
  const loaded = performance
    .getEntriesByType('resource')
    .map(({ name }) => new URL(name))
    .filter(({ origin, pathname }) => origin === location.origin && BUILD_FILE.test(pathname));
  const files = new Set([`${location.origin}/`, ...loaded.map(({ href }) => href)]);

  const cache = await caches.open(CACHE_NAME);
  await cache.addAll([...files]);
  const outdated = (await cache.keys()).filter(({ url }) => !files.has(url));
  await Promise.all(outdated.map((request) => cache.delete(request)));
  await navigator.serviceWorker.register('/service-worker.js');
}
