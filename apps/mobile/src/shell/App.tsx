import type { ReactElement } from 'react';
import { Root } from './Root';
import { useLaunch } from './useLaunch';

export function App(): ReactElement | null {
  return useLaunch() ? <Root /> : null;
}
