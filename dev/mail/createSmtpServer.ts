import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Accepts every email in cleartext, passes it to `onEmail` and delivers nothing. */
export function createSmtpServer(
  onEmail: (recipient: string, email: ParsedMail) => void,
): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(email => envelope.rcptTo.forEach(({ address }) => onEmail(address, email)))
        .then(() => callback(), callback);
    },
  });
}
