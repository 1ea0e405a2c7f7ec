import { DomainError, type ErrorCode } from '@tallystar/domain';
import type { FirestoreError, FirestoreErrorCode } from 'firebase/firestore';
import { withTimeout } from '../common/withTimeout';

const PERMANENT_ERROR_CODES: Partial<Record<FirestoreErrorCode, ErrorCode>> = {
  'permission-denied': 'FORBIDDEN',
  'invalid-argument': 'INVALID_INPUT',
  'not-found': 'NOT_FOUND',
};

export function convertFirestoreError(error: FirestoreError): DomainError {
  return new DomainError(PERMANENT_ERROR_CODES[error.code] ?? 'UNREACHABLE', error.message);
}

/** Bounds `request` by the request timeout, and converts its error to a DomainError. */
export function awaitFirestoreRequest<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(request.catch(error => Promise.reject(convertFirestoreError(error))));
}
