import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  MAX_BLOCKED_USERS,
  MAX_DISPLAY_NAME_LENGTH,
  NOTIFICATION_CATEGORIES,
} from '@tallystar/domain';
import {
  deleteDoc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { getReference, omitField, runQuery, seedDocuments } from './support/rulesEnvironment';

const PROFILE = { displayName: 'Leo', email: 'member@example.com', createdAt: serverTimestamp() };

function buildUserIds(count) {
  return Array.from({ length: count }, (_, index) => `user${index}`);
}

describe('creating a profile', () => {
  it('allows the owner to find that it is missing', () =>
    assertSucceeds(getDoc(getReference('member', 'users/member'))));

  it.each([
    ['the required fields', {}],
    ['a name of one emoji', { displayName: '🦁' }],
    ['a name with a zero-width joiner', { displayName: '👩\u200d👧' }],
    ['the longest name', { displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH) }],
    ['settings', { pushToken: 'token', blockedUserIds: [], mutedCategories: [] }],
  ])('allows %s', (_, fields) =>
    assertSucceeds(setDoc(getReference('member', 'users/member'), { ...PROFILE, ...fields })),
  );

  it('denies another user', () =>
    assertFails(setDoc(getReference('member', 'users/admin'), PROFILE)));

  it('denies a signed-out client', () =>
    assertFails(setDoc(getReference(null, 'users/member'), PROFILE)));

  it.each([
    ['a blank name', { displayName: '  ' }],
    ['an invisible name', { displayName: '\u200b\u00a0\u3164' }],
    ['a name with NUL', { displayName: 'Le\u0000o' }],
    ['a name with a line break', { displayName: 'Leo\nAdmin' }],
    ['a name with a direction override', { displayName: 'Leo\u202e' }],
    ['the deletion flag', { isDeleting: true }],
    ['an oversized name', { displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }],
    ['a name that is not a string', { displayName: ['Leo'] }],
    ["an email other than the token's", { email: 'admin@example.com' }],
    ['a client time', { createdAt: Timestamp.fromMillis(1000) }],
    ['an invalid setting', { pushToken: 7 }],
    ['an unknown field', { isPremium: true }],
  ])('denies %s', (_, fields) =>
    assertFails(setDoc(getReference('member', 'users/member'), { ...PROFILE, ...fields })),
  );

  it.each(Object.keys(PROFILE))('denies a profile without %s', fieldName =>
    assertFails(setDoc(getReference('member', 'users/member'), omitField(PROFILE, fieldName))),
  );
});

describe('an existing profile', () => {
  beforeEach(() => seedDocuments({ 'users/member': PROFILE }));

  it('is readable by its owner', () =>
    assertSucceeds(getDoc(getReference('member', 'users/member'))));

  it.each(['creator', null])('is not readable by %s', userId =>
    assertFails(getDoc(getReference(userId, 'users/member'))),
  );

  it('cannot be listed', () => assertFails(runQuery('member', 'users')));

  it('cannot be deleted', () => assertFails(deleteDoc(getReference('member', 'users/member'))));

  it('denies an update by another user', () =>
    assertFails(updateDoc(getReference('creator', 'users/member'), { pushToken: 'token' })));

  it.each([
    ['a push token', { pushToken: 'x'.repeat(512) }],
    ['no push token', { pushToken: null }],
    ['the most blocked users', { blockedUserIds: buildUserIds(MAX_BLOCKED_USERS) }],
    [
      'every category muted',
      { mutedCategories: [...new Set(Object.values(NOTIFICATION_CATEGORIES))] },
    ],
  ])('allows an update with %s', (_, changes) =>
    assertSucceeds(updateDoc(getReference('member', 'users/member'), changes)),
  );

  it.each([
    ['a new name', { displayName: 'Leon' }],
    ['a new email', { email: 'other@example.com' }],
    ['a new creation time', { createdAt: serverTimestamp() }],
    ['an unknown field', { isPremium: true }],
    ['an oversized push token', { pushToken: 'x'.repeat(513) }],
    ['too many blocked users', { blockedUserIds: buildUserIds(MAX_BLOCKED_USERS + 1) }],
    ['blocked users that are not a list', { blockedUserIds: 'admin' }],
    ['a blocked id that is not a string', { blockedUserIds: ['admin', 7] }],
    ['an oversized blocked id', { blockedUserIds: ['x'.repeat(129)] }],
    ['a blocked id with a slash', { blockedUserIds: ['users/admin'] }],
    ['categories that are not a list', { mutedCategories: 'tasks' }],
    ['an unknown category', { mutedCategories: ['weather'] }],
    ['a repeated category', { mutedCategories: ['tasks', 'tasks'] }],
  ])('denies an update with %s', (_, changes) =>
    assertFails(updateDoc(getReference('member', 'users/member'), changes)),
  );
});
