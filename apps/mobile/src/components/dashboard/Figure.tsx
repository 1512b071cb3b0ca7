import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';

export interface FigureProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  isAlarming?: boolean;
}

export function Figure({ label, value, isAlarming }: FigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <Text variant="title" color={isAlarming ? 'dangerText' : value === null ? 'secondary' : 'title'}>
        {value ?? '–'}
      </Text>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1 } });
