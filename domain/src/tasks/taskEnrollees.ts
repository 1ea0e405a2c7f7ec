import type { Approval, EnrollmentChange, EnrollmentState } from '../enrollments/enrollment';

type EnrolleeState = Exclude<EnrollmentState, 'withdrawn'>;

export interface TaskApproval extends Approval {
  userId: string;
}

/** What a task stores about its enrollments, so that a list of tasks needs no other document. */
export interface TaskEnrollees {
  /** Enrollees by enrollment state. A user is in at most one of the four lists. */
  enrolledUserIds: string[];
  submittedUserIds: string[];
  approvedUserIds: string[];
  missedUserIds: string[];
  /** Those of `enrolledUserIds` whom another member may replace, oldest offer first. */
  offeredUserIds: string[];
  /** Whom reopening a skipped task enrolls, if its assignment has mode `all`. */
  skippedUserIds: string[];
  /** What each of `approvedUserIds` was paid. */
  approvals: TaskApproval[];
  /** Whether `submittedUserIds` has an entry, stored so that queries can filter on it. */
  hasSubmissions: boolean;
  /** True while the task is closed only because it is fully approved. */
  isClosedByApproval: boolean;
  /** When `markMissedEnrollments` next looks at the task. Null while no work can be missed. */
  missCheckAt: number | null;
  /** The latest `notifyEnrollees` command. */
  enrolleesNotifiedAt: number | null;
}

export const NO_ENROLLEES: TaskEnrollees = {
  enrolledUserIds: [],
  submittedUserIds: [],
  approvedUserIds: [],
  missedUserIds: [],
  offeredUserIds: [],
  skippedUserIds: [],
  approvals: [],
  hasSubmissions: false,
  isClosedByApproval: false,
  missCheckAt: null,
  enrolleesNotifiedAt: null,
};

/** Null for a user who never enrolled in `task`, or who has withdrawn. */
export function getEnrolleeState(task: TaskEnrollees, userId: string): EnrolleeState | null {
  if (task.approvedUserIds.includes(userId)) {
    return 'approved';
  }
  if (task.submittedUserIds.includes(userId)) {
    return 'submitted';
  }
  if (task.missedUserIds.includes(userId)) {
    return 'missed';
  }
  return task.enrolledUserIds.includes(userId) ? 'enrolled' : null;
}

export function listUnsubmittedUserIds(task: TaskEnrollees): string[] {
  return [...task.enrolledUserIds, ...task.missedUserIds];
}

export function findApproval(task: TaskEnrollees, userId: string): TaskApproval | undefined {
  return task.approvals.find(approval => approval.userId === userId);
}

/** `task` after one of its enrollments changes. Any change ends that enrollee's offer. */
export function moveEnrollee<Task extends TaskEnrollees>(
  task: Task,
  { userId, state, approval }: EnrollmentChange,
): Task {
  function updateList(userIds: string[], isListed: boolean): string[] {
    const otherIds = userIds.filter(id => id !== userId);
    return isListed ? [...otherIds, userId] : otherIds;
  }

  const submittedUserIds = updateList(task.submittedUserIds, state === 'submitted');
  const otherApprovals = task.approvals.filter(other => other.userId !== userId);
  return {
    ...task,
    enrolledUserIds: updateList(task.enrolledUserIds, state === 'enrolled'),
    submittedUserIds,
    approvedUserIds: updateList(task.approvedUserIds, state === 'approved'),
    missedUserIds: updateList(task.missedUserIds, state === 'missed'),
    offeredUserIds: updateList(task.offeredUserIds, false),
    approvals: approval ? [...otherApprovals, { ...approval, userId }] : otherApprovals,
    hasSubmissions: submittedUserIds.length > 0,
  };
}
