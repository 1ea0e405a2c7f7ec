import { COMMAND_LIFETIME_MS, DomainError, idSchema, type CommandName } from '@tallystar/domain';
import * as z from 'zod/mini';
import type { Dependencies } from '../dependencies';
import { assertNotRestricted } from '../managedMembers/assertNotRestricted';
import type { Caller } from '../sessions/caller';
import { COMMAND_TABLE } from './commandTable';
import { parseInput } from './parseInput';

const CLOCK_SKEW_TOLERANCE_MS = 30_000;

const requestSchema = z.object({
  name: z.enum(Object.keys(COMMAND_TABLE) as CommandName[]),
  requestId: idSchema,
  input: z.optional(z.unknown()),
  /** In epoch milliseconds of the server's clock. */
  deadline: z.nullish(z.number()),
});

/** A `deadline` too far ahead comes from a wrong clock, which the app corrects with `serverTime`. */
function assertDeadlineInRange(deadline: number, now: number): void {
  if (deadline <= now || deadline > now + COMMAND_LIFETIME_MS + CLOCK_SKEW_TOLERANCE_MS) {
    throw new DomainError('COMMAND_EXPIRED', `deadline=${deadline} is out of range at now=${now}`, {
      serverTime: now,
    });
  }
}

export async function executeCommand(
  dependencies: Dependencies,
  caller: Caller | undefined,
  request: unknown,
  now: number,
): Promise<unknown> {
  if (!caller) {
    throw new DomainError('UNAUTHENTICATED', 'runCommand requires an ID token');
  }
  const { name, requestId, input = {}, deadline } = parseInput(requestSchema, request);
  if (typeof deadline === 'number') {
    assertDeadlineInRange(deadline, now);
  }
  await assertNotRestricted(dependencies.database, caller.userId, name, input);
  return COMMAND_TABLE[name]({ ...dependencies, ...caller, requestId, now }, name, input);
}
