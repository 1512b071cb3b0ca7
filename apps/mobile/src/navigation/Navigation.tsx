import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAlertTaps } from '@/hooks/alerts/useAlertTaps';
import { navigationRef, type RootStackParams } from '@/routes';
import { CompanyScreen } from '@/screens/CompanyScreen';
import { ConversationScreen } from '@/screens/ConversationScreen';
import { CreateCompanyScreen } from '@/screens/CreateCompanyScreen';
import { DismissalsScreen } from '@/screens/DismissalsScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { useIsHead, useSession } from '@/stores/session/session';
import { useTheme } from '@/theme';
import { linking } from './linking';
import { Tabs } from './Tabs';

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
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} documentTitle={KEEP_PAGE_TITLE}>
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const Stack = createNativeStackNavigator<RootStackParams>();

/** The session alone decides which screens exist, so a 401 or a sign-out needs no redirect. */
function RootStack(): ReactElement {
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
      {stage === 'noCompany' && <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />}
      {stage === 'member' && (
        <>
          <Stack.Screen name="Tabs">{() => <Tabs isNewCompany={entrance === 'noCompany'} />}</Stack.Screen>
          <Stack.Screen
            name="Conversation"
            component={ConversationScreen}
            getId={({ params }) => params.conversationId}
          />
        </>
      )}
      {stage === 'member' && isHead && (
        <>
          <Stack.Screen name="Company" component={CompanyScreen} />
          <Stack.Screen name="Dismissals" component={DismissalsScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
