import { buildMembership } from '../../../tests/support/buildMembership';
import { buildTask } from '../../../tests/support/buildTask';
import { createGroupServices } from '../../../tests/support/createGroupServices';
import { createTestServices, TEST_USER } from '../../../tests/support/testServices';
import { buildMessageWrite, buildProofPhotoWrite } from '../../../tests/support/writeContents';
import {
  buildActiveMembersQuery,
  buildInviteCodeQuery,
  buildMyMembershipsQuery,
} from '../../queries/groupQueries';
import { appearanceChanged, selectAppearance } from '../appearance/appearanceSlice';
import { draftChanged, selectDraftText } from '../chat/channelsSlice';
import { selectMyMemberships } from '../groups/membershipSelectors';
import { enqueueEntry } from '../outbox/enqueueEntry';
import { selectOutboxEntries } from '../outbox/outboxSelectors';
import { CACHE_SAVE_DELAY_MS } from '../queryCache/queryCacheListeners';
import { selectQueryResults } from '../queryCache/queryCacheSelectors';
import { subscribeToQuery } from '../queryCache/querySubscriptions';
import { exportToCalendar } from '../reminders/calendarExportThunks';
import { selectCorruptItemCount, selectSessionEndReason } from '../session/sessionSlice';
import { startSessionManager } from './sessionManager';

const OTHER_USER = { id: 'user-2', email: 'leo@example.com' };

let services;
let manager;
let session;

const waitForStorage = () => jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
const listKeys = text => [...services.storage.items.keys()].filter(key => key.includes(text));

async function startApp(nextServices) {
  services = nextServices;
  services.connectivity.setOnline(false);
  manager = startSessionManager(services, state => (session = state.activeSession), console.error);
  await waitForStorage();
}

async function restartApp() {
  manager.stop();
  await startApp(createTestServices({ storage: services.storage }));
}

async function emitAuthUser(user) {
  services.auth.setUser(user);
  await waitForStorage();
}

async function emitRevocation(reason) {
  const [, reportRevocation] = services.auth.onSessionRevoked.mock.lastCall;
  reportRevocation(reason);
  await waitForStorage();
}

// Each test starts offline, with a cached group and a queued message of TEST_USER.
beforeEach(async () => {
  await startApp(createGroupServices());
  await emitAuthUser(TEST_USER);
  session.store.dispatch(subscribeToQuery(buildMyMembershipsQuery(TEST_USER.id)));
  session.store.dispatch(subscribeToQuery(buildActiveMembersQuery('group-1')));
  await session.store.dispatch(enqueueEntry(buildMessageWrite('unsent')));
  await waitForStorage();
  services.mediaStore.clearCache.mockClear();
});

afterEach(() => manager.stop());

it("opens the last user's cache before the auth service reports", async () => {
  await restartApp();

  expect(session.user).toEqual(TEST_USER);
  expect(selectMyMemberships(session.store.getState())).toHaveLength(1);
});

it('launches without an error when the storage is full', async () => {
  // redux-persist logs each save that fails.
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  manager.stop();
  services.storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));

  manager = startSessionManager(services, () => {}, onError);
  await emitAuthUser(TEST_USER);
  consoleErrorSpy.mockRestore();

  expect(onError).not.toHaveBeenCalled();
});

it("erases the user's keys, images and photo files at sign-out", async () => {
  await manager.signOut(session);

  expect(listKeys(`users/${TEST_USER.id}`)).toEqual([]);
  expect(services.mediaStore.clearCache).toHaveBeenCalled();
  expect(services.photoPicker.deleteFilesExcept).toHaveBeenLastCalledWith([]);
});

it('deletes the last export at sign-out', async () => {
  await manager.signOut(session);

  expect(services.share.deleteFiles).toHaveBeenCalled();
});

it("shows the next user none of the first user's lists or queued messages", async () => {
  await manager.signOut(session);

  await emitAuthUser(OTHER_USER);

  expect(selectQueryResults(session.store.getState())).toEqual([]);
  expect(selectOutboxEntries(session.store.getState())).toEqual([]);
});

it('keeps unsent items through an expired login of the same user', async () => {
  await emitAuthUser(null);
  await emitAuthUser(TEST_USER);

  expect(selectOutboxEntries(session.store.getState())).toHaveLength(1);
});

it('erases the cached lists and images when the server ends the login', async () => {
  await emitAuthUser(null);

  expect(listKeys('queryResults')).toEqual([]);
  expect(services.mediaStore.clearCache).toHaveBeenCalled();
});

it("erases an expired login's data when another user signs in", async () => {
  await emitAuthUser(null);
  await emitAuthUser(OTHER_USER);

  expect(listKeys(`users/${TEST_USER.id}`)).toEqual([]);
});

it('keeps unsent items after a password change on another device', async () => {
  await emitRevocation('passwordChanged');

  expect(listKeys('outbox')).toHaveLength(1);
});

it("erases the user's keys after a deletion on another device", async () => {
  await emitRevocation('accountDeleted');

  expect(listKeys(TEST_USER.id)).toEqual([]);
});

it('stores loginExpired as the reason when Firebase Auth ends the login', async () => {
  await emitAuthUser(null);

  expect(selectSessionEndReason(session.store.getState())).toBe('loginExpired');
});

it('stores no reason for a sign-out', async () => {
  await manager.signOut(session);

  expect(selectSessionEndReason(session.store.getState())).toBeNull();
});

it("keeps the next user signed in when a deletion's reply arrives late", async () => {
  await emitAuthUser(OTHER_USER);

  await manager.signOut(session, { deletedUserId: TEST_USER.id });

  expect(session.user).toEqual(OTHER_USER);
});

it('keeps the files of queued photos at launch', async () => {
  await session.store.dispatch(enqueueEntry(buildProofPhotoWrite('key-1')));

  await restartApp();

  expect(services.photoPicker.deleteFilesExcept.mock.calls).toEqual([[['photo.jpg']]]);
});

it('keeps the appearance after a sign-out', async () => {
  session.store.dispatch(appearanceChanged({ mode: 'dark' }));
  await waitForStorage();

  await manager.signOut(session);

  expect(selectAppearance(session.store.getState()).mode).toBe('dark');
});

it('ignores a stored appearance with an unknown accent', async () => {
  services.storage.items.set(
    listKeys('appearance')[0],
    JSON.stringify({ mode: '"dark"', accent: '"unknown"' }),
  );

  await restartApp();

  expect(selectAppearance(session.store.getState()).accent).toBe('green');
});

it('counts a corrupt queued item, for the user to be told', async () => {
  services.storage.items.set(listKeys('outbox')[0], '{"id":');

  await restartApp();

  expect(selectCorruptItemCount(session.store.getState())).toBe(1);
});

it("erases a group's cache and queue when the membership ends", async () => {
  services.database.setQueryResult(buildMyMembershipsQuery(TEST_USER.id), []);
  await waitForStorage();

  expect([...listKeys('group-1'), ...listKeys('outbox')]).toEqual([]);
});

describe('with the invite code cached by a creator', () => {
  async function setRole(role) {
    const membership = buildMembership({ groupId: 'group-1', userId: TEST_USER.id, role });
    services.database.setQueryResult(buildMyMembershipsQuery(TEST_USER.id), [membership]);
    await waitForStorage();
  }

  beforeEach(async () => {
    services.database.setQueryResult(buildInviteCodeQuery('group-1'), [{ id: 'ABCD2345' }]);
    session.store.dispatch(subscribeToQuery(buildInviteCodeQuery('group-1')));
    await setRole('creator');
  });

  it('keeps the code when they become an admin', async () => {
    await setRole('admin');

    expect(listKeys('inviteCodes')).toHaveLength(1);
  });

  it('erases the code when they become a member', async () => {
    await setRole('member');

    expect(listKeys('inviteCodes')).toEqual([]);
  });
});

it('keeps a draft that was typed just before the login expired', async () => {
  session.store.dispatch(draftChanged({ groupId: 'group-1', channelId: 'task-1', text: 'Hi' }));

  await emitAuthUser(null);
  await emitAuthUser(TEST_USER);

  expect(selectDraftText(session.store.getState(), 'task-1')).toBe('Hi');
});

it("keeps a closed session from overwriting the device's settings", async () => {
  const closedStore = session.store;
  await manager.signOut(session);

  closedStore.dispatch(appearanceChanged({ mode: 'dark' }));
  await waitForStorage();
  await restartApp();

  expect(selectAppearance(session.store.getState()).mode).toBe('system');
});

describe('with a task in the calendar', () => {
  const getStoredText = () => JSON.stringify([...services.storage.items]);

  beforeEach(async () => {
    const task = buildTask({ id: 'task-1', title: 'Dentist visit' });
    const target = { groupId: 'group-1', targetType: 'taskDeadline', targetId: task.id };
    await session.store.dispatch(exportToCalendar(target, task, Date.now()));
    await waitForStorage();
  });

  it('keeps no task title after a sign-out', async () => {
    await manager.signOut(session);

    expect(getStoredText()).not.toContain('Dentist');
  });

  it("keeps none of the user's ids after the account is deleted", async () => {
    await manager.signOut(session, { deletedUserId: TEST_USER.id });

    expect(getStoredText()).not.toMatch(/user-1|group-1|task-1|event-1/);
  });
});
