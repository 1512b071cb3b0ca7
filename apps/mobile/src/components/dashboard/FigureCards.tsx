import type { Figures } from '@sales-chat/core';
import IconUserQuestion from '@tabler/icons-react-native/IconUserQuestion';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, Icon, Text, Touchable } from '@/components/ui';
import { useFirstThenAll } from '@/hooks/useFirstThenAll';
import { commonStrings, useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { inboxStrings } from '@/i18n/strings/inbox';
import type { Live, LiveStats } from '@/stores/dashboard/figures';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { DayChart } from './DayChart';
import { DismissalsLine } from './DismissalsLine';
import { FigureRow } from './FigureRow';
import { useFigureWords } from './useFigureWords';

const AVATAR_SIZE = 24;
const USUAL_CARD_HEIGHT = 120;
/** The header, the ranges and the whole team's card. */
const HEIGHT_ABOVE_CARDS = 320;

export function TotalCard({
  stats,
  onOpenDismissals,
}: {
  stats: LiveStats;
  onOpenDismissals: () => void;
}): ReactElement {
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
        <Text variant="name" color="title">
          {wholeTeam}
        </Text>
        <FigureRow figures={now} isLarge />
        <FigureRow figures={inRange} />
      </View>
      {stats.days.length > 1 && <DayChart days={stats.days} />}
      <DismissalsLine name={wholeTeam} line={stats.total} onPress={onOpenDismissals} />
    </View>
  );
}

interface MemberCardsProps {
  lines: Live<Figures>[];
  onOpenInbox: (line: Figures) => void;
  onOpenDismissals: (userId?: string) => void;
}

export function MemberCards({ lines, onOpenInbox, onOpenDismissals }: MemberCardsProps): ReactElement[] {
  return useFirstThenAll(lines, USUAL_CARD_HEIGHT, HEIGHT_ABOVE_CARDS).map((line) => (
    <MemberCard
      key={line.userId ?? 'none'}
      line={line}
      onOpenInbox={() => onOpenInbox(line)}
      onOpenDismissals={() => onOpenDismissals(line.userId ?? undefined)}
    />
  ));
}

interface MemberCardProps {
  line: Live<Figures>;
  onOpenInbox: () => void;
  onOpenDismissals: () => void;
}

/** A member's figures, or the clients who have nobody. */
function MemberCard({ line, onOpenInbox, onOpenDismissals }: MemberCardProps): ReactElement {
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

  return (
    <View style={styles.card}>
      <Touchable aria-label={spoken} onPress={onOpenInbox} style={styles.body}>
        <View style={styles.heading}>
          <View style={styles.person}>
            {isMember ? (
              <Avatar name={name} size={AVATAR_SIZE} />
            ) : (
              <Icon glyph={IconUserQuestion} size={AVATAR_SIZE} />
            )}
            <Text variant="name" color="title" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </View>
          {line.deactivated ? (
            <Badge tone="neutral" label={words.deactivated} />
          ) : line.unansweredNow > 0 ? (
            <Badge label={`${unanswered} · ${now[1].value}`} />
          ) : (
            <Text variant="caption" color="secondary">
              {unanswered}
            </Text>
          )}
        </View>
        {isMember && <FigureRow figures={inRange} />}
      </Touchable>
      {isMember && <DismissalsLine name={name} line={line} onPress={onOpenDismissals} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { borderRadius: radius.md, backgroundColor: colors.card },
  body: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: space.md, paddingVertical: 10 },
  roomy: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  person: { flexGrow: 1, flexBasis: 112, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
}));
