import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconUserQuestion from '@tabler/icons-react-native/IconUserQuestion';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { formatReplyTime, formatWait } from '@/i18n/time';
import type { LiveFigures } from '@/stores/dashboard/figures';
import { useWaitSeconds } from '@/stores/shared/clock';
import { radius, space, themedStyles } from '@/theme';
import { Figure, type FigureProps } from './Figure';

const AVATAR_SIZE = 32;

export function FiguresCard({ line, onPress }: { line: LiveFigures; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const words = useStrings(dashboardStrings);
  const common = useStrings(commonStrings);
  const waited = useWaitSeconds(line.oldestWaitSince);
  const isMember = line.userId !== null;
  const name = isMember ? line.displayName : common.unassigned;
  const isAlarming = line.unansweredNow > 0;

  const now: FigureProps[] = [
    { label: words.unansweredNow, value: String(line.unansweredNow), isAlarming },
    { label: words.oldestWait, value: isAlarming ? formatWait(waited) : null, isTime: true, isAlarming },
  ];
  const inRange: FigureProps[] = [
    { label: words.repliesSent, value: String(line.repliesSent) },
    {
      label: words.medianReply,
      value: line.medianReplySeconds === null ? null : formatReplyTime(line.medianReplySeconds),
      isTime: true,
    },
  ];
  const dismissals = { label: words.dismissals, value: String(line.dismissals) };
  const spoken = (isMember ? [...now, ...inRange, dismissals] : now).map(
    ({ label, value }) => `${label}: ${value ?? words.none}`,
  );

  return (
    <Touchable aria-label={[name, ...spoken].join('. ')} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        {isMember ? (
          <Avatar name={name} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.nobody}>
            <Icon glyph={IconUserQuestion} size={18} />
          </View>
        )}
        <Text variant="name" color="title" numberOfLines={1} style={styles.fill}>
          {name}
        </Text>
        <Icon glyph={IconChevronRight} size={16} />
      </View>
      {(isMember ? [now, inRange] : [now]).map((figures, index) => (
        <View key={index} style={styles.figures}>
          {figures.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </View>
      ))}
      {isMember && (
        <View style={[styles.row, styles.apart]}>
          <Text variant="footnote" color="secondary" style={styles.fill}>
            {dismissals.label}
          </Text>
          <Text variant="button" color="title">
            {dismissals.value}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.md, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  figures: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
  apart: { marginBottom: -space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
  nobody: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
}));
