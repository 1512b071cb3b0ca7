import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the life of the component, which runs the latest `callback`, so a memoised child need not render. */
export function useStableCallback(callback: () => void): () => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback(() => latest.current(), []);
}
