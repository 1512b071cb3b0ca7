import type { TotalFigures } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { formatReplyTime, formatWait } from '@/i18n/time';
import type { Live } from '@/stores/company/figures';
import { useWaitSeconds } from '@/stores/shared/clock';
import { space } from '@/theme';

interface Figure {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  isAlarming?: boolean;
}

const LONGEST_WORD_WIDTH = 72;
const NO_BREAK_SPACE = '\u00a0';

/** Figures side by side, in columns that line up from one card to the next. */
export function FigureRow({ figures, isLarge }: { figures: Figure[]; isLarge?: boolean }): ReactElement {
  const { fontScale } = useWindowDimensions();
  // With large text a column takes the next line, and no word is broken.
  const minWidth = Platform.OS === 'web' ? 'auto' : LONGEST_WORD_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, isAlarming }) => (
        <View key={label} style={[styles.column, { minWidth }]}>
          <Text
            variant={isLarge ? 'title' : 'previewStrong'}
            color={isAlarming ? 'dangerText' : value === null ? 'secondary' : 'title'}
          >
            {value?.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`) ?? '–'}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

interface FigureWords {
  now: [unanswered: Figure, oldestWait: Figure];
  inRange: Figure[];
  dismissals: Figure;
  /** Joins a name and its figures into one label for a screen reader. */
  speak: (name: string, figures: Figure[]) => string;
}

export const replyTime = (seconds: number | null): string | null =>
  seconds === null ? null : formatReplyTime(seconds);

export function useFigureWords(line: Live<TotalFigures>): FigureWords {
  const words = useStrings(dashboardStrings);
  const waited = useWaitSeconds(line.oldestWaitSince);
  const isAlarming = line.unansweredNow > 0;
  return {
    now: [
      { label: words.unansweredNow, value: String(line.unansweredNow), isAlarming },
      { label: words.oldestWait, value: isAlarming ? formatWait(waited) : null, isAlarming },
    ],
    inRange: [
      { label: words.repliesSent, value: String(line.repliesSent) },
      { label: words.medianReply, value: replyTime(line.medianReplySeconds) },
      { label: words.medianWorking, value: replyTime(line.medianWorkingSeconds) },
    ],
    dismissals: { label: words.dismissals, value: String(line.dismissals) },
    speak: (name, figures) =>
      [name, ...figures.map(({ label, value }) => `${label}: ${value ?? words.none}`)].join('. '),
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  column: { flex: 1 },
});
