import { DAY_MS, getEnrollmentId, getProgressId, parseStorageKey } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { deleteDocuments, readDocuments, readQuery, updateDocument } from '../database/documents';
import type { JobSummary } from '../jobs/processDocuments';
import { runResumableJob } from '../jobs/runResumableJob';
import { deleteEachResult } from './deletePhotos';
import { listPhotoReferences, openPhotoChunks, openPhotos } from './photoCollections';

/** A phone can go offline between an upload and the write that refers to it. */
export const ORPHAN_GRACE_PERIOD_MS = 30 * DAY_MS;

type Referrer = 'message' | 'approvedWork' | 'unapprovedWork';

async function findReferrer(
  { database, transaction }: TransactionContext,
  storageKey: string,
): Promise<Referrer | null> {
  const keyFields = parseStorageKey(storageKey);
  if (keyFields.kind === 'chat') {
    const messages = await readQuery(
      transaction,
      database.messages.where('imageKey', '==', storageKey).limit(1),
    );
    return messages.length > 0 ? 'message' : null;
  }

  const { taskId, userId, subtaskId } = keyFields;
  const enrollmentId = getEnrollmentId(taskId, userId);
  const [enrollment, progress] = await readDocuments(
    transaction,
    database.enrollments.doc(enrollmentId),
    database.progress.doc(getProgressId(enrollmentId, subtaskId)),
  );
  const isSubmitted = enrollment?.submission?.photos.some(photo => photo.storageKey === storageKey);
  if (!isSubmitted && progress?.photoKey !== storageKey) {
    return null;
  }
  return enrollment?.state === 'approved' ? 'approvedWork' : 'unapprovedWork';
}

async function deletePhotoIfOrphaned(
  context: TransactionContext,
  storageKey: string,
): Promise<void> {
  const { database, transaction, now } = context;
  const reference = openPhotos(database).doc(storageKey);
  const [photo] = await readDocuments(transaction, reference);
  if (!photo) {
    return;
  }

  const referrer = await findReferrer(context, storageKey);
  if (!referrer) {
    deleteDocuments(transaction, listPhotoReferences(database, photo));
    return;
  }
  // removeMessage deletes its image. Approved proof is kept even if an undo comes later, since
  // checking it again would make this job grow with history.
  updateDocument(transaction, reference, {
    orphanCheckAt: referrer === 'unapprovedWork' ? now + ORPHAN_GRACE_PERIOD_MS : null,
  });
}

/** Deletes photos that nothing refers to, and the chunks of uploads that never committed. */
export async function deleteOrphanedPhotos(database: Database, now: number): Promise<JobSummary> {
  const query = openPhotos(database).where('orphanCheckAt', '<=', Timestamp.fromMillis(now));
  const photoSummary = await runResumableJob(
    database,
    { name: 'deleteOrphanedPhotos', query, orderField: 'orphanCheckAt' },
    photo =>
      database.firestore.runTransaction(transaction =>
        deletePhotoIfOrphaned({ database, transaction, now }, photo.id),
      ),
  );
  const chunkCount = await deleteEachResult(
    openPhotoChunks(database)
      .where('expiresAt', '<=', Timestamp.fromMillis(now))
      .select('expiresAt'),
  );
  return { ...photoSummary, processedCount: photoSummary.processedCount + chunkCount };
}
