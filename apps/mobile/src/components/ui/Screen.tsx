import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings, useStrings } from '@/i18n';
import { ROW, space, themedStyles } from '@/theme';
import { Text } from './Text';
import { IconButton } from './Touchable';

/** The page, clear of the status bar. The bottom inset is left to the tab bar or the composer. */
export function Screen({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      {...rest}
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}
    />
  );
}

interface TabHeaderProps {
  title: string;
  /** Sits right after the title, as the unanswered count does. */
  accessory?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, accessory, actions }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tabHeader}>
      <View style={styles.lead}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {accessory}
      </View>
      {actions}
    </View>
  );
}

interface PushedHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Between the back button and the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  onBack: () => void;
}

export function PushedHeader({ title, subtitle, leading, actions, onBack }: PushedHeaderProps): ReactElement {
  const styles = useStyles();
  const common = useStrings(commonStrings);
  return (
    <View style={styles.pushedHeader}>
      <IconButton glyph={IconChevronLeft} color="title" label={common.back} onPress={onBack} />
      {leading}
      <View style={styles.titles}>
        <Text role="heading" variant="headerTitle" numberOfLines={1}>
          {title}
        </Text>
        {subtitle}
      </View>
      {actions}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  tabHeader: {
    ...ROW,
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  lead: { ...ROW, flex: 1, flexWrap: 'wrap', columnGap: space.sm },
  pushedHeader: {
    ...ROW,
    padding: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.rule,
  },
  titles: { flex: 1, marginLeft: space.sm },
}));
