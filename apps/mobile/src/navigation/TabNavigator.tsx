import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import type { TabRoutes } from './types';
import { AssistantScreen } from '../screens/AssistantScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { MeetingsScreen } from '../screens/MeetingsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WorkScreen } from '../screens/WorkScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Meetings" component={MeetingsScreen} />
      <Tabs.Screen name="Assistant" component={AssistantScreen} />
      <Tabs.Screen name="Work" component={WorkScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
    </Tabs.Navigator>
  );
}
