import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { and, getDoc, or, where } from 'firebase/firestore';
import { getReference, runQuery, seedDocuments } from './support/rulesEnvironment';

const GROUP_FILTER = where('groupId', '==', 'group1');
const USERS_WITHOUT_ACCESS = ['formerMember', 'nonMember', null];

describe.each([
  'memberships',
  'tasks',
  'taskSeries',
  'enrollments',
  'progress',
  'proofPhotos',
  'rewards',
  'contributions',
  'redemptions',
  'ledger',
  'memberStatistics',
  'messages',
  'calendarExports',
])('%s', collectionName => {
  const path = `${collectionName}/document1`;

  beforeEach(() => seedDocuments({ [path]: { groupId: 'group1', userId: 'admin' } }));

  it('allows a member to get a document', () =>
    assertSucceeds(getDoc(getReference('member', path))));

  it('allows a member to query by group', () =>
    assertSucceeds(runQuery('member', collectionName, GROUP_FILTER)));

  it.each(USERS_WITHOUT_ACCESS)('denies a document to %s', userId =>
    assertFails(getDoc(getReference(userId, path))),
  );

  it('denies a query to a former member', () =>
    assertFails(runQuery('formerMember', collectionName, GROUP_FILTER)));

  it('denies a query without a group filter', () =>
    assertFails(runQuery('member', collectionName)));
});

it('allows a group filter combined with or()', () => {
  const doneFilter = or(
    where('status', '==', 'closed'),
    where('approvedUserIds', 'array-contains', 'member'),
  );

  return assertSucceeds(runQuery('member', 'tasks', and(GROUP_FILTER, doneFilter)));
});

it('denies a query that also names a group of other users', () =>
  assertFails(runQuery('admin', 'tasks', where('groupId', 'in', ['group1', 'group2']))));

describe('groups', () => {
  it('allows a member to get the group', () =>
    assertSucceeds(getDoc(getReference('member', 'groups/group1'))));

  it.each(USERS_WITHOUT_ACCESS)('denies the group to %s', userId =>
    assertFails(getDoc(getReference(userId, 'groups/group1'))),
  );

  it('denies listing groups', () => assertFails(runQuery('member', 'groups')));
});

describe("a user's own memberships", () => {
  it.each(['member', 'formerMember', 'newUser'])('are listed for %s', userId =>
    assertSucceeds(runQuery(userId, 'memberships', where('userId', '==', userId))),
  );

  it('are not listed for another user', () =>
    assertFails(runQuery('creator', 'memberships', where('userId', '==', 'member'))));
});

describe('inviteCodes', () => {
  beforeEach(() => seedDocuments({ 'inviteCodes/ABCD2345': { groupId: 'group1' } }));

  it.each(['creator', 'admin'])('allows %s to query by group', userId =>
    assertSucceeds(runQuery(userId, 'inviteCodes', GROUP_FILTER)),
  );

  it.each(['member', ...USERS_WITHOUT_ACCESS])('denies a query to %s', userId =>
    assertFails(runQuery(userId, 'inviteCodes', GROUP_FILTER)),
  );

  it('denies a query without a group filter', () =>
    assertFails(runQuery('creator', 'inviteCodes')));

  it.each([
    ['a correct', 'ABCD2345'],
    ['an incorrect', 'ZZZZ9999'],
  ])('denies %s guess', (_, code) =>
    assertFails(getDoc(getReference('nonMember', `inviteCodes/${code}`))),
  );
});

describe('a missing document', () => {
  const collectionNames = ['groups', 'tasks', 'rewards', 'redemptions', 'messages'];

  it.each(collectionNames)('of %s is readable when signed in', collectionName =>
    assertSucceeds(getDoc(getReference('member', `${collectionName}/missing`))),
  );

  it.each(collectionNames)('of %s is not readable when signed out', collectionName =>
    assertFails(getDoc(getReference(null, `${collectionName}/missing`))),
  );

  it("of enrollments is readable in the task's group", () =>
    assertSucceeds(getDoc(getReference('member', 'enrollments/task1_admin'))));

  it.each(['enrollments/task1_admin', 'memberships/group1_newUser'])(
    'at the predictable path %s is not readable by a former member',
    path => assertFails(getDoc(getReference('formerMember', path))),
  );
});
