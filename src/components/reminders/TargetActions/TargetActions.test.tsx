import { DomainError } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../tests/support/interactions';
import {
  ASSIGNED_TASK,
  buildReminder,
  createReminderServices,
  enterForeground,
  FULFILLMENT_TARGET,
  listEventTimes,
  NOW,
  OCCURRENCE,
  renderWithReconciler,
  REWARD,
  REWARD_TARGET,
  SERIES,
  SERIES_TARGET,
  TASK,
  TASK_TARGET,
} from '../../../../tests/support/reminderFixtures';
import { TargetActions } from './TargetActions';

function renderActions({ target = TASK_TARGET, variant = 'buttons', ...options } = {}) {
  return renderWithReconciler(() => <TargetActions target={target} variant={variant} />, {
    services: createReminderServices(options),
  });
}

it.each(['buttons', 'icons'])('opens the editor with the target from its %s', async variant => {
  const { navigationActions } = await renderActions({ variant });

  await pressControl('Add reminder');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'ReminderEditor', params: TASK_TARGET } },
  ]);
});

it.each([
  ['without a deadline', { deadline: null }],
  ['that the user has submitted', { enrolledUserIds: [], submittedUserIds: ['user-1'] }],
])('renders nothing for a task %s', async (_, changes) => {
  const { services } = await renderActions();

  await act(async () => services.database.setDocument('tasks', { ...TASK, ...changes }));

  expect(screen.queryAllByRole('button')).toHaveLength(0);
});

it('renders nothing for a fulfillment to an ordinary member', async () => {
  await renderActions({ target: FULFILLMENT_TARGET, role: 'member' });

  expect(screen.queryAllByRole('button')).toHaveLength(0);
});

it('offers only a reminder for overdue work', async () => {
  const { services } = await renderActions();

  await act(async () => services.database.setDocument('tasks', { ...TASK, deadline: NOW - 1 }));

  expect(screen.getByRole('button')).toHaveTextContent('Add reminder');
});

it('explains the permission before requesting it', async () => {
  const { services } = await renderActions();
  services.calendar.getPermission.mockResolvedValueOnce('undetermined');
  await pressControl('Add to calendar');
  expect(services.calendar.requestPermission).not.toHaveBeenCalled();

  await pressControl('Continue');

  expect(listEventTimes(services)).toEqual([TASK.deadline]);
});

it('links to the settings and uses no quota when the permission is denied', async () => {
  const { services } = await renderActions();
  services.calendar.requestPermission.mockResolvedValue(false);

  await pressControl('Add to calendar');
  await pressControl('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(services.commands.runCommand).not.toHaveBeenCalled();
});

it("keeps an expiry's event within its day", async () => {
  const { services } = await renderActions({ target: REWARD_TARGET });

  await pressControl('Add to calendar');

  expect([...services.calendar.events.values()]).toEqual([
    {
      title: '🍿 Expires: Movie night',
      startAt: Date.parse('2027-02-20T23:59'),
      endAt: REWARD.expiresAt,
    },
  ]);
});

it('rejects a fourth item in a free group with the upgrade prompt', async () => {
  const { services } = await renderActions();
  services.commands.runCommand.mockRejectedValueOnce(
    new DomainError('CALENDAR_EXPORT_LIMIT', 'test', { maxCalendarExports: 3 }),
  );

  await pressControl('Add to calendar');

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  expect(listEventTimes(services)).toEqual([]);
});

it('releases the reservation when the event cannot be created', async () => {
  const { services } = await renderActions();
  services.calendar.createEvent.mockRejectedValue(new DomainError('NO_WRITABLE_CALENDAR', 'test'));

  await pressControl('Add to calendar');

  expect(screen.getByText(/no calendar to add to/)).toBeOnTheScreen();
  expect(services.commands.runCommand.mock.calls).toEqual([
    ['reserveCalendarExport', TASK_TARGET],
    ['releaseCalendarExport', TASK_TARGET],
  ]);
});

it('removes the event from "In your calendar"', async () => {
  const { services } = await renderActions();
  await pressControl('Add to calendar');

  await pressControl('In your calendar');
  await pressControl('Remove');

  expect(listEventTimes(services)).toEqual([]);
});

it('adds again an event that was deleted in the calendar app', async () => {
  const { services } = await renderActions();
  await pressControl('Add to calendar');
  services.calendar.events.clear();
  await enterForeground();

  await pressControl('Add to calendar');

  expect(listEventTimes(services)).toEqual([TASK.deadline]);
});

it('proposes tomorrow as the date of a fulfillment', async () => {
  const { services } = await renderActions({ target: FULFILLMENT_TARGET });

  await pressControl('Add to calendar');
  await pressControl('Done');

  expect(listEventTimes(services)).toEqual([Date.parse('2027-02-02T18:00')]);
});

it("moves a fulfillment's event to a newly picked date", async () => {
  const { services } = await renderActions({ target: FULFILLMENT_TARGET });
  await pressControl('Add to calendar');
  await pressControl('Done');

  await pressControl('In your calendar');
  await pressControl('Change date');
  fireEvent.changeText(screen.getAllByLabelText('Fulfillment date').at(-1), '2027-02-06T10:00');
  await pressControl('Done');

  expect(listEventTimes(services)).toEqual([Date.parse('2027-02-06T10:00')]);
});

it('disables Add to calendar offline and says why', async () => {
  const { services } = await renderActions();

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeDisabled();
  expect(screen.getByText('Reconnect to add this to your calendar.')).toBeOnTheScreen();
});

it('gives the offline reason when the calendar icon is pressed', async () => {
  const { services } = await renderActions({ variant: 'icons' });
  await act(async () => services.connectivity.setOnline(false));

  await pressControl('Add to calendar');

  expect(screen.getByTestId('toast')).toHaveTextContent("You're offline. Reconnect to do this.");
});

it('does not say "In your calendar" after the permission is revoked', async () => {
  const { services } = await renderActions();
  await pressControl('Add to calendar');
  services.calendar.getPermission.mockResolvedValue('denied');

  await enterForeground();

  expect(screen.getByRole('button', { name: /calendar/ })).toHaveTextContent('No calendar access');
});

describe('with a reminder', () => {
  it('says when the default reminder of assigned work rings', async () => {
    await renderActions({
      tasks: [{ ...ASSIGNED_TASK, deadline: Date.parse('2027-02-01T19:00') }],
    });

    expect(screen.getByRole('button', { name: 'Rings at 6:00 PM' })).toBeOnTheScreen();
  });

  it("opens the user's own reminder in the editor", async () => {
    const { navigationActions } = await renderActions({ reminders: [buildReminder()] });

    await pressControl('Rings tomorrow');
    await pressControl('Edit reminder');

    expect(navigationActions).toMatchObject([
      { payload: { params: { reminderId: 'reminder-1' } } },
    ]);
  });

  it('says that it is not set when the system rejects it', async () => {
    const { services } = await renderActions({ reminders: [buildReminder()] });
    services.notificationScheduler.schedule.mockRejectedValue(new Error('test'));

    await enterForeground();

    expect(screen.getByRole('button', { name: 'Reminder not set' })).toBeOnTheScreen();
  });
});

describe('on an occurrence', () => {
  const OPTIONS = { tasks: [OCCURRENCE], series: [SERIES] };

  it('adds a reminder to the series', async () => {
    const { navigationActions } = await renderActions(OPTIONS);

    await pressControl('Rings tomorrow');
    await pressControl(/^Add reminder/);

    expect(navigationActions).toMatchObject([{ payload: { params: SERIES_TARGET } }]);
  });

  it.each([
    [/^This one/, TASK_TARGET],
    [/^The whole series/, SERIES_TARGET],
  ])('exports %s as one item', async (label, expectedTarget) => {
    const { services } = await renderActions(OPTIONS);

    await pressControl('Add to calendar');
    await pressControl(label);

    expect(services.commands.runCommand.mock.calls).toEqual([
      ['reserveCalendarExport', expectedTarget],
    ]);
  });
});
