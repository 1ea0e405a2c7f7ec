import type { Mailer } from '../../functions/src/magicLinks/mailer';

interface FakeMailer extends Mailer {
  /** Oldest first. */
  sentEmails: { email: string; code: string }[];
}

export function createFakeMailer(): FakeMailer {
  const sentEmails: FakeMailer['sentEmails'] = [];
  return {
    sentEmails,
    async sendSignInEmail(email, code) {
      sentEmails.push({ email, code });
    },
  };
}
