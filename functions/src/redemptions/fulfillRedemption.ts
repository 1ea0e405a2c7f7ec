import {
  findSettleRedemptionError,
  throwIfError,
  type FulfillRedemptionInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, updateDocument } from '../database/documents';
import { readGroupDocument } from '../groups/readGroupDocument';
import { notifyMembers } from '../notifications/notifyMembers';
import { readTargetReminders } from '../reminders/reminderQueries';

export async function fulfillRedemption(
  context: GroupCommandContext,
  { redemptionId, note }: FulfillRedemptionInput,
): Promise<void> {
  const { database, transaction, userId, now } = context;
  const reference = database.redemptions.doc(redemptionId);
  const redemption = await readGroupDocument(context, reference);
  const reminders = await readTargetReminders(context, redemptionId);

  throwIfError(findSettleRedemptionError(redemption));

  updateDocument(transaction, reference, {
    state: 'fulfilled',
    note: note || null,
    fulfilledAt: now,
    fulfilledBy: userId,
    settledAt: now,
    settledBy: userId,
  });
  const isGroupRedemption = redemption.userId === null;
  if (isGroupRedemption) {
    const rewardReference = database.rewards.doc(redemption.rewardId);
    updateDocument(transaction, rewardReference, { fulfilledAt: now, endedAt: now });
  }
  deleteDocuments(transaction, reminders);
  notifyMembers(context, redemption.payerIds, {
    type: 'redemptionFulfilled',
    actorId: userId,
    subjectId: redemptionId,
    title: redemption.title,
    emoji: redemption.emoji,
    ...(note ? { note } : {}),
  });
}
