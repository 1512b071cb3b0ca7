import { useEffect, useMemo, useState } from 'react';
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
  const [ids, setIds] = useState(() => useInbox.getState().ids);

  const { follow, touchHandlers } = useMemo(() => {
    const finger: { isDown: boolean; release?: ReturnType<typeof setTimeout> } = { isDown: false };
    const catchUp = (): void => {
      if (!finger.isDown) setIds(useInbox.getState().ids);
    };
    const releaseIn = (milliseconds: number): void => {
      clearTimeout(finger.release);
      finger.release = setTimeout(() => {
        finger.isDown = false;
        catchUp();
      }, milliseconds);
    };
    const lift = (): void => releaseIn(RELEASE_DELAY_MS);
    const press = (): void => {
      finger.isDown = true;
      releaseIn(MAX_HOLD_MS);
    };
    return {
      follow: (): (() => void) => {
        catchUp();
        return useInbox.subscribe((state, before) => state.ids !== before.ids && catchUp());
      },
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
  }, []);
  useEffect(() => follow(), [follow]);

  return { ids, touchHandlers };
}
