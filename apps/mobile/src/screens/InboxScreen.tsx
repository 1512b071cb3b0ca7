import { useNavigation } from '@react-navigation/native';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useCallback, useState, type ReactElement } from 'react';
import { ChannelErrorBanner } from '@/components/channels/ChannelErrorBanner';
import { FilterChips, ManagerFilter } from '@/components/inbox/Filters';
import { InboxList } from '@/components/inbox/InboxList';
import { PausedWhenCovered } from '@/components/inbox/PausedWhenCovered';
import { ConnectionBanner } from '@/components/queue/ConnectionBanner';
import { UnsentReplies } from '@/components/queue/UnsentReplies';
import { Badge, IconButton, Screen, TabHeader } from '@/components/ui';
import { describeProblem, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { useInbox, useUnansweredCount } from '@/stores/inbox/inbox';
import { refreshInbox } from '@/stores/inbox/loading';
import { useIsHead } from '@/stores/session/session';
import { reconnect, useConnection } from '@/stores/shared/connection';
import { showToast } from '@/stores/shared/toast';
import { vibrate } from '@/utils/vibrate';

export function InboxScreen(): ReactElement {
  const strings = useStrings(inboxStrings);
  const navigation = useNavigation();
  const isHead = useIsHead();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const open = useCallback(
    (conversationId: string): void => {
      vibrate('tap');
      navigation.navigate('Conversation', { conversationId });
    },
    [navigation],
  );

  const refresh = useCallback(async (): Promise<void> => {
    setIsRefreshing(true);
    if (useConnection.getState().status === 'offline') reconnect();
    await refreshInbox();
    setIsRefreshing(false);
    const { error } = useInbox.getState();
    if (error) showToast({ tone: 'error', title: describeProblem(error) });
  }, []);

  return (
    <Screen>
      <TabHeader
        title={strings.title}
        accessory={<UnansweredCount />}
        actions={
          <>
            {isHead && <ManagerFilter />}
            <IconButton
              glyph={IconRefresh}
              label={strings.refresh}
              color={isRefreshing ? 'accentText' : 'secondary'}
              aria-busy={isRefreshing}
              disabled={isRefreshing}
              onPress={refresh}
            />
          </>
        }
      />
      <ConnectionBanner />
      <ChannelErrorBanner />
      <UnsentReplies />
      <FilterChips />
      <PausedWhenCovered>
        <InboxList isRefreshing={isRefreshing} onRefresh={refresh} onOpen={open} />
      </PausedWhenCovered>
    </Screen>
  );
}

function UnansweredCount(): ReactElement | null {
  const strings = useStrings(inboxStrings);
  const count = useUnansweredCount();
  return count > 0 ? <Badge label={strings.unansweredCount(count)} /> : null;
}
