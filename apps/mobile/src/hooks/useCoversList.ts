import { useLayoutEffect } from 'react';
import { addCover } from '@/stores/shared/overlays';

/** While the caller is mounted, a message that arrives underneath it does not count as seen. */
export function useCoversList(): void {
  useLayoutEffect(() => addCover(), []);
}
