import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from './TabBar';
import type { TabRoutes } from './types';
import { useRecords } from '../hooks/useRecords';
import { countUnreadItems } from '../lib/inboxItems';
import { AssistantScreen } from '../screens/AssistantScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { MeetingsScreen } from '../screens/MeetingsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WorkScreen } from '../screens/WorkScreen';

const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { t } = useTranslation();
  const unreadCount = countUnreadItems(useRecords('inbox_item'));
  const unreadOptions = {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('inbox.tabLabel', { count: unreadCount }),
  };

  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Meetings" component={MeetingsScreen} />
      <Tabs.Screen name="Assistant" component={AssistantScreen} />
      <Tabs.Screen name="Work" component={WorkScreen} />
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={unreadCount > 0 ? unreadOptions : {}}
      />
    </Tabs.Navigator>
  );
}
