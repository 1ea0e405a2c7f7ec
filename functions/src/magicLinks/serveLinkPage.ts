import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import {
  formatMagicLinkCode,
  MAGIC_LINK_LIFETIME_MINUTES,
  magicLinkCodeSchema,
} from '@tallystar/domain';
import { LINK_PAGE_STYLES } from './linkPageStyles';

const STYLES_HASH = createHash('sha256').update(LINK_PAGE_STYLES).digest('base64');

// The URL and the body contain a credential.
const RESPONSE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${STYLES_HASH}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

const MALFORMED_LINK_CONTENT = `<h1>This link is incomplete</h1>
<p>Open Tallystar and enter the code from your email, or ask for a new link.</p>`;

function renderSignInContent(code: string): string {
  return `<h1>Sign in to Tallystar</h1>
<p>One more tap and you're in.</p>
<a href="tallystar://sign-in?code=${code}">Open Tallystar</a>
<p>App on another device? Enter this code there:</p>
<code translate="no">${formatMagicLinkCode(code)}</code>
<small>It works once, within ${MAGIC_LINK_LIFETIME_MINUTES} minutes of the email. Don't share it with anyone.</small>`;
}

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Tallystar</title>
<style>${LINK_PAGE_STYLES}</style>
</head>
<body>
<main>
<svg viewBox="0 0 24 24" aria-hidden="true">
<path d="m12 2 3.1 6.3 6.9 1-5 4.8 1.2 6.9-6.2-3.2L5.8 21 7 14.1 2 9.3l6.9-1z" fill="#FBBF24" stroke="#F59E0B" stroke-width="1.5" stroke-linejoin="round"/>
</svg>
${content}
</main>
</body>
</html>`;
}

/** Has no access to the database: mail scanners fetch links, so the page must not consume a code. */
export function serveLinkPage(request: IncomingMessage, response: ServerResponse): void {
  // A parsed code contains only letters and digits, so it needs no HTML escaping.
  const { data: code } = magicLinkCodeSchema.safeParse(request.url);
  if (code) {
    response.writeHead(200, RESPONSE_HEADERS).end(renderPage(renderSignInContent(code)));
  } else {
    response.writeHead(400, RESPONSE_HEADERS).end(renderPage(MALFORMED_LINK_CONTENT));
  }
}
