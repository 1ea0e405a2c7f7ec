import { DAY_MS, TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import { tickSubtask } from '../support/clientWrites';
import { addMember, getDocument } from '../support/testBackend';
import {
  createApprovedFixture,
  createEnrolledFixture,
  createMemberFixture,
  createSubmittedFixture,
  getEnrollment,
  getTask,
  insertProofPhoto,
  listGroupNotifications,
  MOP_PHOTO_SUBTASK,
  rejectWork,
  runAsMember,
  submitWork,
  WIPE_SUBTASK,
} from '../tasks/taskFixtures';

const MISSING_PHOTO_ERROR = {
  code: 'SUBMISSION_INCOMPLETE',
  details: { untickedCount: 0, missingPhotoCount: 1 },
};

describe('submitEnrollment', () => {
  it('rejects a member who is not enrolled', async () => {
    const fixture = await createMemberFixture();

    await expect(submitWork(fixture)).rejects.toMatchObject({ code: 'NOT_ENROLLED' });
  });

  it('rejects an unticked subtask', async () => {
    const fixture = await createEnrolledFixture({ subtasks: [WIPE_SUBTASK] });

    await expect(submitWork(fixture)).rejects.toMatchObject({
      code: 'SUBMISSION_INCOMPLETE',
      details: { untickedCount: 1 },
    });
  });

  it('marks work submitted after the deadline as late', async () => {
    const deadline = Date.now() + DAY_MS;
    const fixture = await createEnrolledFixture({ deadline });

    await submitWork(fixture, { now: deadline + 1 });

    expect(await getEnrollment(fixture)).toMatchObject({
      state: 'submitted',
      submission: { isLate: true },
    });
  });

  it('returns the pending submissionNumber when it is sent again', async () => {
    const fixture = await createSubmittedFixture();

    expect(await runAsMember(fixture, 'submitEnrollment')).toEqual({ submissionNumber: 1 });
  });

  it('notifies only the admins', async () => {
    const fixture = await createEnrolledFixture();
    await addMember(fixture);

    await submitWork(fixture);

    expect(await listGroupNotifications(fixture, 'submissionReceived')).toMatchObject([
      { userId: fixture.creatorId, actorId: fixture.userId, subjectId: fixture.taskId },
    ]);
  });
});

describe('photo proof', () => {
  const createPhotoFixture = fields =>
    createEnrolledFixture({ subtasks: [MOP_PHOTO_SUBTASK], ...fields });

  it('stores the subtask photo and the task-level photo in the submission', async () => {
    const fixture = await createPhotoFixture({ photoRequired: true });
    const subtaskKey = await insertProofPhoto(fixture, 'mop');
    const taskKey = await insertProofPhoto(fixture, TASK_PHOTO_SUBTASK_ID);
    await tickSubtask(fixture, 'mop', subtaskKey);
    await tickSubtask(fixture, TASK_PHOTO_SUBTASK_ID, taskKey);

    await submitWork(fixture);

    expect((await getEnrollment(fixture)).submission.photos).toEqual([
      { storageKey: subtaskKey, subtaskId: 'mop', subtaskTitle: 'Mop the floor' },
      { storageKey: taskKey, subtaskId: null, subtaskTitle: null },
    ]);
  });

  it('freezes the attached photo, but not the one that it replaced', async () => {
    const fixture = await createPhotoFixture();
    const replacedKey = await insertProofPhoto(fixture, 'mop');
    const attachedKey = await insertProofPhoto(fixture, 'mop');
    await tickSubtask(fixture, 'mop', attachedKey);

    await submitWork(fixture);

    expect(await getDocument('proofPhotos', attachedKey)).toMatchObject({ isSubmitted: true });
    expect(await getDocument('proofPhotos', replacedKey)).toMatchObject({ isSubmitted: false });
  });

  it.each([
    ['no key', () => null],
    ['a key that was never uploaded', () => 'proof.group.user.task.mop.photo'],
    ['a key that is not a document id', () => 'a/b'],
    [
      "another member's key",
      fixture => insertProofPhoto({ ...fixture, userId: fixture.creatorId }, 'mop'),
    ],
    ["another task's key", fixture => insertProofPhoto({ ...fixture, taskId: 'other' }, 'mop')],
    ["another subtask's key", fixture => insertProofPhoto(fixture, 'wipe')],
  ])('rejects a photo subtask with %s', async (_, createKey) => {
    const fixture = await createPhotoFixture();
    await tickSubtask(fixture, 'mop', await createKey(fixture));

    await expect(submitWork(fixture)).rejects.toMatchObject(MISSING_PHOTO_ERROR);
  });

  it('rejects a subtask photo as the task-level photo', async () => {
    const fixture = await createPhotoFixture({ photoRequired: true });
    const subtaskKey = await insertProofPhoto(fixture, 'mop');
    await tickSubtask(fixture, 'mop', subtaskKey);
    await tickSubtask(fixture, TASK_PHOTO_SUBTASK_ID, subtaskKey);

    await expect(submitWork(fixture)).rejects.toMatchObject(MISSING_PHOTO_ERROR);
  });

  it('rejects an optional photo that was never uploaded', async () => {
    const fixture = await createEnrolledFixture({ subtasks: [WIPE_SUBTASK] });
    await tickSubtask(fixture, 'wipe', 'proof.group.user.task.wipe.photo');

    await expect(submitWork(fixture)).rejects.toMatchObject(MISSING_PHOTO_ERROR);
  });
});

describe('retractSubmission', () => {
  it('returns an undecided submission to enrolled', async () => {
    const fixture = await createSubmittedFixture();

    await runAsMember(fixture, 'retractSubmission');

    expect(await getEnrollment(fixture)).toMatchObject({
      state: 'enrolled',
      history: [{ type: 'submitted' }, { type: 'retracted' }],
    });
    expect(await getTask(fixture)).toMatchObject({
      enrolledUserIds: [fixture.userId],
      hasSubmissions: false,
    });
  });

  it('rejects an approved submission', async () => {
    const fixture = await createApprovedFixture();

    await expect(runAsMember(fixture, 'retractSubmission')).rejects.toMatchObject({
      code: 'ALREADY_APPROVED',
    });
  });

  it('rejects a rejected submission', async () => {
    const fixture = await createSubmittedFixture();
    await rejectWork(fixture);

    await expect(runAsMember(fixture, 'retractSubmission')).rejects.toMatchObject({
      code: 'STALE_SUBMISSION',
    });
  });
});
