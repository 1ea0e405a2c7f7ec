import type { LedgerEntry, Membership, RefundCause } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import { updateDocument } from '../database/documents';

type LedgerEntryFields = Pick<
  LedgerEntry,
  'delta' | 'reason' | 'refId' | 'subjectType' | 'subjectId' | 'title' | 'emoji' | 'actorId'
> & { refundCause?: RefundCause };

function getEntryReference(
  database: Database,
  userId: string,
  { reason, refId }: LedgerEntryFields,
): DocumentReference<LedgerEntry> {
  return database.ledger.doc(deriveId(userId, reason, refId));
}

function getChangedTotal(
  membership: Membership,
  { subjectType, delta }: LedgerEntryFields,
): Partial<Membership> {
  switch (subjectType) {
    case 'task':
      return { earnedStars: membership.earnedStars + delta };
    case 'individualReward':
      return { spentStars: membership.spentStars - delta };
    case 'groupReward':
      return { contributedStars: membership.contributedStars - delta };
  }
}

/**
 * The only code that changes a balance. `membership` must have been read in this transaction, and
 * a transaction appends at most one row per member.
 *
 * The row's id derives from its cause, so a second payment for that cause fails the whole commit.
 */
export function appendLedgerEntry(
  { database, transaction, now }: TransactionContext,
  membership: Membership,
  fields: LedgerEntryFields,
): void {
  const { groupId, userId, starBalance } = membership;
  const balanceAfter = starBalance + fields.delta;
  if (!Number.isInteger(balanceAfter) || balanceAfter < 0) {
    throw new RangeError(`delta=${fields.delta} is invalid for starBalance=${starBalance}`);
  }

  const sequence = membership.ledgerEntryCount + 1;
  const reference = getEntryReference(database, userId, fields);
  transaction.create(reference, {
    ...fields,
    id: reference.id,
    groupId,
    userId,
    refundCause: fields.refundCause ?? null,
    at: now,
    sequence,
    balanceAfter,
  });
  updateDocument(transaction, database.memberships.doc(membership.id), {
    starBalance: balanceAfter,
    ledgerEntryCount: sequence,
    ...getChangedTotal(membership, fields),
  });
}
