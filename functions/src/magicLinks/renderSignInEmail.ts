import { formatMagicLinkCode, MAGIC_LINK_LIFETIME_MINUTES } from '@tallystar/domain';

interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

const SUBJECT = 'Sign in to Tallystar';
const FOOTER =
  `The link and the code work once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes. ` +
  "Don't share them. If you didn't ask to sign in, you can ignore this email.";

export function renderSignInEmail(linkPageUrl: string, code: string): EmailContent {
  const link = new URL(linkPageUrl);
  // A browser does not send the fragment, so the code reaches no request log.
  link.hash = `code=${code}`;
  const formattedCode = formatMagicLinkCode(code);

  const text = `Open this link on your phone to sign in to Tallystar:
${link.href}

Or enter this code in the app: ${formattedCode}

${FOOTER}
`;

  // Many mail clients drop style sheets, so the styles are inline.
  const html = `<div lang="en" style="max-width:420px;margin:0 auto;padding:32px 20px;background:#FFFFFF;color:#111827;font:16px/1.5 system-ui,sans-serif;text-align:center">
  <h1 style="margin:0 0 8px;font-size:26px;font-weight:800">${SUBJECT}</h1>
  <p style="margin:0 0 24px;color:#5B6472">Tap the button on the phone that has the app.</p>
  <a href="${link.href}" style="display:block;padding:14px;border-radius:16px;background:#047857;color:#FFFFFF;font-weight:700;text-decoration:none">Sign in</a>
  <p style="margin:24px 0 8px;color:#5B6472">Or enter this code in the app:</p>
  <p style="margin:0;padding:14px;border-radius:16px;background:#D1FAE5;color:#065F46;font:700 18px ui-monospace,monospace">${formattedCode}</p>
  <p style="margin:24px 0 0;color:#5B6472;font-size:13px">${FOOTER}</p>
</div>`;

  return { subject: SUBJECT, text, html };
}
