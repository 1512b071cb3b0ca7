import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { noteSeen } from '@/stores/conversation/seen';
import { isCounting, NEW_WATCH } from '@/stores/conversation/sightings';
import { recordLook, useWatching, type MessageInView } from '@/stores/conversation/watching';
import { useCovers } from '@/stores/shared/overlays';

const LOOK_EVERY_MS = 50;

/**
 * Notes what is seen. It calls `measure`, which gives null if it cannot tell what is in view, after each render,
 * while a message's time runs, and when the screen is covered or uncovered. Call the result after any other change.
 */
export function useWatch(conversationId: string, measure: () => MessageInView[] | null): () => void {
  const navigation = useNavigation();
  // A photo's time begins when it is drawn, which this turns into a render.
  useWatching(({ opened }) => opened);

  const look = useLatestCallback((): void => {
    const measured = measure();
    // A screen that is sliding away leaves the watch to the one that replaces it.
    if (!navigation.isFocused()) return;
    const inView = isUncoveredInForeground() ? measured : null;
    recordLook(inView);
    if (inView) noteSeen(conversationId, inView);
  });

  useLayoutEffect(
    () => useWatching.setState({ conversationId, watch: NEW_WATCH, whenTypingBegan: NEW_WATCH }),
    [conversationId],
  );
  useLayoutEffect(look);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const lookAfter = (ms: number): void => {
      clearTimeout(timer);
      timer = setTimeout(look, ms);
    };
    // Not at once: a sheet may be closing only to open a dialog, and the list may be about to move.
    const lookSoon = (): void => lookAfter(0);
    lookSoon();
    const appState = AppState.addEventListener('change', lookSoon);
    const stops = [
      useCovers.subscribe(lookSoon),
      navigation.addListener('focus', lookSoon),
      useWatching.subscribe(({ watch }) => isCounting(watch) && lookAfter(LOOK_EVERY_MS)),
    ];
    return () => {
      clearTimeout(timer);
      appState.remove();
      stops.forEach((stop) => stop());
    };
  }, [navigation, look]);

  return look;
}

function isUncoveredInForeground(): boolean {
  const { currentState } = AppState;
  const { count, leaving } = useCovers.getState();
  return count + leaving === 0 && currentState !== 'background' && currentState !== 'inactive';
}
