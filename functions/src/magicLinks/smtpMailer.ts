import { DomainError } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';
import type { MailSettings } from './mailSettings';
import { renderCodeEmail } from './renderCodeEmail';

// Nodemailer's defaults are up to 10 minutes, and the app stops waiting after 15 seconds.
const SMTP_TIMEOUT_MS = 10_000;

/** Omits the mail server's reply, which can quote the link or the recipient. */
function throwMailError({ code, responseCode }: { code?: string; responseCode?: number }): never {
  const message = `sendMail failed with code=${code} responseCode=${responseCode}`;
  logger.error(message);
  throw new DomainError('MAIL_UNAVAILABLE', message);
}

export function createSmtpMailer(
  readSettings: () => MailSettings,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  return {
    async sendCodeEmail(email, code, purpose) {
      const { smtpUrl, requireTls, senderAddress, linkPageUrl } = readSettings();
      const transport = createTransport({
        url: smtpUrl,
        requireTLS: requireTls,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      await transport
        .sendMail({
          from: { name: 'Tallystar', address: senderAddress },
          to: email,
          ...renderCodeEmail(linkPageUrl, code, purpose),
        })
        .catch(throwMailError);
    },
  };
}
