import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildTask } from '../../../../tests/support/buildTask';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildAnyRewardQuery, buildAnyTaskQuery } from '../../../queries/setupQueries';
import { TaskListScreen } from './TaskListScreen';

const TIMEOUT_ERROR = new DomainError('TIMEOUT', 'No reply');
const LIMIT_ERROR = new DomainError('OPEN_TASK_LIMIT', 'At the limit', { maxOpenTasks: 10 });

async function renderNewGroup({ hasTask = false, hasReward = false, hasMember = false } = {}) {
  const services = createGroupServices({ role: 'creator' });
  const { setDocument, setQueryResult } = services.database;
  setDocument('groups', buildGroup({ createdAt: Date.now(), nextColorIndex: hasMember ? 2 : 1 }));
  setQueryResult(buildAnyTaskQuery('group-1'), hasTask ? [buildTask()] : []);
  setQueryResult(buildAnyRewardQuery('group-1'), hasReward ? [{ id: 'reward-1' }] : []);
  return renderScreen(() => <TaskListScreen groupId="group-1" />, { services });
}

async function pressTexts(...texts) {
  for (const text of texts) {
    await pressText(text);
  }
}

it('stays while a step is left', async () => {
  await renderNewGroup({ hasTask: true, hasMember: true });

  expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
});

it('disappears when every step is done', async () => {
  await renderNewGroup({ hasTask: true, hasReward: true, hasMember: true });

  expect(screen.queryByText('Get started')).toBeNull();
});

it('leads to the invite code', async () => {
  const { navigationActions } = await renderNewGroup();

  await pressTexts('Invite people');

  expect(navigationActions).toMatchObject([{ payload: { name: 'Members' } }]);
});

it('repeats an unanswered template with the same requestId', async () => {
  const { runCommand } = (await renderNewGroup()).services.commands;
  runCommand.mockRejectedValue(TIMEOUT_ERROR);
  await pressTexts('Add tasks', 'Walk the dog', 'Add 1 task');
  await act(() => jest.advanceTimersByTimeAsync(20_000));

  await pressTexts('Add 1 task');

  expect(new Set(runCommand.mock.calls.map(([, , requestId]) => requestId)).size).toBe(1);
});

it('says how many were added before the plan limit, also once the checklist is complete', async () => {
  const { services } = await renderNewGroup({ hasReward: true, hasMember: true });
  services.commands.runCommand.mockResolvedValueOnce({}).mockRejectedValueOnce(LIMIT_ERROR);

  await pressTexts('Add tasks', 'Do the dishes', 'Walk the dog', 'Add 2 tasks');
  await act(async () =>
    services.database.setQueryResult(buildAnyTaskQuery('group-1'), [buildTask()]),
  );

  expect(screen.getByText('Added 1 of 2 tasks')).toBeOnTheScreen();
});
