export interface SessionUser {
  id: string;
  email: string;
}

export interface MagicLinkSignInResult {
  /** True when the sign-in invalidated the password of an account that was never verified. */
  shouldOfferNewPassword: boolean;
}

/**
 * Every promise settles within 15 seconds and rejects only with a `DomainError`. Emails and codes
 * may be passed as the user typed them.
 */
export interface AuthService {
  /** Reports the restored session first, then each change. Returns the unsubscribe function. */
  onUserChange(listener: (user: SessionUser | null) => void): () => void;
  /** Rejects with UNAUTHENTICATED while signed out. */
  getIdToken(): Promise<string>;
  /** Signs out and rejects if the server has deleted the login. */
  verifyLogin(): Promise<void>;

  signInWithPassword(email: string, password: string): Promise<void>;
  /** Creates the login and signs in. The caller creates the `users` document. */
  registerWithPassword(email: string, password: string): Promise<SessionUser>;
  sendMagicLink(email: string): Promise<void>;
  /** Creates the login if the email has none. `code` may be the whole link. */
  signInWithMagicLink(code: string): Promise<MagicLinkSignInResult>;
  signOut(): Promise<void>;

  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  /** False if the account has no password, or only the random one that replaced an invalidated one. */
  hasKnownPassword(): Promise<boolean>;
  /** Also sets a first password. After RECENT_SIGN_IN_REQUIRED, reauthenticate and call again. */
  changePassword(newPassword: string): Promise<void>;

  reauthenticateWithPassword(password: string): Promise<void>;
  /** Rejects another account's code with MAGIC_LINK_OTHER_ACCOUNT and keeps the current user. */
  reauthenticateWithMagicLink(code: string): Promise<MagicLinkSignInResult>;
}
