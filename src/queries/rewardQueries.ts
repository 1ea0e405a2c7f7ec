import type { DocumentQuery, PagedQuery } from '../services/database/DocumentQuery';

const ENDED_REWARDS_PAGE_SIZE = 5;
const HISTORY_PAGE_SIZE = 25;

export function buildCurrentRewardsQuery(groupId: string): DocumentQuery<'rewards'> {
  return { collection: 'rewards', groupId, where: [['endedAt', '==', null]] };
}

export function buildActiveGroupRewardsQuery(groupId: string): DocumentQuery<'rewards'> {
  return {
    collection: 'rewards',
    groupId,
    where: [
      ['state', '==', 'active'],
      ['type', '==', 'group'],
    ],
  };
}

/** The member's individual redemptions that wait to be fulfilled. */
export function buildOwedRedemptionsQuery(
  groupId: string,
  userId: string,
): DocumentQuery<'redemptions'> {
  return {
    collection: 'redemptions',
    groupId,
    where: [
      ['state', '==', 'redeemed'],
      ['userId', '==', userId],
    ],
  };
}

export function buildPendingRedemptionsQuery(groupId: string): DocumentQuery<'redemptions'> {
  return { collection: 'redemptions', groupId, where: [['state', '==', 'redeemed']] };
}

export function buildEndedRewardsQuery(groupId: string): PagedQuery<'rewards'> {
  return {
    collection: 'rewards',
    groupId,
    where: [['endedAt', '>', 0]],
    orderBy: 'endedAt',
    limit: ENDED_REWARDS_PAGE_SIZE,
  };
}

export function buildContributionsQuery(
  groupId: string,
  rewardId: string,
): PagedQuery<'contributions'> {
  return {
    collection: 'contributions',
    groupId,
    where: [['rewardId', '==', rewardId]],
    orderBy: 'createdAt',
    limit: HISTORY_PAGE_SIZE,
  };
}

/** Includes the funded group rewards that the member contributed to. */
export function buildMemberRedemptionsQuery(
  groupId: string,
  userId: string,
): PagedQuery<'redemptions'> {
  return {
    collection: 'redemptions',
    groupId,
    where: [['payerIds', 'array-contains', userId]],
    orderBy: 'redeemedAt',
    limit: HISTORY_PAGE_SIZE,
  };
}

export function buildSettledRedemptionsQuery(groupId: string): PagedQuery<'redemptions'> {
  return {
    collection: 'redemptions',
    groupId,
    where: [['settledAt', '>', 0]],
    orderBy: 'settledAt',
    limit: HISTORY_PAGE_SIZE,
  };
}

export function buildMemberLedgerQuery(groupId: string, userId: string): PagedQuery<'ledger'> {
  return {
    collection: 'ledger',
    groupId,
    where: [['userId', '==', userId]],
    orderBy: 'sequence',
    limit: HISTORY_PAGE_SIZE,
  };
}
