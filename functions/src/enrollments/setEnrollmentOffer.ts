import {
  findNotEnrolledError,
  findOfferError,
  findReplacementError,
  throwIfError,
  type SetEnrollmentOfferInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTask } from '../tasks/taskDocuments';
import { saveTask } from './saveTask';

export async function setEnrollmentOffer(
  context: GroupCommandContext,
  { taskId, isOffered }: SetEnrollmentOfferInput,
): Promise<void> {
  const { group, userId, now } = context;
  const task = await readTask(context, taskId);
  throwIfError(isOffered ? findOfferError(task, userId, now) : findNotEnrolledError(task, userId));
  if (task.offeredUserIds.includes(userId) === isOffered) {
    return;
  }

  const otherIds = task.offeredUserIds.filter(id => id !== userId);
  saveTask(context, task, {
    ...task,
    offeredUserIds: isOffered ? [...otherIds, userId] : otherIds,
  });
  if (isOffered) {
    const candidateIds = group.memberIds.filter(id => !findReplacementError(task, id, group));
    notifyAboutTask(context, task, candidateIds, { type: 'enrollmentOffered', actorId: userId });
  }
}
