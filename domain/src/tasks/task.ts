import type { TaskEnrollees } from './taskEnrollees';

export const MAX_TASK_TITLE_LENGTH = 80;
export const MAX_TASK_DESCRIPTION_LENGTH = 2000;
export const MAX_TASK_STARS = 1000;
export const MAX_ENROLLEES = 50;
export const MAX_SUBTASKS = 30;
export const MAX_RECURRENCE_INTERVAL = 99;
export const DEFAULT_TASK_EMOJI = '📋';
export const RECURRENCE_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export const ASSIGNMENT_MODES = ['all', 'rotation'] as const;

export interface Subtask {
  id: string;
  title: string;
  photoRequired: boolean;
  position: number;
}

export interface Recurrence {
  frequency: (typeof RECURRENCE_FREQUENCIES)[number];
  interval: number;
  /** ISO weekdays, Monday = 1. Used by the weekly frequency only. */
  weekdays: number[];
  /** An IANA time zone. */
  timeZone: string;
}

export interface Assignment {
  /** `all` enrolls every listed member. `rotation` enrolls one per occurrence, in list order. */
  mode: (typeof ASSIGNMENT_MODES)[number];
  userIds: string[];
}

/** The fields that a series copies to each of its occurrences. */
export interface TaskContent {
  title: string;
  description: string;
  emoji: string;
  stars: number;
  /** Applies only without an assignment. */
  maxEnrollees: number;
  photoRequired: boolean;
  subtasks: Subtask[];
  /** Null when anyone can enroll. Offers and reassignments change the enrollees, but not this. */
  assignment: Assignment | null;
  approvalRequired: boolean;
  /** Whether work can be submitted only from the start of the due day. */
  isDueDayOnly: boolean;
}

/** All are null without a deadline. A later change of the group's zone does not affect them. */
export interface DeadlineFields {
  deadline: number | null;
  /** The day of `deadline` in the group's zone. */
  dueDay: string | null;
  dueDayStartAt: number | null;
  /** Exclusive. */
  dueDayEndAt: number | null;
}

export interface Task extends TaskContent, DeadlineFields, TaskEnrollees {
  id: string;
  groupId: string;
  /** A copy of the series' recurrence. Null for a task that does not repeat. */
  recurrence: Recurrence | null;
  /** The id of the series and of its first occurrence. For a task that has not repeated, its own. */
  seriesId: string;
  /** The series' first scheduled deadline after this task's own. */
  nextOccurrenceAt: number | null;
  status: 'open' | 'closed' | 'archived';
  /** True for an occurrence that was closed without a miss for anyone. */
  isSkipped: boolean;
  /** True when a pause or an absence caused the skip, so that lifting it restores the occurrence. */
  isAutoSkipped: boolean;
  /** Assignees who are not enrolled because they are absent on the due day. */
  absentUserIds: string[];
  createdBy: string;
  createdAt: number;
  /** The wall-clock time of the latest write, by which a closed app detects a change. */
  updatedAt?: number;
  /** The latest approval or closing. It orders the Done filter. */
  finishedAt: number | null;
}

export function hasDeadlinePassed({ deadline }: Pick<Task, 'deadline'>, now: number): boolean {
  return deadline !== null && deadline <= now;
}

/** Everyone who counts toward `maxEnrollees`. Missed work keeps its capacity. */
export function listEnrolleeIds(task: Task): string[] {
  return [
    ...task.approvedUserIds,
    ...task.submittedUserIds,
    ...task.enrolledUserIds,
    ...task.missedUserIds,
  ];
}

export function getRemainingCapacity(task: Task): number {
  return task.assignment ? 0 : task.maxEnrollees - listEnrolleeIds(task).length;
}

export function isFullyApproved(task: Task): boolean {
  const capacity = task.assignment ? listEnrolleeIds(task).length : task.maxEnrollees;
  return capacity > 0 && task.approvedUserIds.length >= capacity;
}

/** Whether anyone's work is pending or approved. */
export function hasSubmittedWork(task: Task): boolean {
  return task.submittedUserIds.length > 0 || task.approvedUserIds.length > 0;
}

/** True past the deadline when nobody did `task` and nobody is still enrolled in it. */
export function isTaskMissed(task: Task, now: number): boolean {
  return (
    hasDeadlinePassed(task, now) &&
    !task.isSkipped &&
    !hasSubmittedWork(task) &&
    task.enrolledUserIds.length === 0
  );
}
