import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Screen } from '../../../components/common/Screen/Screen';
import {
  FloatingTabBar,
  type AddAction,
} from '../../../components/ui/FloatingTabBar/FloatingTabBar';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { usePrefetch } from '../../../hooks/data/usePrefetch';
import { useGroup } from '../../../hooks/groups/useGroup';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import type { GroupTabParams, RootScreenProps } from '../../../routes/routes';
import { GroupChatScreen } from '../../Chat/GroupChat/GroupChatScreen';
import { RewardsScreen } from '../../Rewards/Rewards/RewardsScreen';
import { TaskListScreen } from '../../Tasks/TaskList/TaskListScreen';
import { GroupHeader } from './GroupHeader';

const Tabs = createBottomTabNavigator<GroupTabParams>();

/** The tab navigator reads the route's `screen` parameter itself. */
export function GroupHomeScreen({ navigation, route }: RootScreenProps<'GroupHome'>): ReactElement {
  const { groupId } = route.params;
  const { isAdmin } = useGroup(groupId);
  const unreadCount = useUnreadCounts(groupId).totalCount;
  // A tab mounts at its first visit. This fills the cache, so that the visit can be offline.
  usePrefetch(buildCurrentRewardsQuery(groupId));

  function findAddAction(tabName: string | undefined): AddAction | undefined {
    switch (tabName) {
      case 'Tasks':
        return { label: 'New task', onPress: () => navigation.navigate('TaskEditor', { groupId }) };
      case 'Rewards':
        return {
          label: 'New reward',
          onPress: () => navigation.navigate('RewardEditor', { groupId }),
        };
      default:
        return undefined;
    }
  }

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={props => (
        <FloatingTabBar
          {...props}
          addAction={isAdmin ? findAddAction(props.state.routeNames[props.state.index]) : undefined}
        />
      )}
      layout={({ state, children }) => (
        // A notification can change `groupId` while this screen is open.
        <Screen
          key={groupId}
          header={<GroupHeader groupId={groupId} tabName={state.routeNames[state.index]} />}
        >
          {children}
        </Screen>
      )}
    >
      <Tabs.Screen
        name="Tasks"
        options={{ tabBarIcon: ({ color, size }) => <ListChecks color={color} size={size} /> }}
      >
        {() => <TaskListScreen groupId={groupId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="Rewards"
        options={{ tabBarIcon: ({ color, size }) => <Gift color={color} size={size} /> }}
      >
        {() => <RewardsScreen groupId={groupId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="Chat"
        options={{
          tabBarBadge: unreadCount,
          tabBarIcon: ({ color, size }) => <MessageCircle color={color} size={size} />,
        }}
      >
        {() => <GroupChatScreen groupId={groupId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
