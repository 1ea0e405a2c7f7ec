import {
  buildNewEnrollment,
  findCompleteTaskError,
  throwIfError,
  type TaskInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, type DocumentsOf } from '../database/documents';
import { addEnrollment } from './enrollInTask';
import {
  buildVerifiedSubmission,
  readProgress,
  writeSubmission,
  type SubmissionReferences,
} from './submissions';

export async function completeTask(
  context: GroupCommandContext,
  { groupId, taskId }: TaskInput,
  [task, enrollment, taskPhotoProgress]: DocumentsOf<SubmissionReferences>,
): Promise<{ submissionNumber: number }> {
  const { userId, now } = context;
  assertInGroup(task, groupId, `taskId=${taskId}`);
  // Another device may have finished the work, or an admin marked it done, while this one was offline.
  if (enrollment?.state === 'submitted' || enrollment?.state === 'approved') {
    return { submissionNumber: enrollment.submissionNumber };
  }
  const progress = await readProgress(context, task, taskPhotoProgress);
  throwIfError(findCompleteTaskError(task, userId, progress, now));
  const submission = await buildVerifiedSubmission(context, task, progress);

  if (enrollment && enrollment.state !== 'withdrawn') {
    return writeSubmission(context, task, enrollment, submission);
  }
  const newEnrollment = buildNewEnrollment(task, userId, now, enrollment);
  const savedTask = await addEnrollment(context, task, newEnrollment);
  return writeSubmission(context, savedTask, newEnrollment, submission);
}
