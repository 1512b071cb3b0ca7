import type { TotalFigures } from '@sales-chat/core';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { space, themedStyles, TOUCH_TARGET } from '@/theme';

interface DismissalsLineProps {
  /** Whose they are, for a screen reader. */
  name: string;
  line: TotalFigures;
  onPress: () => void;
}

/** The foot of a card. It opens the list, if there is anything to list. */
export function DismissalsLine({ name, line, onPress }: DismissalsLineProps): ReactElement {
  const styles = useStyles();
  const words = useStrings(dashboardStrings);
  const count = `${words.dismissals}: ${line.dismissals}`;
  if (line.dismissals === 0) {
    return (
      <Text aria-hidden variant="caption" color="secondary" style={styles.none}>
        {count}
      </Text>
    );
  }
  const never = line.neverAnswered > 0 && words.neverAnsweredCount(line.neverAnswered);
  const isAlarming = line.neverAnsweredUnexplained > 0;
  const spoken = [count, never, isAlarming && words.unexplainedCount(line.neverAnsweredUnexplained), name];
  return (
    <Touchable aria-label={spoken.filter(Boolean).join('. ')} onPress={onPress} style={styles.line}>
      <View style={styles.words}>
        <Text variant="footnote">{count}</Text>
        {never && (
          <Text variant="pill" color={isAlarming ? 'dangerText' : 'secondary'}>
            {never}
          </Text>
        )}
      </View>
      <Icon glyph={IconChevronRight} size={16} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  none: { paddingHorizontal: space.md, paddingBottom: 10 },
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
