import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '@tallystar/domain';
import type { TextFieldProps } from '../../ui/TextField/TextField';

export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Name',
  hint: 'This is how people in your groups see you.',
  characterLimit: MAX_DISPLAY_NAME_LENGTH,
  autoCapitalize: 'words',
  autoComplete: 'given-name',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  // iOS stores and fills a password only together with a `username` field.
  textContentType: 'username',
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
  enterKeyHint: 'done',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_FIELD_PROPS = {
  isPassword: true,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  autoComplete: 'new-password',
  enterKeyHint: 'done',
} satisfies Partial<TextFieldProps>;

export const CODE_FIELD_PROPS = {
  label: 'Code from the email',
  placeholder: 'Paste the code or link',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  enterKeyHint: 'done',
} satisfies Partial<TextFieldProps>;

/** Keeps the keyboard open while `onSubmitEditing` focuses the following field. */
export const NEXT_KEY_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
