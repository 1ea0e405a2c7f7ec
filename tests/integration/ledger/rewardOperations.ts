import { HOUR_MS } from '@tallystar/domain';
import { expireRewards } from '../../../functions/src/rewards/expireRewards';
import { REWARD_DEFAULTS } from '../../support/scenarios';
import { getReward } from '../rewards/rewardFixtures';
import { database } from '../support/testBackend';
import { isPastExpiry, refundPayments, sendCommand, sumPayments } from './ledgerModel';

// `ledgerModel.test.ts` describes the shape of an operation.

function listRewards(model, { includesEnded }, type = undefined) {
  return model.rewards
    .filter(reward => includesEnded || reward.state === 'active')
    .filter(reward => type === undefined || reward.type === type);
}

function listRedemptions(model, { includesEnded }) {
  return model.redemptions.filter(({ state }) => includesEnded || state === 'redeemed');
}

function getEndedViolations(model, reward) {
  return {
    REWARD_ARCHIVED: reward.state === 'archived',
    REWARD_EXPIRED: reward.state === 'expired' || isPastExpiry(model, reward),
  };
}

export const REWARD_OPERATIONS = {
  addReward: {
    weight: 6,
    // With few active rewards, each collects stars from several members.
    listTargets: model =>
      ['individual', 'group'].filter(
        type => listRewards(model, { includesEnded: false }, type).length < 2,
      ),
    async run(model, type, { cost, stock, lifetimeHours }) {
      const fields = {
        type,
        cost,
        stock: type === 'individual' ? stock : null,
        expiresAt: lifetimeHours === null ? null : model.now + lifetimeHours * HOUR_MS,
      };
      const { result } = await sendCommand(model, model.admin, 'addReward', {
        ...REWARD_DEFAULTS,
        ...fields,
      });
      model.rewards.push({ ...fields, id: result.rewardId, state: 'active', payments: [] });
      return true;
    },
  },

  editReward: {
    weight: 4,
    // Favors rewards with an unsettled redemption, whose refund must ignore the new cost.
    listTargets: (model, step) => [
      ...listRewards(model, step),
      ...listRedemptions(model, step).map(({ reward }) => reward),
    ],
    async run(model, reward, { cost, stock }) {
      const changes = reward.type === 'individual' ? { cost, stock } : { cost };
      const input = { rewardId: reward.id, ...changes };
      const request = await sendCommand(model, model.admin, 'editReward', input, {
        ...getEndedViolations(model, reward),
        REWARD_FUNDED: reward.state === 'funded',
        REWARD_LOCKED: reward.payments.length > 0 && cost !== reward.cost,
      });
      if (!request) {
        return false;
      }
      Object.assign(reward, changes);
      return true;
    },
  },

  archiveReward: {
    weight: 3,
    listTargets: (model, { includesEnded }) =>
      model.rewards.filter(({ state }) => includesEnded || state !== 'archived'),
    async run(model, reward) {
      const input = { rewardId: reward.id };
      const request = await sendCommand(model, model.admin, 'archiveReward', input, {
        REWARD_ARCHIVED: reward.state === 'archived',
        REWARD_FUNDED: reward.redemption?.state === 'redeemed',
      });
      if (!request) {
        return false;
      }
      if (reward.state === 'active') {
        refundPayments(reward.payments);
      }
      reward.state = 'archived';
      return true;
    },
  },

  expireRewards: {
    weight: 4,
    listTargets: model => model.rewards.filter(reward => isPastExpiry(model, reward)),
    async run(model) {
      expect(await expireRewards(database, model.now)).toMatchObject({ failedCount: 0 });
      for (const reward of this.listTargets(model)) {
        refundPayments(reward.payments);
        reward.state = 'expired';
      }
      return true;
    },
  },

  redeemReward: {
    weight: 5,
    listTargets: (model, step) => listRewards(model, step, 'individual'),
    async run(model, reward, { memberIndex, cost, hasOutdatedCost }) {
      const member = model.members[memberIndex];
      const input = { rewardId: reward.id, expectedCost: hasOutdatedCost ? cost : reward.cost };
      const request = await sendCommand(model, member, 'redeemReward', input, {
        ...getEndedViolations(model, reward),
        FORBIDDEN: !member.isActive,
        COST_CHANGED: input.expectedCost !== reward.cost,
        OUT_OF_STOCK: reward.stock === 0,
        INSUFFICIENT_STARS: member.balance < reward.cost,
      });
      if (!request) {
        return false;
      }
      const hasStockUnit = reward.stock !== null;
      if (hasStockUnit) {
        reward.stock -= 1;
      }
      member.balance -= reward.cost;
      const payments = [{ member, stars: reward.cost }];
      const id = request.result.redemptionId;
      model.redemptions.push({ id, reward, state: 'redeemed', payments, hasStockUnit });
      return true;
    },
  },

  contributeStars: {
    weight: 12,
    listTargets: (model, step) => listRewards(model, step, 'group'),
    async run(model, reward, step) {
      const member = model.members[step.memberIndex];
      const remainingCost = reward.cost - sumPayments(reward.payments);
      const isCapped = !step.hasOutdatedCost && remainingCost > 0;
      const stars = isCapped ? Math.min(step.stars, remainingCost) : step.stars;
      const input = { rewardId: reward.id, stars };
      const request = await sendCommand(model, member, 'contributeStars', input, {
        ...getEndedViolations(model, reward),
        FORBIDDEN: !member.isActive,
        EXCEEDS_REMAINING_COST: stars > remainingCost,
        INSUFFICIENT_STARS: member.balance < stars,
      });
      if (!request) {
        return false;
      }
      member.balance -= stars;
      reward.payments.push({ member, stars });
      if (stars === remainingCost) {
        const id = (await getReward(reward.id)).redemptionId;
        reward.state = 'funded';
        reward.redemption = { id, reward, state: 'redeemed', payments: reward.payments };
        model.redemptions.push(reward.redemption);
      }
      return true;
    },
  },

  fulfillRedemption: {
    weight: 5,
    listTargets: listRedemptions,
    async run(model, redemption) {
      const input = { redemptionId: redemption.id };
      const request = await sendCommand(model, model.admin, 'fulfillRedemption', input, {
        REDEMPTION_SETTLED: redemption.state !== 'redeemed',
      });
      if (!request) {
        return false;
      }
      redemption.state = 'fulfilled';
      return true;
    },
  },

  cancelRedemption: {
    weight: 7,
    listTargets: listRedemptions,
    async run(model, redemption) {
      const input = { redemptionId: redemption.id };
      const request = await sendCommand(model, model.admin, 'cancelRedemption', input, {
        REDEMPTION_SETTLED: redemption.state !== 'redeemed',
      });
      if (!request) {
        return false;
      }
      const { reward, payments, hasStockUnit } = redemption;
      redemption.state = 'cancelled';
      refundPayments(payments);
      if (reward.type === 'group') {
        reward.state = 'archived';
      } else if (hasStockUnit && reward.stock !== null) {
        reward.stock += 1;
      }
      return true;
    },
  },
};
