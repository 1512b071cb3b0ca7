import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SheetProvider } from '@/components/gestures';
import { LoadingView } from '@/components/ui';
import { useAlertTaps } from './useAlertTaps';
import { navigationRef, type RootStackParams } from '@/routes';
import { SignInScreen } from '@/screens/SignInScreen';
import { useIsHead, useSession } from '@/stores/session/session';
import { useTheme } from '@/theme';
import { linking } from './linking';
import { useSignedInScreens, type SignedInScreens } from './useSignedInScreens';

const KEEP_PAGE_TITLE = { enabled: false };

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
  const isSignedIn = useSession(({ me }) => me !== null);
  const screens = useSignedInScreens(isSignedIn);
  if (isSignedIn && !screens) return <LoadingView />;
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} documentTitle={KEEP_PAGE_TITLE}>
      <SheetProvider>
        <RootStack screens={screens} />
      </SheetProvider>
    </NavigationContainer>
  );
}

const Stack = createNativeStackNavigator<RootStackParams>();

/** The session alone decides which screens exist, so a 401 or a sign-out needs no redirect. */
function RootStack({ screens }: { screens: SignedInScreens | undefined }): ReactElement {
  const stage = useSession(({ me }) => (me ? (me.company ? 'member' : 'noCompany') : 'signedOut'));
  const [entrance, setEntrance] = useState(stage);
  if (stage !== 'member' && stage !== entrance) setEntrance(stage);
  const isHead = useIsHead();
  useAlertTaps();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: Platform.OS === 'android' ? 'slide_from_right' : 'default',
      }}
    >
      {stage === 'signedOut' && (
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ animationTypeForReplace: 'pop' }} />
      )}
      {screens && stage === 'noCompany' && (
        <Stack.Screen name="CreateCompany" component={screens.CreateCompanyScreen} />
      )}
      {screens && stage === 'member' && (
        <>
          <Stack.Screen name="Tabs">
            {() => <screens.Tabs isNewCompany={entrance === 'noCompany'} />}
          </Stack.Screen>
          <Stack.Screen
            name="Conversation"
            component={screens.ConversationScreen}
            getId={({ params }) => params.conversationId}
          />
        </>
      )}
      {screens && stage === 'member' && isHead && (
        <>
          <Stack.Screen name="Company" component={screens.CompanyScreen} />
          <Stack.Screen name="Dismissals" component={screens.DismissalsScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
