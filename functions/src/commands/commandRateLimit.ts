import { DomainError, MINUTE_MS } from '@tallystar/domain';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../sessions/caller';

const MAX_COMMANDS_PER_MINUTE = 300;

type RequestHandler = (
  dependencies: Dependencies,
  caller: Caller | undefined,
  request: unknown,
  now: number,
) => Promise<unknown>;

/** Limits each user's calls of `handleRequest`. The counts are in this instance's memory. */
export function limitCommandRate(handleRequest: RequestHandler): RequestHandler {
  const countsByUserId = new Map<string, number>();
  let windowEndAt = 0;

  function countRequest(userId: string, now: number): number {
    if (now >= windowEndAt) {
      countsByUserId.clear();
      windowEndAt = now + MINUTE_MS;
    }
    const requestCount = (countsByUserId.get(userId) ?? 0) + 1;
    countsByUserId.set(userId, requestCount);
    return requestCount;
  }

  return async (dependencies, caller, request, now) => {
    if (caller && countRequest(caller.userId, now) > MAX_COMMANDS_PER_MINUTE) {
      throw new DomainError(
        'RATE_LIMITED',
        `userId=${caller.userId} exceeds maxCommandsPerMinute=${MAX_COMMANDS_PER_MINUTE}`,
        { retryAfterMinutes: 1 },
      );
    }
    return handleRequest(dependencies, caller, request, now);
  };
}
