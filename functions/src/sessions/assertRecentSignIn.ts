import { DomainError, MINUTE_MS } from '@tallystar/domain';
import type { UserRecord } from 'firebase-admin/auth';
import type { Caller } from './caller';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** A revoked session is rejected too, because its ID token stays valid for up to an hour. */
export function assertRecentSignIn(
  { authenticatedAt }: Caller,
  { tokensValidAfterTime }: UserRecord,
  now: number,
): void {
  const revokedAt = tokensValidAfterTime ? Date.parse(tokensValidAfterTime) : 0;
  const minAuthenticatedAt = Math.max(now - MAX_SIGN_IN_AGE_MS, revokedAt);
  if (authenticatedAt < minAuthenticatedAt) {
    throw new DomainError(
      'RECENT_SIGN_IN_REQUIRED',
      `authenticatedAt=${authenticatedAt} is before minAuthenticatedAt=${minAuthenticatedAt}`,
    );
  }
}
