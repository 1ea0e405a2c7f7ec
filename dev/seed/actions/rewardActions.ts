import type { Reward, RewardFields } from '@tallystar/domain';
import { runGroupCommand, type Actor } from './actor';

type RewardSeed = Pick<RewardFields, 'title' | 'emoji' | 'cost'> & Partial<RewardFields>;

async function readReward({ backend }: Actor, rewardId: string): Promise<Reward> {
  const reward = (await backend.database.rewards.doc(rewardId).get()).data();
  if (!reward) {
    throw new Error(`rewardId=${rewardId} does not exist`);
  }
  return reward;
}

export async function addReward(actor: Actor, reward: RewardSeed): Promise<string> {
  const { rewardId } = await runGroupCommand(actor, 'addReward', {
    type: 'individual',
    description: '',
    expiresAt: null,
    stock: null,
    isCash: false,
    cashAmount: null,
    ...reward,
  });
  return rewardId;
}

export function contributeStars(actor: Actor, rewardId: string, stars: number): Promise<void> {
  return runGroupCommand(actor, 'contributeStars', { rewardId, stars });
}

/** Resolves to the redemption's id. */
export async function redeemReward(actor: Actor, rewardId: string): Promise<string> {
  const { cost } = await readReward(actor, rewardId);
  const result = await runGroupCommand(actor, 'redeemReward', { rewardId, expectedCost: cost });
  return result.redemptionId;
}

export function fulfillRedemption(
  actor: Actor,
  redemptionId: string,
  note?: string,
): Promise<void> {
  return runGroupCommand(actor, 'fulfillRedemption', { redemptionId, note });
}

export async function fulfillGroupReward(
  actor: Actor,
  rewardId: string,
  note: string,
): Promise<void> {
  const { redemptionId } = await readReward(actor, rewardId);
  if (redemptionId === null) {
    throw new Error(`rewardId=${rewardId} is not funded`);
  }
  await fulfillRedemption(actor, redemptionId, note);
}
