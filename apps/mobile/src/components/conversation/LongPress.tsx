import { createContext, useCallback, useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { openOverlay } from '@/stores/shared/overlays';
import { vibrate } from '@/utils/vibrate';

const LongPressContext = createContext<(() => void) | undefined>(undefined);

/** A photo or a link takes the touches that begin on it, so it must pass a long press on through this. */
export function useLongPress(): (() => void) | undefined {
  return useContext(LongPressContext);
}

interface CopyOnLongPressProps extends ViewProps {
  text: string | undefined;
  what?: 'text' | 'number';
}

/** Offers to copy `text` on a long press. The Tab key and screen readers skip it, and reach its children. */
export function CopyOnLongPress({
  text,
  what = 'text',
  style,
  children,
  ...rest
}: CopyOnLongPressProps): ReactElement {
  const offerCopy = useCallback(() => {
    if (!text) return;
    vibrate('tap');
    openOverlay({ kind: 'copy', what, text });
  }, [text, what]);
  return (
    <Pressable
      {...rest}
      accessible={false}
      tabIndex={-1}
      onLongPress={offerCopy}
      style={[style, styles.plain]}
    >
      <LongPressContext value={offerCopy}>{children}</LongPressContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({ plain: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 } });
