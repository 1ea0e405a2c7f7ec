import type { Membership } from '@tallystar/domain';
import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Database } from '../database/database';
import { readDocuments, readQuery } from '../database/documents';
import { processDocuments, type JobSummary } from '../jobs/processDocuments';

interface AuditContext {
  database: Database;
  transaction: Transaction;
  groupId: string;
}

interface MemberMismatch {
  invariant: 'memberBalance';
  userId: string;
  starBalance: number;
  ledgerSum: number;
}

interface GroupMismatch {
  invariant: 'groupTotal';
  approvedStars: number;
  balanceSum: number;
  contributedStars: number;
  redeemedStars: number;
}

async function sumField<Document>(
  transaction: Transaction,
  query: Query<Document>,
  fieldName: keyof Document & string,
): Promise<number> {
  const snapshot = await transaction.get(query.aggregate({ sum: AggregateField.sum(fieldName) }));
  return snapshot.data().sum;
}

/** A balance equals the sum of the member's ledger deltas and is not negative. */
async function findMemberMismatch(
  { database, transaction, groupId }: AuditContext,
  { userId, starBalance }: Membership,
): Promise<MemberMismatch | null> {
  const entries = database.ledger.where('groupId', '==', groupId).where('userId', '==', userId);
  const ledgerSum = await sumField(transaction, entries, 'delta');
  return starBalance === ledgerSum && starBalance >= 0
    ? null
    : { invariant: 'memberBalance', userId, starBalance, ledgerSum };
}

/** Every approved star is in a balance, an active group reward or an uncancelled redemption. */
async function findGroupMismatch(
  { database, transaction, groupId }: AuditContext,
  memberships: Membership[],
): Promise<GroupMismatch | null> {
  const approvals = database.ledger
    .where('groupId', '==', groupId)
    .where('reason', '==', 'approval');
  const activeRewards = database.rewards
    .where('groupId', '==', groupId)
    .where('state', '==', 'active');
  const uncancelledRedemptions = database.redemptions
    .where('groupId', '==', groupId)
    .where('state', 'in', ['redeemed', 'fulfilled']);
  const [approvedStars, contributedStars, redeemedStars] = await Promise.all([
    sumField(transaction, approvals, 'delta'),
    sumField(transaction, activeRewards, 'contributedStars'),
    sumField(transaction, uncancelledRedemptions, 'stars'),
  ]);

  const balanceSum = memberships.reduce((sum, { starBalance }) => sum + starBalance, 0);
  return approvedStars === balanceSum + contributedStars + redeemedStars
    ? null
    : { invariant: 'groupTotal', approvedStars, balanceSum, contributedStars, redeemedStars };
}

async function listMismatches(context: AuditContext): Promise<(MemberMismatch | GroupMismatch)[]> {
  const { database, transaction, groupId } = context;
  const [group] = await readDocuments(transaction, database.groups.doc(groupId));
  if (!group || group.isDeleting) {
    return [];
  }

  const memberships = await readQuery(
    transaction,
    database.memberships.where('groupId', '==', groupId),
  );
  const results = await Promise.all([
    ...memberships.map(membership => findMemberMismatch(context, membership)),
    findGroupMismatch(context, memberships),
  ]);
  return results.filter(mismatch => mismatch !== null);
}

/** Logs one error for each group that violates a ledger invariant. It repairs nothing. */
export function auditBalances(database: Database): Promise<JobSummary> {
  return processDocuments(database.groups, async ({ id: groupId }) => {
    // A read-only transaction sees one snapshot and takes no locks, so commands run meanwhile.
    const mismatches = await database.firestore.runTransaction(
      transaction => listMismatches({ database, transaction, groupId }),
      { readOnly: true },
    );
    if (mismatches.length > 0) {
      logger.error(`Balance mismatch in groupId=${groupId}`, { groupId, mismatches });
    }
  });
}
