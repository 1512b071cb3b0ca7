import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';

export interface FigureProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  /** A time needs more room than a count. */
  isTime?: boolean;
  isAlarming?: boolean;
}

const NO_BREAK_SPACE = '\u00a0';

export function Figure({ label, value, isTime, isAlarming }: FigureProps): ReactElement {
  return (
    <View style={isTime ? styles.time : styles.count}>
      <Text variant="title" color={isAlarming ? 'dangerText' : value === null ? 'secondary' : 'title'}>
        {value?.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`) ?? '–'}
      </Text>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ count: { flex: 5 }, time: { flex: 6 } });
