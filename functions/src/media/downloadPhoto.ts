import { DomainError, type PhotoSize } from '@tallystar/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { readDocuments } from '../database/documents';
import type { MediaContext } from './mediaContext';
import { readPhotoAsMember } from './photoAccess';
import { listChunkReferences, type StoredPhoto } from './photoCollections';

async function readChunks(
  database: Database,
  transaction: Transaction,
  photo: StoredPhoto,
): Promise<Buffer[]> {
  const chunks = await readDocuments(transaction, ...listChunkReferences(database, photo));
  return chunks.map((chunk, index) => {
    if (!chunk) {
      throw new Error(`storageKey=${photo.id} lacks the chunk with index=${index}`);
    }
    return chunk.bytes;
  });
}

export function downloadPhoto(context: MediaContext, size: PhotoSize): Promise<Buffer> {
  const { database, storageKey } = context;
  return database.firestore.runTransaction(
    async transaction => {
      const photo = await readPhotoAsMember(context, transaction);
      if (!photo) {
        throw new DomainError('NOT_FOUND', `storageKey=${storageKey} is not stored`);
      }
      return size === 'thumbnail'
        ? photo.thumbnail
        : Buffer.concat(await readChunks(database, transaction, photo));
    },
    { readOnly: true },
  );
}
