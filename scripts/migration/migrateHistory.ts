import {
  getEnrollmentCounts,
  getLedgerEntryCounts,
  isEarningEntry,
  upgradeEnrollment,
  upgradeLedgerEntry,
  type EnrollmentV1,
  type LedgerEntryV1,
} from '@tallystar/domain';
import { readDocuments } from '../../functions/src/database/documents';
import { incrementStatistics } from '../../functions/src/statistics/writeStatistics';
import {
  queryGroupDocuments,
  runMigrationStep,
  type GroupMigrationContext,
} from './runMigrationStep';

/** Also adds each enrollment to its member's statistics. Must follow `migrateTasks`. */
export function migrateEnrollments(migration: GroupMigrationContext): Promise<void> {
  return runMigrationStep(migration, {
    query: queryGroupDocuments<EnrollmentV1>(migration, 'enrollments'),
    isFormat1: enrollment => !('dueDay' in enrollment),
    async upgrade(context, enrollments) {
      const { database, transaction, group } = context;
      const tasks = await readDocuments(
        transaction,
        ...enrollments.map(({ taskId }) => database.tasks.doc(taskId)),
      );
      enrollments.forEach((enrollment, index) => {
        const { id, userId, state } = enrollment;
        const dueDay = tasks[index]?.dueDay ?? null;
        transaction.set(
          database.enrollments.doc(id),
          upgradeEnrollment(enrollment, dueDay, group.timeZone),
        );
        if (dueDay !== null && state !== 'withdrawn') {
          incrementStatistics(context, { userId, day: dueDay, counts: getEnrollmentCounts(state) });
        }
      });
    },
  });
}

/** Also adds each approval to its member's statistics. No id, delta or balance changes. */
export function migrateLedger(migration: GroupMigrationContext): Promise<void> {
  return runMigrationStep(migration, {
    query: queryGroupDocuments<LedgerEntryV1>(migration, 'ledger'),
    isFormat1: entry => !('day' in entry),
    async upgrade(context, storedEntries) {
      const { database, transaction, group } = context;
      // The `refId` of a row with another reason than 'approval' matches no enrollment.
      const enrollments = await readDocuments(
        transaction,
        ...storedEntries.map(({ refId }) => database.enrollments.doc(refId)),
      );
      storedEntries.forEach((storedEntry, index) => {
        const entry = upgradeLedgerEntry(storedEntry, enrollments[index], group.timeZone);
        const { id, userId, day } = entry;
        transaction.set(database.ledger.doc(id), entry);
        if (isEarningEntry(entry)) {
          incrementStatistics(context, { userId, day, counts: getLedgerEntryCounts(entry) });
        }
      });
    },
  });
}
