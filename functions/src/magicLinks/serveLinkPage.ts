import type { IncomingMessage, ServerResponse } from 'node:http';
import { MAGIC_LINK_LIFETIME_MINUTES } from '@tallystar/domain';
import { sendPage } from '../pages/sendPage';
import { LINK_PAGE_SCRIPT } from './linkPageScript';

// The fallback section stays visible for a malformed fragment and in a browser without scripts.
const PAGE_HTML = `<section id="sign-in" hidden>
<h1>Sign in to Tallystar</h1>
<p>One more tap and you're in.</p>
<a class="button" id="open-app">Open Tallystar</a>
<p>App on another device? Enter this code there:</p>
<code id="code" translate="no"></code>
<small>It works once, within ${MAGIC_LINK_LIFETIME_MINUTES} minutes of the email. Don't share it with anyone.</small>
</section>
<section id="fallback">
<h1>We couldn't read this link</h1>
<p>Open Tallystar and enter the code from your email, or ask for a new link.</p>
</section>`;

/** The code is in the URL fragment, so every request gets the same page and none consumes a code. */
export function serveLinkPage(_request: IncomingMessage, response: ServerResponse): void {
  sendPage(response, { title: 'Sign in to Tallystar', html: PAGE_HTML, script: LINK_PAGE_SCRIPT });
}
