import { useNavigation } from '@react-navigation/native';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconExternalLink from '@tabler/icons-react-native/IconExternalLink';
import IconFilter from '@tabler/icons-react-native/IconFilter';
import IconMessages from '@tabler/icons-react-native/IconMessages';
import type { ReactElement } from 'react';
import { Button, EmptyView, ErrorView, LoadingView } from '@/components/ui';
import { describeProblem, useStrings } from '@/i18n';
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
  if (!isWhole)
    return error ? <ErrorView message={describeProblem(error)} onRetry={refreshInbox} /> : <LoadingView />;
  if (listName(filters) === listName({})) return <NoConversations />;
  const showAll = <Button variant="text" label={strings.showAll} onPress={() => setInboxFilters({})} />;
  if (filters.filter === 'follow_up') {
    return (
      <EmptyView icon={IconBell} title={strings.noFollowUps} help={strings.noFollowUpsHelp}>
        {showAll}
      </EmptyView>
    );
  }
  return filters.filter === 'unanswered' ? (
    <EmptyView icon={IconCircleCheck} title={strings.nobodyWaiting} help={strings.nobodyWaitingHelp}>
      {showAll}
    </EmptyView>
  ) : (
    <EmptyView icon={IconFilter} title={strings.noMatches}>
      {showAll}
    </EmptyView>
  );
}

function NoConversations(): ReactElement {
  const strings = useStrings(inboxStrings);
  const navigation = useNavigation();
  const standInPath = useSession(({ me }) => me?.server.standInPath);
  const help = useIsHead() ? strings.emptyHelp : `${strings.emptyHelp} ${strings.headAssigns}`;
  const needsChannel = useChannels().data?.every(({ status }) => status === 'disconnected');
  return (
    <EmptyView icon={IconMessages} title={strings.emptyTitle} help={help}>
      {needsChannel && (
        <Button
          label={strings.connectChannel}
          onPress={() => navigation.navigate('Tabs', { screen: 'Channels' })}
        />
      )}
      {standInPath ? (
        <Button
          role="link"
          variant="text"
          icon={IconExternalLink}
          label={strings.writeAsClient}
          onPress={() => openServerPage(standInPath)}
        />
      ) : null}
    </EmptyView>
  );
}
