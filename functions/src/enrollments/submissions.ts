import {
  applySubmission,
  buildSubmission,
  DomainError,
  getEnrollmentId,
  getProgressId,
  isApprovalAutomatic,
  TASK_PHOTO_SUBTASK_ID,
  type Enrollment,
  type ProgressEntries,
  type Submission,
  type SubmittedPhoto,
  type SubtaskProgress,
  type Task,
  type TaskInput,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import { readDocuments, updateDocument } from '../database/documents';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { payEnrollment } from './payEnrollment';
import { saveTask } from './saveTask';

/** A task, the caller's enrollment in it and their task-level photo. */
export type SubmissionReferences = [
  DocumentReference<Task>,
  DocumentReference<Enrollment>,
  DocumentReference<SubtaskProgress>,
];

/** Work without subtasks or photos needs no other read. */
export function listSubmissionReferences(
  { database, userId }: CommandContext,
  { taskId }: TaskInput,
): SubmissionReferences {
  const enrollmentId = getEnrollmentId(taskId, userId);
  return [
    database.tasks.doc(taskId),
    database.enrollments.doc(enrollmentId),
    database.progress.doc(getProgressId(enrollmentId, TASK_PHOTO_SUBTASK_ID)),
  ];
}

export async function readProgress(
  { database, transaction, userId }: GroupCommandContext,
  task: Task,
  taskPhotoProgress: SubtaskProgress | undefined,
): Promise<ProgressEntries> {
  const enrollmentId = getEnrollmentId(task.id, userId);
  const subtaskProgress = await readDocuments(
    transaction,
    ...task.subtasks.map(({ id }) => database.progress.doc(getProgressId(enrollmentId, id))),
  );
  return [...subtaskProgress, taskPhotoProgress].filter(entry => entry !== undefined);
}

/** The client writes each `storageKey`, so it may name no upload, or one made for other work. */
async function verifyPhotos(
  { database, transaction }: GroupCommandContext,
  enrollmentId: string,
  photos: SubmittedPhoto[],
): Promise<void> {
  // A key with a slash would be a path, not a document id.
  const references = photos
    .filter(({ storageKey }) => !storageKey.includes('/'))
    .map(({ storageKey }) => database.proofPhotos.doc(storageKey));
  const proofPhotos = await readDocuments(transaction, ...references);

  function isStored({ storageKey, subtaskId }: SubmittedPhoto): boolean {
    return proofPhotos.some(
      photo =>
        photo?.id === storageKey &&
        photo.enrollmentId === enrollmentId &&
        photo.subtaskId === subtaskId,
    );
  }

  const missingPhotoCount = photos.filter(photo => !isStored(photo)).length;
  if (missingPhotoCount > 0) {
    throw new DomainError(
      'SUBMISSION_INCOMPLETE',
      `missingPhotoCount=${missingPhotoCount} keys have no upload for enrollmentId=${enrollmentId}`,
      { untickedCount: 0, missingPhotoCount },
    );
  }
}

export async function buildVerifiedSubmission(
  context: GroupCommandContext,
  task: Task,
  progress: ProgressEntries,
): Promise<Submission> {
  const submission = buildSubmission(task, progress, context.now);
  if (submission.photos.length > 0) {
    await verifyPhotos(context, getEnrollmentId(task.id, context.userId), submission.photos);
  }
  return submission;
}

/** Submits the caller's `enrollment`, and pays it at once if it needs no approval. */
export function writeSubmission(
  context: GroupCommandContext,
  task: Task,
  enrollment: Enrollment,
  submission: Submission,
): { submissionNumber: number } {
  const { database, transaction, group, membership, userId, now } = context;
  const submittedEnrollment = applySubmission(enrollment, submission, now);
  for (const { storageKey } of submission.photos) {
    updateDocument(transaction, database.proofPhotos.doc(storageKey), { isSubmitted: true });
  }

  if (isApprovalAutomatic(task, enrollment, now)) {
    payEnrollment(context, [task, submittedEnrollment, membership], 'automatic');
  } else {
    saveTask(context, task, task, [submittedEnrollment]);
    notifyAboutTask(context, task, group.adminIds, {
      type: 'submissionReceived',
      actorId: userId,
      stars: submission.stars,
    });
  }
  return { submissionNumber: submittedEnrollment.submissionNumber };
}
