import { useIsFocused, useNavigation } from '@react-navigation/native';
import { statsRange, type StatsRange, type TotalFigures } from '@sales-chat/core';
import IconClock from '@tabler/icons-react-native/IconClock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberCard, TotalCard } from '@/components/dashboard/FigureCards';
import { Row, RowGroup } from '@/components/shared/Row';
import { TabPage } from '@/components/shared/TabPage';
import { PillChoice, Text } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { useFigures } from '@/stores/company/figures';
import { useSession } from '@/stores/session/session';
import { space } from '@/theme';

const isIdle = (line: TotalFigures): boolean => line.unansweredNow + line.repliesSent + line.dismissals === 0;

export function DashboardScreen(): ReactElement {
  const words = useStrings(dashboardStrings);
  const { tabs } = useStrings(commonStrings);
  const navigation = useNavigation();
  const [range, setRange] = useState<StatsRange>('today');
  const { data, error, refetch } = useFigures(range, useIsFocused());
  const hasNoHours = useSession(({ me }) => me?.company?.hours === null);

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
    <TabPage title={tabs.Dashboard} toolbar={ranges} data={data} error={error} reload={refetch}>
      {(stats) => (
        <View style={styles.cards}>
          {isIdle(stats.total) && (
            <Text variant="help" color="secondary" style={styles.aside}>
              {words.nothingYet}
            </Text>
          )}
          <TotalCard stats={stats} range={range} />
          {hasNoHours && (
            <RowGroup>
              <Row
                icon={IconClock}
                label={words.setHours}
                sublabel={words.setHoursHelp}
                onPress={() => navigation.navigate('Company', { setHours: true })}
              />
            </RowGroup>
          )}
          {stats.items.map((line) => (
            <MemberCard key={line.userId ?? 'none'} line={line} range={range} />
          ))}
          <Text variant="footnote" style={styles.aside}>
            {words.method}
          </Text>
        </View>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingHorizontal: space.lg },
  cards: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
});
