import { create } from 'zustand';

/** How many sheets, dialogs and photo viewers lie over the screen. */
export const useCovers = create(() => ({ count: 0 }));

/** Returns the function that takes the cover away. */
export function addCover(): () => void {
  useCovers.setState(({ count }) => ({ count: count + 1 }));
  return () => useCovers.setState(({ count }) => ({ count: count - 1 }));
}
