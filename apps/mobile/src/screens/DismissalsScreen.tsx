import { useIsFocused, useNavigation } from '@react-navigation/native';
import { describeContent, statsRange, type ListedDismissal } from '@sales-chat/core';
import type { ListRenderItem } from '@shopify/flash-list';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { PagedList } from '@/components/shared/PagedList';
import { PausedWhenCovered } from '@/components/shared/PausedWhenCovered';
import { Badge, EmptyView, PushedHeader, Screen, Text, Touchable } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { formatWait } from '@/i18n/time';
import type { RootScreenProps } from '@/routes';
import { useDismissals } from '@/stores/company/figures';
import { useDayAndClock } from '@/stores/shared/clock';
import { useTeam } from '@/stores/company/team';
import { ROW, space } from '@/theme';

const keyOf = ({ id }: ListedDismissal): string => id;
const renderItem: ListRenderItem<ListedDismissal> = ({ item }) => <DismissalRow item={item} />;

export function DismissalsScreen({ route, navigation }: RootScreenProps<'Dismissals'>): ReactElement {
  const words = useStrings(dashboardStrings);
  const { manager } = route.params;
  // On the web the range comes from the page's address, so it may be any text.
  const range = statsRange.options.find((option) => option === route.params.range) ?? 'today';
  const query = useDismissals(range, manager, useIsFocused());
  const member = useTeam().data?.find(({ userId }) => userId === manager);
  const whose = manager ? member?.displayName : words.wholeTeam;

  return (
    <Screen>
      <PushedHeader
        title={words.dismissals}
        subtitle={
          <Text variant="caption" numberOfLines={2}>
            {[whose, words.ranges[range]].filter(Boolean).join(' · ')}
          </Text>
        }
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

function DismissalRow({ item }: { item: ListedDismissal }): ReactElement {
  const navigation = useNavigation();
  const words = useStrings(dashboardStrings);
  const { reasons, noReason } = useStrings(answerStrings);
  const language = useLanguage();
  const { conversationId, seq, contactName, kind, text, reason, waitedSeconds, neverAnswered } = item;
  const time = useDayAndClock(item.at);
  const name = contactName ?? words.erasedClient;
  const message = kind && describeContent(kind, text ?? '', language).replace(/\s+/g, ' ');
  const facts = [
    item.byName,
    waitedSeconds !== null && words.waited(formatWait(waitedSeconds)),
    reason ? reasons[reason] : noReason,
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[name, message, neverAnswered && words.neverAnswered, ...facts, time]
        .filter(Boolean)
        .join(', ')}
      disabled={contactName === null}
      onPress={() => navigation.navigate('Conversation', { conversationId, seq: seq ?? undefined })}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text
          variant="name"
          color={contactName ? 'title' : 'secondary'}
          numberOfLines={1}
          style={styles.fill}
        >
          {name}
        </Text>
        <Text variant="footnote">{time}</Text>
      </View>
      {message ? (
        <Text variant="preview" numberOfLines={3}>
          {message}
        </Text>
      ) : null}
      <View style={[styles.line, styles.wrap]}>
        {neverAnswered && <Badge tone={reason ? 'neutral' : 'danger'} label={words.neverAnswered} />}
        <Text variant="footnote" style={styles.shrink}>
          {facts.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: 10 },
  line: { ...ROW, columnGap: space.sm, rowGap: 2 },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
