import type { ConversationRow } from '@sales-chat/core';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { formatDay } from '@/i18n/time';
import type { QueuedAction } from '@/stores/conversation/actions';
import type { Overlooked } from '@/stores/conversation/seen';
import type { TimelineItem } from '@/stores/conversation/timeline';
import { useDayAndClock, useServerClock } from '@/stores/shared/clock';
import { ROW, space, themedStyles } from '@/theme';
import { DismissalMark, QueuedDismissalMark } from './DismissalMark';
import { DueFollowUp, FollowUpMarkLine } from './FollowUpEntries';
import { MessageBubble } from './MessageBubble';
import { QueuedReplyBubble } from './QueuedReplyBubble';
import type { Scroller } from './Scroller';

const HIGHLIGHT_MS = 2500;

interface TimelineRowProps {
  item: TimelineItem;
  scroller: Scroller;
  hasDayLine: boolean;
  waitingSince: string | null;
  isFound: boolean;
  children: ReactNode;
}

/** An item with the lines above it. Its spacing is all below, so that nothing in it moves when an older page arrives. */
export function TimelineRow(props: TimelineRowProps): ReactElement {
  const { item, scroller, hasDayLine, waitingSince, isFound, children } = props;
  const styles = useStyles();
  const outer = useRef<View>(null);
  const inner = useRef<View>(null);
  useLayoutEffect(
    () => scroller.addItem(item.key, { outer: outer.current, inner: inner.current }),
    [scroller, item.key],
  );
  return (
    <View ref={outer} collapsable={false} style={item.endsRun ? styles.runEnd : styles.inRun}>
      {hasDayLine && <DayLine time={item.time} />}
      {waitingSince !== null && <WaitLine since={waitingSince} />}
      <View ref={inner} collapsable={false} style={styles.item}>
        {isFound && <Highlight />}
        {children}
      </View>
    </View>
  );
}

function Highlight(): ReactElement | null {
  const styles = useStyles();
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver ? null : <View testID="highlight" style={styles.highlight} />;
}

interface TimelineEntryProps {
  item: TimelineItem;
  row: ConversationRow;
  actions: QueuedAction[];
  overlooked: Overlooked | null;
}

export function TimelineEntry({ item, row, actions, overlooked }: TimelineEntryProps): ReactElement {
  switch (item.type) {
    case 'message': {
      const { message } = item;
      const isOverlooked = overlooked?.seqs.includes(message.seq) ?? false;
      if (message.direction === 'note') return <DueFollowUp message={message} isOverlooked={isOverlooked} />;
      return (
        <MessageBubble
          message={message}
          contactName={row.contact.name}
          endsRun={item.endsRun}
          isOverlooked={isOverlooked}
          isRetrying={actions.some((action) => action.kind === 'retry' && action.messageId === message.id)}
        />
      );
    }
    case 'dismissal': {
      const { dismissal } = item;
      return (
        <DismissalMark
          dismissal={dismissal}
          isLatestAnswer={dismissal.id === row.dismissalId}
          isUndoing={actions.some((action) => action.kind === 'undo' && action.dismissalId === dismissal.id)}
        />
      );
    }
    case 'followUpMark':
      return <FollowUpMarkLine mark={item.mark} />;
    case 'queuedReply':
      return <QueuedReplyBubble reply={item.action} />;
    case 'queuedDismissal':
      return <QueuedDismissalMark action={item.action} />;
  }
}

export function DayLine({ time }: { time: number }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Text variant="captionStrong" color="secondary" align="center" style={styles.day}>
      {useServerClock((now) => formatDay(time, now, language))}
    </Text>
  );
}

function WaitLine({ since }: { since: string }): ReactElement {
  const strings = useStrings(conversationStrings);
  const styles = useStyles();
  const when = useDayAndClock(since);
  return (
    <View style={styles.wait}>
      <View style={styles.rule} />
      <Text variant="captionStrong" color="dangerText" align="center" style={styles.words}>
        {strings.waitingSince(when)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  inRun: { paddingBottom: 2 },
  runEnd: { paddingBottom: space.sm },
  item: { paddingHorizontal: space.md },
  highlight: {
    position: 'absolute',
    inset: 0,
    marginVertical: -2,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.accentFill,
    backgroundColor: colors.selected,
  },
  day: { paddingVertical: space.sm },
  wait: { ...ROW, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.dangerText },
  words: { flexShrink: 1 },
}));
