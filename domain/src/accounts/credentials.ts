import * as z from 'zod/mini';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z.pipe(
  z
    .string()
    .check(
      z.trim(),
      z.toLowerCase(),
      z.minLength(1, 'Enter your email address.'),
      z.maxLength(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE),
    ),
  z.email(INVALID_EMAIL_MESSAGE),
);

/** Has no minimum length, because Firebase's password reset page accepts shorter passwords. */
export const currentPasswordSchema = z.string().check(z.minLength(1, 'Enter your password.'));

export const newPasswordSchema = z
  .string()
  .check(
    z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    z.maxLength(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`),
  );
