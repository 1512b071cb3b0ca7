import { useEffect, useMemo, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useInbox } from '@/stores/inbox';
import { paced } from '@/utils/pace';

/** Long enough for the tap to be delivered after the finger lifts. */
const RELEASE_DELAY_MS = 120;

/**
 * The Inbox's order, held still while a finger is on the list, so that a tap opens the row that was
 * under it when it went down. The rows' contents stay live.
 */
export function useSteadyIds(): { ids: string[]; touchHandlers: ViewProps } {
  const [ids, setIds] = useState(() => useInbox.getState().ids);

  const { follow, touchHandlers } = useMemo(() => {
    const finger = { isDown: false };
    const catchUp = (): void => {
      if (!finger.isDown) setIds(useInbox.getState().ids);
    };
    const lift = paced(() => {
      finger.isDown = false;
      catchUp();
    }, RELEASE_DELAY_MS);
    const press = (): void => {
      lift.cancel();
      finger.isDown = true;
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
