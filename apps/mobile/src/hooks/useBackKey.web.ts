import { useEffect } from 'react';

/** In a browser, Escape stands for the back button. */
export function useBackKey(onBack: () => void): void {
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      if (event.key === 'Escape') onBack();
    }
    // While capturing, as a text field stops its keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onBack]);
}
