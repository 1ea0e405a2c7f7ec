import type { DomainError } from '@tallystar/domain';
import { convertToDomainError } from '../../errors/convertToDomainError';
import type { ErrorReporter } from './ErrorReporter';

/** Converts `cause` for display. It also reports a DEVICE_FAILURE, which can be a bug in the app. */
export function captureError(
  errorReporter: ErrorReporter,
  operationName: string,
  cause: unknown,
): DomainError {
  const error = convertToDomainError(cause);
  if (error.code === 'DEVICE_FAILURE') {
    errorReporter.reportError(operationName, cause);
  }
  return error;
}
