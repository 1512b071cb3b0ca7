import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '@/theme';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

const KEEP_PAGE_TITLE = { enabled: false };

/** No URL routing: on the web, paths such as /team belong to the API. */
export function Navigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={KEEP_PAGE_TITLE}>
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
