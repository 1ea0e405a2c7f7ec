import { deleteDocuments } from '../database/documents';
import type { MediaContext } from './mediaContext';
import { assertNotSubmitted, assertUploader, readPhotoAsMember } from './photoAccess';
import { listPhotoReferences } from './photoCollections';

export async function deleteOwnPhoto(context: MediaContext): Promise<void> {
  const { database } = context;
  assertUploader(context);
  await database.firestore.runTransaction(async transaction => {
    const photo = await readPhotoAsMember(context, transaction);
    if (photo) {
      await assertNotSubmitted(context, transaction);
      deleteDocuments(transaction, listPhotoReferences(database, photo));
    }
  });
}
