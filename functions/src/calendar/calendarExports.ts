import {
  TARGET_COLLECTIONS,
  type CalendarExport,
  type Membership,
  type ReminderTarget,
  type TargetDocument,
} from '@tallystar/domain';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { assertInGroup, readDocuments, updateDocument } from '../database/documents';

/** Bounds the transaction that reads a member's exports. */
const MAX_MEMBER_EXPORTS = 200;

export function getTargetReference(
  database: Database,
  { targetType, targetId }: ReminderTarget,
): DocumentReference<TargetDocument> {
  return database[TARGET_COLLECTIONS[targetType]].doc(targetId);
}

export function getExportReference(
  database: Database,
  { targetType, targetId }: ReminderTarget,
): DocumentReference<CalendarExport> {
  return database.calendarExports.doc(`${targetType}_${targetId}`);
}

export function queryMemberExports(
  database: Database,
  { groupId, userId }: Membership,
): Query<CalendarExport> {
  return database.calendarExports
    .where('groupId', '==', groupId)
    .where('userIds', 'array-contains', userId)
    .limit(MAX_MEMBER_EXPORTS);
}

/** Rejects a target of another group. `calendarExport` is undefined until a member exports it. */
export async function readTargetWithExport(
  { database, transaction }: TransactionContext,
  input: ReminderTarget,
): Promise<{ target: TargetDocument; calendarExport: CalendarExport | undefined }> {
  const [target, calendarExport] = await readDocuments(
    transaction,
    getTargetReference(database, input),
    getExportReference(database, input),
  );
  assertInGroup(target, input.groupId, `targetId=${input.targetId}`);
  return { target, calendarExport };
}

/** Deletes the export together with its last exporter, which frees the quota. */
export function removeExporter(
  { database, transaction }: TransactionContext,
  calendarExport: CalendarExport,
  userId: string,
): void {
  const reference = database.calendarExports.doc(calendarExport.id);
  const userIds = calendarExport.userIds.filter(id => id !== userId);
  if (userIds.length === 0) {
    transaction.delete(reference);
  } else {
    updateDocument(transaction, reference, { userIds });
  }
}
