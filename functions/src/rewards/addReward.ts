import {
  buildRewardSchema,
  findActiveRewardLimitError,
  findEligibleUserIdsError,
  findGroupRewardPlanError,
  normalizeRewardFields,
  throwIfError,
  type AddRewardInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { parseInput } from '../commands/parseInput';
import { notifyMembersInBatch } from '../notifications/notifyMembersInBatch';

async function countActiveRewards({
  database,
  transaction,
  group,
}: GroupCommandContext): Promise<number> {
  const rewards = database.rewards.where('groupId', '==', group.id).where('state', '==', 'active');
  return (await transaction.get(rewards.count())).data().count;
}

export async function addReward(
  context: GroupCommandContext,
  input: AddRewardInput,
): Promise<{ rewardId: string }> {
  const { database, transaction, group, userId, now } = context;
  const fields = normalizeRewardFields(parseInput(buildRewardSchema(now), input));
  if (fields.type === 'group') {
    throwIfError(findGroupRewardPlanError(group, now));
  }
  throwIfError(findEligibleUserIdsError(group, fields.eligibleUserIds));
  throwIfError(findActiveRewardLimitError(await countActiveRewards(context)));

  const reference = database.rewards.doc();
  await notifyMembersInBatch(context, fields.eligibleUserIds ?? group.memberIds, {
    type: 'rewardAdded',
    actorId: userId,
    subjectId: reference.id,
    title: fields.title,
    emoji: fields.emoji,
    stars: fields.cost,
  });
  transaction.create(reference, {
    ...fields,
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
