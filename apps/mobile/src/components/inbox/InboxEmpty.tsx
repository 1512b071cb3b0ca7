import { useNavigation } from '@react-navigation/native';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconExternalLink from '@tabler/icons-react-native/IconExternalLink';
import IconFilter from '@tabler/icons-react-native/IconFilter';
import IconMessages from '@tabler/icons-react-native/IconMessages';
import type { ReactElement } from 'react';
import { Button, EmptyView, LoadingOrError } from '@/components/ui';
import { useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { inboxStrings } from '@/i18n/strings/inbox';
import { openServerPage } from '@/services/device/links';
import { useChannels } from '@/stores/company/channels';
import { setInboxFilters, useInbox, useIsListWhole } from '@/stores/inbox/inbox';
import { refreshInbox } from '@/stores/inbox/loading';
import { listName } from '@/stores/inbox/merge';
import { useIsHead, useSession } from '@/stores/session/session';

export function InboxEmpty(): ReactElement {
  const strings = useStrings(inboxStrings);
  const filters = useInbox((state) => state.filters);
  const error = useInbox((state) => state.error);
  const isWhole = useIsListWhole();

  // An empty list is never claimed unless the server has said so.
  if (!isWhole) return <LoadingOrError error={error} onRetry={refreshInbox} />;
  if (listName(filters) === listName({})) return <NoConversations />;
  const byFilter = {
    follow_up: { icon: IconBell, title: strings.noFollowUps, help: strings.noFollowUpsHelp },
    unanswered: { icon: IconCircleCheck, title: strings.nobodyWaiting, help: strings.nobodyWaitingHelp },
    all: { icon: IconFilter, title: strings.noMatches },
  };
  return (
    <EmptyView {...byFilter[filters.filter ?? 'all']}>
      <Button variant="text" label={strings.showAll} onPress={() => setInboxFilters({})} />
    </EmptyView>
  );
}

function NoConversations(): ReactElement {
  const strings = useStrings(inboxStrings);
  const { connectTitle, writeAsClient } = useStrings(channelStrings);
  const navigation = useNavigation();
  const standInPath = useSession(({ me }) => me?.server.standInPath);
  const help = useIsHead() ? strings.emptyHelp : `${strings.emptyHelp} ${strings.headAssigns}`;
  const needsChannel = useChannels().data?.every(({ status }) => status === 'disconnected');
  return (
    <EmptyView icon={IconMessages} title={strings.emptyTitle} help={help}>
      {needsChannel && (
        <Button label={connectTitle} onPress={() => navigation.navigate('Tabs', { screen: 'Channels' })} />
      )}
      {standInPath ? (
        <Button
          role="link"
          variant="text"
          icon={IconExternalLink}
          label={writeAsClient}
          onPress={() => openServerPage(standInPath)}
        />
      ) : null}
    </EmptyView>
  );
}
