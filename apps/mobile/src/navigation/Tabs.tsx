import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParams } from '@/routes';
import { ChannelsScreen } from '@/screens/ChannelsScreen';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { InboxScreen } from '@/screens/InboxScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TeamScreen } from '@/screens/TeamScreen';
import { useIsHead } from '@/stores/session/session';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** A manager's navigator does not have a head's screens at all. */
export function Tabs({ isNewCompany }: { isNewCompany: boolean }): ReactElement {
  const isHead = useIsHead();
  return (
    <Tab.Navigator
      initialRouteName={isNewCompany && isHead ? 'Channels' : 'Inbox'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} />
      {isHead && (
        <>
          <Tab.Screen name="Dashboard" component={DashboardScreen} />
          <Tab.Screen name="Team" component={TeamScreen} />
          <Tab.Screen name="Channels" component={ChannelsScreen} />
        </>
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
