import { useIsFocused } from '@react-navigation/native';
import { statsRange, type ListedDismissal } from '@sales-chat/core';
import type { ListRenderItem } from '@shopify/flash-list';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useCallback, type ReactElement } from 'react';
import { DismissalRow } from '@/components/dashboard/DismissalRow';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { PagedList } from '@/components/shared/PagedList';
import { PausedWhenCovered } from '@/components/shared/PausedWhenCovered';
import { EmptyView, PushedHeader, Screen } from '@/components/ui';
import { useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import type { RootScreenProps } from '@/routes';
import { useDismissals } from '@/stores/dashboard/figures';
import { useTeam } from '@/stores/team/team';

const keyOf = ({ id }: ListedDismissal): string => id;

export function DismissalsScreen({ route, navigation }: RootScreenProps<'Dismissals'>): ReactElement {
  const words = useStrings(dashboardStrings);
  const { manager } = route.params;
  // On the web it comes from the address.
  const range = statsRange.options.find((option) => option === route.params.range) ?? 'today';
  const query = useDismissals(range, manager, useIsFocused());
  const member = useTeam().data?.find(({ userId }) => userId === manager);
  const whose = manager ? member?.displayName : words.wholeTeam;

  const renderItem = useCallback<ListRenderItem<ListedDismissal>>(
    ({ item }) => (
      <DismissalRow
        item={item}
        onPress={() =>
          navigation.navigate('Conversation', {
            conversationId: item.conversationId,
            seq: item.seq ?? undefined,
          })
        }
      />
    ),
    [navigation],
  );

  return (
    <Screen>
      <PushedHeader
        title={words.dismissals}
        subtitle={[whose, words.ranges[range]].filter(Boolean).join(' · ')}
        onBack={navigation.goBack}
      />
      <ConnectionBanner />
      <PausedWhenCovered>
        <PagedList
          query={query}
          keyOf={keyOf}
          renderItem={renderItem}
          empty={<EmptyView icon={IconCircleCheck} title={words.noDismissals} />}
        />
      </PausedWhenCovered>
    </Screen>
  );
}
