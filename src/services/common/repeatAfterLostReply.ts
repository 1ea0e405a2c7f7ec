import { hasErrorCode } from '@tallystar/domain';
import { withTimeout } from './withTimeout';

const MAX_ATTEMPTS = 3;
const RETRY_DELAY_MS = 1000;

async function runAttempts<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (
        !hasErrorCode(error, 'UNREACHABLE', 'TRANSACTION_ABORTED') ||
        attemptCount === MAX_ATTEMPTS
      ) {
        throw error;
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
  }
}

/** For an idempotent request outside the outbox. Its attempts share one request timeout. */
export function repeatAfterLostReply<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return withTimeout(runAttempts(sendRequest));
}
