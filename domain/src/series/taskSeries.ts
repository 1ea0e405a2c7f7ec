import type { Recurrence, Task, TaskContent } from '../tasks';

export const UPCOMING_DAY_COUNT = 14;
export const MIN_UPCOMING_DATE_COUNT = 3;

export interface Schedule {
  recurrence: Recurrence;
  /**
   * The deadline that later ones are computed from. An occurrence's own deadline cannot serve,
   * since an edit, a short month or a daylight saving change may have shifted it.
   */
  startAt: number;
}

/** A date of a series that has no task yet. */
export interface UpcomingDate {
  deadline: number;
  dueDay: string;
  /** Who will be enrolled. Empty without an assignment. */
  userIds: string[];
}

/** The turn of an occurrence before the newest one. */
export interface EarlierTurn {
  taskId: string;
  userId: string;
  /** Whether the occurrence was skipped after the next one was created. */
  isSkipped: boolean;
}

export interface TaskSeries extends TaskContent, Schedule {
  /** The `seriesId` of its tasks. */
  id: string;
  groupId: string;
  status: 'running' | 'paused' | 'ended';
  pauseReason: 'admin' | 'planLimit' | null;
  /** When an admin's pause ends. Null for an indefinite one. */
  resumeAt: number | null;
  /** The newest occurrence. */
  currentTaskId: string;
  /** The newest occurrence's scheduled deadline, which an occurrence edit does not move. */
  currentScheduledAt: number;
  /** The same for the occurrence before it, so that a schedule edit cannot repeat its day. */
  previousScheduledAt: number | null;
  /** The index in `assignment.userIds` at which the search for the next turn starts. */
  rotationIndex: number;
  /** Whether a member who joins the group joins the rotation. Editing the assignment ends that. */
  includesNewMembers?: boolean;
  /** Whose turn the newest occurrence uses, also after an offer or a reassignment. */
  turnUserId: string | null;
  /** The latest turns before that one, oldest first. */
  earlierTurns?: EarlierTurn[];
  /** The dates after the newest occurrence, without those that a pause or an absence covers. */
  upcomingDates: UpcomingDate[];
  /** When `createTaskOccurrences` next processes the series. Null when it waits for no time. */
  nextRunAt: number | null;
  createdBy: string;
  createdAt: number;
  /** The wall-clock time of the latest write, by which a closed app detects a change. */
  updatedAt?: number;
}

/** A series and its newest occurrence, which change together. */
export interface SeriesState {
  series: TaskSeries;
  currentTask: Task;
}
