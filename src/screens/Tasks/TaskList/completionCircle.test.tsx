import { MINUTE_MS } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { pressControl } from '../../../../tests/support/interactions';
import { WIPE_SUBTASK } from '../../../../tests/support/renderTaskDetail';
import { buildListedTask, renderTaskList } from '../../../../tests/support/renderTaskList';
import { TAP_GUARD_DURATION_MS } from '../../../components/ui/TapGuard/TapGuard';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';

const TASK_INPUT = { groupId: 'group-1', taskId: 'task-1' };

const queryCircle = () => screen.queryByRole('checkbox', { name: 'Finish Dishes' });
const pressCircle = () => pressControl('Finish Dishes', 'checkbox');

async function renderTask(fields = {}) {
  const { services } = await renderTaskList({ currentTasks: [buildListedTask(fields)] });
  return services;
}

function buildAutomaticApprovalFields(at) {
  return {
    approvedUserIds: ['user-1'],
    approvals: [{ userId: 'user-1', method: 'automatic', stars: 20, submissionNumber: 1, at }],
  };
}

describe('finishing', () => {
  it('sends one completeTask for a double tap', async () => {
    const services = await renderTask();

    await pressCircle();
    await pressCircle();

    expect(listSentCommands(services)).toEqual([['completeTask', TASK_INPUT]]);
  });

  it('shows the work as finished but unpaid while offline', async () => {
    const services = await renderTask({ approvalRequired: false });
    act(() => services.connectivity.setOnline(false));

    await pressCircle();

    expect(queryCircle()).toBeChecked();
    expect(screen.getByText('20 · waiting to send')).toBeOnTheScreen();
  });

  it('plays the success feedback', async () => {
    const services = await renderTask();

    await pressCircle();

    expect(services.haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  it('keeps the row after its task has closed and left the query', async () => {
    const { database } = await renderTask();
    await pressCircle();

    await act(async () => {
      database.setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), []);
      database.setDocument(
        'tasks',
        buildListedTask({ status: 'closed', ...buildAutomaticApprovalFields(Date.now()) }),
      );
    });

    expect(screen.getByText('20 · earned')).toBeOnTheScreen();
  });

  it('is offered once the checklist is ticked in place', async () => {
    await renderTask({ subtasks: [WIPE_SUBTASK], enrolledUserIds: ['user-1'] });
    await pressControl('Checklist of Dishes');

    await pressControl('Wipe', 'checkbox');

    expect(queryCircle()).not.toBeChecked();
  });

  it('takes the required photo with the camera, after enrolling', async () => {
    const services = await renderTask({ photoRequired: true });

    await pressControl('Take a photo to finish Dishes');

    expect(services.photoPicker.pickPhoto).toHaveBeenCalledWith('camera');
    expect(listSentCommands(services)).toEqual([
      ['enrollInTask', TASK_INPUT],
      ['completeTask', TASK_INPUT],
    ]);
  });

  it('sends nothing when the camera is cancelled', async () => {
    const services = await renderTask({ photoRequired: true });
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

    await pressControl('Take a photo to finish Dishes');

    expect(listSentCommands(services)).toEqual([]);
  });

  it.each([
    ['a full task', { enrolledUserIds: ['user-2'] }],
    [
      'work before its only day',
      { enrolledUserIds: ['user-1'], isDueDayOnly: true, deadline: Date.parse('2099-01-01') },
    ],
  ])('is not offered for %s', async (_title, fields) => {
    await renderTask(fields);

    expect(queryCircle()).toBeNull();
  });
});

describe('undoing', () => {
  it('discards a completion that was never sent', async () => {
    const services = await renderTask();
    act(() => services.connectivity.setOnline(false));
    await pressCircle();
    await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_DURATION_MS));

    await pressCircle();
    await act(async () => services.connectivity.setOnline(true));

    expect(listSentCommands(services)).toEqual([]);
  });

  it('retracts a pending submission', async () => {
    const services = await renderTask({ submittedUserIds: ['user-1'] });

    await pressCircle();

    expect(listSentCommands(services)).toEqual([['retractSubmission', TASK_INPUT]]);
  });

  it('revokes an automatic approval', async () => {
    const services = await renderTask(buildAutomaticApprovalFields(Date.now()));

    await pressCircle();

    expect(listSentCommands(services)).toEqual([
      ['revokeApproval', { ...TASK_INPUT, userId: 'user-1', submissionNumber: 1 }],
    ]);
  });

  it('explains that revoking needs a connection', async () => {
    const services = await renderTask(buildAutomaticApprovalFields(Date.now()));
    act(() => services.connectivity.setOnline(false));

    await pressCircle();

    expect(screen.getByTestId('toast')).toHaveTextContent(/You're offline/);
  });

  it('is disabled 11 minutes after an automatic approval', async () => {
    await renderTask(buildAutomaticApprovalFields(Date.now() - 11 * MINUTE_MS));

    expect(queryCircle()).toBeDisabled();
  });
});
