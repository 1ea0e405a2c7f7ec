import { screen } from '@testing-library/react-native';
import { buildTask } from '../../../../tests/support/buildTask';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import {
  createFamilyServices,
  MANAGED_MEMBER_PARAMS,
} from '../../../../tests/support/createFamilyServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { ManagedTasksScreen } from './ManagedTasksScreen';

function renderTask(overrides?) {
  const services = createFamilyServices();
  const task = buildTask({ groupId: 'group-1', title: 'Bins', maxEnrollees: 1, ...overrides });
  services.database.setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), [task]);
  return renderScreen(ManagedTasksScreen, { services, params: MANAGED_MEMBER_PARAMS });
}

it("records the member's completion of a task that they have not enrolled in", async () => {
  const { services } = await renderTask();

  await pressControl('Mark done: Bins');

  expect(listSentCommands(services)).toMatchObject([['recordCompletion', MANAGED_MEMBER_PARAMS]]);
});

it('omits a task without capacity', async () => {
  await renderTask({ enrolledUserIds: ['user-1'] });

  expect(screen.getByText('Nothing up for grabs')).toBeOnTheScreen();
});
