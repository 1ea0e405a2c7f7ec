import { IDLE_LOCK_TIMEOUT_MS, MINUTE_MS } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { setAppState } from '../../tests/support/appState';
import { fillField, pressControl } from '../../tests/support/interactions';
import {
  enterPin,
  getRouteName,
  openSwitcher,
  renderSharedDevice,
} from '../../tests/support/renderSharedDevice';
import { CHILD_USER, SIBLING_USER } from '../../tests/support/sharedDevice';
import { TEST_USER } from '../../tests/support/testServices';
import { rootNavigationRef } from '../routes/navigationRef';
import { showToast } from '../toast/showToast';

const LOCK_TEXT = 'Enter your PIN.';
const SIGN_IN_URL = 'https://links.example.com/sign-in#code=ABCD2345ABCD2345';

let services;

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

function pressNotification({ id: userId }) {
  const notification = { id: 'notification-1', userId, route: { name: 'Outbox' } };
  return act(async () => services.notificationScheduler.pressNotification(notification));
}

async function returnAfterIdleTimeout() {
  await setAppState('background');
  jest.setSystemTime(Date.now() + IDLE_LOCK_TIMEOUT_MS);
  await setAppState('active');
}

describe('with a child in front', () => {
  beforeEach(async () => {
    services = await renderSharedDevice();
  });

  it("opens a sibling's Today in two taps", async () => {
    await openSwitcher();
    await pressControl(/^Mia/);

    expect(getRouteName()).toBe('Today');
    expect(screen.getByText('Mia')).toBeOnTheScreen();
  });

  it("mounts none of the parent's screens before their PIN", async () => {
    await openSwitcher();
    await pressControl('Maya, PIN');

    expect(screen.getByText(LOCK_TEXT)).toBeOnTheScreen();
    expect(rootNavigationRef.isReady()).toBe(false);
  });

  it('returns to the child on Back from the lock screen', async () => {
    await pressNotification(TEST_USER);

    await pressControl('Back');

    expect(screen.getByText('Leo')).toBeOnTheScreen();
  });

  it("passes no link to the parent's login before their PIN", async () => {
    services.auth.isEmailVerified.mockResolvedValue(false);
    await pressNotification(TEST_USER);

    await act(async () => services.incomingLinks.emitUrl(SIGN_IN_URL));
    expect(services.auth.reauthenticateWithMagicLink).not.toHaveBeenCalled();

    await enterPin();
    expect(services.auth.reauthenticateWithMagicLink).toHaveBeenCalled();
  });

  it('names the delay after five wrong PINs', async () => {
    await pressNotification(TEST_USER);

    await enterPin('0000'.repeat(5));

    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });

  it("opens a sibling's notification at once", async () => {
    await pressNotification(SIBLING_USER);

    expect(getRouteName()).toBe('Outbox');
  });

  it("opens the parent's notification after their PIN", async () => {
    await pressNotification(TEST_USER);

    await enterPin();

    expect(getRouteName()).toBe('Outbox');
  });

  it("drops the parent's notification when the child returns", async () => {
    await pressNotification(TEST_USER);

    await pressControl('Back');

    expect(getRouteName()).toBe('Today');
  });

  it('names a sibling whose login has ended', async () => {
    await act(async () => services.getSlotServices(2).auth.setUser(null));

    expect(screen.getByText('Mia was signed out on this device')).toBeOnTheScreen();
  });

  it('makes an adult who signs in choose a PIN', async () => {
    await openSwitcher();
    await pressControl('Add someone');

    await act(async () =>
      services.getSlotServices(3).auth.setUser({ id: 'user-2', email: 'sam@example.com' }),
    );

    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  });
});

describe('with the parent unlocked, on Profile', () => {
  beforeEach(async () => {
    services = await renderSharedDevice({ lastUser: TEST_USER });
    await enterPin();
    await pressControl('Profile', 'tab');
  });

  it('locks after 5 minutes without use', async () => {
    await advanceTime(IDLE_LOCK_TIMEOUT_MS);

    expect(screen.getByText(LOCK_TEXT)).toBeOnTheScreen();
    expect(rootNavigationRef.isReady()).toBe(false);
  });

  it('restarts the 5 minutes at a touch', async () => {
    await advanceTime(4 * MINUTE_MS);
    screen.getByTestId('idle-lock').props.onStartShouldSetResponderCapture();

    await advanceTime(4 * MINUTE_MS);

    expect(screen.queryByText(LOCK_TEXT)).toBeNull();
  });

  it('restarts the 5 minutes when the user types', async () => {
    act(() => rootNavigationRef.navigate('ChangePassword'));
    await advanceTime(4 * MINUTE_MS);
    await fillField('New password', 'a');

    await advanceTime(4 * MINUTE_MS);

    expect(screen.queryByText(LOCK_TEXT)).toBeNull();
  });

  it('returns to the same screen after an idle lock', async () => {
    await returnAfterIdleTimeout();

    await enterPin();

    expect(getRouteName()).toBe('Profile');
  });

  it('opens a notification that was pressed during an idle lock', async () => {
    await returnAfterIdleTimeout();
    await pressNotification(TEST_USER);

    await enterPin();

    expect(getRouteName()).toBe('Outbox');
  });

  it("removes the parent's toast at a switch", async () => {
    act(() => showToast({ tone: 'info', title: 'Leo finished Dishes', onPress: jest.fn() }));

    await pressNotification(CHILD_USER);

    expect(screen.queryByText('Leo finished Dishes')).toBeNull();
  });

  it('signs out only after the PIN', async () => {
    await pressControl('Sign out');
    await pressControl('Sign out');
    expect(services.auth.signOut).not.toHaveBeenCalled();

    await enterPin();

    expect(services.auth.signOut).toHaveBeenCalled();
  });

  it('offers no removal of a required PIN', async () => {
    await pressControl(/^Your PIN/);
    await enterPin();

    expect(screen.getByText('Change PIN')).toBeOnTheScreen();
    expect(screen.queryByText('Remove PIN')).toBeNull();
  });
});

describe('when a parent without a PIN adds someone', () => {
  beforeEach(async () => {
    services = await renderSharedDevice({ users: [TEST_USER], lastUser: TEST_USER });
    await openSwitcher();
    await pressControl('Add someone');
  });

  it('shows the signed-out screens once they have chosen one', async () => {
    await enterPin('1357');
    await enterPin('1357');

    expect(screen.getByRole('button', { name: 'Close sign-in' })).toBeOnTheScreen();
  });

  it('starts over when the two entries differ', async () => {
    await enterPin('1357');
    await enterPin('1358');

    expect(screen.getByText(/Those didn't match/)).toBeOnTheScreen();
  });
});
