export interface Mailer {
  /** Resolves when the mail server has accepted an email with `code` and its link. */
  sendSignInEmail(email: string, code: string): Promise<void>;
}
