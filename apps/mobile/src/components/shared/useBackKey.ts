import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

function onBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

function onEscape(onBack: () => void): () => void {
  function onKey(event: KeyboardEvent): void {
    if (event.key === 'Escape') onBack();
  }
  // While capturing, as a text field stops its keys from bubbling.
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}

/** Takes Android's back button, or a browser's Escape key, while the caller is mounted. */
export function useBackKey(onBack: () => void): void {
  useEffect(() => (Platform.OS === 'web' ? onEscape(onBack) : onBackButton(onBack)), [onBack]);
}
