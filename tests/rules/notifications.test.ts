import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, deleteField, getDoc, setDoc, updateDoc, where } from 'firebase/firestore';
import { getReference, runQuery, seedDocuments } from './support/rulesEnvironment';

const PATH = 'notifications/notification1';
const NOTIFICATION = { groupId: 'group1', userId: 'member', title: 'Dishes', read: false };

beforeEach(() => seedDocuments({ [PATH]: NOTIFICATION }));

it('allows a user to list their notifications', () =>
  assertSucceeds(runQuery('member', 'notifications', where('userId', '==', 'member'))));

it("denies listing a group's notifications", () =>
  assertFails(runQuery('creator', 'notifications', where('groupId', '==', 'group1'))));

it.each(['creator', null])("denies a member's notification to %s", userId =>
  assertFails(getDoc(getReference(userId, PATH))),
);

it('allows the owner to set the read flag', () =>
  assertSucceeds(updateDoc(getReference('member', PATH), { read: true })));

it('denies the read flag to another user', () =>
  assertFails(updateDoc(getReference('creator', PATH), { read: true })));

it.each([
  ['a read flag that is not a boolean', { read: 'yes' }],
  ['a deleted read flag', { read: deleteField() }],
  ['a new title', { read: true, title: 'Laundry' }],
  ['a new owner', { userId: 'admin' }],
])('denies an update with %s', (_, changes) =>
  assertFails(updateDoc(getReference('member', PATH), changes)),
);

it('denies creating a notification', () =>
  assertFails(setDoc(getReference('member', 'notifications/notification2'), NOTIFICATION)));

it('denies deleting a notification', () => assertFails(deleteDoc(getReference('member', PATH))));

it('allows a user to learn that their notification was cleared', () =>
  assertSucceeds(getDoc(getReference('member', 'notifications/member_subject1'))));

it("denies learning that another user's notification was cleared", () =>
  assertFails(getDoc(getReference('creator', 'notifications/member_subject1'))));
