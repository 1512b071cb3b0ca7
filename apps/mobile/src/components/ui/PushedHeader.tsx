import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '@/i18n';
import { space, themedStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PushedHeaderProps {
  title: string;
  subtitle?: string;
  /** Between the back button and the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  onBack: () => void;
}

export function PushedHeader({ title, subtitle, leading, actions, onBack }: PushedHeaderProps): ReactElement {
  const styles = useStyles();
  const common = useStrings(commonStrings);
  return (
    <View style={styles.header}>
      <IconButton glyph={IconChevronLeft} label={common.back} onPress={onBack} />
      {leading}
      <View style={styles.titles}>
        <Text role="heading" variant="headerTitle" color="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.rule,
  },
  titles: { flex: 1, marginLeft: space.sm },
}));
