// A browser downloads the app in two parts: Sign-in with the stores, and then all the rest.
import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { readSession } from '@/stores/session/credentials';

/** Long enough for Sign-in to be drawn first. */
const AFTER_SIGN_IN_SHOWS_MS = 500;
const RETRY_MS = 2000;

const useDownloaded = create<{ app?: ReactElement }>(() => ({}));
let downloading: Promise<void> | undefined;

async function downloadUntilDone(): Promise<void> {
  try {
    const { SignedInApp } = await import('./SignedInApp');
    useDownloaded.setState({ app: <SignedInApp /> });
  } catch (error) {
    // Metro names the file that it could not load. Any other error is a fault in our code.
    const { request } = error as { request?: string };
    if (!request) throw error;
    const response = await fetch(request, { method: 'HEAD' }).catch(() => undefined);
    // If the file is gone, the server has been upgraded, and the page must load the new build.
    const isGone = response?.status === 404;
    setTimeout(() => (isGone ? location.reload() : void downloadUntilDone()), RETRY_MS);
  }
}

const download = (): void => void (downloading ??= downloadUntilDone());

/** It is downloaded even before it is needed, so that an open page outlasts an upgrade or an outage. */
export function useSignedInApp(isNeeded: boolean): ReactElement | undefined {
  useEffect(() => {
    const timer = setTimeout(download, isNeeded ? 0 : AFTER_SIGN_IN_SHOWS_MS);
    return () => clearTimeout(timer);
  }, [isNeeded]);
  return useDownloaded(({ app }) => app);
}

/** Lets the download run while the session's cache is being read. */
export async function preloadSignedInApp(): Promise<void> {
  if (await readSession()) download();
}
