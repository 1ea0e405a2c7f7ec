import { DomainError } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { fillFields, pressControl } from '../../tests/support/interactions';
import { createAccountServices, renderApp } from '../../tests/support/renderApp';

const REGISTRATION = { Name: ' Maya ', Email: 'maya@example.com', Password: 'correct horse' };
const CODE = 'ABCD2345EFGH6789';

let services;

async function enterCode(text) {
  await pressControl('I have a code');
  await fillFields({ Code: text });
  await pressControl('Continue');
}

function requirePasswordStep(errorCode) {
  services.auth.signInWithMagicLink.mockRejectedValueOnce(
    new DomainError(errorCode, 'stubbed failure', { email: 'sam@example.com' }),
  );
}

beforeEach(async () => {
  services = createAccountServices(null);
  await renderApp(services);
  await pressControl('Sign in');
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

  it("clears the previous attempt's error when a field is invalid", async () => {
    services.auth.signInWithPassword.mockRejectedValue(
      new DomainError('INVALID_CREDENTIALS', 'stubbed failure'),
    );
    await fillFields({ Email: 'sam@example.com', Password: 'secret' });
    await pressControl('Sign in');

    await fillFields({ Password: '' });
    await pressControl('Sign in');

    expect(screen.queryByText('Wrong email or password.')).toBeNull();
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

  it('opens Groups without waiting for the verification email', async () => {
    services.auth.sendMagicLink.mockReturnValue(new Promise(() => {}));

    await pressControl('Create account');

    expect(services.auth.sendMagicLink).toHaveBeenCalledWith('maya@example.com', 'verifyEmail');
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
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

    expect(services.auth.sendMagicLink).toHaveBeenCalledWith('sam@example.com', 'resetPassword');
  });

  it('clears the error of the failed sign-in', async () => {
    services.auth.signInWithPassword.mockRejectedValue(
      new DomainError('INVALID_CREDENTIALS', 'stubbed failure'),
    );
    await fillFields({ Email: 'sam@example.com', Password: 'secret' });
    await pressControl('Sign in');

    await pressControl('Forgot password?');
    await pressControl('Back');

    expect(screen.queryByText('Wrong email or password.')).toBeNull();
  });
});

describe('I have a code', () => {
  it('signs in without asking for the email', async () => {
    await enterCode('abcd-2345-efgh-6789');

    expect(services.auth.signInWithMagicLink).toHaveBeenCalledWith(CODE, {});
  });

  it('signs a managed member in with a pairing code', async () => {
    await enterCode('abcd-2345-efgh');

    expect(services.auth.signInWithPairingCode).toHaveBeenCalledWith('ABCD2345EFGH');
  });

  it('asks for the new password of a reset code', async () => {
    requirePasswordStep('NEW_PASSWORD_REQUIRED');
    await enterCode(CODE);

    await fillFields({ 'New password': 'new secret' });
    await pressControl('Save and sign in');

    expect(services.auth.resetPassword).toHaveBeenCalledWith({
      email: 'sam@example.com',
      code: CODE,
      newPassword: 'new secret',
    });
  });
});

describe('a code for an unverified account with a password', () => {
  beforeEach(async () => {
    requirePasswordStep('PASSWORD_DECISION_REQUIRED');
    await enterCode(CODE);
  });

  it('verifies the email in a session opened by that password', async () => {
    await fillFields({ 'Current password': 'secret' });
    await pressControl('Keep it and sign in');

    expect(services.auth.signInWithPassword).toHaveBeenCalledWith('sam@example.com', 'secret');
    expect(services.auth.reauthenticateWithMagicLink).toHaveBeenCalledWith(CODE);
  });

  it('disables the password after a confirmation', async () => {
    await pressControl('Continue without a password');
    await pressControl('Turn it off and sign in');

    expect(services.auth.signInWithMagicLink).toHaveBeenLastCalledWith(CODE, {
      shouldDisablePassword: true,
    });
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

    expect(services.auth.signInWithMagicLink).toHaveBeenCalledWith(CODE, {
      expectedEmail: 'sam@example.com',
    });
  });

  it.each([
    ['an expired', {}, /^The code in that email has expired/],
    ['a superseded', { reason: 'superseded' }, /stopped working when you used a newer one/],
  ])('explains %s code', async (_, details, expectedMessage) => {
    services.auth.signInWithMagicLink.mockRejectedValue(
      new DomainError('MAGIC_LINK_EXPIRED', 'stubbed failure', details),
    );

    await fillFields({ 'Code from the email': 'ABCD-2345-EFGH-6789' });
    await pressControl('Sign in');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends a new link to the same email', async () => {
    await pressControl('Send a new link');

    expect(services.auth.sendMagicLink.mock.calls).toEqual([
      ['sam@example.com', 'signIn'],
      ['sam@example.com', 'signIn'],
    ]);
  });
});
