import {
  findSettleRedemptionError,
  throwIfError,
  type FulfillRedemptionInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import {
  assertInGroup,
  deleteDocuments,
  readDocuments,
  updateDocument,
} from '../database/documents';
import { notifyMembers } from '../notifications/notifyMembers';
import { readTargetReminders } from '../reminders/readTargetReminders';

export async function fulfillRedemption(
  context: GroupCommandContext,
  { groupId, redemptionId, note }: FulfillRedemptionInput,
): Promise<void> {
  const { database, transaction, userId, now } = context;
  const reference = database.redemptions.doc(redemptionId);
  const [redemption] = await readDocuments(transaction, reference);
  const reminders = await readTargetReminders(context, redemptionId);

  assertInGroup(redemption, groupId, 'redemptionId');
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
