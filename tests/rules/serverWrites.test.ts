import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, setDoc, updateDoc, where } from 'firebase/firestore';
import { getReference, runQuery, seedDocuments } from './support/rulesEnvironment';

const READ_ONLY_COLLECTIONS = [
  'entitlements',
  'groups',
  'inviteCodes',
  'memberships',
  'tasks',
  'taskSeries',
  'enrollments',
  'proofPhotos',
  'rewards',
  'contributions',
  'redemptions',
  'ledger',
  'memberStatistics',
  'calendarExports',
  'sessionRevocations',
  'buildRequirements',
];
const SERVER_ONLY_COLLECTIONS = [
  'accountTokens',
  'availabilityChanges',
  'jobCursors',
  'magicLinks',
  'pairingCodes',
  'photoChunks',
  'photos',
  'purchases',
  'rateLimits',
  'receipts',
];

// The id and the fields all name the caller, who also has the highest role.
const OWN_FIELDS = { groupId: 'group1', userId: 'creator' };

describe('roles, balances and paid features', () => {
  it("denies a write to the caller's role", () =>
    assertFails(updateDoc(getReference('member', 'memberships/group1_member'), { role: 'admin' })));

  it("denies a write to the caller's balance", () =>
    assertFails(
      updateDoc(getReference('member', 'memberships/group1_member'), { starBalance: 100 }),
    ));

  it('denies a former member who reactivates their membership', () =>
    assertFails(
      updateDoc(getReference('formerMember', 'memberships/group1_formerMember'), {
        status: 'active',
      }),
    ));

  it("denies a write to the caller's entitlement", () =>
    assertFails(
      setDoc(getReference('creator', 'entitlements/creator'), {
        userId: 'creator',
        active: true,
        expiresAt: null,
      }),
    ));

  it("denies a write to the group's copy of the entitlement", () =>
    assertFails(
      updateDoc(getReference('creator', 'groups/group1'), { 'entitlement.active': true }),
    ));
});

describe.each([...READ_ONLY_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS])(
  'writing %s',
  collectionName => {
    const path = `${collectionName}/creator`;

    it('denies create', () => assertFails(setDoc(getReference('creator', path), OWN_FIELDS)));

    it('denies update', async () => {
      await seedDocuments({ [path]: OWN_FIELDS });

      await assertFails(updateDoc(getReference('creator', path), OWN_FIELDS));
    });

    it('denies delete', async () => {
      await seedDocuments({ [path]: OWN_FIELDS });

      await assertFails(deleteDoc(getReference('creator', path)));
    });
  },
);

describe.each(SERVER_ONLY_COLLECTIONS)('reading %s', collectionName => {
  const path = `${collectionName}/creator`;

  beforeEach(() => seedDocuments({ [path]: OWN_FIELDS }));

  it('denies get', () => assertFails(getDoc(getReference('creator', path))));

  it('denies list', () =>
    assertFails(
      runQuery(
        'creator',
        collectionName,
        where('groupId', '==', 'group1'),
        where('userId', '==', 'creator'),
      ),
    ));
});
