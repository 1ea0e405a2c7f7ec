import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillFields, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { createTestServices } from '../../../../tests/support/testServices';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import { DeleteAccountScreen } from './DeleteAccountScreen';

function renderDeleteAccount(membershipOptions) {
  return renderScreen(DeleteAccountScreen, { services: createGroupServices(membershipOptions) });
}

async function confirmWithPassword() {
  await pressControl('Delete account');
  await fillFields({ 'Current password': 'secret' });
  await pressControl('Delete account');
}

async function confirmWithCode(code) {
  await pressControl('Delete account');
  await pressControl('Use an email link instead');
  await pressControl('Email me a link');
  await fillFields({ 'Code from the email': code });
  await pressControl('Delete account');
}

it('is disabled for the creator of a group, with the reason', async () => {
  await renderDeleteAccount({ role: 'creator' });

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  expect(screen.getByText('Transfer or delete 1 group first')).toBeOnTheScreen();
});

it('is disabled offline', async () => {
  const { services } = await renderDeleteAccount();

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

it('asks for the new creator of a group to transfer', async () => {
  await renderDeleteAccount({ role: 'creator' });

  await pressControl('Transfer Home');

  expect(screen.getByLabelText('Choose the new creator')).toHaveTextContent(/Leo/);
});

it('leads to the settings of a group to delete', async () => {
  const { navigationActions } = await renderDeleteAccount({ role: 'creator' });

  await pressControl('Delete group Home');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'GroupSettings', params: { groupId: 'group-1' } } },
  ]);
});

it('does not offer to delete a group that failed to load', async () => {
  const services = createTestServices();
  const membership = buildMembership({ role: 'creator' });
  services.database.setQueryResult(buildMyMembershipsQuery('user-1'), [membership]);
  await renderScreen(DeleteAccountScreen, { services });

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText("A group didn't load")).toBeOnTheScreen();
  expect(screen.queryByText('Delete group')).toBeNull();
});

it('names the balance that the user gives up', async () => {
  await renderDeleteAccount({ starBalance: 85 });

  expect(screen.getByText('You give up 85 stars.')).toBeOnTheScreen();
});

it('deletes nothing after a wrong password', async () => {
  const { services } = await renderDeleteAccount();
  services.auth.reauthenticateWithPassword.mockRejectedValue(
    new DomainError('INVALID_CREDENTIALS', 'stubbed failure'),
  );

  await confirmWithPassword();

  expect(screen.getByText('Wrong password.')).toBeOnTheScreen();
  expect(services.commands.runCommand).not.toHaveBeenCalled();
});

it('deletes the account and signs out after a fresh link', async () => {
  const { services, signOut } = await renderDeleteAccount();

  await confirmWithCode('abcd 2345 efgh 6789');

  expect(services.auth.reauthenticateWithMagicLink).toHaveBeenCalledWith('ABCD2345EFGH6789');
  expect(services.commands.runCommand).toHaveBeenCalledWith('deleteAccount', {});
  expect(signOut).toHaveBeenCalledTimes(1);
});

it('retries after a timeout without reauthenticating, since the login may be gone', async () => {
  const { services, signOut } = await renderDeleteAccount();
  services.commands.runCommand.mockRejectedValueOnce(new DomainError('TIMEOUT', 'stubbed failure'));
  await confirmWithPassword();

  await pressControl('Delete account');

  expect(services.auth.reauthenticateWithPassword).toHaveBeenCalledTimes(1);
  expect(signOut).toHaveBeenCalledTimes(1);
});

it('asks for the password again when the server finds the sign-in too old', async () => {
  const { services } = await renderDeleteAccount();
  services.commands.runCommand.mockRejectedValue(
    new DomainError('RECENT_SIGN_IN_REQUIRED', 'stubbed failure'),
  );

  await confirmWithPassword();

  expect(screen.getByLabelText('Current password')).toHaveDisplayValue('');
});

it('signs out when the reply is lost but the login is gone', async () => {
  const { services, signOut } = await renderDeleteAccount();
  services.commands.runCommand.mockRejectedValue(new DomainError('UNREACHABLE', 'stubbed failure'));
  services.auth.verifyLogin.mockRejectedValue(
    new DomainError('UNAUTHENTICATED', 'stubbed failure'),
  );

  await confirmWithPassword();

  expect(signOut).toHaveBeenCalledWith({ deletedUserId: 'user-1' });
});

it('says that the deletion may have gone through when the server is unreachable', async () => {
  const { services } = await renderDeleteAccount();
  services.commands.runCommand.mockRejectedValue(new DomainError('UNREACHABLE', 'stubbed failure'));

  await confirmWithPassword();

  expect(screen.getByText(/can't tell if that went through/)).toBeOnTheScreen();
});
