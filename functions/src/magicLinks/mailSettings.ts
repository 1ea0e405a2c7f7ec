import { defineSecret, defineString } from 'firebase-functions/params';

export interface MailSettings {
  /** For example `smtps://user:password@smtp.example.com:465`. */
  smtpUrl: string;
  /** Rejects to send in cleartext. A sign-in email is a credential. */
  requireTls: boolean;
  senderAddress: string;
  /** Never derived from a request, whose Host header could send a code to another site. */
  linkPageUrl: string;
}

const SMTP_URL = defineSecret('SMTP_URL');
const MAIL_SENDER_ADDRESS = defineString('MAIL_SENDER_ADDRESS', {
  description: 'The From address of sign-in emails',
});
const LINK_HOST = defineString('LINK_HOST', {
  description: 'The host whose root is the serveLinkPage function, as built into the app',
});

/** A function that sends mail must bind these. */
export const MAIL_SECRETS = [SMTP_URL];

/** Parameters have values only while a function runs, so do not call this at module load. */
export function readMailSettings(): MailSettings {
  return {
    smtpUrl: SMTP_URL.value(),
    requireTls: true,
    senderAddress: MAIL_SENDER_ADDRESS.value(),
    linkPageUrl: `https://${LINK_HOST.value()}`,
  };
}
