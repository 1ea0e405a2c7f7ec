import { getRefundableShares, isRewardExpired, type Reward } from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { deleteDocuments, updateDocument } from '../database/documents';
import { refundShares } from '../ledger/refundShares';
import { readTargetReminders } from '../reminders/reminderQueries';

/** Moves `reward` to `state`, refunds the stars that it still holds and deletes its reminders. */
export async function endReward(
  context: GroupTransactionContext,
  reward: Reward,
  { state, actorId }: { state: 'expired' | 'archived'; actorId: string | null },
): Promise<void> {
  const { database, transaction, now } = context;
  const reminders = await readTargetReminders(context, reward.id);
  const shares = getRefundableShares(reward);
  // An admin can archive an expired reward before the hourly job has refunded it.
  const refundCause = isRewardExpired(reward, now) ? 'expired' : 'archived';

  await refundShares(context, shares, {
    refundCause,
    refId: reward.id,
    subjectType: 'groupReward',
    subjectId: reward.id,
    title: reward.title,
    emoji: reward.emoji,
    actorId,
  });
  updateDocument(transaction, database.rewards.doc(reward.id), {
    state,
    refundCause: shares.length > 0 ? refundCause : reward.refundCause,
    endedAt: reward.endedAt ?? now,
  });
  deleteDocuments(transaction, reminders);
}
