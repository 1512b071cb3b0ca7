import { canHaveServiceWorker, failAsUnreachable, serviceWorker } from '@/services/push/serviceWorker';

const CACHE_NAME = 'app-files';
const BUILD_FILE = /^\/(_expo|assets)\//;

/** Stores the files that this page started from, for the service worker, and drops those of older builds. */
export async function keepForOffline(): Promise<void> {
  if (__DEV__ || !canHaveServiceWorker()) return;
  const loaded = performance
    .getEntriesByType('resource')
    .map(({ name }) => new URL(name))
    .filter(({ origin, pathname }) => origin === location.origin && BUILD_FILE.test(pathname));
  const page = `${location.origin}/`;
  const files = new Set(loaded.map(({ href }) => href));

  const cache = await caches.open(CACHE_NAME);
  const kept = (await cache.keys()).map(({ url }) => url);
  // A build's files are named by their content, so only the page itself can change under one name.
  await cache.addAll([page, ...[...files].filter((url) => !kept.includes(url))]).catch(failAsUnreachable);
  await Promise.all(kept.filter((url) => url !== page && !files.has(url)).map((url) => cache.delete(url)));
  await serviceWorker();
}
