import { DomainError } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { pressControl } from '../../../../tests/support/interactions';
import {
  buildReminder,
  createReminderServices,
  REDEMPTION,
  REMINDERS_QUERY,
  renderWithReconciler,
  REWARD,
  REWARD_TARGET,
  TASK,
  TASK_TARGET,
} from '../../../../tests/support/reminderFixtures';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import {
  buildCurrentRewardsQuery,
  buildPendingRedemptionsQuery,
} from '../../../queries/rewardQueries';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { ReminderEditorScreen } from './ReminderEditorScreen';

function renderEditor(params = TASK_TARGET, services = createReminderServices()) {
  services.database.saveReminder.mockImplementation(async reminder =>
    services.database.setQueryResult(REMINDERS_QUERY, [reminder]),
  );
  return renderWithReconciler(ReminderEditorScreen, { params, services });
}

async function enterMinutes(text) {
  await pressControl('Custom', 'radio');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Minutes before'), text));
}

function listSavedReminders(services) {
  return services.database.saveReminder.mock.calls.map(([reminder]) => reminder);
}

it('saves the chosen offset and repeat for the preset target', async () => {
  const { services } = await renderEditor();

  await pressControl('1 day', 'radio');
  await pressControl('Weekly', 'radio');
  await pressControl('Save reminder');

  expect(listSavedReminders(services)).toEqual([
    buildReminder({ id: expect.any(String), offsetMinutes: 1440, repeat: 'weekly' }),
  ]);
});

it('confirms a reminder that was scheduled', async () => {
  await renderEditor();

  await pressControl('Save reminder');

  expect(screen.getByText('Reminder set')).toBeOnTheScreen();
});

it('says that a reminder is not set when the system rejects it', async () => {
  const { services } = await renderEditor();
  services.notificationScheduler.schedule.mockRejectedValue(new Error('test'));

  await pressControl('Save reminder');

  expect(screen.getByText('Reminder saved, but not set')).toBeOnTheScreen();
});

it('says that a preset target is loading', async () => {
  await renderEditor({ ...TASK_TARGET, targetId: 'uncached-task' });

  expect(screen.getByText('Loading…')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for its date to load')).toBeOnTheScreen();
});

it('previews the next three times of a daily reminder', async () => {
  await renderEditor();

  await pressControl('Daily', 'radio');

  expect(screen.getAllByText(/5:00 PM$/).map(({ props }) => props.children)).toEqual([
    'Tomorrow, 5:00\u00a0PM',
    'Then Wednesday, 5:00\u00a0PM',
    'Then Thursday, 5:00\u00a0PM',
  ]);
});

it('saves custom minutes typed with spaces around them', async () => {
  const { services } = await renderEditor();

  await enterMinutes(' 45 ');
  await pressControl('Save reminder');

  expect(listSavedReminders(services)).toMatchObject([{ offsetMinutes: 45 }]);
});

it.each(['', '-5', '1,5', '525601'])('rejects "%s" as custom minutes', async text => {
  await renderEditor();

  await enterMinutes(text);

  expect(screen.getByText(/Enter a whole number from 0 to/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
});

it('rejects a week before a task that is due tomorrow, with the reason', async () => {
  await renderEditor();

  await pressControl('1 week', 'radio');

  expect(screen.getByText(/That time has already passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
});

it('rejects a time that passed while the editor was open', async () => {
  const { services } = await renderEditor();
  jest.setSystemTime(Date.parse('2027-02-02T17:00'));

  await pressControl('Save reminder');

  expect(screen.getByText(/That time has already passed/)).toBeOnTheScreen();
  expect(listSavedReminders(services)).toEqual([]);
});

it('reuses the id when saving again after a timeout', async () => {
  const { services } = await renderEditor();
  services.database.saveReminder.mockRejectedValueOnce(new DomainError('TIMEOUT', 'test'));

  await pressControl('Save reminder');
  await pressControl('Save reminder');

  const [first, second] = listSavedReminders(services);
  expect(second.id).toBe(first.id);
});

it('edits a reminder under its id, and keeps its custom offset', async () => {
  const reminder = buildReminder({ offsetMinutes: 45 });
  const services = createReminderServices({ reminders: [reminder] });
  await renderEditor({ reminderId: reminder.id }, services);

  await pressControl('Daily', 'radio');
  await pressControl('Save reminder');

  expect(listSavedReminders(services)).toEqual([{ ...reminder, repeat: 'daily' }]);
});

it('rejects a copy of an existing reminder', async () => {
  await renderEditor(
    TASK_TARGET,
    createReminderServices({ reminders: [buildReminder({ offsetMinutes: 60 })] }),
  );

  expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
  expect(screen.getByText('You already have this reminder')).toBeOnTheScreen();
});

it('allows a second reminder with another offset', async () => {
  await renderEditor(
    TASK_TARGET,
    createReminderServices({ reminders: [buildReminder({ offsetMinutes: 60 })] }),
  );

  await pressControl('1 day', 'radio');

  expect(screen.getByRole('button', { name: 'Save reminder' })).toBeEnabled();
});

it('disables saving offline', async () => {
  const { services } = await renderEditor();

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
});

describe('before the permission was requested', () => {
  async function pressSaveWithoutPermission() {
    const services = createReminderServices();
    services.notificationScheduler.access.isGranted = false;
    await renderEditor(TASK_TARGET, services);
    await pressControl('Save reminder');
    return services;
  }

  it('explains the permission first', async () => {
    const services = await pressSaveWithoutPermission();

    expect(screen.getByText('Allow notifications')).toBeOnTheScreen();
    expect(services.notificationScheduler.requestAccess).not.toHaveBeenCalled();
  });

  it.each([
    ['denied', 'Continue'],
    ['skipped', 'Not now'],
  ])('saves the reminder as off when the permission is %s', async (_, buttonName) => {
    const services = await pressSaveWithoutPermission();

    await pressControl(buttonName);

    expect(listSavedReminders(services)).toHaveLength(1);
    expect(screen.getByText('Reminder saved, but off')).toBeOnTheScreen();
  });
});

describe('target picker', () => {
  function renderPicker(role) {
    const services = createReminderServices({ role });
    const { setQueryResult } = services.database;
    setQueryResult(buildMyMembershipsQuery('user-1'), [
      buildMembership({ role }),
      buildMembership({ groupId: 'group-2' }),
    ]);
    setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), [
      TASK,
      { ...TASK, id: 'undated', deadline: null },
    ]);
    setQueryResult(buildCurrentTasksQuery('group-2', 'user-1'), [
      { ...TASK, id: 'task-2', groupId: 'group-2', title: 'Water the plants' },
    ]);
    setQueryResult(buildCurrentRewardsQuery('group-1'), [REWARD]);
    setQueryResult(buildPendingRedemptionsQuery('group-1'), [REDEMPTION]);
    return renderEditor({}, services);
  }

  it.each([
    ['member', [/Clean the kitchen/, /Water the plants/, /Movie night/]],
    ['admin', [/Clean the kitchen/, /Water the plants/, /Movie night/, /Pocket money/]],
  ])('lists the dated targets of all groups for role=%s', async (role, expectedTitles) => {
    await renderPicker(role);

    const options = screen.getAllByRole('radio');
    expect(options).toHaveLength(expectedTitles.length);
    options.forEach((option, index) => expect(option).toHaveTextContent(expectedTitles[index]));
  });

  it('saves the picked target', async () => {
    const { services } = await renderPicker('member');

    await pressControl(/Movie night/, 'radio');
    await pressControl('Save reminder');

    expect(listSavedReminders(services)).toMatchObject([REWARD_TARGET]);
  });
});
