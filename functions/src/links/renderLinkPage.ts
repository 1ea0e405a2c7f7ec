import {
  APPLICATION_ID,
  INVITE_CODE_LENGTH,
  MAGIC_LINK_CODE_LENGTH,
  MAGIC_LINK_LIFETIME_MINUTES,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_LIFETIME_MINUTES,
  type CodeType,
} from '@tallystar/domain';
import { escapeHtml, type Page } from '../pages/sendPage';
import type { AppIdentity } from './appIdentity';
import { buildLinkPageScript } from './buildLinkPageScript';

interface LinkPageContent {
  title: string;
  introductionHtml?: string;
  codePrompt: string;
  codeLength: number;
  footnote: string;
}

const CREDENTIAL_PROMPT =
  'Enter this code in Tallystar. If it isn’t asking for one, tap “I have a code”.';

const PAGE_CONTENTS: Record<CodeType, LinkPageContent> = {
  invite: {
    title: 'You’re invited to Tallystar',
    introductionHtml: `<p>Share the tasks, earn stars, and save up for a reward you all want.</p>
<a class="button" id="open-invitation">Open in Tallystar</a>`,
    codePrompt: 'Then open this link again, or tap “I have a code” and enter:',
    codeLength: INVITE_CODE_LENGTH,
    footnote: 'The app shows you the group and asks before you join.',
  },
  signIn: {
    title: 'Sign in to Tallystar',
    codePrompt: CREDENTIAL_PROMPT,
    codeLength: MAGIC_LINK_CODE_LENGTH,
    footnote: `It works once, within ${MAGIC_LINK_LIFETIME_MINUTES} minutes of the email. Don't share it with anyone.`,
  },
  pairing: {
    title: 'Set up this device for a child',
    codePrompt: CREDENTIAL_PROMPT,
    codeLength: PAIRING_CODE_LENGTH,
    footnote: `It works once, for ${PAIRING_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
  },
};

function renderStoreLinks({ appStoreAppId, androidCertificateFingerprints }: AppIdentity): string {
  const links = [
    appStoreAppId !== '' &&
      `<a class="button secondary" href="https://apps.apple.com/app/id${escapeHtml(appStoreAppId)}">App Store</a>`,
    androidCertificateFingerprints.length > 0 &&
      `<a class="button secondary" href="https://play.google.com/store/apps/details?id=${APPLICATION_ID}">Google Play</a>`,
  ].filter(Boolean);
  return links.length > 0 ? `<p>Don’t have the app yet?</p><nav>${links.join('')}</nav>` : '';
}

/** The page of a link that did not open the app. The fallback section shows without a valid code. */
export function renderLinkPage(type: CodeType, identity: AppIdentity): Page {
  const { title, introductionHtml = '', codePrompt, codeLength, footnote } = PAGE_CONTENTS[type];
  const html = `<section id="content" hidden>
<h1>${title}</h1>
${introductionHtml}
${renderStoreLinks(identity)}
<p>${codePrompt}</p>
<code id="code" translate="no"></code>
<button class="text" id="copy-code" aria-live="polite"></button>
<small>${footnote}</small>
</section>
<section id="fallback">
<h1>We couldn't read this link</h1>
<p>Open Tallystar and enter the code that came with it, or ask for a new link.</p>
</section>`;
  return { title, html, script: buildLinkPageScript(codeLength) };
}
