import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ui';
import { Navigation } from '@/navigation/Navigation';
import { MAX_APP_WIDTH, themedStyles, useTheme } from '@/theme';
import { bestEffort } from '@/utils/pace';

/** All that is on screen, once the app has started. */
export function Root(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  useEffect(() => void bestEffort(SystemUI.setBackgroundColorAsync(colors.page)), [colors]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <NavigationBar style="auto" />
          <View style={styles.app}>
            <Navigation />
            <ToastHost />
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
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
