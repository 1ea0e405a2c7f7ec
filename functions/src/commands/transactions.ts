import { getMembershipId, type Role } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { readDocuments, type DocumentsOf } from '../database/documents';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { assertSessionNotRevoked, getRevocationReference } from '../sessions/sessionRevocations';
import { authorizeMember } from './authorizeMember';
import type { CommandContext, GroupCommandContext, UserCommandContext } from './commandContext';
import { executeOnce, getReceiptReference } from './receipts';

/** Runs `execute` in a transaction, at most once per `requestId`. */
export function runUserTransaction<Result>(
  commandContext: CommandContext,
  execute: (context: UserCommandContext) => Promise<Result>,
  queueKey: string = commandContext.userId,
): Promise<Result> {
  const { database, userId } = commandContext;
  return runQueuedTransaction(database, queueKey, async transaction => {
    const context = { ...commandContext, transaction };
    const [receipt, revocation] = await readDocuments(
      transaction,
      getReceiptReference(context),
      getRevocationReference(database, userId),
    );
    assertSessionNotRevoked(context, revocation);
    return executeOnce(context, receipt, () => execute(context));
  });
}

/**
 * As `runUserTransaction`, for an active member of `groupId` who has `requiredRole`. It reads
 * `references` in the same round trip as the membership.
 */
export function runGroupTransaction<References extends DocumentReference[], Result>(
  commandContext: CommandContext,
  groupId: string,
  requiredRole: Role,
  references: References,
  execute: (context: GroupCommandContext, documents: DocumentsOf<References>) => Promise<Result>,
): Promise<Result> {
  const { database, userId } = commandContext;
  return runQueuedTransaction(database, groupId, async transaction => {
    const context = { ...commandContext, transaction };
    const [receipt, group, membership, ...documents] = await readDocuments(
      transaction,
      getReceiptReference(context),
      database.groups.doc(groupId),
      database.memberships.doc(getMembershipId(groupId, userId)),
      ...references,
    );
    assertSessionNotRevoked(context, membership);
    // The receipt precedes the role check: a caller who has lost the role still learns the outcome.
    return executeOnce(context, receipt, () => {
      const access = authorizeMember({ groupId, userId }, requiredRole, group, membership);
      return execute({ ...context, ...access }, documents);
    });
  });
}
