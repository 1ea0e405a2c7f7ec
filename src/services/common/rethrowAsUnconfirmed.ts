import { DomainError, hasErrorCode } from '@tallystar/domain';

/**
 * For a request with a lasting effect. UNREACHABLE can mean that only the reply was lost, so it gets
 * `reason=unconfirmed`, whose message does not suggest that nothing has changed.
 */
export function rethrowAsUnconfirmed(error: unknown): never {
  if (hasErrorCode(error, 'UNREACHABLE')) {
    throw new DomainError('UNREACHABLE', error.message, { reason: 'unconfirmed' });
  }
  throw error;
}
