import { findPinRewardError, throwIfError, type SetPinnedRewardInput } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { updateDocument } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';

export async function setPinnedReward(
  context: GroupCommandContext,
  { rewardId }: SetPinnedRewardInput,
): Promise<void> {
  const { database, transaction, membership, userId, now } = context;
  if (rewardId !== null) {
    const reward = await readGroupDocument(context, database.rewards.doc(rewardId));
    throwIfError(findPinRewardError(reward, userId, now));
  }

  updateDocument(transaction, database.memberships.doc(membership.id), {
    pinnedRewardId: rewardId,
  });
}
