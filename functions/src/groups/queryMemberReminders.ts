import type { Membership, Reminder } from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Database } from '../database/database';

// Clients create reminders, so without a limit a member could make the transaction that demotes or
// removes them too large to commit.
const MAX_DELETED_REMINDERS = 500;

export function queryMemberReminders(
  database: Database,
  { groupId, userId }: Pick<Membership, 'groupId' | 'userId'>,
): Query<Reminder> {
  return database.reminders
    .where('groupId', '==', groupId)
    .where('userId', '==', userId)
    .limit(MAX_DELETED_REMINDERS);
}
