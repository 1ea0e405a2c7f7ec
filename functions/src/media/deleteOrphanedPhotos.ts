import { DAY_MS, getEnrollmentId, getProgressId, parseStorageKey } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { deleteDocuments, readDocuments, readQuery, updateDocument } from '../database/documents';
import { processDocuments, type JobSummary } from '../jobs/processDocuments';
import { deleteEachResult } from './deletePhotos';
import { listPhotoReferences, openPhotoChunks, openPhotos } from './photoCollections';

/** A phone can go offline between an upload and the write that refers to it. */
export const ORPHAN_GRACE_PERIOD_MS = 30 * DAY_MS;

type Referrer = 'message' | 'submission' | 'progress';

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
  const [proofPhoto, progress] = await readDocuments(
    transaction,
    database.proofPhotos.doc(storageKey),
    database.progress.doc(getProgressId(getEnrollmentId(taskId, userId), subtaskId)),
  );
  if (proofPhoto?.isSubmitted) {
    return 'submission';
  }
  return progress?.photoKey === storageKey ? 'progress' : null;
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
  // Only progress needs another check: submitted proof stays, and removeMessage deletes its image.
  updateDocument(transaction, reference, {
    orphanCheckAt: referrer === 'progress' ? now + ORPHAN_GRACE_PERIOD_MS : null,
  });
}

/** Deletes photos that nothing refers to, and the chunks of uploads that never committed. */
export async function deleteOrphanedPhotos(database: Database, now: number): Promise<JobSummary> {
  const photoSummary = await processDocuments(
    openPhotos(database).where('orphanCheckAt', '<=', Timestamp.fromMillis(now)),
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
