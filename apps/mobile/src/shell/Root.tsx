import { QueryClientProvider } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '@/components/ui';
import { Navigation } from '@/navigation/Navigation';
import { CrashScreen } from '@/screens/CrashScreen';
import { queryClient } from '@/stores/shared/queries';
import { MAX_APP_WIDTH, ThemeContext, themedStyles, useSystemTheme, useTheme } from '@/theme';
import { bestEffort, logUnexpected } from '@/utils/errors';
import { ToastHost } from './ToastHost';

/** All that is on screen, once the app has started. */
export function Root(): ReactElement {
  return (
    <ThemeContext value={useSystemTheme()}>
      <Window />
    </ThemeContext>
  );
}

function Window(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  useEffect(() => void bestEffort(SystemUI.setBackgroundColorAsync(colors.page)), [colors]);

  return (
    <View style={styles.window}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <NavigationBar style="auto" />
          <View style={styles.app}>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={logUnexpected}>
              <QueryClientProvider client={queryClient}>
                <Navigation />
                <ToastHost />
              </QueryClientProvider>
            </ErrorBoundary>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.divider },
  app: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
