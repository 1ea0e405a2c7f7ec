import { DomainError, type ErrorCode } from '@tallystar/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  INVALID_INPUT: 'invalid-argument',
  UNAUTHENTICATED: 'unauthenticated',
  FORBIDDEN: 'permission-denied',
  NOT_FOUND: 'not-found',
  RATE_LIMITED: 'resource-exhausted',
};

/** Rethrows `error` for a callable's reply. An error carries its code in `details.code`. */
export function throwHttpsError(error: unknown): never {
  if (error instanceof DomainError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    throw new HttpsError(status, error.message, { ...error.details, code: error.code });
  }
  if (error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED) {
    throw new HttpsError('aborted', 'Transaction contention; retry with the same requestId', {
      code: 'TRANSACTION_ABORTED',
    });
  }
  throw error;
}
