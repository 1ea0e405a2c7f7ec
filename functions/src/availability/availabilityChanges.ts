import type { DayRange } from '@tallystar/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import { openCollection, type Database } from '../database/database';

// An absence, a departure or a new zone can affect more tasks and series than fit in a transaction.
// Its command therefore commits a record of the change, which is then applied document by document.

type ChangeDetails =
  | { type: 'absence'; userId: string | null; days: DayRange }
  | { type: 'membershipStart'; userId: string }
  | { type: 'membershipEnd'; userId: string }
  | { type: 'timeZone'; userId: null };

/** A null `userId` stands for the whole group. */
export type AvailabilityChange = ChangeDetails & { id: string; groupId: string; createdAt: number };

export function openAvailabilityChanges(
  database: Database,
): CollectionReference<AvailabilityChange> {
  return openCollection(database.firestore, 'availabilityChanges');
}

export function recordAvailabilityChange(
  { database, transaction, group, now }: GroupTransactionContext,
  details: ChangeDetails,
): void {
  const reference = openAvailabilityChanges(database).doc();
  transaction.create(reference, {
    ...details,
    id: reference.id,
    groupId: group.id,
    createdAt: now,
  });
}

export function affectsAnyUser({ userId }: AvailabilityChange, userIds: string[] = []): boolean {
  return userId === null || userIds.includes(userId);
}
