import { QueryClientProvider } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider, LoadingView } from '@/components/ui';
import { useSignedInApp } from '@/navigation/useSignedInApp';
import { CrashScreen } from '@/screens/CrashScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { useSession } from '@/stores/session/session';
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
                <Screens />
                <ToastHost />
              </QueryClientProvider>
            </ErrorBoundary>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  );
}

/** The session alone decides what is shown, so a 401 or a sign-out needs no redirect. */
function Screens(): ReactElement {
  const isSignedIn = useSession(({ me }) => me !== null);
  const signedInApp = useSignedInApp(isSignedIn);
  useEffect(() => {
    // Or the next person to sign in would start on the screen that the last one left.
    if (!isSignedIn && Platform.OS === 'web') history.replaceState(null, '', '/');
  }, [isSignedIn]);
  if (!isSignedIn) return <SignInScreen />;
  return signedInApp ?? <LoadingView />;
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
