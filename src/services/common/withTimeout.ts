import { DomainError } from '@tallystar/domain';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with TIMEOUT after `timeoutMs`. The request is not aborted, so its outcome is unknown. */
export function withTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DomainError('TIMEOUT', `No reply within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
