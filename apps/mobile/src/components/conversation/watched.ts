import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useCovers } from '@/stores/shared/overlays';

/** Returns a check of whether anyone can see this screen: it is on top, nothing covers it, and the app is in front. */
export function useIsWatched(): () => boolean {
  const navigation = useNavigation();
  return () =>
    navigation.isFocused() &&
    useCovers.getState().count === 0 &&
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive';
}

export function useOnWatchedChange(onChange: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Not at once: one cover may be giving way to another, and the list may be about to move.
    const changeSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(onChange);
    };
    const appState = AppState.addEventListener('change', changeSoon);
    const stops = [useCovers.subscribe(changeSoon), navigation.addListener('focus', changeSoon)];
    return () => {
      clearTimeout(timer);
      appState.remove();
      stops.forEach((stop) => stop());
    };
  }, [navigation, onChange]);
}
