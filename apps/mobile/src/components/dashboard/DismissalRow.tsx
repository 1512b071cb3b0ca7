import { describeContent, type ListedDismissal } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Text, Touchable } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { formatDayAndClock, formatWait } from '@/i18n/time';
import { useServerClock } from '@/stores/shared/clock';
import { space } from '@/theme';

export function DismissalRow({
  item,
  onPress,
}: {
  item: ListedDismissal;
  onPress: () => void;
}): ReactElement {
  const words = useStrings(dashboardStrings);
  const { reasons, noReason } = useStrings(answerStrings);
  const language = useLanguage();
  const { contactName, kind, text, reason, waitedSeconds, neverAnswered } = item;
  const time = useServerClock((now) => formatDayAndClock(item.at, now, language));
  const name = contactName ?? words.erasedClient;
  const message = kind && describeContent(kind, text ?? '', language).replace(/\s+/g, ' ');
  const facts = [
    item.byName,
    waitedSeconds !== null && words.waited(formatWait(waitedSeconds)),
    reason ? reasons[reason] : noReason,
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[name, message, neverAnswered && words.neverAnswered, ...facts, time]
        .filter(Boolean)
        .join(', ')}
      disabled={contactName === null}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text
          variant="name"
          color={contactName ? 'title' : 'secondary'}
          numberOfLines={1}
          style={styles.fill}
        >
          {name}
        </Text>
        <Text variant="footnote" color="secondary">
          {time}
        </Text>
      </View>
      {message ? (
        <Text variant="preview" numberOfLines={3}>
          {message}
        </Text>
      ) : null}
      <View style={[styles.line, styles.wrap]}>
        {neverAnswered && <Badge tone={reason ? 'neutral' : 'danger'} label={words.neverAnswered} />}
        <Text variant="footnote" color="secondary" style={styles.shrink}>
          {facts.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
