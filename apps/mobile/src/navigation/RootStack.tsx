import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAlertTaps } from '@/hooks/useAlertTaps';
import { ConversationScreen } from '@/screens/ConversationScreen';
import { CreateCompanyScreen } from '@/screens/CreateCompanyScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { useSession } from '@/stores/session';
import { Tabs } from './Tabs';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

/** The session alone decides which screens exist, so a 401 or a sign-out needs no redirect. */
export function RootStack(): ReactElement {
  const stage = useSession(({ me }) => (me ? (me.company ? 'member' : 'noCompany') : 'signedOut'));
  const [entrance, setEntrance] = useState(stage);
  if (stage !== 'member' && stage !== entrance) setEntrance(stage);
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
    </Stack.Navigator>
  );
}
