import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { createTestServices } from '../../../../tests/support/testServices';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { pushRoute } from '../../../routes/pushRoute';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitNewPassword(services, password) {
  await renderScreen(ChangePasswordScreen, { services });
  await fillFields({ 'New password': password });
  await pressControl('Save password');
}

it('rejects a password of 7 characters', async () => {
  await submitNewPassword(createTestServices(), '1234567');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('saves the new password after confirming the current one', async () => {
  const services = createTestServices();
  await submitNewPassword(services, 'new secret');

  await fillFields({ 'Current password': 'old secret' });
  await pressControl('Confirm and save');

  expect(services.auth.reauthenticateWithPassword).toHaveBeenCalledWith('old secret');
  expect(services.auth.changePassword.mock.calls).toEqual([['new secret']]);
});

it('sets a first password without a prompt after a recent sign-in', async () => {
  const services = createTestServices();
  services.auth.hasKnownPassword.mockResolvedValue(false);

  await submitNewPassword(services, 'new secret');

  expect(services.auth.changePassword).toHaveBeenCalledWith('new secret');
});

it('asks a user without a password for a link when their sign-in is too old', async () => {
  const services = createTestServices();
  services.auth.hasKnownPassword.mockResolvedValue(false);
  services.auth.changePassword.mockRejectedValue(
    new DomainError('RECENT_SIGN_IN_REQUIRED', 'stubbed failure'),
  );

  await submitNewPassword(services, 'new secret');

  expect(screen.getByRole('button', { name: 'Email me a link' })).toBeOnTheScreen();
});

it('does not close a screen that opened while the password was being saved', async () => {
  const services = createTestServices();
  let resolveSave;
  services.auth.hasKnownPassword.mockResolvedValue(false);
  services.auth.changePassword.mockReturnValue(new Promise(resolve => (resolveSave = resolve)));
  await submitNewPassword(services, 'new secret');
  await act(async () => pushRoute({ name: 'ScreenUnderTest', params: { taskId: 'task-1' } }));

  await act(async () => resolveSave());

  expect(rootNavigationRef.getCurrentRoute().params).toEqual({ taskId: 'task-1' });
});
