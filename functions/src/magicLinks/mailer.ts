import type { MagicLinkPurpose } from '@tallystar/domain';

export interface Mailer {
  /** Resolves when the mail server has accepted the email, or rejects with MAIL_UNAVAILABLE. */
  sendCodeEmail(email: string, code: string, purpose: MagicLinkPurpose): Promise<void>;
}
