import { DomainError, type ErrorCode } from '@tallystar/domain';
import type { AuthError } from 'firebase/auth';
import { repeatAfterLostReply } from '../common/repeatAfterLostReply';
import { withTimeout } from '../common/withTimeout';

const PERMANENT_ERROR_CODES: Record<string, ErrorCode> = {
  // With email enumeration protection, Firebase sends the first in place of the other two.
  'auth/invalid-credential': 'INVALID_CREDENTIALS',
  'auth/wrong-password': 'INVALID_CREDENTIALS',
  'auth/user-not-found': 'INVALID_CREDENTIALS',
  'auth/email-already-in-use': 'EMAIL_IN_USE',
  'auth/weak-password': 'WEAK_PASSWORD',
  'auth/password-does-not-meet-requirements': 'WEAK_PASSWORD',
  'auth/invalid-email': 'INVALID_INPUT',
  'auth/missing-password': 'INVALID_INPUT',
  'auth/too-many-requests': 'RATE_LIMITED',
  'auth/requires-recent-login': 'RECENT_SIGN_IN_REQUIRED',
  'auth/user-disabled': 'FORBIDDEN',
  'auth/user-token-expired': 'UNAUTHENTICATED',
  'auth/invalid-user-token': 'UNAUTHENTICATED',
  'auth/user-mismatch': 'UNAUTHENTICATED',
};

function throwDomainError(error: AuthError | DomainError): never {
  if (error instanceof DomainError) {
    throw error;
  }
  throw new DomainError(PERMANENT_ERROR_CODES[error.code] ?? 'UNREACHABLE', error.message);
}

/** Bounds all of `sendRequest` by one request timeout, and converts its error to a DomainError. */
export function runAuthRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return withTimeout(Promise.resolve().then(sendRequest).catch(throwDomainError));
}

/** As `runAuthRequest`, and repeats `sendRequest` after a lost reply. */
export function runRepeatableAuthRequest<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  return repeatAfterLostReply(() => runAuthRequest(sendRequest));
}
