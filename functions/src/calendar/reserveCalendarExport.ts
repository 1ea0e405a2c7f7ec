import {
  findCalendarExportError,
  findCalendarLimitError,
  isTargetExportable,
  throwIfError,
  type ReminderTarget,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, readDocuments, readQuery, updateDocument } from '../database/documents';
import { getExportReference, getTargetReference, readTargetWithExport } from './calendarExports';

interface QuotaUsage {
  exportCount: number;
  /** Exports whose target has finished or lost its date. They do not count. */
  staleExports: DocumentReference[];
}

async function readQuotaUsage({
  database,
  transaction,
  group,
  now,
}: GroupCommandContext): Promise<QuotaUsage> {
  const calendarExports = await readQuery(
    transaction,
    database.calendarExports.where('groupId', '==', group.id),
  );
  const targets = await readDocuments(
    transaction,
    ...calendarExports.map(calendarExport => getTargetReference(database, calendarExport)),
  );
  const staleExports = calendarExports
    .filter((_, index) => {
      const target = targets[index];
      return !target || !isTargetExportable(target, now);
    })
    .map(({ id }) => database.calendarExports.doc(id));
  return { exportCount: calendarExports.length - staleExports.length, staleExports };
}

export async function reserveCalendarExport(
  context: GroupCommandContext,
  input: ReminderTarget,
): Promise<void> {
  const { database, transaction, group, membership, userId, now } = context;
  const { target, calendarExport } = await readTargetWithExport(context, input);
  throwIfError(findCalendarExportError(target, membership, now));

  const reference = getExportReference(database, input);
  if (calendarExport) {
    // The limit counts distinct items, so a further exporter uses no quota.
    updateDocument(transaction, reference, {
      userIds: [...new Set([...calendarExport.userIds, userId])],
    });
    return;
  }

  const { exportCount, staleExports } = await readQuotaUsage(context);
  throwIfError(findCalendarLimitError(group, exportCount, now));

  transaction.create(reference, { ...input, id: reference.id, userIds: [userId] });
  // Otherwise the query in `readQuotaUsage` would grow with the group's history.
  deleteDocuments(transaction, staleExports);
}
