import type { Query } from 'firebase-admin/firestore';
import type { TransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { deleteDocuments, readDocuments } from '../database/documents';
import { iteratePages } from '../database/iteratePages';
import { listPhotoReferences, openPhotoChunks, openPhotos } from './photoCollections';

/** Reads and then writes, so it goes between a transaction's last read and its first write. */
export async function deletePhoto(
  { database, transaction }: TransactionContext,
  storageKey: string,
): Promise<void> {
  const [photo] = await readDocuments(transaction, openPhotos(database).doc(storageKey));
  if (photo) {
    deleteDocuments(transaction, listPhotoReferences(database, photo));
  }
}

/** Returns the number of deleted documents. Pass a projection, so that no photo bytes are read. */
export async function deleteEachResult(query: Query): Promise<number> {
  let deletedCount = 0;
  for await (const page of iteratePages(query)) {
    // Not a batch: the size of deleted documents counts toward the 10 MiB limit of a commit.
    await Promise.all(page.map(snapshot => snapshot.ref.delete()));
    deletedCount += page.length;
  }
  return deletedCount;
}

async function deletePhotosByField(
  database: Database,
  field: 'groupId' | 'userId',
  id: string,
): Promise<void> {
  // Metadata goes first, so that an interruption leaves no listed photo without its chunks.
  const collections: Query[] = [
    database.proofPhotos,
    openPhotos(database),
    openPhotoChunks(database),
  ];
  for (const collection of collections) {
    await deleteEachResult(collection.where(field, '==', id).select());
  }
}

/** Includes submitted proof. Calling it again finishes an interrupted run. */
export function deleteGroupPhotos(database: Database, groupId: string): Promise<void> {
  return deletePhotosByField(database, 'groupId', groupId);
}

/** Includes submitted proof. Calling it again finishes an interrupted run. */
export function deleteUserPhotos(database: Database, userId: string): Promise<void> {
  return deletePhotosByField(database, 'userId', userId);
}
