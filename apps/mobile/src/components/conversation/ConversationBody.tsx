import type { ConversationRow } from '@sales-chat/core';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AnswerPanel } from './AnswerPanel';
import { EmptyView, KeyboardAvoidingView } from '@/components/ui';
import type { Jumps } from './useJumps';
import type { FirstLoad } from './useOpenConversation';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { useHistory } from '@/stores/conversation/histories';
import { hasMessage, newestHeldSeq } from '@/stores/conversation/historyMerge';
import { useActionsOf } from '@/stores/conversation/queue';
import { useIsOffline } from '@/stores/shared/connection';
import { openingSeq } from '@/stores/conversation/timeline';
import { Timeline } from './Timeline';

interface ConversationBodyProps {
  row: ConversationRow;
  foundSeq: number | undefined;
  firstLoad: FirstLoad;
  /** Shown while there is no history. */
  placeholder: ReactElement;
}

export function ConversationBody({
  row,
  foundSeq,
  firstLoad,
  placeholder,
}: ConversationBodyProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const { bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const history = useHistory(row.id);
  const actions = useActionsOf(row.id);
  const timeline = useRef<Jumps>(null);
  const showUnseen = useCallback(() => timeline.current?.showUnseen(), []);
  const showEnd = useCallback(() => timeline.current?.showEnd(), []);

  // Showing the end first, and then leaping back, would be worse than a moment's wait.
  const seq = openingSeq(row, foundSeq) ?? Infinity;
  const awaitsOlderPage =
    firstLoad === 'running' && !isOffline && seq < newestHeldSeq(history) && !hasMessage(history, seq);
  const hasTimeline = (history.fromSeq !== null || actions.length > 0) && !awaitsOlderPage;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={styles.fill}>
        {hasTimeline ? (
          <Timeline
            ref={timeline}
            row={row}
            history={history}
            actions={actions}
            foundSeq={foundSeq}
            firstLoad={firstLoad}
          />
        ) : isOffline ? (
          <EmptyView icon={IconWifiOff} title={strings.historyOffline} help={strings.historyOfflineHelp} />
        ) : (
          placeholder
        )}
      </View>
      <View style={{ paddingBottom: bottom }}>
        <AnswerPanel row={row} onShowUnseen={showUnseen} onAnswered={showEnd} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
