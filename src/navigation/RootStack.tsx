import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AppearanceScreen } from '../screens/Appearance/AppearanceScreen';
import { ApprovalsScreen } from '../screens/Approvals/ApprovalsScreen';
import { BlockedMembersScreen } from '../screens/BlockedMembers/BlockedMembersScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { FulfillmentScreen } from '../screens/Fulfillment/FulfillmentScreen';
import { GroupHomeScreen } from '../screens/GroupHome/GroupHomeScreen';
import { GroupSettingsScreen } from '../screens/GroupSettings/GroupSettingsScreen';
import { MembersScreen } from '../screens/Members/MembersScreen';
import { MyRedemptionsScreen } from '../screens/MyRedemptions/MyRedemptionsScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettings/NotificationSettingsScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { PlanScreen } from '../screens/Plan/PlanScreen';
import { ReminderEditorScreen } from '../screens/ReminderEditor/ReminderEditorScreen';
import { ReportedMessageScreen } from '../screens/ReportedMessage/ReportedMessageScreen';
import { RewardDetailScreen } from '../screens/RewardDetail/RewardDetailScreen';
import { RewardEditorScreen } from '../screens/RewardEditor/RewardEditorScreen';
import { StarHistoryScreen } from '../screens/StarHistory/StarHistoryScreen';
import { TaskChatScreen } from '../screens/TaskChat/TaskChatScreen';
import { TaskDetailScreen } from '../screens/TaskDetail/TaskDetailScreen';
import { TaskEditorScreen } from '../screens/TaskEditor/TaskEditorScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MainTabs" component={MainTabs} />
      <Stack.Screen name="GroupHome" component={GroupHomeScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
      <Stack.Screen name="TaskChat" component={TaskChatScreen} />
      <Stack.Screen name="Approvals" component={ApprovalsScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        // The iOS back swipe would take over the swipe between photos.
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="RewardDetail" component={RewardDetailScreen} />
      <Stack.Screen name="RewardEditor" component={RewardEditorScreen} />
      <Stack.Screen name="StarHistory" component={StarHistoryScreen} />
      <Stack.Screen name="MyRedemptions" component={MyRedemptionsScreen} />
      <Stack.Screen name="Fulfillment" component={FulfillmentScreen} />
      <Stack.Screen name="ReportedMessage" component={ReportedMessageScreen} />
      <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
