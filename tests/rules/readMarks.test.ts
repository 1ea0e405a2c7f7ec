import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_CHANNEL_READ_TIMES } from '@tallystar/domain';
import { deleteDoc, getDoc, setDoc } from 'firebase/firestore';
import { getReference, seedDocuments } from './support/rulesEnvironment';

const PATH = 'readMarks/member_group1';
const READ_MARKS = {
  userId: 'member',
  groupId: 'group1',
  groupReadTime: 1000.5,
  channelReadTimes: { task1: 2000 },
};

function buildChannelReadTimes(count) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [`task${index}`, 2000]));
}

function writeReadMarks(callerId, overrides = {}) {
  const fields = { ...READ_MARKS, ...overrides };
  return setDoc(getReference(callerId, `readMarks/${fields.userId}_${fields.groupId}`), fields);
}

it('allows a member to create MAX_CHANNEL_READ_TIMES read marks', () =>
  assertSucceeds(
    writeReadMarks('member', { channelReadTimes: buildChannelReadTimes(MAX_CHANNEL_READ_TIMES) }),
  ));

it('allows a user to learn that they have no read marks', () =>
  assertSucceeds(getDoc(getReference('member', PATH))));

it('denies learning that another user has no read marks', () =>
  assertFails(getDoc(getReference('creator', PATH))));

it.each(['formerMember', 'nonMember'])('denies %s read marks in the group', userId =>
  assertFails(writeReadMarks(userId, { userId })),
);

it("denies the caller's read marks under another user's id", () =>
  assertFails(setDoc(getReference('member', 'readMarks/admin_group1'), READ_MARKS)));

it.each([
  ['an unknown field', { note: 'Hi' }],
  ['a time that is not a number', { groupReadTime: 'now' }],
  ['a list of times', { channelReadTimes: [1] }],
  ['too many channels', { channelReadTimes: buildChannelReadTimes(MAX_CHANNEL_READ_TIMES + 1) }],
  ['a group that is being deleted', { groupId: 'deletingGroup' }],
])('denies read marks with %s', (_, overrides) => assertFails(writeReadMarks('member', overrides)));

describe('stored read marks', () => {
  beforeEach(() => seedDocuments({ [PATH]: READ_MARKS }));

  it('can be read by their owner', () => assertSucceeds(getDoc(getReference('member', PATH))));

  it('can be updated by their owner', () =>
    assertSucceeds(writeReadMarks('member', { groupReadTime: 3000 })));

  it.each(['creator', null])('cannot be read by %s', userId =>
    assertFails(getDoc(getReference(userId, PATH))),
  );

  it('cannot be updated by the creator', () => assertFails(writeReadMarks('creator')));

  it('cannot be deleted by the creator', () =>
    assertFails(deleteDoc(getReference('creator', PATH))));
});
