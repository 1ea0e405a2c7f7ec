import { DomainError, type BillingStore } from '@tallystar/domain';
import * as logger from 'firebase-functions/logger';

/** Omits the message and request URL, which may hold the purchase token. */
function describeError(error: unknown): string {
  const { name, status, code } = Object(error);
  return `error=${name} status=${status} code=${code}`;
}

/** Logs an error for the operator's alert: a buyer may have paid, and a broken key looks the same. */
export function reportStoreUnavailable(billingStore: BillingStore, reason: string): DomainError {
  const message = `billingStore=${billingStore} is unavailable: ${reason}`;
  logger.error(message);
  return new DomainError('STORE_UNAVAILABLE', message);
}

/** Rethrows a network error, an unusable key or a malformed reply as STORE_UNAVAILABLE. */
export function throwStoreError(billingStore: BillingStore, error: unknown): never {
  throw error instanceof DomainError
    ? error
    : reportStoreUnavailable(billingStore, describeError(error));
}
