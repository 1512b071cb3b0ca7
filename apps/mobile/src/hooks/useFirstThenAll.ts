import { useDeferredValue } from 'react';
import { Dimensions } from 'react-native';

/** At first only as many items as fill the screen. The rest are drawn straight after, and hold up no tap. */
export function useFirstThenAll<Item>(items: Item[], itemHeight: number, heightAbove = 0): Item[] {
  const screenful = Math.ceil((Dimensions.get('window').height - heightAbove) / itemHeight);
  return useDeferredValue(true, false) ? items : items.slice(0, Math.max(1, screenful));
}
