import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';

export interface Figure {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  isAlarming?: boolean;
}

const LONGEST_WORD = 72;
const NO_BREAK_SPACE = '\u00a0';

/** Figures side by side, in columns that line up from one card to the next. */
export function FigureRow({ figures, isLarge }: { figures: Figure[]; isLarge?: boolean }): ReactElement {
  const { fontScale } = useWindowDimensions();
  // With large text a column takes the next line, and no word is broken.
  const minWidth = Platform.OS === 'web' ? 'auto' : LONGEST_WORD * fontScale;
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
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  column: { flex: 1 },
});
