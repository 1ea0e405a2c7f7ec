import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import {
  buildReminder,
  createReminderServices,
  enterForeground,
  FULFILLMENT_TARGET,
  OCCURRENCE,
  REMINDERS_QUERY,
  renderWithReconciler,
  SERIES,
  setTasks,
  TASK,
} from '../../../../tests/support/reminderFixtures';
import { RemindersScreen } from './RemindersScreen';

function renderReminders(reminders = [buildReminder()]) {
  return renderWithReconciler(RemindersScreen, {
    services: createReminderServices({ reminders }),
  });
}

it('offers Add reminder when there is none', async () => {
  const { navigationActions } = await renderReminders([]);

  await pressControl('Add reminder');

  expect(navigationActions).toMatchObject([{ payload: { name: 'ReminderEditor' } }]);
});

it('shows a skeleton until the targets have loaded', async () => {
  const services = createGroupServices();
  services.database.setQueryResult(REMINDERS_QUERY, [buildReminder()]);

  await renderWithReconciler(RemindersScreen, { services });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('lists each reminder with its target, repeat and next time, soonest first', async () => {
  await renderReminders([
    buildReminder({ id: 'passed', offsetMinutes: 10_080 }),
    buildReminder({ id: 'later', offsetMinutes: 90, repeat: 'daily' }),
    buildReminder({ id: 'sooner', ...FULFILLMENT_TARGET, offsetMinutes: 1440 }),
  ]);

  const [first, second, third] = screen.getAllByRole('button', { name: /Home/ });
  expect(first).toHaveAccessibleName(
    'Pocket money, Home · Redeemed today, 8:00 AM, 1 day after, Tomorrow, 8:00 AM',
  );
  expect(second).toHaveAccessibleName(/90 minutes before, then daily, Tomorrow, 4:30 PM$/);
  expect(third).toHaveAccessibleName(/1 week before, Time passed$/);
});

it('opens a reminder in the editor', async () => {
  const { navigationActions } = await renderReminders();

  await pressControl(/^Clean the kitchen/);

  expect(navigationActions).toMatchObject([{ payload: { params: { reminderId: 'reminder-1' } } }]);
});

it('deletes a reminder after a confirmation', async () => {
  const { services } = await renderReminders();

  await pressControl('Delete reminder for Clean the kitchen');
  await pressControl('Delete');

  expect(services.database.deleteReminder.mock.calls).toEqual([['reminder-1']]);
});

it('shows why a deletion failed', async () => {
  const { services } = await renderReminders();
  services.database.deleteReminder.mockRejectedValue(new DomainError('UNREACHABLE', 'test'));

  await pressControl('Delete reminder for Clean the kitchen');
  await pressControl('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/can't reach Tallystar/);
});

it('marks reminders off, with a settings link, when the permission is denied', async () => {
  const { services } = await renderReminders();
  services.notificationScheduler.access.isGranted = false;
  await enterForeground();

  await pressControl('Open settings');

  expect(screen.getByText(/^Off/)).toBeOnTheScreen();
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('links to the alarm settings when Android alarms are inexact', async () => {
  const { services } = await renderReminders();
  services.notificationScheduler.access.hasExactAlarms = false;
  await enterForeground();

  await pressControl('Open settings');

  expect(services.notificationScheduler.openAlarmSettings).toHaveBeenCalledTimes(1);
});

it('lists the default reminder of an assigned series', async () => {
  const services = createReminderServices({ tasks: [OCCURRENCE], series: [SERIES] });

  await renderWithReconciler(RemindersScreen, { services });

  expect(screen.getByRole('button', { name: /Clean the kitchen/ })).toHaveAccessibleName(
    'Clean the kitchen, Home · Every day, 6:00 PM, 1 hour before · default, Tomorrow, 5:00 PM',
  );
});

it('omits the reminder of missed work', async () => {
  const { services } = await renderReminders();

  await act(async () =>
    setTasks(services, [{ ...TASK, enrolledUserIds: [], missedUserIds: ['user-1'] }]),
  );

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

describe('when the system rejects a notification', () => {
  beforeEach(async () => {
    const { services } = await renderReminders();
    services.notificationScheduler.schedule.mockRejectedValueOnce(new Error('test'));
    await enterForeground();
  });

  it('marks its reminder as not set', () => {
    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });

  it('sets it on Try again', async () => {
    await pressControl('Try again');

    expect(screen.getByText('Tomorrow, 5:00 PM')).toBeOnTheScreen();
  });
});
