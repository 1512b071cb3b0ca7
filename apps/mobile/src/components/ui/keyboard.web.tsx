// A browser resizes the page for its keyboard by itself. There the library does nothing but load Reanimated.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';

function PlainView({ style, children }: ViewProps): ReactElement {
  return <View style={style}>{children}</View>;
}

export const KeyboardAvoidingView = PlainView;
export const KeyboardStickyView = PlainView;
export const useIsKeyboardOpen = (): boolean => false;
