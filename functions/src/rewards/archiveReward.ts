import { findArchiveRewardError, throwIfError, type RewardInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readGroupDocument } from '../groups/readGroupDocument';
import { endReward } from './endReward';

export async function archiveReward(
  context: GroupCommandContext,
  { rewardId }: RewardInput,
): Promise<void> {
  const { database, userId } = context;
  const reward = await readGroupDocument(context, database.rewards.doc(rewardId));

  throwIfError(findArchiveRewardError(reward));

  await endReward(context, reward, { state: 'archived', actorId: userId });
}
