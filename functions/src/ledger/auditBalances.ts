import { EARNING_REASONS, MINUTE_MS, type Membership } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { readDocuments, readQuery } from '../database/documents';
import { sumField } from '../database/sumField';
import type { JobSummary } from '../jobs/processDocuments';
import { runResumableJob } from '../jobs/runResumableJob';
import { listStatisticsMismatches, type StatisticsMismatch } from '../statistics/auditStatistics';

/** Within the scheduled function's timeout of 30 minutes. */
const TIME_LIMIT_MS = 25 * MINUTE_MS;

interface MemberMismatch {
  invariant: 'memberBalance';
  userId: string;
  starBalance: number;
  ledgerSum: number;
}

interface GroupMismatch {
  invariant: 'groupTotal';
  earnedStars: number;
  balanceSum: number;
  contributedStars: number;
  redeemedStars: number;
}

type Mismatch = MemberMismatch | GroupMismatch | StatisticsMismatch;

/** A balance equals the sum of the member's ledger deltas and is not negative. */
async function findMemberMismatch(
  { database, transaction, group }: GroupTransactionContext,
  { userId, starBalance }: Membership,
): Promise<MemberMismatch | null> {
  const entries = database.ledger.where('groupId', '==', group.id).where('userId', '==', userId);
  const ledgerSum = await sumField(transaction, entries, 'delta');
  return starBalance === ledgerSum && starBalance >= 0
    ? null
    : { invariant: 'memberBalance', userId, starBalance, ledgerSum };
}

/** Every earned star is in a balance, an active group reward or an uncancelled redemption. */
async function findGroupMismatch(
  { database, transaction, group }: GroupTransactionContext,
  memberships: Membership[],
  earnedStars: number,
): Promise<GroupMismatch | null> {
  const activeRewards = database.rewards
    .where('groupId', '==', group.id)
    .where('state', '==', 'active');
  const uncancelledRedemptions = database.redemptions
    .where('groupId', '==', group.id)
    .where('state', 'in', ['redeemed', 'fulfilled']);
  const [contributedStars, redeemedStars] = await Promise.all([
    sumField(transaction, activeRewards, 'contributedStars'),
    sumField(transaction, uncancelledRedemptions, 'stars'),
  ]);

  const balanceSum = memberships.reduce((sum, { starBalance }) => sum + starBalance, 0);
  return earnedStars === balanceSum + contributedStars + redeemedStars
    ? null
    : { invariant: 'groupTotal', earnedStars, balanceSum, contributedStars, redeemedStars };
}

async function listMismatches(context: GroupTransactionContext): Promise<Mismatch[]> {
  const { database, transaction, group } = context;
  const earningEntries = database.ledger
    .where('groupId', '==', group.id)
    .where('reason', 'in', EARNING_REASONS);
  const [memberships, earnedStars] = await Promise.all([
    readQuery(transaction, database.memberships.where('groupId', '==', group.id)),
    sumField(transaction, earningEntries, 'delta'),
  ]);
  const results = await Promise.all([
    ...memberships.map(membership => findMemberMismatch(context, membership)),
    findGroupMismatch(context, memberships, earnedStars),
    listStatisticsMismatches(context, earnedStars),
  ]);
  return results.flat().filter(mismatch => mismatch !== null);
}

async function auditGroup(database: Database, groupId: string, now: number): Promise<void> {
  // A read-only transaction sees one snapshot and takes no locks, so commands run meanwhile.
  const mismatches = await database.firestore.runTransaction(
    async transaction => {
      const [group] = await readDocuments(transaction, database.groups.doc(groupId));
      return group && !group.isDeleting
        ? listMismatches({ database, transaction, group, now })
        : [];
    },
    { readOnly: true },
  );
  if (mismatches.length > 0) {
    logger.error(`Balance mismatch in groupId=${groupId}`, { groupId, mismatches });
  }
}

/** Logs one error for each group whose balances or statistics are wrong. It repairs nothing. */
export function auditBalances(database: Database, now: number): Promise<JobSummary> {
  return runResumableJob(
    database,
    { name: 'auditBalances', query: database.groups, timeLimitMs: TIME_LIMIT_MS },
    group => auditGroup(database, group.id, now),
  );
}
