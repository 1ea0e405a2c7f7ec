import { findArchiveRewardError, throwIfError, type RewardInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { assertInGroup, readDocuments } from '../database/documents';
import { endReward } from './endReward';

export async function archiveReward(
  context: GroupCommandContext,
  { groupId, rewardId }: RewardInput,
): Promise<void> {
  const { database, transaction, userId } = context;
  const [reward] = await readDocuments(transaction, database.rewards.doc(rewardId));

  assertInGroup(reward, groupId, 'rewardId');
  throwIfError(findArchiveRewardError(reward));

  await endReward(context, reward, { state: 'archived', actorId: userId });
}
