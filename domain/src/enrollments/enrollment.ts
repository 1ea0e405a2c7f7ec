import type { Subtask } from '../tasks/task';

export const MAX_REJECT_REASON_LENGTH = 500;
const MAX_HISTORY_LENGTH = 100;

/** The `subtaskId` of the progress document that holds the task-level photo. */
export const TASK_PHOTO_SUBTASK_ID = 'task-photo';

export type EnrollmentState = 'enrolled' | 'submitted' | 'approved' | 'withdrawn';

export interface SubmittedPhoto {
  storageKey: string;
  /** Both are null for the task-level photo. */
  subtaskId: string | null;
  subtaskTitle: string | null;
}

/** The work as it was submitted. Later edits to the task do not change it. */
export interface Submission {
  taskTitle: string;
  taskEmoji: string;
  stars: number;
  subtasks: Pick<Subtask, 'id' | 'title'>[];
  photos: SubmittedPhoto[];
  hasDeadline: boolean;
  isLate: boolean;
}

export interface EnrollmentEvent {
  type: 'submitted' | 'retracted' | 'approved' | 'rejected';
  actorId: string;
  at: number;
  submissionNumber: number;
  reason: string | null;
}

export interface Enrollment {
  id: string;
  groupId: string;
  taskId: string;
  userId: string;
  state: EnrollmentState;
  enrolledAt: number;
  submissionNumber: number;
  /** The pending or most recently decided submission. */
  submission: Submission | null;
  submittedAt: number | null;
  /** Set from a rejection until the next submission. */
  rejectReason: string | null;
  decidedBy: string | null;
  decidedAt: number | null;
  /** The latest `MAX_HISTORY_LENGTH` events, oldest first. */
  history: EnrollmentEvent[];
}

export interface SubtaskProgress {
  id: string;
  groupId: string;
  taskId: string;
  userId: string;
  enrollmentId: string;
  subtaskId: string;
  done: boolean;
  photoKey: string | null;
}

export function getEnrollmentId(taskId: string, userId: string): string {
  return `${taskId}_${userId}`;
}

export function getProgressId(enrollmentId: string, subtaskId: string): string {
  return `${enrollmentId}_${subtaskId}`;
}

export function appendHistoryEvent(
  history: EnrollmentEvent[],
  event: EnrollmentEvent,
): EnrollmentEvent[] {
  return [...history, event].slice(-MAX_HISTORY_LENGTH);
}
