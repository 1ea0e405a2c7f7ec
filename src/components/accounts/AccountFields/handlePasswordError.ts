import { hasErrorCode } from '@tallystar/domain';
import type { UseFormReturn } from 'react-hook-form';

/** Shows INVALID_CREDENTIALS beside the password field of `form`, and rethrows any other `error`. */
export function handlePasswordError(
  form: UseFormReturn<{ password: string }>,
  error: unknown,
): void {
  if (!hasErrorCode(error, 'INVALID_CREDENTIALS')) {
    throw error;
  }
  form.setError('password', { message: 'Wrong password.' });
}
