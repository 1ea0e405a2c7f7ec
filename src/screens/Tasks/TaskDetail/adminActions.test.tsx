import { DomainError } from '@tallystar/domain';
import { screen } from '@testing-library/react-native';
import { buildSubtaskProgress } from '../../../../tests/support/buildEnrollment';
import { buildTask } from '../../../../tests/support/buildTask';
import { pressControl } from '../../../../tests/support/interactions';
import {
  MOP_PHOTO_SUBTASK,
  renderTaskDetail,
  TASK_PARAMS,
  WIPE_SUBTASK,
} from '../../../../tests/support/renderTaskDetail';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';

const OTHER_MEMBER_WORK = {
  task: { subtasks: [WIPE_SUBTASK, MOP_PHOTO_SUBTASK], enrolledUserIds: ['user-2'] },
  progress: [buildSubtaskProgress('wipe', { userId: 'user-2' })],
};

async function openTaskMenu(task) {
  const view = await renderTaskDetail({ role: 'creator', task });
  await pressControl('Task options');
  return view;
}

it("shows a member another enrollee's progress, without the admin actions", async () => {
  await renderTaskDetail({ role: 'member', ...OTHER_MEMBER_WORK });

  expect(screen.getByText('In progress · 1 of 2 done')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Release|Task options/ })).toBeNull();
});

it('releases an enrollee after a confirmation', async () => {
  const { services } = await renderTaskDetail({ role: 'admin', ...OTHER_MEMBER_WORK });

  await pressControl('Release Leo');
  await pressControl('Release');

  expect(services.commands.runCommand).toHaveBeenCalledWith(
    'withdrawEnrollment',
    { ...TASK_PARAMS, userId: 'user-2' },
    expect.any(String),
  );
});

it('opens a copy of the task in the editor', async () => {
  const { navigationActions } = await openTaskMenu({});

  await pressControl('Duplicate task');

  expect(navigationActions[0].payload.params).toEqual({
    groupId: 'group-1',
    sourceTaskId: 'task-1',
  });
});

it.each([
  ['closeTask', 'Close task', 'open'],
  ['reopenTask', 'Reopen task', 'closed'],
  ['archiveTask', 'Archive task', 'open'],
])('runs %s after a confirmation', async (expectedCommand, label, status) => {
  const { services } = await openTaskMenu({ status });
  await pressControl(label);

  await pressControl(label);

  expect(services.commands.runCommand.mock.calls).toEqual([
    [expectedCommand, TASK_PARAMS, expect.any(String)],
  ]);
});

it.each([
  ['Edit task', /This task is archived/, { status: 'archived' }],
  ['Reopen task', /The deadline has passed/, { status: 'closed', deadline: 1 }],
  ['Archive task', /approve or reject the 1 submission/, { submittedUserIds: ['user-2'] }],
])('disables %s with the reason %s', async (label, expectedReason, task) => {
  await openTaskMenu(task);

  expect(screen.getByRole('button', { name: label, disabled: true })).toHaveTextContent(
    expectedReason,
  );
});

it('warns that archiving a repeating task ends its series', async () => {
  await openTaskMenu({
    deadline: 1,
    recurrence: { frequency: 'daily', interval: 1, weekdays: [] },
  });

  await pressControl('Archive task');

  expect(screen.getByText(/This ends the series/)).toBeOnTheScreen();
});

it('disables reopening in a free group with 10 open tasks', async () => {
  const { services } = await openTaskMenu({ status: 'closed' });
  const openTasks = Array.from({ length: 10 }, (_, index) => buildTask({ id: `open-${index}` }));
  services.database.setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), openTasks);

  await pressControl('Reopen task');

  expect(screen.getByText('Free groups can have 10 open tasks at a time.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reopen task' })).toBeDisabled();
});

it('offers Premium when the server rejects the reopening', async () => {
  const { services } = await openTaskMenu({ status: 'closed' });
  services.commands.runCommand.mockRejectedValue(
    new DomainError('OPEN_TASK_LIMIT', 'limit', { maxOpenTasks: 10 }),
  );
  await pressControl('Reopen task');

  await pressControl('Reopen task');

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});
