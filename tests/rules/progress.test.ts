import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildStorageKey, getProgressId, TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import { deleteDoc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { getReference, omitField, seedDocuments } from './support/rulesEnvironment';

const PATH = 'progress/task1_member_subtask1';
const PROGRESS = {
  groupId: 'group1',
  taskId: 'task1',
  userId: 'member',
  enrollmentId: 'task1_member',
  subtaskId: 'subtask1',
  done: true,
  photoKey: null,
};

function buildPhotoKey(fields = {}) {
  return buildStorageKey({ ...PROGRESS, kind: 'proof', photoId: 'photo1', ...fields });
}

function saveProgress(userId, fields = {}) {
  const progress = { ...PROGRESS, ...fields };
  const progressId = getProgressId(progress.enrollmentId, progress.subtaskId);
  return setDoc(getReference(userId, `progress/${progressId}`), progress);
}

function seedEnrollment(enrollmentId, fields = {}) {
  return seedDocuments({
    [`enrollments/${enrollmentId}`]: { groupId: 'group1', state: 'enrolled', ...fields },
  });
}

beforeEach(() => seedEnrollment('task1_member'));

describe('missing progress', () => {
  it('is readable by the tasker', () => assertSucceeds(getDoc(getReference('member', PATH))));

  it.each(['formerMember', null])('is not readable by %s', userId =>
    assertFails(getDoc(getReference(userId, PATH))),
  );
});

describe('creating progress', () => {
  it.each([
    ['a tick', {}],
    ['a subtask photo', { photoKey: buildPhotoKey() }],
    [
      'the task photo',
      {
        subtaskId: TASK_PHOTO_SUBTASK_ID,
        photoKey: buildPhotoKey({ subtaskId: TASK_PHOTO_SUBTASK_ID }),
      },
    ],
  ])('allows %s', (_, fields) => assertSucceeds(saveProgress('member', fields)));

  it.each(['creator', null])("denies the tasker's progress to %s", userId =>
    assertFails(saveProgress(userId)),
  );

  it("denies a member who names another member's enrollment", () =>
    assertFails(saveProgress('admin', { userId: 'admin' })));

  it('denies a member who has not enrolled', () =>
    assertFails(saveProgress('admin', { userId: 'admin', enrollmentId: 'task1_admin' })));

  it('denies a former member', async () => {
    const enrollmentId = 'task1_formerMember';
    await seedEnrollment(enrollmentId);

    await assertFails(saveProgress('formerMember', { userId: 'formerMember', enrollmentId }));
  });

  it('denies a group that is being deleted', async () => {
    const enrollmentId = 'deletingGroupTask_member';
    await seedEnrollment(enrollmentId, { groupId: 'deletingGroup' });

    await assertFails(
      saveProgress('member', {
        groupId: 'deletingGroup',
        taskId: 'deletingGroupTask',
        enrollmentId,
      }),
    );
  });

  it('denies a document id that differs from the fields', () =>
    assertFails(setDoc(getReference('member', 'progress/task1_admin_subtask1'), PROGRESS)));

  it.each([
    ["a group other than the enrollment's", { groupId: 'group2' }],
    ["a task other than the enrollment's", { taskId: 'group2Task' }],
    ['a task id that is not a string', { taskId: 1 }],
    ['a malformed subtask id', { subtaskId: 'a.b' }],
    ['a tick that is not a boolean', { done: 'yes' }],
    ["another member's photo", { photoKey: buildPhotoKey({ userId: 'admin' }) }],
    ["another group's photo", { photoKey: buildPhotoKey({ groupId: 'group2' }) }],
    ["another task's photo", { photoKey: buildPhotoKey({ taskId: 'task2' }) }],
    ["another subtask's photo", { photoKey: buildPhotoKey({ subtaskId: 'subtask2' }) }],
    ['a chat image', { photoKey: buildPhotoKey({ kind: 'chat' }) }],
    ['an unknown field', { stars: 1000 }],
  ])('denies %s', (_, fields) => assertFails(saveProgress('member', fields)));

  it.each(Object.keys(PROGRESS))('denies progress without %s', fieldName =>
    assertFails(setDoc(getReference('member', PATH), omitField(PROGRESS, fieldName))),
  );
});

describe('existing progress', () => {
  beforeEach(() => seedDocuments({ [PATH]: PROGRESS }));

  it('can be changed by the tasker', () =>
    assertSucceeds(updateDoc(getReference('member', PATH), { done: false })));

  it('can be changed in state missed', async () => {
    await seedEnrollment('task1_member', { state: 'missed' });

    await assertSucceeds(updateDoc(getReference('member', PATH), { done: false }));
  });

  it('cannot be changed by the creator', () =>
    assertFails(updateDoc(getReference('creator', PATH), { done: false })));

  it.each(['submitted', 'approved', 'withdrawn'])('cannot be changed in state %s', async state => {
    await seedEnrollment('task1_member', { state });

    await assertFails(updateDoc(getReference('member', PATH), { done: false }));
  });

  it('cannot be deleted', () => assertFails(deleteDoc(getReference('member', PATH))));
});
