import {
  addContribution,
  findContributeError,
  getRemainingCost,
  throwIfError,
  type ContributeStarsInput,
  type Contribution,
  type Reward,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { CommandContext, GroupCommandContext } from '../commands/commandContext';
import { deriveId } from '../database/deriveId';
import { assertInGroup, updateDocument, type DocumentsOf } from '../database/documents';
import { appendLedgerEntry } from '../ledger/appendLedgerEntry';
import { notifyMembers } from '../notifications/notifyMembers';
import { createRedemption } from '../redemptions/createRedemption';
import { assertSamePayment } from './assertSamePayment';

type ContributionReferences = [DocumentReference<Reward>, DocumentReference<Contribution>];

export function listContributionReferences(
  { database, userId, requestId }: CommandContext,
  { rewardId }: ContributeStarsInput,
): ContributionReferences {
  return [database.rewards.doc(rewardId), database.contributions.doc(deriveId(userId, requestId))];
}

export async function contributeStars(
  context: GroupCommandContext,
  { expectedTerms, managedUserId, ...input }: ContributeStarsInput,
  [reward, existingContribution]: DocumentsOf<ContributionReferences>,
): Promise<void> {
  const { transaction, group, membership, userId, requestId, now } = context;
  const { groupId, rewardId, stars } = input;
  const [rewardReference, contributionReference] = listContributionReferences(context, input);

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
    actorId: context.delegateId ?? userId,
  });

  const shares = addContribution(reward.shares, userId, stars);
  const totals = { shares, contributedStars: reward.contributedStars + stars };
  if (stars < getRemainingCost(reward)) {
    updateDocument(transaction, rewardReference, totals);
    return;
  }

  // Each owner's app deletes its expiry reminders, which saves a second round of reads here.
  const redemptionId = deriveId(rewardId);
  updateDocument(transaction, rewardReference, { ...totals, state: 'funded', redemptionId });
  createRedemption(context, redemptionId, reward, shares);
  notifyMembers(context, group.memberIds, {
    ...subject,
    type: 'rewardFunded',
    actorId: userId,
    stars: reward.cost,
  });
}
