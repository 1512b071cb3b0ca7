import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AnswerPanel } from '@/components/conversation/AnswerPanel';
import { ConversationHeader } from '@/components/conversation/ConversationHeader';
import { MessageOverlay } from '@/components/conversation/MessageOverlay';
import { Timeline } from '@/components/conversation/Timeline';
import type { Jumps } from '@/components/conversation/useJumps';
import { useOpenConversation } from '@/components/conversation/useOpenConversation';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { EmptyView, KeyboardAvoidingView, LoadingOrError, Screen } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import type { RootScreenProps } from '@/routes';
import { useHistory } from '@/stores/conversation/histories';
import { hasMessage, newestHeldSeq } from '@/stores/conversation/historyMerge';
import { useActionsOf } from '@/stores/conversation/queue';
import { openingSeq } from '@/stores/conversation/timeline';
import { useRow } from '@/stores/inbox/inbox';
import { useIsOffline } from '@/stores/shared/connection';

export function ConversationScreen(props: RootScreenProps<'Conversation'>): ReactElement {
  const { conversationId, seq } = props.route.params;
  // A tapped alert or a search hit can change the route's parameters. The key then starts the screen afresh.
  return <Conversation key={`${conversationId} ${seq}`} {...props} />;
}

function Conversation({ route, navigation }: RootScreenProps<'Conversation'>): ReactElement {
  const { conversationId: id, seq: foundSeq } = route.params;
  const strings = useStrings(conversationStrings);
  const { bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const row = useRow(id);
  const history = useHistory(id);
  const actions = useActionsOf(id);
  const { firstLoad, error, reload } = useOpenConversation(id, foundSeq);
  const timeline = useRef<Jumps>(null);
  const showUnseen = useCallback(() => timeline.current?.showUnseen(), []);
  const showEnd = useCallback(() => timeline.current?.showEnd(), []);

  // Showing the end first, and then leaping back, would be worse than a moment's wait.
  const seq = openingSeq(row, foundSeq) ?? Infinity;
  const awaitsOlderPage =
    firstLoad === 'running' && !isOffline && seq < newestHeldSeq(history) && !hasMessage(history, seq);
  const hasTimeline = (history.fromSeq !== null || actions.length > 0) && !awaitsOlderPage;

  return (
    <Screen>
      <ConversationHeader row={row} onBack={navigation.goBack} />
      <ConnectionBanner />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={styles.fill}>
          {row && hasTimeline ? (
            <Timeline ref={timeline} row={row} foundSeq={foundSeq} firstLoad={firstLoad} />
          ) : row && isOffline ? (
            <EmptyView icon={IconWifiOff} title={strings.historyOffline} help={strings.historyOfflineHelp} />
          ) : (
            <LoadingOrError error={error} onRetry={reload} />
          )}
        </View>
        <View style={{ paddingBottom: bottom }}>
          {row && <AnswerPanel row={row} onShowUnseen={showUnseen} onAnswered={showEnd} />}
        </View>
      </KeyboardAvoidingView>
      <MessageOverlay />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
