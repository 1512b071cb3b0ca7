import { useNavigation } from '@react-navigation/native';
import type { Figures, StatsRange, TotalFigures } from '@sales-chat/core';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconUserQuestion from '@tabler/icons-react-native/IconUserQuestion';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, Icon, Text, Touchable } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { inboxStrings } from '@/i18n/strings/inbox';
import type { Live, LiveStats } from '@/stores/company/figures';
import { setInboxFilters } from '@/stores/inbox/inbox';
import { setSearchText } from '@/stores/inbox/search';
import { radius, ROW, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { DayChart } from './DayChart';
import { FigureRow, useFigureWords } from './FigureRow';

const AVATAR_SIZE = 24;

export function TotalCard({ stats, range }: { stats: LiveStats; range: StatsRange }): ReactElement {
  const styles = useStyles();
  const { wholeTeam } = useStrings(dashboardStrings);
  const { now, inRange, dismissals, speak } = useFigureWords(stats.total);
  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={speak(wholeTeam, [...now, ...inRange, dismissals])}
        style={[styles.body, styles.roomy]}
      >
        <Text variant="name">{wholeTeam}</Text>
        <FigureRow figures={now} isLarge />
        <FigureRow figures={inRange} />
      </View>
      {stats.days.length > 1 && <DayChart days={stats.days} />}
      <DismissalsLine name={wholeTeam} line={stats.total} range={range} />
    </View>
  );
}

/** A member's figures, or those of the unassigned clients. */
export function MemberCard({ line, range }: { line: Live<Figures>; range: StatsRange }): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const words = useStrings(dashboardStrings);
  const { unassigned } = useStrings(commonStrings);
  const unanswered = useStrings(inboxStrings).unansweredCount(line.unansweredNow);
  const { now, inRange, dismissals, speak } = useFigureWords(line);
  const isMember = line.userId !== null;
  const name = isMember ? line.displayName : unassigned;
  const spoken = speak(
    line.deactivated ? `${name}, ${words.deactivated}` : name,
    isMember ? [...now, ...inRange, dismissals] : now,
  );

  function openInbox(): void {
    setSearchText('');
    setInboxFilters({ manager: line.userId ?? 'none' });
    navigation.navigate('Tabs', { screen: 'Inbox' });
  }

  return (
    <View style={styles.card}>
      <Touchable aria-label={spoken} onPress={openInbox} style={styles.body}>
        <View style={styles.heading}>
          <View style={styles.person}>
            {isMember ? (
              <Avatar name={name} size={AVATAR_SIZE} />
            ) : (
              <Icon glyph={IconUserQuestion} size={AVATAR_SIZE} />
            )}
            <Text variant="name" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </View>
          {line.deactivated ? (
            <Badge tone="neutral" label={words.deactivated} />
          ) : line.unansweredNow > 0 ? (
            <Badge label={`${unanswered} · ${now[1].value}`} />
          ) : (
            <Text variant="caption">{unanswered}</Text>
          )}
        </View>
        {isMember && <FigureRow figures={inRange} />}
      </Touchable>
      {isMember && (
        <DismissalsLine name={name} line={line} range={range} manager={line.userId ?? undefined} />
      )}
    </View>
  );
}

interface DismissalsLineProps {
  /** Whose they are, for a screen reader. */
  name: string;
  line: TotalFigures;
  range: StatsRange;
  manager?: string;
}

/** The foot of a card. It opens the list, if there is anything to list. */
function DismissalsLine({ name, line, range, manager }: DismissalsLineProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const words = useStrings(dashboardStrings);
  const count = `${words.dismissals}: ${line.dismissals}`;
  if (line.dismissals === 0) {
    return (
      <Text aria-hidden variant="caption" style={styles.noDismissals}>
        {count}
      </Text>
    );
  }
  const never = line.neverAnswered > 0 && words.neverAnsweredCount(line.neverAnswered);
  const isAlarming = line.neverAnsweredUnexplained > 0;
  const spoken = [count, never, isAlarming && words.unexplainedCount(line.neverAnsweredUnexplained), name];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Dismissals', { range, manager })}
      style={styles.dismissals}
    >
      <View style={styles.dismissalCounts}>
        <Text variant="footnote" color="body">
          {count}
        </Text>
        {never && (
          <Text variant="pill" color={isAlarming ? 'dangerText' : 'secondary'}>
            {never}
          </Text>
        )}
      </View>
      <Icon glyph={IconChevronRight} size={16} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { borderRadius: radius.md, backgroundColor: colors.card },
  body: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: space.md, paddingVertical: 10 },
  roomy: { gap: 10 },
  heading: {
    ...ROW,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  person: { ...ROW, flexGrow: 1, flexBasis: 112, gap: space.sm },
  name: { flexShrink: 1 },
  noDismissals: { paddingHorizontal: space.md, paddingBottom: 10 },
  dismissals: {
    ...ROW,
    minHeight: TOUCH_TARGET,
    gap: space.sm,
    marginHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  dismissalCounts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
