import { canHaveServiceWorker, failAsUnreachable, serviceWorker } from '@/services/push/serviceWorker';

const CACHE_NAME = 'app-files';
/** The web build lists its files there. */
const FILE_LIST = '/app-files.json';
const PAGE = '/';

/** In a browser, stores the whole of the server's build for the service worker, and drops the files of older builds. */
export async function keepForOffline(): Promise<void> {
  if (__DEV__ || !canHaveServiceWorker()) return;
  const list = await fetch(FILE_LIST).catch(failAsUnreachable);
  if (!list.ok) return;
  const files = (await list.json().catch(failAsUnreachable)) as string[];

  const cache = await caches.open(CACHE_NAME);
  const kept = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  // A build's files are named by their content, so only the page itself can change under one name.
  await cache.addAll([PAGE, ...files.filter((file) => !kept.includes(file))]).catch(failAsUnreachable);
  const older = kept.filter((file) => file !== PAGE && !files.includes(file));
  await Promise.all(older.map((file) => cache.delete(file)));
  await serviceWorker();
}
