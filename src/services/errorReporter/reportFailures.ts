import { isTransientError } from '@tallystar/domain';
import type { ErrorReporter } from './ErrorReporter';

/** Awaits `operations` and reports each error but a transient one. Never rejects. */
export async function reportFailures(
  errorReporter: ErrorReporter,
  operationName: string,
  operations: unknown[],
): Promise<void> {
  for (const result of await Promise.allSettled(operations)) {
    if (result.status === 'rejected' && !isTransientError(result.reason)) {
      errorReporter.reportError(operationName, result.reason);
    }
  }
}
