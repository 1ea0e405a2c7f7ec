import { Timestamp } from 'firebase-admin/firestore';
import { removeExporter } from '../calendar/calendarExports';
import { deleteQueryResults } from '../database/deleteQueryResults';
import { processDocuments, sumSummaries, type JobSummary } from '../jobs/processDocuments';
import { runDocumentTransaction, type JobContext } from '../jobs/runDocumentTransaction';
import type { AvailabilityChange } from './availabilityChanges';

/** Deletes a former member's reminders, calendar exports and earlier notifications in the group. */
export async function deleteMemberData(
  jobContext: JobContext,
  { groupId, userId, createdAt }: AvailabilityChange & { userId: string },
): Promise<JobSummary> {
  const { reminders, notifications, calendarExports } = jobContext.database;
  await deleteQueryResults(reminders.where('groupId', '==', groupId).where('userId', '==', userId));
  const notificationSummary = await processDocuments(
    notifications
      .where('groupId', '==', groupId)
      .where('userId', '==', userId)
      .where('createdAt', '<', Timestamp.fromMillis(createdAt))
      .orderBy('createdAt', 'desc'),
    ({ id }) => notifications.doc(id).delete(),
  );
  const exportSummary = await processDocuments(
    calendarExports.where('groupId', '==', groupId).where('userIds', 'array-contains', userId),
    queriedExport =>
      runDocumentTransaction(
        jobContext,
        calendarExports,
        queriedExport,
        (context, calendarExport) => removeExporter(context, calendarExport, userId),
      ),
  );
  return sumSummaries(notificationSummary, exportSummary);
}
