import { DomainError, type ErrorCode } from '@tallystar/domain';

/** Converts a library's error into a `DomainError` with `code`. A `DomainError` passes through. */
export async function runWithErrorCode<Result>(
  code: ErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError(code, String(error));
  }
}
