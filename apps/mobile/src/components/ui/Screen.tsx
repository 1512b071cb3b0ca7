import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings, useStrings } from '@/i18n';
import { space, themedStyles } from '@/theme';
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

const useStyles = themedStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));

interface TabHeaderProps {
  title: string;
  /** Sits right after the title, as the unanswered count does. */
  accessory?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, accessory, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={tabHeaderStyles.header}>
      <View style={tabHeaderStyles.lead}>
        <Text role="heading" variant="title" color="title">
          {title}
        </Text>
        {accessory}
      </View>
      {actions}
    </View>
  );
}

const tabHeaderStyles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  lead: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});

interface PushedHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Between the back button and the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  onBack: () => void;
}

export function PushedHeader({ title, subtitle, leading, actions, onBack }: PushedHeaderProps): ReactElement {
  const styles = usePushedHeaderStyles();
  const common = useStrings(commonStrings);
  return (
    <View style={styles.header}>
      <IconButton glyph={IconChevronLeft} label={common.back} onPress={onBack} />
      {leading}
      <View style={styles.titles}>
        <Text role="heading" variant="headerTitle" color="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle && typeof subtitle === 'string' ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle || null
        )}
      </View>
      {actions}
    </View>
  );
}

const usePushedHeaderStyles = themedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.rule,
  },
  titles: { flex: 1, marginLeft: space.sm },
}));
