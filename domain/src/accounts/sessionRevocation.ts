export type RevocationReason = 'passwordChanged' | 'passwordDisabled' | 'accountDeleted';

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

/** `document` is the user's revocation, or one of their memberships, which holds a copy. */
export function isSessionRevoked(
  authenticatedAt: number,
  document: { sessionsRevokedAt?: number } | undefined,
): boolean {
  return authenticatedAt < (document?.sessionsRevokedAt ?? 0);
}
