import type { Subtask } from '../tasks/task';

export const MAX_REJECT_REASON_LENGTH = 500;
const MAX_HISTORY_LENGTH = 100;

/** The `subtaskId` of the progress document that holds the task-level photo. */
export const TASK_PHOTO_SUBTASK_ID = 'task-photo';

export type EnrollmentState = 'enrolled' | 'submitted' | 'approved' | 'missed' | 'withdrawn';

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

/** One payment for an enrollment. */
export interface Approval {
  /** By an admin's decision on a submission, by the server, or by `recordCompletion`. */
  method: 'reviewed' | 'automatic' | 'recorded';
  stars: number;
  submissionNumber: number;
  at: number;
  /** The day of `at` in the time zone that the group had then. */
  day: string;
}

export interface EnrollmentEvent {
  type:
    'submitted' | 'retracted' | 'approved' | 'autoApproved' | 'recorded' | 'rejected' | 'revoked';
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
  /** A copy of the task's. */
  dueDay: string | null;
  submissionNumber: number;
  /** The pending or most recently decided submission. */
  submission: Submission | null;
  submittedAt: number | null;
  /** Set from a rejection until the next submission. */
  rejectReason: string | null;
  /** Null for an automatic approval. */
  decidedBy: string | null;
  decidedAt: number | null;
  /** Null unless `state` is 'approved'. */
  approval: Approval | null;
  /** True once an admin has rejected or revoked. It rules out an automatic approval. */
  isReviewRequired: boolean;
  /** What revoking restores. Null unless `approval.method` is 'recorded'. */
  fieldsBeforeApproval: Pick<
    Enrollment,
    'state' | 'dueDay' | 'rejectReason' | 'decidedBy' | 'decidedAt'
  > | null;
  /** The latest `MAX_HISTORY_LENGTH` events, oldest first. */
  history: EnrollmentEvent[];
}

/** The new state of one user's enrollment, with any other fields that change. */
export type EnrollmentChange = Pick<Enrollment, 'userId' | 'state'> & Partial<Enrollment>;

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

/** True for work that still takes ticks and photos, and can be submitted. */
export function isUnsubmittedState(state: EnrollmentState | null | undefined): boolean {
  return state === 'enrolled' || state === 'missed';
}

export function appendHistoryEvent(
  history: EnrollmentEvent[],
  event: EnrollmentEvent,
): EnrollmentEvent[] {
  return [...history, event].slice(-MAX_HISTORY_LENGTH);
}
