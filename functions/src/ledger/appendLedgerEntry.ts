import {
  getDay,
  getLedgerEntryCounts,
  isEarningEntry,
  type LedgerEntry,
  type Membership,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import { updateDocument } from '../database/documents';
import { incrementStatistics } from '../statistics/writeStatistics';

type LedgerEntryFields = Pick<
  LedgerEntry,
  'delta' | 'reason' | 'refId' | 'subjectType' | 'subjectId' | 'title' | 'emoji' | 'actorId'
> &
  Partial<Pick<LedgerEntry, 'refundCause' | 'approval' | 'note'>>;

export function getEntryReference(
  database: Database,
  userId: string,
  { reason, refId, approval }: Pick<LedgerEntryFields, 'reason' | 'refId' | 'approval'>,
): DocumentReference<LedgerEntry> {
  // A revoked enrollment is paid again, under its next submission number.
  const cause = approval ? [refId, approval.submissionNumber] : [refId];
  return database.ledger.doc(deriveId(userId, reason, ...cause));
}

function getChangedTotal(
  membership: Membership,
  { subjectType, delta }: LedgerEntryFields,
): Partial<Membership> {
  switch (subjectType) {
    case 'task':
    case 'group':
      return { earnedStars: membership.earnedStars + delta };
    case 'individualReward':
      return { spentStars: membership.spentStars - delta };
    case 'groupReward':
      return { contributedStars: membership.contributedStars - delta };
  }
}

/**
 * The only code that changes a balance. `membership` must have been read in this transaction, or
 * be the result of its previous call for that member.
 *
 * The row's id derives from its cause, so a second payment for that cause fails the whole commit.
 */
export function appendLedgerEntry(
  context: GroupTransactionContext,
  membership: Membership,
  fields: LedgerEntryFields,
): Membership {
  const { database, transaction, group, now } = context;
  const { groupId, userId, starBalance } = membership;
  const { delta, refundCause = null, approval = null, note = null } = fields;
  const balanceAfter = starBalance + delta;
  if (!Number.isInteger(balanceAfter) || balanceAfter < 0) {
    throw new RangeError(`delta=${delta} is invalid for starBalance=${starBalance}`);
  }

  const reference = getEntryReference(database, userId, fields);
  const entry: LedgerEntry = {
    ...fields,
    id: reference.id,
    groupId,
    userId,
    refundCause,
    approval,
    note,
    at: now,
    day: approval?.day ?? getDay(now, group.timeZone),
    sequence: membership.ledgerEntryCount + 1,
    balanceAfter,
  };
  const membershipChanges = {
    starBalance: balanceAfter,
    ledgerEntryCount: entry.sequence,
    ...getChangedTotal(membership, fields),
  };

  transaction.create(reference, entry);
  updateDocument(transaction, database.memberships.doc(membership.id), membershipChanges);
  if (isEarningEntry(entry)) {
    incrementStatistics(context, { userId, day: entry.day, counts: getLedgerEntryCounts(entry) });
  }
  return { ...membership, ...membershipChanges };
}
