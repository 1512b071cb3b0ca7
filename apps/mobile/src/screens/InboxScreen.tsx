import { useFocusEffect, useNavigation } from '@react-navigation/native';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { PermissionBanner } from '@/components/alerts/AlertSettings';
import { ChannelErrorBanner } from '@/components/channels/ChannelErrorBanner';
import { FilterChips, ManagerFilter } from '@/components/inbox/Filters';
import { InboxList } from '@/components/inbox/InboxList';
import { SearchField } from '@/components/inbox/SearchField';
import { SearchResults } from '@/components/inbox/SearchResults';
import { ShareOut } from '@/components/inbox/ShareOut';
import { UnsentReplies } from '@/components/inbox/UnsentReplies';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { PausedWhenCovered } from '@/components/shared/PausedWhenCovered';
import { Badge, Banner, IconButton, Screen, TabHeader } from '@/components/ui';
import { describeProblem, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { forgetOpenedWaits } from '@/stores/conversation/nextWait';
import { useInbox, useIsListWhole, useUnansweredCount } from '@/stores/inbox/inbox';
import { refreshInbox } from '@/stores/inbox/loading';
import { searchAgain, useSearch } from '@/stores/inbox/search';
import { useIsHead, useSession } from '@/stores/session/session';
import { reconnect, useConnection, useIsOffline } from '@/stores/shared/connection';
import { showToast } from '@/stores/shared/toast';
import { vibrate } from '@/utils/vibrate';

export function InboxScreen(): ReactElement {
  const strings = useStrings(inboxStrings);
  const navigation = useNavigation();
  const isHead = useIsHead();
  const wantsAlerts = useSession(({ me }) => me?.user.notificationsOn);
  const words = useSearch((state) => state.words);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useFocusEffect(forgetOpenedWaits);

  const open = useCallback(
    (conversationId: string, seq?: number): void => {
      vibrate('tap');
      Keyboard.dismiss();
      navigation.navigate('Conversation', { conversationId, seq });
    },
    [navigation],
  );

  const refresh = useCallback(async (): Promise<void> => {
    setIsRefreshing(true);
    if (useConnection.getState().status === 'offline') reconnect();
    await Promise.all([refreshInbox(), searchAgain()]);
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
            {isHead && !words && <ManagerFilter />}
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
      <SearchField />
      <ConnectionBanner />
      <OldListBanner onPress={refresh} />
      <ChannelErrorBanner />
      <UnsentReplies />
      {wantsAlerts && <PermissionBanner />}
      {!words && <FilterChips />}
      {!words && <ShareOut />}
      <PausedWhenCovered>
        {words ? (
          <SearchResults words={words} onOpen={open} />
        ) : (
          <InboxList isRefreshing={isRefreshing} onRefresh={refresh} onOpen={open} />
        )}
      </PausedWhenCovered>
    </Screen>
  );
}

function UnansweredCount(): ReactElement | null {
  const strings = useStrings(inboxStrings);
  const count = useUnansweredCount();
  const isNarrowed = useInbox(({ filters }) => filters.manager !== undefined);
  const describe = isNarrowed ? strings.teamUnansweredCount : strings.unansweredCount;
  return count > 0 ? <Badge wraps label={describe(count)} /> : null;
}

/** Offline has a banner of its own, and a list with nothing to show has an error in its place. */
function OldListBanner({ onPress }: { onPress: () => void }): ReactElement | null {
  const { mayBeOld } = useStrings(inboxStrings);
  const isOffline = useIsOffline();
  const isWhole = useIsListWhole();
  const isShown = useInbox((state) => state.mayBeOld && (isWhole || state.ids.length > 0));
  return isShown && !isOffline ? (
    <Banner tone="warning" icon={IconRefresh} message={mayBeOld} onPress={onPress} />
  ) : null;
}
