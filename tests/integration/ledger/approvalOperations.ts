import { DAY_MS } from '@tallystar/domain';
import {
  closeFullyApprovedTasks,
  countEnrollees,
  listEnrollments,
  sendCommand,
} from './ledgerModel';

// `ledgerModel.test.ts` describes the shape of an operation.

function buildDecision({ task, member, submissionNumber }) {
  return { taskId: task.id, userId: member.userId, submissionNumber };
}

function isPastDeadline(model, { deadline }, delayMs = 0) {
  return deadline !== null && model.now >= deadline + delayMs;
}

function lacksCapacity({ task, state }) {
  return (
    state === 'withdrawn' &&
    (task.assignees.length > 0 || countEnrollees(task) >= task.maxEnrollees)
  );
}

function listUnsubmitted(model, { includesEnded }) {
  return listEnrollments(model, 'withdrawn', 'enrolled', 'missed').filter(
    enrollment => includesEnded || !lacksCapacity(enrollment),
  );
}

/** With `includesEnded`, also the submissions that are no longer pending. */
function listSubmissions(model, { includesEnded }) {
  return listEnrollments(model, 'submitted', 'approved', 'enrolled').filter(
    ({ state, submissionNumber }) =>
      state === 'submitted' || (includesEnded && submissionNumber > 0),
  );
}

function payEnrollment(enrollment, stateBeforeApproval = 'submitted') {
  Object.assign(enrollment, { state: 'approved', stateBeforeApproval });
  enrollment.member.balance += enrollment.stars;
}

function reversePayment(model, enrollment, state) {
  const { task, member, stars } = enrollment;
  enrollment.state = state;
  member.balance -= stars;
  task.isOpen ||= task.isClosedByApproval && !isPastDeadline(model, task);
  task.isClosedByApproval = false;
}

function isApprovedAutomatically(model, { task, isReviewRequired }) {
  return !task.approvalRequired && !isReviewRequired && !isPastDeadline(model, task, 7 * DAY_MS);
}

async function completeTask(model, enrollment) {
  const { task, member, state } = enrollment;
  const request = await sendCommand(
    model,
    member,
    'completeTask',
    { taskId: task.id },
    {
      FORBIDDEN: !member.isActive,
      TASK_NOT_OPEN: state === 'withdrawn' && !task.isOpen,
      DEADLINE_PASSED: state === 'withdrawn' && isPastDeadline(model, task),
      TASK_FULL: lacksCapacity(enrollment),
    },
  );
  if (!request) {
    return false;
  }
  Object.assign(enrollment, { state: 'submitted', stars: task.stars });
  enrollment.submissionNumber += 1;
  if (isApprovedAutomatically(model, enrollment)) {
    payEnrollment(enrollment);
  }
  return true;
}

export const APPROVAL_OPERATIONS = {
  completeTask: { weight: 12, listTargets: listUnsubmitted, run: completeTask },

  completeTaskAndRevoke: {
    weight: 2,
    listTargets: model =>
      listEnrollments(model, 'enrolled').filter(enrollment =>
        isApprovedAutomatically(model, enrollment),
      ),
    async run(model, enrollment) {
      await completeTask(model, enrollment);
      closeFullyApprovedTasks(model);
      await sendCommand(model, enrollment.member, 'revokeApproval', buildDecision(enrollment));
      reversePayment(model, enrollment, 'enrolled');
      return true;
    },
  },

  approveEnrollment: {
    weight: 4,
    listTargets: listSubmissions,
    async run(model, enrollment) {
      const input = buildDecision(enrollment);
      const request = await sendCommand(model, model.admin, 'approveEnrollment', input, {
        STALE_SUBMISSION: enrollment.state === 'enrolled',
      });
      if (enrollment.state === 'submitted') {
        payEnrollment(enrollment);
      }
      return request !== null;
    },
  },

  approveEnrollments: {
    weight: 4,
    listTargets: listSubmissions,
    async run(model) {
      const enrollments = listSubmissions(model, { includesEnded: true });
      const input = { decisions: enrollments.map(buildDecision) };
      const { result } = await sendCommand(model, model.admin, 'approveEnrollments', input);
      expect(result.errorCodes).toEqual(
        enrollments.map(({ state }) => (state === 'enrolled' ? 'STALE_SUBMISSION' : null)),
      );
      listEnrollments(model, 'submitted').forEach(enrollment => payEnrollment(enrollment));
      return true;
    },
  },

  rejectEnrollment: {
    weight: 3,
    listTargets: listSubmissions,
    async run(model, enrollment) {
      const input = { ...buildDecision(enrollment), reason: 'blurry' };
      const request = await sendCommand(model, model.admin, 'rejectEnrollment', input, {
        STALE_SUBMISSION: enrollment.state !== 'submitted',
      });
      if (!request) {
        return false;
      }
      enrollment.state = enrollment.member.isActive ? 'enrolled' : 'withdrawn';
      enrollment.isReviewRequired = true;
      return true;
    },
  },

  recordCompletion: {
    weight: 3,
    listTargets: listUnsubmitted,
    async run(model, enrollment) {
      const { task, member, state } = enrollment;
      const input = { taskId: task.id, userId: member.userId };
      const request = await sendCommand(model, model.admin, 'recordCompletion', input, {
        NOT_FOUND: !member.isActive,
        TASK_FULL: lacksCapacity(enrollment),
      });
      if (!request) {
        return false;
      }
      enrollment.stars = task.stars;
      enrollment.submissionNumber += 1;
      payEnrollment(enrollment, state);
      return true;
    },
  },

  revokeApproval: {
    weight: 7,
    listTargets: model => listEnrollments(model, 'approved'),
    async run(model, enrollment) {
      const { member, stars, stateBeforeApproval } = enrollment;
      const input = buildDecision(enrollment);
      const request = await sendCommand(model, model.admin, 'revokeApproval', input, {
        INSUFFICIENT_STARS: member.balance < stars,
      });
      if (!request) {
        return false;
      }
      const isAbandoned = stateBeforeApproval === 'enrolled' && !member.isActive;
      reversePayment(model, enrollment, isAbandoned ? 'withdrawn' : stateBeforeApproval);
      enrollment.isReviewRequired = true;
      enrollment.submissionNumber += stateBeforeApproval === 'submitted' ? 1 : 0;
      return true;
    },
  },
};
