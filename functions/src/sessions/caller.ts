import type { DecodedIdToken } from 'firebase-admin/auth';

export interface Caller {
  userId: string;
  /** When the caller last proved their identity. */
  authenticatedAt: number;
}

export function getCaller(idToken: DecodedIdToken): Caller {
  return { userId: idToken.uid, authenticatedAt: idToken.auth_time * 1000 };
}
