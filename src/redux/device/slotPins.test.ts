import { DAY_MS } from '@tallystar/domain';
import {
  CHILD_USER,
  createSharedDeviceServices,
  TEST_PIN,
} from '../../../tests/support/sharedDevice';
import { startTestDevice } from '../../../tests/support/startTestDevice';
import { TEST_USER } from '../../../tests/support/testServices';

const OTHER_ADULT_USER = { id: 'user-2', email: 'sam@example.com' };

let services, device;

async function enterWrongPins(count) {
  for (let index = 0; index < count; index++) {
    await device.verifyPin('0000');
  }
}

// Each test starts at the parent's lock screen, after a switch from the child.
beforeEach(async () => {
  services = await createSharedDeviceServices({ users: [TEST_USER, CHILD_USER] });
  device = await startTestDevice(services);
  await device.switchAccount(TEST_USER.id);
});

it('stays locked after a wrong PIN', async () => {
  await enterWrongPins(1);

  expect(device.isLocked).toBe(true);
});

it('unlocks with the correct PIN after four wrong ones', async () => {
  await enterWrongPins(4);

  await device.verifyPin(TEST_PIN);

  expect(device.isLocked).toBe(false);
});

it('rejects the correct PIN after five wrong ones and a restart', async () => {
  await enterWrongPins(5);
  await device.restartApp();

  expect(await device.verifyPin(TEST_PIN)).toBe(false);
});

it('accepts the correct PIN after the delay', async () => {
  await enterWrongPins(5);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await device.verifyPin(TEST_PIN)).toBe(true);
});

it.each([DAY_MS, -DAY_MS])('keeps the delay when the clock moves by %d ms', async shiftMs => {
  await enterWrongPins(5);

  jest.setSystemTime(Date.now() + shiftMs);

  expect(await device.verifyPin(TEST_PIN)).toBe(false);
});

it('keeps the delay when the clock moves before a restart', async () => {
  await enterWrongPins(5);
  jest.setSystemTime(Date.now() + DAY_MS);

  await device.restartApp();

  expect(await device.verifyPin(TEST_PIN)).toBe(false);
});

it('accepts the correct PIN one delay after a restart', async () => {
  await enterWrongPins(5);
  await device.restartApp();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await device.verifyPin(TEST_PIN)).toBe(true);
});

it('resets the failure count at an unlock', async () => {
  await enterWrongPins(4);
  await device.verifyPin(TEST_PIN);
  await enterWrongPins(1);

  expect(await device.verifyPin(TEST_PIN)).toBe(true);
});

it('ignores a new PIN while locked', async () => {
  await device.savePin('1111');

  expect(await device.verifyPin('1111')).toBe(false);
});

it('stays locked when the only child signs out and restarts the app', async () => {
  await device.switchAccount(CHILD_USER.id);
  await device.signOut(device.activeSession);

  await device.restartApp();

  expect(device).toMatchObject({ activeAccount: { user: TEST_USER }, isLocked: true });
});

it('removes the PIN of a user who signs in again', async () => {
  await device.signIn(TEST_USER);

  expect(device).toMatchObject({ activeAccount: { user: TEST_USER, pin: null }, isLocked: false });
});

it('stays locked when the sign-in is closed', async () => {
  await device.openSignIn();
  await device.switchAccount(TEST_USER.id);

  expect(device.isLocked).toBe(true);
});

it('keeps crash reporting off at the lock screen', () => {
  expect(services.errorReporter.setEnabled).not.toHaveBeenCalledWith(true);
});

describe('when unlocked', () => {
  beforeEach(() => device.verifyPin(TEST_PIN));

  it('turns crash reporting on', () => {
    expect(services.errorReporter.setEnabled).toHaveBeenLastCalledWith(true);
  });

  it('turns crash reporting off for the child', async () => {
    await device.switchAccount(CHILD_USER.id);

    expect(services.errorReporter.setEnabled).toHaveBeenLastCalledWith(false);
  });

  it('stores another hash for the same PIN', async () => {
    const { hash } = device.activeAccount.pin;

    await device.savePin(TEST_PIN);

    expect(device.activeAccount.pin.hash).not.toBe(hash);
  });

  it('does not store the PIN itself', async () => {
    const record = JSON.parse(await services.secureStore.getItem(`pin.${TEST_USER.id}`));

    expect(Object.values(record)).not.toContain(TEST_PIN);
  });

  it('locks at launch', async () => {
    await device.restartApp();

    expect(device.isLocked).toBe(true);
  });

  it('locks on the return from the sign-in screens', async () => {
    await device.openSignIn();

    await device.returnToPreviousAccount();

    expect(device).toMatchObject({ activeAccount: { user: TEST_USER }, isLocked: true });
  });
});

describe('with automatic locking off', () => {
  beforeEach(async () => {
    await device.verifyPin(TEST_PIN);
    await device.setAutoLock(false);
  });

  it('launches unlocked', async () => {
    await device.restartApp();

    expect(device.isLocked).toBe(false);
  });

  it('launches locked after a switch from the child', async () => {
    await device.switchAccount(CHILD_USER.id);
    await device.switchAccount(TEST_USER.id);

    await device.restartApp();

    expect(device.isLocked).toBe(true);
  });
});

describe('with a new adult who has not chosen a PIN', () => {
  beforeEach(() => device.signIn(OTHER_ADULT_USER));

  it.each([
    ['a restart', () => device.restartApp()],
    ['the idle timeout', () => device.lockIdleAccount()],
    ['a switch', () => device.switchAccount(CHILD_USER.id)],
  ])('signs them out at %s', async (_name, leaveAccount) => {
    await leaveAccount();

    expect(device.listUserIds()).toEqual([TEST_USER.id, CHILD_USER.id]);
  });
});
