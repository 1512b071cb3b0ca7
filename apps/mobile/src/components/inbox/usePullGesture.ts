import { useRef, useState } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

const SLACK = 12;
const TRIGGER_DISTANCE = 36;
const MAX_DISTANCE = 56;

const fingerY = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.touches[0]?.pageY ?? 0;

interface PullGesture {
  /** How far the list is pulled down. */
  distance: number;
  handlers: ViewProps;
}

/** Pull to refresh for a browser, where RefreshControl does nothing. A phone's list has the system's own. */
export function usePullGesture(isAtTop: () => boolean, onPull: () => void): PullGesture {
  const drag = useRef<{ startY: number; distance: number } | null>(null);
  const [distance, setDistance] = useState(0);
  if (Platform.OS !== 'web') return { distance, handlers: {} };

  const end = (): void => {
    drag.current = null;
    setDistance(0);
  };

  return {
    distance,
    handlers: {
      onTouchStart: (event) => {
        drag.current = isAtTop() ? { startY: fingerY(event), distance: 0 } : null;
      },
      onTouchMove: (event) => {
        if (!drag.current) return;
        drag.current.distance = Math.max(
          0,
          Math.min(MAX_DISTANCE, (fingerY(event) - drag.current.startY - SLACK) / 2),
        );
        setDistance(drag.current.distance);
      },
      onTouchEnd: () => {
        if ((drag.current?.distance ?? 0) >= TRIGGER_DISTANCE) onPull();
        end();
      },
      onTouchCancel: end,
    },
  };
}
