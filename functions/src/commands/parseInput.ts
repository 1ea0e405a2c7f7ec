import { DomainError } from '@tallystar/domain';
import type * as z from 'zod/mini';

// Far above any valid input. zod validates every item of an array before its length, so a request
// with millions of items would exhaust the instance's memory.
const MAX_JSON_LENGTH = 50_000;

/** The error names the field but not its value, which may be a code or a user's text. */
export function parseInput<Input>(schema: z.ZodMiniType<Input>, value: unknown): Input {
  const jsonLength = JSON.stringify({ value }).length;
  if (jsonLength > MAX_JSON_LENGTH) {
    throw new DomainError('INVALID_INPUT', `jsonLength=${jsonLength} exceeds ${MAX_JSON_LENGTH}`, {
      field: 'input',
    });
  }

  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'input';
  throw new DomainError('INVALID_INPUT', `field=${field} failed check=${issue?.code}`, { field });
}
