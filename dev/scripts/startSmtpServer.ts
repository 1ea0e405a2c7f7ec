import { formatCode, magicLinkCodeSchema } from '@tallystar/domain';
import { DEV_HOST, DEV_PORTS } from '../emulatorConfig';
import { createSmtpServer } from '../mail/createSmtpServer';
import { appendSignInEmail } from '../mail/signInEmailLog';

const server = createSmtpServer((recipient, { subject, text = '' }) => {
  const link = /https?:\/\/\S+/.exec(text)?.[0];
  const code = formatCode(magicLinkCodeSchema.parse(text));
  appendSignInEmail({ recipient, link, code });
  console.log(`Email for ${recipient}: ${subject}\n  Link: ${link ?? 'none'}\n  Code: ${code}`);
});

server.listen(DEV_PORTS.smtp, DEV_HOST, () => {
  // Registered only now, so that a port conflict ends the process and a dropped connection does not.
  server.on('error', error => console.error(`SMTP connection failed: ${error.message}`));
  console.log(`SMTP server listening on ${DEV_HOST}:${DEV_PORTS.smtp}`);
});
