import { listEnrolleeIds, type Task, type TaskListFilter } from '@tallystar/domain';
import {
  describeRecurrence,
  formatCount,
  formatDayAndTime,
  formatInlineDayLabel,
  joinDetails,
} from '../../../format';
import type { MembersState } from '../../../hooks/groups/useMembers';

/** The line below a task's title. */
export function summarizeSchedule(task: Task, filter: TaskListFilter, now: number): string {
  const { deadline, finishedAt, recurrence, subtasks } = task;
  if (filter === 'done' && finishedAt !== null) {
    const verb = task.approvedUserIds.length > 0 ? 'Finished' : 'Closed';
    return `${verb} ${formatInlineDayLabel(finishedAt, now)}`;
  }

  const deadlineText = deadline === null ? 'No deadline' : formatDayAndTime(deadline, now);
  if (recurrence) {
    return joinDetails(deadlineText, describeRecurrence(recurrence));
  }
  return joinDetails(deadlineText, subtasks.length > 0 && formatCount(subtasks.length, 'subtask'));
}

/** The line beside the avatars. `tickedCount` is null unless the user's own work is in progress. */
export function summarizeParticipation(
  task: Task,
  filter: TaskListFilter,
  tickedCount: number | null,
  getMember: MembersState['getMember'],
): string {
  const { approvedUserIds, submittedUserIds, subtasks, maxEnrollees } = task;
  const enrolleeCount = listEnrolleeIds(task).length;
  const [firstApprovedId] = approvedUserIds;
  const pendingSummary = `${submittedUserIds.length} waiting for approval`;

  if (filter === 'submitted') {
    return pendingSummary;
  }
  if (tickedCount !== null && subtasks.length > 0) {
    return `${tickedCount} of ${subtasks.length} done`;
  }
  if (filter === 'done') {
    if (firstApprovedId !== undefined) {
      return approvedUserIds.length === 1
        ? `Done by ${getMember(firstApprovedId).name}`
        : `Done by ${approvedUserIds.length} people`;
    }
    if (submittedUserIds.length > 0) {
      return pendingSummary;
    }
    if (enrolleeCount === 0) {
      return 'No stars earned';
    }
  }
  return enrolleeCount === 0
    ? `${formatCount(maxEnrollees, 'spot')} free`
    : `${enrolleeCount} of ${formatCount(maxEnrollees, 'spot')} taken`;
}
