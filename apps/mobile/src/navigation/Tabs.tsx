import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconInbox from '@tabler/icons-react-native/IconInbox';
import IconPlugConnected from '@tabler/icons-react-native/IconPlugConnected';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Badge, Icon, Text, Touchable, type Glyph } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import type { TabParams } from '@/routes';
import { ChannelsScreen } from '@/screens/ChannelsScreen';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { InboxScreen } from '@/screens/InboxScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TeamScreen } from '@/screens/TeamScreen';
import { useUnansweredCount } from '@/stores/inbox/inbox';
import { useIsHead } from '@/stores/session/session';
import { CENTRED, space, themedStyles } from '@/theme';

const Tab = createBottomTabNavigator<TabParams>();

/** A manager's navigator does not have a head's screens at all. */
export function Tabs({ isNewCompany }: { isNewCompany: boolean }): ReactElement {
  const isHead = useIsHead();
  return (
    <Tab.Navigator
      initialRouteName={isNewCompany && isHead ? 'Channels' : 'Inbox'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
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

const SKIP_PAINTING = Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle });

/** In a browser the other tabs stay in the page, where they would be drawn and the Tab key would reach them. */
function TabContent({ children }: PropsWithChildren): ReactElement {
  const inert = !useIsFocused();
  return (
    <View {...Platform.select({ web: { inert } })} style={[StyleSheet.absoluteFill, inert && SKIP_PAINTING]}>
      {children}
    </View>
  );
}

const GLYPHS: Record<keyof TabParams, Glyph> = {
  Inbox: IconInbox,
  Dashboard: IconChartBar,
  Team: IconUsers,
  Channels: IconPlugConnected,
  Settings: IconSettings,
};
/** VoiceOver has no trait for a tab, and would not say that it can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { tabs } = useStrings(commonStrings);
  const { unansweredCount } = useStrings(inboxStrings);
  const unanswered = useUnansweredCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isCurrent = index === state.index;
        const count = name === 'Inbox' ? unanswered : 0;
        const ink = isCurrent ? 'accentText' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isCurrent}
            aria-label={count ? `${tabs[name]}, ${unansweredCount(count)}` : tabs[name]}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <Icon glyph={GLYPHS[name]} size={24} color={ink} />
            <Text
              variant="tab"
              color={ink}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {tabs[name]}
            </Text>
            {count > 0 && <Badge label={count > 999 ? '999+' : String(count)} style={styles.count} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: { ...CENTRED, flex: 1, minHeight: 54, gap: 2, paddingVertical: space.xs },
  count: { position: 'absolute', top: 2, left: '50%', marginLeft: space.xs },
}));
