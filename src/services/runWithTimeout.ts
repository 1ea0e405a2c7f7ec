import { DomainError } from '@tallystar/domain';

/** Rejects with TIMEOUT and aborts `signal` when `operation` takes longer than `timeoutMs`. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new DomainError('TIMEOUT', `No result within timeoutMs=${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
