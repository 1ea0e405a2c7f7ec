import {
  findCalendarExportError,
  findCalendarLimitError,
  getPlanLimits,
  isExportActive,
  throwIfError,
  type ReminderTarget,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, readDocuments, readQuery, updateDocument } from '../database/documents';
import { getExportReference, getTargetReference, readTargetWithExport } from './calendarExports';

/** Bounds the transaction of a group that exported many items while it had Premium. */
const MAX_READ_EXPORTS = 200;

interface QuotaUsage {
  exportCount: number;
  /** Exports that are no longer active. They do not count. */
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
    database.calendarExports.where('groupId', '==', group.id).limit(MAX_READ_EXPORTS),
  );
  const targets = await readDocuments(
    transaction,
    ...calendarExports.map(calendarExport => getTargetReference(database, calendarExport)),
  );
  const staleExports = calendarExports
    .filter((calendarExport, index) => !isExportActive(calendarExport, targets[index], now))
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
  if (calendarExport && isExportActive(calendarExport, target, now)) {
    // The limit counts distinct items, so a further exporter uses no quota.
    updateDocument(transaction, reference, {
      userIds: [...new Set([...calendarExport.userIds, userId])],
    });
    return;
  }

  if (Number.isFinite(getPlanLimits(group, now).maxCalendarExports)) {
    const { exportCount, staleExports } = await readQuotaUsage(context);
    throwIfError(findCalendarLimitError(group, exportCount, now));
    // Otherwise the query in `readQuotaUsage` would grow with the group's history.
    deleteDocuments(transaction, staleExports);
  }
  transaction.set(reference, { ...input, id: reference.id, userIds: [userId] });
}
