import { useIsFocused, useNavigation } from '@react-navigation/native';
import { statsRange, type Figures, type StatsRange } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FiguresCard } from '@/components/dashboard/FiguresCard';
import { TabPage } from '@/components/shared/TabPage';
import { PillChoice, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { tabStrings } from '@/i18n/strings/tabs';
import { useFigures } from '@/stores/dashboard/figures';
import { setInboxFilters } from '@/stores/inbox/inbox';
import { space } from '@/theme';

const isIdle = (line: Figures): boolean => line.unansweredNow + line.repliesSent + line.dismissals === 0;

/** Unassigned clients come first, as only a head can give them to someone. */
const unassignedFirst = (a: Figures, b: Figures): number =>
  Number(a.userId !== null) - Number(b.userId !== null);

export function DashboardScreen(): ReactElement {
  const words = useStrings(dashboardStrings);
  const { names } = useStrings(tabStrings);
  const navigation = useNavigation();
  const [range, setRange] = useState<StatsRange>('today');
  const { data, error, refetch } = useFigures(range, useIsFocused());

  function openInbox({ userId }: Figures): void {
    setInboxFilters({ manager: userId ?? 'none' });
    navigation.navigate('Tabs', { screen: 'Inbox' });
  }

  const ranges = (
    <View style={styles.ranges}>
      <PillChoice
        label={words.range}
        options={statsRange.options}
        names={words.ranges}
        value={range}
        onChange={setRange}
      />
    </View>
  );
  return (
    <TabPage title={names.Dashboard} toolbar={ranges} data={data} error={error} reload={refetch}>
      {(lines) => (
        <View style={styles.cards}>
          {lines.every(isIdle) && (
            <Text variant="help" color="secondary" style={styles.aside}>
              {words.nothingYet}
            </Text>
          )}
          {[...lines].sort(unassignedFirst).map((line) => (
            <FiguresCard key={line.userId ?? 'none'} line={line} onPress={() => openInbox(line)} />
          ))}
          <Text variant="footnote" color="secondary" style={styles.aside}>
            {words.method}
          </Text>
        </View>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingHorizontal: space.lg },
  cards: { gap: space.md },
  aside: { paddingHorizontal: space.xs },
});
