import type { ConversationRow } from '@sales-chat/core';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { MessageBubble } from '@/components/messages/MessageBubble';
import { QueuedReplyBubble } from '@/components/queue/QueuedReplyBubble';
import { ListEnd } from '@/components/shared/ListEnd';
import { Text } from '@/components/ui';
import type { TimelineScroll } from '@/hooks/history/useTimelineScroll';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { formatDay } from '@/i18n/time';
import { fetchOlderPage } from '@/stores/history/histories';
import type { History } from '@/stores/history/merge';
import type { Overlooked } from '@/stores/history/seen';
import type { QueuedAction } from '@/stores/queue/actions';
import { useSession } from '@/stores/session/session';
import { useServerClock } from '@/stores/shared/clock';
import { useIsOffline } from '@/stores/shared/connection';
import { buildTimeline, type TimelineItem } from '@/stores/timeline/timeline';
import { space } from '@/theme';
import { DismissalMark, QueuedDismissalMark } from './DismissalMark';

/** Bubbles beyond the screen are drawn only once the reader scrolls, so that opening draws no more than it shows. */
const DRAW_DISTANCE = 250;
const FROM_BOTTOM = { startRenderingFromBottom: true };
// The list keeps the reader's place by itself, and the browser must not do it a second time.
const BROWSER_SCROLLING = Platform.select({ web: { style: { overflowAnchor: 'none' } as ViewStyle } });

const keyOf = ({ key }: TimelineItem): string => key;

interface TimelineProps {
  row: ConversationRow;
  history: History;
  actions: QueuedAction[];
  overlooked: Overlooked | null;
  scroll: TimelineScroll;
}

export function Timeline({ row, history, actions, overlooked, scroll }: TimelineProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const userId = useSession(({ me }) => me?.user.userId ?? '');
  const items = useMemo(() => buildTimeline(history, actions, userId), [history, actions, userId]);
  const { listRef, listProps, displayedSeqs } = scroll;
  const { id, dismissalId, contact } = row;

  const isOffline = useIsOffline();
  const [error, setError] = useState<unknown>(null);
  const isNearTop = history.messages.slice(0, 10).some(({ seq }) => displayedSeqs.has(seq));
  useEffect(() => {
    if (isNearTop && !isOffline && !error) fetchOlderPage(id).catch(setError);
  }, [id, isNearTop, isOffline, error, history.olderCursor]);

  const isWhole = history.fromSeq === 1;
  const header = useMemo(
    () =>
      isWhole ? null : (
        <ListEnd offlineText={strings.earlierOffline} error={error} onRetry={() => setError(null)} />
      ),
    [isWhole, strings, error],
  );

  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item }) => (
      <View style={[styles.item, item.startsRun && styles.runStart]}>
        {item.startsDay && <DayLabel time={item.time} />}
        {item.type === 'message' && (
          <MessageBubble
            key={item.key}
            message={item.message}
            contactName={contact.name}
            endsRun={item.endsRun}
            isOverlooked={overlooked?.seqs.includes(item.message.seq) ?? false}
            isRetrying={actions.some(
              (action) => action.kind === 'retry' && action.messageId === item.message.id,
            )}
          />
        )}
        {item.type === 'queuedReply' && <QueuedReplyBubble key={item.key} reply={item.action} />}
        {item.type === 'dismissal' && (
          <DismissalMark
            dismissal={item.dismissal}
            isLatestAnswer={item.dismissal.id === dismissalId}
            isUndoing={actions.some(
              (action) => action.kind === 'undo' && action.dismissalId === item.dismissal.id,
            )}
          />
        )}
        {item.type === 'queuedDismissal' && <QueuedDismissalMark action={item.action} />}
      </View>
    ),
    [actions, contact.name, dismissalId, overlooked],
  );

  return (
    <FlashList
      ref={listRef}
      testID="timeline"
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      maintainVisibleContentPosition={FROM_BOTTOM}
      overrideProps={BROWSER_SCROLLING}
      ListHeaderComponent={header}
      drawDistance={scroll.isAtEnd ? 0 : DRAW_DISTANCE}
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

function DayLabel({ time }: { time: number }): ReactElement {
  const language = useLanguage();
  return (
    <Text variant="captionStrong" color="secondary" align="center" style={styles.dayLabel}>
      {useServerClock((now) => formatDay(time, now, language))}
    </Text>
  );
}

const styles = StyleSheet.create({
  dayLabel: { paddingTop: space.xs, paddingBottom: space.md },
  item: { paddingHorizontal: space.md, paddingBottom: 2 },
  runStart: { paddingTop: 10 },
});
