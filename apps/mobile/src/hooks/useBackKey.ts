import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while the caller is mounted. */
export function useBackKey(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
