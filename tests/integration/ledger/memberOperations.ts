import { deleteReceipt, runAs } from '../rewards/rewardFixtures';
import { addTask, enrollAndSubmit } from '../support/testBackend';
import { sendCommand } from './ledgerModel';

// `ledgerModel.test.ts` describes the shape of an operation.

/** How each command that moves stars answers a repeat without a receipt. Null is the first result. */
const REPEAT_ERROR_CODES = {
  approveEnrollment: null,
  redeemReward: null,
  contributeStars: null,
  archiveReward: 'REWARD_ARCHIVED',
  cancelRedemption: 'REDEMPTION_SETTLED',
};

function listActiveMembers(model) {
  return model.members.filter(member => member.isActive);
}

function resendRequest(model, { caller, name, input, requestId }) {
  return runAs(caller, name, input, { requestId, now: model.now });
}

export const MEMBER_OPERATIONS = {
  approveEnrollment: {
    weight: 3,
    listTargets: listActiveMembers,
    async run(model, member, { taskStars }) {
      const taskId = await addTask(model.group, { stars: taskStars });
      const submission = await enrollAndSubmit(model.group, taskId, member.userId);
      await sendCommand(model, model.admin, 'approveEnrollment', submission);
      member.balance += taskStars;
      return true;
    },
  },

  leaveGroup: {
    weight: 1,
    listTargets: listActiveMembers,
    async run(model, member) {
      await sendCommand(model, member, 'leaveGroup', {});
      member.isActive = false;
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

  repeatRequestWithoutReceipt: {
    weight: 3,
    listTargets: model => model.acceptedRequests.filter(({ name }) => name in REPEAT_ERROR_CODES),
    async run(model, request) {
      const { caller, name, requestId, result } = request;
      await deleteReceipt(caller, requestId);
      model.acceptedRequests = model.acceptedRequests.filter(other => other !== request);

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
