import type { ConversationRow } from '@sales-chat/core';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Composer } from '@/components/queue/Composer';
import { ReplyWindowNotice } from '@/components/queue/ReplyWindowNotice';
import { EmptyView } from '@/components/ui';
import { useTimelineScroll } from '@/hooks/history/useTimelineScroll';
import { useStableCallback } from '@/hooks/shared/useStableCallback';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { useHistory } from '@/stores/history/histories';
import { overlookedMessages, useSeen } from '@/stores/history/seen';
import { noteOnScreen } from '@/stores/history/seenNotes';
import { markNoReplyNeeded, sendDraft } from '@/stores/queue/answers';
import { useActionsOf } from '@/stores/queue/queue';
import { useIsOffline } from '@/stores/shared/connection';
import { isEndOfWaitPending } from '@/stores/timeline/timeline';
import { JumpToEnd } from './JumpToEnd';
import { Timeline } from './Timeline';
import { WaitStrip } from './WaitStrip';

interface ConversationBodyProps {
  row: ConversationRow;
  /** Shown while there is no history. */
  placeholder: ReactElement;
}

export function ConversationBody({ row, placeholder }: ConversationBodyProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const { bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const history = useHistory(row.id);
  const actions = useActionsOf(row.id);
  const scroll = useTimelineScroll();
  const { displayedSeqs, isAtEnd, scrollToEnd } = scroll;

  useEffect(
    () =>
      noteOnScreen(
        row.id,
        history.messages.filter(({ seq }) => displayedSeqs.has(seq)),
      ),
    [row.id, history, displayedSeqs],
  );
  const { seenSeq, unseenCount } = useSeen(row);
  const overlooked = useMemo(() => overlookedMessages(history, row), [history, row]);
  const isWaitUnloaded = (history.messages.at(-1)?.seq ?? 0) < (row.waitingFromSeq ?? 0);

  const send = useStableCallback(() => {
    void sendDraft(row, seenSeq);
    scrollToEnd();
  });

  function dismiss(): void {
    void markNoReplyNeeded(row, seenSeq);
    // Scrolling to an unseen message would let the second half of a double tap dismiss it too.
    if (unseenCount === 0) scrollToEnd();
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={styles.fill}>
        {history.fromSeq !== null || actions.length > 0 ? (
          <Timeline row={row} history={history} actions={actions} overlooked={overlooked} scroll={scroll} />
        ) : isOffline ? (
          <EmptyView icon={IconWifiOff} title={strings.historyOffline} help={strings.historyOfflineHelp} />
        ) : (
          placeholder
        )}
        {!isAtEnd && <JumpToEnd unseenCount={unseenCount} onPress={scrollToEnd} />}
      </View>
      <View style={{ paddingBottom: bottom }}>
        <WaitStrip
          row={row}
          overlooked={overlooked}
          canDismiss={seenSeq > 0 && !isWaitUnloaded && !isEndOfWaitPending(row, history, actions)}
          onDismiss={dismiss}
        />
        <ReplyWindowNotice row={row} />
        <Composer conversationId={row.id} onSend={send} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
