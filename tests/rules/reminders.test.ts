import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_REMINDER_OFFSET_MINUTES } from '@tallystar/domain';
import { deleteDoc, getDoc, setDoc, updateDoc, where } from 'firebase/firestore';
import { getReference, omitField, runQuery, seedDocuments } from './support/rulesEnvironment';

const PATH = 'reminders/reminder1';
const REMINDER = {
  groupId: 'group1',
  userId: 'member',
  targetType: 'taskDeadline',
  targetId: 'task1',
  offsetMinutes: 60,
  repeat: 'none',
};
const FULFILLMENT_TARGET = { targetType: 'fulfillment', targetId: 'redemption1' };

function saveReminder(userId, fields = {}) {
  return setDoc(getReference(userId, PATH), { ...REMINDER, userId, ...fields });
}

describe('creating a reminder', () => {
  it.each([
    ['a task deadline', {}],
    ['a reward expiry', { targetType: 'rewardExpiry', targetId: 'reward1' }],
    ['no offset', { offsetMinutes: 0 }],
    ['the largest offset', { offsetMinutes: MAX_REMINDER_OFFSET_MINUTES }],
    ['a daily repeat', { repeat: 'daily' }],
    ['a weekly repeat', { repeat: 'weekly' }],
  ])('allows %s', (_, fields) => assertSucceeds(saveReminder('member', fields)));

  it.each([
    ['allows', 'group1', assertSucceeds],
    ['denies', 'group2', assertFails],
  ])('%s a series of %s', async (_, groupId, assertOutcome) => {
    await seedDocuments({ 'taskSeries/reminderSeries': { groupId } });

    await assertOutcome(
      saveReminder('member', { targetType: 'taskSeries', targetId: 'reminderSeries' }),
    );
  });

  it.each(['admin', 'creator'])('allows a fulfillment for %s', userId =>
    assertSucceeds(saveReminder(userId, FULFILLMENT_TARGET)),
  );

  it('denies a fulfillment for a member', () =>
    assertFails(saveReminder('member', FULFILLMENT_TARGET)));

  it.each(['formerMember', 'nonMember', null])('denies %s', userId =>
    assertFails(saveReminder(userId)),
  );

  it.each([
    ['another owner', { userId: 'admin' }],
    ["another group's target", { targetId: 'group2Task' }],
    ['a missing target', { targetId: 'missing' }],
    ['a target of another type', { targetId: 'reward1' }],
    ['a target id with a slash', { targetId: 'task1/a/b' }],
    ['a group id that is not a string', { groupId: 1 }],
    ['a group that is being deleted', { groupId: 'deletingGroup', targetId: 'deletingGroupTask' }],
    ['an unknown target type', { targetType: 'birthday' }],
    ['a negative offset', { offsetMinutes: -1 }],
    ['a fractional offset', { offsetMinutes: 1.5 }],
    ['an oversized offset', { offsetMinutes: MAX_REMINDER_OFFSET_MINUTES + 1 }],
    ['an unknown repeat', { repeat: 'hourly' }],
    ['an unknown field', { note: 'text' }],
  ])('denies %s', (_, fields) => assertFails(saveReminder('member', fields)));

  it.each(Object.keys(REMINDER))('denies a reminder without %s', fieldName =>
    assertFails(setDoc(getReference('member', PATH), omitField(REMINDER, fieldName))),
  );

  it('denies a malformed document id', () =>
    assertFails(setDoc(getReference('member', 'reminders/not an id'), REMINDER)));
});

describe('an existing reminder', () => {
  beforeEach(() => seedDocuments({ [PATH]: REMINDER }));

  it('is listed for its owner', () =>
    assertSucceeds(runQuery('member', 'reminders', where('userId', '==', 'member'))));

  it('is not listed by group', () =>
    assertFails(runQuery('creator', 'reminders', where('groupId', '==', 'group1'))));

  it.each(['creator', null])('is not readable by %s', userId =>
    assertFails(getDoc(getReference(userId, PATH))),
  );

  it('can be edited by its owner', () =>
    assertSucceeds(saveReminder('member', { offsetMinutes: 15 })));

  it('cannot be edited to an invalid value', () =>
    assertFails(saveReminder('member', { offsetMinutes: -1 })));

  it('cannot be assigned to another user', () =>
    assertFails(saveReminder('member', { userId: 'admin' })));

  it('cannot be overwritten by another user', () => assertFails(saveReminder('admin')));

  it('can be deleted by its owner', () => assertSucceeds(deleteDoc(getReference('member', PATH))));

  it.each(['creator', null])('cannot be deleted by %s', userId =>
    assertFails(deleteDoc(getReference(userId, PATH))),
  );
});

it('allows deleting a reminder that the server has deleted', () =>
  assertSucceeds(deleteDoc(getReference('member', PATH))));

describe("a profile's reminder settings", () => {
  beforeEach(() => seedDocuments({ 'users/member': { displayName: 'Leo' } }));

  it.each([
    { defaultReminderMinutes: 15 },
    { defaultReminderMinutes: null },
    { quietHours: { startMinute: 1439, endMinute: 0 } },
    { quietHours: null },
    { mutedCategories: ['chat'] },
  ])('allow %j', fields =>
    assertSucceeds(updateDoc(getReference('member', 'users/member'), fields)),
  );

  it.each([
    { defaultReminderMinutes: -1 },
    { defaultReminderMinutes: '60' },
    { quietHours: { startMinute: 1440, endMinute: 0 } },
    { quietHours: { startMinute: 0 } },
    { quietHours: { startMinute: 0, endMinute: 60, note: 'text' } },
    { quietHours: 'night' },
  ])('deny %j', fields => assertFails(updateDoc(getReference('member', 'users/member'), fields)));

  it('cannot be changed by another user', () =>
    assertFails(updateDoc(getReference('creator', 'users/member'), { quietHours: null })));
});
