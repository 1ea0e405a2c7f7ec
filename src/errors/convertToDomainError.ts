import { DomainError } from '@tallystar/domain';

/** Services throw DomainError, so any other error comes from the device itself. */
export function convertToDomainError(error: unknown): DomainError {
  return error instanceof DomainError ? error : new DomainError('DEVICE_FAILURE', String(error));
}
