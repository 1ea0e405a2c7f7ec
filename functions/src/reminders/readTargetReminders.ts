import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';

/** Every user's reminders for a task, reward or redemption, for the caller to delete. */
export async function readTargetReminders(
  { database, transaction, group }: GroupTransactionContext,
  targetId: string,
): Promise<DocumentReference[]> {
  const snapshot = await transaction.get(
    database.reminders.where('groupId', '==', group.id).where('targetId', '==', targetId),
  );
  return snapshot.docs.map(document => document.ref);
}
