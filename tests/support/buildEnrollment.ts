import { getEnrollmentId, getProgressId } from '@tallystar/domain';

export function buildEnrollment({ taskId = 'task-1', userId = 'user-1', ...overrides } = {}) {
  return {
    id: getEnrollmentId(taskId, userId),
    groupId: 'group-1',
    taskId,
    userId,
    state: 'enrolled',
    enrolledAt: 0,
    dueDay: null,
    submissionNumber: 0,
    submission: null,
    submittedAt: null,
    rejectReason: null,
    decidedBy: null,
    decidedAt: null,
    approval: null,
    isReviewRequired: false,
    fieldsBeforeApproval: null,
    history: [],
    ...overrides,
  };
}

export function buildEnrollmentEvent(type, overrides = {}) {
  return { type, actorId: 'user-1', at: 0, submissionNumber: 1, reason: null, ...overrides };
}

/** `submission` overrides single fields of a 20-star submission. */
export function buildSubmittedEnrollment({
  userId = 'user-1',
  submission = {},
  ...overrides
} = {}) {
  return buildEnrollment({
    userId,
    state: 'submitted',
    submissionNumber: 1,
    submittedAt: Date.now(),
    history: [buildEnrollmentEvent('submitted', { actorId: userId })],
    submission: {
      taskTitle: 'Clean the kitchen',
      taskEmoji: '🍳',
      stars: 20,
      subtasks: [],
      photos: [],
      hasDeadline: true,
      isLate: false,
      ...submission,
    },
    ...overrides,
  });
}

/** An admin's approval of submission 1, for 20 stars. */
export function buildApproval(overrides = {}) {
  return {
    method: 'reviewed',
    stars: 20,
    submissionNumber: 1,
    at: 0,
    day: '1970-01-01',
    ...overrides,
  };
}

/** `approval` overrides single fields of `buildApproval`. */
export function buildApprovedEnrollment({ approval = {}, ...overrides } = {}) {
  return buildSubmittedEnrollment({
    state: 'approved',
    approval: buildApproval(approval),
    ...overrides,
  });
}

/** A ticked subtask of `task-1`. */
export function buildSubtaskProgress(subtaskId, { userId = 'user-1', ...overrides } = {}) {
  const enrollmentId = getEnrollmentId('task-1', userId);
  return {
    id: getProgressId(enrollmentId, subtaskId),
    groupId: 'group-1',
    taskId: 'task-1',
    userId,
    enrollmentId,
    subtaskId,
    done: true,
    photoKey: null,
    ...overrides,
  };
}
