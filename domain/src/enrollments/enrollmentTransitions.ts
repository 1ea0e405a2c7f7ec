import type { Task } from '../tasks';
import {
  appendHistoryEvent,
  getEnrollmentId,
  type Approval,
  type Enrollment,
  type EnrollmentEvent,
  type Submission,
} from './enrollment';

// Each function returns the enrollment after one step. The `find...Error` rules guard the steps.

const UNDECIDED_FIELDS = {
  rejectReason: null,
  decidedBy: null,
  decidedAt: null,
  approval: null,
  fieldsBeforeApproval: null,
};

const UNSUBMITTED_FIELDS = { state: 'enrolled', submission: null, submittedAt: null } as const;

const APPROVAL_EVENT_TYPES = {
  reviewed: 'approved',
  automatic: 'autoApproved',
  recorded: 'recorded',
} as const;

function appendEvent(
  enrollment: Enrollment,
  event: Pick<EnrollmentEvent, 'type' | 'actorId' | 'at'> & { reason?: string },
): Enrollment {
  const { history, submissionNumber } = enrollment;
  return {
    ...enrollment,
    history: appendHistoryEvent(history, { reason: null, submissionNumber, ...event }),
  };
}

/** `storedEnrollment` is the user's withdrawn enrollment in `task`, if they have one. */
export function buildNewEnrollment(
  task: Pick<Task, 'id' | 'groupId' | 'dueDay'>,
  userId: string,
  now: number,
  storedEnrollment?: Enrollment,
): Enrollment {
  return {
    ...UNSUBMITTED_FIELDS,
    ...UNDECIDED_FIELDS,
    id: getEnrollmentId(task.id, userId),
    groupId: task.groupId,
    taskId: task.id,
    userId,
    enrolledAt: now,
    dueDay: task.dueDay,
    // A reset would let a decision on an earlier submission match a new one.
    submissionNumber: storedEnrollment?.submissionNumber ?? 0,
    isReviewRequired: storedEnrollment?.isReviewRequired ?? false,
    history: storedEnrollment?.history ?? [],
  };
}

export function applySubmission(
  enrollment: Enrollment,
  submission: Submission,
  now: number,
): Enrollment {
  const submissionNumber = enrollment.submissionNumber + 1;
  return {
    ...appendEvent(
      { ...enrollment, submissionNumber },
      { type: 'submitted', actorId: enrollment.userId, at: now },
    ),
    ...UNDECIDED_FIELDS,
    state: 'submitted',
    submission,
    submittedAt: now,
  };
}

export function applyRetraction(enrollment: Enrollment, now: number): Enrollment {
  return {
    ...appendEvent(enrollment, { type: 'retracted', actorId: enrollment.userId, at: now }),
    ...UNSUBMITTED_FIELDS,
  };
}

/** Keeps `submission`, so that admins can still see the rejected photos. */
export function applyRejection(
  enrollment: Enrollment,
  adminId: string,
  reason: string,
  now: number,
): Enrollment {
  return {
    ...appendEvent(enrollment, { type: 'rejected', actorId: adminId, at: now, reason }),
    state: 'enrolled',
    rejectReason: reason,
    decidedBy: adminId,
    decidedAt: now,
    isReviewRequired: true,
  };
}

/** `adminId` is null for an automatic approval. */
export function applyApproval(
  enrollment: Enrollment,
  approval: Approval,
  adminId: string | null,
): Enrollment {
  const { method, submissionNumber, at } = approval;
  const { userId, state, dueDay, rejectReason, decidedBy, decidedAt } = enrollment;
  return {
    ...appendEvent(
      { ...enrollment, submissionNumber },
      { type: APPROVAL_EVENT_TYPES[method], actorId: adminId ?? userId, at },
    ),
    state: 'approved',
    rejectReason: null,
    decidedBy: adminId,
    decidedAt: at,
    approval,
    fieldsBeforeApproval:
      method === 'recorded' ? { state, dueDay, rejectReason, decidedBy, decidedAt } : null,
  };
}

/** A tasker's undo of their own automatic approval. */
export function applyOwnRevocation(enrollment: Enrollment, now: number): Enrollment {
  return {
    ...appendEvent(enrollment, { type: 'revoked', actorId: enrollment.userId, at: now }),
    ...UNDECIDED_FIELDS,
    ...UNSUBMITTED_FIELDS,
  };
}

export function applyAdminRevocation(
  enrollment: Enrollment,
  adminId: string,
  now: number,
): Enrollment {
  const { fieldsBeforeApproval, submissionNumber } = enrollment;
  const revokedEnrollment = {
    ...appendEvent(enrollment, { type: 'revoked', actorId: adminId, at: now }),
    ...UNDECIDED_FIELDS,
    isReviewRequired: true,
  };
  if (fieldsBeforeApproval) {
    const { state, dueDay, ...decisionFields } = fieldsBeforeApproval;
    // A miss does not follow its task to another day.
    const isResumed = state === 'missed' && dueDay !== enrollment.dueDay;
    return { ...revokedEnrollment, ...decisionFields, state: isResumed ? 'enrolled' : state };
  }
  // The new number makes a late retry of the revoked approval stale.
  return { ...revokedEnrollment, state: 'submitted', submissionNumber: submissionNumber + 1 };
}
