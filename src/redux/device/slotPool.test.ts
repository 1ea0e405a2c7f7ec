import { MAX_DEVICE_ACCOUNTS } from '@tallystar/domain';
import {
  CHILD_USER,
  createSharedDeviceServices,
  SIBLING_USER,
} from '../../../tests/support/sharedDevice';
import { startTestDevice, waitForStorage } from '../../../tests/support/startTestDevice';
import { TEST_USER } from '../../../tests/support/testServices';
import { buildMessageWrite, buildProofPhotoWrite } from '../../../tests/support/writeContents';
import { listStoredUserIds } from '../../services/storage/userStorage';
import { appearanceChanged, selectAppearance } from '../appearance/appearanceSlice';
import { enqueueEntry } from '../outbox/enqueueEntry';
import { selectOutboxEntries } from '../outbox/outboxSelectors';
import { selectDeviceAccount } from '../reminders/reminderStatusSlice';
import { selectSessionEndReason } from '../session/sessionSlice';

const NEW_CHILD_USER = { id: 'child-new', email: '' };

let services, device;

const getStore = user => device.getAccount(user).session.store;
const getAuth = user => device.getAccount(user).session.services.auth;
const countEntries = user => selectOutboxEntries(getStore(user).getState()).length;
const signOutUser = user => device.signOut(device.getAccount(user).session);
const addUser = user => device.addAccount(async auth => auth.setUser(user));

describe('with a child in front, offline, and an unsent message of their sibling', () => {
  beforeEach(async () => {
    services = await createSharedDeviceServices();
    services.connectivity.setOnline(false);
    device = await startTestDevice(services);
    await getStore(SIBLING_USER).dispatch(enqueueEntry(buildMessageWrite('Hello')));
  });

  it('keeps the message when every login ends and the child signs in first', async () => {
    [TEST_USER, CHILD_USER, SIBLING_USER].forEach(user => getAuth(user).setUser(null));
    await waitForStorage();

    await addUser(CHILD_USER);
    await addUser(SIBLING_USER);

    expect(countEntries(SIBLING_USER)).toBe(1);
  });

  it("sends the message with the sibling's own login", async () => {
    services.connectivity.setOnline(true);
    await waitForStorage();

    const callCounts = device.accounts.map(
      ({ session }) => session.services.database.createMessage.mock.calls.length,
    );
    expect(callCounts).toEqual([0, 0, 1]);
  });

  it('switches to the session that is already running', async () => {
    const { session } = device.getAccount(SIBLING_USER);

    await device.switchAccount(SIBLING_USER.id);

    expect(device.activeSession).toBe(session);
  });

  it('opens the account that was last in front after a restart', async () => {
    await device.switchAccount(SIBLING_USER.id);

    await device.restartApp();

    expect(device.activeSession.user).toEqual(SIBLING_USER);
  });

  it('applies a new appearance to the next account', async () => {
    getStore(CHILD_USER).dispatch(appearanceChanged({ mode: 'dark' }));

    await device.switchAccount(SIBLING_USER.id);

    expect(selectAppearance(getStore(SIBLING_USER).getState()).mode).toBe('dark');
  });

  it('tells each session whether its notifications must hide their content', () => {
    const values = [TEST_USER, CHILD_USER].map(user =>
      selectDeviceAccount(getStore(user).getState()),
    );

    expect(values).toEqual([
      { accountCount: 3, isLocked: true },
      { accountCount: 3, isLocked: false },
    ]);
  });

  it('erases only the keys of the account that signs out', async () => {
    await signOutUser(CHILD_USER);

    expect((await listStoredUserIds(services.storage)).sort()).toEqual([
      SIBLING_USER.id,
      TEST_USER.id,
    ]);
  });

  it('cancels only the notifications of the account that signs out', async () => {
    const cancelAll = jest.spyOn(services.notificationScheduler, 'cancelAll');

    await signOutUser(CHILD_USER);

    expect(cancelAll.mock.calls).toEqual([[CHILD_USER.id]]);
  });

  it.each([
    ["keeps a photo file through another's sign-out", CHILD_USER, ['photo.jpg']],
    ["deletes a photo file at its owner's sign-out", SIBLING_USER, []],
  ])('%s', async (_title, signedOutUser, expectedFileNames) => {
    await getStore(SIBLING_USER).dispatch(enqueueEntry(buildProofPhotoWrite('key-1')));
    services.photoPicker.deleteFilesExcept.mockClear();

    await signOutUser(signedOutUser);

    expect(services.photoPicker.deleteFilesExcept).toHaveBeenLastCalledWith(expectedFileNames);
  });

  it('opens an account without a PIN after a sign-out', async () => {
    await signOutUser(CHILD_USER);

    expect(device.activeSession.user).toEqual(SIBLING_USER);
  });

  it('keeps the child in front when the login behind them is revoked', async () => {
    const [, reportRevocation] = getAuth(SIBLING_USER).onSessionRevoked.mock.lastCall;

    reportRevocation('devicesSignedOut');
    await waitForStorage();

    expect(device.listUserIds()).toEqual([TEST_USER.id, CHILD_USER.id]);
    expect(device.activeSession.user).toEqual(CHILD_USER);
  });

  it("keeps an expired login's message while another account is added", async () => {
    getAuth(SIBLING_USER).setUser(null);
    await addUser(NEW_CHILD_USER);

    await addUser(SIBLING_USER);

    expect(countEntries(SIBLING_USER)).toBe(1);
  });

  it('adds an account behind the one in front', async () => {
    await addUser(NEW_CHILD_USER);

    expect(device.listUserIds()).toContain(NEW_CHILD_USER.id);
    expect(device.activeSession.user).toEqual(CHILD_USER);
  });

  it('replaces the login of a user who signs in a second time', async () => {
    const firstAuth = getAuth(SIBLING_USER);

    await device.signIn(SIBLING_USER);

    expect(firstAuth.signOut).toHaveBeenCalled();
    expect(device.accounts).toHaveLength(3);
  });

  it('keeps the outbox of a user who signs in a second time', async () => {
    await device.signIn(SIBLING_USER);

    expect(countEntries(SIBLING_USER)).toBe(1);
  });

  it('does not open a login that an interrupted sign-out left in a free slot', async () => {
    services.getSlotServices(3).auth.setUser({ id: 'user-2', email: 'sam@example.com' });

    await device.openSignIn();
    await waitForStorage();

    expect(device.activeSession.user).toBeNull();
  });
});

describe('with 8 accounts', () => {
  const users = Array.from({ length: MAX_DEVICE_ACCOUNTS }, (_, index) => ({
    id: `child-${index}`,
    email: '',
  }));

  beforeEach(async () => {
    device = await startTestDevice(await createSharedDeviceServices({ users }));
  });

  it('rejects adding another', async () => {
    await expect(addUser(NEW_CHILD_USER)).rejects.toMatchObject({ code: 'DEVICE_ACCOUNT_LIMIT' });
  });

  it('ends a ninth login with the reason deviceFull', async () => {
    await device.signIn(NEW_CHILD_USER);

    expect(device.accounts).toHaveLength(MAX_DEVICE_ACCOUNTS);
    expect(selectSessionEndReason(device.activeSession.store.getState())).toBe('deviceFull');
  });

  it('accepts a new pairing of one of them', async () => {
    await expect(addUser(users[5])).resolves.toBeUndefined();
  });

  it('lets one of them sign in again', async () => {
    await device.signIn(users[5]);

    expect(device.activeSession.user).toEqual(users[5]);
  });
});
