import punycode from 'punycode.js';
import * as z from 'zod/mini';
import { normalizePastedText } from '../common';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const MAX_EMAIL_LENGTH = 254;
/** Fits one line of a notice on a screen that is 320 points wide. */
const MAX_SINGLE_LINE_EMAIL_LENGTH = 26;

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

/** An RFC 5322 dot-atom at an ASCII domain. zod's default pattern rejects `&` and IDN suffixes. */
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

/** Both spellings of an internationalized domain name the same account. */
function normalizeEmail(text: string): string {
  const email = normalizePastedText(text).trim().toLowerCase();
  return email.replace(/[^@]{1,253}$/, domain => punycode.toASCII(domain));
}

export const emailSchema = z
  .string()
  .check(
    z.overwrite(normalizeEmail),
    z.minLength(1, 'Enter your email address.'),
    z.maxLength(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE),
    z.regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
  );

/** Reverses the ASCII encoding of the domain. A malformed encoding stays as it is. */
function decodeEmailDomain(email: string): string {
  try {
    return punycode.toUnicode(email);
  } catch {
    return email;
  }
}

/**
 * For display. A long address gets a zero-width space before each `@` and dot, so that a line breaks
 * there and not inside a word. `emailSchema` parses the result back to `email`.
 */
export function formatEmail(email: string): string {
  const text = decodeEmailDomain(email);
  return text.length > MAX_SINGLE_LINE_EMAIL_LENGTH ? text.replace(/[@.]/g, '\u200b$&') : text;
}

/** Has no minimum length, because an existing password can be shorter than a new one. */
export const currentPasswordSchema = z.string().check(z.minLength(1, 'Enter your password.'));

export const newPasswordSchema = z
  .string()
  .check(
    z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    z.maxLength(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`),
  );

export const confirmPasswordSchema = z.object({ password: currentPasswordSchema });

export const changePasswordSchema = z.object({ newPassword: newPasswordSchema });
