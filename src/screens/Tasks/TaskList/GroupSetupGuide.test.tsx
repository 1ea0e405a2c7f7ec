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

it('repeats only the unanswered template, with the same requestId', async () => {
  const { runCommand } = (await renderNewGroup()).services.commands;
  runCommand.mockResolvedValueOnce({}).mockRejectedValueOnce(TIMEOUT_ERROR);
  await pressTexts('Add tasks', 'Do the dishes', 'Walk the dog', 'Add 2 tasks');

  await pressTexts('Add 1 task');

  expect(runCommand.mock.calls.map(([, { title }, requestId]) => [title, requestId])).toEqual([
    ['Do the dishes', 'group-1-task-dishes'],
    ['Walk the dog', 'group-1-task-dog'],
    ['Walk the dog', 'group-1-task-dog'],
  ]);
});

it('keeps a partial failure on screen after the first task completes the checklist', async () => {
  const { services } = await renderNewGroup({ hasReward: true, hasMember: true });
  services.commands.runCommand.mockResolvedValueOnce({}).mockRejectedValueOnce(TIMEOUT_ERROR);

  await pressTexts('Add tasks', 'Do the dishes', 'Walk the dog', 'Add 2 tasks');
  await act(async () =>
    services.database.setQueryResult(buildAnyTaskQuery('group-1'), [buildTask()]),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/safe to try again/);
});
