import { DomainError } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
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
