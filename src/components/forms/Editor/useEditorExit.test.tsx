import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { buildReward } from '../../../../tests/support/buildReward';
import { buildTask } from '../../../../tests/support/buildTask';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { RewardEditorScreen } from '../../../screens/Rewards/RewardEditor/RewardEditorScreen';
import { TaskEditorScreen } from '../../../screens/Tasks/TaskEditor/TaskEditorScreen';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

function EditorStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="PreviousScreen" component={EmptyScreen} />
      <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
      <Stack.Screen name="RewardEditor" component={RewardEditorScreen} />
    </Stack.Navigator>
  );
}

it.each([
  ['TaskEditor', { taskId: 'task-1' }],
  ['RewardEditor', { rewardId: 'reward-1' }],
])('shows a toast instead of navigating when %s was left during the save', async (name, params) => {
  const services = createGroupServices({ role: 'admin' });
  services.database.setDocument('tasks', buildTask({ id: 'task-1', groupId: 'group-1' }));
  services.database.setDocument('rewards', buildReward());
  let resolveCommand;
  services.commands.runCommand.mockReturnValue(new Promise(resolve => (resolveCommand = resolve)));
  const { navigationActions } = await renderScreen(EditorStack, { services });
  await act(async () => rootNavigationRef.navigate(name, { groupId: 'group-1', ...params }));
  await fillField('Title', 'Picnic');
  await pressControl(/^Save/);
  await pressControl('Back');
  await pressControl('Leave');

  await act(async () => resolveCommand());

  expect(screen.getByTestId('toast')).toHaveTextContent('“Picnic” was saved');
  expect(navigationActions).toEqual([]);
});
