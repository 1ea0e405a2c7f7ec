import type { Membership, Reminder } from '@tallystar/domain';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { readReferences } from '../database/documents';

// Clients create reminders, so without a limit a member could make the transaction of a refund or a
// removal too large to commit. The app schedules no reminder whose target has finished.
const MAX_DELETED_REMINDERS = 500;

function queryGroupReminders(database: Database, groupId: string): Query<Reminder> {
  return database.reminders.where('groupId', '==', groupId).limit(MAX_DELETED_REMINDERS);
}

export function queryMemberReminders(
  database: Database,
  { groupId, userId }: Pick<Membership, 'groupId' | 'userId'>,
): Query<Reminder> {
  return queryGroupReminders(database, groupId).where('userId', '==', userId);
}

/** Every user's reminders for a task, series, reward or redemption. */
export function queryTargetReminders(
  { database, group }: GroupTransactionContext,
  targetId: string,
): Query<Reminder> {
  return queryGroupReminders(database, group.id).where('targetId', '==', targetId);
}

/** The results of `queryTargetReminders`, for the caller to delete. */
export function readTargetReminders(
  context: GroupTransactionContext,
  targetId: string,
): Promise<DocumentReference[]> {
  return readReferences(context.transaction, queryTargetReminders(context, targetId));
}
