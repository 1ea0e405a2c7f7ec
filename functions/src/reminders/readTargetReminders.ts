import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readReferences } from '../database/readReferences';

/** Every user's reminders for a task, reward or redemption, for the caller to delete. */
export function readTargetReminders(
  { database, transaction, group }: GroupTransactionContext,
  targetId: string,
): Promise<DocumentReference[]> {
  return readReferences(
    transaction,
    database.reminders.where('groupId', '==', group.id).where('targetId', '==', targetId),
  );
}
