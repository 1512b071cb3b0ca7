import type { Message } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChecks from '@tabler/icons-react-native/IconChecks';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconLabel, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { formatClock } from '@/i18n/time';
import { useDayAndClock } from '@/stores/shared/clock';
import { radius, ROW, space, themedStyles } from '@/theme';
import { CopyOnLongPress } from './LongPress';

type BubbleLook = 'inbound' | 'outbound' | 'failed';

/** The colour of words on a bubble. */
export const TEXT_COLORS = { inbound: 'body', outbound: 'onFill', failed: 'body' } as const;

interface BubbleProps {
  look: BubbleLook;
  /** Drawn above the words, edge to edge. */
  photos?: ReactNode;
  /** Time, status and actions. */
  footer?: ReactNode;
  /** What a long press offers to copy. */
  copyText?: string;
  children?: ReactNode;
}

export function Bubble({ look, photos, footer, copyText, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <CopyOnLongPress
      testID="message"
      text={copyText}
      style={[styles.column, look === 'inbound' ? styles.left : styles.right]}
    >
      {photos}
      {children ? <View style={[styles.bubble, styles[look]]}>{children}</View> : null}
      {footer}
    </CopyOnLongPress>
  );
}

const STATUS_GLYPHS = { pending: IconClock, sent: IconCheck, delivered: IconChecks, failed: IconAlertCircle };

interface BubbleFooterProps {
  time: string | number;
  /** When a reply really went out, if that was well after it was written. */
  sentAt?: string | null;
  author?: string | null;
  status?: Message['status'];
  /** Why it failed. */
  reason?: string | null;
}

export function BubbleFooter({ time, sentAt, author, status, reason }: BubbleFooterProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(conversationStrings);
  const clock = formatClock(time, useLanguage());
  return (
    <>
      <View style={styles.line}>
        <Text variant="caption" align="right" style={styles.shrink}>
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
      {sentAt ? <WentOut at={sentAt} /> : null}
      {reason ? (
        <Text selectable variant="caption" color="dangerText" align="right" style={styles.reason}>
          {reason}
        </Text>
      ) : null}
    </>
  );
}

function WentOut({ at }: { at: string }): ReactElement {
  const styles = useStyles();
  const strings = useStrings(conversationStrings);
  return (
    <Text variant="caption" align="right" style={styles.reason}>
      {strings.wentOut(useDayAndClock(at))}
    </Text>
  );
}

export function NotSeenLabel(): ReactElement {
  const strings = useStrings(conversationStrings);
  return <IconLabel glyph={IconEyeOff} text={strings.notSeen} color="dangerText" variant="captionStrong" />;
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
  line: { ...ROW, maxWidth: '100%', gap: 6, paddingHorizontal: space.xs, paddingVertical: 2 },
  shrink: { flexShrink: 1 },
  reason: { maxWidth: '80%', paddingHorizontal: space.xs },
}));
