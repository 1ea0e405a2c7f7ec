import type { NotificationType } from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readReferences } from '../database/documents';

const ADMIN_REQUEST_TYPES: NotificationType[] = [
  'submissionReceived',
  'taskCreditRequested',
  'redemptionRequested',
  'messageReported',
];
/** Bounds the transaction. The TTL policy deletes any others. */
const MAX_REFERENCE_COUNT = 400;

/**
 * The notifications that ask `userId` for an admin's decision. A demotion deletes them, because
 * settling a subject clears only the notifications of the current admins.
 */
export function readAdminNotifications(
  { database, transaction, group }: GroupTransactionContext,
  userId: string,
): Promise<DocumentReference[]> {
  return readReferences(
    transaction,
    database.notifications
      .where('groupId', '==', group.id)
      .where('userId', '==', userId)
      .where('type', 'in', ADMIN_REQUEST_TYPES)
      .limit(MAX_REFERENCE_COUNT),
  );
}
