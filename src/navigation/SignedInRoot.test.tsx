import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '../../tests/support/interactions';
import { createAccountServices, renderApp, setProfile } from '../../tests/support/renderApp';
import { TEST_USER } from '../../tests/support/testServices';
import { showToast } from '../toast/showToast';

const SIGN_IN_URL = 'https://links.example.com/sign-in#code=ABCD2345EFGH6789';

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

describe('with a missing profile', () => {
  it('asks for a name and creates nothing by itself', async () => {
    const { database } = await renderWithoutProfile();

    expect(screen.getByText("What's your name?")).toBeOnTheScreen();
    expect(database.createProfile).not.toHaveBeenCalled();
  });

  it('shows the terms', async () => {
    await renderWithoutProfile();

    expect(screen.getByText(/you accept the terms of use/)).toBeOnTheScreen();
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

  it('deletes the login on request', async () => {
    const { commands } = await renderWithoutProfile();

    await confirmDeletion();

    expect(commands.runCommand).toHaveBeenCalledWith('deleteAccount', {});
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

it("hides the user's toast when their session ends", async () => {
  const services = createAccountServices(TEST_USER);
  await renderApp(services);
  act(() => showToast({ tone: 'info', title: 'Leo finished Dishes' }));

  await act(() => services.auth.signOut());

  expect(screen.queryByText('Leo finished Dishes')).toBeNull();
});

it.each([
  ['passwordChanged', 'Your password was changed'],
  ['accountDeleted', 'Your account has been deleted'],
])('signs out and explains a revocation with reason=%s', async (reason, expectedText) => {
  const services = createAccountServices(TEST_USER);
  await renderApp(services);
  const [, reportRevocation] = services.auth.onSessionRevoked.mock.lastCall;

  await act(async () => reportRevocation(reason));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
