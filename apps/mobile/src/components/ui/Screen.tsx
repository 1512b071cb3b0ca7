import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme';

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
