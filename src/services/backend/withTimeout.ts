import { DomainError } from '@tallystar/domain';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with TIMEOUT after 15 s. The request is not aborted, so its outcome is then unknown. */
export function withTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DomainError('TIMEOUT', `No reply within timeoutMs=${REQUEST_TIMEOUT_MS}`)),
      REQUEST_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
