import {
  buildNewEnrollment,
  findEnrollError,
  findReplacedUserId,
  isUnsubmittedState,
  throwIfError,
  type Enrollment,
  type Task,
  type TaskInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { notifyAboutTask } from '../tasks/notifyAboutTask';
import { readTaskAndEnrollment } from './enrollmentDocuments';
import { saveTask } from './saveTask';
import { readUserWithdrawal, writeWithdrawal } from './withdrawal';

/**
 * Saves the caller's new `enrollment`, in place of an enrollee who has offered theirs. It may read
 * before it writes, so call it after the transaction's other reads and before its other writes.
 */
export async function addEnrollment(
  context: GroupCommandContext,
  task: Task,
  enrollment: Enrollment,
): Promise<Task> {
  const replacedUserId = findReplacedUserId(task);
  if (replacedUserId === undefined) {
    return saveTask(context, task, task, [enrollment]);
  }
  const withdrawal = await readUserWithdrawal(context, task, replacedUserId);
  notifyAboutTask(context, task, [replacedUserId], { type: 'offerTaken', actorId: context.userId });
  return writeWithdrawal(context, withdrawal, [enrollment]);
}

export async function enrollInTask(
  context: GroupCommandContext,
  { taskId }: TaskInput,
): Promise<void> {
  const { userId, now } = context;
  const { task, enrollment } = await readTaskAndEnrollment(context, taskId, userId);
  if (isUnsubmittedState(enrollment?.state) || enrollment?.state === 'submitted') {
    return;
  }
  throwIfError(findEnrollError(task, userId, now));

  await addEnrollment(context, task, buildNewEnrollment(task, userId, now, enrollment));
}
