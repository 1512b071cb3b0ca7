import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useServerClock } from '@/stores/clock';
import { space } from '@/theme';
import { formatDay } from '@/utils/time';

export function DayLabel({ time }: { time: number }): ReactElement {
  const language = useLanguage();
  return (
    <Text variant="captionStrong" color="secondary" align="center" style={styles.label}>
      {useServerClock((now) => formatDay(time, now, language))}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.xs, paddingBottom: space.md } });
