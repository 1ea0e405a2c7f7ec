import { createHash, randomUUID } from 'node:crypto';
import {
  DomainError,
  findPhotoSizeError,
  findTaskArchivedError,
  getEnrollmentId,
  HOUR_MS,
  isUnsubmittedState,
  TASK_PHOTO_SUBTASK_ID,
  throwIfError,
  type ProofKeyFields,
} from '@tallystar/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { assertInGroup, readDocuments, updateDocument } from '../database/documents';
import { countUpload } from './countUpload';
import { ORPHAN_GRACE_PERIOD_MS } from './deleteOrphanedPhotos';
import type { MediaContext } from './mediaContext';
import { assertNotSubmitted, assertUploader, readPhotoAsMember } from './photoAccess';
import { listChunkReferences, openPhotos, type StoredPhoto } from './photoCollections';
import { transcodePhoto } from './transcodePhoto';

/** Leaves room for the other fields within Firestore's 1 MiB per document. */
const CHUNK_BYTES = 1_000_000;
/** Far longer than the function's timeout, so the chunks of a running upload never expire. */
const UNCOMMITTED_CHUNK_LIFETIME_MS = HOUR_MS;

async function assertProofAllowed(
  database: Database,
  transaction: Transaction,
  { groupId, userId, taskId, subtaskId }: ProofKeyFields,
): Promise<void> {
  const [task, enrollment] = await readDocuments(
    transaction,
    database.tasks.doc(taskId),
    database.enrollments.doc(getEnrollmentId(taskId, userId)),
  );
  assertInGroup(task, groupId, `taskId=${taskId}`);
  if (!isUnsubmittedState(enrollment?.state)) {
    throw new DomainError('NOT_ENROLLED', `userId=${userId} is not enrolled in taskId=${taskId}`);
  }
  throwIfError(findTaskArchivedError(task));
  if (subtaskId !== TASK_PHOTO_SUBTASK_ID && !task.subtasks.some(({ id }) => id === subtaskId)) {
    throw new DomainError('NOT_FOUND', `subtaskId=${subtaskId} does not exist in taskId=${taskId}`);
  }
}

/** Throws when the upload is rejected. `isStored` marks the repetition of a finished upload. */
async function validateUpload(
  context: MediaContext,
  transaction: Transaction,
  bodyHash: string,
): Promise<{ isStored: boolean }> {
  const { database, storageKey, keyFields } = context;
  const storedPhoto = await readPhotoAsMember(context, transaction);
  if (storedPhoto?.bodyHash === bodyHash) {
    return { isStored: true };
  }
  if (storedPhoto) {
    await assertNotSubmitted(context, transaction);
    throw new DomainError('REQUEST_ID_REUSED', `storageKey=${storageKey} holds another photo`);
  }

  const [group] = await readDocuments(transaction, database.groups.doc(keyFields.groupId));
  if (group?.isDeleting) {
    throw new DomainError('GROUP_DELETING', `groupId=${group.id} is being deleted`);
  }
  if (keyFields.kind === 'proof') {
    await assertProofAllowed(database, transaction, keyFields);
  }
  return { isStored: false };
}

/** One commit per chunk keeps each commit small. */
async function writeChunks(
  { database, now }: MediaContext,
  photo: StoredPhoto,
  bytes: Buffer,
): Promise<void> {
  await Promise.all(
    listChunkReferences(database, photo).map((reference, index) =>
      reference.set({
        id: reference.id,
        groupId: photo.groupId,
        userId: photo.userId,
        bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
        expiresAt: now + UNCOMMITTED_CHUNK_LIFETIME_MS,
      }),
    ),
  );
}

function writeMetadata(
  { database, storageKey, keyFields, now }: MediaContext,
  transaction: Transaction,
  photo: StoredPhoto,
): void {
  transaction.create(openPhotos(database).doc(storageKey), photo);
  for (const reference of listChunkReferences(database, photo)) {
    updateDocument(transaction, reference, { expiresAt: null });
  }
  if (keyFields.kind === 'proof') {
    const { groupId, userId, taskId, subtaskId } = keyFields;
    transaction.create(database.proofPhotos.doc(storageKey), {
      id: storageKey,
      groupId,
      userId,
      enrollmentId: getEnrollmentId(taskId, userId),
      subtaskId: subtaskId === TASK_PHOTO_SUBTASK_ID ? null : subtaskId,
      storageKey,
      uploadedAt: now,
      isSubmitted: false,
    });
  }
}

export async function uploadPhoto(context: MediaContext, body: Buffer): Promise<void> {
  const { database, userId, storageKey, keyFields, now } = context;
  assertUploader(context);
  throwIfError(findPhotoSizeError(body.length));
  const bodyHash = createHash('sha256').update(body).digest('hex');
  const precheck = await database.firestore.runTransaction(
    transaction => validateUpload(context, transaction, bodyHash),
    { readOnly: true },
  );
  if (precheck.isStored) {
    return;
  }

  await countUpload(context);
  const { full, thumbnail } = await transcodePhoto(body);
  const photo: StoredPhoto = {
    id: storageKey,
    groupId: keyFields.groupId,
    userId,
    uploadId: randomUUID(),
    chunkCount: Math.ceil(full.length / CHUNK_BYTES),
    bodyHash,
    thumbnail,
    orphanCheckAt: now + ORPHAN_GRACE_PERIOD_MS,
  };
  await writeChunks(context, photo, full);

  // A submission, a removal or another upload of this key may have committed since the precheck.
  await database.firestore.runTransaction(async transaction => {
    const { isStored } = await validateUpload(context, transaction, bodyHash);
    if (!isStored) {
      writeMetadata(context, transaction, photo);
    }
  });
}
