import type { ViewProps } from 'react-native';

export interface PullGesture {
  /** How far the list is pulled down. */
  distance: number;
  handlers: ViewProps;
}

const NONE: PullGesture = { distance: 0, handlers: {} };

/** A phone's list has the system's own pull to refresh. */
export const usePullGesture: (isAtTop: () => boolean, onPull: () => void) => PullGesture = () => NONE;
