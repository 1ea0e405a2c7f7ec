import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useIsManaged } from '../hooks/common/useIsManaged';
import type { RootStackParams } from '../routes/routes';
import { AppearanceScreen } from '../screens/Accounts/Appearance/AppearanceScreen';
import { ChangePasswordScreen } from '../screens/Accounts/ChangePassword/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/Accounts/DeleteAccount/DeleteAccountScreen';
import { BlockedMembersScreen } from '../screens/Chat/BlockedMembers/BlockedMembersScreen';
import { ReportedMessageScreen } from '../screens/Chat/ReportedMessage/ReportedMessageScreen';
import { TaskChatScreen } from '../screens/Chat/TaskChat/TaskChatScreen';
import { ApprovalsScreen } from '../screens/Enrollments/Approvals/ApprovalsScreen';
import { FamilyBoardScreen } from '../screens/Family/FamilyBoard/FamilyBoardScreen';
import { GroupHomeScreen } from '../screens/Groups/GroupHome/GroupHomeScreen';
import { GroupSettingsScreen } from '../screens/Groups/GroupSettings/GroupSettingsScreen';
import { MemberDetailScreen } from '../screens/Groups/MemberDetail/MemberDetailScreen';
import { MembersScreen } from '../screens/Groups/Members/MembersScreen';
import { StarHistoryScreen } from '../screens/Ledger/StarHistory/StarHistoryScreen';
import { ManagedDevicesScreen } from '../screens/ManagedMembers/ManagedDevices/ManagedDevicesScreen';
import { ManagedRewardsScreen } from '../screens/ManagedMembers/ManagedRewards/ManagedRewardsScreen';
import { ManagedTasksScreen } from '../screens/ManagedMembers/ManagedTasks/ManagedTasksScreen';
import { PhotoViewerScreen } from '../screens/Media/PhotoViewer/PhotoViewerScreen';
import { NotificationSettingsScreen } from '../screens/Notifications/NotificationSettings/NotificationSettingsScreen';
import { GroupSetupScreen } from '../screens/Onboarding/GroupSetup/GroupSetupScreen';
import { CreditRequestScreen } from '../screens/Outbox/CreditRequest/CreditRequestScreen';
import { OutboxScreen } from '../screens/Outbox/Outbox/OutboxScreen';
import { PlanScreen } from '../screens/Plans/Plan/PlanScreen';
import { ReminderEditorScreen } from '../screens/Reminders/ReminderEditor/ReminderEditorScreen';
import { FulfillmentScreen } from '../screens/Rewards/Fulfillment/FulfillmentScreen';
import { MyRedemptionsScreen } from '../screens/Rewards/MyRedemptions/MyRedemptionsScreen';
import { RewardDetailScreen } from '../screens/Rewards/RewardDetail/RewardDetailScreen';
import { RewardEditorScreen } from '../screens/Rewards/RewardEditor/RewardEditorScreen';
import { ExportScreen } from '../screens/Statistics/Export/ExportScreen';
import { InsightsScreen } from '../screens/Statistics/Insights/InsightsScreen';
import { TaskResultsScreen } from '../screens/Statistics/TaskResults/TaskResultsScreen';
import { SeriesListScreen } from '../screens/Tasks/SeriesList/SeriesListScreen';
import { TaskDetailScreen } from '../screens/Tasks/TaskDetail/TaskDetailScreen';
import { TaskEditorScreen } from '../screens/Tasks/TaskEditor/TaskEditorScreen';
import { ComingUpScreen } from '../screens/Today/ComingUp/ComingUpScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  const isManaged = useIsManaged();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MainTabs" component={MainTabs} />
      <Stack.Screen name="ComingUp" component={ComingUpScreen} />
      <Stack.Screen name="FamilyBoard" component={FamilyBoardScreen} />
      <Stack.Screen name="GroupHome" component={GroupHomeScreen} />
      <Stack.Screen name="GroupSetup" component={GroupSetupScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="ManagedDevices" component={ManagedDevicesScreen} />
      <Stack.Screen name="ManagedTasks" component={ManagedTasksScreen} />
      <Stack.Screen name="ManagedRewards" component={ManagedRewardsScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="TaskResults" component={TaskResultsScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
      <Stack.Screen name="SeriesList" component={SeriesListScreen} />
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
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      <Stack.Screen name="CreditRequest" component={CreditRequestScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      {!isManaged && (
        <>
          <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
