import { screen } from '@testing-library/react-native';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { TaskResultsScreen } from './TaskResultsScreen';

const params = {
  groupId: 'group-1',
  userId: 'user-2',
  firstDay: '2026-03-02',
  lastDay: '2026-03-08',
};

it("has the member's name as its title", async () => {
  await renderScreen(TaskResultsScreen, { params, services: createGroupServices() });

  expect(screen.getByRole('heading', { name: 'Leo' })).toBeOnTheScreen();
});

it('has a generic title until the members have loaded', async () => {
  await renderScreen(TaskResultsScreen, { params });

  expect(screen.getByRole('heading', { name: 'Task results' })).toBeOnTheScreen();
});
