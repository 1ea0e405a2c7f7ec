import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { deleteQueryResults } from '../database/deleteQueryResults';
import { deriveId } from '../database/deriveId';

export interface PairingCode {
  /** A digest of the code, which is not stored. */
  id: string;
  groupId: string;
  /** The managed member that the code signs in. */
  userId: string;
  /** The admin who created the code. */
  issuerId: string;
  createdAt: number;
  isUsed: boolean;
  /** Of the request that used the code. */
  requestId?: string | null;
  /** The code's entry in the member's `pairingTimes`. */
  pairedAt?: number;
  /** The field of the TTL policy. The document outlives its code so that an error has a reason. */
  expiresAt: number;
}

export function openPairingCodes(database: Database): CollectionReference<PairingCode> {
  return openCollection(database.firestore, 'pairingCodes');
}

export function getPairingCodeReference(
  database: Database,
  code: string,
): DocumentReference<PairingCode> {
  return openPairingCodes(database).doc(deriveId(code));
}

export function deletePairingCodes(database: Database, userId: string): Promise<void> {
  return deleteQueryResults(openPairingCodes(database).where('userId', '==', userId));
}
