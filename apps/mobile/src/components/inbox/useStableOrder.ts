import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useInbox } from '@/stores/inbox/inbox';

/** Long enough for the tap to be delivered after the finger lifts. */
const RELEASE_DELAY_MS = 120;
/** A touch whose row is taken away may never report its end, and the list must not stay still for good. */
const MAX_HOLD_MS = 10_000;

/**
 * The Inbox's order, held still while a finger is on the list, so that a tap opens the row that was
 * under it when it went down. The rows' contents stay live.
 */
export function useStableOrder(): { ids: string[]; touchHandlers: ViewProps } {
  const [heldIds, setHeldIds] = useState<string[]>();
  const ids = useInbox((state) => heldIds ?? state.ids);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);

  function releaseIn(milliseconds: number): void {
    clearTimeout(release.current);
    release.current = setTimeout(() => setHeldIds(undefined), milliseconds);
  }
  function press(): void {
    setHeldIds(ids);
    releaseIn(MAX_HOLD_MS);
  }
  const lift = (): void => releaseIn(RELEASE_DELAY_MS);

  return {
    ids,
    touchHandlers: {
      onTouchStart: press,
      onTouchEnd: lift,
      onTouchCancel: lift,
      onPointerDown: press,
      onPointerUp: lift,
      onPointerCancel: lift,
      onPointerLeave: lift,
    },
  };
}
