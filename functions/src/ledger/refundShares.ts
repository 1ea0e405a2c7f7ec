import {
  getMembershipId,
  type ContributorShare,
  type LedgerEntry,
  type RefundCause,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readDocuments } from '../database/documents';
import { notifyMembers } from '../notifications/notifyMembers';
import { appendLedgerEntry } from './appendLedgerEntry';

type RefundFields = Pick<
  LedgerEntry,
  'refId' | 'subjectType' | 'subjectId' | 'title' | 'emoji' | 'actorId'
> & { refundCause: RefundCause; note?: string };

/**
 * Returns each share to its payer, former members included. It reads their memberships before it
 * writes, so call it after the transaction's other reads and before its other writes.
 */
export async function refundShares(
  context: GroupTransactionContext,
  shares: ContributorShare[],
  fields: RefundFields,
): Promise<void> {
  const { database, transaction, group } = context;
  const { actorId, subjectId, title, emoji, refundCause, note } = fields;
  const memberships = await readDocuments(
    transaction,
    ...shares.map(({ userId }) => database.memberships.doc(getMembershipId(group.id, userId))),
  );

  shares.forEach(({ userId, stars }, index) => {
    const membership = memberships[index];
    if (!membership) {
      throw new Error(`userId=${userId} has no membership in groupId=${group.id} to refund`);
    }
    appendLedgerEntry(context, membership, { ...fields, delta: stars, reason: 'refund' });
    notifyMembers(context, [userId], {
      type: 'starsRefunded',
      actorId,
      subjectId,
      title,
      emoji,
      stars,
      refundCause,
      ...(note ? { note } : {}),
    });
  });
}
