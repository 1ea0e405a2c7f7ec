import {
  DAY_MS,
  getEnrollmentId,
  getProgressId,
  HOUR_MS,
  type TaskFields,
} from '@tallystar/domain';
import { runGroupCommand, type Actor, type ActorFactory } from './actor';
import { storePhoto, type PhotoName } from './storePhoto';

export type TaskSeed = Pick<TaskFields, 'title' | 'emoji' | 'stars'> & Partial<TaskFields>;

export interface CompletedTask {
  task: TaskSeed;
  userIds: string[];
  approvedAt: number;
}

export async function addTask(actor: Actor, task: TaskSeed): Promise<string> {
  const { taskId } = await runGroupCommand(actor, 'addTask', {
    description: '',
    deadline: null,
    maxEnrollees: 1,
    photoRequired: false,
    subtasks: [],
    ...task,
  });
  return taskId;
}

export function enrollInTask(actor: Actor, taskId: string): Promise<void> {
  return runGroupCommand(actor, 'enrollInTask', { taskId });
}

/** With `TASK_PHOTO_SUBTASK_ID` as `subtaskId`, it attaches the task-level photo. */
export async function tickSubtask(
  actor: Actor,
  taskId: string,
  subtaskId: string,
  photoName?: PhotoName,
): Promise<void> {
  const { backend, groupId, userId } = actor;
  const enrollmentId = getEnrollmentId(taskId, userId);
  const id = getProgressId(enrollmentId, subtaskId);
  const photoKey = photoName
    ? await storePhoto(actor, photoName, { kind: 'proof', taskId, subtaskId })
    : null;
  await backend.database.progress
    .doc(id)
    .set({ id, groupId, taskId, userId, enrollmentId, subtaskId, done: true, photoKey });
}

/** Resolves to the input of `approveEnrollment`. */
export async function submitEnrollment(
  actor: Actor,
  taskId: string,
): Promise<{ taskId: string; userId: string; submissionNumber: number }> {
  const { submissionNumber } = await runGroupCommand(actor, 'submitEnrollment', { taskId });
  return { taskId, userId: actor.userId, submissionNumber };
}

/** The creator adds each task and approves the work. `adminId` approves the creator's own. */
export async function addCompletedTasks(
  actAs: ActorFactory,
  { creatorId, adminId = creatorId }: { creatorId: string; adminId?: string },
  completedTasks: CompletedTask[],
): Promise<void> {
  for (const { task, userIds, approvedAt } of completedTasks) {
    const taskId = await addTask(actAs(creatorId, approvedAt - DAY_MS), {
      ...task,
      maxEnrollees: userIds.length,
    });
    for (const userId of userIds) {
      await enrollInTask(actAs(userId, approvedAt - 3 * HOUR_MS), taskId);
      const submission = await submitEnrollment(actAs(userId, approvedAt - HOUR_MS), taskId);
      const approver = actAs(userId === creatorId ? adminId : creatorId, approvedAt);
      await runGroupCommand(approver, 'approveEnrollment', submission);
    }
  }
}
