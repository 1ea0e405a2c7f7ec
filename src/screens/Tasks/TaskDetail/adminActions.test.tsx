import { DAY_MS, DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import {
  buildSubmittedEnrollment,
  buildSubtaskProgress,
} from '../../../../tests/support/buildEnrollment';
import { buildTask } from '../../../../tests/support/buildTask';
import { dropCommandReplies, listSentCommands } from '../../../../tests/support/commandStubs';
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
  expect(
    screen.queryByRole('button', { name: /Options for|Mark done|Nudge|Task options/ }),
  ).toBeNull();
});

it('releases an enrollee after a confirmation', async () => {
  const { services } = await renderTaskDetail({ role: 'admin', ...OTHER_MEMBER_WORK });

  await pressControl('Options for Leo');
  await pressControl('Release');
  await pressControl('Release');

  expect(listSentCommands(services)).toEqual([
    ['withdrawEnrollment', { ...TASK_PARAMS, userId: 'user-2' }],
  ]);
});

it('reassigns work to another member', async () => {
  const { services } = await renderTaskDetail({ role: 'admin', ...OTHER_MEMBER_WORK });
  await pressControl('Options for Leo');
  await pressControl('Reassign');

  await pressControl('You');

  expect(listSentCommands(services)).toEqual([
    ['reassignEnrollment', { ...TASK_PARAMS, userId: 'user-2', newUserId: 'user-1' }],
  ]);
});

it('marks missed work as done', async () => {
  const { services } = await renderTaskDetail({
    role: 'admin',
    task: { status: 'closed', missedUserIds: ['user-2'] },
  });

  await pressControl('Mark done for Leo');

  expect(listSentCommands(services)).toEqual([
    ['recordCompletion', { ...TASK_PARAMS, userId: 'user-2' }],
  ]);
});

it('offers no action for missed work in an archived task', async () => {
  await renderTaskDetail({
    role: 'admin',
    task: { status: 'archived', missedUserIds: ['user-2'] },
  });

  expect(screen.getByText('Missed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /for Leo/ })).toBeNull();
});

it('marks the task as done for a member who never enrolled', async () => {
  const { services } = await openTaskMenu({});
  await pressControl('Mark done for someone');

  await pressControl('Mark done for Leo');

  expect(listSentCommands(services)).toEqual([
    ['recordCompletion', { ...TASK_PARAMS, userId: 'user-2' }],
  ]);
});

it('undoes an approval', async () => {
  const approval = { userId: 'user-2', method: 'reviewed', stars: 20, submissionNumber: 2, at: 0 };
  const { services } = await renderTaskDetail({
    role: 'admin',
    task: { approvedUserIds: ['user-2'], approvals: [approval] },
  });

  await pressControl('Undo for Leo');

  expect(listSentCommands(services)).toEqual([
    ['revokeApproval', { ...TASK_PARAMS, userId: 'user-2', submissionNumber: 2 }],
  ]);
});

it("opens a rejected submission's photos", async () => {
  const rejectedEnrollment = buildSubmittedEnrollment({
    userId: 'user-2',
    state: 'enrolled',
    rejectReason: 'blurry',
    submission: { photos: [{ storageKey: 'rejected-key', subtaskId: null, subtaskTitle: null }] },
  });
  const { navigationActions } = await renderTaskDetail({
    role: 'admin',
    ...OTHER_MEMBER_WORK,
    enrollments: [rejectedEnrollment],
  });
  await pressControl('Options for Leo');

  await pressControl('View the photos sent back');

  expect(navigationActions[0].payload.params.photos).toMatchObject([
    { storageKey: 'rejected-key' },
  ]);
});

describe('Nudge', () => {
  it('runs notifyEnrollees', async () => {
    const { services } = await renderTaskDetail({ role: 'admin', ...OTHER_MEMBER_WORK });

    await pressControl('Nudge');

    expect(listSentCommands(services)).toEqual([['notifyEnrollees', TASK_PARAMS]]);
  });

  it('is hidden before the due day of a task with isDueDayOnly', async () => {
    const deadline = Date.now() + 2 * DAY_MS;

    await renderTaskDetail({
      role: 'admin',
      task: { enrolledUserIds: ['user-2'], isDueDayOnly: true, deadline },
    });

    expect(screen.queryByRole('button', { name: 'Nudge' })).toBeNull();
  });

  it('is disabled offline', async () => {
    const { services } = await renderTaskDetail({ role: 'admin', ...OTHER_MEMBER_WORK });

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Nudge' })).toBeDisabled();
  });

  it('is disabled within an hour of the previous one', async () => {
    await renderTaskDetail({
      role: 'admin',
      task: { enrolledUserIds: ['user-2'], enrolleesNotifiedAt: Date.now() },
    });

    expect(screen.getByRole('button', { name: 'Nudged just now' })).toBeDisabled();
  });
});

it('offers to reopen a closed task without remaining capacity', async () => {
  await openTaskMenu({ status: 'closed', enrolledUserIds: ['user-2'] });

  expect(screen.getByRole('button', { name: 'Reopen task' })).toBeEnabled();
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

  expect(listSentCommands(services)).toEqual([[expectedCommand, TASK_PARAMS]]);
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

it.each([
  ['Close this task?', ['Task options', 'Close task', 'Close task']],
  ['Who takes over from Leo?', ['Options for Leo', 'Reassign', 'You']],
])('closes the sheet "%s" when a late reply confirms its command', async (sheetTitle, labels) => {
  const { services } = await renderTaskDetail({ role: 'admin', ...OTHER_MEMBER_WORK });
  dropCommandReplies(services);
  for (const label of labels) {
    await pressControl(label);
  }
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(screen.getByText(sheetTitle)).toBeOnTheScreen();

  services.commands.runCommand.mockResolvedValue(null);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.queryByText(sheetTitle)).toBeNull();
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
