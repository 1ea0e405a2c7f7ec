import {
  buildAppLink,
  formatCode,
  MAGIC_LINK_LIFETIME_MINUTES,
  type MagicLinkPurpose,
} from '@tallystar/domain';

interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

interface EmailWording {
  subject: string;
  /** Null for a code that is not used in the app, and so has no link. */
  buttonLabel: string | null;
  codePrompt: string;
}

const WORDINGS: Record<MagicLinkPurpose, EmailWording> = {
  signIn: {
    subject: 'Sign in to Tallystar',
    buttonLabel: 'Sign in',
    codePrompt: 'Or enter this code in the app:',
  },
  verifyEmail: {
    subject: 'Confirm your email for Tallystar',
    buttonLabel: 'Confirm my email',
    codePrompt: 'Or enter this code in the app, under Profile:',
  },
  resetPassword: {
    subject: 'Reset your Tallystar password',
    buttonLabel: 'Choose a new password',
    codePrompt: 'Or enter this code in the app:',
  },
  deleteAccount: {
    subject: 'Delete your Tallystar account',
    buttonLabel: null,
    codePrompt:
      'To delete your account for good, enter this code on the page where you asked for it:',
  },
};

const LINK_PROMPT = 'Open this link on the device that has the app:';
const FOOTER =
  `This email works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes. ` +
  "Don't share it. If you didn't ask for it, you can ignore it.";

export function renderCodeEmail(
  linkPageUrl: string,
  code: string,
  purpose: MagicLinkPurpose,
): EmailContent {
  const { subject, buttonLabel, codePrompt } = WORDINGS[purpose];
  const link = buildAppLink(linkPageUrl, { type: 'signIn', code });
  const formattedCode = formatCode(code);

  const linkText = buttonLabel ? `${LINK_PROMPT}\n${link}\n\n` : '';
  const text = `${subject}\n\n${linkText}${codePrompt} ${formattedCode}\n\n${FOOTER}\n`;

  // Many mail clients drop style sheets, so the styles are inline.
  const linkHtml = buttonLabel
    ? `<p style="margin:0 0 24px;color:#5B6472">${LINK_PROMPT}</p>
  <a href="${link}" style="display:block;padding:14px;border-radius:16px;background:#047857;color:#FFFFFF;font-weight:700;text-decoration:none">${buttonLabel}</a>`
    : '';
  const html = `<div lang="en" style="max-width:420px;margin:0 auto;padding:32px 20px;background:#FFFFFF;color:#111827;font:16px/1.5 system-ui,sans-serif;text-align:center">
  <h1 style="margin:0 0 8px;font-size:26px;font-weight:800">${subject}</h1>
  ${linkHtml}
  <p style="margin:24px 0 8px;color:#5B6472">${codePrompt}</p>
  <p style="margin:0;padding:14px;border-radius:16px;background:#D1FAE5;color:#065F46;font:700 18px ui-monospace,monospace">${formattedCode}</p>
  <p style="margin:24px 0 0;color:#5B6472;font-size:13px">${FOOTER}</p>
</div>`;

  return { subject, text, html };
}
