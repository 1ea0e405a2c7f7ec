import { act, screen } from '@testing-library/react-native';
import { buildSeries } from '../../../../tests/support/buildSeries';
import { buildTask } from '../../../../tests/support/buildTask';
import {
  dropCommandReplies,
  listSentCommands,
  rejectNextCommand,
} from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { getButton, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildCurrentRewardsQuery } from '../../../queries/rewardQueries';
import { buildActiveSeriesQuery } from '../../../queries/seriesQueries';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { REQUEST_TIMEOUT_MS } from '../../../services/common/withTimeout';
import { GroupSetupScreen } from './GroupSetupScreen';

function createSetupServices({ isPremium, openTaskCount = 0, series = [] } = {}) {
  const services = createGroupServices({ role: 'creator', isPremium });
  const { setQueryResult } = services.database;
  const tasks = Array.from({ length: openTaskCount }, (_, index) => buildTask({ id: `t${index}` }));
  setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), tasks);
  setQueryResult(buildActiveSeriesQuery('group-1'), series);
  setQueryResult(buildCurrentRewardsQuery('group-1'), []);
  return services;
}

function renderStep(step, services = createSetupServices(), groupType = 'family') {
  const params = { groupId: 'group-1', groupType, step };
  return renderScreen(GroupSetupScreen, { services, params });
}

function getCheckbox(title) {
  return screen.getByRole('checkbox', { name: new RegExp(title) });
}

describe('with 9 open tasks', () => {
  it('stops a free group at one more, and says why', async () => {
    await renderStep('tasks', createSetupServices({ openTaskCount: 9 }));

    await pressText('Make your bed');

    expect(getCheckbox('Set the table')).toBeDisabled();
    expect(screen.getByText('Free groups can have 10 open tasks at a time.')).toBeOnTheScreen();
  });

  it('lets a free group change its selection at the limit', async () => {
    await renderStep('tasks', createSetupServices({ openTaskCount: 9 }));
    await pressText('Make your bed');

    await pressText('Make your bed');

    expect(getCheckbox('Set the table')).toBeEnabled();
  });

  it('does not limit a premium group', async () => {
    await renderStep('tasks', createSetupServices({ openTaskCount: 9, isPremium: true }));

    await pressText('Make your bed');

    expect(getCheckbox('Set the table')).toBeEnabled();
  });
});

it('offers a free group no group reward', async () => {
  await renderStep('rewards');

  expect(screen.getByText('Pick the movie')).toBeOnTheScreen();
  expect(screen.queryByText('Pizza night')).toBeNull();
});

it('disables a template that the group already has', async () => {
  await renderStep(
    'tasks',
    createSetupServices({ series: [buildSeries({ title: 'Make your bed' })] }),
  );

  expect(getCheckbox('Make your bed')).toBeDisabled();
});

it('continues without a selection', async () => {
  const { navigationActions } = await renderStep('tasks');

  await pressControl('Next');

  expect(navigationActions).toMatchObject([{ payload: { params: { step: 'rewards' } } }]);
});

it("starts a flat's selected rotations with different members", async () => {
  const { services } = await renderStep('tasks', createSetupServices(), 'flatShare');
  await pressText('Take out the trash');
  await pressText('Clean the bathroom');

  await pressControl('Add 2 tasks');

  expect(listSentCommands(services).map(([, { assignment }]) => assignment.userIds)).toEqual([
    ['user-1', 'user-2'],
    ['user-2', 'user-1'],
  ]);
});

it('retries only the templates that a failure left', async () => {
  const { services } = await renderStep('tasks');
  services.commands.runCommand.mockResolvedValueOnce({ taskId: 'task-1' });
  rejectNextCommand(services, 'OPEN_TASK_LIMIT', { maxOpenTasks: 10 });
  await pressText('Make your bed');
  await pressText('Set the table');
  await pressControl('Add 2 tasks');

  await pressControl('Add 1 task');

  expect(listSentCommands(services).map(([, { title }]) => title)).toEqual([
    'Make your bed',
    'Set the table',
    'Set the table',
  ]);
});

describe('a template without a reply', () => {
  let session;

  beforeEach(async () => {
    session = await renderStep('tasks');
    dropCommandReplies(session.services);
    await pressText('Make your bed');
    await pressText('Set the table');
    await pressControl('Add 2 tasks');
    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));
  });

  it('leaves the selection to be added', () => {
    expect(getButton('Add 1 task')).toBeEnabled();
  });

  it('is not offered again between its late reply and the listener update', async () => {
    session.services.commands.runCommand.mockResolvedValue({ taskId: 'task-1' });

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(getCheckbox('Make your bed')).toBeDisabled();
  });

  it('cannot be selected after a restart', async () => {
    screen.unmount();
    session.close();

    await renderStep('tasks', session.services);

    expect(getCheckbox('Make your bed')).toBeDisabled();
  });
});
