import { UnreachableError } from '@/utils/errors';

let registration: Promise<ServiceWorkerRegistration> | undefined;

/** Browsers offer no service worker on plain HTTP, other than on loopback. */
export const canHaveServiceWorker = (): boolean => 'serviceWorker' in navigator;

/** A failed download is a TypeError, as after an offline launch. */
export function failAsUnreachable(cause: unknown): never {
  throw cause instanceof TypeError ? new UnreachableError(cause) : cause;
}

/** Installs public/service-worker.js, and resolves once it is active. */
export function serviceWorker(): Promise<ServiceWorkerRegistration> {
  registration ??= navigator.serviceWorker.register('/service-worker.js').then(
    () => navigator.serviceWorker.ready,
    (cause: unknown) => {
      registration = undefined;
      return failAsUnreachable(cause);
    },
  );
  return registration;
}
