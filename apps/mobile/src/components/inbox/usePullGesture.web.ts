import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { PullGesture } from './usePullGesture';

const SLACK = 12;
const TRIGGER_DISTANCE = 36;
const MAX_DISTANCE = 56;

const fingerY = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.touches[0]?.pageY ?? 0;

/** React Native for Web's RefreshControl does nothing. */
export function usePullGesture(isAtTop: () => boolean, onPull: () => void): PullGesture {
  const drag = useRef<{ startY: number; distance: number } | null>(null);
  const [distance, setDistance] = useState(0);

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
