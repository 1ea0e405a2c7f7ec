import { DomainError, type ErrorCode, type ErrorDetails } from '@tallystar/domain';
import { httpsCallable, type Functions } from 'firebase/functions';
import { withTimeout } from '../common/withTimeout';

interface CallableError extends Error {
  details?: ErrorDetails & { code?: ErrorCode };
}

function throwDomainError(error: CallableError): never {
  // Only a coded reply is a definite error. Anything else may have followed a commit.
  const { code = 'UNREACHABLE', ...details } = error.details ?? {};
  throw new DomainError(code, error.message, details);
}

/** Calls a callable function. It throws only DomainError. */
export async function callFunction<Result>(
  functions: Functions,
  name: string,
  data: unknown,
): Promise<Result> {
  const reply = await withTimeout(
    httpsCallable<unknown, Result>(functions, name)(data).catch(throwDomainError),
  );
  return reply.data;
}
