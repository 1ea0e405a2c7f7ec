import { DomainError, idSchema, type CommandName } from '@tallystar/domain';
import * as z from 'zod/mini';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../sessions/caller';
import { COMMAND_TABLE } from './commandTable';
import { parseInput } from './parseInput';

const requestSchema = z.object({
  name: z.enum(Object.keys(COMMAND_TABLE) as CommandName[]),
  requestId: idSchema,
  input: z.optional(z.unknown()),
});

export async function executeCommand(
  dependencies: Dependencies,
  caller: Caller | undefined,
  request: unknown,
  now: number,
): Promise<unknown> {
  if (!caller) {
    throw new DomainError('UNAUTHENTICATED', 'runCommand requires an ID token');
  }
  const { name, requestId, input = {} } = parseInput(requestSchema, request);
  return COMMAND_TABLE[name]({ ...dependencies, ...caller, requestId, now }, name, input);
}
