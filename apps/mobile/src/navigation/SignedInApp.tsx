import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SheetProvider } from '@/components/shared/Sheet';
import { navigationRef, type RootStackParams } from '@/routes';
import { CompanyScreen } from '@/screens/CompanyScreen';
import { ConversationScreen } from '@/screens/ConversationScreen';
import { CreateCompanyScreen } from '@/screens/CreateCompanyScreen';
import { DismissalsScreen } from '@/screens/DismissalsScreen';
import { useIsHead, useSession } from '@/stores/session/session';
import { useTheme } from '@/theme';
import { linking } from './linking';
import { Tabs } from './Tabs';
import { useAlertTaps } from './useAlertTaps';

const KEEP_PAGE_TITLE = { enabled: false };

/** Every screen but Sign-in. */
export function SignedInApp(): ReactElement {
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
      <SheetProvider>
        <RootStack />
      </SheetProvider>
    </NavigationContainer>
  );
}

const Stack = createNativeStackNavigator<RootStackParams>();

/** The session alone decides which screens exist, so a change of company or role needs no redirect. */
function RootStack(): ReactElement {
  const hasCompany = useSession(({ me }) => Boolean(me?.company));
  const [isNewCompany, setIsNewCompany] = useState(false);
  if (!hasCompany && !isNewCompany) setIsNewCompany(true);
  const isHead = useIsHead();
  useAlertTaps();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: Platform.OS === 'android' ? 'slide_from_right' : 'default',
      }}
    >
      {hasCompany ? (
        <>
          <Stack.Screen name="Tabs">{() => <Tabs isNewCompany={isNewCompany} />}</Stack.Screen>
          <Stack.Screen
            name="Conversation"
            component={ConversationScreen}
            getId={({ params }) => params.conversationId}
          />
        </>
      ) : (
        <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
      )}
      {hasCompany && isHead && (
        <>
          <Stack.Screen name="Company" component={CompanyScreen} />
          <Stack.Screen name="Dismissals" component={DismissalsScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
