import type { DayFigures } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { PillChoice, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { formatMonthDay, formatWeekday } from '@/i18n/time';
import { space, useTheme } from '@/theme';
import { replyTime } from './FigureRow';

const HEIGHT = 80;
/** So that a small value does not look like none. */
const MIN_BAR = 2;
const BAR_SHARE = 0.64;
const MEASURES = ['medianWorkingSeconds', 'repliesSent'] as const;

/** A bar for each day. A screen reader gets both figures of each. */
export function DayChart({ days }: { days: DayFigures[] }): ReactElement {
  const { colors } = useTheme();
  const words = useStrings(dashboardStrings);
  const language = useLanguage();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>(MEASURES[0]);
  const highest = Math.max(...days.map((day) => day[measure] ?? 0));
  const percent = (slots: number): string => `${(100 * slots) / days.length}%`;
  const isWeek = days.length <= 7;
  const labelled = isWeek
    ? days
    : days.filter((_, index) => [0, days.length >> 1, days.length - 1].includes(index));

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
      <Text aria-hidden variant="caption" color="secondary">
        {measure === 'repliesSent' ? highest : replyTime(highest)}
      </Text>
      <View>
        <View aria-hidden>
          <Svg width="100%" height={HEIGHT}>
            <Line x1={0} x2="100%" y1={0.5} y2={0.5} stroke={colors.rule} strokeDasharray="3 3" />
            <Line x1={0} x2="100%" y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.rule} />
            {days.map((day, index) => {
              const value = day[measure];
              if (value === null || day.repliesSent === 0) return null;
              const height = Math.max(MIN_BAR, (HEIGHT * value) / (highest || 1));
              return (
                <Rect
                  key={day.date}
                  x={percent(index + (1 - BAR_SHARE) / 2)}
                  y={HEIGHT - height}
                  width={percent(BAR_SHARE)}
                  height={height}
                  rx={2}
                  fill={colors.accentText}
                />
              );
            })}
          </Svg>
        </View>
        <View style={[StyleSheet.absoluteFill, styles.row]}>
          {days.map((day) => (
            <View key={day.date} accessible role="img" aria-label={speak(day)} style={styles.slot} />
          ))}
        </View>
      </View>
      <View aria-hidden style={styles.row}>
        {labelled.map(({ date }) => (
          <Text
            key={date}
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={isWeek && styles.slot}
          >
            {(isWeek ? formatWeekday : formatMonthDay)(date, language)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 2, paddingHorizontal: space.md, paddingBottom: 10 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  slot: { flex: 1 },
});
