import {
  addContribution,
  findContributeError,
  getRemainingCost,
  throwIfError,
  type ContributeStarsInput,
} from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';
import {
  assertInGroup,
  deleteDocuments,
  readDocuments,
  updateDocument,
} from '../database/documents';
import { appendLedgerEntry } from '../ledger/appendLedgerEntry';
import { notifyMembers } from '../notifications/notifyMembers';
import { createRedemption } from '../redemptions/createRedemption';
import { readTargetReminders } from '../reminders/reminderQueries';
import { assertSamePayment } from './assertSamePayment';

export async function contributeStars(
  context: GroupCommandContext,
  { expectedTerms, ...input }: ContributeStarsInput,
): Promise<void> {
  const { database, transaction, group, membership, userId, requestId, now } = context;
  const { groupId, rewardId, stars } = input;
  const rewardReference = database.rewards.doc(rewardId);
  const contributionReference = database.contributions.doc(deriveId(userId, requestId));
  // Only the last contribution deletes the reminders, but reading them now saves it a round trip.
  const [[reward, existingContribution], expiryReminders] = await Promise.all([
    readDocuments(transaction, rewardReference, contributionReference),
    readTargetReminders(context, rewardId),
  ]);

  if (existingContribution) {
    assertSamePayment(existingContribution, input, requestId);
    return;
  }
  assertInGroup(reward, groupId, `rewardId=${rewardId}`);
  const { starBalance } = membership;
  throwIfError(findContributeError({ group, reward, stars, expectedTerms, starBalance, now }));

  const { id } = contributionReference;
  const subject = { subjectId: rewardId, title: reward.title, emoji: reward.emoji };
  transaction.create(contributionReference, { ...input, id, userId, createdAt: now });
  appendLedgerEntry(context, membership, {
    ...subject,
    delta: -stars,
    reason: 'contribution',
    refId: id,
    subjectType: 'groupReward',
    actorId: userId,
  });

  const shares = addContribution(reward.shares, userId, stars);
  const totals = { shares, contributedStars: reward.contributedStars + stars };
  if (stars < getRemainingCost(reward)) {
    updateDocument(transaction, rewardReference, totals);
    return;
  }

  const redemptionId = deriveId(rewardId);
  updateDocument(transaction, rewardReference, { ...totals, state: 'funded', redemptionId });
  createRedemption(context, redemptionId, reward, shares);
  deleteDocuments(transaction, expiryReminders);
  notifyMembers(context, group.memberIds, {
    ...subject,
    type: 'rewardFunded',
    actorId: userId,
    stars: reward.cost,
  });
}
