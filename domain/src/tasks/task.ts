export const MAX_TASK_TITLE_LENGTH = 80;
export const MAX_TASK_DESCRIPTION_LENGTH = 2000;
export const MAX_TASK_STARS = 1000;
export const MAX_ENROLLEES = 50;
export const MAX_SUBTASKS = 30;
export const DEFAULT_TASK_EMOJI = '📋';

export interface Subtask {
  id: string;
  title: string;
  photoRequired: boolean;
  position: number;
}

export interface Recurrence {
  frequency: 'daily' | 'weekly' | 'monthly';
  interval: number;
  /** ISO weekdays, Monday = 1. Used by the weekly frequency only. */
  weekdays: number[];
  /** An IANA time zone. */
  timeZone: string;
}

export interface Task {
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
  recurrence: Recurrence | null;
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
