import { findSubmitError, throwIfError, type TaskInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, type DocumentsOf } from '../database/documents';
import {
  buildVerifiedSubmission,
  readProgress,
  writeSubmission,
  type SubmissionReferences,
} from './submissions';

export async function submitEnrollment(
  context: GroupCommandContext,
  { groupId, taskId }: TaskInput,
  [task, enrollment, taskPhotoProgress]: DocumentsOf<SubmissionReferences>,
): Promise<{ submissionNumber: number }> {
  const { userId, now } = context;
  assertInGroup(task, groupId, `taskId=${taskId}`);
  if (enrollment?.state === 'submitted') {
    return { submissionNumber: enrollment.submissionNumber };
  }
  const progress = await readProgress(context, task, taskPhotoProgress);
  throwIfError(findSubmitError(task, userId, progress, now));
  assertInGroup(enrollment, groupId, `The enrollment of userId=${userId}`);
  const submission = await buildVerifiedSubmission(context, task, progress);

  return writeSubmission(context, task, enrollment, submission);
}
