import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { AppState, Platform, type PressableProps, type View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useCovers } from '@/stores/shared/overlays';

/** Longer than the gap in a double tap, and about as long as it takes to notice a change. */
export const HOLD_MS = 500;

/** One for each guarded control that is mounted. */
const holds = new Set<() => void>();
const holdAll = (): void => holds.forEach((hold) => hold());

// What a closing sheet or dialog uncovers, or the app's return shows, has only just appeared.
useCovers.subscribe(({ count }, before) => count < before.count && holdAll());
AppState.addEventListener('change', holdAll);

function positionOf(view: View | null): string {
  const box = view?.getBoundingClientRect?.();
  return `${box?.left.toFixed()} ${box?.top.toFixed()}`;
}

/** Props for a control that ignores taps for half a second after it appears, moves or acts, and while `held`. */
export function useTapGuard(
  props: PressableProps,
  held = false,
): PressableProps & { ref: RefObject<View | null> } {
  const view = useRef<View>(null);
  const position = useRef('');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const beganTooSoon = useRef(false);
  const [isNew, setIsNew] = useState(true);

  const hold = useLatestCallback(() => {
    clearTimeout(timer.current);
    setIsNew(true);
    timer.current = setTimeout(() => {
      timer.current = undefined;
      position.current = positionOf(view.current);
      setIsNew(false);
    }, HOLD_MS);
  });

  useEffect(() => {
    holds.add(hold);
    return () => void holds.delete(hold);
  }, [hold]);

  // Measured whenever its parent renders. Neither platform reports a move on screen by itself.
  useLayoutEffect(() => {
    const before = position.current;
    position.current = positionOf(view.current);
    if (position.current !== before && !timer.current) hold();
  }, [props, hold]);

  // react-native-web would also set `disabled` on the element, which takes its focus away.
  const isDisabled = Boolean(isNew || held || props.disabled);
  useLayoutEffect(() => {
    if (Platform.OS === 'web' && view.current instanceof HTMLElement)
      view.current.ariaDisabled = isDisabled ? 'true' : null;
  }, [isDisabled, props.disabled]);

  return {
    ...props,
    ref: view,
    disabled: props.disabled || undefined,
    'aria-disabled': isDisabled,
    onPressIn(event) {
      beganTooSoon.current = isDisabled;
      props.onPressIn?.(event);
    },
    onPress(event) {
      const isTooSoon = beganTooSoon.current || isDisabled || timer.current;
      beganTooSoon.current = false;
      if (isTooSoon) return;
      // Its neighbours too, as one of them may now slide under the finger.
      holdAll();
      props.onPress?.(event);
    },
  };
}
