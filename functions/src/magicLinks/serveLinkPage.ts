import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { MAGIC_LINK_LIFETIME_MINUTES } from '@tallystar/domain';
import { LINK_PAGE_SCRIPT } from './linkPageScript';
import { LINK_PAGE_STYLES } from './linkPageStyles';

function buildHashSource(inlineContent: string): string {
  return `'sha256-${createHash('sha256').update(inlineContent).digest('base64')}'`;
}

// The page displays a credential.
const RESPONSE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'Content-Security-Policy': [
    "default-src 'none'",
    `script-src ${buildHashSource(LINK_PAGE_SCRIPT)}`,
    `style-src ${buildHashSource(LINK_PAGE_STYLES)}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

// The fallback section stays visible for a malformed fragment and in a browser without scripts.
const PAGE_HTML = `<!doctype html>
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
<section id="sign-in" hidden>
<h1>Sign in to Tallystar</h1>
<p>One more tap and you're in.</p>
<a id="open-app">Open Tallystar</a>
<p>App on another device? Enter this code there:</p>
<code id="code" translate="no"></code>
<small>It works once, within ${MAGIC_LINK_LIFETIME_MINUTES} minutes of the email. Don't share it with anyone.</small>
</section>
<section id="fallback">
<h1>We couldn't read this link</h1>
<p>Open Tallystar and enter the code from your email, or ask for a new link.</p>
</section>
</main>
<script>${LINK_PAGE_SCRIPT}</script>
</body>
</html>`;

/** The code is in the URL fragment, so every request gets the same page and none consumes a code. */
export function serveLinkPage(_request: IncomingMessage, response: ServerResponse): void {
  response.writeHead(200, RESPONSE_HEADERS).end(PAGE_HTML);
}
