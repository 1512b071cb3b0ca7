import { useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardProvider, KeyboardStickyView } from 'react-native-keyboard-controller';

export const useIsKeyboardOpen = (): boolean => useKeyboardState(({ isVisible }) => isVisible);
