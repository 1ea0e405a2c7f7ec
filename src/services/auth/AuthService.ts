import type { MagicLinkPurpose, RevocationReason, VerifyMagicLinkInput } from '@tallystar/domain';

export interface SessionUser {
  id: string;
  /** Empty for a managed member. */
  email: string;
}

/** Every other account has an email, so the app knows this before the profile has loaded. */
export function isManagedUser(user: SessionUser | null): boolean {
  return user?.email === '';
}

export type MagicLinkOptions = Pick<
  VerifyMagicLinkInput,
  'expectedEmail' | 'shouldDisablePassword'
>;

export interface PasswordReset {
  email: string;
  code: string;
  newPassword: string;
}

/**
 * Every request settles within 15 seconds and rejects only with a `DomainError`. Emails and codes
 * may be passed as the user typed them.
 */
export interface AuthService {
  /** Reports the restored session first, then each change. Returns the unsubscribe function. */
  onUserChange(listener: (user: SessionUser | null) => void): () => void;
  /** Reports when the server revokes this device's session. Returns the unsubscribe function. */
  onSessionRevoked(
    userId: string,
    listener: (reason: RevocationReason) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** Rejects with UNAUTHENTICATED while signed out. */
  getIdToken(): Promise<string>;
  /** Signs out and rejects if the server has deleted the login. */
  verifyLogin(): Promise<void>;
  isEmailVerified(): Promise<boolean>;

  signInWithPassword(email: string, password: string): Promise<void>;
  /** Creates the login and signs in. The caller creates the `users` document. */
  registerWithPassword(email: string, password: string): Promise<SessionUser>;
  /** Resolves whether or not `email` has an account. A call sends one email, even if a reply is lost. */
  sendMagicLink(email: string, purpose: MagicLinkPurpose): Promise<void>;
  /**
   * Creates the login if the email has none. PASSWORD_DECISION_REQUIRED and NEW_PASSWORD_REQUIRED
   * carry `details.email`, and leave the code unused.
   */
  signInWithMagicLink(code: string, options?: MagicLinkOptions): Promise<void>;
  /** Signs in as the managed member for whom an admin created `code`. */
  signInWithPairingCode(code: string): Promise<void>;
  /** Works offline. Online, it also removes this device from a managed member's device count. */
  signOut(): Promise<void>;

  /** Signs in, and ends the sessions of the other devices. */
  resetPassword(reset: PasswordReset): Promise<void>;
  /** False if the account has no password, or only the random one that replaced an invalidated one. */
  hasKnownPassword(): Promise<boolean>;
  /**
   * Also sets a first password, and ends the sessions of the other devices. After
   * RECENT_SIGN_IN_REQUIRED, reauthenticate and call again. After REVOCATION_UNCONFIRMED the
   * password is saved, and another call ends the sessions.
   */
  changePassword(newPassword: string): Promise<void>;

  reauthenticateWithPassword(password: string): Promise<void>;
  /** Also verifies the email. Rejects another account's code with MAGIC_LINK_OTHER_ACCOUNT. */
  reauthenticateWithMagicLink(code: string): Promise<void>;
}
