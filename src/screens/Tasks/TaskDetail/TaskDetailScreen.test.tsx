import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import {
  buildEnrollmentEvent,
  buildSubmittedEnrollment,
} from '../../../../tests/support/buildEnrollment';
import { buildTask } from '../../../../tests/support/buildTask';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import {
  MOP_PHOTO_SUBTASK,
  renderTaskDetail,
  setTaskData,
  TASK_PARAMS,
  WIPE_SUBTASK,
} from '../../../../tests/support/renderTaskDetail';
import { buildMyEnrollmentsQuery } from '../../../queries/enrollmentQueries';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { subscribeToQuery } from '../../../redux/queryCache/querySubscriptions';
import { TaskDetailScreen } from './TaskDetailScreen';

const ENROLLED_TASK = { subtasks: [WIPE_SUBTASK], enrolledUserIds: ['user-1'] };
const REJECTED_ENROLLMENT = buildSubmittedEnrollment({
  state: 'enrolled',
  history: [buildEnrollmentEvent('rejected', { actorId: 'user-2', reason: 'blurry' })],
});
const APPROVED_WORK = {
  task: {
    stars: 1,
    subtasks: [MOP_PHOTO_SUBTASK],
    approvedUserIds: ['user-1'],
    approvals: [{ userId: 'user-1', method: 'reviewed', stars: 15, submissionNumber: 1, at: 0 }],
  },
  enrollments: [
    buildSubmittedEnrollment({
      state: 'approved',
      submission: { stars: 15, subtasks: [WIPE_SUBTASK] },
      history: [buildEnrollmentEvent('approved', { actorId: 'user-2' })],
    }),
  ],
};

describe('Enroll', () => {
  it.each([
    ['All spots are taken.', { enrolledUserIds: ['user-2'] }],
    ['The deadline has passed.', { deadline: 1 }],
    ['This task is closed.', { status: 'closed' }],
    ['This task is archived.', { status: 'archived' }],
  ])('is disabled with the reason "%s"', async (expectedReason, task) => {
    await renderTaskDetail({ task });

    expect(screen.getByRole('button', { name: 'Enroll' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('shows an offline enrollment as unconfirmed', async () => {
    const { services } = await renderTaskDetail();
    act(() => services.connectivity.setOnline(false));

    await pressControl('Enroll');

    expect(screen.getByText(/Spot not confirmed yet/)).toBeOnTheScreen();
  });

  it("is undone with the server's error", async () => {
    const { services } = await renderTaskDetail();
    services.commands.runCommand.mockRejectedValue(new DomainError('TASK_FULL', 'full'));

    await pressControl('Enroll');

    expect(screen.getByText(/All spots are taken/)).toBeOnTheScreen();
    expect(screen.queryByText('Submit')).toBeNull();
  });

  it('guards Submit against the second tap of a double tap', async () => {
    await renderTaskDetail();

    await pressControl('Enroll');

    expect(screen.getByTestId('tap-guard')).toBeOnTheScreen();
  });
});

describe('Submit', () => {
  it('warns after the deadline that the work is late', async () => {
    await renderTaskDetail({
      task: { deadline: 1, status: 'closed', enrolledUserIds: ['user-1'] },
    });

    expect(screen.getByText(/It will be marked Late/)).toBeOnTheScreen();
  });

  it('takes ticks for missed work and sends it', async () => {
    const { services } = await renderTaskDetail({
      task: { deadline: 1, status: 'closed', subtasks: [WIPE_SUBTASK], missedUserIds: ['user-1'] },
    });

    await pressControl('Wipe', 'checkbox');
    await pressControl('Submit');

    expect(listSentCommands(services)).toEqual([['submitEnrollment', TASK_PARAMS]]);
  });

  it('takes neither ticks nor a submission for missed work in an archived task', async () => {
    await renderTaskDetail({
      task: { status: 'archived', subtasks: [WIPE_SUBTASK], missedUserIds: ['user-1'] },
    });

    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.getByText('This task is archived.')).toBeOnTheScreen();
  });
});

it('labels a task as missed when nobody did it by its deadline', async () => {
  await renderTaskDetail({ task: { deadline: 1, status: 'closed' } });

  expect(screen.getByText(/^Missed · Was due/)).toBeOnTheScreen();
});

it('leaves offline, after a confirmation', async () => {
  const { services } = await renderTaskDetail({ task: ENROLLED_TASK });
  act(() => services.connectivity.setOnline(false));

  await pressControl('Leave');
  await pressControl('Leave');

  expect(await screen.findByRole('button', { name: 'Enroll' })).toBeEnabled();
});

describe('after a submission', () => {
  it('retracts a pending submission', async () => {
    const { services } = await renderTaskDetail({
      task: { submittedUserIds: ['user-1'] },
      enrollments: [buildSubmittedEnrollment()],
    });

    await pressControl('Retract');

    expect(listSentCommands(services)).toEqual([['retractSubmission', TASK_PARAMS]]);
  });

  it('shows approved work as it was submitted, not as the task is now', async () => {
    await renderTaskDetail(APPROVED_WORK);

    expect(screen.getByText('You earned 15 stars')).toBeOnTheScreen();
    expect(screen.getByText('Wipe')).toBeOnTheScreen();
    expect(screen.queryByText('Mop')).toBeNull();
  });

  it('celebrates an approval that arrives while the screen is open', async () => {
    const { services } = await renderTaskDetail({ task: { submittedUserIds: ['user-1'] } });

    act(() => setTaskData(services, APPROVED_WORK));

    expect(screen.getByText('Approved!')).toBeOnTheScreen();
  });

  it('does not celebrate an earlier approval', async () => {
    await renderTaskDetail(APPROVED_WORK);

    expect(screen.queryByText('Approved!')).toBeNull();
  });

  it('shows a rejection only in the history after enrolling again', async () => {
    await renderTaskDetail({
      task: ENROLLED_TASK,
      enrollments: [{ ...REJECTED_ENROLLMENT, submission: null }],
    });

    expect(screen.queryByText('Leo sent this back')).toBeNull();
    expect(screen.getByText('Leo sent back your work')).toBeOnTheScreen();
  });
});

describe('offline, with only the lists cached', () => {
  beforeEach(async () => {
    const services = createGroupServices();
    services.connectivity.setOnline(false);
    const { store } = await renderScreen(TaskDetailScreen, { services, params: TASK_PARAMS });
    const task = buildTask({ id: 'task-1', groupId: 'group-1', ...ENROLLED_TASK });
    for (const [query, documents] of [
      [buildCurrentTasksQuery('group-1', 'user-1'), [task]],
      [buildMyEnrollmentsQuery('group-1', 'user-1'), [REJECTED_ENROLLMENT]],
    ]) {
      await act(async () => {
        store.dispatch(subscribeToQuery(query));
        services.database.setQueryResult(query, documents);
      });
    }
  });

  it('ticks a subtask', async () => {
    await pressControl('Wipe', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Wipe' })).toBeChecked();
  });

  it('shows the rejection reason', () => {
    expect(screen.getByText('“blurry”')).toBeOnTheScreen();
  });
});

it('omits the user from the list of absent members', async () => {
  const userIds = ['user-1', 'user-2'];

  await renderTaskDetail({
    task: { assignment: { mode: 'all', userIds }, absentUserIds: userIds },
  });

  expect(screen.getByText('Nobody has this one · Leo away')).toBeOnTheScreen();
});
