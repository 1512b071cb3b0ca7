import type { Message } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChecks from '@tabler/icons-react-native/IconChecks';
import IconClock from '@tabler/icons-react-native/IconClock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLabel, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { formatClock } from '@/i18n/time';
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

const STATUS_GLYPHS = { pending: IconClock, sent: IconCheck, delivered: IconChecks, failed: IconAlertCircle };

interface BubbleFooterProps {
  time: string | number;
  author?: string | null;
  status?: Message['status'];
  /** Why it failed. */
  reason?: string | null;
}

export function BubbleFooter({ time, author, status, reason }: BubbleFooterProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const clock = formatClock(time, useLanguage());
  return (
    <>
      <View style={styles.line}>
        <Text variant="caption" color="secondary" align="right" style={styles.shrink}>
          {author ? `${author} · ${clock}` : clock}
        </Text>
        {status && (
          <View aria-live="polite">
            <IconLabel
              glyph={STATUS_GLYPHS[status]}
              text={strings.statuses[status]}
              color={status === 'failed' ? 'dangerText' : 'secondary'}
            />
          </View>
        )}
      </View>
      {reason ? (
        <Text selectable variant="caption" color="dangerText" align="right" style={styles.reason}>
          {reason}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
  shrink: { flexShrink: 1 },
  reason: { maxWidth: '80%', paddingHorizontal: space.xs },
});
