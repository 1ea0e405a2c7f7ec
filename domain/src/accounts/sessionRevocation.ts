export type RevocationReason =
  'passwordChanged' | 'passwordDisabled' | 'devicesSignedOut' | 'accountDeleted';

/**
 * Firebase accepts an ID token for up to an hour after its session is revoked or its account is
 * deleted. The functions, firestore.rules and the app therefore compare its `auth_time` with this.
 */
export interface SessionRevocation {
  /** The user id. */
  id: string;
  sessionsRevokedAt: number;
  reason: RevocationReason;
  /** The field of the TTL policy. */
  expiresAt: number;
}

/**
 * When the session of an ID token started. A custom token can be exchanged repeatedly for an hour,
 * each time with a new `auth_time`, so a paired device's session counts from its `pairedAt` claim.
 */
export function getAuthenticatedAt(claims: Record<string, unknown>): number {
  return typeof claims.pairedAt === 'number' ? claims.pairedAt : Number(claims.auth_time) * 1000;
}

/** `document` is the user's revocation, or one of their memberships, which holds a copy. */
export function isSessionRevoked(
  authenticatedAt: number,
  document: { sessionsRevokedAt?: number } | undefined,
): boolean {
  return authenticatedAt < (document?.sessionsRevokedAt ?? 0);
}
