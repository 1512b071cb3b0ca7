import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radius, themedStyles, TOUCH_TARGET } from '@/theme';
import { vibrate } from '@/utils/vibrate';

interface ChoiceProps {
  label: string;
  /** For a screen reader, where the label is short for something. */
  name?: string;
  role: 'checkbox' | 'radio';
  /** How many share a line. */
  columns: number;
  selected: boolean;
  onPress: () => void;
}

/** One cell of a grid of days, hours or dates. Cells touch, so that seven fit a small phone. */
export function Choice({ label, name = label, role, columns, selected, onPress }: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={name}
      aria-checked={selected}
      style={[styles.cell, { width: shareOf(columns) }]}
      onPress={() => {
        vibrate('choice');
        onPress();
      }}
    >
      <View style={[styles.face, selected && styles.selected]}>
        <Text variant="pill" color={selected ? 'onFill' : 'body'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Rounded down, as a line that adds up to a hair over 100% wraps. */
export const shareOf = (columns: number): `${number}%` => `${Math.floor(10_000 / columns) / 100}%`;

export function ChoiceGrid({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minHeight: TOUCH_TARGET, padding: 2 },
  face: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.sm, backgroundColor: colors.divider },
  selected: { backgroundColor: colors.accentFill },
}));
