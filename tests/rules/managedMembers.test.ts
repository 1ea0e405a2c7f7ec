import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  deleteField,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getReference, PAIRED_AT, runQuery, seedDocuments } from './support/rulesEnvironment';

const USER_ID = 'managedMember';
const PROFILE_PATH = `users/${USER_ID}`;
const MEMBERSHIP_PATH = `memberships/group1_${USER_ID}`;
const MEMBERSHIP = {
  groupId: 'group1',
  userId: USER_ID,
  role: 'member',
  status: 'active',
  isManaged: true,
};

const readDocument = path => getDoc(getReference(USER_ID, path));
const writeDocument = (path, fields) => setDoc(getReference(USER_ID, path), fields);
const updateFields = (path, fields) => updateDoc(getReference(USER_ID, path), fields);
const deleteDocument = path => deleteDoc(getReference(USER_ID, path));

function createMessage() {
  return writeDocument('messages/message1', {
    groupId: 'group1',
    channelType: 'group',
    channelId: 'group1',
    senderId: USER_ID,
    text: 'Done!',
    imageKey: null,
    sentAt: serverTimestamp(),
  });
}

function revokeSessions(revokedAt) {
  const sessionsRevokedAt = Timestamp.fromMillis(revokedAt);
  return seedDocuments({
    [`sessionRevocations/${USER_ID}`]: { sessionsRevokedAt },
    [MEMBERSHIP_PATH]: { ...MEMBERSHIP, sessionsRevokedAt },
  });
}

beforeEach(() =>
  seedDocuments({
    [PROFILE_PATH]: { displayName: 'Mia', email: null, isManaged: true },
    [MEMBERSHIP_PATH]: MEMBERSHIP,
  }),
);

it.each([
  ['clear isManaged', () => updateFields(PROFILE_PATH, { isManaged: deleteField() })],
  ['change their name', () => updateFields(PROFILE_PATH, { displayName: 'Boss' })],
  ['add an email', () => updateFields(PROFILE_PATH, { email: 'mia@example.com' })],
  ['delete their profile', () => deleteDocument(PROFILE_PATH)],
  ['become an admin', () => updateFields(MEMBERSHIP_PATH, { role: 'admin' })],
  ['leave their group', () => deleteDocument(MEMBERSHIP_PATH)],
  [
    'join a group',
    () => writeDocument(`memberships/group2_${USER_ID}`, { ...MEMBERSHIP, groupId: 'group2' }),
  ],
  ['create a group', () => writeDocument('groups/group3', { creatorId: USER_ID })],
  ['subscribe', () => writeDocument(`entitlements/${USER_ID}`, { active: true })],
  [
    'read the invite code',
    () => runQuery(USER_ID, 'inviteCodes', where('groupId', '==', 'group1')),
  ],
])('denies a managed member the request to %s', (_, sendRequest) => assertFails(sendRequest()));

describe.each([
  ['getting the profile', () => readDocument(PROFILE_PATH)],
  ['muting a category', () => updateFields(PROFILE_PATH, { mutedCategories: ['tasks'] })],
  ['getting a task', () => readDocument('tasks/task1')],
  ['creating a message', createMessage],
])('%s', (_, sendRequest) => {
  it('is allowed to a device that paired after a revocation', async () => {
    await revokeSessions(PAIRED_AT - 1000);

    await assertSucceeds(sendRequest());
  });

  it('is denied to a device that paired before a revocation, despite a later auth_time', async () => {
    await revokeSessions(PAIRED_AT + 1000);

    await assertFails(sendRequest());
  });
});

it("denies an admin a write to a managed member's profile", () =>
  assertFails(updateDoc(getReference('admin', PROFILE_PATH), { mutedCategories: ['tasks'] })));

it("denies an admin the group's pairing codes", () =>
  assertFails(runQuery('admin', 'pairingCodes', where('groupId', '==', 'group1'))));

it('denies a new profile that names a managedGroupId', () =>
  assertFails(
    setDoc(getReference('member', 'users/member'), {
      displayName: 'Sam',
      email: 'member@example.com',
      createdAt: serverTimestamp(),
      managedGroupId: 'group1',
    }),
  ));
