import { create } from 'zustand';

export const useCovers = create(() => ({
  /** How many sheets, dialogs and photo viewers lie over the screen. */
  count: 0,
  /** How far down the window a toast reaches in a conversation, or 0 with none. */
  toastEdge: 0,
}));

/** Returns the function that takes the cover away. */
export function addCover(): () => void {
  useCovers.setState(({ count }) => ({ count: count + 1 }));
  return () => useCovers.setState(({ count }) => ({ count: count - 1 }));
}
