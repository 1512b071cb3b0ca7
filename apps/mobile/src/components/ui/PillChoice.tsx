import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Pill } from './Pill';

interface PillChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  names: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A few pills that share the width, of which one is chosen. */
export function PillChoice<Value extends string>(props: PillChoiceProps<Value>): ReactElement {
  const { label, options, names, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Pill
          key={option}
          role="radio"
          label={names[option]}
          selected={option === value}
          onPress={() => onChange(option)}
          style={styles.share}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  share: { flexGrow: 1 },
});
