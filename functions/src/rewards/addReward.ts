import {
  buildRewardSchema,
  findGroupRewardPlanError,
  normalizeRewardFields,
  throwIfError,
  type AddRewardInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { parseInput } from '../commands/parseInput';

export async function addReward(
  { database, transaction, group, now }: GroupCommandContext,
  input: AddRewardInput,
): Promise<{ rewardId: string }> {
  const fields = parseInput(buildRewardSchema(now), input);
  if (fields.type === 'group') {
    throwIfError(findGroupRewardPlanError(group, now));
  }

  const reference = database.rewards.doc();
  transaction.create(reference, {
    ...normalizeRewardFields(fields),
    id: reference.id,
    groupId: group.id,
    state: 'active',
    contributedStars: 0,
    shares: [],
    redemptionId: null,
    fulfilledAt: null,
    refundCause: null,
    createdAt: now,
    endedAt: null,
  });
  return { rewardId: reference.id };
}
