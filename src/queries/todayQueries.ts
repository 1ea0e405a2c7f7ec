import { DAY_MS } from '@tallystar/domain';
import type { DocumentQuery } from '../services/database/DocumentQuery';

/** The user's finished work that is due on `day`, less what `buildCurrentTasksQuery` returns. */
export function buildFinishedDayTasksQuery(
  groupId: string,
  userId: string,
  day: string,
): DocumentQuery<'tasks'> {
  return {
    collection: 'tasks',
    groupId,
    where: [
      ['status', '==', 'closed'],
      ['dueDay', '==', day],
    ],
    whereAny: [
      ['submittedUserIds', 'array-contains', userId],
      ['approvedUserIds', 'array-contains', userId],
    ],
    cacheLifetimeMs: DAY_MS,
  };
}

export function buildExpiringRewardsQuery(groupId: string): DocumentQuery<'rewards'> {
  return {
    collection: 'rewards',
    groupId,
    where: [
      ['state', '==', 'active'],
      ['expiresAt', '>', 0],
    ],
  };
}

/** Both sequence numbers are inclusive. Newest first. */
export function buildLedgerRangeQuery(
  groupId: string,
  userId: string,
  firstSequence: number,
  lastSequence: number,
): DocumentQuery<'ledger'> {
  return {
    collection: 'ledger',
    groupId,
    where: [
      ['userId', '==', userId],
      ['sequence', '>=', firstSequence],
      ['sequence', '<=', lastSequence],
    ],
    orderBy: 'sequence',
    cacheLifetimeMs: DAY_MS,
  };
}
