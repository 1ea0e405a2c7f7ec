import {
  findBeforeDueDayError,
  findEnrollError,
  getEnrolleeState,
  getMissingRequirements,
  type ProgressEntries,
  type Task,
} from '@tallystar/domain';

export type CompletionStatus = 'needsChecklist' | 'needsPhoto' | 'ready' | 'submitted' | 'approved';

function getRequirementStatus(task: Task, progress: ProgressEntries): CompletionStatus {
  const { untickedCount, missingPhotoSubtaskIds } = getMissingRequirements(task, progress);
  if (untickedCount === 0 && missingPhotoSubtaskIds.length === 0) {
    return 'ready';
  }
  return task.subtasks.length > 0 ? 'needsChecklist' : 'needsPhoto';
}

/**
 * The state of a row's circle. Null when `userId` cannot finish `task` from a list: missed work,
 * and a checklist before enrolling, belong to the task's own screen.
 */
export function getCompletionStatus(
  task: Task,
  userId: string,
  progress: ProgressEntries,
  now: number,
): CompletionStatus | null {
  const state = getEnrolleeState(task, userId);
  if (state === 'submitted' || state === 'approved') {
    return state;
  }
  const canEnroll =
    state === null &&
    task.subtasks.length === 0 &&
    !task.absentUserIds.includes(userId) &&
    !findEnrollError(task, userId, now);
  const canFinish = (state === 'enrolled' || canEnroll) && !findBeforeDueDayError(task, now);
  return canFinish ? getRequirementStatus(task, progress) : null;
}
