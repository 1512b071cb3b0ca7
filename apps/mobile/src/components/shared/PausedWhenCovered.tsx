import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/** In a browser a covered screen has no size. A list that measured itself then would draw every row and lose its place. */
export function PausedWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const isCovered = !useIsFocused();
  return <Freeze freeze={isCovered && Platform.OS === 'web'}>{children}</Freeze>;
}
