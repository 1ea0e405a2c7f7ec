import { DAY_MS, getEnrollmentId, HOUR_MS } from '@tallystar/domain';
import { markMissedEnrollments } from '../../../functions/src/enrollments/markMissedEnrollments';
import { TASK_DEFAULTS } from '../../support/scenarios';
import { database } from '../support/testBackend';
import { listEnrollments, sendCommand } from './ledgerModel';

// `ledgerModel.test.ts` describes the shape of an operation.

const MAX_ENROLLEES = 2;

function buildTaskFields(model, { taskStars, lifetimeHours, approvalRequired }) {
  return {
    stars: taskStars,
    deadline: lifetimeHours === null ? null : model.now + lifetimeHours * HOUR_MS,
    maxEnrollees: MAX_ENROLLEES,
    approvalRequired,
  };
}

export const TASK_OPERATIONS = {
  addTask: {
    weight: 5,
    // The target is the list of possible assignees.
    listTargets: model => [model.members.filter(member => member.isActive).slice(0, MAX_ENROLLEES)],
    async run(model, members, step) {
      const fields = buildTaskFields(model, step);
      const assignees = step.isAssigned ? members : [];
      const userIds = assignees.map(({ userId }) => userId);
      const { result } = await sendCommand(model, model.admin, 'addTask', {
        ...TASK_DEFAULTS,
        ...fields,
        assignment: userIds.length > 0 ? { mode: 'all', userIds } : null,
      });
      const task = { ...fields, id: result.taskId, assignees, isOpen: true, enrollments: [] };
      task.enrollments = model.members.map(member => ({
        id: getEnrollmentId(task.id, member.userId),
        task,
        member,
        state: userIds.includes(member.userId) ? 'enrolled' : 'withdrawn',
        submissionNumber: 0,
      }));
      model.tasks.push(task);
      return true;
    },
  },

  editTask: {
    weight: 3,
    listTargets: model => model.tasks,
    async run(model, task, step) {
      const fields = buildTaskFields(model, step);
      const input = { ...TASK_DEFAULTS, ...fields, taskId: task.id };
      const hasSubmissions = task.enrollments.some(({ state }) => state === 'submitted');
      const request = await sendCommand(model, model.admin, 'editTask', input, {
        TASK_HAS_SUBMISSIONS: hasSubmissions && fields.stars !== task.stars,
      });
      if (!request) {
        return false;
      }
      Object.assign(task, fields);
      // The new deadline erases each miss, also one that undoing Mark done would restore.
      for (const enrollment of task.enrollments) {
        if (enrollment.state === 'missed') {
          enrollment.state = enrollment.member.isActive ? 'enrolled' : 'withdrawn';
        }
        if (enrollment.stateBeforeApproval === 'missed') {
          enrollment.stateBeforeApproval = 'enrolled';
        }
      }
      return true;
    },
  },

  reassignEnrollment: {
    weight: 2,
    listTargets: model => listEnrollments(model, 'enrolled', 'missed'),
    async run(model, enrollment) {
      const { task, member } = enrollment;
      const replacement = task.enrollments.find(({ state }) => state === 'withdrawn');
      const input = {
        taskId: task.id,
        userId: member.userId,
        newUserId: replacement.member.userId,
      };
      const request = await sendCommand(model, model.admin, 'reassignEnrollment', input, {
        INVALID_INPUT: !replacement.member.isActive,
      });
      if (!request) {
        return false;
      }
      enrollment.state = 'withdrawn';
      replacement.state = 'enrolled';
      return true;
    },
  },

  markMissedEnrollments: {
    weight: 2,
    listTargets: model => listEnrollments(model, 'enrolled').filter(({ task }) => task.deadline),
    async run(model) {
      // A week past the latest possible deadline.
      model.now += 8 * DAY_MS;
      expect(await markMissedEnrollments(database, model.now)).toMatchObject({ failedCount: 0 });
      for (const enrollment of this.listTargets(model)) {
        enrollment.state = 'missed';
      }
      return true;
    },
  },
};
