import { deleteReceipt, runAs } from '../rewards/rewardFixtures';
import { collectOutcomes } from '../support/testBackend';
import { sendCommand } from './ledgerModel';

// `ledgerModel.test.ts` describes the shape of an operation.

/** How each command that moves stars answers a repeat without a receipt. Null is the first result. */
const REPEAT_ERROR_CODES = {
  adjustBalance: null,
  redeemReward: null,
  contributeStars: null,
  archiveReward: 'REWARD_ARCHIVED',
  cancelRedemption: 'REDEMPTION_SETTLED',
};

const DECISION_COMMAND_NAMES = ['approveEnrollment', 'approveEnrollments', 'revokeApproval'];

function listActiveMembers(model) {
  return model.members.filter(member => member.isActive);
}

function releaseFormerMember(task, member) {
  const enrollment = task.enrollments.find(other => other.member === member);
  const isEnrolled = enrollment.state === 'enrolled';
  if (isEnrolled) {
    enrollment.state = 'withdrawn';
  }
  if (isEnrolled || (task.isOpen && task.assignees.includes(member))) {
    task.assignees = task.assignees.filter(({ isActive }) => isActive);
  }
}

function resendRequest(model, { caller, name, input, requestId }) {
  return runAs(caller, name, input, { requestId, now: model.now });
}

async function expireReceipt(model, request) {
  await deleteReceipt(request.caller, request.requestId);
  model.acceptedRequests = model.acceptedRequests.filter(other => other !== request);
}

export const MEMBER_OPERATIONS = {
  adjustBalance: {
    weight: 4,
    listTargets: model => model.members,
    async run(model, member, { delta }) {
      const input = { userId: member.userId, delta, note: 'Agreed at dinner' };
      const request = await sendCommand(model, model.admin, 'adjustBalance', input, {
        NOT_FOUND: !member.isActive,
        INSUFFICIENT_STARS: member.balance + delta < 0,
      });
      if (!request) {
        return false;
      }
      member.balance += delta;
      return true;
    },
  },

  leaveGroup: {
    weight: 1,
    listTargets: listActiveMembers,
    async run(model, member) {
      await sendCommand(model, member, 'leaveGroup', {});
      member.isActive = false;
      model.tasks.forEach(task => releaseFormerMember(task, member));
      return true;
    },
  },

  rejoinGroup: {
    weight: 4,
    listTargets: model => model.members.filter(member => !member.isActive),
    async run(model, member) {
      await sendCommand(model, member, 'joinGroup', { inviteCode: model.group.inviteCode });
      member.isActive = true;
      return true;
    },
  },

  repeatRequest: {
    weight: 2,
    listTargets: model => model.acceptedRequests,
    async run(model, request) {
      expect(await resendRequest(model, request)).toEqual(request.result);
      return true;
    },
  },

  // Its answer depends on what has happened to the work since. It never changes the model.
  repeatDecisionWithoutReceipt: {
    weight: 3,
    listTargets: model =>
      model.acceptedRequests.filter(
        ({ name, caller }) => DECISION_COMMAND_NAMES.includes(name) && caller.isActive,
      ),
    async run(model, request) {
      await expireReceipt(model, request);

      const [outcome] = await collectOutcomes([resendRequest(model, request)]);
      expect(['OK', 'STALE_SUBMISSION']).toContain(outcome);
      return true;
    },
  },

  repeatRequestWithoutReceipt: {
    weight: 3,
    listTargets: model => model.acceptedRequests.filter(({ name }) => name in REPEAT_ERROR_CODES),
    async run(model, request) {
      const { caller, name, result } = request;
      await expireReceipt(model, request);

      const code = caller.isActive ? REPEAT_ERROR_CODES[name] : 'FORBIDDEN';
      if (code) {
        await expect(resendRequest(model, request)).rejects.toMatchObject({ code });
        return false;
      }
      expect(await resendRequest(model, request)).toEqual(result);
      return true;
    },
  },
};
