import type { TextInputProps } from 'react-native';

/** On a phone the field grows by itself and Return makes a new line, so there is nothing to add. */
export const useComposerKeys: (text: string, onEnter: () => void) => TextInputProps = () => ({});
