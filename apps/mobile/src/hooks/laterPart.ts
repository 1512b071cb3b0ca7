import { useEffect } from 'react';
import { create } from 'zustand';

/** Long enough for the first screen to be drawn and to settle. */
const WARM_UP_DELAY_MS = 500;
const RETRY_MS = 2000;

interface LaterPart<Part> {
  /** Gives the part once it is there. */
  usePart: (isNeeded: boolean) => Part | undefined;
  load: () => void;
}

/** Metro names the file that it could not load. */
async function isGoneFromServer(error: unknown): Promise<boolean> {
  const { request } = error as { request?: string };
  if (!request) throw error;
  const response = await fetch(request, { method: 'HEAD' }).catch(() => undefined);
  return response?.status === 404;
}

/**
 * A part of the app that a browser downloads by itself. It is fetched at once if it is needed, and otherwise
 * just after the first screen, so that a page that stays open needs nothing more from a server that is
 * upgraded or out of reach.
 */
export function laterPart<Part>(importPart: () => Promise<Part>): LaterPart<Part> {
  const useLoaded = create<{ part?: Part }>(() => ({}));
  let loading: Promise<void> | undefined;

  async function loadUntilThere(): Promise<void> {
    try {
      useLoaded.setState({ part: await importPart() });
    } catch (error) {
      // The server was upgraded while this page started, and only the new build can be had whole.
      const isGone = await isGoneFromServer(error);
      setTimeout(() => (isGone ? location.reload() : void loadUntilThere()), RETRY_MS);
    }
  }
  const load = (): void => void (loading ??= loadUntilThere());

  function usePart(isNeeded: boolean): Part | undefined {
    useEffect(() => {
      if (isNeeded) return load();
      const timer = setTimeout(load, WARM_UP_DELAY_MS);
      return () => clearTimeout(timer);
    }, [isNeeded]);
    return useLoaded(({ part }) => part);
  }
  return { usePart, load };
}
