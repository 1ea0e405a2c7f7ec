import {
  restoreRetypedIds,
  type SubtaskInput,
  type SubtaskProgress,
  type Task,
} from '@tallystar/domain';

export interface SubtaskChange {
  /** As the editor opened with it. */
  subtask: SubtaskInput;
  /** Null when the subtask was removed. */
  newTitle: string | null;
  /** The enrollees with a tick or a photo for it. */
  userIds: string[];
}

/** The removed and reworded subtasks that have progress in work that is not yet approved. */
export function listSubtaskChanges(
  task: Task,
  baseSubtasks: SubtaskInput[],
  editedSubtasks: SubtaskInput[],
  progress: SubtaskProgress[],
): SubtaskChange[] {
  const subtasks = restoreRetypedIds(baseSubtasks, editedSubtasks);
  const enrolleeIds = [...task.enrolledUserIds, ...task.missedUserIds, ...task.submittedUserIds];

  return baseSubtasks
    .map(subtask => ({
      subtask,
      newTitle: subtasks.find(({ id }) => id === subtask.id)?.title ?? null,
      userIds: progress
        .filter(({ subtaskId, done, photoKey }) => subtaskId === subtask.id && (done || photoKey))
        .map(({ userId }) => userId)
        .filter(userId => enrolleeIds.includes(userId)),
    }))
    .filter(({ subtask, newTitle, userIds }) => newTitle !== subtask.title && userIds.length > 0);
}
