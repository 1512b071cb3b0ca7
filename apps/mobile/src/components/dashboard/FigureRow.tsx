import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';

export interface Figure {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  isAlarming?: boolean;
}

const NO_BREAK_SPACE = '\u00a0';

/** Figures side by side, in columns that line up from one card to the next. */
export function FigureRow({ figures, isLarge }: { figures: Figure[]; isLarge?: boolean }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, isAlarming }) => (
        <View key={label} style={styles.column}>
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm }, column: { flex: 1 } });
