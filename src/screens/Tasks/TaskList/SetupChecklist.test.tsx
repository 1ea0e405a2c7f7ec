import { screen } from '@testing-library/react-native';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildTask } from '../../../../tests/support/buildTask';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildAnyRewardQuery, buildAnyTaskQuery } from '../../../queries/setupQueries';
import { TaskListScreen } from './TaskListScreen';

async function renderNewGroup({ hasTask = false, hasReward = false, hasMember = false } = {}) {
  const services = createGroupServices({ role: 'creator' });
  const { setDocument, setQueryResult } = services.database;
  setDocument('groups', buildGroup({ createdAt: Date.now(), nextColorIndex: hasMember ? 2 : 1 }));
  setQueryResult(buildAnyTaskQuery('group-1'), hasTask ? [buildTask()] : []);
  setQueryResult(buildAnyRewardQuery('group-1'), hasReward ? [{ id: 'reward-1' }] : []);
  return renderScreen(() => <TaskListScreen groupId="group-1" />, { services });
}

it('stays while a step is left', async () => {
  await renderNewGroup({ hasTask: true, hasMember: true });

  expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
});

it('disappears when every step is done', async () => {
  await renderNewGroup({ hasTask: true, hasReward: true, hasMember: true });

  expect(screen.queryByText('Get started')).toBeNull();
});

it('opens the setup at the pressed step', async () => {
  const { navigationActions } = await renderNewGroup();

  await pressText('Add a reward');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'GroupSetup', params: { groupId: 'group-1', step: 'rewards' } } },
  ]);
});
