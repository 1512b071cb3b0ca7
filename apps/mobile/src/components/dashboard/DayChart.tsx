import type { DayFigures } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PillChoice, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { formatMonthDay, formatWeekday } from '@/i18n/time';
import { space, themedStyles } from '@/theme';
import { replyTime } from './FigureRow';

const HEIGHT = 80;
/** So that a small value does not look like none. */
const MIN_BAR = 2;
const MEASURES = ['medianWorkingSeconds', 'repliesSent'] as const;

/** A bar for each day. A screen reader gets both figures of each. */
export function DayChart({ days }: { days: DayFigures[] }): ReactElement {
  const styles = useStyles();
  const words = useStrings(dashboardStrings);
  const language = useLanguage();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>(MEASURES[0]);
  const highest = Math.max(...days.map((day) => day[measure] ?? 0));
  const isWeek = days.length <= 7;
  const labelled = isWeek
    ? days
    : days.filter((_, index) => [0, days.length >> 1, days.length - 1].includes(index));

  function barHeight(day: DayFigures): number {
    const value = day[measure];
    if (value === null || day.repliesSent === 0) return 0;
    return Math.max(MIN_BAR, (HEIGHT * value) / (highest || 1));
  }

  const speak = ({ date, repliesSent, medianWorkingSeconds }: DayFigures): string =>
    `${formatMonthDay(date, language)}. ${words.repliesSent}: ${repliesSent}. ` +
    `${words.medianWorking}: ${replyTime(medianWorkingSeconds) ?? words.none}`;

  return (
    <View style={styles.chart}>
      <PillChoice
        label={words.chart}
        options={MEASURES}
        names={words.measures}
        value={measure}
        onChange={setMeasure}
      />
      <Text aria-hidden variant="caption">
        {measure === 'repliesSent' ? highest : replyTime(highest)}
      </Text>
      <View style={styles.bars}>
        {days.map((day) => (
          <View key={day.date} accessible role="img" aria-label={speak(day)} style={styles.day}>
            <View style={[styles.bar, { height: barHeight(day) }]} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.labels}>
        {labelled.map(({ date }) => (
          <Text
            key={date}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={isWeek && styles.weekday}
          >
            {(isWeek ? formatWeekday : formatMonthDay)(date, language)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chart: { gap: 2, paddingHorizontal: space.md, paddingBottom: 10 },
  bars: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  day: { flex: 1, height: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '64%', borderRadius: 2, backgroundColor: colors.accentText },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
}));
