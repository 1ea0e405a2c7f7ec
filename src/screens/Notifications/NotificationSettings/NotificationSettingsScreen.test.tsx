import { DomainError } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

let services;

beforeEach(async () => {
  services = createGroupServices();
  await renderScreen(NotificationSettingsScreen, { services });
});

function getTasksSwitch() {
  return screen.getByRole('switch', { name: /^Tasks/ });
}

it('mutes a category, and shows it before the listener confirms', async () => {
  await act(async () => fireEvent.press(getTasksSwitch()));

  expect(services.database.updateProfileList).toHaveBeenCalledWith(
    'user-1',
    'mutedCategories',
    'tasks',
    true,
  );
  expect(getTasksSwitch()).not.toBeChecked();
});

it('unmutes a muted category', async () => {
  act(() => services.database.setDocument('users', { id: 'user-1', mutedCategories: ['tasks'] }));

  await act(async () => fireEvent.press(getTasksSwitch()));

  expect(services.database.updateProfileList).toHaveBeenCalledWith(
    'user-1',
    'mutedCategories',
    'tasks',
    false,
  );
});

it('restores the switch when saving fails', async () => {
  services.database.updateProfileList.mockRejectedValue(new DomainError('UNREACHABLE', 'No route'));

  await act(async () => fireEvent.press(getTasksSwitch()));

  expect(getTasksSwitch()).toBeChecked();
  expect(screen.getByTestId('toast')).toHaveTextContent(/can't reach Tallystar/);
});

it('disables the switches offline, with the reason', () => {
  act(() => services.connectivity.setOnline(false));

  expect(getTasksSwitch()).toBeDisabled();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it.each([
  ['30 min', 30],
  ['Off', null],
])('saves "%s" as the default reminder', async (label, defaultReminderMinutes) => {
  await pressControl(label, 'radio');

  expect(services.database.updateProfile).toHaveBeenCalledWith('user-1', {
    defaultReminderMinutes,
  });
});

describe('quiet hours', () => {
  async function pickStartTime(clockTime) {
    await pressControl(/^Quiet hours/, 'switch');
    await pressControl(/^Quiet from/);
    fireEvent.changeText(screen.getAllByLabelText('Quiet from').at(-1), `2027-02-01T${clockTime}`);
  }

  it('saves a picked start with the initial end of 07:00', async () => {
    await pickStartTime('20:30');

    await pressControl('Done');

    expect(services.database.updateProfile).toHaveBeenLastCalledWith('user-1', {
      quietHours: { startMinute: 20 * 60 + 30, endMinute: 7 * 60 },
    });
  });

  it('rejects a start that equals the end', async () => {
    await pickStartTime('07:00');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});
