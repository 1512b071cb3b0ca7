import { useLayoutEffect } from 'react';
import { create } from 'zustand';

export const useCovers = create(() => ({
  /** How many sheets, dialogs and photo viewers lie over the screen. */
  count: 0,
  /** How many more have closed, and are still sliding away. */
  leaving: 0,
  /** How far down the window a toast reaches in a conversation, or 0 with none. */
  toastEdge: 0,
}));

/** While the caller is mounted, and for as long as it takes to slide away, nothing underneath it is seen. */
export function useCoversScreen(slideAwayMs = 0): void {
  useLayoutEffect(() => {
    useCovers.setState(({ count }) => ({ count: count + 1 }));
    return () => {
      useCovers.setState(({ count, leaving }) => ({ count: count - 1, leaving: leaving + 1 }));
      setTimeout(() => useCovers.setState(({ leaving }) => ({ leaving: leaving - 1 })), slideAwayMs);
    };
  }, [slideAwayMs]);
}

/** A photo on a server, or one that is saved on the phone until it is sent. */
export type PhotoAddress = { url: string } | { savedId: string };

export type Overlay =
  { kind: 'photo'; photo: PhotoAddress } | { kind: 'copy'; what: 'text' | 'number'; text: string };

/** What a message has opened over the conversation. It is kept here, as its bubble may stop being drawn. */
export const useOverlay = create<{ overlay: Overlay | null }>(() => ({ overlay: null }));

export function openOverlay(overlay: Overlay): void {
  useOverlay.setState({ overlay });
}

export function closeOverlay(): void {
  useOverlay.setState({ overlay: null });
}
