import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getDoc, where } from 'firebase/firestore';
import { getReference, runQuery, seedDocuments } from './support/rulesEnvironment';

beforeEach(() => seedDocuments({ 'entitlements/creator': { userId: 'creator', active: true } }));

it('allows a user to read their entitlement', () =>
  assertSucceeds(getDoc(getReference('creator', 'entitlements/creator'))));

it('allows a user to find that they have no entitlement', () =>
  assertSucceeds(getDoc(getReference('member', 'entitlements/member'))));

it.each(['admin', null])("denies the creator's entitlement to %s", userId =>
  assertFails(getDoc(getReference(userId, 'entitlements/creator'))),
);

it("denies a query for another user's entitlement", () =>
  assertFails(runQuery('admin', 'entitlements', where('userId', '==', 'creator'))));

it('denies listing all entitlements', () => assertFails(runQuery('creator', 'entitlements')));
