import { useLayoutEffect, useRef } from 'react';
import { Platform, type TextInputProps } from 'react-native';

const hasKeyboard = (): boolean => window.matchMedia('(pointer: fine)').matches;

/**
 * Makes a browser's text area grow with its text. With a real keyboard, Enter sends and Shift+Enter breaks the
 * line. On a phone the field grows by itself, and Return makes a new line.
 */
export function useComposerKeys(text: string, onEnter: () => void): TextInputProps {
  const ref = useRef<HTMLTextAreaElement>(null);

  useLayoutEffect(() => {
    const field = ref.current;
    if (!field) return;
    field.style.height = 'auto';
    if (text) field.style.height = `${field.scrollHeight}px`;
  }, [text]);

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !hasKeyboard()) return;
    event.preventDefault();
    onEnter();
  };

  return Platform.OS === 'web' ? ({ ref, rows: 1, onKeyPress } as TextInputProps) : {};
}
