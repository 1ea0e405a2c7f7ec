export const MAX_TASK_TITLE_LENGTH = 80;
export const MAX_TASK_DESCRIPTION_LENGTH = 2000;
export const MAX_TASK_STARS = 1000;
export const MAX_ENROLLEES = 50;
export const MAX_SUBTASKS = 30;
export const MAX_RECURRENCE_INTERVAL = 99;
export const DEFAULT_TASK_EMOJI = '📋';
export const RECURRENCE_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;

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

/** Only the newest occurrence of a series has a `recurrence`. */
export interface SeriesFields {
  recurrence: Recurrence | null;
  /**
   * The deadline that later ones are computed from. An occurrence's own deadline cannot serve,
   * since a short month or a daylight saving change may have shifted it.
   */
  seriesStartAt: number | null;
  /** True while the next occurrence waits for the open task limit. */
  isSeriesPaused: boolean;
}

export interface Task extends SeriesFields {
  id: string;
  groupId: string;
  title: string;
  description: string;
  emoji: string;
  stars: number;
  deadline: number | null;
  maxEnrollees: number;
  photoRequired: boolean;
  subtasks: Subtask[];
  /** The id of the first occurrence. For a task that has not repeated, its own. */
  seriesId: string;
  /** The occurrence that took over this task's recurrence. */
  nextOccurrenceId: string | null;
  status: 'open' | 'closed' | 'archived';
  createdBy: string;
  createdAt: number;
  /** Enrollees by enrollment state. A user is in at most one of the three lists. */
  enrolledUserIds: string[];
  submittedUserIds: string[];
  approvedUserIds: string[];
  /** Whether `submittedUserIds` has an entry, stored so that queries can filter on it. */
  hasSubmissions: boolean;
  /** The latest approval or closing. It orders the Done filter. */
  finishedAt: number | null;
}

export function hasDeadlinePassed({ deadline }: Pick<Task, 'deadline'>, now: number): boolean {
  return deadline !== null && deadline <= now;
}

/** Everyone who counts toward `maxEnrollees`. */
export function listEnrolleeIds(task: Task): string[] {
  return [...task.approvedUserIds, ...task.submittedUserIds, ...task.enrolledUserIds];
}

export function getRemainingCapacity(task: Task): number {
  return task.maxEnrollees - listEnrolleeIds(task).length;
}

export function isFullyApproved(task: Task): boolean {
  return task.approvedUserIds.length >= task.maxEnrollees;
}
