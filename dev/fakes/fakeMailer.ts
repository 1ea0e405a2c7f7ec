import type { MagicLinkPurpose } from '@tallystar/domain';
import type { Mailer } from '../../functions/src/magicLinks/mailer';

interface FakeMailer extends Mailer {
  /** Oldest first. */
  sentEmails: { email: string; code: string; purpose: MagicLinkPurpose }[];
}

export function createFakeMailer(): FakeMailer {
  const sentEmails: FakeMailer['sentEmails'] = [];
  return {
    sentEmails,
    async sendCodeEmail(email, code, purpose) {
      sentEmails.push({ email, code, purpose });
    },
  };
}
