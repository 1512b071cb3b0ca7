import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';

export type BubbleLook = 'inbound' | 'outbound' | 'failed';

/** The colour of words on a bubble. */
export const INK = { inbound: 'body', outbound: 'onFill', failed: 'body' } as const;

interface BubbleProps {
  look: BubbleLook;
  /** Drawn above the words, edge to edge. */
  photos?: ReactNode;
  /** Time, status and actions. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Bubble({ look, photos, footer, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="message" style={[styles.column, look === 'inbound' ? styles.left : styles.right]}>
      {photos}
      {children ? <View style={[styles.bubble, styles[look]]}>{children}</View> : null}
      {footer}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: { gap: 2 },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  inbound: { backgroundColor: colors.control },
  outbound: { backgroundColor: colors.accentFill },
  failed: { backgroundColor: colors.dangerTint },
}));
