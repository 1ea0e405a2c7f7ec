import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Sun from 'lucide-react-native/icons/sun';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '../components/ui/FloatingTabBar/FloatingTabBar';
import { useUnreadNotifications } from '../hooks/notifications/useUnreadNotifications';
import type { MainTabParams } from '../routes/routes';
import { ProfileScreen } from '../screens/Accounts/Profile/ProfileScreen';
import { GroupsScreen } from '../screens/Groups/Groups/GroupsScreen';
import { ActivityScreen } from '../screens/Notifications/Activity/ActivityScreen';
import { RemindersScreen } from '../screens/Reminders/Reminders/RemindersScreen';
import { TodayScreen } from '../screens/Today/Today/TodayScreen';

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs(): ReactElement {
  const { badgeCount } = useUnreadNotifications();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={{ tabBarIcon: ({ color, size }) => <Sun color={color} size={size} /> }}
      />
      <Tabs.Screen
        name="Groups"
        component={GroupsScreen}
        options={{ tabBarIcon: ({ color, size }) => <Users color={color} size={size} /> }}
      />
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={{
          tabBarBadge: badgeCount,
          tabBarIcon: ({ color, size }) => <Inbox color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="Reminders"
        component={RemindersScreen}
        options={{ tabBarIcon: ({ color, size }) => <AlarmClock color={color} size={size} /> }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ tabBarIcon: ({ color, size }) => <User color={color} size={size} /> }}
      />
    </Tabs.Navigator>
  );
}
