import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getDoc, serverTimestamp, setDoc, Timestamp, where } from 'firebase/firestore';
import { getReference, runQuery, seedDocuments, SIGNED_IN_AT } from './support/rulesEnvironment';

const PROFILE = { displayName: 'Sam', email: 'admin@example.com', createdAt: serverTimestamp() };

function revokeSessions(revokedAt) {
  const sessionsRevokedAt = Timestamp.fromMillis(revokedAt);
  return seedDocuments({
    'sessionRevocations/admin': { sessionsRevokedAt },
    'memberships/group1_admin': { role: 'admin', status: 'active', sessionsRevokedAt },
  });
}

describe.each([
  ['getting the group', () => getDoc(getReference('admin', 'groups/group1'))],
  ['listing messages', () => runQuery('admin', 'messages', where('groupId', '==', 'group1'))],
  [
    'listing invite codes',
    () => runQuery('admin', 'inviteCodes', where('groupId', '==', 'group1')),
  ],
  [
    'listing own memberships',
    () => runQuery('admin', 'memberships', where('userId', '==', 'admin')),
  ],
  [
    'listing notifications',
    () => runQuery('admin', 'notifications', where('userId', '==', 'admin')),
  ],
  ['creating the profile', () => setDoc(getReference('admin', 'users/admin'), PROFILE)],
])('%s', (_, sendRequest) => {
  it('is denied to a session from before a revocation', async () => {
    await revokeSessions(SIGNED_IN_AT + 1000);

    await assertFails(sendRequest());
  });

  it('is allowed to a session from the time of the revocation', async () => {
    await revokeSessions(SIGNED_IN_AT);

    await assertSucceeds(sendRequest());
  });
});

describe('a revocation', () => {
  beforeEach(() => revokeSessions(SIGNED_IN_AT + 1000));

  it('is readable by the session that it ended', () =>
    assertSucceeds(getDoc(getReference('admin', 'sessionRevocations/admin'))));

  it('is not readable by another user', () =>
    assertFails(getDoc(getReference('member', 'sessionRevocations/admin'))));

  it('is not writable by its user', () =>
    assertFails(setDoc(getReference('admin', 'sessionRevocations/admin'), {})));
});
