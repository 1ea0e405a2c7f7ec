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

const SIGN_IN_URL = 'https://links.example.com/sign-in#code=ABCD2345EFGH6789';

describe('while signed out', () => {
  it('signs in with the link that launched the app', async () => {
    const services = createAccountServices(null);
    setProfile(services, TEST_PROFILE);

    await renderApp(services, { initialUrl: SIGN_IN_URL });

    expect(services.auth.signInWithMagicLink.mock.calls).toEqual([['ABCD2345EFGH6789', {}]]);
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('sends one request for a link that arrives twice', async () => {
    const services = createAccountServices(null);
    const { emitUrl } = await renderApp(services);

    await emitUrl(SIGN_IN_URL);
    await emitUrl(SIGN_IN_URL);

    expect(services.auth.signInWithMagicLink).toHaveBeenCalledTimes(1);
  });

  it('does not handle the launch link again after a sign-out', async () => {
    const services = createAccountServices(null);
    await renderApp(services, { initialUrl: SIGN_IN_URL });

    await act(() => services.auth.signOut());

    expect(services.auth.signInWithMagicLink).toHaveBeenCalledTimes(1);
  });

  it('ignores a sign-in code in a tallystar:// link', async () => {
    const services = createAccountServices(null);

    await renderApp(services, { initialUrl: 'tallystar://sign-in?code=ABCD2345EFGH6789' });

    expect(services.auth.signInWithMagicLink).not.toHaveBeenCalled();
  });

  it('expects the address that Check your email names', async () => {
    const services = createAccountServices(null);
    const { emitUrl } = await renderApp(services);
    await pressControl('Sign in');
    await fillFields({ Email: 'sam@example.com' });
    await pressControl('Email me a sign-in link');

    await emitUrl(SIGN_IN_URL);

    expect(services.auth.signInWithMagicLink).toHaveBeenCalledWith('ABCD2345EFGH6789', {
      expectedEmail: 'sam@example.com',
    });
  });

  it.each([
    ['MAGIC_LINK_USED', 'That link has already been used. Ask for a new one.'],
    ['MAGIC_LINK_INVALID', "We don't recognize that link. Ask for a new one."],
  ])('explains %s without mentioning a code', async (errorCode, expectedMessage) => {
    const services = createAccountServices(null);
    services.auth.signInWithMagicLink.mockRejectedValue(
      new DomainError(errorCode, 'stubbed failure'),
    );

    await renderApp(services, { initialUrl: SIGN_IN_URL });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('signs in after reconnecting with a link that was opened offline', async () => {
    const services = createAccountServices(null);
    const { emitUrl } = await renderApp(services);
    act(() => services.connectivity.setOnline(false));
    await emitUrl(SIGN_IN_URL);

    await act(async () => services.connectivity.setOnline(true));

    expect(services.auth.signInWithMagicLink).toHaveBeenCalledTimes(1);
  });

  it('retries a link after the service was unreachable', async () => {
    const services = createAccountServices(null);
    setProfile(services, TEST_PROFILE);
    services.auth.signInWithMagicLink.mockRejectedValueOnce(
      new DomainError('UNREACHABLE', 'stubbed failure'),
    );
    await renderApp(services, { initialUrl: SIGN_IN_URL });

    await pressControl('Try again');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });
});

describe('while signed in', () => {
  it('keeps the account and says so', async () => {
    const services = createAccountServices(TEST_USER);
    const { emitUrl } = await renderApp(services);

    await emitUrl(SIGN_IN_URL);

    expect(services.auth.signInWithMagicLink).not.toHaveBeenCalled();
    expect(screen.getByText("You're already signed in as maya@example.com")).toBeOnTheScreen();
  });

  it('verifies an unverified email', async () => {
    const services = createAccountServices(TEST_USER);
    services.auth.isEmailVerified.mockResolvedValue(false);
    const { emitUrl } = await renderApp(services);

    await emitUrl(SIGN_IN_URL);

    expect(services.auth.reauthenticateWithMagicLink).toHaveBeenCalledWith('ABCD2345EFGH6789');
    expect(screen.getByText('Email confirmed')).toBeOnTheScreen();
  });

  it('keeps an account whose login is restored after the link arrives', async () => {
    const services = createAccountServices(undefined);
    await renderApp(services, { initialUrl: SIGN_IN_URL });

    await act(async () => services.auth.setUser(TEST_USER));

    expect(services.auth.signInWithMagicLink).not.toHaveBeenCalled();
  });

  it('fills an open reauthentication prompt without submitting it', async () => {
    const services = createAccountServices(TEST_USER);
    const { emitUrl } = await renderApp(services);
    await act(async () => rootNavigationRef.navigate('DeleteAccount'));
    await pressControl('Delete account');

    await emitUrl(SIGN_IN_URL);

    expect(screen.getByLabelText('Code from the email')).toHaveDisplayValue('ABCD-2345-EFGH-6789');
    expect(services.auth.reauthenticateWithMagicLink).not.toHaveBeenCalled();
  });
});
