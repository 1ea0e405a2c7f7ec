import type { MagicLinkPurpose } from '@tallystar/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { deriveId } from '../database/deriveId';

export interface MagicLink {
  /** A digest of the code, which is not stored. */
  id: string;
  email: string;
  purpose: MagicLinkPurpose;
  sentAt: number;
  /** Of the request that sent the code. Absent until the mail server has accepted the email. */
  sendRequestId?: string | null;
  isUsed: boolean;
  /** Of the request that used the code. */
  requestId?: string | null;
  /** The field of the TTL policy. The document outlives its code so that an error has a reason. */
  expiresAt: number;
}

export function openMagicLinks(database: Database): CollectionReference<MagicLink> {
  return openCollection(database.firestore, 'magicLinks');
}

export function getMagicLinkReference(
  database: Database,
  code: string,
): DocumentReference<MagicLink> {
  return openMagicLinks(database).doc(deriveId(code));
}
