import {
  appendHistoryEvent,
  buildSubmission,
  DomainError,
  findSubmitError,
  moveEnrollees,
  throwIfError,
  type SubmittedPhoto,
  type TaskInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, readQuery, updateDocument } from '../database/documents';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { updateTaskDocument } from '../tasks/taskDocuments';
import { queryProgress, readTaskAndEnrollment, updateEnrollment } from './enrollmentDocuments';

/** The client writes each `storageKey`, so it may name no upload, or one made for other work. */
async function verifyPhotos(
  { database, transaction }: GroupCommandContext,
  enrollmentId: string,
  photos: SubmittedPhoto[],
): Promise<void> {
  const proofPhotos = await readQuery(
    transaction,
    database.proofPhotos.where('enrollmentId', '==', enrollmentId),
  );

  function isStored({ storageKey, subtaskId }: SubmittedPhoto): boolean {
    return proofPhotos.some(photo => photo.id === storageKey && photo.subtaskId === subtaskId);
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

export async function submitEnrollment(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<{ submissionNumber: number }> {
  const { database, transaction, group, userId, now } = context;
  const { task, enrollment } = await readTaskAndEnrollment(context, taskId, userId);
  if (enrollment?.state === 'submitted') {
    return { submissionNumber: enrollment.submissionNumber };
  }
  const progress = await readQuery(transaction, queryProgress(database, taskId, userId));
  throwIfError(findSubmitError(task, userId, progress));
  assertInGroup(enrollment, group.id, `The enrollment of userId=${userId}`);
  const submission = buildSubmission(task, progress, now);
  await verifyPhotos(context, enrollment.id, submission.photos);

  const submissionNumber = enrollment.submissionNumber + 1;
  updateEnrollment(context, enrollment.id, {
    state: 'submitted',
    submissionNumber,
    submission,
    submittedAt: now,
    rejectReason: null,
    decidedBy: null,
    decidedAt: null,
    history: appendHistoryEvent(enrollment.history, {
      type: 'submitted',
      actorId: userId,
      at: now,
      submissionNumber,
      reason: null,
    }),
  });
  updateTaskDocument(context, task, moveEnrollees(task, [userId], 'submitted'));
  for (const { storageKey } of submission.photos) {
    updateDocument(transaction, database.proofPhotos.doc(storageKey), { isSubmitted: true });
  }
  notifyAboutTask(context, task, group.adminIds, {
    type: 'submissionReceived',
    actorId: userId,
    stars: task.stars,
  });
  return { submissionNumber };
}
