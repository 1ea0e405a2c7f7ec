import type { DocumentQuery } from '../services/database/DocumentQuery';

export function buildCurrentRewardsQuery(groupId: string): DocumentQuery<'rewards'> {
  return { collection: 'rewards', groupId, where: [['endedAt', '==', null]] };
}

export function buildPendingRedemptionsQuery(groupId: string): DocumentQuery<'redemptions'> {
  return { collection: 'redemptions', groupId, where: [['state', '==', 'redeemed']] };
}
