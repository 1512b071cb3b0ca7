import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { formatDay, formatDayAndClock } from '@/i18n/time';
import { useServerClock } from '@/stores/shared/clock';
import { space, themedStyles } from '@/theme';

export function DayLine({ time }: { time: number }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Text variant="captionStrong" color="secondary" align="center" style={styles.day}>
      {useServerClock((now) => formatDay(time, now, language))}
    </Text>
  );
}

export function WaitLine({ since }: { since: string }): ReactElement {
  const strings = useStrings(conversationStrings);
  const styles = useStyles();
  const language = useLanguage();
  const when = useServerClock((now) => formatDayAndClock(since, now, language));
  return (
    <View style={styles.wait}>
      <View style={styles.rule} />
      <Text variant="captionStrong" color="dangerText" align="center" style={styles.words}>
        {strings.waitingSince(when)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: { paddingVertical: space.sm },
  wait: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.dangerText },
  words: { flexShrink: 1 },
}));
