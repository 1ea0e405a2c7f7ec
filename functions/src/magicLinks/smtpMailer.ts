import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';
import type { MailSettings } from './mailSettings';
import { renderSignInEmail } from './renderSignInEmail';

// Nodemailer's defaults are up to 10 minutes, and the app stops waiting after 15 seconds.
const SMTP_TIMEOUT_MS = 10_000;

/** A callable logs its error, and a mail server's reply can quote the link or the recipient. */
function throwRedactedError({
  code,
  responseCode,
}: {
  code?: string;
  responseCode?: number;
}): never {
  throw new Error(`sendMail failed with code=${code} responseCode=${responseCode}`);
}

export function createSmtpMailer(readSettings: () => MailSettings): Mailer {
  return {
    async sendSignInEmail(email, code) {
      const { smtpUrl, requireTls, senderAddress, linkPageUrl } = readSettings();
      const transport = createTransport({
        url: smtpUrl,
        requireTLS: requireTls,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport
        .sendMail({
          from: { name: 'Tallystar', address: senderAddress },
          to: email,
          ...renderSignInEmail(linkPageUrl, code),
        })
        .catch(throwRedactedError);
    },
  };
}
