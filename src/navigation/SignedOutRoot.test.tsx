import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '../../tests/support/interactions';
import { createAccountServices, renderApp } from '../../tests/support/renderApp';

const REGISTRATION = { Name: ' Maya ', Email: 'maya@example.com', Password: 'correct horse' };

let services;

beforeEach(async () => {
  services = createAccountServices(null);
  await renderApp(services);
});

describe('Sign-in', () => {
  it('signs " Sam@Example.com " in as sam@example.com', async () => {
    await fillFields({ Email: ' Sam@Example.com ', Password: 'secret' });
    await pressControl('Sign in');

    expect(services.auth.signInWithPassword).toHaveBeenCalledWith('sam@example.com', 'secret');
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('names each empty field', async () => {
    await pressControl('Sign in');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it.each([
    ['INVALID_CREDENTIALS', 'Wrong email or password.'],
    ['UNREACHABLE', "We can't reach Tallystar. Check your connection and try again."],
  ])('explains %s and keeps the fields', async (code, expectedMessage) => {
    services.auth.signInWithPassword.mockRejectedValue(new DomainError(code, 'stubbed failure'));

    await fillFields({ Email: 'sam@example.com', Password: 'secret' });
    await pressControl('Sign in');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('secret')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', () => {
    act(() => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  });
});

describe('Sign-up', () => {
  beforeEach(async () => {
    await pressControl('Create an account');
    await fillFields(REGISTRATION);
  });

  it('creates the profile with the trimmed name', async () => {
    await pressControl('Create account');

    expect(services.database.createProfile.mock.calls).toEqual([
      [{ id: 'user-1', email: 'maya@example.com', displayName: 'Maya' }],
    ]);
  });

  it('stays open until the profile exists', async () => {
    let resolveCreation;
    services.database.createProfile.mockReturnValue(
      new Promise(resolve => (resolveCreation = resolve)),
    );

    await pressControl('Create account');
    expect(screen.getByRole('button', { name: 'Create account' })).toBeBusy();

    await act(async () => resolveCreation());
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('takes an email that has an account back to Sign-in', async () => {
    services.auth.registerWithPassword.mockRejectedValue(
      new DomainError('EMAIL_IN_USE', 'stubbed failure'),
    );

    await pressControl('Create account');
    await pressControl('Sign in instead');

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });
});

describe('Forgot password', () => {
  it('sends the reset link to the email typed on Sign-in', async () => {
    await fillFields({ Email: 'sam@example.com' });
    await pressControl('Forgot password?');
    await pressControl('Send reset link');

    expect(services.auth.sendPasswordReset).toHaveBeenCalledWith('sam@example.com');
    expect(screen.getByText(/^If sam@example.com has an account/)).toBeOnTheScreen();
  });
});

describe('Check your email', () => {
  beforeEach(async () => {
    await fillFields({ Email: 'sam@example.com' });
    await pressControl('Email me a sign-in link');
  });

  it('accepts a pasted link in place of the code', async () => {
    await fillFields({ 'Code from the email': 'https://example.com/#code=ABCD2345EFGH6789' });
    await pressControl('Sign in');

    expect(services.auth.signInWithMagicLink).toHaveBeenCalledWith('ABCD2345EFGH6789');
  });

  it('explains an expired code', async () => {
    services.auth.signInWithMagicLink.mockRejectedValue(
      new DomainError('MAGIC_LINK_EXPIRED', 'stubbed failure'),
    );

    await fillFields({ 'Code from the email': 'ABCD-2345-EFGH-6789' });
    await pressControl('Sign in');

    expect(screen.getByText('That link has expired. Ask for a new one.')).toBeOnTheScreen();
  });

  it('sends a new link to the same email', async () => {
    await pressControl('Send a new link');

    expect(services.auth.sendMagicLink.mock.calls).toEqual([
      ['sam@example.com'],
      ['sam@example.com'],
    ]);
  });
});
