import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '../../tests/support/interactions';
import {
  createAccountServices,
  renderApp,
  setProfile,
  TEST_PROFILE,
} from '../../tests/support/renderApp';
import { TEST_USER } from '../../tests/support/testServices';
import { rootNavigationRef } from '../routes/navigationRef';

const SIGN_IN_URL = 'tallystar://sign-in?code=ABCD2345EFGH6789';

async function renderWithoutProfile(user = TEST_USER) {
  const services = createAccountServices(user);
  setProfile(services, null);
  await renderApp(services);
  return services;
}

async function confirmDeletion() {
  await pressControl('Delete account');
  await fillFields({ 'Current password': 'secret' });
  await pressControl('Delete account');
}

it('opens Groups without waiting for the profile', async () => {
  await renderApp(createAccountServices(TEST_USER));

  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
});

it('waits for the profile after a sign-in by link', async () => {
  await renderApp(createAccountServices(null), { initialUrl: SIGN_IN_URL });

  expect(screen.getByText('Signing you in…')).toBeOnTheScreen();
});

it('keeps Delete account open while the deletion removes the profile', async () => {
  const services = createAccountServices(TEST_USER);
  setProfile(services, TEST_PROFILE);
  services.commands.runCommand.mockReturnValue(new Promise(() => {}));
  await renderApp(services);
  await act(async () => rootNavigationRef.navigate('DeleteAccount'));
  await confirmDeletion();

  await act(async () => setProfile(services, null));

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeBusy();
});

describe('with a missing profile', () => {
  it('asks for a name and creates nothing by itself', async () => {
    const { database } = await renderWithoutProfile();

    expect(screen.getByText("What's your name?")).toBeOnTheScreen();
    expect(database.createProfile).not.toHaveBeenCalled();
  });

  it('creates the profile with the typed name', async () => {
    const { database } = await renderWithoutProfile();

    await fillFields({ Name: 'Noor' });
    await pressControl('Continue');

    expect(database.createProfile).toHaveBeenCalledWith({ ...TEST_USER, displayName: 'Noor' });
  });

  it('creates no profile for a login that another device has deleted', async () => {
    const { auth, database } = await renderWithoutProfile();
    auth.verifyLogin.mockRejectedValue(new DomainError('UNAUTHENTICATED', 'stubbed failure'));

    await fillFields({ Name: 'Noor' });
    await pressControl('Continue');

    expect(database.createProfile).not.toHaveBeenCalled();
  });

  it('keeps the name of an interrupted sign-up', async () => {
    const { database } = await renderWithoutProfile(null);
    database.createProfile.mockRejectedValue(new DomainError('UNREACHABLE', 'stubbed failure'));

    await pressControl('Create an account');
    await fillFields({ Name: 'Noor', Email: 'noor@example.com', Password: 'correct horse' });
    await pressControl('Create account');

    expect(screen.getByText("What's your name?")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
  });

  it('finishes an interrupted deletion', async () => {
    const { commands } = await renderWithoutProfile();

    await confirmDeletion();

    expect(commands.runCommand).toHaveBeenCalledWith('deleteAccount', {});
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('after a link has invalidated the password', () => {
  let services;

  beforeEach(async () => {
    services = createAccountServices(null);
    setProfile(services, TEST_PROFILE);
    services.auth.signInWithMagicLink.mockImplementation(async () => {
      services.auth.setUser(TEST_USER);
      return { shouldOfferNewPassword: true };
    });
    await renderApp(services, { initialUrl: SIGN_IN_URL });
  });

  it('offers to set a new one', async () => {
    await pressControl('Set a password');

    expect(screen.getByLabelText('New password')).toBeOnTheScreen();
  });

  it('makes no offer to the next user', async () => {
    await act(() => services.auth.signOut());
    await act(async () => services.auth.setUser({ id: 'user-2', email: 'leo@example.com' }));

    expect(screen.queryByText('Set a new password?')).toBeNull();
  });
});
