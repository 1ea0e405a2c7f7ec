import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';

/** The metadata of a proof or chat photo. It exists only while all of its chunks do. */
export interface StoredPhoto {
  /** The storage key. */
  id: string;
  groupId: string;
  userId: string;
  /** Unique per request, so that overlapping uploads of one key write separate chunks. */
  uploadId: string;
  chunkCount: number;
  /** SHA-256 of the request body, which identifies a repeated upload. */
  bodyHash: string;
  /** Stored inline, so that a list reads no chunks. */
  thumbnail: Buffer;
  /** When `deleteOrphanedPhotos` next examines the photo. Null once it has a lasting reference. */
  orphanCheckAt: number | null;
}

/** A part of the full-size JPEG. */
interface PhotoChunk {
  id: string;
  groupId: string;
  userId: string;
  bytes: Buffer;
  /** When the chunk counts as abandoned. The commit of its metadata sets it to null. */
  expiresAt: number | null;
}

export function openPhotos(database: Database): CollectionReference<StoredPhoto> {
  return openCollection(database.firestore, 'photos');
}

export function openPhotoChunks(database: Database): CollectionReference<PhotoChunk> {
  return openCollection(database.firestore, 'photoChunks');
}

export function listChunkReferences(
  database: Database,
  { uploadId, chunkCount }: StoredPhoto,
): DocumentReference<PhotoChunk>[] {
  return Array.from({ length: chunkCount }, (_, index) =>
    openPhotoChunks(database).doc(`${uploadId}_${index}`),
  );
}

/** Every document that stores `photo`. */
export function listPhotoReferences(database: Database, photo: StoredPhoto): DocumentReference[] {
  return [
    database.proofPhotos.doc(photo.id),
    openPhotos(database).doc(photo.id),
    ...listChunkReferences(database, photo),
  ];
}
