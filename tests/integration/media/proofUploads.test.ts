import { getEnrollmentId, TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import {
  addTask,
  collectOutcomes,
  database,
  getDocument,
  runCommand,
} from '../support/testBackend';
import { createJpeg, readMetadata } from './support/images';
import { deletePhoto, getPhoto, putPhoto } from './support/mediaServer';
import {
  attachProof,
  buildProofKey,
  countPhotoDocuments,
  createEnrollment,
  createGroupWithMember,
  runDuringNextUpload,
  storePhoto,
  submitEnrollment,
} from './support/photoScenarios';

let enrollment;

beforeEach(async () => {
  enrollment = await createEnrollment();
});

async function putProof(storageKey) {
  return putPhoto(enrollment.userId, storageKey, await createJpeg());
}

it('records proof under its enrollment and subtask', async () => {
  const storageKey = await storePhoto(buildProofKey(enrollment, 'sink'));

  expect(await getDocument('proofPhotos', storageKey)).toEqual({
    id: storageKey,
    groupId: enrollment.groupId,
    userId: enrollment.userId,
    enrollmentId: getEnrollmentId(enrollment.taskId, enrollment.userId),
    subtaskId: 'sink',
    storageKey,
    uploadedAt: expect.any(Number),
    isSubmitted: false,
  });
});

it('records the task-level photo with a null subtaskId', async () => {
  const storageKey = await storePhoto(buildProofKey(enrollment, TASK_PHOTO_SUBTASK_ID));

  expect((await getDocument('proofPhotos', storageKey)).subtaskId).toBeNull();
});

it('accepts proof for missed work', async () => {
  const { taskId, userId } = enrollment;
  await database.enrollments.doc(getEnrollmentId(taskId, userId)).update({ state: 'missed' });

  expect(await putProof(buildProofKey(enrollment))).toBe('OK');
});

it('rejects proof for missed work in an archived task', async () => {
  const { taskId, userId } = enrollment;
  await database.enrollments.doc(getEnrollmentId(taskId, userId)).update({ state: 'missed' });
  await database.tasks.doc(taskId).update({ status: 'archived' });

  expect(await putProof(buildProofKey(enrollment))).toBe('TASK_ARCHIVED');
});

it('rejects proof for a subtask that does not exist', async () => {
  expect(await putProof(buildProofKey(enrollment, 'oven'))).toBe('NOT_FOUND');
});

it('rejects proof for a task that the member is not enrolled in', async () => {
  const taskId = await addTask(enrollment);

  expect(await putProof(buildProofKey({ ...enrollment, taskId }, TASK_PHOTO_SUBTASK_ID))).toBe(
    'NOT_ENROLLED',
  );
});

it("rejects proof whose key names a group other than the task's", async () => {
  const { groupId, inviteCode } = await createGroupWithMember();
  await runCommand(enrollment.userId, 'joinGroup', { inviteCode });

  expect(await putProof(buildProofKey({ ...enrollment, groupId }))).toBe('NOT_FOUND');
});

it('deletes every document of unsubmitted proof', async () => {
  const storageKey = await attachProof(enrollment);

  expect(await deletePhoto(enrollment.userId, storageKey)).toBe('OK');
  expect(await countPhotoDocuments(enrollment)).toEqual({
    proofPhotos: 0,
    photos: 0,
    photoChunks: 0,
  });
});

it('rejects proof when the enrollment is submitted during its upload', async () => {
  await attachProof(enrollment);
  runDuringNextUpload(() => submitEnrollment(enrollment));

  expect(await putProof(buildProofKey(enrollment))).toBe('NOT_ENROLLED');
});

it('lets only one of a simultaneous deletion and submission succeed', async () => {
  const storageKey = await attachProof(enrollment);

  const [deletion, [submission]] = await Promise.all([
    deletePhoto(enrollment.userId, storageKey),
    collectOutcomes([submitEnrollment(enrollment)]),
  ]);

  const download = (await getPhoto(enrollment.creatorId, storageKey)).outcome;
  expect([
    { deletion: 'PROOF_LOCKED', submission: 'OK', download: 'OK' },
    { deletion: 'OK', submission: 'SUBMISSION_INCOMPLETE', download: 'NOT_FOUND' },
  ]).toContainEqual({ deletion, submission, download });
});

describe('submitted proof', () => {
  let storageKey;

  beforeEach(async () => {
    storageKey = await attachProof(enrollment);
    await submitEnrollment(enrollment);
  });

  it('cannot be overwritten', async () => {
    const outcome = await putPhoto(enrollment.userId, storageKey, await createJpeg(99, 99));

    const { bytes } = await getPhoto(enrollment.creatorId, storageKey);
    expect(outcome).toBe('PROOF_LOCKED');
    expect(await readMetadata(bytes)).toMatchObject({ width: 40, height: 30 });
  });

  it('cannot be deleted', async () => {
    expect(await deletePhoto(enrollment.userId, storageKey)).toBe('PROOF_LOCKED');
  });

  it('cannot be deleted after the submission is retracted', async () => {
    const { groupId, taskId, userId } = enrollment;
    await runCommand(userId, 'retractSubmission', { groupId, taskId });

    expect(await deletePhoto(userId, storageKey)).toBe('PROOF_LOCKED');
  });

  it('still acknowledges a repetition of its own upload', async () => {
    expect(await putPhoto(enrollment.userId, storageKey, await createJpeg(40, 30))).toBe('OK');
  });
});
