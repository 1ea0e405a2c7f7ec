import { getAuthenticatedAt } from '@tallystar/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';

export interface Caller {
  userId: string;
  /** When the caller last proved their identity. */
  authenticatedAt: number;
}

export function getCaller(idToken: DecodedIdToken): Caller {
  return { userId: idToken.uid, authenticatedAt: getAuthenticatedAt(idToken) };
}
