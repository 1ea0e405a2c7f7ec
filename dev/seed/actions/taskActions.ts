import { getEnrollmentId, getProgressId, type TaskFields } from '@tallystar/domain';
import { runGroupCommand, type Actor } from './actor';
import { storePhoto, type PhotoName } from './storePhoto';

export type TaskSeed = Pick<TaskFields, 'title' | 'emoji' | 'stars'> & Partial<TaskFields>;

/** Identifies a submission to `approveEnrollment` and `rejectEnrollment`. */
export interface Decision {
  taskId: string;
  userId: string;
  submissionNumber: number;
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

export async function submitEnrollment(actor: Actor, taskId: string): Promise<Decision> {
  const { submissionNumber } = await runGroupCommand(actor, 'submitEnrollment', { taskId });
  return { taskId, userId: actor.userId, submissionNumber };
}
