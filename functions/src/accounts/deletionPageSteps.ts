import {
  formatEmail,
  hasErrorCode,
  MAGIC_LINK_LIFETIME_MINUTES,
  type DomainError,
  type ErrorCode,
} from '@tallystar/domain';
import { escapeHtml } from '../pages/sendPage';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  INVALID_INPUT: "That doesn't look right. Check it for typing mistakes.",
  RATE_LIMITED: 'Too many attempts. Try again later.',
  MAIL_UNAVAILABLE: "We couldn't send the email just now. Try again in a few minutes.",
  MAGIC_LINK_EXPIRED: 'That code has expired. Start again to get a new one.',
  // A browser posts the form again after a lost reply, a reload or a double click. The code is then
  // used while the deletion runs, and unknown after it.
  MAGIC_LINK_USED:
    "That code has already been used. If it's from the email we just sent, your account is being deleted.",
  MAGIC_LINK_INVALID:
    "We don't recognize that code. Check it against the email we just sent. If it matches, your account has already been deleted.",
  ACCOUNT_NOT_FOUND: 'That email has no Tallystar account, so there is nothing to delete.',
  CREATOR_MUST_TRANSFER:
    'Every group needs a creator. To keep yours, first make someone else the creator in the app. Or tick the box.',
};

function renderError(error: DomainError | undefined): string {
  return error
    ? `<p role="alert">${ERROR_MESSAGES[error.code] ?? 'Something went wrong on our side. Please try again.'}</p>`
    : '';
}

function renderGroupConsent(error: DomainError | undefined): string {
  if (!hasErrorCode(error, 'CREATOR_MUST_TRANSFER')) {
    return '';
  }
  return `<label class="checkbox"><input type="checkbox" name="shouldDeleteGroups" required>
Also delete ${escapeHtml(String(error.details.groupNames))} for all members</label>`;
}

export function renderEmailStep(email: string, error?: DomainError): string {
  return `<h1>Delete your Tallystar account</h1>
<p>This erases your login, name, messages, photos, reminders and activity for good. Your groups keep your task and star history, under “Former member”.</p>
<form method="post">
<label>Email
<input name="email" value="${escapeHtml(email)}" inputmode="email" autocomplete="email" autocapitalize="none" required></label>
${renderError(error)}
<button>Email me a code</button>
</form>`;
}

export function renderCodeStep(email: string, code: string, error?: DomainError): string {
  return `<h1>Check your email</h1>
<p>We sent a code to ${escapeHtml(formatEmail(email))}. It works for ${MAGIC_LINK_LIFETIME_MINUTES} minutes.</p>
<form method="post">
<input type="hidden" name="email" value="${escapeHtml(email)}">
<label>Code from the email
<input name="code" value="${escapeHtml(code)}" autocomplete="one-time-code" autocapitalize="characters" required></label>
${renderError(error)}
${renderGroupConsent(error)}
<p>This can't be undone. If you have Premium, the store keeps billing you until you cancel it there.</p>
<button class="danger">Delete my account</button>
</form>
<a class="button text" href="">Start again</a>`;
}

export const DELETED_STEP_HTML = `<h1>Your account has been deleted</h1>
<p>Your devices are signed out. If you have Premium, cancel it in the store that bills you.</p>`;
